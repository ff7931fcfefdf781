import { expect, test } from 'vitest';
import { codeFrom } from '../../../testing/backend';
import { DAY, HOUR, MINUTE } from '../src/time';
import { clientOf, mailedCode } from './support/client';
import { expectRefusal, startWorld, tempFolder } from './support/world';

const KIM = 'kim@example.com';

async function codeWorld() {
  const world = await startWorld();
  return { ...world, newCode: () => mailedCode(world.backend.url, world.smtp, KIM) };
}

test('a mailed code signs in once, and gives a 256-bit token that is not stored', async () => {
  const { anyone, newCode, database } = await codeWorld();
  const code = await newCode();
  const { body } = await anyone.verify(KIM, code);
  expect(body.email).toBe(KIM);
  expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  expect(database((sqlite) => sqlite.serialize()).includes(body.token)).toBe(false);
  expectRefusal(await anyone.verify(KIM, code), 'wrong_code');
});

test('a code lasts ten minutes', async () => {
  const { anyone, newCode, pass } = await codeWorld();
  const first = await newCode();
  pass(10 * MINUTE - 1);
  expect((await anyone.verify(KIM, first)).status).toBe(200);
  const second = await newCode();
  pass(10 * MINUTE);
  expectRefusal(await anyone.verify(KIM, second), 'wrong_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong guesses made at once, the right code is answered with %i', async (guesses, status) => {
  const { anyone, newCode } = await codeWorld();
  const code = await newCode();
  const wrong = await Promise.all(Array.from({ length: guesses }, () => anyone.verify(KIM, '000000')));
  for (const answer of wrong) expectRefusal(answer, 'wrong_code');
  expect((await anyone.verify(KIM, code)).status).toBe(status);
});

test('a code works only for its own address, and only until the next is asked for', async () => {
  const { anyone, newCode } = await codeWorld();
  const [first, second] = [await newCode(), await newCode()];
  expectRefusal(await anyone.verify('lee@example.com', second), 'wrong_code');
  expectRefusal(await anyone.verify(KIM, first), 'wrong_code');
  expect((await anyone.verify(KIM, second)).status).toBe(200);
});

test('an address gets five codes an hour, and a stranger gets the same answers and no mail', async () => {
  const { anyone, pass, smtp, mailTo } = await codeWorld();
  const strangers = ['eve@elsewhere.test', 'eve@notexample.com', 'eve@sub.example.com'];
  async function answersTo(email: string) {
    const answers = [];
    for (let count = 0; count < 6; count++) answers.push(await anyone.requestCode(email));
    answers.push(await anyone.verify(email, '000000'));
    return answers.map(({ status, body }) => ({ status, body }));
  }
  const toStrangers = await Promise.all(strangers.map(answersTo));
  const toKim = await answersTo(KIM);
  expect(toKim.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429, 400]);
  expect(toStrangers).toEqual([toKim, toKim, toKim]);

  pass(HOUR);
  expect((await anyone.requestCode(KIM)).status).toBe(200);
  await smtp.waitFor(({ recipient }) => recipient === KIM);
  expect(strangers.flatMap(mailTo)).toEqual([]);
});

test('with SMTP down a code is answered as usual, and arrives once SMTP is back', async () => {
  const { anyone, smtp } = await codeWorld();
  await smtp.stop();
  expect((await anyone.requestCode(KIM)).body).toEqual({ ok: true });
  await smtp.start();
  const code = codeFrom(await smtp.waitFor(({ recipient }) => recipient === KIM));
  expect((await anyone.verify(KIM, code)).status).toBe(200);
});

test('a session ends after thirty idle days, and use keeps it alive', async () => {
  const { sam, pass } = await startWorld();
  for (let month = 0; month < 2; month++) {
    pass(29 * DAY);
    await sam.create();
  }
  pass(30 * DAY);
  expectRefusal(await sam.report(crypto.randomUUID()), 'unauthorized');
});

test('signing out ends that session alone, and can be repeated', async () => {
  const { sam, signIn } = await startWorld();
  const otherPhone = await signIn('sam@example.com');
  const id = await sam.create();
  expect((await sam.call('POST', '/auth/sign-out')).body).toEqual({ ok: true });
  expect((await sam.call('POST', '/auth/sign-out', '')).body).toEqual({ ok: true });
  expectRefusal(await sam.submit(id), 'unauthorized');
  expect((await otherPhone.submit(id)).status).toBe(200);
});

test('an address taken off the allowed list loses its sessions', async () => {
  const dataDir = tempFolder();
  const before = await startWorld({ dataDir });
  const kim = await before.signIn(KIM);
  await before.backend.stop();
  const { backend } = await startWorld({ dataDir, env: { ALLOWED_EMAILS: 'sam@example.com' } });
  expectRefusal(await clientOf(backend.url, kim.token).report(crypto.randomUUID()), 'unauthorized');
});

test('one network address gets 1,200 sign-in calls a minute, and other calls go on', async () => {
  const { anyone, sam } = await startWorld();
  const statuses = [];
  for (let batch = 0; batch < 24; batch++) {
    const answers = await Promise.all(Array.from({ length: 50 }, () => anyone.verify(KIM, '000000')));
    statuses.push(...answers.map(({ status }) => status));
  }
  // Sam's own sign-in used two.
  expect(statuses.filter((status) => status === 429)).toHaveLength(2);
  expectRefusal(await anyone.requestCode(KIM), 'too_many_requests', /Wait a minute/);
  await sam.create();
});

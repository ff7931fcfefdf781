import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleContent, samplePayment } from '../../../testing/samples';
import { DAY } from '../src/time';
import { AGENT, CUSTOMER, receiptFor, untilDone } from './support/client';
import { eventually, startWorld } from './support/world';

const QUEUED = { status: 202, body: { deliveries: [{ state: 'queued', error: null }] } };
const SENT = { status: 200, body: { deliveries: [{ state: 'sent' }] } };

async function receiptWorld(options = {}) {
  const world = await startWorld({ answerWithinMs: 400, ...options });
  const payment = samplePayment();
  const id = await world.sam.create(sampleContent(), [payment]);
  return { ...world, id, receiptTo: (...recipients: string[]) => receiptFor(id, payment, { recipients }) };
}

test('with SMTP down the PDF can be fetched, and the mail goes by itself once SMTP is back', async () => {
  const { sam, smtp, id, mailTo } = await receiptWorld();
  await smtp.stop();
  expect(await sam.submit(id)).toMatchObject(QUEUED);
  await eventually(async () => (await sam.report(id)).status).toBe(200);
  await smtp.start();
  await eventually(() => mailTo(CUSTOMER)).toHaveLength(1);
  expect(await untilDone(() => sam.submit(id))).toMatchObject(SENT);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test.each([
  ['asks to try later', CUSTOMER, 451, 'Greylisted'],
  ['refuses our sender', 'reports@example.com', 550, 'Not one of ours'],
  ['refuses our sender on hearing the recipient', CUSTOMER, 553, 'Sender address rejected'],
  ['wants us to log in', CUSTOMER, 530, 'Log in first'],
  ['will not relay for us', CUSTOMER, 554, 'Relay access denied'],
])('mail waits while the server %s', async (_, address, code, reason) => {
  const { sam, smtp, receiptTo, mailTo } = await receiptWorld();
  const receipt = receiptTo(CUSTOMER);
  smtp.refuse(address, code, reason);
  expect(await sam.receipt(receipt)).toMatchObject(QUEUED);
  smtp.accept(address);
  expect(await untilDone(() => sam.receipt(receipt))).toMatchObject(SENT);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('a recipient who is still put off after three days fails with the reason', async () => {
  const { sam, smtp, receiptTo, pass } = await receiptWorld();
  const receipt = receiptTo(CUSTOMER);
  smtp.refuse(CUSTOMER, 450, 'Domain not found');
  expect(await sam.receipt(receipt)).toMatchObject(QUEUED);
  pass(3 * DAY);
  const { body } = await untilDone(() => sam.receipt(receipt));
  expect(body.deliveries).toMatchObject([
    { state: 'failed', error: expect.stringContaining('Domain not found') },
  ]);
});

test('stuck mails hold up neither other mail nor sign-in codes', async () => {
  const { sam, smtp, receiptTo, signIn } = await receiptWorld();
  const stuck = Array.from({ length: 6 }, (_, index) => `stuck${index}@example.com`);
  stuck.forEach(smtp.hold);
  expect((await sam.receipt(receiptTo(...stuck))).status).toBe(202);
  expect((await signIn('kim@example.com')).token).not.toBe('');
  const receipt = receiptTo(CUSTOMER);
  expect(await untilDone(() => sam.receipt(receipt))).toMatchObject(SENT);
});

test('a mail that went out while the database could not record it is not sent again', async () => {
  const { sam, receiptTo, database, mailTo } = await receiptWorld();
  const receipt = receiptTo(CUSTOMER);
  database((sqlite) =>
    sqlite.exec(
      "create trigger full before update on deliveries begin select raise(fail, 'disk is full'); end",
    ),
  );
  for (let ask = 0; ask < 4; ask++) expect(await sam.receipt(receipt)).toMatchObject(QUEUED);
  await eventually(() => mailTo(CUSTOMER).length).toBeGreaterThan(0);
  database((sqlite) => sqlite.exec('drop trigger full'));
  expect(await untilDone(() => sam.receipt(receipt))).toMatchObject(SENT);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('past its daily limit an account is told so, keeps its PDF, and can send the next day', async () => {
  const { sam, id, receiptTo, mailTo, pass, signIn } = await receiptWorld({
    env: { DAILY_MAIL_LIMIT: '2' },
    answerWithinMs: 30_000,
  });
  const receipt = receiptTo('payer@example.com');
  await Promise.all([sam.receipt(receipt), sam.receipt(receipt)]);
  const { body } = await sam.submit(id, [CUSTOMER, AGENT]);
  expect(body.deliveries).toMatchObject([
    { state: 'sent' },
    { state: 'failed', error: expect.stringContaining('daily limit of 2') },
  ]);
  expect((await sam.report(id)).status).toBe(200);
  expect(mailTo(AGENT)).toEqual([]);

  const kim = await signIn('kim@example.com');
  expect(await kim.submit(await kim.create())).toMatchObject(SENT);
  pass(DAY);
  expect(await sam.submit(id, [AGENT], randomUUID())).toMatchObject(SENT);
});

import { expect, test } from 'vitest';
import { makePhoto } from '../../../testing/pictures';
import { CUSTOMER, untilDone } from './support/client';
import { childrenOf, isRunning } from './support/processes';
import { eventually, startBuiltWorld, tempFolder } from './support/world';

/** A submit that is stuck in its worker, which is paused. */
async function midReport() {
  const world = await startBuiltWorld();
  const { sam, backend, database } = world;
  await sam.upload(crypto.randomUUID(), await makePhoto(1, 160, 120));
  const worker = childrenOf(backend.pid)[0]!;
  process.kill(worker, 'SIGSTOP');
  const id = await sam.create();
  const answer = sam.submit(id).catch(() => null);
  await eventually(() => database((sqlite) => sqlite.prepare('select * from reports').all())).toHaveLength(1);
  return { ...world, worker, id, answer };
}

test('a server killed while making a PDF leaves no worker, and finishes the job unasked on restart', async () => {
  const { backend, worker, mailTo, sam, id } = await midReport();
  await backend.kill();
  process.kill(worker, 'SIGCONT');
  await eventually(() => isRunning(worker)).toBe(false);
  await backend.restart();
  await eventually(() => mailTo(CUSTOMER)).toHaveLength(1);
  expect((await untilDone(() => sam.submit(id))).status).toBe(200);
  await backend.restart();
  expect((await sam.submit(id)).status).toBe(200);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('a killed worker is replaced and the report still goes out', async () => {
  const { worker, mailTo, sam, id } = await midReport();
  process.kill(worker, 'SIGKILL');
  expect((await untilDone(() => sam.submit(id))).status).toBe(200);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

test('SIGTERM answers a waiting submit and ends the worker', async () => {
  const { backend, worker, answer } = await midReport();
  expect(await backend.stop()).toBe(0);
  expect(await answer).toMatchObject({ status: 202, body: { report: null } });
  expect(isRunning(worker)).toBe(false);
});

test('a kill before the acceptance is recorded repeats the mail under the same Message-ID', async () => {
  const { backend, sam, smtp, mailTo } = await startBuiltWorld();
  const [id, release] = [await sam.create(), smtp.hold(CUSTOMER)];
  sam.submit(id).catch(() => {});
  const { messageId } = await smtp.waitFor(({ recipient }) => recipient === CUSTOMER);
  await backend.kill();
  release();
  await backend.restart();
  await untilDone(() => sam.submit(id));
  expect(mailTo(CUSTOMER).map((mail) => mail.messageId)).toEqual([messageId, messageId]);
});

test('SIGTERM lets a mail in progress finish, so a restart does not repeat it', async () => {
  const { backend, sam, smtp, mailTo } = await startBuiltWorld({ dataDir: tempFolder() });
  const [id, release] = [await sam.create(), smtp.hold(CUSTOMER)];
  const answer = sam.submit(id);
  await smtp.waitFor(({ recipient }) => recipient === CUSTOMER);
  const stopped = backend.stop();
  expect((await answer).status).toBe(202);
  release();
  expect(await stopped).toBe(0);
  await backend.restart();
  expect((await sam.submit(id)).status).toBe(200);
  expect(mailTo(CUSTOMER)).toHaveLength(1);
});

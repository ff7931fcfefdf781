import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import SQLite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { sampleContent } from '../../../testing/samples';
import { DATABASE_FILE } from '../src/storage/database';
import { DATA_VERSION } from '../src/storage/migrations';
import { AGENT, clientOf, CUSTOMER } from './support/client';
import { runCommand } from './support/command';
import { expectRefusal, startWorld, tempFolder } from './support/world';

// A data folder as version 1 wrote it, and what was sent to make it. Never remake it: add one for each version.
const FIXTURE = fileURLToPath(new URL('fixtures/version1', import.meta.url));
const { sessionOfSam, photoId, submitted, draft, queuedReceipt } = JSON.parse(
  readFileSync(`${FIXTURE}.json`, 'utf8'),
);
const original = (path: string) => readFileSync(join(FIXTURE, path));

function copyOfFixture() {
  const dataDir = tempFolder();
  cpSync(FIXTURE, dataDir, { recursive: true });
  return dataDir;
}

test('a version 1 data folder opens whole, and its queued mail goes out', async () => {
  const { backend, smtp, mailTo } = await startWorld({ dataDir: copyOfFixture() });
  const sam = clientOf(backend.url, sessionOfSam);
  const { id, content, payment, answer } = submitted;

  const receiptMail = await smtp.waitFor(({ recipient }) => recipient === 'payer@example.com');
  expect(receiptMail.text).toContain('Amount: $200.00');
  expect((await sam.receipt(queuedReceipt)).body.deliveries).toMatchObject([{ state: 'sent' }]);
  expect((await sam.picture(photoId)).bytes.equals(original(`pictures/${photoId}`))).toBe(true);
  expect((await sam.report(id)).bytes.equals(original(`reports/${id}.pdf`))).toBe(true);
  expect((await sam.submit(id, [CUSTOMER, AGENT])).body).toEqual(answer);
  expect([CUSTOMER, AGENT, 'payer@example.com'].map((address) => mailTo(address).length)).toEqual([0, 0, 1]);

  expect((await sam.sync(id, content, 2, [payment])).status).toBe(200);
  expectRefusal(await sam.sync(id, sampleContent(), 3), 'conflict');
  expectRefusal(await sam.sync(id, content, 3, [{ ...payment, payer: 'Another' }]), 'conflict');
  expect((await sam.sync(draft.id, sampleContent(), 1)).body).toEqual(draft);
  expectRefusal(await sam.submit(draft.id), 'incomplete', /draft/);
});

test('data from a newer version is refused, and not a file of it changes', async () => {
  const dataDir = copyOfFixture();
  const sqlite = new SQLite(join(dataDir, DATABASE_FILE));
  sqlite.pragma(`user_version = ${DATA_VERSION + 1}`);
  sqlite.close();
  const everyFile = () =>
    readdirSync(dataDir, { recursive: true, encoding: 'utf8' }).map((name) => {
      const path = join(dataDir, name);
      return [name, statSync(path).isFile() && readFileSync(path, 'base64')];
    });
  const before = everyFile();

  for (const command of [['server'], ['backup', tempFolder()]]) {
    expect(await runCommand(command, { PORT: '0', DATA_DIR: dataDir })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('written by a newer termite-report'),
    });
  }
  expect(everyFile()).toEqual(before);
});

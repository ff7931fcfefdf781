import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { codeFrom } from '../../../testing/backend';
import { sampleContent, samplePayment } from '../../../testing/samples';
import { AGENT, clientOf, CUSTOMER, receiptFor } from './support/client';
import { runCommand, startCommand } from './support/command';
import { eventually, startBuiltWorld, tempFolder } from './support/world';

test('--help lists the commands and settings, and an unknown command fails with it', async () => {
  const usage = expect.stringMatching(/backup <folder>.*ALLOWED_EMAILS/s);
  expect(await runCommand(['--help'])).toEqual({ exitCode: 0, output: usage });
  expect(await runCommand(['serve'])).toEqual({ exitCode: 1, output: usage });
});

test('with no mail server, codes show in the terminal and in an inbox that other sites cannot read', async () => {
  const { child, output, ended } = startCommand(['server'], { PORT: '0', DATA_DIR: tempFolder() });
  await eventually(output).toMatch(/Mail inbox: http:\/\/127\.0\.0\.1:\d+\n/);
  const printed = (pattern: RegExp) => pattern.exec(output())?.[1] ?? '';
  const [anyone, inbox] = [clientOf(printed(/backend: (\S+)/i)), printed(/Mail inbox: (\S+)/)];
  const mails = async () => (await clientOf(inbox).call('GET', '/api/email')).body;

  await anyone.requestCode('jo@anywhere.test');
  await eventually(mails).toHaveLength(1);
  const code = codeFrom((await mails())[0]);
  expect(output()).toContain(`Sign-in code for jo@anywhere.test: ${code}`);
  expect((await anyone.verify('jo@anywhere.test', code)).status).toBe(200);
  expect((await fetch(inbox, { headers: { origin: inbox } })).status).toBe(200);
  await expect(fetch(`${inbox}/api/email`, { headers: { origin: 'https://other.test' } })).rejects.toThrow();

  child.kill('SIGINT');
  expect((await ended).exitCode).toBe(0);
});

test('production names everything that is wrong at once, and does not start', async () => {
  const { backend } = await startBuiltWorld();
  const file = join(tempFolder(), 'file');
  writeFileSync(file, '');
  const env = { NODE_ENV: 'production', PORT: new URL(backend.url).port, DATA_DIR: join(file, 'data') };
  const { exitCode, output } = await runCommand(['server'], env);
  expect(exitCode).toBe(1);
  expect(output.match(/(?<=- )[A-Z_]+/g)).toEqual([
    'SMTP_URL',
    'MAIL_FROM',
    'ALLOWED_EMAILS',
    'DATA_DIR',
    'PORT',
  ]);
  expect(output).toContain('already in use');
});

test('a second server is kept out of a data folder that is in use', async () => {
  const { backend, sam } = await startBuiltWorld();
  expect(await runCommand(['server'], { PORT: '0', DATA_DIR: backend.dataDir })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Another termite-report is using'),
  });
  expect((await sam.submit(await sam.create())).status).toBe(200);
});

test('production logs trouble, but no codes, tokens, addresses or customer details', async () => {
  const { backend, sam, smtp, mailTo } = await startBuiltWorld({ env: { NODE_ENV: 'production' } });
  const payment = samplePayment();
  const id = await sam.create(sampleContent(), [payment]);
  await sam.call('GET', '/Robin?email=robin@example.com');
  await sam.call('PUT', `/inspections/${id}`, '{"customerName": Robin');
  smtp.refuse(AGENT, 450);
  const answers = Promise.all([
    sam.submit(id),
    sam.receipt(receiptFor(id, payment, { recipients: [AGENT] })),
  ]);
  await eventually(backend.output).toContain('RCPT TO 450');
  smtp.accept(AGENT);
  await answers;
  await eventually(() => mailTo(CUSTOMER)).toHaveLength(1);
  await backend.stop();

  expect(backend.output()).not.toMatch(/@example|Robin|Alder/);
  expect(backend.output()).not.toContain(sam.token);
  expect(backend.output()).not.toMatch(new RegExp(`\\b${codeFrom(smtp.messages[0]!)}\\b`));
});

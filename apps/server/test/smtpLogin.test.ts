import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { codeLetter } from '../src/mail/letters';
import { objectionIn, smtpSender } from '../src/mail/smtp';

const PASSWORD = 'p@ss/w#rd';

async function sendThroughLogin(password: string, size?: number) {
  const server = new SMTPServer({
    size,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === PASSWORD ? done(null, { user: auth.username }) : done(new Error('Wrong password')),
    onData: (stream, _session, done) =>
      stream.resume().on('end', () => done(stream.sizeExceeded ? tooBig : null)),
  });
  const tooBig = Object.assign(new Error('Message too big'), { responseCode: 552 });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.server.close());
  const { port } = server.server.address() as AddressInfo;
  const url = `smtp://sam%40example.com:${encodeURIComponent(password)}@127.0.0.1:${port}`;
  const send = smtpSender(url, { name: '', address: 'reports@example.com' });
  return send({ to: 'robin@example.com', letter: codeLetter('123456') }).then(
    () => 'sent',
    (error: unknown) => error,
  );
}

test('the login in SMTP_URL is used, with its password decoded', async () => {
  expect(await sendThroughLogin(PASSWORD)).toBe('sent');
});

test('a wrong login is not held against the recipient', async () => {
  const error = await sendThroughLogin('wrong');
  expect(error).toMatchObject({ code: 'EAUTH' });
  expect(objectionIn(error)).toBeNull();
});

test('a message over the size that the server takes is refused for good', async () => {
  expect(objectionIn(await sendThroughLogin(PASSWORD, 100))).toMatchObject({ permanent: true });
});

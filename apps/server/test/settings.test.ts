import { expect, test } from 'vitest';
import { parseAllowList } from '../src/settings/allowList';
import { readSettings } from '../src/settings/settings';

const REAL = {
  SMTP_URL: 'smtps://me:secret@mail.example.com',
  MAIL_FROM: 'a@example.com',
  ALLOWED_EMAILS: 'example.com',
};

test('with nothing set, the server stays on loopback and uses the local inbox', () => {
  expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
    settings: { host: '127.0.0.1', port: 3000, smtpUrl: null, allowedEmails: null },
    problems: [],
  });
});

test.each([
  ['Example.com', ['@example.com']],
  [' @a.test; *@b.test ,, Sam@C.test\nd.test ', ['@a.test', '@b.test', 'sam@c.test', '@d.test']],
  ['"Doe, Jo" <jo@a.test>, Kim Lee <kim@a.test> b.test', ['jo@a.test', 'kim@a.test', '@b.test']],
])('the allowed list %j is read as typed', (typed, allowed) => {
  expect(parseAllowList(typed)).toEqual({ allowed, unreadable: [] });
});

test('a sender may have a name', () => {
  const { settings } = readSettings({ ...REAL, MAIL_FROM: '"Bugs, Inc." <Office@Example.com>' });
  expect(settings.mailFrom).toEqual({ name: 'Bugs, Inc.', address: 'office@example.com' });
});

test.each([
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'office'],
  ['ALLOWED_EMAILS', ''],
  ['ALLOWED_EMAILS', '*'],
  ['ALLOWED_EMAILS', ' , '],
  ['SMTP_URL', 'me:secret@mail.example.com'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['DAILY_MAIL_LIMIT', '0'],
])('with real mail, %s=%j is named as a problem', (name, value) => {
  const { problems } = readSettings({ ...REAL, [name]: value });
  expect(problems).toEqual([expect.stringContaining(name)]);
  expect(problems[0]).not.toContain('secret');
});

import { resolve } from 'node:path';
import { parseEmail } from '@termite/domain';
import { parseAllowList, type AllowList } from './allowList';

export const DEFAULTS = { port: 3000, host: '127.0.0.1', dataDir: './data', dailyMailLimit: 300 } as const;
const LOCAL_SENDER = 'reports@termite-report.test';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Null sends mail to the local inbox. */
  smtpUrl: string | null;
  /** The name may be empty. */
  mailFrom: { name: string; address: string };
  /** Null only with the local inbox, where no mail leaves the machine. */
  allowedEmails: AllowList | null;
  dailyMailLimit: number;
}

type Environment = Record<string, string | undefined>;

export function dataDirFrom(env: Environment): string {
  return resolve(env.DATA_DIR?.trim() || DEFAULTS.dataDir);
}

function isSmtpUrl(text: string): boolean {
  return /^smtps?:\/\/[^/?#]/i.test(text) && URL.canParse(text);
}

/** The settings are only fit to run on if there are no problems. */
export function readSettings(env: Environment): { settings: Settings; problems: string[] } {
  const problems: string[] = [];
  const given = (name: string): string | null => env[name]?.trim() || null;

  function wholeNumber(name: string, min: number, max: number, usual: number): number {
    const text = given(name) ?? String(usual);
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    problems.push(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
    return min;
  }

  function neededForRealMail(name: string, meaning: string): string | null {
    if (!given(name) && (given('SMTP_URL') || env.NODE_ENV === 'production'))
      problems.push(`${name} is not set. It names ${meaning}.`);
    return given(name);
  }

  const smtpUrl = neededForRealMail('SMTP_URL', 'the mail server, which production cannot run without');
  // The value is not repeated, since it holds a password.
  if (smtpUrl && !isSmtpUrl(smtpUrl))
    problems.push(
      'SMTP_URL must look like smtps://user:password@mail.example.com, with any / ? # in the password percent-encoded.',
    );

  const sender = neededForRealMail('MAIL_FROM', 'the address that mail is sent from') ?? LOCAL_SENDER;
  const address = parseEmail(sender);
  if (!address.ok) problems.push(`MAIL_FROM must be one e-mail address, not "${sender}".`);
  const name = /^"?([^<]*?)"?\s*</.exec(sender)?.[1] ?? '';

  const typedList = neededForRealMail('ALLOWED_EMAILS', 'the addresses or domains that may sign in');
  const list = typedList === null ? null : parseAllowList(typedList);
  for (const entry of list?.unreadable ?? [])
    problems.push(`ALLOWED_EMAILS holds "${entry}", which is neither an e-mail address nor a domain.`);
  if (list?.allowed.length === 0 && list.unreadable.length === 0)
    problems.push('ALLOWED_EMAILS names no address or domain.');

  const settings = {
    port: wholeNumber('PORT', 0, 65_535, DEFAULTS.port),
    host: given('HOST') ?? DEFAULTS.host,
    dataDir: dataDirFrom(env),
    smtpUrl,
    mailFrom: { name, address: address.ok ? address.value : sender },
    allowedEmails: list?.allowed ?? null,
    dailyMailLimit: wholeNumber('DAILY_MAIL_LIMIT', 1, 1_000_000, DEFAULTS.dailyMailLimit),
  };
  return { settings, problems };
}

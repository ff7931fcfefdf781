import { LIMITS } from '../limits';
import { accept, reject, tidy, type Parsed, type Parser } from './parsed';

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const ADDRESS = new RegExp(`^(?=[^@]{1,64}@)${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+(?=[a-z].)${LABEL}$`);
const LONGEST_ADDRESS = 254;
const LONGEST_PASTE = 5_000;

/** Whether `text` is already one bare, lower-case address, as records hold them. */
export function isEmailAddress(text: string): boolean {
  return text.length <= LONGEST_ADDRESS && ADDRESS.test(text);
}

/** One address, alone or as mail programs copy it: `Jane <jane@example.com>`. */
export function parseEmail(typed: string): Parsed<string> {
  if (typed.length > LONGEST_PASTE) return reject('tooLong', { max: LONGEST_ADDRESS, length: typed.length });
  const text = tidy(typed).replace(/[\s,;.]+$/, '');
  if (text === '') return reject('required');
  const [, name = '', bracketed] = /^("[^"]*" ?|[^<>]*)<([^<>]*)>$/.exec(text) ?? [];
  const address = (bracketed ?? text.replace(/^(["'])(.*)\1$/, '$2'))
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();

  const nameIsAnotherAddress =
    name.replace(/"[^"]*"/g, '').includes('@') && name.trim().toLowerCase() !== address;
  if (nameIsAnotherAddress || /@.*[\s,;].*@/s.test(address)) return reject('emailSeveral');
  if (/[^\s -~]/.test(address)) return reject('emailNonAscii', { address: text });
  return isEmailAddress(address) ? accept(address) : reject('emailFormat', { address: text });
}

export function uniqueRecipients(addresses: readonly string[]): string[] {
  return [...new Set(addresses.map((address) => address.toLowerCase()))];
}

function splitAddresses(text: string): string[] {
  const entries = text.match(/(?:"[^"]*"|[^,;\r\n])+/g) ?? [];
  return entries
    .flatMap((entry) => entry.split(/(?<=>) /))
    .flatMap((entry) => {
      const words = entry.trim().split(' ');
      return !entry.includes('<') && words.every((word) => word.includes('@')) ? words : [entry];
    })
    .filter((entry) => entry.trim() !== '');
}

export function emailListOf(max: number): Parser<string[]> {
  return (typed) => {
    if (typed.length > LONGEST_PASTE) return reject('tooLong', { max: LONGEST_PASTE, length: typed.length });
    const addresses: string[] = [];
    for (const entry of splitAddresses(tidy(typed))) {
      const address = parseEmail(entry);
      if (address.ok) addresses.push(address.value);
      else if (address.cause !== 'required') return address;
    }
    const unique = uniqueRecipients(addresses);
    return unique.length > max ? reject('emailTooMany', { max }) : accept(unique);
  };
}

/** An inspection's extra recipients. */
export const parseEmailList: Parser<string[]> = emailListOf(LIMITS.extraRecipients);

import { LIMITS } from '../limits';
import { accept, reject, tidy, type Parsed, type Parser } from './parsed';

export function isBlank(text: string): boolean {
  return tidy(text) === '';
}

/** Free text, kept exactly as typed. The limit counts characters, so an emoji is one. */
export function textUpTo(max: number): Parser<string> {
  return (typed) => {
    const length = typed.length > max ? Array.from(typed).length : typed.length;
    return length > max ? reject('tooLong', { max, length }) : accept(typed);
  };
}

/** A name or a street: one line that may not be blank. */
export function parseName(typed: string): Parsed<string> {
  return isBlank(typed) ? reject('required') : textUpTo(LIMITS.shortText)(typed.replace(/\s+/g, ' ').trim());
}

export function oneOf<T extends string>(choices: readonly T[]): Parser<T> {
  return (typed) => {
    const choice = choices.find((candidate) => candidate === typed);
    return choice === undefined ? reject('notAChoice') : accept(choice);
  };
}

function passesLuhn(digits: string): boolean {
  const sum = Array.from(digits, Number)
    .reverse()
    .map((digit, place) => (place % 2 === 0 ? digit : digit * 2 - (digit > 4 ? 9 : 0)))
    .reduce((total, digit) => total + digit, 0);
  return sum % 10 === 0;
}

/** Tries each run of neighbouring digit groups, so an expiry date typed after the number does not hide it. */
function holdsCardNumber(text: string): boolean {
  return (tidy(text).match(/\d+(?:[\s.,/_-]+\d+)*/g) ?? []).some((run) => {
    const groups = run.split(/\D+/);
    return groups.some((_, first) =>
      groups.some((__, last) => {
        const digits = groups.slice(first, last + 1).join('');
        return /^[2-6]\d{12,18}$/.test(digits) && passesLuhn(digits);
      }),
    );
  });
}

export function parsePaymentReference(typed: string): Parsed<string> {
  const reference = textUpTo(LIMITS.shortText)(typed.trim());
  return reference.ok && holdsCardNumber(reference.value) ? reject('cardNumber') : reference;
}

/** What searches compare: case, accents, smart punctuation and spacing make no difference. */
export function searchKey(text: string): string {
  return tidy(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'.,]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd');
}

export function searchWords(query: string): string[] {
  return searchKey(query).split(/\s+/).filter(Boolean);
}

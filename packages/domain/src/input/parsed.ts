export type Cause =
  | 'required'
  | 'tooLong'
  | 'negative'
  | 'moneyZero'
  | 'moneyRange'
  | 'moneyDecimals'
  | 'moneyCurrency'
  | 'moneyFormat'
  | 'moneyTooLarge'
  | 'zipLength'
  | 'zipFormat'
  | 'emailFormat'
  | 'emailNonAscii'
  | 'emailSeveral'
  | 'emailTooMany'
  | 'taxFormat'
  | 'taxDecimals'
  | 'taxTooLarge'
  | 'codeFormat'
  | 'wholeNumber'
  | 'cardNumber'
  | 'dateFormat'
  | 'timeFormat'
  | 'notAChoice';

export interface Rejection {
  ok: false;
  cause: Cause;
  /** Values that the message for this cause mentions. */
  detail?: Record<string, string | number>;
}

export type Parsed<T> = { ok: true; value: T } | Rejection;
export type Parser<T> = (typed: string) => Parsed<T>;

export function accept<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function reject(cause: Cause, detail?: Rejection['detail']): Rejection {
  return detail ? { ok: false, cause, detail } : { ok: false, cause };
}

const FULL_WIDTH_OFFSET = 0xfee0;

/** Undoes what keyboards and pasting add: invisible marks, odd spaces, full-width forms and smart punctuation. */
export function tidy(typed: string): string {
  return typed
    .replaceAll('\0', '')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim();
}

/** Lets a field stay blank, which then means `blank`. */
export function optional<T, B>(parse: Parser<T>, blank: B): Parser<T | B> {
  return (typed) => (tidy(typed) === '' ? accept(blank) : parse(typed));
}

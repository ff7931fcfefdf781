import { LIMITS } from '../limits';
import { accept, reject, tidy, type Parsed, type Parser } from './parsed';

/** Each captures whole dollars, then cents. No text fits two of them with different meanings. */
const MONEY_FORMS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/,
];

/** Dollars as typed, to integer cents. */
export function parseMoney(typed: string): Parsed<number> {
  const text = tidy(typed);
  if (text === '') return reject('required');
  const figure = text.replace(/^(?:USD ?\$?|US\$|\$) ?| ?(?:USD|\$)$/gi, '');
  if (/^[-(].*\d/.test(figure)) return reject('negative');
  // A tab parts two cells of a spreadsheet, though once tidied it looks like the space in 1 250.
  if (/\d ?(?:-|to) ?\$?\d/.test(figure) || /\d\t+\d/.test(typed)) return reject('moneyRange');
  if (/[€£¥₹₩₫]/.test(figure)) return reject('moneyCurrency');
  if (/^[\d,]*\.\d{3,}$/.test(figure)) return reject('moneyDecimals');

  const match = MONEY_FORMS.map((form) => form.exec(figure)).find(Boolean);
  if (!match || !/\d/.test(figure)) return reject('moneyFormat');
  const [, dollars = '', cents = ''] = match;
  const value = Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return value > LIMITS.moneyCents ? reject('moneyTooLarge') : accept(value);
}

export function parsePaymentAmount(typed: string): Parsed<number> {
  const amount = parseMoney(typed);
  return amount.ok && amount.value === 0 ? reject('moneyZero') : amount;
}

/** A percentage as typed, to thousandths of a percent. */
export function parseTaxRate(typed: string): Parsed<number> {
  const text = tidy(typed).replace(/ ?%$/, '');
  if (text === '') return reject('required');
  if (text.startsWith('-')) return reject('negative');
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return reject('taxFormat');
  const [, whole = '', fraction = ''] = match;
  // 8.2500 is a padded percentage, but 0.0800 is probably a fraction that means 8%.
  const decimals = Number(whole) > 0 ? fraction.replace(/0+$/, '') : fraction;
  if (decimals.length > 3) return reject('taxDecimals');
  const value = Number(whole + decimals.padEnd(3, '0'));
  return value > LIMITS.taxRate ? reject('taxTooLarge') : accept(value);
}

export function wholeNumberIn(range: { min: number; max: number }): Parser<number> {
  return (typed) => {
    const text = tidy(typed);
    const value = /^(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
    return value >= range.min && value <= range.max ? accept(value) : reject('wholeNumber', range);
  };
}

export function parseZip(typed: string): Parsed<string> {
  const text = tidy(typed);
  if (text === '') return reject('required');
  if (/^\d{5}(?:(?: | ?- ?)\d{4})?$/.test(text)) return accept(text.slice(0, 5));
  return /^\d+$/.test(text) ? reject('zipLength', { digits: text.length }) : reject('zipFormat');
}

export function parseSignInCode(typed: string): Parsed<string> {
  const digits = tidy(typed).replace(/[ -]/g, '');
  if (digits === '') return reject('required');
  return /^\d{6}$/.test(digits) ? accept(digits) : reject('codeFormat');
}

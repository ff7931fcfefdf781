import { describe, expect, it } from 'vitest';
import { parseName, parsePaymentReference, searchKey, searchWords, textUpTo } from '../src';
import { itAccepts, itRejects } from './support';

describe('free text', () => {
  itAccepts(textUpTo(4), [
    [' a\n ', ' a\n '],
    ['🐜🐜🐜🐜', '🐜🐜🐜🐜'],
  ]);

  it('is refused with its length, never cut, when it is over the limit', () => {
    expect(textUpTo(4)('🐜🐜🐜🐜a')).toEqual({ ok: false, cause: 'tooLong', detail: { max: 4, length: 5 } });
  });
});

describe('a name', () => {
  itAccepts(parseName, [[' Nguyễn \n Văn  王 ', 'Nguyễn Văn 王']]);
  itRejects(parseName, { required: ['', '\u200b ', '\0'], tooLong: ['n'.repeat(201)] });
});

describe('a payment reference', () => {
  const harmless = ['', 'Visa 1111', '**** **** **** 4242', 'Check 004217, 03/10/2026', '4242424242424241'];
  itAccepts(
    parsePaymentReference,
    harmless.map((text) => [text, text]),
  );
  itRejects(parsePaymentReference, {
    cardNumber: [
      '4242424242424242',
      'visa 4242 4242 4242 4242 12/29 123',
      '5555-5555-5555-4444',
      '3782 822463 10005',
      '4242/4242/4242/4242',
      '4242\n4242\n4242\n4242',
      '４２４２４２４２４２４２４２４２',
    ],
  });
});

describe('a search', () => {
  it('ignores case, accents and the kind of apostrophe', () => {
    expect(searchKey('ĐẶNG O’Neil, Peña St.')).toBe(searchKey("dang o'neil pena st"));
  });

  it('is split into words however it is spaced', () => {
    expect(searchWords(' Alder\u00a0 CT ')).toEqual(['alder', 'ct']);
  });
});

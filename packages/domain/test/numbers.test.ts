import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatMoney,
  formatTaxRate,
  LIMITS,
  optional,
  parseMoney,
  parsePaymentAmount,
  parseSignInCode,
  parseTaxRate,
  parseZip,
  wholeNumberIn,
} from '../src';
import { itAccepts, itRejects, SEEDED } from './support';

describe('an amount of money', () => {
  itAccepts(parseMoney, [
    ['375', 37_500],
    ['\u00a0$ 375.00\n', 37_500],
    ['375 USD', 37_500],
    ['375.', 37_500],
    ['375.4', 37_540],
    ['.07', 7],
    ['0375', 37_500],
    ['0', 0],
    ['4.35', 435],
    ['2,875', 287_500],
    ['$12,875.25', 1_287_525],
    ['2\u202f875', 287_500],
    ['375,25', 37_525],
    ['2.875,5', 287_550],
    ['＄３７５．１０', 37_510],
    ['\u202a375\u202c', 37_500],
    ['999999.99', LIMITS.moneyCents],
  ]);
  itRejects(parseMoney, {
    required: ['', ' \u200b'],
    negative: ['-20', '−20', '-$20', '$-20', '(20.00)'],
    moneyRange: ['300-500', '$300 to $500', '300–500', '300\t500'],
    moneyDecimals: ['2.875', '0.995'],
    moneyCurrency: ['£20', '20 €'],
    moneyFormat: [
      '$',
      ',',
      '2,87,5',
      '0,375',
      '1.2.3',
      '3k',
      '2e3',
      '0x10',
      '3O0',
      'NaN',
      '4²',
      '30 0',
      '3\n500',
    ],
    moneyTooLarge: ['1,000,000', '9'.repeat(40)],
  });

  it('reads back every amount that it prints', () => {
    const cents = fc.integer({ min: 0, max: LIMITS.moneyCents });
    fc.assert(
      fc.property(cents, (value) => void expect(parseMoney(formatMoney(value))).toEqual({ ok: true, value })),
      SEEDED,
    );
  });

  it('is whole cents within the limit whenever it is accepted', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0159.,$ -'), maxLength: 12 });
    fc.assert(
      fc.property(keys, (typed) => {
        const parsed = parseMoney(typed);
        const cents = parsed.ok ? parsed.value : 0;
        expect(Number.isInteger(cents) && cents >= 0 && cents <= LIMITS.moneyCents).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('a payment amount', () => {
  itAccepts(parsePaymentAmount, [['0.01', 1]]);
  itRejects(parsePaymentAmount, { moneyZero: ['0', '$0.00'], required: [''] });
});

describe('a tax rate', () => {
  itAccepts(parseTaxRate, [
    ['9', 9_000],
    ['9.125', 9_125],
    ['7,5 %', 7_500],
    ['６．２５％', 6_250],
    ['6.2500', 6_250],
    ['0', 0],
    ['25.000', 25_000],
  ]);
  itRejects(parseTaxRate, {
    required: ['', '%'],
    negative: ['-2'],
    taxFormat: ['7 1/4', '1e1', '7%%', '.'],
    taxDecimals: ['0.0725', '0.0700', '7.1234'],
    taxTooLarge: ['25.01', '725'],
  });

  it('reads back every rate that it prints', () => {
    const rates = Array.from({ length: LIMITS.taxRate + 1 }, (_, rate) => rate);
    const misread = rates.filter((rate) => {
      const parsed = parseTaxRate(formatTaxRate(rate));
      return !parsed.ok || parsed.value !== rate;
    });
    expect(misread).toEqual([]);
  });
});

describe('a ZIP', () => {
  itAccepts(parseZip, [
    [' 00501\n', '00501'],
    ['94110-2207', '94110'],
    ['94110 — 2207', '94110'],
    ['94110 2207', '94110'],
    ['\u200e９４１１０', '94110'],
  ]);
  itRejects(parseZip, {
    required: [''],
    zipLength: ['501', '941100', '941102207'],
    zipFormat: ['94110-22', '941 10', '9411O', 'CA 94110', '94110.0', 'M5V 2T6'],
  });
});

describe('a sign-in code', () => {
  itAccepts(parseSignInCode, [
    ['004217', '004217'],
    [' 004\u00a0217\n', '004217'],
    ['００４–２１７', '004217'],
  ]);
  itRejects(parseSignInCode, { required: [' '], codeFormat: ['00421', '0042170', 'O04217'] });
});

describe('a count that may be left blank', () => {
  const parse = optional(wholeNumberIn({ min: 1, max: 5_000 }), null);
  itAccepts(parse, [
    [' ', null],
    ['1,520', 1_520],
    ['5000', 5_000],
  ]);
  itRejects(parse, { wholeNumber: ['0', '5001', '1.5', '15,20', '-3', '1520 sq ft'] });
});

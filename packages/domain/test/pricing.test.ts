import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleFinding, samplePayment } from '../../../testing/samples';
import {
  balanceCents,
  costOf,
  formatCost,
  formatMoney,
  gapsIn,
  LIMITS,
  paymentNeedsConfirming,
  taxCents,
  totalsOf,
  type ReportFinding,
} from '../src';
import { SEEDED } from './support';

describe('tax', () => {
  const exactTax = (subtotal: number, rate: number) => {
    const product = BigInt(subtotal) * BigInt(rate);
    return Number(product / 100_000n + (product % 100_000n >= 50_000n ? 1n : 0n));
  };

  it('equals exact arithmetic up to the largest inspection', () => {
    const subtotals = fc.integer({ min: 0, max: LIMITS.moneyCents * LIMITS.findings });
    fc.assert(
      fc.property(subtotals, fc.integer({ min: 0, max: LIMITS.taxRate }), (subtotal, rate) => {
        expect(taxCents(subtotal, rate)).toBe(exactTax(subtotal, rate));
      }),
      SEEDED,
    );
  });

  it.each([7_250, 7_375, 8_625, 9_975])('rounds every half cent up at a rate of %i', (rate) => {
    const subtotals = Array.from({ length: 100_000 }, (_, cents) => cents);
    expect(subtotals.filter((cents) => taxCents(cents, rate) !== exactTax(cents, rate))).toEqual([]);
  });

  it('is rounded once on the subtotal, not on each finding', () => {
    const findings = [1, 2, 3].map((number) => sampleFinding(number, { costCents: 10 }));
    expect(totalsOf(findings, 5_000)).toMatchObject({ taxCents: 2, totalCents: 32 });
  });
});

describe('totals', () => {
  it('add up each section and the whole', () => {
    const findings = [
      sampleFinding(1),
      sampleFinding(2, { section: 'II', costCents: 5_000 }),
      sampleFinding(3),
    ];
    expect(totalsOf(findings, 8_000)).toEqual({
      bySection: { I: 90_000, II: 5_000, further: 0, none: 0 },
      subtotalCents: 95_000,
      taxCents: 7_600,
      totalCents: 102_600,
    });
  });

  it('print with grouping, two decimals and the sign in front', () => {
    expect([0, 5, 123_456_789, -250].map(formatMoney)).toEqual(['$0.00', '$0.05', '$1,234,567.89', '-$2.50']);
  });
});

describe("a finding's cost", () => {
  const cover = sampleFinding(4);
  const included = sampleFinding(5, { costKind: 'included', costCents: 0, includedInId: cover.id });
  const printed = (finding: ReportFinding, ...others: ReportFinding[]) => formatCost(costOf(finding, others));

  it.each([
    [{ costCents: 0 }, '$0.00'],
    [{ costCents: 0, priceMissing: true }, 'Price to be confirmed'],
    [{ costKind: 'by_owner' }, 'By owner'],
    [{ costKind: 'by_others' }, 'By others'],
    [{ costKind: 'bid_after_access' }, 'Quote after access'],
  ])('prints %j as %j', (changes, words) => expect(printed(sampleFinding(1, changes))).toBe(words));

  it('names the current number of the finding that includes it', () => {
    expect(printed(included, { ...cover, number: 2 })).toBe('Included in #2');
  });

  it('is flagged when the finding that included it is gone or has no price', () => {
    for (const others of [[], [{ ...cover, costCents: 0 }]])
      expect(costOf(included, others)).toEqual({ kind: 'unresolved', reason: 'coverGone' });
  });

  it('is listed with the blank fields among what is still missing', () => {
    expect(gapsIn({ ...included, title: ' ', recommendation: '' }, [])).toEqual([
      'title',
      'recommendation',
      'price',
    ]);
    expect(gapsIn(included, [cover])).toEqual([]);
  });
});

describe('the balance', () => {
  it('leaves out a voided payment, and goes negative when overpaid', () => {
    const mistake = samplePayment();
    const payments = [
      mistake,
      samplePayment({ voidsId: mistake.id }),
      samplePayment({ amountCents: 50_000 }),
    ];
    expect(balanceCents(48_600, payments)).toBe(-1_400);
  });

  it('asks for confirmation only above ten times the total, also when that is 0', () => {
    expect(paymentNeedsConfirming(1_000, 100)).toBe(false);
    expect(paymentNeedsConfirming(1_001, 100)).toBe(true);
    expect(paymentNeedsConfirming(1, 0)).toBe(true);
  });
});

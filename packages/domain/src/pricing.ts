import { TERMS, type Section } from './choices';
import { isBlank } from './input/text';
import { formatMoney, taxCents } from './money';
import type { Payment, ReportFinding } from './records';

export type Costed = Pick<
  ReportFinding,
  'id' | 'number' | 'section' | 'costKind' | 'costCents' | 'includedInId' | 'priceMissing'
>;

/** What a finding's cost comes to, once the findings it relies on are taken into account. */
export type Cost =
  | { kind: 'amount'; cents: number }
  | { kind: 'included'; number: number }
  | { kind: 'by_owner' | 'by_others' | 'bid_after_access' }
  | { kind: 'unresolved'; reason: 'noListPrice' | 'coverGone' };

/** Whether other findings may be "included in" this one. */
export function canCoverOthers(finding: Costed): boolean {
  return finding.costKind === 'priced' && finding.costCents > 0;
}

export function costOf(finding: Costed, all: readonly Costed[]): Cost {
  switch (finding.costKind) {
    case 'priced':
      return finding.priceMissing
        ? { kind: 'unresolved', reason: 'noListPrice' }
        : { kind: 'amount', cents: finding.costCents };
    case 'included': {
      const cover = all.find(({ id }) => id === finding.includedInId);
      return cover && canCoverOthers(cover)
        ? { kind: 'included', number: cover.number }
        : { kind: 'unresolved', reason: 'coverGone' };
    }
    default:
      return { kind: finding.costKind };
  }
}

/** A cost as the customer reads it: an amount, or words where $0.00 would mislead. */
export function formatCost(cost: Cost): string {
  if (cost.kind === 'amount') return formatMoney(cost.cents);
  if (cost.kind === 'included') return TERMS.cost.included.replace('{{number}}', String(cost.number));
  return TERMS.cost[cost.kind];
}

export interface Totals {
  bySection: Record<Section, number>;
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

export function totalsOf(
  findings: readonly Pick<Costed, 'section' | 'costCents'>[],
  taxRate: number,
): Totals {
  const bySection = { I: 0, II: 0, further: 0, none: 0 };
  for (const { section, costCents } of findings) bySection[section] += costCents;
  const subtotalCents = Object.values(bySection).reduce((sum, cents) => sum + cents, 0);
  const tax = taxCents(subtotalCents, taxRate);
  return { bySection, subtotalCents, taxCents: tax, totalCents: subtotalCents + tax };
}

export type Gap = 'title' | 'location' | 'recommendation' | 'price';

/** What a finding still lacks. Gaps are warnings; they do not block Submit. */
export function gapsIn(
  finding: Costed & Record<Exclude<Gap, 'price'>, string>,
  all: readonly Costed[],
): Gap[] {
  const blank = (['title', 'location', 'recommendation'] as const).filter((field) => isBlank(finding[field]));
  return costOf(finding, all).kind === 'unresolved' ? [...blank, 'price'] : blank;
}

export function isVoided(payment: Payment, all: readonly Payment[]): boolean {
  return all.some(({ voidsId }) => voidsId === payment.id);
}

/** Total less the payments that still count. Negative means overpaid. */
export function balanceCents(totalCents: number, payments: readonly Payment[]): number {
  return payments
    .filter((payment) => payment.voidsId === null && !isVoided(payment, payments))
    .reduce((balance, { amountCents }) => balance - amountCents, totalCents);
}

export function paymentNeedsConfirming(amountCents: number, totalCents: number): boolean {
  return amountCents > 10 * totalCents;
}

import {
  costOf,
  formatMoney,
  formatTaxRate,
  SECTIONS,
  totalsOf,
  type ReportFinding,
  type Section,
} from '@termite/domain';
import { indented } from '../layout/columns';
import { amountRow } from '../layout/table';
import { backed, together, type Strip } from '../layout/strip';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import type { Report } from './report';

export const TOTALS_WIDTH = 190;
export const NOTHING = '–';

export const inSection = (findings: readonly ReportFinding[], wanted: Section): ReportFinding[] =>
  findings.filter(({ section }) => section === wanted);

export const sectionsUsed = (findings: readonly ReportFinding[]): Section[] =>
  SECTIONS.filter((section) => inSection(findings, section).length > 0);

/** What some findings come to, or a dash if none has a price, where $0.00 would read as free. */
export function subtotalOf(some: readonly ReportFinding[], all: readonly ReportFinding[]): string {
  const anyPriced = some.some((finding) => costOf(finding, all).kind === 'amount');
  return anyPriced ? formatMoney(totalsOf(some, 0).subtotalCents) : NOTHING;
}

/** Warns that the total may yet grow. Blank when every finding's cost is settled. */
export function unpricedNote({ findings }: Report): string {
  const open = findings.filter((finding) =>
    ['unresolved', 'bid_after_access'].includes(costOf(finding, findings).kind),
  );
  if (open.length === 0) return '';
  const which =
    open.length === 1 ? `finding ${open[0]?.number}, which is` : `${open.length} findings that are`;
  return `The total leaves out ${which} not priced yet.`;
}

/** Subtotal, tax and total, at the right of the page. */
export function totalsStrips({ findings, taxRate }: Report): Strip[] {
  const { subtotalCents, taxCents, totalCents } = totalsOf(findings, taxRate);
  const total = amountRow('Total', formatMoney(totalCents), TYPE.lead, TOTALS_WIDTH);
  const rows = [
    ...amountRow('Subtotal', formatMoney(subtotalCents), TYPE.cell, TOTALS_WIDTH),
    ...amountRow(`Tax (${formatTaxRate(taxRate)}%)`, formatMoney(taxCents), TYPE.cell, TOTALS_WIDTH),
    ...backed(total, TOTALS_WIDTH, (sheet, box) => sheet.fill(box, COLOUR.tint)),
  ];
  return indented(together(rows), CONTENT_WIDTH - TOTALS_WIDTH);
}

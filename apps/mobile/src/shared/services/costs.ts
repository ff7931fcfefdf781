import { canCoverOthers, formatAmount, optional, parseMoney, type CostKind } from '@termite/domain';
import type { Sql } from '../database/database';
import { found, Refusal, type Context } from './context';
import { readFindings } from './findingRows';
import { changeFinding } from './lock';
import { dropDrafts, type StoredForm } from './storedForm';

/**
 * Looks up the list price again for the findings where `column` equals `value`. Overridden costs keep
 * their amount, and submitted inspections are never touched.
 */
export function followListPrices(
  sql: Sql,
  ctx: Context,
  column: 'f.id' | 'i.id' | 'i.zip',
  value: string,
): Promise<void> {
  return sql.run(
    `UPDATE findings SET listPriceCents = unitPrice, costCents = iif(costOverridden, costCents, coalesce(unitPrice, 0))
     FROM (SELECT f.id AS priced, unitPrice FROM inspections i JOIN findings f ON f.inspectionId = i.id
           LEFT JOIN prices p ON p.inspectorId = i.inspectorId AND p.zip = i.zip AND p.categoryId = f.categoryId
           WHERE i.inspectorId = ? AND status IN ('scheduled', 'in_progress') AND ${column} = ?)
     WHERE id = priced`,
    ctx.inspectorId,
    value,
  );
}

const fields = { costCents: optional(parseMoney, 0) };
export type CostFields = typeof fields;

export const costForm: StoredForm<CostFields> = {
  name: 'cost',
  fields,
  async read(sql, _ctx, id) {
    const row = found(
      await sql.first<{ costCents: number }>('SELECT costCents FROM findings WHERE id = ?', id),
    );
    return { costCents: formatAmount(row.costCents) };
  },
  autosave: {
    check: changeFinding,
    write: (sql, id, values) =>
      sql.update(
        'findings',
        { ...values, costKind: 'priced', costOverridden: true, includedInId: null },
        { id },
      ),
    live: true,
  },
};

/** Whether a cost field holds text with an error. Its finding then counts the last amount that made sense. */
export async function hasCostToFix(sql: Sql, inspectionId: string): Promise<boolean> {
  return Boolean(
    await sql.first(
      'SELECT 1 FROM findings CROSS JOIN drafts ON recordId = id WHERE inspectionId = ? AND form = ? AND NOT removed',
      inspectionId,
      costForm.name,
    ),
  );
}

export type CostChoice =
  | { kind: 'listPrice' }
  | { kind: 'included'; coverId: string }
  | { kind: Exclude<CostKind, 'priced' | 'included'> };

/** Any choice but the list price is an override that counts as 0. */
export async function applyCostChoice(sql: Sql, ctx: Context, id: string, choice: CostChoice): Promise<void> {
  const inspectionId = await changeFinding(sql, ctx, id);
  const includedInId = choice.kind === 'included' ? choice.coverId : null;
  if (includedInId !== null) {
    const cover = (await readFindings(sql, inspectionId)).find((finding) => finding.id === includedInId);
    if (!cover || cover.id === id || !canCoverOthers(cover)) throw new Refusal('cannotCover');
  }
  const costKind = choice.kind === 'listPrice' ? 'priced' : choice.kind;
  await sql.update(
    'findings',
    { costKind, costCents: 0, costOverridden: costKind !== 'priced', includedInId },
    { id },
  );
  await followListPrices(sql, ctx, 'f.id', id);
  await dropDrafts(sql, costForm, id);
}

export function chooseCost(ctx: Context, id: string, choice: CostChoice): Promise<void> {
  return ctx.db.write((sql) => applyCostChoice(sql, ctx, id, choice));
}

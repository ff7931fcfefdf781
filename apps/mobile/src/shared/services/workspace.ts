import { totalsOf, type Totals } from '@termite/domain';
import type { Sql } from '../database/database';
import { readCategories, type Category } from './categories';
import type { Context } from './context';
import { readFindings, type FindingSummary } from './findingRows';
import { readInspection, type Inspection } from './inspections';

/** What every screen inside an inspection starts from. */
export interface Workspace {
  inspection: Inspection;
  /** Those in use, and archived ones that have findings here. */
  categories: Category[];
  findings: FindingSummary[];
  totals: Totals;
}

export async function readWorkspace(sql: Sql, ctx: Context, inspectionId: string): Promise<Workspace> {
  const inspection = await readInspection(sql, ctx, inspectionId);
  const findings = await readFindings(sql, inspectionId);
  const categories = (await readCategories(sql, ctx)).filter(
    ({ id, archived }) => !archived || findings.some(({ categoryId }) => categoryId === id),
  );
  return { inspection, categories, findings, totals: totalsOf(findings, inspection.taxRate) };
}

export function loadWorkspace(ctx: Context, inspectionId: string): Promise<Workspace> {
  return ctx.db.read((sql) => readWorkspace(sql, ctx, inspectionId));
}

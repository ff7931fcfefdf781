import {
  LIMITS,
  oneOf,
  SECTIONS,
  SEVERITIES,
  textUpTo,
  type FindingText,
  type Section,
} from '@termite/domain';
import type { Columns, Sql } from '../database/database';
import { found, Refusal, type Context } from './context';
import { followListPrices } from './costs';
import { changeFinding, changeInspection } from './lock';
import { checkRoomInInspection } from './photos';
import type { StoredForm } from './storedForm';

export const findingFields = {
  title: textUpTo(LIMITS.shortText),
  location: textUpTo(LIMITS.shortText),
  severity: oneOf(SEVERITIES),
  section: oneOf(SECTIONS),
  details: textUpTo(LIMITS.longText),
  recommendation: textUpTo(LIMITS.longText),
};
export type FindingFields = typeof findingFields;

const TEXT_COLUMNS = Object.keys(findingFields).join();

export const findingForm: StoredForm<FindingFields> = {
  name: 'finding',
  fields: findingFields,
  read: async (sql, _ctx, id) =>
    found(await sql.first<FindingText>(`SELECT ${TEXT_COLUMNS} FROM findings WHERE id = ?`, id)),
  autosave: { check: changeFinding, write: (sql, id, values) => sql.update('findings', values, { id }) },
};

/** Numbers the findings 1..n in the order they were made. Pins and "included in" read the number from here. */
export async function renumber(sql: Sql, inspectionId: string): Promise<void> {
  await sql.run(
    `UPDATE findings SET number = place
     FROM (SELECT id AS placed, row_number() OVER (ORDER BY creationOrder) AS place
           FROM findings WHERE inspectionId = ? AND NOT removed)
     WHERE id = placed AND number <> place`,
    inspectionId,
  );
}

/** Checks that one more finding fits, and gives the order and number that a new one would take. */
async function admitFinding(sql: Sql, ctx: Context, inspectionId: string): Promise<Columns> {
  await changeInspection(sql, ctx, inspectionId);
  const next = found(
    await sql.first<{ creationOrder: number; number: number }>(
      `SELECT coalesce(max(creationOrder), 0) + 1 AS creationOrder, count(*) FILTER (WHERE NOT removed) + 1 AS number
       FROM findings WHERE inspectionId = ?`,
      inspectionId,
    ),
  );
  if (next.number > LIMITS.findings) throw new Refusal('findingLimit');
  await sql.update('inspections', { noFindingsConfirmed: false }, { id: inspectionId });
  return next;
}

/** A category that may take another finding. */
async function openCategory(sql: Sql, ctx: Context, categoryId: string): Promise<{ section: Section }> {
  const category = found(
    await sql.first<{ section: Section; archived: number }>(
      'SELECT section, archived FROM categories WHERE id = ? AND inspectorId = ?',
      categoryId,
      ctx.inspectorId,
    ),
  );
  if (category.archived) throw new Refusal('categoryArchived');
  return category;
}

async function insertFinding(
  sql: Sql,
  ctx: Context,
  inspectionId: string,
  columns: Columns,
): Promise<string> {
  const id = ctx.newId();
  const place = await admitFinding(sql, ctx, inspectionId);
  await sql.insert('findings', {
    id,
    inspectionId,
    createdAt: ctx.now().toISOString(),
    ...place,
    ...columns,
  });
  await followListPrices(sql, ctx, 'f.id', id);
  return id;
}

/** The row exists before anything is typed, so photos and words can come in any order. */
export function addFinding(ctx: Context, inspectionId: string, categoryId: string): Promise<string> {
  return ctx.db.write(async (sql) =>
    insertFinding(sql, ctx, inspectionId, {
      categoryId,
      section: (await openCategory(sql, ctx, categoryId)).section,
    }),
  );
}

/** Copies the words and the cost, but not the photos or the pin. */
export function duplicateFinding(ctx: Context, id: string): Promise<string> {
  return ctx.db.write(async (sql) => {
    const inspectionId = await changeFinding(sql, ctx, id);
    const copied = found(
      await sql.first<Columns & { categoryId: string }>(
        `SELECT categoryId, ${TEXT_COLUMNS}, costKind, costCents, costOverridden, includedInId, untouched
       FROM findings WHERE id = ?`,
        id,
      ),
    );
    await openCategory(sql, ctx, copied.categoryId);
    return insertFinding(sql, ctx, inspectionId, copied);
  });
}

/** Save keeps a finding even when nothing was entered. */
export async function keepFinding(ctx: Context, id: string): Promise<void> {
  await ctx.db.write((sql) => changeFinding(sql, ctx, id));
}

/** Leaving the editor drops a finding that was neither touched nor saved. */
export function closeFinding(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    await sql.update('inspectors', { openFindingId: null }, { openFindingId: id });
    const dropped = await sql.first<{ inspectionId: string }>(
      'DELETE FROM findings WHERE id = ? AND untouched RETURNING inspectionId',
      id,
    );
    if (dropped) await renumber(sql, dropped.inspectionId);
  });
}

/** The section moves along unless it differs from the old category's, which means the inspector chose it. */
export function moveFinding(ctx: Context, id: string, categoryId: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    await changeFinding(sql, ctx, id);
    await sql.run(
      `UPDATE findings SET categoryId = ?,
         section = iif(section = (SELECT section FROM categories WHERE id = findings.categoryId), ?, section)
       WHERE id = ?`,
      categoryId,
      (await openCategory(sql, ctx, categoryId)).section,
      id,
    );
    await followListPrices(sql, ctx, 'f.id', id);
  });
}

export function removeFinding(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const inspectionId = await changeFinding(sql, ctx, id);
    await sql.update('findings', { removed: true }, { id });
    await renumber(sql, inspectionId);
  });
}

/** Undoes removeFinding: the photos, the pin and the number all come back. */
export function restoreFinding(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const { inspectionId } = found(
      await sql.first<{ inspectionId: string }>(
        'SELECT inspectionId FROM findings WHERE id = ? AND removed',
        id,
      ),
    );
    await admitFinding(sql, ctx, inspectionId);
    await sql.update('findings', { removed: false }, { id });
    await checkRoomInInspection(sql, inspectionId);
    await renumber(sql, inspectionId);
  });
}

const RECENT_LOCATIONS = 5;

export async function readRecentLocations(
  sql: Sql,
  ctx: Context,
  exceptFindingId: string,
): Promise<string[]> {
  // CROSS JOIN makes SQLite walk back from the newest finding, and the rowid bound ends the walk
  // even when the rest are another inspector's.
  const rows = await sql.all<{ location: string }>(
    `SELECT trim(location) AS location FROM findings f CROSS JOIN inspections i ON i.id = inspectionId
     WHERE inspectorId = ? AND f.id <> ? AND trim(location) <> '' AND NOT removed
       AND f.rowid > (SELECT max(rowid) FROM findings) - 1000
     ORDER BY f.rowid DESC LIMIT 30`,
    ctx.inspectorId,
    exceptFindingId,
  );
  return [...new Set(rows.map(({ location }) => location))].slice(0, RECENT_LOCATIONS);
}

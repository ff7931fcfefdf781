import { isBlank, parseName, searchKey, searchWords } from '@termite/domain';
import type { Sql } from '../database/database';
import { found, Refusal, type Context } from './context';
import { findingFields } from './findings';
import { parseCategoryId } from './prices';
import type { Values } from './storedForm';

const { severity, section, details, recommendation } = findingFields;
export const wordingFields = {
  title: parseName,
  categoryId: parseCategoryId,
  severity,
  section,
  details,
  recommendation,
};

export interface Wording extends Values<typeof wordingFields> {
  id: string;
}

const COLUMNS = Object.keys(wordingFields).join();

/** The whole library, most used first. */
export function readWordings(sql: Sql, ctx: Context): Promise<Wording[]> {
  return sql.all<Wording>(
    `SELECT id, ${COLUMNS} FROM wordings WHERE inspectorId = ? ORDER BY uses DESC, rowid`,
    ctx.inspectorId,
  );
}

export function loadWordings(ctx: Context): Promise<Wording[]> {
  return ctx.db.read((sql) => readWordings(sql, ctx));
}

/** The entries that hold every word of `query`, with those of `categoryId` first. */
export function searchWordings(all: readonly Wording[], query: string, categoryId?: string): Wording[] {
  const words = searchWords(query);
  const matches = all.filter((wording) => {
    const text =
      words.length > 0 ? searchKey(`${wording.title} ${wording.details} ${wording.recommendation}`) : '';
    return words.every((word) => text.includes(word));
  });
  const own = matches.filter((wording) => wording.categoryId === categoryId);
  return [...own, ...matches.filter((wording) => !own.includes(wording))];
}

export function countWordingUse(ctx: Context, id: string): Promise<void> {
  return ctx.db.write((sql) => sql.run('UPDATE wordings SET uses = uses + 1 WHERE id = ?', id), {
    quiet: true,
  });
}

export function saveWording(ctx: Context, { id, ...values }: Wording): Promise<void> {
  return ctx.db.write(async (sql) => {
    if (await sql.first('SELECT 1 FROM wordings WHERE id = ?', id))
      return sql.update('wordings', values, { id });
    await sql.insert('wordings', { id, inspectorId: ctx.inspectorId, ...values });
  });
}

/** Adds a finding's words to the library, unless an entry already says exactly the same. */
export function saveFindingAsWording(ctx: Context, findingId: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const words = found(
      await sql.first<Omit<Wording, 'id'>>(`SELECT ${COLUMNS} FROM findings WHERE id = ?`, findingId),
    );
    if (isBlank(words.title)) throw new Refusal('needsTitle');
    const twin = await sql.first(
      `SELECT 1 FROM wordings WHERE (${COLUMNS}) = (SELECT ${COLUMNS} FROM findings WHERE id = ?)`,
      findingId,
    );
    if (!twin)
      await sql.insert('wordings', { ...words, id: ctx.newId(), inspectorId: ctx.inspectorId, uses: 1 });
  });
}

export function deleteWording(ctx: Context, id: string): Promise<void> {
  return ctx.db.write((sql) =>
    sql.run('DELETE FROM wordings WHERE id = ? AND inspectorId = ?', id, ctx.inspectorId),
  );
}

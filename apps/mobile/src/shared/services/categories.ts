import { oneOf, parseName, searchKey, SECTIONS } from '@termite/domain';
import type { Sql } from '../database/database';
import { CATEGORY_ICONS } from '../starter/categories';
import { shifted } from '../utils/shifted';
import { Refusal, type Context } from './context';
import type { Values } from './storedForm';

export const categoryFields = { name: parseName, iconKey: oneOf(CATEGORY_ICONS), section: oneOf(SECTIONS) };

export interface Category extends Values<typeof categoryFields> {
  id: string;
  archived: number;
}

export function readCategories(sql: Sql, ctx: Context): Promise<Category[]> {
  return sql.all<Category>(
    'SELECT id, name, iconKey, section, archived FROM categories WHERE inspectorId = ? ORDER BY archived, sortOrder',
    ctx.inspectorId,
  );
}

export function loadCategories(ctx: Context): Promise<Category[]> {
  return ctx.db.read((sql) => readCategories(sql, ctx));
}

export function saveCategory(ctx: Context, id: string, values: Values<typeof categoryFields>): Promise<void> {
  return ctx.db.write(async (sql) => {
    const all = await readCategories(sql, ctx);
    if (all.some((other) => other.id !== id && searchKey(other.name) === searchKey(values.name))) {
      throw new Refusal('categoryExists');
    }
    if (all.some((category) => category.id === id)) return sql.update('categories', values, { id });
    const last = await sql.first<{ sortOrder: number }>('SELECT max(sortOrder) AS sortOrder FROM categories');
    await sql.insert('categories', {
      id,
      inspectorId: ctx.inspectorId,
      sortOrder: (last?.sortOrder ?? 0) + 1,
      ...values,
    });
  });
}

export function shiftCategory(ctx: Context, id: string, by: -1 | 1): Promise<void> {
  return ctx.db.write(async (sql) => {
    const ids = (await readCategories(sql, ctx)).map((category) => category.id);
    for (const [sortOrder, each] of shifted(ids, id, by).entries())
      await sql.update('categories', { sortOrder }, { id: each });
  });
}

async function hasFindings(sql: Sql, categoryId: string): Promise<boolean> {
  return Boolean(await sql.first('SELECT 1 FROM findings WHERE categoryId = ? LIMIT 1', categoryId));
}

export function isCategoryInUse(ctx: Context, id: string): Promise<boolean> {
  return ctx.db.read((sql) => hasFindings(sql, id));
}

/** A category that findings use is archived. Any other is deleted, with its prices and wordings. */
export function removeCategory(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    if (await hasFindings(sql, id))
      return sql.update('categories', { archived: true }, { id, inspectorId: ctx.inspectorId });
    await sql.run('DELETE FROM categories WHERE id = ? AND inspectorId = ?', id, ctx.inspectorId);
  });
}

export function restoreCategory(ctx: Context, id: string): Promise<void> {
  return ctx.db.write((sql) =>
    sql.update('categories', { archived: false }, { id, inspectorId: ctx.inspectorId }),
  );
}

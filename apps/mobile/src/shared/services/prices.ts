import {
  accept,
  LIMITS,
  parseMoney,
  parseZip,
  reject,
  searchKey,
  searchWords,
  textUpTo,
  type Parsed,
} from '@termite/domain';
import type { Sql } from '../database/database';
import { readCategories } from './categories';
import { found, Refusal, type Context } from './context';
import { applyCostChoice, followListPrices } from './costs';
import type { Values } from './storedForm';

export function parseCategoryId(id: string): Parsed<string> {
  return id === '' ? reject('required') : accept(id);
}

export const priceFields = {
  zip: parseZip,
  categoryId: parseCategoryId,
  unitPrice: parseMoney,
  label: textUpTo(LIMITS.shortText),
};

export interface Price extends Values<typeof priceFields> {
  id: string;
}

/** The first `limit` prices in ZIP order whose ZIP, label or category matches every word of `query`. */
export function loadPrices(
  ctx: Context,
  query: string,
  limit: number,
): Promise<(Price & { categoryName: string })[]> {
  return ctx.db.read(async (sql) => {
    const categories = await readCategories(sql, ctx);
    const words = searchWords(query);
    const namedBy = (word: string): string =>
      categories.flatMap(({ id, name }) => (searchKey(name).includes(word) ? [id] : [])).join();
    return sql.all(
      `SELECT p.id, zip, categoryId, unitPrice, label, name AS categoryName
       FROM prices p JOIN categories c ON c.id = categoryId
       WHERE p.inspectorId = ? ${words.map(() => 'AND (instr(searchText, ?) OR instr(?, categoryId))').join(' ')}
       ORDER BY zip, sortOrder LIMIT ?`,
      ctx.inspectorId,
      ...words.flatMap((word) => [word, namedBy(word)]),
      limit,
    );
  });
}

function priceFor(sql: Sql, ctx: Context, zip: string, categoryId: string): Promise<Price | undefined> {
  return sql.first<Price>(
    'SELECT id, zip, categoryId, unitPrice, label FROM prices WHERE inspectorId = ? AND zip = ? AND categoryId = ?',
    ctx.inspectorId,
    zip,
    categoryId,
  );
}

async function removePrice(sql: Sql, ctx: Context, id: string): Promise<void> {
  const removed = await sql.first<{ zip: string }>(
    'DELETE FROM prices WHERE id = ? AND inspectorId = ? RETURNING zip',
    id,
    ctx.inspectorId,
  );
  if (removed) await followListPrices(sql, ctx, 'i.zip', removed.zip);
}

async function putPrice(sql: Sql, ctx: Context, price: Price): Promise<void> {
  await removePrice(sql, ctx, price.id);
  if (await priceFor(sql, ctx, price.zip, price.categoryId)) throw new Refusal('priceExists');
  const searchText = searchKey(`${price.zip} ${price.label}`);
  await sql.insert('prices', { ...price, inspectorId: ctx.inspectorId, searchText });
  await followListPrices(sql, ctx, 'i.zip', price.zip);
}

export function savePrice(ctx: Context, price: Price): Promise<void> {
  return ctx.db.write((sql) => putPrice(sql, ctx, price));
}

export function deletePrice(ctx: Context, id: string): Promise<void> {
  return ctx.db.write((sql) => removePrice(sql, ctx, id));
}

/** Makes a finding's cost the list price for its ZIP and category. The finding then follows the list. */
export function saveCostAsListPrice(ctx: Context, findingId: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const entered = found(
      await sql.first<Pick<Price, 'zip' | 'categoryId' | 'unitPrice'>>(
        `SELECT zip, categoryId, costCents AS unitPrice FROM findings f JOIN inspections i ON i.id = inspectionId
         WHERE f.id = ? AND costKind = 'priced'`,
        findingId,
      ),
    );
    const listed = await priceFor(sql, ctx, entered.zip, entered.categoryId);
    await putPrice(sql, ctx, { id: ctx.newId(), label: '', ...listed, ...entered });
    await applyCostChoice(sql, ctx, findingId, { kind: 'listPrice' });
  });
}

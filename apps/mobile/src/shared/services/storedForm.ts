import type { Parser } from '@termite/domain';
import type { Columns, Sql } from '../database/database';
import type { Context } from './context';

export type Fields = Record<string, Parser<unknown>>;
export type Typed<F extends Fields> = Record<keyof F & string, string>;
export type Values<F extends Fields> = {
  [Name in keyof F]: F[Name] extends Parser<infer Value> ? Value : never;
};

/**
 * A form whose every keystroke reaches the database. Text that cannot go into the record is kept
 * as a draft, so records are always valid and still nothing typed is lost.
 */
export interface StoredForm<F extends Fields> {
  name: string;
  fields: F;
  /** The record's values, as the fields show them. */
  read(sql: Sql, ctx: Context, recordId: string): Promise<Typed<F>>;
  /** Fields whose text must not reach the disk until it has been accepted. */
  neverDrafted?: (keyof F)[];
  /** Present on forms that save as you type. The others hold only drafts until their Save button. */
  autosave?: {
    /** Throws if the record may not change. */
    check?(sql: Sql, ctx: Context, recordId: string): Promise<unknown>;
    write(sql: Sql, recordId: string, values: Partial<Values<F>> & Columns): Promise<void>;
    /** Something else on the screen shows these values, so it reloads as they are typed. */
    live?: boolean;
  };
}

/** A row's values as text for its fields. */
export function asTyped<Row extends object>(row: Row): Record<keyof Row & string, string> {
  const entries = Object.entries(row).map(([name, value]) => [name, String(value ?? '')]);
  return Object.fromEntries(entries) as Record<keyof Row & string, string>;
}

export interface LoadedForm<F extends Fields> {
  saved: Typed<F>;
  drafts: Partial<Typed<F>>;
}

export async function readForm<F extends Fields>(
  sql: Sql,
  ctx: Context,
  form: StoredForm<F>,
  recordId: string,
): Promise<LoadedForm<F>> {
  const rows = await sql.all<{ field: string; typed: string }>(
    'SELECT field, typed FROM drafts WHERE recordId = ? AND form = ?',
    recordId,
    form.name,
  );
  const drafts = Object.fromEntries(rows.map(({ field, typed }) => [field, typed])) as Partial<Typed<F>>;
  return { saved: await form.read(sql, ctx, recordId), drafts };
}

export function loadForm<F extends Fields>(
  ctx: Context,
  form: StoredForm<F>,
  recordId: string,
): Promise<LoadedForm<F>> {
  return ctx.db.read((sql) => readForm(sql, ctx, form, recordId));
}

export function storeTyped<F extends Fields>(
  ctx: Context,
  form: StoredForm<F>,
  recordId: string,
  changes: Partial<Typed<F>>,
): Promise<void> {
  const { name, fields, autosave } = form;
  const store = async (sql: Sql): Promise<void> => {
    await autosave?.check?.(sql, ctx, recordId);
    const valid: Record<string, unknown> = {};
    for (const [field, typed] of Object.entries(changes) as [string, string][]) {
      const parsed = autosave && fields[field]?.(typed);
      if (parsed?.ok) {
        valid[field] = parsed.value;
        await sql.run(
          'DELETE FROM drafts WHERE recordId = ? AND form = ? AND field = ?',
          recordId,
          name,
          field,
        );
      } else if (!form.neverDrafted?.includes(field)) {
        await sql.run('REPLACE INTO drafts VALUES (?, ?, ?, ?)', recordId, name, field, typed);
      }
    }
    if (Object.keys(valid).length > 0)
      await autosave?.write(sql, recordId, valid as Partial<Values<F>> & Columns);
  };
  return ctx.db.write(store, {
    mergeKey: [name, recordId, ...Object.keys(changes)].join(),
    quiet: !autosave?.live,
  });
}

export function dropDrafts(sql: Sql, form: { name: string }, recordId: string): Promise<void> {
  return sql.run('DELETE FROM drafts WHERE recordId = ? AND form = ?', recordId, form.name);
}

export function discardDrafts(ctx: Context, form: { name: string }, recordId: string): Promise<void> {
  return ctx.db.write((sql) => dropDrafts(sql, form, recordId));
}

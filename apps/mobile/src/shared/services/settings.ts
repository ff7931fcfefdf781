import {
  formatTaxRate,
  LIMITS,
  parseTaxRate,
  taxRateSchema,
  textUpTo,
  type InspectorDetails,
  type LetterheadText,
} from '@termite/domain';
import type { Sql } from '../database/database';
import { found, type Context } from './context';
import { readPicture, setArtwork, type StoredPicture } from './pictures';
import { dropDrafts, type StoredForm } from './storedForm';

const shortText = textUpTo(LIMITS.shortText);

const letterheadFields = {
  companyName: shortText,
  licenceNo: shortText,
  addressBlock: textUpTo(LIMITS.addressBlock),
  footerText: textUpTo(LIMITS.footer),
};

async function readTemplate<Row>(sql: Sql, columns: string[], inspectorId: string): Promise<Row> {
  return found(
    await sql.first<Row>(`SELECT ${columns.join()} FROM templates WHERE inspectorId = ?`, inspectorId),
  );
}

export const letterheadForm: StoredForm<typeof letterheadFields> = {
  name: 'letterhead',
  fields: letterheadFields,
  read: (sql, _ctx, id) => readTemplate<LetterheadText>(sql, Object.keys(letterheadFields), id),
  autosave: { write: (sql, inspectorId, values) => sql.update('templates', values, { inspectorId }) },
};

const taxFields = { taxRate: parseTaxRate };

/** It has a Save button: stored as it was typed, a mistaken 0.0825 would leave 0.082% in every total. */
export const taxForm: StoredForm<typeof taxFields> = {
  name: 'tax',
  fields: taxFields,
  read: async (sql, _ctx, id) => ({
    taxRate: formatTaxRate((await readTemplate<{ taxRate: number }>(sql, ['taxRate'], id)).taxRate),
  }),
};

export function saveTaxRate(ctx: Context, taxRate: number): Promise<void> {
  return ctx.db.write(async (sql) => {
    await sql.update(
      'templates',
      { taxRate: taxRateSchema.parse(taxRate) },
      { inspectorId: ctx.inspectorId },
    );
    await dropDrafts(sql, taxForm, ctx.inspectorId);
  });
}

const inspectorFields = { displayName: shortText, licenceNo: shortText };

export const inspectorForm: StoredForm<typeof inspectorFields> = {
  name: 'inspector',
  fields: inspectorFields,
  read: async (sql, _ctx, id) =>
    found(
      await sql.first<InspectorDetails>('SELECT displayName, licenceNo FROM inspectors WHERE id = ?', id),
    ),
  autosave: { write: (sql, id, values) => sql.update('inspectors', values, { id }) },
};

export type Artwork = Record<'logo' | 'signature', StoredPicture | null>;

export async function readArtwork(sql: Sql, ctx: Context): Promise<Artwork> {
  const ids = await readTemplate<Record<'logoId' | 'signatureId', string | null>>(
    sql,
    ['logoId', 'signatureId'],
    ctx.inspectorId,
  );
  return { logo: await readPicture(sql, ids.logoId), signature: await readPicture(sql, ids.signatureId) };
}

export function loadArtwork(ctx: Context): Promise<Artwork> {
  return ctx.db.read((sql) => readArtwork(sql, ctx));
}

export function setLetterheadPicture(
  ctx: Context,
  which: keyof Artwork,
  sourceUri: string | null,
): Promise<void> {
  return setArtwork(ctx, sourceUri, (sql, id) =>
    sql.update('templates', { [`${which}Id`]: id }, { inspectorId: ctx.inspectorId }),
  );
}

import {
  calendarDateOf,
  clockTimeOf,
  formatAddress,
  INSPECTION_TYPES,
  instantAt,
  oneOf,
  parseCalendarDate,
  parseClockTime,
  parseEmail,
  parseEmailList,
  parseName,
  parseZip,
  searchKey,
  type Appointment,
  type InspectionStatus,
} from '@termite/domain';
import type { Sql } from '../database/database';
import { found, type Context } from './context';
import { followListPrices } from './costs';
import { changeInspection, isLocked } from './lock';
import { cleanUpPictures } from './pictures';
import { dropDrafts, type StoredForm, type Values } from './storedForm';

export interface Inspection extends Appointment {
  id: string;
  status: InspectionStatus;
  locked: boolean;
  noFindingsConfirmed: boolean;
  /** The rate in Settings, or the one that Submit froze. */
  taxRate: number;
}

type InspectionRow = Omit<Inspection, 'ccEmails' | 'locked' | 'noFindingsConfirmed'> & {
  ccEmails: string;
  noFindingsConfirmed: number;
};

export async function readInspection(sql: Sql, ctx: Context, id: string): Promise<Inspection> {
  const row = found(
    await sql.first<InspectionRow>(
      `SELECT i.id, customerName, customerEmail, ccEmails, street, city, zip, scheduledAt, type, status,
         noFindingsConfirmed, coalesce(frozenTaxRate, taxRate) AS taxRate
       FROM inspections i JOIN templates USING (inspectorId) WHERE i.id = ? AND inspectorId = ?`,
      id,
      ctx.inspectorId,
    ),
  );
  return {
    ...row,
    ccEmails: JSON.parse(row.ccEmails) as string[],
    locked: isLocked(row.status),
    noFindingsConfirmed: Boolean(row.noFindingsConfirmed),
  };
}

const appointmentFields = {
  customerName: parseName,
  customerEmail: parseEmail,
  ccEmails: parseEmailList,
  street: parseName,
  city: parseName,
  zip: parseZip,
  date: parseCalendarDate,
  time: parseClockTime,
  type: oneOf(INSPECTION_TYPES),
};
export type AppointmentFields = typeof appointmentFields;

const HALF_HOUR_MS = 30 * 60_000;

/** A new inspection has no record yet, so its drafts are kept under the inspector's id. */
export const appointmentForm: StoredForm<AppointmentFields> = {
  name: 'appointment',
  fields: appointmentFields,
  async read(sql, ctx, recordId) {
    const saved = recordId === ctx.inspectorId ? undefined : await readInspection(sql, ctx, recordId);
    const when = new Date(saved?.scheduledAt ?? Math.ceil(ctx.now().getTime() / HALF_HOUR_MS) * HALF_HOUR_MS);
    return {
      customerName: saved?.customerName ?? '',
      customerEmail: saved?.customerEmail ?? '',
      ccEmails: saved?.ccEmails.join(', ') ?? '',
      street: saved?.street ?? '',
      city: saved?.city ?? '',
      zip: saved?.zip ?? '',
      date: calendarDateOf(when),
      time: clockTimeOf(when),
      type: saved?.type ?? 'original',
    };
  },
};

/** Creates the inspection, or changes it if `id` exists, so a double tap on Save makes one. */
export function saveInspection(ctx: Context, id: string, values: Values<AppointmentFields>): Promise<void> {
  const { date, time, ccEmails, ...plain } = values;
  const columns = {
    ...plain,
    ccEmails: JSON.stringify(ccEmails),
    scheduledAt: instantAt(date, time).toISOString(),
    searchText: searchKey(`${formatAddress(values)} ${values.customerName}`),
    updatedAt: ctx.now().toISOString(),
  };
  return ctx.db.write(async (sql) => {
    if (await sql.first('SELECT 1 FROM inspections WHERE id = ?', id)) {
      await changeInspection(sql, ctx, id);
      await sql.update('inspections', columns, { id });
      await followListPrices(sql, ctx, 'i.id', id);
      return dropDrafts(sql, appointmentForm, id);
    }
    await sql.insert('inspections', { id, inspectorId: ctx.inspectorId, ...columns });
    await sql.insert('buildings', { inspectionId: id });
    await sql.insert('diagrams', { inspectionId: id });
    await dropDrafts(sql, appointmentForm, ctx.inspectorId);
  });
}

export function startInspection(ctx: Context, id: string): Promise<void> {
  return ctx.db.write((sql) =>
    sql.update(
      'inspections',
      { status: 'in_progress' },
      { id, inspectorId: ctx.inspectorId, status: 'scheduled' },
    ),
  );
}

export function confirmNoFindings(ctx: Context, id: string, confirmed: boolean): Promise<void> {
  return ctx.db.write(async (sql) => {
    await changeInspection(sql, ctx, id);
    await sql.update('inspections', { noFindingsConfirmed: confirmed }, { id });
  });
}

/** Deletes an unsubmitted inspection with its files, and cancels whatever it had waiting to be sent. */
export async function deleteInspection(ctx: Context, id: string): Promise<void> {
  await ctx.db.write(async (sql) => {
    await changeInspection(sql, ctx, id);
    await sql.run('DELETE FROM inspections WHERE id = ?', id);
  });
  await cleanUpPictures(ctx);
}

import {
  balanceCents,
  calendarDateOf,
  isVoided,
  LIMITS,
  oneOf,
  parseCalendarDate,
  parseName,
  parsePaymentAmount,
  parsePaymentReference,
  PAYMENT_METHODS,
  paymentSchema,
  receiptRequestSchema,
  uniqueRecipients,
  type Delivery,
  type MailState,
  type Payment,
  type ReceiptRequest,
} from '@termite/domain';
import type { Sql } from '../database/database';
import { enqueue, queuedDeliveries, readSends, settleSyncState, type Send } from '../outbox/queue';
import { found, Refusal, type Context } from './context';
import { hasCostToFix } from './costs';
import { readInspection } from './inspections';
import { isLocked, statusOf } from './lock';
import { dropDrafts, type StoredForm, type Values } from './storedForm';
import { readWorkspace } from './workspace';

const fields = {
  amountCents: parsePaymentAmount,
  method: oneOf(PAYMENT_METHODS),
  reference: parsePaymentReference,
  receivedOn: parseCalendarDate,
  payer: parseName,
};
export type PaymentFields = typeof fields;

export const paymentForm: StoredForm<PaymentFields> = {
  name: 'payment',
  fields,
  read: async (sql, ctx, inspectionId) => ({
    amountCents: '',
    method: 'check',
    reference: '',
    receivedOn: calendarDateOf(ctx.now()),
    payer: (await readInspection(sql, ctx, inspectionId)).customerName,
  }),
  // It may hold a card number on its way to being refused.
  neverDrafted: ['reference'],
};

export function readPayments(sql: Sql, inspectionId: string): Promise<Payment[]> {
  return sql.all<Payment>(
    `SELECT id, ${Object.keys(fields).join()}, voidsId FROM payments WHERE inspectionId = ? ORDER BY rowid`,
    inspectionId,
  );
}

/** The one write that the lock allows. After Submit the server's copy has to follow. */
async function appendPayment(sql: Sql, ctx: Context, inspectionId: string, payment: Payment): Promise<void> {
  const locked = isLocked(await statusOf(sql, ctx, inspectionId));
  // A payment can never be removed, so one that the server refuses would block every later send.
  await sql.insert('payments', { ...paymentSchema.parse(payment), inspectionId });
  if (locked) await enqueue(sql, ctx, { id: ctx.newId(), inspectionId, kind: 'sync', recipients: [] });
}

/** `id` is made when the form opens, so a double tap records one payment. */
export function addPayment(
  ctx: Context,
  inspectionId: string,
  id: string,
  values: Values<PaymentFields>,
): Promise<void> {
  return ctx.db.write(async (sql) => {
    const payments = await readPayments(sql, inspectionId);
    if (payments.some((payment) => payment.id === id)) return;
    if (payments.filter(({ voidsId }) => voidsId === null).length >= LIMITS.payments)
      throw new Refusal('paymentLimit');
    await appendPayment(sql, ctx, inspectionId, { ...values, id, voidsId: null });
    await dropDrafts(sql, paymentForm, inspectionId);
  });
}

function standingPayment(payments: Payment[], id: string): Payment {
  const payment = found(payments.find((each) => each.id === id && each.voidsId === null));
  if (isVoided(payment, payments)) throw new Refusal('paymentVoided');
  return payment;
}

/** A receipt that has not begun to leave the phone must not thank anyone for a payment that was a mistake. */
async function cancelUnsentReceipts(sql: Sql, inspectionId: string, paymentId: string): Promise<void> {
  const cancelled = await sql.all<{ id: string }>(
    'DELETE FROM outbox WHERE NOT synced AND id IN (SELECT id FROM receipts WHERE paymentId = ?) RETURNING id',
    paymentId,
  );
  for (const { id } of cancelled) await sql.run('DELETE FROM receipts WHERE id = ?', id);
  if (cancelled.length > 0) await settleSyncState(sql, inspectionId, 'local');
}

export function voidPayment(ctx: Context, inspectionId: string, paymentId: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const payment = standingPayment(await readPayments(sql, inspectionId), paymentId);
    const entry = { ...payment, id: ctx.newId(), receivedOn: calendarDateOf(ctx.now()), voidsId: paymentId };
    await appendPayment(sql, ctx, inspectionId, entry);
    await cancelUnsentReceipts(sql, inspectionId, paymentId);
  });
}

/** Queues a receipt, freezing the total and the balance as they are now. A repeat of `id` does nothing. */
export function sendReceipt(
  ctx: Context,
  receipt: Omit<ReceiptRequest, 'totalCents' | 'balanceCents'>,
): Promise<void> {
  const { id, inspectionId, paymentId } = receipt;
  const recipients = uniqueRecipients(receipt.recipients);
  return ctx.db.write(async (sql) => {
    if (recipients.length === 0) throw new Refusal('needsRecipient');
    if (await sql.first('SELECT 1 FROM receipts WHERE id = ?', id)) return;
    const payments = await readPayments(sql, inspectionId);
    standingPayment(payments, paymentId);
    const { totalCents } = (await readWorkspace(sql, ctx, inspectionId)).totals;
    if (await hasCostToFix(sql, inspectionId)) throw new Refusal('costToFix');
    const request = receiptRequestSchema.parse({
      ...receipt,
      recipients,
      totalCents,
      balanceCents: balanceCents(totalCents, payments),
    });
    const deliveries = JSON.stringify(queuedDeliveries(recipients));
    await sql.insert('receipts', { id, paymentId, request: JSON.stringify(request), deliveries });
    await enqueue(sql, ctx, { id, inspectionId, kind: 'receipt', recipients });
  });
}

export interface Receipt {
  id: string;
  paymentId: string;
  state: MailState;
  sentAt: string | null;
  deliveries: Delivery[];
}

export interface Ledger {
  payments: Payment[];
  receipts: Receipt[];
  /** The receipts and payment updates that are still in the queue. */
  sends: Send[];
}

export function loadLedger(ctx: Context, inspectionId: string): Promise<Ledger> {
  return ctx.db.read(async (sql) => {
    const receipts = await sql.all<Omit<Receipt, 'deliveries'> & { deliveries: string }>(
      `SELECT r.id, paymentId, state, sentAt, deliveries FROM receipts r JOIN payments p ON p.id = paymentId
       WHERE inspectionId = ? ORDER BY r.rowid DESC`,
      inspectionId,
    );
    return {
      payments: await readPayments(sql, inspectionId),
      receipts: receipts.map((row) => ({ ...row, deliveries: JSON.parse(row.deliveries) as Delivery[] })),
      sends: (await readSends(sql, 'inspectionId', inspectionId)).filter(({ kind }) => kind !== 'submit'),
    };
  });
}

import { syncRequestSchema, type Payment } from '@termite/domain';
import { notFound, Refusal } from '../refusal';
import type { Db } from '../storage/tables';

export async function paymentsOf(db: Db, inspectionId: string): Promise<Payment[]> {
  const rows = await db
    .selectFrom('payments')
    .select('payment')
    .where('inspectionId', '=', inspectionId)
    .execute();
  return rows.map(({ payment }) => JSON.parse(payment) as Payment);
}

/** Adds the payments that are new. None is ever changed or removed. Call it in a transaction. */
export async function mergePayments(trx: Db, inspectionId: string, sent: readonly Payment[]): Promise<void> {
  for (const entry of sent) {
    const row = { id: entry.id, inspectionId, payment: JSON.stringify(entry) };
    const known = await trx.selectFrom('payments').selectAll().where('id', '=', row.id).executeTakeFirst();
    if (!known) await trx.insertInto('payments').values(row).execute();
    else if (known.inspectionId !== inspectionId || known.payment !== row.payment)
      throw new Refusal('conflict', 'A recorded payment cannot be changed. Void it and add a new one.');
  }

  const all = await paymentsOf(trx, inspectionId);
  const voidable = new Set(all.filter(({ voidsId }) => voidsId === null).map(({ id }) => id));
  if (all.some(({ voidsId }) => voidsId !== null && !voidable.has(voidsId))) throw notFound('payment');
  // Requests add up, so the limit on one of them is held against the sum as well.
  if (!syncRequestSchema.shape.payments.safeParse(all).success)
    throw new Refusal('invalid', 'This inspection cannot hold any more payments.');
}

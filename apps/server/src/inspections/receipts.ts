import { mailStateOf, type ReceiptAnswer, type ReceiptRequest } from '@termite/domain';
import { claimIds } from '../accounts/owners';
import type { Context } from '../context';
import { digestOf } from '../digest';
import type { Jobs } from '../jobs/jobs';
import { deliveriesTo, queueDeliveries, receiptMailingId } from '../mail/deliveries';
import { receiptLetter } from '../mail/letters';
import { notFound, Refusal } from '../refusal';
import type { Db } from '../storage/tables';
import { paymentsOf } from './payments';
import { contentOf, ownInspection } from './stored';

async function recordReceipt(trx: Db, account: string, request: ReceiptRequest): Promise<void> {
  const { inspectionId, paymentId } = request;
  await ownInspection(trx, account, inspectionId);
  await claimIds(trx, account, [request.id]);
  const payment = (await paymentsOf(trx, inspectionId)).find(({ id }) => id === paymentId);
  if (!payment) throw notFound('payment');
  if (payment.voidsId !== null)
    throw new Refusal('invalid', 'A void entry is not a payment, so it has no receipt.');

  const id = receiptMailingId(request.id);
  const digest = digestOf(
    JSON.stringify({ ...request, recipients: [...new Set(request.recipients)].sort() }),
  );
  const known = await trx.selectFrom('mailings').select('digest').where('id', '=', id).executeTakeFirst();
  if (known?.digest === digest) return;
  if (known)
    throw new Refusal('conflict', 'This receipt was already sent with other details. Send a new one.');
  const letter = JSON.stringify(receiptLetter(await contentOf(trx, inspectionId), payment, request));
  await trx.insertInto('mailings').values({ id, account, reportId: null, digest, letter }).execute();
}

export function isReceiptDone({ deliveries }: ReceiptAnswer): boolean {
  return mailStateOf(deliveries) !== 'queued';
}

export async function sendReceipt(
  context: Context,
  jobs: Jobs,
  account: string,
  request: ReceiptRequest,
): Promise<ReceiptAnswer> {
  const { id, recipients } = request;
  const mailingId = receiptMailingId(id);
  await context.db.transaction().execute(async (trx) => {
    await recordReceipt(trx, account, request);
    await queueDeliveries(context, trx, { account, mailingId, sendId: id, recipients });
  });
  await jobs.startMailing(mailingId);
  return context.progress.waitFor(
    mailingId,
    async () => ({ id, deliveries: await deliveriesTo(context.db, mailingId, recipients) }),
    isReceiptDone,
  );
}

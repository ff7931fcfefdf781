import { randomUUID } from 'node:crypto';
import { uniqueRecipients, type Delivery } from '@termite/domain';
import type { Context } from '../context';
import type { Db } from '../storage/tables';
import { DAY } from '../time';

export const reportMailingId = (inspectionId: string): string => `report/${inspectionId}`;
export const receiptMailingId = (receiptId: string): string => `receipt/${receiptId}`;

/** One tap on a send button. */
interface Send {
  account: string;
  mailingId: string;
  sendId: string;
  recipients: string[];
}

function recipientsTried(db: Db, mailingId: string, sendId: string): Promise<{ recipient: string }[]> {
  return db
    .selectFrom('sends')
    .select('recipient')
    .where('mailingId', '=', mailingId)
    .where('sendId', '=', sendId)
    .execute();
}

export async function wasSentUnder(db: Db, mailingId: string, sendId: string): Promise<boolean> {
  return (await recipientsTried(db, mailingId, sendId)).length > 0;
}

/** The deliveries that exist for these recipients, in their order. */
export async function deliveriesTo(db: Db, mailingId: string, recipients: string[]): Promise<Delivery[]> {
  const all = await db
    .selectFrom('deliveries')
    .select(['recipient', 'state', 'error'])
    .where('mailingId', '=', mailingId)
    .execute();
  return uniqueRecipients(recipients).flatMap((wanted) =>
    all.filter(({ recipient }) => recipient === wanted),
  );
}

/** Why the account may queue no more mail just now, or null if it may. */
async function limitReached({ clock, settings }: Context, trx: Db, account: string): Promise<string | null> {
  const { count } = await trx
    .selectFrom('sends')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('account', '=', account)
    .where('queuedAt', '>', clock() - DAY)
    .executeTakeFirstOrThrow();
  return count < settings.dailyMailLimit
    ? null
    : `Not sent: your account reached its daily limit of ${settings.dailyMailLimit} e-mails. Send it again tomorrow.`;
}

/** Queues mail for each recipient who has none, or whose mail failed under another tap. Call it in a transaction. */
export async function queueDeliveries(context: Context, trx: Db, send: Send): Promise<void> {
  const { account, mailingId, sendId } = send;
  const tried = new Set((await recipientsTried(trx, mailingId, sendId)).map(({ recipient }) => recipient));

  for (const recipient of uniqueRecipients(send.recipients)) {
    const [known] = await deliveriesTo(trx, mailingId, [recipient]);
    let queuedAt: number | null = null;
    if (!known || (known.state === 'failed' && !tried.has(recipient))) {
      const error = await limitReached(context, trx, account);
      const standing = { state: error ? 'failed' : 'queued', error, queuedAt: context.clock() } as const;
      const id = `${randomUUID()}@${context.settings.mailFrom.address.split('@')[1]}`;
      await trx
        .insertInto('deliveries')
        .values({ id, mailingId, recipient, ...standing })
        .onConflict((conflict) => conflict.columns(['mailingId', 'recipient']).doUpdateSet(standing))
        .execute();
      queuedAt = error ? null : standing.queuedAt;
    }
    if (!tried.has(recipient))
      await trx.insertInto('sends').values({ mailingId, sendId, recipient, account, queuedAt }).execute();
  }
}

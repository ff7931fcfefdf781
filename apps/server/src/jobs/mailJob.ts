import { setTimeout as sleep } from 'node:timers/promises';
import type { Delivery } from '@termite/domain';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Letter } from '../mail/letters';
import { objectionIn, type Mail, type SendMail } from '../mail/smtp';
import { DAY } from '../time';

const MAILS_AT_ONCE = 4;
const TURN_MS = 2_000;
/** Some servers answer "try later" to a mistyped domain for ever, and the inspector needs to hear of it. */
const DEFERRED_FOR_AT_MOST = 3 * DAY;

type Outcome = Pick<Delivery, 'state' | 'error'>;

/** The job that sends one queued delivery and records how it went. */
export function mailJob(context: Context, sendMail: SendMail): (deliveryId: string) => Promise<void> {
  const { db, files, clock, progress, stopping } = context;
  const turns = pLimit(MAILS_AT_ONCE);
  /** Outcomes that the database has not taken yet. A retry records these and sends nothing. */
  const unrecorded = new Map<string, Outcome>();

  /** A slow mail carries on after its turn, but no longer holds up the next. */
  function sendInTurn(mail: Mail): Promise<void> {
    return new Promise((resolve, reject) => {
      void turns(async () => {
        if (stopping.aborted) return reject(stopping.reason);
        await Promise.race([sendMail(mail).then(resolve, reject), sleep(TURN_MS, null, { ref: false })]);
      });
    });
  }

  async function outcomeOf(mail: Mail, queuedAt: number): Promise<Outcome> {
    try {
      await sendInTurn(mail);
      return { state: 'sent', error: null };
    } catch (error) {
      const objection = objectionIn(error);
      if (!objection || (!objection.permanent && clock() - queuedAt < DEFERRED_FOR_AT_MOST)) throw error;
      return { state: 'failed', error: `The mail server refused it: ${objection.reason}` };
    }
  }

  return async (id) => {
    const delivery = await db
      .selectFrom('deliveries')
      .innerJoin('mailings', 'mailings.id', 'deliveries.mailingId')
      .select(['mailingId', 'recipient', 'queuedAt', 'account', 'reportId', 'letter'])
      .where('deliveries.id', '=', id)
      .where('state', '=', 'queued')
      .executeTakeFirst();
    if (!delivery) return;

    const mail = {
      to: delivery.recipient,
      letter: JSON.parse(delivery.letter) as Letter,
      messageId: id,
      replyTo: delivery.account,
      attachmentPath: delivery.reportId ? files.reportPath(delivery.reportId) : undefined,
    };
    const outcome = unrecorded.get(id) ?? (await outcomeOf(mail, delivery.queuedAt));
    unrecorded.set(id, outcome);
    await db.updateTable('deliveries').set(outcome).where('id', '=', id).execute();
    unrecorded.delete(id);
    progress.announce(delivery.mailingId);
  };
}

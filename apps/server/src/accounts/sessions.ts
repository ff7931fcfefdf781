import { randomBytes } from 'node:crypto';
import type { Session } from '@termite/domain';
import type { Context } from '../context';
import { digestOf } from '../digest';
import { Refusal } from '../refusal';
import { isAllowed } from '../settings/allowList';
import { DAY, MINUTE } from '../time';
import { redeemCode } from './codes';

const IDLE_LIMIT = 30 * DAY;

export async function signIn({ db, clock }: Context, email: string, code: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  // The refusal is thrown outside the transaction, or it would undo the count of guesses.
  const accepted = await db.transaction().execute(async (trx) => {
    if (!(await redeemCode(trx, email, code, clock()))) return false;
    await trx
      .insertInto('sessions')
      .values({ tokenHash: digestOf(token), account: email, lastUsedAt: clock() })
      .execute();
    return true;
  });
  if (!accepted)
    throw new Refusal(
      'wrong_code',
      'That code is wrong or has expired. Check the newest e-mail, or ask for a new code.',
    );
  return { token, email };
}

export async function accountFor({ db, clock, settings, log }: Context, token: string): Promise<string> {
  const [now, tokenHash] = [clock(), digestOf(token)];
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', now - IDLE_LIMIT)
    .executeTakeFirst();
  if (!session || !isAllowed(settings.allowedEmails, session.account))
    throw new Refusal('unauthorized', 'Your session has ended. Sign in again; your work is kept.');

  if (Math.abs(now - session.lastUsedAt) > MINUTE) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // A full disk should not stop an inspector from fetching a report.
      .catch((err: unknown) => log.warn({ err }, 'A session could not be renewed'));
  }
  return session.account;
}

export async function signOut({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', digestOf(token)).execute();
}

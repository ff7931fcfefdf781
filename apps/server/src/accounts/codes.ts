import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { digestOf } from '../digest';
import { Refusal } from '../refusal';
import { isAllowed } from '../settings/allowList';
import type { Db } from '../storage/tables';
import { HOUR, MINUTE } from '../time';

export const CODE_MINUTES = 10;
const GUESSES = 5;
const CODES_AN_HOUR = 5;

async function endCodes(trx: Db, email: string): Promise<void> {
  await trx.updateTable('codes').set({ codeHash: null }).where('email', '=', email).execute();
}

/**
 * A new code, which replaces any earlier one, or null for an address that may not sign in.
 * Such an address is stored and limited like any other, so that nothing tells the two apart.
 */
export async function issueCode({ db, clock, settings }: Context, email: string): Promise<string | null> {
  const now = clock();
  const digits = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const code = isAllowed(settings.allowedEmails, email) ? digits : null;

  await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('codes')
      .where('createdAt', '<=', now - HOUR)
      .execute();
    const recent = await trx.selectFrom('codes').select('createdAt').where('email', '=', email).execute();
    if (recent.length >= CODES_AN_HOUR) {
      const minutes = Math.ceil(
        (Math.min(...recent.map(({ createdAt }) => createdAt)) + HOUR - now) / MINUTE,
      );
      throw new Refusal(
        'too_many_requests',
        `Too many codes were asked for. Use the newest one, or ask again in ${minutes} min.`,
      );
    }
    await endCodes(trx, email);
    await trx
      .insertInto('codes')
      .values({ email, codeHash: code && digestOf(code), guesses: 0, createdAt: now })
      .execute();
  });
  return code;
}

/** Counts a guess, and uses the code up if the guess is right. Call it in a transaction. */
export async function redeemCode(trx: Db, email: string, code: string, now: number): Promise<boolean> {
  const live = await trx
    .updateTable('codes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('email', '=', email)
    .where('guesses', '<', GUESSES)
    .where('createdAt', '>', now - CODE_MINUTES * MINUTE)
    .returning('codeHash')
    .execute();
  const right = live.some(({ codeHash }) => codeHash === digestOf(code));
  if (right) await endCodes(trx, email);
  return right;
}

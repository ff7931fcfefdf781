import { notFound } from '../refusal';
import type { Db } from '../storage/tables';

/** Takes the ids that nobody has, and refuses if any is another account's. Call it in a transaction. */
export async function claimIds(trx: Db, account: string, ids: readonly string[]): Promise<void> {
  const known = await trx.selectFrom('owners').selectAll().where('id', 'in', ids).execute();
  if (known.some((owner) => owner.account !== account)) throw notFound('record');
  const unclaimed = new Set(ids);
  for (const { id } of known) unclaimed.delete(id);
  if (unclaimed.size === 0) return;
  await trx
    .insertInto('owners')
    .values([...unclaimed].map((id) => ({ id, account })))
    .execute();
}

export async function requireOwner(db: Db, account: string, id: string, what: string): Promise<void> {
  const owner = await db.selectFrom('owners').select('account').where('id', '=', id).executeTakeFirst();
  if (owner?.account !== account) throw notFound(what);
}

import { pictureIds, type SyncAnswer, type SyncRequest } from '@termite/domain';
import { claimIds } from '../accounts/owners';
import type { Context } from '../context';
import { digestOf } from '../digest';
import { Refusal } from '../refusal';
import type { Db } from '../storage/tables';
import { mergePayments } from './payments';
import { findInspection } from './stored';

function idsNamedIn({ content, payments }: SyncRequest): string[] {
  return [
    ...pictureIds(content),
    ...content.findings.flatMap(({ id, includedInId }) => [id, includedInId]),
    ...payments.flatMap(({ id, voidsId }) => [id, voidsId]),
  ].filter((id) => id !== null);
}

/** Stores the content unless a newer one is there. Returns the revision now held. */
async function storeContent(trx: Db, id: string, request: SyncRequest): Promise<number> {
  const stored = await findInspection(trx, id);
  if (stored && request.revision <= stored.revision) return stored.revision;

  const content = JSON.stringify(request.content);
  const snapshot = { revision: request.revision, content, contentDigest: digestOf(content) };
  if (stored && stored.contentDigest !== snapshot.contentDigest) {
    if (stored.lockedAt !== null)
      throw new Refusal('conflict', 'This inspection was already submitted, so it can no longer be changed.');
    // While unlocked, a report row can only record a failure, and that was about the old content.
    await trx.deleteFrom('reports').where('inspectionId', '=', id).execute();
  }
  await trx
    .insertInto('inspections')
    .values({ id, lockedAt: null, ...snapshot })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(snapshot))
    .execute();
  return request.revision;
}

export function syncInspection(
  { db }: Context,
  account: string,
  id: string,
  request: SyncRequest,
): Promise<SyncAnswer> {
  return db.transaction().execute(async (trx) => {
    await claimIds(trx, account, [id, ...idsNamedIn(request)]);
    const revision = await storeContent(trx, id, request);
    await mergePayments(trx, id, request.payments);
    return { id, revision };
  });
}

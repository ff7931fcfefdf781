import type { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { claimIds, requireOwner } from '../accounts/owners';
import type { Context } from '../context';
import { notFound, Refusal } from '../refusal';
import { checkPicture, mediaTypeOf } from './judge';
import { receive } from './receive';

// Flushing blocks one of Node's four I/O threads, and other calls need those too.
const flushes = pLimit(2);

export async function storePicture(
  { db, files }: Context,
  account: string,
  id: string,
  body: Readable,
): Promise<void> {
  await files.withDraft(async (draft) => {
    const { digest, head } = await receive(body, draft);
    const mediaType = mediaTypeOf(head);
    await checkPicture(draft);

    // The row settles which bytes the id means. Until the file follows, the picture counts as missing.
    await db.transaction().execute(async (trx) => {
      await claimIds(trx, account, [id]);
      const known = await trx.selectFrom('pictures').select('digest').where('id', '=', id).executeTakeFirst();
      if (!known) await trx.insertInto('pictures').values({ id, digest, mediaType }).execute();
      else if (known.digest !== digest)
        throw new Refusal('conflict', 'Another picture was already uploaded under this id.');
    });
    await flushes(() => files.keep(draft, files.picturePath(id)));
  });
}

export async function findPicture(
  { db, files }: Context,
  account: string,
  id: string,
): Promise<{ path: string; mediaType: string }> {
  await requireOwner(db, account, id, 'picture');
  const picture = await db.selectFrom('pictures').select('mediaType').where('id', '=', id).executeTakeFirst();
  if (!picture || !files.hasPicture(id)) throw notFound('picture');
  return { path: files.picturePath(id), mediaType: picture.mediaType };
}

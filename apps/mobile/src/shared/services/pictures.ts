import { STORED_PHOTO, type Picture } from '@termite/domain';
import type { Sql } from '../database/database';
import type { Device } from './context';

export const STAGING_FOLDER = 'staged';

export const stagedPath = (id: string): string => `${STAGING_FOLDER}/${id}`;
export const photoPath = (id: string): string => `pictures/${id}.jpg`;
export const thumbnailPath = (id: string): string => `pictures/${id}.small.jpg`;
const artworkPath = (id: string): string => `pictures/${id}.png`;

export interface StoredPicture extends Picture {
  path: string;
}

export async function readPicture(sql: Sql, id: string | null): Promise<StoredPicture | null> {
  return (
    (await sql.first<StoredPicture>(
      'SELECT id, width, height, localUri AS path FROM pictures WHERE id = ?',
      id,
    )) ?? null
  );
}

/** Resizes a staged photo. The original goes only once the row points at the finished files. */
export function finishPhoto(device: Device, id: string): Promise<void> {
  return device.pictureWork(async () => {
    const staged = await device.db.read((sql) =>
      sql.first('SELECT 1 FROM pictures WHERE id = ? AND width IS NULL', id),
    );
    if (!staged) return;
    const { width, height } = await device.resize(stagedPath(id), [
      { path: photoPath(id), longEdge: STORED_PHOTO.longEdge },
      { path: thumbnailPath(id), longEdge: STORED_PHOTO.thumbnailEdge },
    ]);
    await device.db.write((sql) => sql.update('pictures', { width, height }, { id }));
    await device.files.remove(stagedPath(id));
  });
}

/** Tries again on every photo that is still staged. One that fails again stays staged, and is never dropped. */
export async function finishStagedPhotos(device: Device): Promise<void> {
  const staged = await device.db.read((sql) =>
    sql.all<{ id: string }>('SELECT id FROM pictures WHERE width IS NULL'),
  );
  await Promise.allSettled(staged.map(({ id }) => finishPhoto(device, id)));
}

/**
 * Stores a logo, a signature or a diagram background, and lets `attach` put it to use. Null removes it.
 * They stay PNG, because JPEG would turn a transparent ground black.
 */
export async function setArtwork(
  device: Device,
  sourceUri: string | null,
  attach: (sql: Sql, pictureId: string | null) => Promise<void>,
): Promise<void> {
  const id = device.newId();
  try {
    if (sourceUri === null) return await device.db.write((sql) => attach(sql, null));
    await device.pictureWork(async () => {
      // Listed as left over from the start, so that a failure or a kill leaves no stray file.
      await device.db.write((sql) => sql.insert('leftovers', { pictureId: id }), { quiet: true });
      await device.files.takeIn(sourceUri, stagedPath(id));
      const { width, height } = await device.resize(stagedPath(id), [
        { path: artworkPath(id), longEdge: STORED_PHOTO.longEdge },
      ]);
      await device.db.write(async (sql) => {
        await sql.insert('pictures', { id, localUri: artworkPath(id), width, height });
        await attach(sql, id);
      });
      await device.files.remove(stagedPath(id));
    });
  } finally {
    await cleanUpPictures(device);
  }
}

const UNUSED = [
  ['photos', 'id'],
  ['diagrams', 'backgroundId'],
  ['templates', 'logoId'],
  ['templates', 'signatureId'],
  ['reports', 'logoId'],
  ['reports', 'signatureId'],
]
  .map(([table, column]) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = pictureId)`)
  .join(' AND ');

/** Deletes the pictures that nothing uses any more. It never fails: what it cannot finish waits for the next time. */
export function cleanUpPictures({ db, files, pictureWork }: Device): Promise<void> {
  return pictureWork(async () => {
    const leftovers = await db.read((sql) =>
      sql.all<{ row: number; pictureId: string | null; unused: number }>(
        `SELECT rowid AS row, pictureId, ${UNUSED} AS unused FROM leftovers ORDER BY rowid`,
      ),
    );
    const last = leftovers.at(-1);
    if (!last) return;
    const ids = leftovers.flatMap(({ pictureId, unused }) => (unused && pictureId ? [pictureId] : []));
    for (const id of ids) {
      for (const path of [stagedPath, photoPath, thumbnailPath, artworkPath]) await files.remove(path(id));
    }
    const forget = async (sql: Sql): Promise<void> => {
      await sql.run('DELETE FROM pictures WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
      await sql.run('DELETE FROM leftovers WHERE rowid <= ?', last.row);
    };
    await db.write(forget, { quiet: true });
  }).catch(() => undefined);
}

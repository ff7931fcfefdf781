import { LIMITS, shapeSchema, textUpTo, type Shape } from '@termite/domain';
import type { Sql } from '../database/database';
import { shifted } from '../utils/shifted';
import { found, Refusal, type Context } from './context';
import { readPhotos, type Photo } from './findingRows';
import { changeFinding, changePhoto } from './lock';
import { cleanUpPictures, finishPhoto, photoPath, stagedPath } from './pictures';
import type { StoredForm } from './storedForm';

export function loadPhotos(ctx: Context, findingId: string): Promise<Photo[]> {
  return ctx.db.read((sql) => readPhotos(sql, findingId));
}

async function countPhotos(sql: Sql, of: 'findingId' | 'inspectionId', id: string): Promise<number> {
  const row = await sql.first<{ count: number }>(
    `SELECT count(*) AS count FROM photos p JOIN findings f ON f.id = findingId
     WHERE ${of} = ? AND NOT p.removed AND NOT f.removed`,
    id,
  );
  return row?.count ?? 0;
}

/** Called after the change, inside its transaction, so that going over the limit rolls it back. */
export async function checkRoomInInspection(sql: Sql, inspectionId: string): Promise<void> {
  if ((await countPhotos(sql, 'inspectionId', inspectionId)) > LIMITS.photosPerInspection) {
    throw new Refusal('inspectionPhotoLimit');
  }
}

async function checkRoom(sql: Sql, inspectionId: string, findingId: string): Promise<void> {
  if ((await countPhotos(sql, 'findingId', findingId)) > LIMITS.photosPerFinding)
    throw new Refusal('photoLimit');
  await checkRoomInInspection(sql, inspectionId);
}

const LAST_POSITION = '(SELECT coalesce(max(position), 0) + 1 FROM photos WHERE findingId = ?1)';

/** Gives a staged file its rows, as the last photo of a finding. */
export function recordStagedPhoto(ctx: Context, findingId: string, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const inspectionId = await changeFinding(sql, ctx, findingId);
    await sql.insert('pictures', { id, localUri: photoPath(id) });
    await sql.run(
      `INSERT INTO photos (findingId, id, position) VALUES (?1, ?2, ${LAST_POSITION})`,
      findingId,
      id,
    );
    await checkRoom(sql, inspectionId, findingId);
  });
}

/** Makes a shot safe: once this resolves, its file and its row both survive a kill. finishPhoto resizes it. */
export async function stagePhoto(ctx: Context, findingId: string, sourceUri: string): Promise<string> {
  const id = ctx.newId();
  try {
    await ctx.files.takeIn(sourceUri, stagedPath(id));
    await recordStagedPhoto(ctx, findingId, id);
    return id;
  } catch (error) {
    await ctx.files.remove(stagedPath(id));
    throw error;
  }
}

/** For a file that is not known to be a picture: if it proves unreadable, it is taken out again. */
export async function finishOrDropPhoto(ctx: Context, id: string): Promise<void> {
  try {
    await finishPhoto(ctx, id);
  } catch (error) {
    if (error instanceof Refusal) {
      await ctx.db.write((sql) => sql.run('DELETE FROM photos WHERE id = ?', id));
      await cleanUpPictures(ctx);
    }
    throw error;
  }
}

export interface PickedFile {
  uri: string;
  name: string;
}

/** Adds pictures that were chosen together, and gives the ones that failed. One failure does not stop the others. */
export async function importPhotos(
  ctx: Context,
  findingId: string,
  picked: readonly PickedFile[],
): Promise<{ name: string; error: unknown }[]> {
  const failures: { name: string; error: unknown }[] = [];
  const staged: { name: string; id: string }[] = [];
  for (const { uri, name } of picked) {
    await stagePhoto(ctx, findingId, uri).then(
      (id) => staged.push({ name, id }),
      (error: unknown) => failures.push({ name, error }),
    );
  }
  for (const { name, id } of staged) {
    await finishOrDropPhoto(ctx, id).catch((error: unknown) => failures.push({ name, error }));
  }
  return failures;
}

const captionFields = { caption: textUpTo(LIMITS.caption) };

export const captionForm: StoredForm<typeof captionFields> = {
  name: 'caption',
  fields: captionFields,
  read: async (sql, _ctx, id) =>
    found(await sql.first<{ caption: string }>('SELECT caption FROM photos WHERE id = ?', id)),
  autosave: { check: changePhoto, write: (sql, id, values) => sql.update('photos', values, { id }) },
};

/** Marks are shapes kept beside the photo. Its file is never redrawn. */
export function changeMarks(ctx: Context, id: string, change: (marks: Shape[]) => Shape[]): Promise<void> {
  return ctx.db.write(async (sql) => {
    await changePhoto(sql, ctx, id);
    const row = found(await sql.first<{ marks: string }>('SELECT marks FROM photos WHERE id = ?', id));
    const marks = change(JSON.parse(row.marks) as Shape[]);
    if (marks.length > LIMITS.marksPerPhoto) throw new Refusal('markLimit');
    await sql.update('photos', { marks: JSON.stringify(shapeSchema.array().parse(marks)) }, { id });
  });
}

export function shiftPhoto(ctx: Context, id: string, by: -1 | 1): Promise<void> {
  return ctx.db.write(async (sql) => {
    const { findingId } = await changePhoto(sql, ctx, id);
    const ids = (await readPhotos(sql, findingId)).map((photo) => photo.id);
    for (const [index, each] of shifted(ids, id, by).entries())
      await sql.update('photos', { position: index + 1 }, { id: each });
  });
}

export function movePhoto(ctx: Context, id: string, toFindingId: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    await changePhoto(sql, ctx, id);
    const inspectionId = await changeFinding(sql, ctx, toFindingId);
    await sql.run(
      `UPDATE photos SET findingId = ?1, position = ${LAST_POSITION} WHERE id = ?2`,
      toFindingId,
      id,
    );
    await checkRoom(sql, inspectionId, toFindingId);
  });
}

export function removePhoto(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    await changePhoto(sql, ctx, id);
    await sql.update('photos', { removed: true }, { id });
  });
}

export function restorePhoto(ctx: Context, id: string): Promise<void> {
  return ctx.db.write(async (sql) => {
    const { inspectionId, findingId } = await changePhoto(sql, ctx, id);
    await sql.update('photos', { removed: false }, { id });
    await checkRoom(sql, inspectionId, findingId);
  });
}

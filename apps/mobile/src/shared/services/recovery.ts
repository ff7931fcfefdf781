import type { Sql } from '../database/database';
import type { Context } from './context';
import { renumber } from './findings';
import { importPhotos, type PickedFile } from './photos';
import { cleanUpPictures, stagedPath, STAGING_FOLDER } from './pictures';

/** Deletes for good a finding or photo that was removed, once Undo is no longer offered for it. */
export async function purgeRemoved(ctx: Context, id: string): Promise<void> {
  await ctx.db.write(
    async (sql) => {
      await sql.run('DELETE FROM findings WHERE id = ? AND removed', id);
      await sql.run('DELETE FROM photos WHERE id = ? AND removed', id);
    },
    { quiet: true },
  );
  await cleanUpPictures(ctx);
}

/** Deletes everything that is removed, and every finding that was opened and never touched. */
export async function dropLooseEnds(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM photos WHERE removed');
  const dropped = await sql.all<{ inspectionId: string }>(
    'DELETE FROM findings WHERE removed OR untouched RETURNING inspectionId',
  );
  for (const inspectionId of new Set(dropped.map((row) => row.inspectionId)))
    await renumber(sql, inspectionId);
}

async function removeStrayStagedFiles({ db, files, pictureWork }: Context): Promise<void> {
  await pictureWork(async () => {
    const waiting = await db.read((sql) =>
      sql.all<{ id: string }>('SELECT id FROM pictures WHERE width IS NULL'),
    );
    for (const name of await files.namesIn(STAGING_FOLDER)) {
      if (!waiting.some(({ id }) => id === name)) await files.remove(stagedPath(name));
    }
  });
}

export interface OpenFinding {
  inspectionId: string;
  findingId: string;
  categoryId: string;
}

/**
 * Puts right what a kill left half done, and gives the finding that was being edited.
 * `picked` holds what the system picker returned while the app was not running.
 * Repairs that fail, on a full disk for one, wait for the next launch and never keep the app shut.
 */
export async function recover(ctx: Context, picked: readonly PickedFile[]): Promise<OpenFinding | undefined> {
  const repair = async (): Promise<void> => {
    const inspector = await ctx.db.read((sql) =>
      sql.first<{ pickerFindingId: string | null }>(
        'SELECT pickerFindingId FROM inspectors WHERE id = ?',
        ctx.inspectorId,
      ),
    );
    if (inspector?.pickerFindingId) await importPhotos(ctx, inspector.pickerFindingId, picked);
    await ctx.db.write(async (sql) => {
      await sql.update('inspectors', { pickerFindingId: null }, { id: ctx.inspectorId });
      await dropLooseEnds(sql);
    });
    await removeStrayStagedFiles(ctx);
    await cleanUpPictures(ctx);
  };
  await repair().catch(() => undefined);
  return ctx.db.read((sql) =>
    sql.first<OpenFinding>(
      `SELECT inspectionId, f.id AS findingId, categoryId FROM inspectors i JOIN findings f ON f.id = openFindingId
       WHERE i.id = ? AND NOT removed`,
      ctx.inspectorId,
    ),
  );
}

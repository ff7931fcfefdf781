import type { Sql } from '../database/database';
import { Refusal, type Context } from './context';
import { renumber } from './findings';
import { finishOrDropPhoto, importPhotos, recordStagedPhoto, type PickedFile } from './photos';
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

/** A staged file with no row is a shot that the kill caught on its way in. It goes to the finding that was open. */
async function settleStagedFiles(ctx: Context, openFindingId: string | null): Promise<void> {
  for (const id of await ctx.files.namesIn(STAGING_FOLDER)) {
    const known = await ctx.db.read((sql) =>
      sql.first<{ waiting: number }>(
        'SELECT width IS NULL AS waiting FROM pictures WHERE id = ?1 UNION ALL SELECT 0 FROM leftovers WHERE pictureId = ?1',
        id,
      ),
    );
    if (known?.waiting) continue;
    try {
      if (!known && openFindingId !== null) {
        await recordStagedPhoto(ctx, openFindingId, id);
        await finishOrDropPhoto(ctx, id);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await ctx.files.remove(stagedPath(id));
  }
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
      sql.first<Record<'openFindingId' | 'pickerFindingId', string | null>>(
        'SELECT openFindingId, pickerFindingId FROM inspectors WHERE id = ?',
        ctx.inspectorId,
      ),
    );
    await settleStagedFiles(ctx, inspector?.openFindingId ?? null);
    if (inspector?.pickerFindingId) await importPhotos(ctx, inspector.pickerFindingId, picked);
    await ctx.db.write(async (sql) => {
      await sql.update('inspectors', { pickerFindingId: null }, { id: ctx.inspectorId });
      await dropLooseEnds(sql);
    });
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

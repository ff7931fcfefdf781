import { pictureIds } from '@termite/domain';
import type { Context } from '../context';
import { contentOf, findReport } from '../inspections/stored';
import { reportMailingId } from '../mail/deliveries';
import type { Db } from '../storage/tables';
import type { Renderer, RenderResult } from './renderer';

/** A worker killed once is bad luck. One that fails on the same inspection this often always will. */
const TRIES = 4;

/** No report means that no submission took place: the inspection unlocks and its mail is dropped. */
function abandon(db: Db, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('reports').set({ state: 'failed' }).where('inspectionId', '=', id).execute();
    await trx.updateTable('inspections').set({ lockedAt: null }).where('id', '=', id).execute();
    await trx.deleteFrom('mailings').where('id', '=', reportMailingId(id)).execute();
  });
}

/** The job that makes an inspection's PDF, unless it is made already, and then starts its mail. */
export function reportJob(
  { db, files, clock, log, progress, stopping }: Context,
  renderer: Renderer,
  startMailing: (mailingId: string) => Promise<void>,
): (inspectionId: string) => Promise<void> {
  const failedTries = new Map<string, number>();

  function makePdf(inspectionId: string): Promise<RenderResult> {
    return files.withDraft(async (outputPath) => {
      const result = await renderer.render(async () => {
        const content = await contentOf(db, inspectionId);
        const picturePaths = Object.fromEntries(pictureIds(content).map((id) => [id, files.picturePath(id)]));
        return { inspectionId, content, picturePaths, outputPath };
      });
      if (result.ok) await files.keep(outputPath, files.reportPath(inspectionId));
      return result;
    });
  }

  async function settle(id: string, result: RenderResult): Promise<void> {
    if (result.ok) {
      const made = { state: 'ready', generatedAt: clock(), bytes: result.bytes } as const;
      await db.updateTable('reports').set(made).where('inspectionId', '=', id).execute();
    } else {
      const err = Object.assign(new Error(), result);
      if (result.passing || stopping.aborted) throw err;
      const tries = (failedTries.get(id) ?? 0) + 1;
      failedTries.set(id, tries);
      if (tries < TRIES) throw err;
      log.error({ err, inspectionId: id }, 'A report cannot be made, so its inspection is unlocked');
      await abandon(db, id);
    }
    failedTries.delete(id);
    progress.announce(reportMailingId(id));
  }

  return async (id) => {
    if ((await findReport(db, id))?.state === 'queued') await settle(id, await makePdf(id));
    await startMailing(reportMailingId(id));
  };
}

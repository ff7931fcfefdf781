import type { InspectionStatus } from '@termite/domain';
import type { Sql } from '../database/database';
import { found, Refusal, type Context } from './context';

export function isLocked(status: InspectionStatus): boolean {
  return status !== 'scheduled' && status !== 'in_progress';
}

/** The status of one of this inspector's inspections. Another's is as good as gone. */
export async function statusOf(sql: Sql, ctx: Context, inspectionId: string): Promise<InspectionStatus> {
  const row = await sql.first<{ status: InspectionStatus }>(
    'SELECT status FROM inspections WHERE id = ? AND inspectorId = ?',
    inspectionId,
    ctx.inspectorId,
  );
  return found(row).status;
}

/** Every change to what a report shows starts here, in its own transaction, so none can follow Submit. */
export async function changeInspection(sql: Sql, ctx: Context, inspectionId: string): Promise<void> {
  if (isLocked(await statusOf(sql, ctx, inspectionId))) throw new Refusal('locked');
  await sql.update('inspections', { updatedAt: ctx.now().toISOString() }, { id: inspectionId });
}

/** Checks the lock and marks the finding as worked on. Gives its inspection's id. */
export async function changeFinding(sql: Sql, ctx: Context, findingId: string): Promise<string> {
  const { inspectionId } = found(
    await sql.first<{ inspectionId: string }>(
      'UPDATE findings SET untouched = 0 WHERE id = ? AND NOT removed RETURNING inspectionId',
      findingId,
    ),
  );
  await changeInspection(sql, ctx, inspectionId);
  return inspectionId;
}

export async function changePhoto(
  sql: Sql,
  ctx: Context,
  photoId: string,
): Promise<{ findingId: string; inspectionId: string }> {
  const { findingId } = found(
    await sql.first<{ findingId: string }>('SELECT findingId FROM photos WHERE id = ?', photoId),
  );
  return { findingId, inspectionId: await changeFinding(sql, ctx, findingId) };
}

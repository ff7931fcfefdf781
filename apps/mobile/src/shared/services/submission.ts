import {
  reportRecipients,
  unmetChecklistItems,
  type ChecklistItem,
  type Delivery,
  type MailState,
} from '@termite/domain';
import type { Sql } from '../database/database';
import {
  enqueue,
  queuedDeliveries,
  readSends,
  recordReportDeliveries,
  settleSyncState,
  type Send,
} from '../outbox/queue';
import { readBuilding } from './building';
import { Refusal, type Context } from './context';
import { followListPrices } from './costs';
import { readDiagram } from './diagram';
import { changeInspection, isLocked, statusOf } from './lock';
import { cleanUpPictures, finishStagedPhotos } from './pictures';
import { dropLooseEnds } from './recovery';
import { readLiveContent } from './reportContent';
import { letterheadForm } from './settings';
import { readWorkspace } from './workspace';

/** Something the inspector entered that is not in a record yet, and would be missing from the report. */
export type Unfinished =
  | { what: 'entry' | 'photo'; findingId: string; number: number }
  | { what: 'building' | 'letterhead' | 'inspector' };

export interface Readiness {
  unmet: ChecklistItem[];
  unfinished: Unfinished[];
}

async function readReadiness(sql: Sql, ctx: Context, inspectionId: string): Promise<Readiness> {
  const { inspection, findings } = await readWorkspace(sql, ctx, inspectionId);
  const unmet = unmetChecklistItems({
    building: await readBuilding(sql, inspectionId),
    findings,
    noFindingsConfirmed: inspection.noFindingsConfirmed,
    diagram: await readDiagram(sql, inspectionId),
    letterhead: await letterheadForm.read(sql, ctx, ctx.inspectorId),
  });
  const forms = await sql.all<Unfinished>(
    `SELECT DISTINCT form AS what FROM drafts
     WHERE recordId IN (?, ?) AND form IN ('building', 'letterhead', 'inspector')`,
    inspectionId,
    ctx.inspectorId,
  );
  const staged = await sql.all<Unfinished>(
    `SELECT DISTINCT 'photo' AS what, findingId, number
     FROM pictures CROSS JOIN photos p USING (id) JOIN findings f ON f.id = findingId
     WHERE width IS NULL AND inspectionId = ? AND NOT p.removed AND NOT f.removed`,
    inspectionId,
  );
  const entries = findings.flatMap(({ id, number, hasDraft }): Unfinished[] =>
    hasDraft ? [{ what: 'entry', findingId: id, number }] : [],
  );
  return { unmet, unfinished: [...entries, ...staged, ...forms] };
}

export function loadReadiness(ctx: Context, inspectionId: string): Promise<Readiness> {
  return ctx.db.read((sql) => readReadiness(sql, ctx, inspectionId));
}

/** Checks the list, freezes what the report shows, locks it and queues it, all or nothing. A second tap does nothing. */
export async function submitInspection(ctx: Context, inspectionId: string): Promise<void> {
  await finishStagedPhotos(ctx);
  await ctx.db.write(async (sql) => {
    if (isLocked(await statusOf(sql, ctx, inspectionId))) return;
    await changeInspection(sql, ctx, inspectionId);
    await dropLooseEnds(sql);
    const { unmet, unfinished } = await readReadiness(sql, ctx, inspectionId);
    if (unmet.length + unfinished.length > 0) throw new Refusal('notReady');

    const content = {
      ...(await readLiveContent(sql, ctx, inspectionId)),
      submittedAt: ctx.now().toISOString(),
    };
    const recipients = reportRecipients(content.appointment);
    await sql.insert('reports', {
      id: ctx.newId(),
      inspectionId,
      logoId: content.letterhead.logo?.id ?? null,
      signatureId: content.letterhead.signature?.id ?? null,
      deliveries: JSON.stringify(queuedDeliveries(recipients)),
      content: JSON.stringify(content),
    });
    await sql.update(
      'inspections',
      { status: 'submitted', frozenTaxRate: content.taxRate },
      { id: inspectionId },
    );
    await enqueue(sql, ctx, { id: ctx.newId(), inspectionId, kind: 'submit', recipients });
  });
  await cleanUpPictures(ctx);
}

export interface Submission {
  pdfPath: string | null;
  generatedAt: string | null;
  emailState: MailState;
  deliveries: Delivery[];
  /** Its report sends that are still in the queue. */
  sends: Send[];
  /** The server refused it for good and made no report, so no submission took place. */
  canReopen: boolean;
}

async function readSubmission(sql: Sql, ctx: Context, inspectionId: string): Promise<Submission | null> {
  const report = await sql.first<
    Pick<Submission, 'pdfPath' | 'generatedAt' | 'emailState'> & { deliveries: string }
  >(
    `SELECT pdfLocalUri AS pdfPath, generatedAt, emailState, deliveries
     FROM reports JOIN inspections i ON i.id = inspectionId WHERE inspectionId = ? AND inspectorId = ?`,
    inspectionId,
    ctx.inspectorId,
  );
  if (!report) return null;
  const sends = (await readSends(sql, 'inspectionId', inspectionId)).filter(({ kind }) => kind === 'submit');
  const refused = sends.some(
    ({ state, problem }) => state === 'failed' && (problem === 'refused' || problem === 'pictureLost'),
  );
  return {
    ...report,
    deliveries: JSON.parse(report.deliveries) as Delivery[],
    sends,
    canReopen: refused && !report.generatedAt,
  };
}

export function loadSubmission(ctx: Context, inspectionId: string): Promise<Submission | null> {
  return ctx.db.read((sql) => readSubmission(sql, ctx, inspectionId));
}

/** Sends the finished report to one address alone, in place of one that was refused. The locked records stay as they are. */
export function resendReport(
  ctx: Context,
  inspectionId: string,
  refused: string,
  corrected: string,
): Promise<void> {
  return ctx.db.write(async (sql) => {
    const { deliveries = [] } = (await readSubmission(sql, ctx, inspectionId)) ?? {};
    if (!deliveries.some(({ recipient, state }) => recipient === refused && state === 'failed')) return;
    const alreadyHasIt = deliveries.some(
      ({ recipient, state }) => recipient === corrected && state !== 'failed',
    );
    await recordReportDeliveries(
      sql,
      inspectionId,
      alreadyHasIt ? [] : queuedDeliveries([corrected]),
      refused,
    );
    if (!alreadyHasIt)
      await enqueue(sql, ctx, { id: ctx.newId(), inspectionId, kind: 'submit', recipients: [corrected] });
  });
}

export async function reopenInspection(ctx: Context, inspectionId: string): Promise<void> {
  await ctx.db.write(async (sql) => {
    if (!(await readSubmission(sql, ctx, inspectionId))?.canReopen) throw new Refusal('cannotReopen');
    await sql.run("DELETE FROM outbox WHERE inspectionId = ? AND kind <> 'receipt'", inspectionId);
    await sql.run('DELETE FROM reports WHERE inspectionId = ?', inspectionId);
    await sql.update('inspections', { status: 'in_progress', frozenTaxRate: null }, { id: inspectionId });
    await settleSyncState(sql, inspectionId, 'local');
    await followListPrices(sql, ctx, 'i.id', inspectionId);
  });
  await cleanUpPictures(ctx);
}

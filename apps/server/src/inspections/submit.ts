import {
  mailStateOf,
  pictureIds,
  unmetChecklistItems,
  type ChecklistItem,
  type ReportContent,
  type SubmitAnswer,
  type SubmitRequest,
} from '@termite/domain';
import type { Context } from '../context';
import type { Jobs } from '../jobs/jobs';
import { deliveriesTo, queueDeliveries, reportMailingId, wasSentUnder } from '../mail/deliveries';
import { reportLetter } from '../mail/letters';
import { Refusal } from '../refusal';
import type { Db } from '../storage/tables';
import { contentOf, findReport, ownInspection } from './stored';

const NEEDS: Record<ChecklistItem, string> = {
  building: 'a building description',
  findings: 'a finding, or confirmation that there are none',
  diagram: 'a diagram',
  letterhead: 'a complete header and footer',
};

const reportFailed = (): Refusal =>
  new Refusal(
    'report_failed',
    'The report could not be made, and nothing was e-mailed. Reopen the inspection, check its pictures and submit it again.',
  );

function checkReady({ files }: Context, content: ReportContent): void {
  const unmet = unmetChecklistItems(content).map((item) => NEEDS[item]);
  if (unmet.length > 0) throw new Refusal('incomplete', `The inspection still needs ${unmet.join('; ')}.`);
  if (content.submittedAt === null)
    throw new Refusal('incomplete', 'The server holds only a draft of this inspection. Submit it again.');
  const missing = [...new Set(pictureIds(content))].filter((id) => !files.hasPicture(id));
  if (missing.length > 0)
    throw new Refusal(
      'files_missing',
      `Pictures that have not reached the server: ${missing.length}.`,
      missing,
    );
}

async function lockAndQueueReport(
  context: Context,
  trx: Db,
  account: string,
  id: string,
  digest: string,
): Promise<void> {
  const content = await contentOf(trx, id);
  checkReady(context, content);
  await trx.updateTable('inspections').set({ lockedAt: context.clock() }).where('id', '=', id).execute();
  await trx
    .insertInto('reports')
    .values({ inspectionId: id, state: 'queued' })
    .onConflict((conflict) => conflict.column('inspectionId').doUpdateSet({ state: 'queued' }))
    .execute();
  const letter = JSON.stringify(reportLetter(id, content));
  await trx
    .insertInto('mailings')
    .values({ id: reportMailingId(id), account, reportId: id, digest, letter })
    .execute();
}

function currentAnswer(db: Db, id: string, recipients: string[]): Promise<SubmitAnswer> {
  return db.transaction().execute(async (trx) => {
    const report = await findReport(trx, id);
    if (!report || report.state === 'failed') throw reportFailed();
    const { generatedAt, bytes } = report;
    return {
      report:
        generatedAt === null || bytes === null
          ? null
          : { pdfUrl: `/inspections/${id}/report`, generatedAt: new Date(generatedAt).toISOString(), bytes },
      deliveries: await deliveriesTo(trx, reportMailingId(id), recipients),
    };
  });
}

export function isSubmitDone({ report, deliveries }: SubmitAnswer): boolean {
  return report !== null && mailStateOf(deliveries) !== 'queued';
}

export async function submitInspection(
  context: Context,
  jobs: Jobs,
  account: string,
  id: string,
  { sendId, recipients }: SubmitRequest,
): Promise<SubmitAnswer> {
  const mailingId = reportMailingId(id);
  await context.db.transaction().execute(async (trx) => {
    const { lockedAt, contentDigest } = await ownInspection(trx, account, id);
    if (lockedAt === null) {
      // The phone may not have been listening when the report failed. Only a new tap tries it again.
      if ((await findReport(trx, id)) && (await wasSentUnder(trx, mailingId, sendId))) throw reportFailed();
      await lockAndQueueReport(context, trx, account, id, contentDigest);
    }
    await queueDeliveries(context, trx, { account, mailingId, sendId, recipients });
  });
  jobs.reports.start(id);
  return context.progress.waitFor(mailingId, () => currentAnswer(context.db, id, recipients), isSubmitDone);
}

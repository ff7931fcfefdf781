import {
  ApiError,
  mailStateOf,
  pictureIds,
  type Api,
  type ReceiptRequest,
  type ReportContent,
  type SubmitAnswer,
} from '@termite/domain';
import { found, type Context } from '../services/context';
import { readPayments } from '../services/payments';
import { readFrozenContent, readLiveContent } from '../services/reportContent';
import { recordDone, recordProgress, recordReportDeliveries, type Send } from './queue';

export interface UploadProgress {
  photo: number;
  of: number;
}

/** One try at one send. */
export interface Attempt {
  ctx: Context;
  api: Api;
  send: Send;
  /** The token for the next call. Throws if the send was cancelled or its inspector has left. */
  token(): Promise<string>;
  onUpload(progress: UploadProgress | null): void;
}

/** A picture that the report needs can no longer be read from the phone. */
export class PictureLost extends Error {}

/** "#3" if the picture belongs to one, so that a message says where to look. */
function whereIs(content: ReportContent, pictureId: string): string {
  const finding = content.findings.find(({ photos }) => photos.some(({ id }) => id === pictureId));
  return finding ? `#${finding.number}` : '';
}

async function uploadPictures(
  { ctx, api, send, token, onUpload }: Attempt,
  content: ReportContent,
): Promise<void> {
  const ids = pictureIds(content);
  const waiting = await ctx.db.read((sql) =>
    sql.all<{ id: string; localUri: string }>(
      "SELECT p.id, localUri FROM json_each(?) JOIN pictures p ON p.id = value WHERE uploadState <> 'uploaded'",
      JSON.stringify(ids),
    ),
  );
  for (const [index, { id, localUri }] of waiting.entries()) {
    onUpload({ photo: ids.length - waiting.length + index + 1, of: ids.length });
    const bytes = await ctx.files
      .read(localUri)
      .catch(() => Promise.reject(new PictureLost(whereIs(content, id))));
    const { remoteUrl } = await api.uploadPicture(await token(), id, bytes).catch(async (error: unknown) => {
      if (
        !(error instanceof ApiError) ||
        error.failure.kind !== 'refused' ||
        error.failure.code !== 'unreadable_image'
      )
        throw error;
      await ctx.db.write((sql) => sql.update('pictures', { uploadState: 'error' }, { id }));
      throw new ApiError({ ...error.failure, message: `${whereIs(content, id)} ${error.message}`.trim() });
    });
    await ctx.db.write(
      async (sql) => {
        await sql.update('pictures', { remoteUrl, uploadState: 'uploaded' }, { id });
        await recordProgress(sql, send.id);
      },
      { quiet: true },
    );
  }
  onUpload(null);
}

async function syncInspection(attempt: Attempt): Promise<void> {
  const { ctx, api, send, token } = attempt;
  if (send.synced) return;
  const { inspectionId } = send;
  // A plain count would come round again on a phone restored from a backup, and pass for a repeat.
  const request = await ctx.db.write(
    async (sql) => ({
      ...found(
        await sql.first<{ revision: number }>(
          'UPDATE inspections SET revision = max(revision + 1, ?) WHERE id = ? RETURNING revision',
          ctx.now().getTime(),
          inspectionId,
        ),
      ),
      content:
        (await readFrozenContent(sql, inspectionId)) ?? (await readLiveContent(sql, ctx, inspectionId)),
      payments: await readPayments(sql, inspectionId),
    }),
    { quiet: true },
  );
  const held = await api.syncInspection(await token(), inspectionId, request);
  if (held.revision > request.revision) {
    // The phone was restored and its clock is behind, so this one was taken for a late request.
    await ctx.db.write((sql) => sql.update('inspections', { revision: held.revision }, { id: inspectionId }));
    return syncInspection(attempt);
  }
  await ctx.db.write(async (sql) => {
    await sql.update('outbox', { synced: true }, { id: send.id });
    await recordProgress(sql, send.id);
  });
}

/** Asks for the report. If the server lacks files, they go again once in the same try. */
async function askForReport(
  attempt: Attempt,
  content: ReportContent,
  mayResend = true,
): Promise<SubmitAnswer> {
  const { ctx, api, send, token } = attempt;
  try {
    return await api.submitInspection(await token(), send.inspectionId, {
      sendId: send.id,
      recipients: send.recipients,
    });
  } catch (error) {
    const missing =
      error instanceof ApiError && error.failure.kind === 'refused' && error.failure.missingFiles;
    if (!missing || !mayResend) throw error;
    await ctx.db.write(async (sql) => {
      for (const id of missing) await sql.update('pictures', { uploadState: 'pending' }, { id });
    });
    await uploadPictures(attempt, content);
    return askForReport(attempt, content, false);
  }
}

async function fetchPdf({ ctx, api, send, token }: Attempt, expectedBytes: number): Promise<void> {
  const { inspectionId } = send;
  const stored = await ctx.db.read((sql) =>
    sql.first('SELECT 1 FROM reports WHERE inspectionId = ? AND pdfLocalUri IS NOT NULL', inspectionId),
  );
  if (stored) return;
  const pdf = await api.downloadReport(await token(), inspectionId);
  if (pdf.length !== expectedBytes) throw new ApiError({ kind: 'strangeAnswer', status: 200 });
  const pdfLocalUri = `reports/${inspectionId}.pdf`;
  await ctx.files.write(pdfLocalUri, pdf);
  await ctx.db.write(async (sql) => {
    await sql.update('reports', { pdfLocalUri }, { inspectionId });
    await sql.update('inspections', { status: 'report_ready' }, { id: inspectionId });
  });
}

async function sendReport(attempt: Attempt): Promise<boolean> {
  const { ctx, send } = attempt;
  const content = found(await ctx.db.read((sql) => readFrozenContent(sql, send.inspectionId)));
  await uploadPictures(attempt, content);
  await syncInspection(attempt);
  const { report, deliveries } = await askForReport(attempt, content);
  await ctx.db.write(async (sql) => {
    await recordReportDeliveries(sql, send.inspectionId, deliveries);
    if (!report) return;
    await sql.update(
      'reports',
      { pdfUrl: report.pdfUrl, generatedAt: report.generatedAt },
      { inspectionId: send.inspectionId },
    );
  });
  if (report) await fetchPdf(attempt, report.bytes);
  return report !== null && mailStateOf(deliveries) !== 'queued';
}

async function sendReceipt(attempt: Attempt): Promise<boolean> {
  const { ctx, api, send, token } = attempt;
  await syncInspection(attempt);
  const row = await ctx.db.read((sql) =>
    sql.first<{ request: string }>('SELECT request FROM receipts WHERE id = ?', send.id),
  );
  const { deliveries } = await api.sendReceipt(
    await token(),
    JSON.parse(found(row).request) as ReceiptRequest,
  );
  const state = mailStateOf(deliveries);
  const outcome = {
    state,
    deliveries: JSON.stringify(deliveries),
    sentAt: state === 'sent' ? ctx.now().toISOString() : null,
    error: deliveries.find((delivery) => delivery.state === 'failed')?.error ?? null,
  };
  await ctx.db.write((sql) => sql.update('receipts', outcome, { id: send.id }));
  return state !== 'queued';
}

const STEPS: Record<Send['kind'], (attempt: Attempt) => Promise<boolean>> = {
  submit: sendReport,
  receipt: sendReceipt,
  sync: (attempt) => syncInspection(attempt).then(() => true),
};

/** Takes a send as far as it will go. Any step can be repeated. False means the server is still working on it. */
export async function runSend(attempt: Attempt): Promise<boolean> {
  const { ctx, send } = attempt;
  const done = await STEPS[send.kind](attempt);
  await ctx.db.write((sql) => (done ? recordDone(sql, send) : recordProgress(sql, send.id)));
  return done;
}

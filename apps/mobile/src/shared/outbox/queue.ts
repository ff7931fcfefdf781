import { mailStateOf, RETRY, type Delivery } from '@termite/domain';
import type { Sql } from '../database/database';
import type { Context } from '../services/context';

/** Why the last try failed. `error` adds the server's own words where it gave any. */
export type Problem = 'noAnswer' | 'strangeAnswer' | 'serverError' | 'refused' | 'pictureLost' | 'storage';

/** One thing waiting to reach the server. A receipt's send has the receipt's id. */
export interface Send {
  id: string;
  inspectionId: string;
  kind: 'submit' | 'receipt' | 'sync';
  recipients: string[];
  state: 'pending' | 'failed';
  /** Its inspection has been PUT, so asking again need not repeat that. */
  synced: number;
  failures: number;
  problem: Problem | null;
  error: string | null;
}

export async function readSends(
  sql: Sql,
  by: 'id' | 'inspectionId' | 'inspectorId',
  value: string,
): Promise<Send[]> {
  const rows = await sql.all<Omit<Send, 'recipients'> & { recipients: string }>(
    `SELECT * FROM outbox WHERE ${by} = ? ORDER BY rowid`,
    value,
  );
  return rows.map((row) => ({ ...row, recipients: JSON.parse(row.recipients) as string[] }));
}

export function loadSends(ctx: Context): Promise<Send[]> {
  return ctx.db.read((sql) => readSends(sql, 'inspectorId', ctx.inspectorId));
}

export async function enqueue(
  sql: Sql,
  ctx: Context,
  send: Pick<Send, 'id' | 'inspectionId' | 'kind' | 'recipients'>,
): Promise<void> {
  await sql.insert('outbox', {
    ...send,
    inspectorId: ctx.inspectorId,
    recipients: JSON.stringify(send.recipients),
  });
  await sql.update('inspections', { syncState: 'pending' }, { id: send.inspectionId });
}

export function settleSyncState(sql: Sql, inspectionId: string, settled: 'local' | 'synced'): Promise<void> {
  return sql.run(
    'UPDATE inspections SET syncState = ?2 WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM outbox WHERE inspectionId = ?1)',
    inspectionId,
    settled,
  );
}

export function queuedDeliveries(recipients: readonly string[]): Delivery[] {
  return recipients.map((recipient) => ({ recipient, state: 'queued', error: null }));
}

/**
 * Updates the report's state for these recipients. Only a correction, which names the `replaced` address,
 * changes who they are: the server goes on reporting a corrected address to the send that named it.
 */
export async function recordReportDeliveries(
  sql: Sql,
  inspectionId: string,
  news: readonly Delivery[],
  replaced?: string,
): Promise<void> {
  const row = await sql.first<{ deliveries: string }>(
    'SELECT deliveries FROM reports WHERE inspectionId = ?',
    inspectionId,
  );
  const known = (JSON.parse(row?.deliveries ?? '[]') as Delivery[]).filter(
    ({ recipient }) => recipient !== replaced,
  );
  const wanted = news.filter(
    ({ recipient }) => replaced !== undefined || known.some((each) => each.recipient === recipient),
  );
  const deliveries = [
    ...new Map([...known, ...wanted].map((delivery) => [delivery.recipient, delivery])).values(),
  ];
  await sql.update(
    'reports',
    { deliveries: JSON.stringify(deliveries), emailState: mailStateOf(deliveries) },
    { inspectionId },
  );
}

/** Shows a send's state on the record it belongs to. A receipt never touches its inspection's status. */
async function mirrorState(sql: Sql, send: Send, failed: boolean, error: string | null): Promise<void> {
  if (send.kind === 'receipt')
    await sql.update('receipts', { state: failed ? 'failed' : 'queued', error }, { id: send.id });
  if (send.kind !== 'submit') return;
  const [from, status] = failed ? ['submitted', 'failed'] : ['failed', 'submitted'];
  await sql.update('inspections', { status }, { id: send.inspectionId, status: from });
}

export function recordFailure(
  ctx: Context,
  id: string,
  problem: Problem,
  error: string | null,
): Promise<void> {
  return ctx.db.write(async (sql) => {
    const [send] = await readSends(sql, 'id', id);
    if (!send) return;
    const failures = send.failures + 1;
    const failed = problem === 'refused' || problem === 'pictureLost' || failures >= RETRY.failuresAllowed;
    await sql.update('outbox', { failures, problem, error, state: failed ? 'failed' : 'pending' }, { id });
    if (failed) await mirrorState(sql, send, true, error ?? problem);
  });
}

export function recordProgress(sql: Sql, id: string): Promise<void> {
  return sql.update('outbox', { failures: 0, problem: null, error: null }, { id });
}

export async function recordDone(sql: Sql, send: Send): Promise<void> {
  await sql.run('DELETE FROM outbox WHERE id = ?', send.id);
  await settleSyncState(sql, send.inspectionId, 'synced');
}

/** Puts failed sends back in the queue: one, all of an inspection's, or all of the inspector's. */
export function retrySends(
  ctx: Context,
  by: 'id' | 'inspectionId' | 'inspectorId',
  value: string,
): Promise<void> {
  return ctx.db.write(async (sql) => {
    for (const send of await readSends(sql, by, value)) {
      if (send.state !== 'failed') continue;
      await recordProgress(sql, send.id);
      await sql.update('outbox', { state: 'pending', synced: false }, { id: send.id });
      await mirrorState(sql, send, false, null);
    }
  });
}

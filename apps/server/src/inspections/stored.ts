import type { ReportContent } from '@termite/domain';
import { requireOwner } from '../accounts/owners';
import { notFound } from '../refusal';
import type { Db, Tables } from '../storage/tables';

type Standing = Omit<Tables['inspections'], 'content'>;

/** An inspection without its content, which can run to megabytes. */
export function findInspection(db: Db, id: string): Promise<Standing | undefined> {
  return db
    .selectFrom('inspections')
    .select(['id', 'revision', 'lockedAt', 'contentDigest'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function ownInspection(db: Db, account: string, id: string): Promise<Standing> {
  await requireOwner(db, account, id, 'inspection');
  const inspection = await findInspection(db, id);
  if (!inspection) throw notFound('inspection');
  return inspection;
}

export async function contentOf(db: Db, id: string): Promise<ReportContent> {
  const row = await db
    .selectFrom('inspections')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return JSON.parse(row.content) as ReportContent;
}

export function findReport(db: Db, inspectionId: string): Promise<Tables['reports'] | undefined> {
  return db.selectFrom('reports').selectAll().where('inspectionId', '=', inspectionId).executeTakeFirst();
}

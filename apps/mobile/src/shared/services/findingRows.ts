import type { Costed, FindingText, Shape } from '@termite/domain';
import type { Sql } from '../database/database';
import { stagedPath, thumbnailPath } from './pictures';

/** A finding as lists need it: without its details and photos, which can be long. */
export interface FindingSummary extends Costed, Omit<FindingText, 'details'> {
  categoryId: string;
  costOverridden: boolean;
  listPriceCents: number | null;
  photoCount: number;
  /** One of its fields holds text with an error, which is not in the record. */
  hasDraft: boolean;
  pin: { x: number; y: number } | null;
}

type SummaryRow = Omit<FindingSummary, 'costOverridden' | 'priceMissing' | 'hasDraft' | 'pin'> & {
  costOverridden: number;
  hasDraft: number;
  x: number | null;
  y: number | null;
};

export async function readFindings(sql: Sql, inspectionId: string): Promise<FindingSummary[]> {
  const rows = await sql.all<SummaryRow>(
    `SELECT f.id, number, categoryId, title, location, severity, section, recommendation,
       costKind, costCents, costOverridden, listPriceCents, includedInId, x, y,
       (SELECT count(*) FROM photos WHERE findingId = f.id AND removed = 0) AS photoCount,
       EXISTS (SELECT 1 FROM drafts WHERE recordId = f.id) OR EXISTS (
         SELECT 1 FROM photos p CROSS JOIN drafts ON recordId = p.id WHERE findingId = f.id AND p.removed = 0
       ) AS hasDraft
     FROM findings f LEFT JOIN pins ON pins.findingId = f.id
     WHERE f.inspectionId = ? AND NOT f.removed ORDER BY creationOrder`,
    inspectionId,
  );
  return rows.map(({ x, y, ...row }) => ({
    ...row,
    costOverridden: Boolean(row.costOverridden),
    priceMissing: !row.costOverridden && row.listPriceCents === null,
    hasDraft: Boolean(row.hasDraft),
    pin: x === null || y === null ? null : { x, y },
  }));
}

export interface Photo {
  id: string;
  findingId: string;
  caption: string;
  marks: Shape[];
  /** Null until it has been resized. Both paths then lead to the staged original. */
  size: { width: number; height: number } | null;
  path: string;
  thumbnailPath: string;
}

interface PhotoRow extends Pick<Photo, 'id' | 'findingId' | 'caption'> {
  marks: string;
  localUri: string;
  width: number | null;
  height: number | null;
}

export async function readPhotos(
  sql: Sql,
  of: 'findingId' | 'inspectionId',
  ownerId: string,
): Promise<Photo[]> {
  const rows = await sql.all<PhotoRow>(
    `SELECT p.id, findingId, caption, marks, localUri, width, height
     FROM photos p JOIN pictures USING (id) JOIN findings f ON f.id = findingId
     WHERE ${of} = ? AND NOT p.removed AND NOT f.removed ORDER BY position`,
    ownerId,
  );
  return rows.map(({ marks, localUri, width, height, ...row }) => ({
    ...row,
    marks: JSON.parse(marks) as Shape[],
    ...(width === null || height === null
      ? { size: null, path: stagedPath(row.id), thumbnailPath: stagedPath(row.id) }
      : { size: { width, height }, path: localUri, thumbnailPath: thumbnailPath(row.id) }),
  }));
}

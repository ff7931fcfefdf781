import type { Costed, FindingText, Shape } from '@termite/domain';
import type { Sql } from '../database/database';
import { photoPath, stagedPath, thumbnailPath } from './pictures';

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

type PhotoColumns = [
  position: number,
  id: string,
  caption: string,
  marks: Shape[],
  width: number | null,
  height: number | null,
];

/** A finding's photos as one JSON value. Lists then need no query per row, which would load their thumbnails one row at a time. */
const PHOTOS = `(SELECT json_group_array(json_array(position, p.id, caption, json(marks), width, height))
  FROM photos p JOIN pictures USING (id) WHERE findingId = f.id AND p.removed = 0)`;

function photosIn(json: string, findingId: string): Photo[] {
  return (JSON.parse(json) as PhotoColumns[])
    .sort(([a], [b]) => a - b)
    .map(([, id, caption, marks, width, height]) => ({
      id,
      findingId,
      caption,
      marks,
      ...(width === null || height === null
        ? { size: null, path: stagedPath(id), thumbnailPath: stagedPath(id) }
        : { size: { width, height }, path: photoPath(id), thumbnailPath: thumbnailPath(id) }),
    }));
}

export async function readPhotos(sql: Sql, findingId: string): Promise<Photo[]> {
  const row = await sql.first<{ photos: string }>(
    `SELECT ${PHOTOS} AS photos FROM findings f WHERE id = ? AND NOT removed`,
    findingId,
  );
  return photosIn(row?.photos ?? '[]', findingId);
}

/** A finding as lists need it: without its details, which can be long. */
export interface FindingSummary extends Costed, Omit<FindingText, 'details'> {
  categoryId: string;
  costOverridden: boolean;
  listPriceCents: number | null;
  photos: Photo[];
  /** One of its fields holds text with an error, which is not in the record. */
  hasDraft: boolean;
  pin: { x: number; y: number } | null;
}

type SummaryRow = Omit<FindingSummary, 'costOverridden' | 'priceMissing' | 'photos' | 'hasDraft' | 'pin'> & {
  photos: string;
  costOverridden: number;
  hasDraft: number;
  x: number | null;
  y: number | null;
};

export async function readFindings(sql: Sql, inspectionId: string): Promise<FindingSummary[]> {
  const rows = await sql.all<SummaryRow>(
    `SELECT f.id, number, categoryId, title, location, severity, section, recommendation,
       costKind, costCents, costOverridden, listPriceCents, includedInId, x, y,
       ${PHOTOS} AS photos,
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
    photos: photosIn(row.photos, row.id),
    hasDraft: Boolean(row.hasDraft),
    pin: x === null || y === null ? null : { x, y },
  }));
}

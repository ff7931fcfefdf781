import { reportContentSchema, type ReportContent } from '@termite/domain';
import type { Sql } from '../database/database';
import { readBuilding } from './building';
import type { Context } from './context';
import { readDiagram } from './diagram';

import { inspectorForm, letterheadForm, readArtwork } from './settings';
import { readWorkspace } from './workspace';

/** What a report of this inspection would show now. Photos that are still staged are left out. */
export async function readLiveContent(sql: Sql, ctx: Context, inspectionId: string): Promise<ReportContent> {
  const { inspection, categories, findings } = await readWorkspace(sql, ctx, inspectionId);

  const texts = await sql.all<{ id: string; details: string }>(
    'SELECT id, details FROM findings WHERE inspectionId = ?',
    inspectionId,
  );
  const content: ReportContent = {
    appointment: inspection,
    building: await readBuilding(sql, inspectionId),
    findings: findings.map((finding) => ({
      ...finding,
      categoryName: categories.find(({ id }) => id === finding.categoryId)?.name ?? '',
      details: texts.find(({ id }) => id === finding.id)?.details ?? '',
      photos: finding.photos.flatMap(({ size, ...photo }) => (size ? [{ ...photo, ...size }] : [])),
    })),
    noFindingsConfirmed: inspection.noFindingsConfirmed,
    diagram: await readDiagram(sql, inspectionId),
    letterhead: {
      ...(await letterheadForm.read(sql, ctx, ctx.inspectorId)),
      ...(await readArtwork(sql, ctx)),
    },
    inspector: await inspectorForm.read(sql, ctx, ctx.inspectorId),
    taxRate: inspection.taxRate,
    timeZone: ctx.timeZone(),
    submittedAt: null,
  };
  // The server's own validator, which also strips what only the phone needs, such as file paths.
  return reportContentSchema.parse(content);
}

export async function readFrozenContent(sql: Sql, inspectionId: string): Promise<ReportContent | undefined> {
  const row = await sql.first<{ content: string }>(
    'SELECT content FROM reports WHERE inspectionId = ?',
    inspectionId,
  );
  return row && (JSON.parse(row.content) as ReportContent);
}

import { LIMITS, shapeSchema, type Point, type Shape } from '@termite/domain';
import type { Sql } from '../database/database';
import { found, Refusal, type Context } from './context';
import { changeFinding, changeInspection } from './lock';
import { readPicture, setArtwork, type StoredPicture } from './pictures';

export interface Diagram {
  background: StoredPicture | null;
  strokes: Shape[];
}

export async function readDiagram(sql: Sql, inspectionId: string): Promise<Diagram> {
  const row = found(
    await sql.first<{ backgroundId: string | null; strokesJson: string }>(
      'SELECT backgroundId, strokesJson FROM diagrams WHERE inspectionId = ?',
      inspectionId,
    ),
  );
  return {
    background: await readPicture(sql, row.backgroundId),
    strokes: JSON.parse(row.strokesJson) as Shape[],
  };
}

export function loadDiagram(ctx: Context, inspectionId: string): Promise<Diagram> {
  return ctx.db.read((sql) => readDiagram(sql, inspectionId));
}

const soundStrokes = new WeakSet<Shape>();

/** A stored stroke that the report cannot take would block Submit. Each is checked once, since every save brings them all. */
function checkStrokes(strokes: readonly Shape[]): void {
  if (strokes.length > LIMITS.strokes) throw new Refusal('strokeLimit');
  for (const stroke of strokes.filter((each) => !soundStrokes.has(each))) {
    shapeSchema.parse(stroke);
    soundStrokes.add(stroke);
  }
}

export async function saveStrokes(
  ctx: Context,
  inspectionId: string,
  strokes: readonly Shape[],
): Promise<void> {
  // Before it joins the queue, where it could take the place of a sound save that is still waiting.
  checkStrokes(strokes);
  const save = async (sql: Sql): Promise<void> => {
    await changeInspection(sql, ctx, inspectionId);
    await sql.update('diagrams', { strokesJson: JSON.stringify(strokes) }, { inspectionId });
  };
  return ctx.db.write(save, { mergeKey: `strokes,${inspectionId}`, quiet: true });
}

/** Replaces the picture under the strokes, or removes it if `sourceUri` is null. */
export function setBackground(ctx: Context, inspectionId: string, sourceUri: string | null): Promise<void> {
  return setArtwork(ctx, sourceUri, async (sql, backgroundId) => {
    await changeInspection(sql, ctx, inspectionId);
    await sql.update('diagrams', { backgroundId }, { inspectionId });
  });
}

/** Places or moves a finding's one pin, or removes it if `at` is null. */
export function setPin(ctx: Context, findingId: string, at: Point | null): Promise<void> {
  return ctx.db.write(async (sql) => {
    const inspectionId = await changeFinding(sql, ctx, findingId);
    await sql.run('DELETE FROM pins WHERE findingId = ?', findingId);
    if (at) await sql.insert('pins', { id: ctx.newId(), inspectionId, findingId, x: at[0], y: at[1] });
  });
}

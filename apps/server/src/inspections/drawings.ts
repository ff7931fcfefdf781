import { shapeSchema } from '@termite/domain';
import { invalidField } from '../refusal';

/** Whatever lies at the end of a path through unchecked JSON, following every item of each list on the way. */
function* valuesAt(value: unknown, [key, ...rest]: string[]): Generator<unknown> {
  if (key === undefined) return yield value;
  const next = (value as Record<string, unknown> | null | undefined)?.[key] ?? [];
  for (const item of Array.isArray(next) ? next : [next]) yield* valuesAt(item, rest);
}

/**
 * Refuses a sync request at its first bad shape. The full schema would describe every bad point,
 * and for a million of them that takes gigabytes.
 */
export function checkDrawings(body: unknown): void {
  for (const path of [
    ['content', 'diagram', 'strokes'],
    ['content', 'findings', 'photos', 'marks'],
  ]) {
    for (const shape of valuesAt(body, path)) {
      const [issue] = shapeSchema.safeParse(shape).error?.issues ?? [];
      if (issue) throw invalidField([...path, ...issue.path.map(String)], issue.message);
    }
  }
}

/** The ids with `id` moved one place, or unchanged if it is already at that end. */
export function shifted(ids: readonly string[], id: string, by: -1 | 1): string[] {
  const others = ids.filter((other) => other !== id);
  others.splice(Math.max(0, ids.indexOf(id) + by), 0, id);
  return others;
}

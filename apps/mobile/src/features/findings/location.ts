const partsOf = (location: string): string[] => location.split(',').filter((part) => part.trim() !== '');
const same = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

export function holdsPart(location: string, part: string): boolean {
  return partsOf(location).some((each) => same(each, part));
}

/** Adds a chip's words to a location, or takes them out again. Whatever was typed stays. */
export function togglePart(location: string, part: string): string {
  const kept = partsOf(location).filter((each) => !same(each, part));
  const added = holdsPart(location, part) ? [] : [` ${kept.length > 0 ? part.toLowerCase() : part}`];
  const text = [...kept, ...added].join(',').trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A recent location takes the place of another recent one, and is otherwise added to what was typed. */
export function withRecent(location: string, picked: string, recent: readonly string[]): string {
  if (same(location, picked)) return '';
  if (partsOf(location).length === 0 || recent.some((each) => same(each, location))) return picked;
  const missing = partsOf(picked).filter((part) => !holdsPart(location, part));
  return [location.trim(), ...missing.map((part) => part.trim())].join(', ');
}

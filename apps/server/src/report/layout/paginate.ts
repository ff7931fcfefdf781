import { heightOf, type Strip } from './strip';

function* keptGroups(strips: readonly Strip[]): Generator<Strip[]> {
  let start = 0;
  for (const [index, { keepWithNext }] of strips.entries()) {
    if (keepWithNext && index < strips.length - 1) continue;
    yield strips.slice(start, index + 1);
    start = index + 1;
  }
}

/** Deals strips onto pages of `height`. Strips kept together are parted only if no page could hold them. */
export function paginate(strips: readonly Strip[], height: number): Strip[][] {
  const pages: Strip[][] = [];
  let room = 0;

  const place = (group: Strip[]): void => {
    if (heightOf(group) <= room) {
      pages.at(-1)?.push(...group);
      room -= heightOf(group);
      return;
    }
    const first = group.findIndex(({ draw }) => draw);
    if (first === -1) {
      room = 0;
      return;
    }
    const page = [...(group[first]?.reminder ?? []), ...group.slice(first)];
    if (heightOf(page) > height && group.length > 1) return group.forEach((strip) => place([strip]));
    pages.push(page);
    room = height - heightOf(page);
  };

  for (const group of keptGroups(strips)) place(group);
  return pages;
}

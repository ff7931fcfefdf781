import type { Box, Sheet } from '../pdf/sheet';

/** A slice of the report that a page break never cuts: a line of text, a row of photos, a gap. */
export interface Strip {
  height: number;
  /** A strip with nothing to draw is a gap, and is left out at the top of a page. */
  draw?: (sheet: Sheet, x: number, y: number) => void;
  keepWithNext?: boolean;
  /** Goes above this strip if it opens a page: a table's header row, or "continued". */
  reminder?: Strip[];
}

export const heightOf = (strips: readonly Strip[]): number =>
  strips.reduce((sum, { height }) => sum + height, 0);

export function drawAll(strips: readonly Strip[], sheet: Sheet, x: number, top: number): void {
  let y = top;
  for (const { draw, height } of strips) {
    draw?.(sheet, x, y);
    y += height;
  }
}

/** Space that lets a page break fall here. */
export const gap = (height: number): Strip => ({ height });

/** Space that holds on to what follows. */
export const bond = (height: number): Strip => ({ height, keepWithNext: true });

export const withNext = (strips: readonly Strip[]): Strip[] =>
  strips.map((strip) => ({ ...strip, keepWithNext: true }));

/** Keeps strips on one page. */
export const together = (strips: readonly Strip[]): Strip[] => [
  ...withNext(strips.slice(0, -1)),
  ...strips.slice(-1),
];

/** Keeps the last strip with what follows. */
export const leadingOn = (strips: readonly Strip[]): Strip[] => [
  ...strips.slice(0, -1),
  ...withNext(strips.slice(-1)),
];

export const remindedBy = (reminder: Strip[], strips: readonly Strip[]): Strip[] =>
  strips.map((strip) => ({ ...strip, reminder }));

/** Draws something at the top left of the first strip, without taking room. */
export function adorned(strips: readonly Strip[], adorn: NonNullable<Strip['draw']>): Strip[] {
  const [first = gap(0), ...rest] = strips;
  const draw: Strip['draw'] = (sheet, x, y) => {
    adorn(sheet, x, y);
    first.draw?.(sheet, x, y);
  };
  return [{ ...first, draw }, ...rest];
}

/** Paints behind each strip, so that a panel carries on over a page break. */
export function backed(
  strips: readonly Strip[],
  width: number,
  paint: (sheet: Sheet, box: Box) => void,
): Strip[] {
  return strips.flatMap((strip, index) => {
    // Viewers show a hairline between fills that only touch.
    const height = strip.height + (index < strips.length - 1 ? 0.75 : 0);
    return adorned([strip], (sheet, x, y) => paint(sheet, { x, y, width, height }));
  });
}

/** Space above and below. Unlike a gap, the space above is kept at the top of a page. */
export const padded = (strips: readonly Strip[], space: number): Strip[] => [
  { ...bond(space), draw: () => undefined },
  ...leadingOn(strips),
  gap(space),
];

export const rule = (width: number, colour: string, thickness = 0.5): Strip => ({
  height: thickness,
  draw: (sheet, x, y) => sheet.fill({ x, y, width, height: thickness }, colour),
});

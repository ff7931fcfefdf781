import { indented } from '../layout/columns';
import { backed, padded, type Strip } from '../layout/strip';
import { COLOUR } from '../theme';

const INSET = 13;
const BAR = 3;
export const PANEL_PADDING = 7;

/** A tinted box with a green edge. `contents` is told the width inside it. */
export function panel(width: number, contents: (width: number) => Strip[]): Strip[] {
  const inside = padded(indented(contents(width - 2 * INSET), INSET), PANEL_PADDING);
  return backed(inside, width, (sheet, box) => {
    sheet.fill(box, COLOUR.tint);
    sheet.fill({ ...box, width: BAR }, COLOUR.green);
  });
}

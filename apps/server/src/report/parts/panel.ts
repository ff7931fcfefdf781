import { indented } from '../layout/columns';
import { backed, padded, type Strip } from '../layout/strip';
import { COLOUR, CONTENT_WIDTH } from '../theme';

const INSET = 13;
const BAR = 3;

export const PANEL_WIDTH = CONTENT_WIDTH - 2 * INSET;

/** A tinted box with a green edge, around strips of PANEL_WIDTH. */
export function panel(strips: readonly Strip[]): Strip[] {
  return backed(padded(indented(strips, INSET), 7), CONTENT_WIDTH, (sheet, box) => {
    sheet.fill(box, COLOUR.tint);
    sheet.fill({ ...box, width: BAR }, COLOUR.green);
  });
}

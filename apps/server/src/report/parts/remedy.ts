import { formatCost, type Cost, type Size } from '@termite/domain';
import { sideBySide } from '../layout/columns';
import { field, paragraph } from '../layout/paragraph';
import { gap, heightOf, leadingOn, together, type Strip } from '../layout/strip';
import { alignedRight, CONTENT_WIDTH, TYPE } from '../theme';
import { panel, PANEL_PADDING } from './panel';

const LABEL = 'Recommendation';
const COST = { width: 112, gutter: 14 };
const TALLEST_BESIDE_COST = 100;
const NARROWEST = 180;

function costLines(cost: Cost, width: number): Strip[] {
  return [
    ...paragraph('Cost', alignedRight(TYPE.label), width),
    ...paragraph(formatCost(cost), alignedRight(cost.kind === 'amount' ? TYPE.price : TYPE.strong), width),
  ];
}

/** The recommendation and its cost, across the page. A long one has its cost at the end, and can run over pages. */
export function remedyBelow(recommendation: string, cost: Cost): Strip[] {
  return panel(CONTENT_WIDTH, (width) => {
    const words = field(LABEL, recommendation, width - COST.width - COST.gutter);
    if (heightOf(words) > TALLEST_BESIDE_COST)
      return [...leadingOn(field(LABEL, recommendation, width)), ...together(costLines(cost, width))];
    return sideBySide([
      { x: 0, strips: words },
      { x: width - COST.width, strips: costLines(cost, COST.width) },
    ]);
  });
}

/** The same, filling the room beside a photo, or null if it does not fit there. */
export function remedyBeside(recommendation: string, cost: Cost, room: Size): Strip[] | null {
  if (room.width < NARROWEST) return null;
  const strips = panel(room.width, (width) => {
    const [words, price] = [field(LABEL, recommendation, width), costLines(cost, width)];
    const slack = room.height - 2 * PANEL_PADDING - heightOf([...words, ...price]);
    return [...words, gap(Math.max(0, slack)), ...price];
  });
  return Math.floor(heightOf(strips)) <= room.height ? strips : null;
}

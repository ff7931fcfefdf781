import { formatCost, type Cost, type Size } from '@termite/domain';
import { abreast, sideBySide } from '../layout/columns';
import { field, paragraph } from '../layout/paragraph';
import { gap, heightOf, type Strip } from '../layout/strip';
import { alignedRight, CONTENT_WIDTH, TYPE } from '../theme';
import { panel, PANEL_PADDING } from './panel';

const COST = { width: 112, gutter: 14 };
const NARROWEST = 180;

function costLines(cost: Cost, width: number): Strip[] {
  return [
    ...paragraph('Cost', alignedRight(TYPE.label), width),
    ...paragraph(formatCost(cost), alignedRight(cost.kind === 'amount' ? TYPE.price : TYPE.strong), width),
  ];
}

/** The recommendation and its cost, across the page. It can run over pages. */
export function remedyBelow(recommendation: string, cost: Cost): Strip[] {
  // With no height of its own, the cost hangs beside the first lines without coming between them in a search.
  const hanging = { ...abreast([{ x: 0, strips: costLines(cost, COST.width) }]), height: 0 };
  return panel(CONTENT_WIDTH, (width) =>
    sideBySide([
      { x: 0, strips: field('Recommendation', recommendation, width - COST.width - COST.gutter) },
      { x: width - COST.width, strips: [hanging] },
    ]),
  );
}

/** The same, filling the room beside a photo, or null if it does not fit there. */
export function remedyBeside(recommendation: string, cost: Cost, room: Size): Strip[] | null {
  if (room.width < NARROWEST) return null;
  const strips = panel(room.width, (width) => {
    const [words, price] = [field('Recommendation', recommendation, width), costLines(cost, width)];
    const slack = room.height - 2 * PANEL_PADDING - heightOf([...words, ...price]);
    return [...words, gap(Math.max(0, slack)), ...price];
  });
  return Math.floor(heightOf(strips)) <= room.height ? strips : null;
}

import { COLOUR, CONTENT_WIDTH, TYPE, type TextStyle } from '../theme';
import { sideBySide } from './columns';
import { paragraph } from './paragraph';
import { backed, leadingOn, padded, rule, together, withNext, type Strip } from './strip';

export interface TableColumn {
  title: string;
  /** One column leaves this out, and takes what the others leave. */
  width?: number;
  align?: TextStyle['align'];
}

const INSET = 6;
const PADDING = 3;

const shaded = (strips: Strip[], colour: string): Strip[] =>
  backed(strips, CONTENT_WIDTH, (sheet, box) => sheet.fill(box, colour));

export interface Table {
  header: Strip[];
  row(cells: readonly string[], style?: TextStyle): Strip[];
}

export function tableOf(columns: readonly TableColumn[]): Table {
  const spare = columns.reduce((left, { width = 0 }) => left - width, CONTENT_WIDTH);
  const line = (cells: readonly string[], style: TextStyle): Strip[] => {
    let x = 0;
    const placed = columns.map(({ width = spare, align }, index) => {
      x += width;
      return {
        x: x - width + INSET,
        strips: paragraph(cells[index] ?? '', { ...style, align }, width - 2 * INSET),
      };
    });
    return padded(sideBySide(placed), PADDING);
  };
  const titles = columns.map(({ title }) => title);
  return {
    header: withNext(shaded(line(titles, { ...TYPE.label, colour: COLOUR.paper }), COLOUR.green)),
    row: (cells, style = TYPE.cell) => [...leadingOn(line(cells, style)), rule(CONTENT_WIDTH, COLOUR.rule)],
  };
}

/** A full-width row that names the rows under it. */
export function bandRow(title: string): Strip[] {
  const text = sideBySide([
    { x: INSET, strips: paragraph(title, TYPE.strongCell, CONTENT_WIDTH - 2 * INSET) },
  ]);
  return withNext(shaded(padded(text, PADDING), COLOUR.band));
}

/** A label and an amount at the table's right edge. */
export function amountRow(label: string, amount: string, style: TextStyle, width: number): Strip[] {
  const inner = width - 2 * INSET;
  const cells = sideBySide([
    { x: INSET, strips: paragraph(label, style, inner) },
    { x: INSET, strips: paragraph(amount, { ...style, align: 'right' }, inner) },
  ]);
  return together(padded(cells, PADDING - 1));
}

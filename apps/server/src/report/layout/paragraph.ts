import { TERMS } from '@termite/domain';
import { wrap } from '../text/wrap';
import { TYPE, type TextStyle } from '../theme';
import { withNext, type Strip } from './strip';

/** How far below its middle a line of capitals has its baseline, in ems. */
const HALF_CAP_HEIGHT = 0.357;

export const baselineAround = (middle: number, size: number): number => middle + size * HALF_CAP_HEIGHT;

/** One strip a line. No page ends with only the first line, or starts with only the last. */
export function paragraph(text: string, style: TextStyle, width: number): Strip[] {
  const anchor = style.align ? { centre: width / 2, right: width }[style.align] : 0;
  const baseline = baselineAround(style.leading / 2, style.size);
  return wrap(text, style, width).map((line, index, { length }) => ({
    height: style.leading,
    keepWithNext: index < length - 1 && (index === 0 || index === length - 2),
    draw: line.text
      ? (sheet, x, y) => sheet.text(line.text, style, x + anchor, y + baseline, line.direction)
      : undefined,
  }));
}

/** A value, or the words for one that was never entered. */
export function recorded(value: string | null, width: number, style: TextStyle = TYPE.body): Strip[] {
  const lines = paragraph(value ?? '', style, width);
  return lines.length > 0 ? lines : paragraph(TERMS.notRecorded, TYPE.quiet, width);
}

/** A small label over its value. */
export function field(label: string, value: string | null, width: number, style?: TextStyle): Strip[] {
  return [...withNext(paragraph(label, TYPE.label, width)), ...recorded(value, width, style)];
}

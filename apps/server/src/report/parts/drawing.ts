import { DIAGRAM, layOutLabel, type Shape, type Size } from '@termite/domain';
import { baselineAround } from '../layout/paragraph';
import type { Box, Sheet } from '../pdf/sheet';
import { onOneLine } from '../text/clean';
import { directionOf } from '../text/runs';
import { centred, COLOUR, TYPE } from '../theme';

/** Draws with the origin at the corner of `box`, and nothing outside it. */
export function within({ doc }: Sheet, { x, y, width, height }: Box, draw: () => void): void {
  doc.save().translate(x, y).rect(0, 0, width, height).clip().lineCap('round').lineJoin('round');
  draw();
  doc.restore();
}

/** Strokes the domain's path data, which is all moves and lines. `doc.path` would keep a buffer for every point. */
export function strokePath({ doc }: Sheet, path: string, width: number, colour: string): void {
  if (path === '') return;
  doc.lineWidth(width).strokeColor(colour);
  doc.addContent(
    path.replace(/([ML])([^ML]+)/g, (_, step: string, point: string) => `${point} ${step.toLowerCase()} `),
  );
  doc.stroke();
}

export function frame({ doc }: Sheet, { x, y, width, height }: Box): void {
  doc.rect(x, y, width, height).lineWidth(0.5).stroke(COLOUR.rule);
}

/** The text shapes among `shapes`, on a picture of `size`. */
export function drawLabels(sheet: Sheet, shapes: readonly Shape[], size: Size, colour: string): void {
  const [across, down] = [size.width / DIAGRAM.width, size.height / DIAGRAM.height];
  const style = { ...centred(TYPE.body), size: DIAGRAM.fontSize * Math.min(across, down), colour };
  for (const shape of shapes) {
    if (shape.kind !== 'text') continue;
    const label = { ...shape, text: onOneLine(shape.text) };
    for (const { text, x, y } of layOutLabel(label).lines)
      sheet.text(text, style, x * across, y * down, directionOf(label.text));
  }
}

/** A finding's number on a red disc. It looks the same on the diagram, in the key and over the finding. */
export function drawPin(sheet: Sheet, number: number, x: number, y: number, radius: number): void {
  const size = ((radius * DIAGRAM.pinFontSize) / DIAGRAM.pinRadius) * (number > 99 ? 0.85 : 1);
  sheet.doc
    .circle(x, y, radius)
    .lineWidth(radius / 12)
    .fillAndStroke(COLOUR.red, COLOUR.paper);
  sheet.text(
    String(number),
    { ...centred(TYPE.strong), size, colour: COLOUR.paper },
    x,
    baselineAround(y, size),
  );
}

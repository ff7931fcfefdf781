import { DIAGRAM, fitInside, gridPath, outlinePath, pinCentre, type ReportFinding } from '@termite/domain';
import { evenly, indented } from '../layout/columns';
import { paragraph } from '../layout/paragraph';
import { adorned, bond, gap, remindedBy, type Strip } from '../layout/strip';
import type { Sheet } from '../pdf/sheet';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { drawLabels, drawPin, frame, strokePath, within } from './drawing';
import { titleOf } from './findingHead';
import { continued, heading } from './heading';
import type { Report } from './report';

const SIDE = 420;
const KEY = { radius: 7.5, indent: 21 };

/** In diagram units. */
function drawPlan(sheet: Sheet, { diagram, findings, sourceOf }: Report): void {
  if (diagram.background) {
    const background = sourceOf(diagram.background);
    sheet.picture(background, fitInside(background, DIAGRAM));
  } else strokePath(sheet, gridPath(), 1, COLOUR.grid);
  strokePath(sheet, outlinePath(diagram.strokes, DIAGRAM), DIAGRAM.strokeWidth, COLOUR.ink);
  drawLabels(sheet, diagram.strokes, DIAGRAM, COLOUR.ink);
  for (const { pin, number } of findings)
    if (pin) drawPin(sheet, number, ...pinCentre(pin), DIAGRAM.pinRadius);
}

function canvas(report: Report): Strip {
  return {
    height: SIDE,
    draw: (sheet, left, y) => {
      const box = { x: left + (CONTENT_WIDTH - SIDE) / 2, y, width: SIDE, height: SIDE };
      within(sheet, box, () => {
        sheet.doc.scale(SIDE / DIAGRAM.width);
        drawPlan(sheet, report);
      });
      frame(sheet, box);
    },
  };
}

function keyEntry(finding: ReportFinding | undefined, width: number): Strip[] {
  if (!finding) return [];
  const text = [
    ...paragraph(titleOf(finding), TYPE.cell, width - KEY.indent),
    ...paragraph(finding.location, TYPE.note, width - KEY.indent),
  ];
  return adorned(indented(text, KEY.indent), (sheet, x, y) =>
    drawPin(sheet, finding.number, x + KEY.radius, y + TYPE.cell.leading / 2, KEY.radius),
  );
}

function keyStrips({ findings }: Report): Strip[] {
  const pinned = findings.filter(({ pin }) => pin);
  const rows = Array.from({ length: Math.ceil(pinned.length / 2) }, (_, row) => [
    bond(5),
    ...evenly(CONTENT_WIDTH, 16, [
      (width) => keyEntry(pinned[2 * row], width),
      (width) => keyEntry(pinned[2 * row + 1], width),
    ]),
  ]);
  const others = findings.filter(({ pin }) => !pin).map(({ number }) => number);
  const note = others.length > 0 ? `Findings not marked on the diagram: ${others.join(', ')}.` : '';
  return remindedBy(continued('Diagram key'), [
    ...rows.flat(),
    gap(4),
    ...paragraph(note, TYPE.note, CONTENT_WIDTH),
  ]);
}

export function diagramStrips(report: Report): Strip[] {
  return [...heading('Diagram'), canvas(report), gap(6), ...keyStrips(report)];
}

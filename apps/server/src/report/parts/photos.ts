import { fitInside, markWidth, outlinePath, type ReportPhoto } from '@termite/domain';
import { sideBySide } from '../layout/columns';
import { paragraph } from '../layout/paragraph';
import { bond, gap, type Strip } from '../layout/strip';
import type { Box, Sheet } from '../pdf/sheet';
import type { Source, SourceOf } from '../pictures/source';
import { COLOUR, CONTENT_WIDTH, TYPE } from '../theme';
import { drawLabels, frame, strokePath, within } from './drawing';

const GUTTER = 10;
/** A row holds two photos on their side, or three upright. */
const ROW = { least: 160, usual: 190, upright: 220 };
/** However thin a photo is, its cell is wide enough for a caption. */
const THINNEST_CELL = 0.62;
const HALO = 1.6;

export interface PhotoRow {
  strips: Strip[];
  /** The room left beside the photos. */
  spare: Omit<Box, 'y'>;
}

interface Cell {
  photo: ReportPhoto;
  source: Source;
  /** Width over height. */
  ratio: number;
}

const heightToFill = (row: readonly Cell[]): number =>
  (CONTENT_WIDTH - GUTTER * (row.length - 1)) / row.reduce((sum, { ratio }) => sum + ratio, 0);

function rowsOf(cells: readonly Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const last = rows.at(-1);
    if (last && heightToFill([...last, cell]) >= ROW.least) last.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function drawPhoto(sheet: Sheet, { photo: { marks }, source }: Cell, box: Box): void {
  frame(sheet, box);
  sheet.picture(source, box);
  if (marks.length === 0) return;
  within(sheet, box, () => {
    const path = outlinePath(marks, box);
    strokePath(sheet, path, markWidth(box) * HALO, COLOUR.paper);
    strokePath(sheet, path, markWidth(box), COLOUR.mark);
    drawLabels(sheet, marks, box, COLOUR.mark);
  });
}

function photoRow(row: readonly Cell[]): PhotoRow {
  const height = Math.min(heightToFill(row), row.some(({ ratio }) => ratio < 1) ? ROW.upright : ROW.usual);
  let next = 0;
  const placed = row.map((cell) => {
    const [x, width] = [next, cell.ratio * height];
    next += width + GUTTER;
    return { cell, x, width };
  });
  const pictures: Strip = {
    height,
    keepWithNext: true,
    draw: (sheet, left, y) =>
      placed.forEach(({ cell, x, width }) =>
        drawPhoto(sheet, cell, { ...fitInside(cell.source, { width, height }), x: left + x, y }),
      ),
  };
  const captions = placed.map(({ cell, x, width }) => ({
    x,
    strips: paragraph(cell.photo.caption, TYPE.note, width),
  }));
  const spare = { x: next, width: CONTENT_WIDTH - next, height };
  const under = sideBySide(captions);
  return { strips: [pictures, ...(under.length > 0 ? [bond(2), ...under] : [gap(2)])], spare };
}

/** Photos in their order, whole, with their marks and captions. */
export function photoRows(photos: readonly ReportPhoto[], sourceOf: SourceOf): PhotoRow[] {
  const cells = photos.map((photo) => {
    const source = sourceOf(photo);
    return { photo, source, ratio: Math.max(THINNEST_CELL, source.width / source.height) };
  });
  return rowsOf(cells).map(photoRow);
}

import { drawAll, heightOf, type Strip } from './strip';

export interface Column {
  x: number;
  strips: Strip[];
}

/** Columns up to this tall are never parted by a page break. */
const SHORT = 260;

/** Columns as one strip, however tall. */
export function abreast(columns: readonly Column[]): Strip {
  return {
    height: Math.max(0, ...columns.map(({ strips }) => heightOf(strips))),
    draw: (sheet, left, y) => columns.forEach(({ x, strips }) => drawAll(strips, sheet, left + x, y)),
  };
}

/**
 * Sets columns side by side. Short ones are drawn one after the other, so that searching and copying find
 * each column's words in order. Tall ones are paired line by line, and can run over pages.
 */
export function sideBySide(columns: readonly Column[]): Strip[] {
  const whole = abreast(columns);
  if (whole.height <= SHORT) return whole.height > 0 ? [whole] : [];
  const rows = Math.max(...columns.map(({ strips }) => strips.length));
  return Array.from({ length: rows }, (_, row) => ({
    ...abreast(columns.map(({ x, strips }) => ({ x, strips: strips.slice(row, row + 1) }))),
    keepWithNext: columns.some(({ strips }) => strips[row]?.keepWithNext),
  }));
}

export const indented = (strips: readonly Strip[], by: number): Strip[] =>
  strips.map(({ draw, ...strip }) =>
    draw ? { ...strip, draw: (sheet, x, y) => draw(sheet, x + by, y) } : strip,
  );

/** Equal columns across `width`, each filled by its own function. */
export function evenly(width: number, gutter: number, cells: ((width: number) => Strip[])[]): Strip[] {
  const each = (width - gutter * (cells.length - 1)) / cells.length;
  return sideBySide(cells.map((cell, index) => ({ x: index * (each + gutter), strips: cell(each) })));
}

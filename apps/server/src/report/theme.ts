import type { Severity } from '@termite/domain';
import type { Weight } from './text/faces';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, side: 48, top: 46, bottom: 30 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.side;

export const COLOUR = {
  ink: '#111827',
  muted: '#59616F',
  green: '#267D5B',
  amber: '#A25D20',
  red: '#CC2121',
  mark: '#FF3B30',
  paper: '#FFFFFF',
  tint: '#EDF5F1',
  band: '#F3F2F0',
  grid: '#E5E7EB',
  rule: '#D1D5DB',
} as const;

export const SEVERITY_COLOUR: Record<Severity, string> = {
  info: COLOUR.muted,
  minor: COLOUR.amber,
  major: COLOUR.red,
};

/** Between facts that share a line. */
export const SEPARATOR = '  ·  ';

export interface TextStyle {
  size: number;
  /** The height of a line. */
  leading: number;
  weight: Weight;
  colour: string;
  align?: 'centre' | 'right';
}

const style = (size: number, leading: number, weight: Weight, colour: string): TextStyle => ({
  size,
  leading,
  weight,
  colour,
});

export const TYPE = {
  title: style(21, 27, 'bold', COLOUR.ink),
  company: style(15, 20, 'bold', COLOUR.green),
  heading: style(13, 19, 'bold', COLOUR.green),
  lead: style(12, 17, 'bold', COLOUR.ink),
  body: style(9.75, 14, 'regular', COLOUR.ink),
  strong: style(9.75, 14, 'bold', COLOUR.ink),
  quiet: style(9.75, 14, 'regular', COLOUR.muted),
  price: style(12, 14, 'bold', COLOUR.ink),
  cell: style(9, 12.5, 'regular', COLOUR.ink),
  strongCell: style(9, 12.5, 'bold', COLOUR.ink),
  label: style(8, 12, 'bold', COLOUR.muted),
  note: style(8.5, 12, 'regular', COLOUR.muted),
  footer: style(7.5, 10.5, 'regular', COLOUR.muted),
} as const;

export const alignedRight = (base: TextStyle): TextStyle => ({ ...base, align: 'right' });
export const centred = (base: TextStyle): TextStyle => ({ ...base, align: 'centre' });

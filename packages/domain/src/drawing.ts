import { z } from 'zod';
import { LIMITS } from './limits';
import { boundedText, unit } from './schemaParts';

/** A place on a picture, as fractions of its width and height. */
export type Point = [x: number, y: number];
export interface Size {
  width: number;
  height: number;
}

const point = z.tuple([unit, unit]);

export const shapeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['line', 'rectangle', 'arrow', 'circle']), from: point, to: point }),
  z.object({ kind: z.literal('freehand'), points: z.array(point).min(1).max(LIMITS.pointsPerStroke) }),
  z.object({ kind: z.literal('text'), at: point, text: boundedText(LIMITS.shortText) }),
]);

/** A diagram stroke or a mark on a photo. */
export type Shape = z.infer<typeof shapeSchema>;
export type TextShape = Extract<Shape, { kind: 'text' }>;
export type OutlineShape = Exclude<Shape, TextShape>;
export type OutlineKind = OutlineShape['kind'];

/** The diagram is a square of this many units on every screen and on paper. The other sizes are in those units. */
export const DIAGRAM = {
  width: 1000,
  height: 1000,
  gridStep: 50,
  strokeWidth: 5,
  fontSize: 36,
  pinRadius: 34,
  pinFontSize: 36,
} as const;

const ARROW_HEAD_ANGLE = Math.PI / 7;
const SHORTEST_DRAG = 0.01;

const rounded = (value: number, places: number): number => Number(value.toFixed(places));
const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
const distance = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** The point under a touch at (x, y) on a picture shown at `size`. */
export function pointAt(x: number, y: number, size: Size): Point {
  return [rounded(clamp(x / size.width, 0, 1), 4), rounded(clamp(y / size.height, 0, 1), 4)];
}

/** The largest box with the proportions of `picture`, centred in `frame`. */
export function fitInside(picture: Size, frame: Size): Size & { x: number; y: number } {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { width, height, x: (frame.width - width) / 2, y: (frame.height - height) / 2 };
}

/** How thick a mark is on a photo shown at `size`. */
export function markWidth(size: Size): number {
  return Math.max(size.width, size.height) / 90;
}

/** The shape that a drag through `trail` draws, or null if the finger barely moved. */
export function shapeFromDrag(kind: OutlineKind, trail: readonly Point[]): OutlineShape | null {
  const [from, to] = [trail[0], trail.at(-1)];
  if (!from || !to) return null;
  if (kind !== 'freehand') return distance(from, to) < SHORTEST_DRAG ? null : { kind, from, to };
  const step = Math.ceil(trail.length / (LIMITS.pointsPerStroke - 1));
  return { kind, points: trail.filter((_, index) => index % step === 0 || index === trail.length - 1) };
}

/** The lines that make up a shape on a picture of `size`, each as the corners it runs through. */
function outline(shape: OutlineShape, size: Size): Point[][] {
  const scaled = ([x, y]: Point): Point => [x * size.width, y * size.height];
  if (shape.kind === 'freehand') return [shape.points.map(scaled)];
  const [from, to] = [scaled(shape.from), scaled(shape.to)];
  const around = (centre: Point, angle: number, rx: number, ry = rx): Point => [
    centre[0] + rx * Math.cos(angle),
    centre[1] + ry * Math.sin(angle),
  ];
  switch (shape.kind) {
    case 'line':
      return [[from, to]];
    case 'rectangle':
      return [[from, [to[0], from[1]], to, [from[0], to[1]], from]];
    case 'arrow': {
      const back = Math.atan2(from[1] - to[1], from[0] - to[0]);
      const barb = Math.min(distance(from, to) / 2, markWidth(size) * 6);
      return [
        [from, to],
        [around(to, back - ARROW_HEAD_ANGLE, barb), to, around(to, back + ARROW_HEAD_ANGLE, barb)],
      ];
    }
    case 'circle': {
      // The drag runs across the circle, so a flat swipe still rings what it crosses.
      const centre: Point = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
      const radius = distance(from, to) / 2;
      return [Array.from({ length: 49 }, (_, step) => around(centre, (step * Math.PI) / 24, radius))];
    }
  }
}

/** SVG path data for every shape but text, on a picture of `size`. Stroke it with round caps and joins. */
export function outlinePath(shapes: readonly Shape[], size: Size): string {
  return shapes
    .flatMap((shape) => (shape.kind === 'text' ? [] : outline(shape, size)))
    .map((corners) => {
      // A lone point becomes a line of no length, which round caps draw as a dot.
      const drawn = corners.length === 1 ? [...corners, ...corners] : corners;
      return `M${drawn.map(([x, y]) => `${rounded(x, 2)} ${rounded(y, 2)}`).join('L')}`;
    })
    .join('');
}

/** SVG path data for the diagram's grid, in diagram units. */
export function gridPath(): string {
  const lines = DIAGRAM.width / DIAGRAM.gridStep - 1;
  return Array.from({ length: lines }, (_, index) => {
    const at = (index + 1) * DIAGRAM.gridStep;
    return `M${at} 0L${at} ${DIAGRAM.height}M0 ${at}L${DIAGRAM.width} ${at}`;
  }).join('');
}

/** Where a pin's disc is centred, in diagram units: on its point, but never hanging over the edge. */
export function pinCentre(pin: { x: number; y: number }): Point {
  const { width, height, pinRadius } = DIAGRAM;
  return [
    clamp(pin.x * width, pinRadius, width - pinRadius),
    clamp(pin.y * height, pinRadius, height - pinRadius),
  ];
}

export interface LabelLayout {
  /** Each line's text, with the middle of its baseline in diagram units. */
  lines: { text: string; x: number; y: number }[];
  halfWidth: number;
}

const LABEL_COLUMNS = 24;

/** Wraps a diagram label around its point and keeps it on the canvas, whatever font draws it. */
export function layOutLabel({ at, text }: TextShape): LabelLayout {
  const { width, height, fontSize } = DIAGRAM;
  const rows =
    text.match(new RegExp(`\\S.{0,${LABEL_COLUMNS - 1}}(?=\\s|$)|\\S{1,${LABEL_COLUMNS}}`, 'gu')) ?? [];
  const ems = (row: string): number =>
    Array.from(row).reduce((sum, letter) => sum + (/[ -?a-ln-vx-z]/.test(letter) ? 0.6 : 1), 0);
  const halfWidth = (Math.max(0, ...rows.map(ems)) * fontSize) / 2;
  const lineHeight = fontSize * 1.25;
  const blockHeight = rows.length * lineHeight;
  const x = clamp(at[0] * width, halfWidth, width - halfWidth);
  const top = clamp(at[1] * height - blockHeight / 2, 0, height - blockHeight);
  return {
    halfWidth,
    lines: rows.map((row, index) => ({ text: row, x, y: top + index * lineHeight + fontSize })),
  };
}

function distanceToSegment(target: Point, a: Point, b: Point): number {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const along = clamp(((target[0] - a[0]) * dx + (target[1] - a[1]) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return distance(target, [a[0] + along * dx, a[1] + along * dy]);
}

const ERASER_REACH = 30;

/** A line through the middle of each row of a label. */
function labelSpines(label: TextShape): Point[][] {
  const { lines, halfWidth } = layOutLabel(label);
  return lines.map(({ x, y }) =>
    [-halfWidth, halfWidth].map((dx): Point => [x + dx, y - DIAGRAM.fontSize / 3]),
  );
}

/** Whether the eraser touches a stroke on its way to `at`. A quick sweep reports only points far apart. */
export function eraserTouches(shape: Shape, at: Point, from: Point = at): boolean {
  const steps = Math.max(1, Math.ceil((distance(from, at) * DIAGRAM.width) / ERASER_REACH));
  const passed = Array.from({ length: steps }, (_, step): Point => [
    (at[0] + ((from[0] - at[0]) * step) / steps) * DIAGRAM.width,
    (at[1] + ((from[1] - at[1]) * step) / steps) * DIAGRAM.height,
  ]);
  const lines = shape.kind === 'text' ? labelSpines(shape) : outline(shape, DIAGRAM);
  return lines.some((corners) =>
    corners.some((corner, index) =>
      passed.some(
        (target) => distanceToSegment(target, corner, corners[index + 1] ?? corner) <= ERASER_REACH,
      ),
    ),
  );
}

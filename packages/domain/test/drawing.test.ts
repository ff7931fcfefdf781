import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DIAGRAM,
  eraserTouches,
  fitInside,
  layOutLabel,
  LIMITS,
  outlinePath,
  pinCentre,
  pointAt,
  shapeFromDrag,
  shapeSchema,
  type Point,
  type Shape,
} from '../src';
import { SEEDED } from './support';

const WIDE = { width: 200, height: 100 };
const BOX: Shape = { kind: 'rectangle', from: [0.2, 0.2], to: [0.8, 0.6] };

const cornersOf = (shape: Shape) =>
  Array.from(outlinePath([shape], WIDE).matchAll(/([\d.-]+) ([\d.-]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

describe('a touch', () => {
  it('gives the same point on a small screen and a large one', () => {
    expect(pointAt(90, 180, { width: 360, height: 360 })).toEqual([0.25, 0.5]);
    expect(pointAt(200, 400, { width: 800, height: 800 })).toEqual([0.25, 0.5]);
  });

  it('stays on the picture when the finger leaves it', () => {
    expect(pointAt(-40, 900, WIDE)).toEqual([0, 1]);
  });

  it('draws nothing if it barely moves, except a freehand dot', () => {
    const trail: Point[] = [[0.5, 0.5]];
    expect(shapeFromDrag('line', [...trail, [0.501, 0.5]])).toBeNull();
    expect(outlinePath([shapeFromDrag('freehand', trail) as Shape], WIDE)).toBe('M100 50L100 50');
  });

  it('makes a freehand stroke of any length fit the limit, with both its ends', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4 * LIMITS.pointsPerStroke }), (length) => {
        const trail = Array.from({ length }, (_, index): Point => [index / length, 0.5]);
        const shape = shapeSchema.parse(shapeFromDrag('freehand', trail));
        const points = shape.kind === 'freehand' ? shape.points : [];
        expect([points[0], points.at(-1)]).toEqual([trail[0], trail.at(-1)]);
      }),
      { ...SEEDED, numRuns: 60, examples: [[999], [1_000], [1_998], [1_999]] },
    );
  });
});

describe('an imported picture', () => {
  it('is centred whole inside the canvas, landscape or portrait', () => {
    expect(fitInside(WIDE, DIAGRAM)).toEqual({ x: 0, y: 250, width: 1000, height: 500 });
    expect(fitInside({ width: 1200, height: 1600 }, DIAGRAM)).toEqual({
      x: 125,
      y: 0,
      width: 750,
      height: 1000,
    });
  });
});

describe('an outline', () => {
  it('closes a rectangle through its four corners', () => {
    expect(outlinePath([BOX], WIDE)).toBe('M40 20L160 20L160 60L40 60L40 20');
  });

  it('keeps a circle round on a picture that is not square', () => {
    for (const { x, y } of cornersOf({ kind: 'circle', from: [0.4, 0.5], to: [0.6, 0.5] }))
      expect(Math.hypot(x - 100, y - 50)).toBeCloseTo(20, 1);
  });

  it("sweeps an arrow's barbs back from where the drag ended", () => {
    const [, tip, left, , right] = cornersOf({ kind: 'arrow', from: [0.1, 0.5], to: [0.9, 0.5] });
    expect(tip).toEqual({ x: 180, y: 50 });
    expect(left?.x).toBeLessThan(180);
    expect(right).toEqual({ x: left?.x, y: expect.closeTo(100 - Number(left?.y), 1) });
  });
});

describe('the diagram', () => {
  it('keeps a pin in a corner wholly on the canvas', () => {
    expect(pinCentre({ x: 0, y: 1 })).toEqual([DIAGRAM.pinRadius, DIAGRAM.height - DIAGRAM.pinRadius]);
    expect(pinCentre({ x: 0.3, y: 0.6 })).toEqual([300, 600]);
  });

  it('keeps every letter of a label, on the canvas, wherever it is put', () => {
    const unit = fc.double({ min: 0, max: 1, noNaN: true });
    const text = fc.string({
      unit: fc.constantFrom(...'WWWaai王🐜 '),
      maxLength: LIMITS.shortText,
      size: 'max',
    });
    fc.assert(
      fc.property(unit, unit, text, (x, y, text) => {
        const { lines, halfWidth } = layOutLabel({ kind: 'text', at: [x, y], text });
        expect(
          lines
            .map((line) => line.text)
            .join('')
            .replaceAll(' ', ''),
        ).toBe(text.replaceAll(' ', ''));
        for (const line of lines) {
          expect(Math.abs(line.x - DIAGRAM.width / 2) + halfWidth).toBeLessThan(DIAGRAM.width / 2 + 0.01);
          expect(line.y >= DIAGRAM.fontSize && line.y <= DIAGRAM.height).toBe(true);
        }
      }),
      SEEDED,
    );
  });

  it('erases a rectangle by its edge and not by its inside', () => {
    expect(eraserTouches(BOX, [0.5, 0.61])).toBe(true);
    expect(eraserTouches(BOX, [0.5, 0.4])).toBe(false);
  });

  it('erases a label anywhere along its words', () => {
    const label: Shape = { kind: 'text', at: [0.5, 0.5], text: 'Attached garage' };
    expect(eraserTouches(label, [0.64, 0.5])).toBe(true);
    expect(eraserTouches(label, [0.5, 0.6])).toBe(false);
  });
});

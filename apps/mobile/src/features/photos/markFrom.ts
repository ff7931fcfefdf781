import { pointAt, shapeFromDrag, type Point, type Shape, type Size } from '@termite/domain';

export type MarkKind = 'arrow' | 'circle';

/** The mark that a touch makes. A drag draws it; a tap, which is easier in gloves, drops one of a set size. */
export function markFrom(kind: MarkKind, trail: [Point, ...Point[]], size: Size): Shape {
  const [[x, y]] = trail;
  const reach = Math.min(size.width, size.height) / 7;
  const beside = (dx: number, dy: number): Point => pointAt(x * size.width + dx, y * size.height + dy, size);
  // An arrow comes from the middle's side, so that its tail stays on the photo.
  const inward = (at: number): number => (at < 0.5 ? reach : -reach) * 1.4;
  const tapped: Shape =
    kind === 'arrow'
      ? { kind, from: beside(inward(x), inward(y)), to: [x, y] }
      : { kind, from: beside(-reach, 0), to: beside(reach, 0) };
  const wandered = trail.some(([px, py]) => Math.hypot(px - x, py - y) > 0.03);
  return (wandered && shapeFromDrag(kind, trail)) || tapped;
}

import type { Size } from '@termite/domain';

/** `size` scaled down so that its long edge is at most `longEdge`. It is never enlarged. */
export function shrunkTo(size: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(size.width, size.height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

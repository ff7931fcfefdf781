import { paragraph } from '../layout/paragraph';
import { adorned, bond, gap, withNext, type Strip } from '../layout/strip';
import { CONTENT_WIDTH, TYPE } from '../theme';

/** Opens a chapter, bookmarks it, and stays with what follows. */
export function heading(title: string, spaceAbove = 22): Strip[] {
  const text = adorned(paragraph(title, TYPE.heading, CONTENT_WIDTH), (sheet) =>
    sheet.bookmark(title, 'chapter'),
  );
  return [gap(spaceAbove), ...withNext(text), bond(5)];
}

/** Says what the top of a page belongs to. */
export const continued = (what: string): Strip[] => [
  ...paragraph(`${what}, continued`, TYPE.label, CONTENT_WIDTH),
  gap(6),
];

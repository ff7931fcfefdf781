import { LineBreaker } from 'linebreak';
import type { TextStyle } from '../theme';
import { clustersOf, printable } from './clean';
import { directionOf, spaceWidth, textWidth, type Direction } from './runs';

export interface Line {
  text: string;
  direction: Direction;
}

/** Each piece ends where Unicode allows a line to end, and carries the spaces that follow it. */
function* piecesOf(paragraph: string): Generator<string> {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

function wrapParagraph(paragraph: string, style: TextStyle, width: number): string[] {
  const space = spaceWidth(paragraph, style);
  const lines: string[] = [];
  let [line, used] = ['', 0];
  const add = (text: string, inkWidth: number): void => {
    if (line !== '' && used + inkWidth > width) {
      lines.push(line);
      [line, used] = ['', 0];
    }
    line += text;
    used += inkWidth;
  };

  for (const piece of piecesOf(paragraph)) {
    const word = piece.trimEnd();
    const wordWidth = textWidth(word, style);
    if (wordWidth <= width) add(word, wordWidth);
    else
      clustersOf(word).forEach((cluster, index, all) => {
        // Measured after its neighbour, since kerning and joining change its width.
        const before = all[index - 1] ?? '';
        const after = textWidth(before + cluster, style) - textWidth(before, style);
        add(cluster, Math.max(after, textWidth(cluster, style)));
      });
    const spaces = piece.length - word.length;
    line += ' '.repeat(spaces);
    used += spaces * space;
  }
  return [...lines, line].map((text) => text.trimEnd());
}

/** Typed text as lines no wider than `width`. A word wider than that is broken between letters. */
export function wrap(typed: string, style: TextStyle, width: number): Line[] {
  const text = printable(typed);
  if (text === '') return [];
  return text.split('\n').flatMap((paragraph) => {
    const direction = directionOf(paragraph);
    return wrapParagraph(paragraph, style, width).map((line) => ({ text: line, direction }));
  });
}

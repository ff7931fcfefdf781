import type { Face } from './faces';

interface ShapedGlyph {
  id: number;
  advanceWidth: number;
  /** What searching and copying read back. */
  codePoints: number[];
}

/** The part of fontkit's GlyphRun that pdfkit reads, in font units. */
export interface Shaped {
  glyphs: ShapedGlyph[];
  positions: { xAdvance: number; xOffset: number; yOffset: number }[];
  advanceWidth: number;
}

interface Letter extends ShapedGlyph {
  /** By the code point that follows. */
  kerning: Map<number, number>;
}

const NEEDS_SHAPING =
  /[\p{M}\p{Cf}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Script=Arabic}\p{Script=Nko}\u1100-\u11ff]/u;
/** Kerning is looked up for Latin, Greek, Cyrillic and punctuation, which keeps the table of pairs small. */
const isKerned = (code: number): boolean =>
  (code > 0x20 && code < 0x500) || (code >= 0x1e00 && code < 0x2030);

const alphabets = new Map<Face, Map<number, Letter>>();

function letterOf(face: Face, codePoint: number): Letter {
  let alphabet = alphabets.get(face);
  if (!alphabet) alphabets.set(face, (alphabet = new Map()));
  let letter = alphabet.get(codePoint);
  if (!letter) {
    const { id, advanceWidth } = face.font.glyphForCodePoint(codePoint);
    letter = { id, advanceWidth, codePoints: [codePoint], kerning: new Map() };
    alphabet.set(codePoint, letter);
  }
  return letter;
}

function layOut(face: Face, text: string, direction: 'ltr' | 'rtl'): Shaped {
  // Noto Sans ligatures and decompositions read back as other letters. Emoji sequences need theirs.
  const joins = /\p{Emoji_Presentation}|\u200d|\ufe0f|\p{Script=Arabic}/u.test(text);
  const features = { liga: joins, ccmp: joins };
  return face.font.layout(text, features, undefined, undefined, direction);
}

function kerningOf(face: Face, letter: Letter, next: number): number {
  const [first = 0] = letter.codePoints;
  if (!isKerned(first) || !isKerned(next)) return 0;
  let kerning = letter.kerning.get(next);
  if (kerning === undefined) {
    const pair = layOut(face, String.fromCodePoint(first, next), 'ltr');
    const apart = letter.advanceWidth + letterOf(face, next).advanceWidth;
    kerning = pair.glyphs.length === 2 ? pair.advanceWidth - apart : 0;
    letter.kerning.set(next, kerning);
  }
  return kerning;
}

/**
 * Glyphs from left to right for text in one face. Full OpenType layout is slow, so text whose letters
 * only stand side by side is set from remembered widths and kerning pairs.
 */
export function shape(face: Face, text: string, rightToLeft = false): Shaped {
  if (rightToLeft || NEEDS_SHAPING.test(text)) return layOut(face, text, rightToLeft ? 'rtl' : 'ltr');
  const shaped: Shaped = { glyphs: [], positions: [], advanceWidth: 0 };
  for (let at = 0; at < text.length;) {
    const codePoint = text.codePointAt(at) ?? 0;
    at += codePoint > 0xffff ? 2 : 1;
    const letter = letterOf(face, codePoint);
    const xAdvance = letter.advanceWidth + kerningOf(face, letter, text.codePointAt(at) ?? 0);
    shaped.glyphs.push(letter);
    shaped.positions.push({ xAdvance, xOffset: 0, yOffset: 0 });
    shaped.advanceWidth += xAdvance;
  }
  return shaped;
}

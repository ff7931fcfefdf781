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
  positions: { xAdvance: number; xOffset: number; yOffset: number; advanceWidth?: number }[];
  advanceWidth: number;
}

interface Letter extends ShapedGlyph {
  /** By the code point that follows. */
  kerning: Map<number, number>;
}

interface Alphabet {
  face: Face;
  letters: Map<number, Letter>;
}

const NEEDS_SHAPING =
  /[\p{M}\p{Cf}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Script=Arabic}\p{Script=Nko}\u1100-\u11ff]/u;
/** Kerning is looked up for Latin, Greek, Cyrillic and punctuation, which keeps the table of pairs small. */
const isKerned = (code: number): boolean =>
  (code > 0x20 && code < 0x500) || (code >= 0x1e00 && code < 0x2030);

const alphabets = new Map<Face, Map<number, Letter>>();

function alphabetOf(face: Face): Alphabet {
  const letters = alphabets.get(face) ?? new Map<number, Letter>();
  alphabets.set(face, letters);
  return { face, letters };
}

function letterOf({ face, letters }: Alphabet, codePoint: number): Letter {
  let letter = letters.get(codePoint);
  if (!letter) {
    const { id, advanceWidth } = face.font.glyphForCodePoint(codePoint);
    letter = { id, advanceWidth, codePoints: [codePoint], kerning: new Map() };
    letters.set(codePoint, letter);
  }
  return letter;
}

function layOut(face: Face, text: string, rightToLeft: boolean): Shaped {
  // Latin ligatures and decompositions read back as other letters, so only text that needs them gets them.
  const joins = /\p{Emoji_Presentation}|\u200d|\ufe0f|\p{Script=Arabic}|\p{Script=Devanagari}/u.test(text);
  const features = { liga: joins, ccmp: joins };
  return face.font.layout(text, features, undefined, undefined, rightToLeft ? 'rtl' : 'ltr');
}

function kerningOf(alphabet: Alphabet, letter: Letter, next: number): number {
  const first = letter.codePoints[0] ?? 0;
  if (!isKerned(first) || !isKerned(next)) return 0;
  let kerning = letter.kerning.get(next);
  if (kerning === undefined) {
    const pair = layOut(alphabet.face, String.fromCodePoint(first, next), false);
    const apart = letter.advanceWidth + letterOf(alphabet, next).advanceWidth;
    kerning = pair.glyphs.length === 2 ? pair.advanceWidth - apart : 0;
    letter.kerning.set(next, kerning);
  }
  return kerning;
}

/** Full OpenType layout is slow, so letters that only stand side by side are set from remembered pairs. */
function setSideBySide(face: Face, text: string, place?: (letter: Letter, xAdvance: number) => void): number {
  const alphabet = alphabetOf(face);
  let width = 0;
  for (let at = 0; at < text.length;) {
    const codePoint = text.codePointAt(at) ?? 0;
    at += codePoint > 0xffff ? 2 : 1;
    const letter = letterOf(alphabet, codePoint);
    const xAdvance = letter.advanceWidth + kerningOf(alphabet, letter, text.codePointAt(at) ?? 0);
    place?.(letter, xAdvance);
    width += xAdvance;
  }
  return width;
}

const isSimple = (text: string, rightToLeft: boolean): boolean => !rightToLeft && !NEEDS_SHAPING.test(text);

/** Glyphs from left to right for text in one face. */
export function shape(face: Face, text: string, rightToLeft: boolean): Shaped {
  if (!isSimple(text, rightToLeft)) return layOut(face, text, rightToLeft);
  const shaped: Shaped = { glyphs: [], positions: [], advanceWidth: 0 };
  shaped.advanceWidth = setSideBySide(face, text, (letter, xAdvance) => {
    shaped.glyphs.push(letter);
    shaped.positions.push({ xAdvance, xOffset: 0, yOffset: 0, advanceWidth: letter.advanceWidth });
  });
  return shaped;
}

export function advanceOf(face: Face, text: string, rightToLeft: boolean): number {
  return isSimple(text, rightToLeft)
    ? setSideBySide(face, text)
    : layOut(face, text, rightToLeft).advanceWidth;
}

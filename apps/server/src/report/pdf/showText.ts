import type { Font } from 'fontkit';
import { parseFont, type Face } from '../text/faces';
import type { Run } from '../text/runs';
import { shape } from '../text/shape';

/** pdfkit's own object for an embedded font, which keeps the subset and the text behind each glyph. */
interface EmbeddedFont {
  id: string;
  ref(): PDFKit.PDFKitReference;
  /** Glyph codes in hex, and positions in thousandths of an em. `features` goes to the font's `layout`. */
  encode(
    text: string,
    features: Run,
  ): [string[], { xAdvance: number; xOffset: number; yOffset: number; advanceWidth: number }[]];
}

const fonts = new Map<Face, Font>();

/**
 * A font for pdfkit to subset and embed, which lays text out exactly as it was measured.
 * It is parsed apart from the face's own: embedding makes fontkit remember the parts of accented letters
 * as glyphs with no text, which would leave them unsearchable in every later report.
 */
function embeddable(face: Face): Font {
  let font = fonts.get(face);
  if (!font) {
    const layout = (text: string, { rightToLeft }: Run): unknown => shape(face, text, rightToLeft);
    fonts.set(face, (font = Object.assign(parseFont(face.bytes), { layout })));
  }
  return font;
}

function embedded(doc: PDFKit.PDFDocument, face: Face): EmbeddedFont {
  // pdfkit's published types mention neither fontkit fonts nor the current font.
  doc.font(embeddable(face) as unknown as PDFKit.Mixins.PDFFontSource);
  const font = (doc as unknown as { _font: EmbeddedFont })._font;
  doc.page.fonts[font.id] = font.ref();
  return font;
}

const short = (value: number): number => Math.round(value * 100) / 100;

/** Writes a run in the fill colour. `doc.text` would lay it out three times and keep every word in memory. */
export function showText(doc: PDFKit.PDFDocument, run: Run, size: number, x: number, baseline: number): void {
  const font = embedded(doc, run.face);
  const [codes, positions] = font.encode(run.text, run);
  const move = (by: number): string => (Math.abs(by) < 0.5 ? '' : `>${Math.round(-by)}<`);
  let glyphs = '';
  let rise = 0;
  positions.forEach(({ xAdvance, xOffset, yOffset, advanceWidth }, index) => {
    if (yOffset !== rise) glyphs += `>]TJ ${short((yOffset * size) / 1000)} Ts[<`;
    rise = yOffset;
    glyphs += move(xOffset) + codes[index] + move(xAdvance - advanceWidth - xOffset);
  });
  const start = `/${font.id} ${short(size)} Tf 1 0 0 -1 ${short(x)} ${short(baseline)} Tm`;
  doc.addContent(`BT ${start} [<${glyphs}>]TJ ${rise === 0 ? '' : '0 Ts '}ET`);
}

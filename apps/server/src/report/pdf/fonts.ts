import type { Font } from 'fontkit';
import { parseFont, type Face } from '../text/faces';
import { shape } from '../text/shape';

/** pdfkit passes features to the font's `layout` untouched, so this one carries the direction to ours. */
export const RIGHT_TO_LEFT: PDFKit.Mixins.OpenTypeFeatures[] = ['rtla'];

const fonts = new Map<Face, Font>();

/**
 * A font for pdfkit to subset and embed, which lays text out exactly as it was measured.
 * It is parsed apart from the face's own: embedding makes fontkit remember the parts of accented letters
 * as glyphs with no text, which would leave them unsearchable in every later report.
 */
export function embeddable(face: Face): PDFKit.Mixins.PDFFontSource {
  let font = fonts.get(face);
  if (!font) {
    font = Object.assign(parseFont(face.bytes), {
      layout: (text: string, features?: unknown) => shape(face, text, features === RIGHT_TO_LEFT),
    });
    fonts.set(face, font);
  }
  // pdfkit takes a fontkit font, though its published types do not say so.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

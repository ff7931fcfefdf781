import { getDocument, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Opens a PDF for `read`, and closes it after. */
export async function withPdf<T>(bytes: Uint8Array, read: (pdf: PDFDocumentProxy) => Promise<T>) {
  // pdf.js takes over the array it is given, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0, isEvalSupported: false })
    .promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

export const pagesOf = (pdf: PDFDocumentProxy) =>
  Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));

/** Each piece of text on a page, with where its baseline starts, in points from the bottom left. */
export async function textPieces(page: PDFPageProxy) {
  const { items } = await page.getTextContent();
  return items.flatMap((item) =>
    'str' in item
      ? [{ text: item.str, x: Number(item.transform[4]), y: Number(item.transform[5]), width: item.width }]
      : [],
  );
}

async function textOf(page: PDFPageProxy) {
  const pieces = await textPieces(page);
  const spaced = pieces.map(({ text, x, y }, index) => {
    const before = pieces[index - 1];
    const touches = before && Math.abs(before.y - y) < 1 && Math.abs(before.x + before.width - x) < 1;
    return touches ? text : ` ${text}`;
  });
  return spaced.join('').replace(/\s+/g, ' ').trim();
}

/** The images that a PDF holds, in file order. Read from their dictionaries, since decoding them is slow. */
export function imagesIn(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  const dictionaries = file
    .toString('latin1')
    .matchAll(/<<([^<>]*\/Subtype \/Image\b[^<>]*)>>\s*stream\r?\n/g);
  return Array.from(dictionaries, ({ 0: head, 1: entries = '', index }) => {
    const value = (key: string) => Number(new RegExp(`/${key} (\\d+)`).exec(entries)?.[1]);
    const start = index + head.length;
    return {
      width: value('Width'),
      height: value('Height'),
      data: file.subarray(start, start + value('Length')),
    };
  });
}

/** A PDF's text, whole and by page, with each run of white space as one space. */
export async function readPdf(bytes: Uint8Array) {
  const pages = await withPdf(bytes, async (pdf) => Promise.all((await pagesOf(pdf)).map(textOf)));
  return { text: pages.join(' '), pages, imageCount: imagesIn(bytes).length };
}

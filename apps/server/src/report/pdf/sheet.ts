import type { Size } from '@termite/domain';
import type { Rendition } from '../pictures/rendition';
import type { Source } from '../pictures/source';
import { onOneLine } from '../text/clean';
import { runsOf, runWidth, type Direction } from '../text/runs';
import type { TextStyle } from '../theme';
import { showText } from './showText';

export interface Box extends Size {
  x: number;
  y: number;
}

/** What the parts of a report draw on. */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  private readonly images = new Map<Source, PDFKit.PDFKitReference>();
  private chapter: PDFKit.PDFOutline | undefined;

  constructor(doc: PDFKit.PDFDocument) {
    this.doc = doc;
  }

  /** One line, which starts at, is centred on or ends at `x` as its style says. */
  text(line: string, style: TextStyle, x: number, baseline: number, direction?: Direction): void {
    const runs = runsOf(line, style.weight, direction);
    const needsWidths = style.align !== undefined || runs.length > 1;
    const widths = needsWidths ? runs.map((run) => runWidth(run) * style.size) : [];
    const width = widths.reduce((sum, each) => sum + each, 0);
    let left = x - (style.align ? { centre: width / 2, right: width }[style.align] : 0);
    this.doc.fillColor(style.colour);
    runs.forEach((run, index) => {
      showText(this.doc, run, style.size, left, baseline);
      left += widths[index] ?? 0;
    });
  }

  fill({ x, y, width, height }: Box, colour: string): void {
    this.doc.rect(x, y, width, height).fill(colour);
  }

  /** Places a picture whose pixels come later, once it is known how many bytes the pages leave for them. */
  picture(source: Source, { x, y, width, height }: Box): void {
    // pdfkit deflates any stream that is opened without a filter.
    const image = this.images.get(source) ?? this.doc.ref({ Filter: 'DCTDecode' });
    this.images.set(source, image);
    const name = `Picture${image.id}`;
    this.doc.page.xobjects[name] = image;
    this.doc.save().transform(width, 0, 0, -height, x, y + height);
    this.doc.addContent(`/${name} Do`).restore();
  }

  /** The document closes when the last placed picture has its pixels. */
  supplyPictures(renditions: ReadonlyMap<Source, Rendition>): void {
    for (const [source, image] of this.images) {
      const rendition = renditions.get(source);
      if (!rendition) throw new Error(`No rendition was made of ${source.path}`);
      Object.assign(image.data, {
        Type: 'XObject',
        Subtype: 'Image',
        Width: rendition.width,
        Height: rendition.height,
        ColorSpace: 'DeviceRGB',
        BitsPerComponent: 8,
      });
      image.end(rendition.jpeg);
    }
  }

  bookmark(title: string, level: 'chapter' | 'item'): void {
    if (level === 'chapter') this.chapter = this.doc.outline.addItem(onOneLine(title));
    else this.chapter?.addItem(onOneLine(title));
  }
}

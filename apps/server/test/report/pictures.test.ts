import { readFileSync } from 'node:fs';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { imagesIn, pagesOf, withPdf } from '../../../../testing/pdf';
import { makeSignature } from '../../../../testing/pictures';
import { sampleContent, sampleFinding, sampleLetterhead } from '../../../../testing/samples';
import { picturePath, plain, renderBytes, upload } from './harness';

const showing = (photos: unknown[]) =>
  renderBytes(sampleContent({ findings: [sampleFinding(1, { photos })] }));

/** Every drawing operation in the PDF, with its arguments. */
function operationsIn(bytes: Uint8Array) {
  return withPdf(bytes, async (pdf) => {
    const lists = await Promise.all((await pagesOf(pdf)).map((page) => page.getOperatorList()));
    return lists.flatMap(({ fnArray, argsArray }) =>
      fnArray.map((op, index) => ({ op, args: argsArray[index] })),
    );
  });
}

/** The printed size of each picture, in points. */
async function printedSizes(bytes: Uint8Array) {
  const operations = (await operationsIn(bytes)).filter(
    ({ op }) => op === OPS.transform || op === OPS.paintImageXObject,
  );
  return operations
    .filter((_, index) => operations[index + 1]?.op === OPS.paintImageXObject)
    .map(({ args }) => ({ width: args[0], height: -args[3] }));
}

describe('photos', () => {
  it('print whole and large, in the shape of the file whatever the record says', async () => {
    const shapes = [
      [400, 300],
      [300, 400],
      [1600, 100],
      [100, 1600],
    ] as const;
    const files = await Promise.all(shapes.map(([width, height]) => plain(width, height).jpeg().toBuffer()));
    const sizes = await printedSizes((await showing(files.map((file) => upload(file)))).bytes);
    expect(sizes).toHaveLength(shapes.length);
    sizes.forEach(({ width, height }, index) => {
      expect(width / height).toBeCloseTo(shapes[index]![0] / shapes[index]![1]);
      expect(Math.max(width, height)).toBeGreaterThanOrEqual(200);
    });
  });

  it('are turned upright and lose their tags, and the original is untouched', async () => {
    const tagged = plain(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Private name' } });
    const file = await tagged.jpeg().toBuffer();
    const photo = upload(file);
    const { bytes } = await showing([photo]);
    expect(imagesIn(bytes)).toMatchObject([{ width: 300, height: 400 }]);
    expect([file, bytes].map((each) => each.includes('Private name'))).toEqual([true, false]);
    expect(readFileSync(picturePath(photo.id)).equals(file)).toBe(true);
  });

  it('become colour JPEGs whatever they were uploaded as', async () => {
    const grey = () => plain(40, 30);
    const kinds = [
      grey().png(),
      grey().webp(),
      grey().toColourspace('b-w').jpeg(),
      grey().toColourspace('cmyk').jpeg(),
      grey().toColourspace('rgb16').png(),
    ];
    const files = await Promise.all(kinds.map((kind) => kind.toBuffer()));
    const images = imagesIn((await showing(files.map((file) => upload(file)))).bytes);
    expect(images).toHaveLength(kinds.length);
    for (const { data } of images)
      expect(await sharp(data).metadata()).toMatchObject({ format: 'jpeg', channels: 3 });
  });

  it('have their marks drawn over them in red', async () => {
    const file = await plain(400, 300).jpeg().toBuffer();
    const redStrokes = async (marks: unknown[]) => {
      const operations = await operationsIn((await showing([upload(file, { marks })])).bytes);
      const afterPhoto = operations.slice(operations.findIndex(({ op }) => op === OPS.paintImageXObject));
      return afterPhoto.filter(
        ({ op, args }) => op === OPS.setStrokeRGBColor && String(args) === '255,59,48',
      );
    };
    expect(await redStrokes([{ kind: 'arrow', from: [0.1, 0.1], to: [0.5, 0.5] }])).toHaveLength(1);
    expect(await redStrokes([])).toHaveLength(0);
  });
});

describe('other pictures', () => {
  it('show a transparent signature as black on white', async () => {
    const letterhead = { ...sampleLetterhead, logo: null, signature: upload(await makeSignature()) };
    const [signature] = imagesIn((await renderBytes(sampleContent({ letterhead }))).bytes);
    const [red] = (await sharp(signature?.data).stats()).channels;
    expect(red?.min).toBeLessThan(20);
    expect(red?.mean).toBeGreaterThan(220);
  });

  it("fit a wide background across the diagram's square", async () => {
    const background = upload(await plain(800, 400).png().toBuffer());
    const { bytes } = await renderBytes(sampleContent({ diagram: { background, strokes: [] } }));
    expect(await printedSizes(bytes)).toEqual([{ width: 1000, height: 500 }]);
  });
});

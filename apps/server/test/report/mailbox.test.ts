import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@termite/domain';
import { describe, expect, it } from 'vitest';
import { imagesIn } from '../../../../testing/pdf';
import { photoFiles } from '../../../../testing/photoCache';
import { seededRandom } from '../../../../testing/pictures';
import { sampleContent, sampleFinding, sampleLetterhead } from '../../../../testing/samples';
import { fitPhotos, LEGIBLE_EDGE } from '../../src/report/pictures/fitPhotos';
import { readSource } from '../../src/report/pictures/source';
import { findingsShowing, folder, noise, plain, renderBytes, upload } from './harness';

async function saved(name: string, picture: ReturnType<typeof plain>) {
  await picture.toFile(join(folder, name));
  return join(folder, name);
}
const repeated = (file: string, times: number) => Array.from({ length: times }, () => file);
const widthsOf = ({ renditions }: Awaited<ReturnType<typeof fitPhotos>>) =>
  [...renditions.values()].map(({ width }) => width);

describe('a report fits a mailbox', () => {
  it('with its photos exactly as stored, when there is room', async () => {
    const files = await photoFiles(3);
    const { bytes } = await renderBytes(sampleContent({ findings: findingsShowing(files) }));
    expect(files.map((file) => bytes.includes(readFileSync(file)))).toEqual([true, true, true]);
  });

  it('by shrinking 45 photos just enough for 7 MB', async () => {
    const { bytes } = await renderBytes(sampleContent({ findings: findingsShowing(await photoFiles(45)) }));
    expect(imagesIn(bytes)).toHaveLength(45);
    expect(bytes.length).toBeLessThanOrEqual(7_000_000);
    expect(bytes.length).toBeGreaterThan(6_300_000);
  });

  it('within 14 MB with 500 photos of noise and a large background, logo and signature', async () => {
    const photo = await saved('noise.jpg', noise(800, 600, 4).jpeg());
    const large = await saved('noise.png', noise(2400, 2400, 2).png({ compressionLevel: 1 }));
    const { bytes } = await renderBytes(
      sampleContent({
        findings: findingsShowing(repeated(photo, LIMITS.photosPerInspection), 2),
        diagram: { background: upload(large), strokes: [] },
        letterhead: { ...sampleLetterhead, logo: upload(large), signature: upload(large) },
      }),
    );
    expect(imagesIn(bytes)).toHaveLength(503);
    expect(bytes.length).toBeLessThanOrEqual(14_000_000);
    expect(bytes.length).toBeGreaterThan(7_000_000);
  });

  it('or is refused, when its marks alone would pass 14 MB', async () => {
    const random = seededRandom(1);
    const marks = Array.from({ length: LIMITS.marksPerPhoto }, () => ({
      kind: 'freehand',
      points: Array.from({ length: LIMITS.pointsPerStroke }, () => [random(), random()]),
    }));
    const file = await saved('small.jpg', plain(40, 30).jpeg());
    const findings = Array.from({ length: 50 }, (_, index) =>
      sampleFinding(index + 1, { photos: [upload(file, { marks })] }),
    );
    await expect(renderBytes(sampleContent({ findings }))).rejects.toThrow('too large to e-mail');
  });
});

describe('fitting photos to a budget', () => {
  it('stops at a legible size while the larger limit allows it', async () => {
    const album = await fitPhotos(await Promise.all((await photoFiles(3)).map(readSource)), {
      aim: 5_000,
      most: 500_000,
    });
    expect(widthsOf(album)).toEqual([LEGIBLE_EDGE, LEGIBLE_EDGE, LEGIBLE_EDGE]);
  });

  it('counts real bytes when the sample misses the one heavy photo', async () => {
    const light = await saved('light.jpg', plain(800, 600).jpeg());
    const heavy = await saved('heavy.jpg', noise(1600, 1200, 2).jpeg());
    const album = await fitPhotos(await Promise.all([...repeated(light, 24), heavy].map(readSource)), {
      aim: 400_000,
      most: 800_000,
    });
    expect(album.bytes()).toBeLessThanOrEqual(400_000);
    expect(widthsOf(album).filter((width) => width === 800)).toHaveLength(24);
  });
});

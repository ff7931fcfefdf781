import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reportContentSchema, type ReportContent } from '@termite/domain';
import sharp from 'sharp';
import { afterAll } from 'vitest';
import { readPdf } from '../../../../testing/pdf';
import { seededRandom } from '../../../../testing/pictures';
import { sampleFinding, samplePhoto } from '../../../../testing/samples';
import { renderReport } from '../../src/report';

export const INSPECTION_ID = 'a1b2c3d4-0000-4000-8000-000000000000';

export const folder = mkdtempSync(join(tmpdir(), 'termite-report-test-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const paths = new Map<string, string>();
export const picturePath = (id: string) => paths.get(id) ?? join(folder, id);

/** A photo record for a file, or for bytes that are saved as an upload would be. */
export function upload(file: string | Buffer, changes = {}) {
  const photo = samplePhoto(changes);
  if (typeof file === 'string') paths.set(photo.id, file);
  else writeFileSync(picturePath(photo.id), file);
  return photo;
}

export async function renderBytes(content: ReportContent) {
  const outputPath = join(folder, `${randomUUID()}.pdf`);
  const job = {
    inspectionId: INSPECTION_ID,
    content: reportContentSchema.parse(content),
    picturePath,
    outputPath,
  };
  return { result: await renderReport(job), bytes: readFileSync(outputPath) };
}

export async function render(content: ReportContent) {
  const rendered = await renderBytes(content);
  return { ...rendered, ...(await readPdf(rendered.bytes)) };
}

export const plain = (width: number, height: number, background = '#808080') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Random pixels: the hardest picture to compress. */
export function noise(width: number, height: number, cell = 1) {
  const random = seededRandom(width);
  const raw = { width: width / cell, height: height / cell, channels: 3 as const };
  const pixels = Uint8Array.from({ length: raw.width * raw.height * 3 }, () => (random() < 0.5 ? 0 : 255));
  return sharp(pixels, { raw }).resize(width, height, { kernel: 'nearest' });
}

export function findingsShowing(files: readonly string[], each = 3) {
  return Array.from({ length: Math.ceil(files.length / each) }, (_, index) =>
    sampleFinding(index + 1, {
      photos: files.slice(index * each, (index + 1) * each).map((file) => upload(file)),
    }),
  );
}

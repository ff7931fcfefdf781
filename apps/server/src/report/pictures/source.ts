import { statSync } from 'node:fs';
import { STORED_PHOTO, pictureIds, type Picture, type ReportContent, type Size } from '@termite/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { inTurns } from './inTurns';

/** An uploaded picture. Its size is the one it has when turned upright. */
export interface Source extends Size {
  path: string;
  bytes: number;
  /** Whether the file could go into a PDF as it is, look right there, and give nothing away. */
  readyAsStored: boolean;
}

export type SourceOf = (picture: Picture) => Source;

/** A header is read in less time than it takes to hand the next one to a thread. */
const HEADERS_AT_ONCE = 16;

export const openPicture = (path: string): Sharp => sharp(path, { failOn: 'truncated' });

function isReadyAsStored({ format, channels, width, height, icc, exif, xmp, iptc }: Metadata): boolean {
  // A profile's name is in ASCII or UTF-16.
  const isSrgb = !icc || icc.toString('latin1').replaceAll('\0', '').includes('sRGB');
  const hasTags = Boolean(exif ?? xmp ?? iptc);
  return (
    format === 'jpeg' &&
    channels === 3 &&
    isSrgb &&
    !hasTags &&
    Math.max(width, height) <= STORED_PHOTO.longEdge
  );
}

export async function readSource(path: string): Promise<Source> {
  const metadata = await openPicture(path).metadata();
  const { size } = statSync(path);
  return { ...metadata.autoOrient, path, bytes: size, readyAsStored: isReadyAsStored(metadata) };
}

/** Reads the header of every picture that a report shows. */
export async function readSources(content: ReportContent, pathOf: (id: string) => string): Promise<SourceOf> {
  const entries = await inTurns(
    pictureIds(content),
    async (id) => [id, await readSource(pathOf(id))] as const,
    HEADERS_AT_ONCE,
  );
  const sources = new Map(entries);
  return ({ id }) => {
    const source = sources.get(id);
    if (!source) throw new Error(`Picture ${id} is not part of this report`);
    return source;
  };
}

import { readFileSync } from 'node:fs';
import type { Size } from '@termite/domain';
import type { JpegOptions } from 'sharp';
import { COLOUR } from '../theme';
import { openPicture, type Source } from './source';

/** A picture as the PDF holds it: an upright sRGB JPEG. */
export interface Rendition extends Size {
  jpeg: Buffer;
}

export const FINISH = {
  /** mozjpeg's quantisation table gives half of its saving at no cost; the rest would triple the time. */
  photo: { quality: 68, quantisationTable: 3 },
  /** Keeps lettering and thin coloured lines clean. */
  lineArt: { quality: 90, chromaSubsampling: '4:4:4' },
} satisfies Record<string, JpegOptions>;
export type Finish = keyof typeof FINISH;

export const longEdge = ({ width, height }: Size): number => Math.max(width, height);

export function asStored({ path, width, height }: Source): Rendition {
  return { width, height, jpeg: readFileSync(path) };
}

/** At most `edge` pixels long, never enlarged, with anything transparent turned to paper. */
export async function encode(source: Source, edge: number, finish: Finish): Promise<Rendition> {
  const { data, info } = await openPicture(source.path)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: COLOUR.paper })
    .toColourspace('srgb')
    .jpeg(FINISH[finish])
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, jpeg: data };
}

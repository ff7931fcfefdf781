import { LIMITS } from '@termite/domain';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

// Checked before sharp sees a file, which keeps its SVG, TIFF and other decoders out of reach.
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const HEIC = /^.{4}ftyp(?:he[iv][cxms]|m[is]f1)/s;

// A progressive or interlaced picture is held whole while it is decoded, so large ones go one at a time.
const LARGE_PIXELS = 4_000_000;
const [smallDecodes, largeDecodes] = [pLimit(2), pLimit(1)];

export function mediaTypeOf(head: Buffer): string {
  const [mediaType] = Object.entries(SIGNATURES).find(([, start]) => start.test(head.toString('hex'))) ?? [];
  if (mediaType) return mediaType;
  throw new Refusal(
    'unreadable_image',
    HEIC.test(head.toString('latin1'))
      ? 'HEIC pictures cannot be read. Save it as a JPEG and add it again.'
      : 'That file is not a JPEG, PNG or WebP picture.',
  );
}

function refuseAsDamaged(): never {
  throw new Refusal('unreadable_image', 'The picture is damaged or cut short. Remove it and add it again.');
}

/** Refuses a picture that is too large or does not decode to its last row. */
export async function checkPicture(path: string): Promise<void> {
  // Loaded on first use, which shortens a restart.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const picture = sharp(path, { limitInputPixels: false });
  const { width, height } = await smallDecodes(() => picture.metadata()).catch(refuseAsDamaged);
  if (width * height > LIMITS.uploadPixels)
    throw new Refusal(
      'too_large',
      `The picture is over ${LIMITS.uploadPixels / 1e6} megapixels. Use a smaller one.`,
    );

  const inTurn = width * height > LARGE_PIXELS ? largeDecodes : smallDecodes;
  await inTurn(() => picture.resize(64, 64, { fit: 'fill' }).raw().toBuffer()).catch(refuseAsDamaged);
}

import sharp from 'sharp';
import { plainPhoto } from '../apps/mobile/test/support/fieldwork';

// A photo is one flat colour that spells its number in base 3, so it is known again after any resizing.
const LEVELS = [40, 128, 216];
const PLACES = [1, 3, 9];

export function numberedPhoto(number: number) {
  const channels = PLACES.map((place) => LEVELS[Math.floor(number / place) % 3]);
  return plainPhoto(96, 72, `rgb(${channels.join()})`);
}

/** NaN for anything that is not a whole, numbered photo. */
export async function numberOf(picture: Uint8Array | string) {
  const pixel = await sharp(picture)
    .resize(1, 1)
    .raw()
    .toBuffer()
    .catch(() => []);
  const digits = PLACES.map((_, channel) =>
    LEVELS.findIndex((level) => Math.abs(level - Number(pixel[channel])) < 12),
  );
  return digits.includes(-1)
    ? NaN
    : digits.reduce((sum, digit, index) => sum + digit * Number(PLACES[index]), 0);
}

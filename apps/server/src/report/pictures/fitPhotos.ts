import { STORED_PHOTO } from '@termite/domain';
import { Album } from './album';
import type { Source } from './source';

export interface Budget {
  /** What the photos should fit in. */
  aim: number;
  /** What they may take when they would otherwise be too small to show anything. */
  most: number;
}

export const LEGIBLE_EDGE = 400;
const SMALLEST_EDGE = 64;
const SAMPLE_SIZE = 6;
const SAMPLE_ROUNDS = 3;

/** A photo's bytes grow about as this power of its long edge. */
const GROWTH = 1.8;
/** Only a first guess, which the sample corrects. */
const TYPICAL = { edge: 1024, bytes: 80_000 };
/** The share of the budget to aim at, and the least that is worth no second try. */
const FILL = { wanted: 0.98, sample: 0.94, whole: 0.8 };

/** The long edge at which photos that weigh `bytes` at `edge` would fill the budget. */
function edgeToFill({ aim, most }: Budget, edge: number, bytes: number): number {
  const within = (budget: number): number =>
    Math.floor(edge * ((Math.max(0, budget) * FILL.wanted) / bytes) ** (1 / GROWTH));
  const floor = Math.max(SMALLEST_EDGE, Math.min(LEGIBLE_EDGE, within(most)));
  return Math.min(STORED_PHOTO.longEdge, Math.max(floor, within(aim)));
}

/** Photos spread evenly from the lightest file to the heaviest, since weight follows detail. */
function sampleOf(photos: readonly Source[]): Source[] {
  const size = Math.min(SAMPLE_SIZE, photos.length);
  const picks = Array.from({ length: size }, (_, index) =>
    Math.floor(((index + 0.5) * photos.length) / size),
  );
  return photos.toSorted((a, b) => a.bytes - b.bytes).filter((_, index) => picks.includes(index));
}

async function resizeToFill(album: Album, photos: readonly Source[], budget: Budget): Promise<void> {
  const sample = sampleOf(photos);
  let edge = edgeToFill(budget, TYPICAL.edge, TYPICAL.bytes * photos.length);
  for (let round = 0; round < SAMPLE_ROUNDS; round++) {
    await album.resize(sample, () => edge);
    const estimate = (album.bytes(sample) * photos.length) / sample.length;
    if (estimate >= budget.aim * FILL.sample && estimate <= budget.aim) break;
    edge = edgeToFill(budget, edge, estimate);
  }
  await album.resize(photos, () => edge);
  if (album.bytes() >= budget.aim * FILL.whole) return;
  const longer = edgeToFill(budget, edge, album.bytes());
  await album.resize(photos, () => longer);
}

/** The sharpest renditions that fit. A sample picks the size, so most photos are encoded once or not at all. */
export async function fitPhotos(photos: readonly Source[], budget: Budget): Promise<Album> {
  const album = new Album('photo');
  if (photos.reduce((sum, { bytes }) => sum + bytes, 0) <= Math.max(0, budget.aim)) {
    album.keepAsStored(photos.filter(({ readyAsStored }) => readyAsStored));
    await album.resize(photos, () => STORED_PHOTO.longEdge);
  } else await resizeToFill(album, photos, budget);
  await album.trim(budget.aim, LEGIBLE_EDGE);
  await album.trim(budget.most, SMALLEST_EDGE);
  return album;
}

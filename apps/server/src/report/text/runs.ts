import bidiFactory from 'bidi-js';
import { clustersOf } from './clean';
import { faceFor, mainFace, rightToLeftFace, type Face, type Weight } from './faces';
import { advanceOf } from './shape';

export type Direction = 'ltr' | 'rtl';

/** A stretch of a line in one face and one direction. Its text is in reading order. */
export interface Run {
  face: Face;
  text: string;
  rightToLeft: boolean;
}

interface Sized {
  weight: Weight;
  size: number;
}

const bidi = bidiFactory();
const ALL_IN_MAIN_FACE = /^[ -~\u00a0-\u017f\u2013\u2014\u2018\u2019\u201c\u201d]*$/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function directionOf(paragraph: string): Direction {
  const level = RIGHT_TO_LEFT.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level;
  return level ? 'rtl' : 'ltr';
}

/** The runs of one line, from left to right. */
export function runsOf(line: string, weight: Weight, direction: Direction = 'ltr'): Run[] {
  if (direction === 'ltr' && ALL_IN_MAIN_FACE.test(line))
    return [{ face: mainFace(weight), text: line, rightToLeft: false }];

  const embedding =
    direction === 'rtl' || RIGHT_TO_LEFT.test(line) ? bidi.getEmbeddingLevels(line, direction) : null;
  const runs: (Run & { level: number; start: number })[] = [];
  let start = 0;
  for (const cluster of clustersOf(line)) {
    const level = embedding?.levels[start] ?? 0;
    const rightToLeft = level % 2 === 1;
    const text = (rightToLeft && bidi.getMirroredCharacter(cluster)) || cluster;
    const last = runs.at(-1);
    // Viewers read a right-to-left phrase back in order only if its spaces are in the same font.
    const face = rightToLeft && text === ' ' ? rightToLeftFace(weight) : faceFor(text, weight);
    if (last?.face === face && last.level === level) last.text += text;
    else runs.push({ face, text, rightToLeft, level, start });
    start += cluster.length;
  }
  if (!embedding) return runs;
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
}

/** In ems: multiply by the font size. */
export function runWidth({ face, text, rightToLeft }: Run): number {
  return advanceOf(face, text, rightToLeft) / face.font.unitsPerEm;
}

export function textWidth(text: string, { weight, size }: Sized): number {
  return runsOf(text, weight).reduce((sum, run) => sum + runWidth(run), 0) * size;
}

/** The widest that a space in this paragraph can be. */
export function spaceWidth(paragraph: string, { weight, size }: Sized): number {
  const face = RIGHT_TO_LEFT.test(paragraph) ? rightToLeftFace(weight) : mainFace(weight);
  return runWidth({ face, text: ' ', rightToLeft: false }) * size;
}

import { seededRandom } from '../testing/pictures';

export type Dice = ReturnType<typeof diceFor>;

/** Each part of a schedule has its own stream, so that timing in one does not change the choices of another. */
export function diceFor(seed: number, part: 'work' | 'phone' | 'network' | 'server') {
  const random = seededRandom(seed * 256 + part.charCodeAt(0));
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    below,
    chance: (probability: number) => random() < probability,
    pick: <T>(choices: readonly T[]) => choices[below(choices.length)] as T,
  };
}

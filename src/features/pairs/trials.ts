import { range, shuffler } from 'd3-array';

import type { Random } from '@/features/round/round';

import { otherSide, type Pair, type Side } from './difference';

/** One word of a pair, to be heard or said. */
export interface Trial {
  pair: Pair;
  side: Side;
}

/** Every pair comes up before any comes up again, and none twice running unless it is the only one. */
function dealPairs(pairs: readonly Pair[], count: number, random: Random): Pair[] {
  const dealt: Pair[] = [];
  while (pairs.length > 0 && dealt.length < count) {
    const deck = shuffler(random)([...pairs]);
    dealt.push(...(deck[0] === dealt[dealt.length - 1] ? deck.reverse() : deck));
  }
  return dealt.slice(0, count);
}

/** Each side is asked equally often, in an order that cannot be guessed. */
export function drawTrials(pairs: readonly Pair[], count: number, random: Random): Trial[] {
  const sides = shuffler(random)(range(count).map((index): Side => (index % 2 === 0 ? 0 : 1)));
  return dealPairs(pairs, count, random).map((pair, index) => ({ pair, side: sides[index] }));
}

/** Both words of a pair in turn, so that the mouth feels the change from one to the other. */
export function drawSpeakingTrials(pairs: readonly Pair[], pairCount: number, random: Random): Trial[] {
  return drawTrials(pairs, Math.min(pairCount, pairs.length), random).flatMap(({ pair, side }) => [
    { pair, side },
    { pair, side: otherSide(side) },
  ]);
}

export const pairsIn = (trials: readonly Trial[]): Pair[] => [...new Set(trials.map(({ pair }) => pair))];

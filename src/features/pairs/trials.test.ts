import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { catalogueOf } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { drawSpeakingTrials, drawTrials, pairsIn } from './trials';

const anyPairs = fc
  .constantFrom(...LANGUAGE_CODES.flatMap((code) => catalogueOf(code).contrasts))
  .map(({ pairs }) => pairs);
const randoms = fc.nat().map((seed) => randomLcg(seed));

test('trials ask each side equally, use every pair, and never repeat a pair at once', () => {
  fc.assert(
    fc.property(anyPairs, randoms, (pairs, random) => {
      const trials = drawTrials(pairs, 10, random);
      expect(trials.filter(({ side }) => side === 0)).toHaveLength(5);
      expect(pairsIn(trials)).toHaveLength(Math.min(10, pairs.length));
      expect(trials.filter(({ pair }, index) => pair === trials[index - 1]?.pair)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a speaking round has both words of each of its pairs, one after the other', () => {
  fc.assert(
    fc.property(anyPairs, randoms, (pairs, random) => {
      const trials = drawSpeakingTrials(pairs, 3, random);
      expect(trials).toHaveLength(2 * Math.min(3, pairs.length));
      pairsIn(trials).forEach((pair, index) => {
        const words = trials.slice(2 * index, 2 * index + 2).map((trial) => trial.pair[trial.side]);
        expect(new Set(words)).toEqual(new Set(pair));
      });
    }),
    { seed: 1 },
  );
});

test('no pairs give no trials', () => {
  expect(drawTrials([], 10, randomLcg(1))).toEqual([]);
});

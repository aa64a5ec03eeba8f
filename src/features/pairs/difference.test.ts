import { expect, test } from 'vitest';

import { catalogueOf, contrastById } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { focusIn, SIDES } from './difference';
import { adviceFor, substitutionIn } from './wording';

function marked(contrastId: string) {
  const { pairs, kind } = contrastById(contrastId)!;
  return SIDES.map((side) => {
    const { index, count } = focusIn(pairs[0], side, kind);
    return pairs[0][side].phones
      .slice(index, index + count)
      .map(({ ipa }) => ipa)
      .join('');
  });
}

test.each([
  ['en.ih-ee', 'ɪ', 'i'],
  ['en.er-or', 'ɝ', 'ɔɹ'],
  ['en.stress-first-second', 'ɪ', 'aɪ'],
  ['de.h-glottal-stop', 'h', 'ʔ'],
  ['ja.k-kk', 'k', 'kː'],
  ['ja.head-flat', 'a', 'a'],
  ['ja.head-tail', 'a', 'i'],
])('%s turns on %s and %s', (id, ...sounds) => {
  expect(marked(id)).toEqual(sounds);
});

test.each(LANGUAGE_CODES)(
  'every %s pair has a place in each word that tells it from the other',
  (language) => {
    for (const { pairs, kind } of catalogueOf(language).contrasts) {
      for (const pair of pairs) {
        for (const side of SIDES) {
          const { index, count } = focusIn(pair, side, kind);
          expect(pair[side].phones.slice(Math.max(0, index), index + count), pair[side].id).toHaveLength(
            count,
          );
        }
      }
    }
  },
);

test('the correction is the tip for the very mistake that was made', () => {
  const contrast = contrastById('en.th-s')!;
  const trial = { pair: contrast.pairs[0], side: 0 as const };
  const tip = catalogueOf('en').tips.find(({ mistake }) => mistake?.asked === 'θ' && mistake.heard === 's');
  expect(substitutionIn(trial, contrast.kind)).toEqual({ asked: 'θ', heard: 's' });
  expect(adviceFor(contrast, trial)).toBe(tip!.text);
});

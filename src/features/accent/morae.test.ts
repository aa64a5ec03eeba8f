import { expect, it } from 'vitest';

import { catalogueOf, wordById } from '@/catalogue';

import { accentPatternOf, describeAccent } from './morae';

it('gives every Japanese word one kana for each mora, with none left over', () => {
  const mismatched = catalogueOf('ja').words.filter(
    (word) =>
      accentPatternOf(word)
        .map(({ kana }) => kana ?? '?')
        .join('') !== (word.reading ?? word.text).replace(/\s/g, ''),
  );
  expect(mismatched.map(({ id }) => id)).toEqual([]);
});

it('puts a pattern into words', () => {
  expect(describeAccent(accentPatternOf(wordById('ja.kasa')!))).toBe('か high, then a fall, さ low');
});

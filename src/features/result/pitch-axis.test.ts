import { describe, expect, it } from 'vitest';

import { type LanguageCode, moraeOf, parseTranscription } from '@/scoring';

import { describeCurve, evenlySpaced, moraEnds, stressedSyllable, whereVoiced } from './pitch-axis';

const parse = (ipa: string, language: LanguageCode) => parseTranscription(ipa, language)._unsafeUnwrap();

describe('evenlySpaced', () => {
  it('gives a short phone as much of the axis as a long one', () => {
    const ends = [0.1, 1];
    expect([0, 0.05, 0.1, 0.55, 1].map((along) => evenlySpaced(along, ends))).toEqual([
      0, 0.25, 0.5, 0.75, 1,
    ]);
  });

  it('stays on the axis when a phone was dropped or the last ends early', () => {
    expect(evenlySpaced(0, [0, 0.5, 0.9])).toBe(0);
    expect(evenlySpaced(1, [0, 0.5, 0.9])).toBe(1);
  });
});

it('leaves the native curve out at voiceless phones', () => {
  expect(whereVoiced([1, 2, 3, 4], [0.25, 0.75, 1], [false, true, false])).toEqual([null, 2, 3, null]);
});

describe('moraEnds', () => {
  it.each([
    ['k aꜜ s a', [1, 2, 3, 4], [2, 4]],
    ['kʲ oːꜜ', [2, 6], [4, 6]],
    ['k i tː e', [1, 2, 4, 5], [2, 3, 5]],
    ['h oꜜ ɴ', [1, 2, 3], [2, 3]],
  ])('cuts %s into morae', (ipa, phoneEnds, expected) => {
    const phones = parse(ipa, 'ja');
    expect(moraEnds(moraeOf(phones), phones, phoneEnds)).toEqual(expected);
  });
});

describe('stressedSyllable', () => {
  it.each([
    ['ə ˈb aʊ t', 'baʊt'],
    ['ˈw ɔ t ɚ', 'wɔ'],
    ['ˈw ɪ n d oʊ', 'wɪn'],
    ['ˈb ʌ t n̩', 'bʌ'],
    ['ˈb eɪ s ˌb ɔ l', 'beɪs'],
  ])('finds it in %s', (ipa, syllable) => {
    const phones = parse(ipa, 'en');
    const { first, last } = stressedSyllable(phones)!;
    expect(
      phones
        .slice(first, last + 1)
        .map((phone) => phone.ipa)
        .join(''),
    ).toBe(syllable);
  });

  it('marks none in a word of one syllable', () => {
    expect(stressedSyllable(parse('ʃ ɪ p', 'en'))).toBeNull();
  });
});

it.each([
  [[0.8, 0.2, -0.7], 'falls'],
  [[null, -0.5, 0.6], 'rises'],
  [[-0.5, 0.7, -0.6], 'rises then falls'],
  [[0.1, 0, 0.1], 'stays level'],
  [[null, null], 'has no voice'],
])('puts the curve %j into words', (curve, words) => {
  expect(describeCurve(curve)).toBe(words);
});

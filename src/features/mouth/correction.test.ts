import { describe, expect, it } from 'vitest';

import { symbolById } from '@/catalogue';
import { LANGUAGE_CODES, phonesOf } from '@/scoring';

import { correctionFor, segmentOfPhone } from './correction';
import { describeMouth } from './describe';

describe('correctionFor', () => {
  it.each([
    ['en', 'i', 'ɪ', 'Move the tongue down and back.'],
    ['fr', 'u', 'y', 'Move the tongue forward.'],
    ['fr', 'i', 'y', 'Round the lips.'],
    ['fr', 'eɪ', 'e', 'Hold the tongue and lips still, with no glide.'],
    ['fr', 'ɑ', 'ɑ̃', 'Let air through the nose too.'],
    ['fr', 'ɹ', 'ʁ', 'Back of the tongue near the uvula, air rubbing through the gap.'],
    ['fr', 'kʰ', 'k', 'No puff of air.'],
    ['en', 's', 'θ', 'Tongue tip between the teeth.'],
    ['en', 'ɛ', 'eɪ', 'While you say it, move the tongue up.'],
    ['en', 'v', 'w', 'Back of the tongue near the soft palate, lips rounded, air flowing freely.'],
    ['en', 's', 'z', 'Voice on.'],
    ['ja', 'u', 'ɯ', 'Move the tongue forward, unround the lips.'],
  ])('in %s, from %s to %s', (language, heard, asked, advice) => {
    expect(correctionFor(heard, asked, language).advice).toBe(advice);
  });

  it('shows the closure of tʃ against ʃ, since their ends are alike', () => {
    const { from, to } = correctionFor('ʃ', 'tʃ', 'en');
    expect([from.air, to.air]).toEqual(['rubbed', 'stopped']);
  });

  it.each([
    ['a', 'aː'],
    ['t', 'tː'],
    ['', 'h'],
    ['?', 'a'],
  ])('draws nothing for "%s" in place of %s', (heard, asked) => {
    expect(correctionFor(heard, asked, 'ja')).toBeUndefined();
  });

  it('has a mouth for every phone that can be heard, in every language', () => {
    for (const language of LANGUAGE_CODES) {
      expect(LANGUAGE_CODES.flatMap(phonesOf).filter((ipa) => !segmentOfPhone(ipa, language))).toEqual([]);
    }
    expect(segmentOfPhone('tʰ', 'fr')).toMatchObject({ place: 'dental', aspirated: true });
    expect(segmentOfPhone('ŋ̩', 'de')).toMatchObject({ place: 'velar' });
  });
});

it.each([
  ['en.eye', 'Tongue low and central, then fairly high and fairly forward, lips relaxed, then spread.'],
  ['en.ng', 'Back of the tongue on the soft palate, air through the nose, voice on.'],
  ['ja.f', 'Lips almost together, air rubbing through the gap, voice off.'],
])('puts the diagram of %s into words', (id, words) => {
  expect(describeMouth(symbolById(id).features)).toBe(words);
});

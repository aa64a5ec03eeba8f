import { expect, it } from 'vitest';

import { catalogueOf, wordById } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { referenceProblems, shippedReferenceProblems } from './references';

it.each(LANGUAGE_CODES)('ships references that match the %s catalogue', (language) => {
  expect(shippedReferenceProblems(language)).toEqual([]);
});

const problemsWith = (changes) =>
  referenceProblems('en', catalogueOf('en'), {
    phonesOf: (id) => (id in changes ? changes[id] : wordById(id).phones.map(({ ipa }) => ipa)),
  });

it('lets a few words go without a reference', () => {
  expect(problemsWith({ 'en.ship': undefined })).toEqual([]);
});

it('names a word whose transcription has changed since its reference was made', () => {
  expect(problemsWith({ 'en.ship': ['ʃ', 'i', 'p'] })).toEqual([
    'en.ship: its reference was aligned with "ʃ i p", not "ʃ ɪ p"',
  ]);
});

it('names the examples without a reference when there are too many', () => {
  const vowels = catalogueOf('en').symbols.filter(({ group }) => group === 'vowel');
  const missing = vowels.flatMap(({ examples }) => examples.map(({ word }) => [word.id, undefined]));
  expect(problemsWith(Object.fromEntries(missing))).toEqual([
    expect.stringMatching(/^en: \d\d % of the examples have a native reference, and 90 % must.*en\.ih\.ship/),
  ]);
});

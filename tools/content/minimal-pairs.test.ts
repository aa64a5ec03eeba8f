import { expect, it } from 'vitest';

import { parseTranscription } from '@/scoring';

import { minimalPairProblem } from './minimal-pairs';

it.each([
  ['sound', 'en', 'ʃɪp ʃip', 'ɪ i', undefined],
  ['sound', 'en', 'hit it', 'h h', undefined],
  ['sound', 'fr', 'bɔ̃ bɔn', 'ɔ̃ n', undefined],
  ['sound', 'en', 'ʃip ʃɪp', 'ɪ i', 'word 1 does not have ɪ where the words differ'],
  ['sound', 'en', 'ʃɪp ʃɪp', 'ɪ i', 'the words sound the same'],
  ['sound', 'en', 'ʃɪp ʃit', 'ɪ i', 'the words differ in more than one sound'],
  ['length', 'de', 'ˈmiːtə ˈmɪtə', 'iː ɪ', undefined],
  ['length', 'de', 'ˈmiːtə ˈmyːtə', 'iː yː', 'the words must differ in the length of one sound'],
  ['stress', 'en', 'ˈɹɛkɚd ɹɪˈkɔɹd', 'ˈ ˈ', undefined],
  ['stress', 'en', 'ˈɪnsaɪt ˈɪnsɛt', 'ˈ ˈ', 'the same syllable is stressed'],
  ['stress', 'en', 'ˈɪnsaɪt ɪnˈsaɪd', 'ˈ ˈ', 'the words have different consonants'],
  ['accent', 'ja', 'aꜜme ame', 'ꜜ ꜜ', undefined],
  ['accent', 'ja', 'haɕiꜜɡa haɕiɡa', 'ꜜ ꜜ', undefined],
  ['accent', 'ja', 'haɕiꜜ haɕi', 'ꜜ ꜜ', 'the words have the same melody'],
  ['accent', 'ja', 'aꜜme ama', 'ꜜ ꜜ', 'the words have different sounds'],
])('judges a %s pair in %s: %s', (kind, language, pair, glyphs, problem) => {
  const words = pair.split(' ').map((ipa) => parseTranscription(ipa, language)._unsafeUnwrap());
  const [first, second] = glyphs.split(' ').map((glyph) => ({ glyph }));
  expect(minimalPairProblem(kind, words, [first, first.glyph === second.glyph ? first : second])).toBe(
    problem,
  );
});

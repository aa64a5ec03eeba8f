import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LANGUAGE_CODES, phonesOf } from './inventory';
import { moraeOf } from './morae';
import { formatTranscription, parseTranscription } from './transcription';
import { acceptedVariants } from './variants';

const parse = (text, language) => parseTranscription(text, language)._unsafeUnwrap();
const phones = (text, language) =>
  parse(text, language)
    .map(({ ipa }) => ipa)
    .join(' ');

describe('reading IPA', () => {
  it.each([
    ['en', "/ə'baʊt/", 'ə b aʊ t'],
    ['en', '[GRi:n]', 'ɡ ɹ i n'],
    ['en', 'ʧɪp', 'tʃ ɪ p'],
    ['en', 'n ʌ t ʃ ɛ l', 'n ʌ t ʃ ɛ l'],
    ['fr', 'bɔ̃.ʒur', 'b ɔ̃ ʒ u ʁ'],
    ['de', 'ˈt͡saɪ̯çn̩'.normalize('NFD'), 'ts aɪ ç n̩'],
    ['ja', 'gak:o:', 'ɡ a kː oː'],
  ])('takes %s %s as people type it', (language, typed, expected) => {
    expect(phones(typed, language)).toBe(expected);
  });

  it('puts the stress on the vowel, wherever in the onset its mark stands', () => {
    for (const text of ['ə ˈb aʊ t', 'ə b ˈaʊ t'])
      expect(parse(text, 'en').map(({ stress }) => stress)).toEqual([
        undefined,
        undefined,
        'primary',
        undefined,
      ]);
  });

  it.each([
    ['ʃ y p', '"y" is not a sound of English'],
    ['ʃ ɪː p', '"ɪː" is not a sound of English'],
    ['ʃ ɪ ˈp', 'a stress mark has no vowel after it'],
    ['//', 'the transcription holds no sounds'],
    ['ə'.repeat(5000), 'the transcription is longer than 2000 characters'],
  ])('names what is wrong (%#)', (text, message) => {
    expect(parseTranscription(text, 'en')._unsafeUnwrapErr()).toBe(message);
  });

  it.each(LANGUAGE_CODES)('reads back any sequence of %s phones', (language) => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...phonesOf(language)), { minLength: 1 }), (sequence) => {
        expect(phones(sequence.join(' '), language)).toBe(sequence.join(' '));
        expect(formatTranscription(parse(sequence.join(' '), language))).toBe(sequence.join(''));
      }),
      { seed: 1 },
    );
  });
});

describe('morae', () => {
  it.each([
    ['aꜜ m e', 'HL'],
    ['a m e', 'LH'],
    ['kʲ oːꜜ', 'HL'],
    ['ɡ a kː oː', 'LHHH'],
    ['s e ɴ s eːꜜ', 'LHHL'],
  ])('%s goes %s', (text, pattern) => {
    expect(
      moraeOf(parse(text, 'ja'))
        .map(({ high }) => (high ? 'H' : 'L'))
        .join(''),
    ).toBe(pattern);
  });
});

describe('accepted variants', () => {
  const variantsAt = (language, text, index) =>
    acceptedVariants(parse(text, language), language).find((variant) => variant.index === index)?.sounds ??
    [];

  it.each([
    ['en', 'k ɔ t', 1, 'ɑ'],
    ['en', 'ˈw ɔ t ɚ', 2, 'd'],
    ['fr', 's a m ə d i', 3, ''],
    ['fr', 'm ɛ z ɔ̃', 1, 'e'],
    ['de', 'ˈk øː n ɪ ç', 4, 'k'],
    ['de', 'ˈh aː b ə n', 4, 'm'],
    ['de', 'pf eː ɐ̯ t', 0, 'f'],
    ['ja', 'd e s ɯ', 3, ''],
    ['ja', 's a ɴ p o', 2, 'm'],
  ])('%s %s allows at %i "%s"', (...[language, text, index, sound]) => {
    expect(variantsAt(language, text, index)).toContain(sound);
  });

  it.each([
    ['en', 'd ɔ ɹ', 1, 'ɑ'],
    ['en', 'ə ˈt æ k', 1, 'd'],
    ['fr', 'v ɑ̃ d ʁ ə d i', 4, ''],
    ['fr', 'b o', 1, 'ɔ'],
    ['de', 'ɪ ç', 1, 'k'],
    ['de', 'ˈɛ n t l ɪ ç', 5, 'k'],
    ['ja', 'k i ɴ e ɴ', 2, 'n'],
  ])('%s %s does not allow at %i "%s"', (...[language, text, index, sound]) => {
    expect(variantsAt(language, text, index)).not.toContain(sound);
  });
});

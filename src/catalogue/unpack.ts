import { type LanguageCode, parseTranscription, PASS_SCORE, type Phone } from '@/scoring';

import type { PackedLanguage, PackedWord } from './packed';
import type { Contrast, LanguageCatalogue, PhoneticSymbol, Word } from './types';

function unpackWord([key, text, ipa, meaning, reading, speech]: PackedWord, language: LanguageCode): Word {
  let phones: Phone[] | undefined;
  return {
    id: `${language}.${key}`,
    languageCode: language,
    text,
    speechText: speech || text,
    meaning: meaning || undefined,
    reading: reading || undefined,
    // A screen shows a handful of a language's words, so each is parsed when read. The build has checked it.
    get phones(): Phone[] {
      phones ??= parseTranscription(ipa, language)._unsafeUnwrap();
      return phones;
    },
  };
}

export function unpackLanguage(packed: PackedLanguage, language: LanguageCode): LanguageCatalogue {
  const idOf = (key: string): string => `${language}.${key}`;
  const words = packed.words.map((word) => unpackWord(word, language));
  const wordsById = Object.fromEntries(words.map((word) => [word.id, word]));
  const wordOf = (key: string): Word => wordsById[idOf(key)];

  const symbols = packed.symbols.map(({ key, feature, examples, ...symbol }, order): PhoneticSymbol => ({
    ...symbol,
    id: idOf(key),
    languageCode: language,
    order,
    examples: examples.map(([wordKey, index, count, absent]) => ({
      id: `${idOf(key)}.${wordKey}`,
      symbolId: idOf(key),
      word: wordOf(wordKey),
      focus: { feature, index, count, ...(absent && { absent }) },
    })),
  }));
  const contrasts = packed.contrasts.map(
    ({ key, symbols: [first, second], pairs, ...contrast }): Contrast => ({
      ...contrast,
      id: idOf(key),
      languageCode: language,
      symbolIds: [idOf(first), idOf(second)],
      pairs: pairs.map(([a, b]) => [wordOf(a), wordOf(b)]),
    }),
  );
  const tips = packed.tips.map((tip) => ({ ...tip, threshold: PASS_SCORE }));
  return { symbols, words, tips, contrasts, soundCheck: packed.soundCheck.map(wordOf) };
}

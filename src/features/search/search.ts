import { isHiragana, toHiragana } from 'wanakana';

import {
  catalogueOf,
  type Contrast,
  type ExampleWord,
  foldText,
  type PhoneticSymbol,
  type Word,
} from '@/catalogue';
import { type LanguageCode, parseTranscription, type Phone } from '@/scoring';

interface FoundPair {
  contrast: Contrast;
  pair: Contrast['pairs'][number];
}

export interface SearchResults {
  symbols: PhoneticSymbol[];
  /** One example for each word. */
  examples: ExampleWord[];
  /** Many words are in a minimal pair and are no symbol's example. */
  pairs: FoundPair[];
}

interface Query {
  /** As `loosen` leaves it. */
  text: string;
  /** With its accents, for what they tell apart: French é and è spell different sounds. */
  exactText: string;
  /** Japanese typed in Latin letters, as kana: few learners have a Japanese keyboard. */
  romaji?: string;
  /** The query read as IPA, where it can be. */
  sounds?: string;
  /** Slashes or brackets ask for sounds alone. */
  isOnlyIpa: boolean;
}

/** Most keyboards make accents a chore, so "ete" finds "été" and "strasse" finds "Straße". */
const loosen = (text: string): string =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .normalize('NFC');

/** Spaces at both ends, so that a search inside matches whole phones only. */
const soundsOf = (phones: readonly Phone[]): string => ` ${phones.map(({ ipa }) => ipa).join(' ')} `;

const formsOf = ({ text, reading = text }: Word): string[] => [text, reading].map(loosen);

const startsAWord = (text: string, start: string): boolean => ` ${loosen(text)}`.includes(` ${start}`);

/** Each test is a way to match, the best first. */
function ranked<T>(items: T[], tests: ((item: T) => boolean | undefined)[]): T[] {
  return [...new Set(tests.flatMap((test) => items.filter(test)))];
}

function findSymbols(
  symbols: PhoneticSymbol[],
  { text, exactText, romaji, sounds, isOnlyIpa }: Query,
): PhoneticSymbol[] {
  const bare = exactText.replace(/[/[\]]/g, '').replace(/:/g, 'ː');
  // A spelling may go on to say where it applies: "t in -tion".
  const lettersOf = ({ spellings }: PhoneticSymbol): string[] =>
    spellings.map((spelling) => foldText(spelling).split(' ')[0].replace(/-/g, ''));
  const bySound: ((symbol: PhoneticSymbol) => boolean | undefined)[] = [
    ({ glyph }) => foldText(glyph) === foldText(bare) || ` ${glyph} ` === sounds,
    ({ phones }) => phones.some((form) => ` ${form} ` === sounds),
    ({ british }) => british?.split(', ').includes(bare),
  ];
  if (isOnlyIpa) return ranked(symbols, bySound);
  return ranked(symbols, [
    ...bySound,
    ({ kana }) => kana?.includes(romaji ?? exactText),
    (symbol) => lettersOf(symbol).includes(exactText),
    (symbol) => text === exactText && lettersOf(symbol).map(loosen).includes(text),
    ({ name }) => text.length > 2 && startsAWord(name.split(', as')[0], text),
  ]);
}

interface IndexedExample {
  example: ExampleWord;
  /** Its spelling and its reading. */
  forms: string[];
  meaning: string;
  sounds: string;
}

const indexes: Partial<Record<LanguageCode, IndexedExample[]>> = {};

function indexOf(language: LanguageCode): IndexedExample[] {
  indexes[language] ??= catalogueOf(language)
    .symbols.flatMap(({ examples }) => examples)
    .map((example) => {
      const { meaning = '', phones } = example.word;
      return {
        example,
        forms: formsOf(example.word),
        meaning: ` ${loosen(meaning)}`,
        sounds: soundsOf(phones),
      };
    });
  return indexes[language];
}

function findExamples(
  language: LanguageCode,
  { text, romaji, sounds, isOnlyIpa }: Query,
  symbols: PhoneticSymbol[],
): ExampleWord[] {
  const written = romaji ?? text;
  const byText = (test: (form: string) => boolean) => (item: IndexedExample) =>
    !isOnlyIpa && item.forms.some(test);
  const found = ranked(indexOf(language), [
    byText((form) => form === written),
    (item) => item.sounds === sounds,
    ({ meaning }) => !isOnlyIpa && meaning === ` ${text}`,
    ({ example }) => symbols.some(({ id }) => id === example.symbolId),
    byText((form) => form.startsWith(written)),
    byText((form) => form.includes(written)),
    ({ meaning }) => !isOnlyIpa && text.length > 2 && meaning.includes(` ${text}`),
    // The examples of a single sound are those of its symbol, above.
    (item) => sounds !== undefined && symbols.length === 0 && item.sounds.includes(sounds),
  ]);
  const byWord = new Map<string, ExampleWord>();
  for (const { example } of found) {
    const key = `${example.word.text} ${example.word.reading}`;
    if (!byWord.has(key)) byWord.set(key, example);
  }
  return [...byWord.values()];
}

type IndexedPair = FoundPair & { forms: string[] };

const pairIndexes: Partial<Record<LanguageCode, IndexedPair[]>> = {};

function pairIndexOf(language: LanguageCode): IndexedPair[] {
  pairIndexes[language] ??= catalogueOf(language).contrasts.flatMap((contrast) =>
    contrast.pairs.map((pair) => ({ contrast, pair, forms: pair.flatMap(formsOf) })),
  );
  return pairIndexes[language];
}

/** Builds what the first search in a language would have to. */
export function prepareSearch(language: LanguageCode): void {
  indexOf(language);
  pairIndexOf(language);
}

/** One pair for each contrast. */
function findPairs(language: LanguageCode, { text, romaji }: Query): FoundPair[] {
  return pairIndexOf(language)
    .filter(({ forms }) => forms.includes(romaji ?? text))
    .filter(({ contrast }, index, found) => contrast !== found[index - 1]?.contrast);
}

function readRomaji(text: string): string | undefined {
  const kana = toHiragana(text, { convertLongVowelMark: false });
  return isHiragana(kana) ? kana : undefined;
}

/** Symbols by glyph, spelling, kana or name; words by spelling, reading, meaning or sounds; and pairs. */
export function search(typed: string, language: LanguageCode): SearchResults {
  const query: Query = {
    text: loosen(typed),
    exactText: foldText(typed),
    romaji: language === 'ja' ? readRomaji(loosen(typed)) : undefined,
    sounds: parseTranscription(typed, language).map(soundsOf).unwrapOr(undefined),
    isOnlyIpa: /^\s*[/[]/.test(typed),
  };
  if (query.text === '') return { symbols: [], examples: [], pairs: [] };
  const symbols = findSymbols(catalogueOf(language).symbols, query);
  return {
    symbols,
    examples: findExamples(language, query, symbols),
    pairs: findPairs(language, query),
  };
}

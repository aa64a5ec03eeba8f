import { catalogueOf, type ExampleWord, foldText, type PhoneticSymbol } from '@/catalogue';
import { type LanguageCode, parseTranscription, type Phone } from '@/scoring';

export interface SearchResults {
  symbols: PhoneticSymbol[];
  /** One example for each word. */
  examples: ExampleWord[];
}

interface Query {
  /** As `loosen` leaves it. */
  text: string;
  /** With its accents, for what they tell apart: French é and è spell different sounds. */
  exactText: string;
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

const startsAWord = (text: string, start: string): boolean => ` ${loosen(text)}`.includes(` ${start}`);

/** Each test is a way to match, the best first. */
function ranked<T>(items: T[], tests: ((item: T) => boolean | undefined)[]): T[] {
  return [...new Set(tests.flatMap((test) => items.filter(test)))];
}

function findSymbols(
  symbols: PhoneticSymbol[],
  { text, exactText, sounds, isOnlyIpa }: Query,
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
    ({ kana }) => kana?.includes(exactText),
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
      const { text, reading = text, meaning = '', phones } = example.word;
      return {
        example,
        forms: [text, reading].map(loosen),
        meaning: ` ${loosen(meaning)}`,
        sounds: soundsOf(phones),
      };
    });
  return indexes[language];
}

function findExamples(
  language: LanguageCode,
  { text, sounds, isOnlyIpa }: Query,
  symbols: PhoneticSymbol[],
): ExampleWord[] {
  const byText = (test: (form: string) => boolean) => (item: IndexedExample) =>
    !isOnlyIpa && item.forms.some(test);
  const found = ranked(indexOf(language), [
    byText((form) => form === text),
    (item) => item.sounds === sounds,
    ({ meaning }) => !isOnlyIpa && meaning === ` ${text}`,
    ({ example }) => symbols.some(({ id }) => id === example.symbolId),
    byText((form) => form.startsWith(text)),
    byText((form) => form.includes(text)),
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

/** Symbols by glyph, spelling, kana or name; words by spelling, reading, meaning or sounds. */
export function search(typed: string, language: LanguageCode): SearchResults {
  const query: Query = {
    text: loosen(typed),
    exactText: foldText(typed),
    sounds: parseTranscription(typed, language).map(soundsOf).unwrapOr(undefined),
    isOnlyIpa: /^\s*[/[]/.test(typed),
  };
  if (query.text === '') return { symbols: [], examples: [] };
  const symbols = findSymbols(catalogueOf(language).symbols, query);
  return { symbols, examples: findExamples(language, query, symbols) };
}

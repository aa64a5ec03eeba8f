import { err, ok, type Result } from 'neverthrow';

import type { PackedContrast, PackedLanguage, PackedSymbol, PackedTip } from '@/catalogue/packed';
import type { Counterpart } from '@/catalogue/types';
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode, type Phone } from '@/scoring';

import { packExample } from './examples';
import { minimalPairProblem } from './minimal-pairs';
import { formsOf, isMark } from './occurrences';
import { type Entry, Problems } from './problems';
import type { ContrastSource, Glyphs, LanguageSource, SymbolSource } from './schema';
import { packMistake, packOwnTips } from './tips';
import type { WordList } from './word-list';
import { checkProsody, glossProblems, packWord, readPhones } from './words';

/** What a language's content is checked against, besides itself. */
export interface Surroundings {
  glyphs: Record<LanguageCode, Glyphs>;
  wordList: WordList;
}

interface Context extends Surroundings {
  language: LanguageCode;
  source: LanguageSource;
  problems: Problems;
  phonesByWord: Map<string, Phone[]>;
}

function readWords({ language, source, problems, wordList, phonesByWord }: Context): void {
  for (const [key, word] of Object.entries(source.words)) {
    const entry: Entry = ['words', key];
    const read = readPhones(word.ipa, language).andThen((phones) => checkProsody(phones, language));
    for (const phones of problems.keep(entry, read)) phonesByWord.set(key, phones);
    for (const problem of glossProblems(word, language, wordList)) problems.add(entry, problem);
  }
}

/** Undefined for an unknown word, and for one whose transcription has been reported already. */
function phonesOfWord(
  { source, problems, phonesByWord }: Context,
  entry: Entry,
  key: string,
): Phone[] | undefined {
  if (!Object.hasOwn(source.words, key)) problems.add(entry, `no word has the key "${key}"`);
  return phonesByWord.get(key);
}

function symbolOf({ source, problems }: Context, entry: Entry, key: string): SymbolSource | undefined {
  const symbol = source.symbols.find((each) => each.key === key);
  if (!symbol) problems.add(entry, `no symbol has the key "${key}"`);
  return symbol;
}

function counterpartsOf(
  { glyphs, language, problems }: Context,
  { key, across }: SymbolSource,
): Counterpart[] {
  return LANGUAGE_CODES.flatMap((other) => {
    const counterpart = across[other];
    if (!counterpart) return [];
    const { glyph, same, note } = counterpart;
    const target = glyphs[other].find((symbol) => symbol.glyph === glyph);
    if (target && other !== language) return [{ symbolId: `${other}.${target.key}`, same, note }];
    const problem = target
      ? 'name only the other languages'
      : `${LANGUAGE_NAMES[other]} has no symbol "${glyph}"`;
    problems.add(['symbols', `${key}.across.${other}`], problem);
    return [];
  });
}

function packSymbol(context: Context, symbol: SymbolSource): PackedSymbol {
  const { language, source, problems } = context;
  const { key, glyph, group, feature, name, features, description, spellings, note, british, kana } = symbol;
  const phones = formsOf(symbol);
  for (const form of phones.filter((each) => !isMark(each))) {
    problems.keep(['symbols', `${key}.phones`], readPhones(form, language));
  }
  const teachingOrder = source.course.order.indexOf(key);
  if (teachingOrder < 0) problems.add(['course', 'order'], `the symbol "${key}" is missing`);
  problems.addRepeats(
    ['symbols', `${key}.examples`],
    symbol.examples.map(({ word }) => word),
  );
  const examples = symbol.examples.flatMap((example) => {
    const entry: Entry = ['symbols', `${key}.examples.${example.word}`];
    const wordPhones = phonesOfWord(context, entry, example.word);
    return wordPhones ? problems.keep(entry, packExample(example, symbol, wordPhones, language)) : [];
  });
  return {
    ...{ key, glyph, group, phones, feature, teachingOrder, name, features, description, spellings },
    ...{ sampleSyllable: symbol.sample, note, british, kana },
    counterparts: counterpartsOf(context, symbol),
    examples,
  };
}

function packTips({ language, source, problems }: Context): PackedTip[] {
  const ofSymbols = source.symbols.flatMap((symbol) => {
    const ofMistakes = symbol.mistakes.flatMap((mistake) =>
      problems.keep(['symbols', `${symbol.key}.mistakes`], packMistake(mistake, language, symbol)),
    );
    return [...packOwnTips(symbol, `${language}.${symbol.key}`), ...ofMistakes.flat()];
  });
  const ofLanguage = source.course.mistakes.flatMap((mistake) =>
    problems.keep(['course', 'mistakes'], packMistake(mistake, language)),
  );
  return [...ofSymbols, ...ofLanguage.flat()];
}

function packContrast(context: Context, contrast: ContrastSource): PackedContrast[] {
  const { key, kind, symbols, hint, pairs } = contrast;
  const [first, second] = symbols.map((symbolKey) => symbolOf(context, ['contrasts', key], symbolKey));
  if (!first || !second) return [];
  if (first === second && !contrast.title) context.problems.add(['contrasts', key], 'needs a "title"');
  for (const pair of pairs) {
    const entry: Entry = ['contrasts', `${key}: ${pair.join(' / ')}`];
    const [a, b] = pair.map((word) => phonesOfWord(context, entry, word));
    if (a && b) context.problems.add(entry, minimalPairProblem(kind, [a, b], [first, second]));
  }
  return [{ key, kind, title: contrast.title ?? `${first.glyph} / ${second.glyph}`, symbols, hint, pairs }];
}

function checkKeys(context: Context, packed: PackedLanguage): void {
  const { problems, source } = context;
  const { order, soundCheck } = source.course;
  for (const key of order) symbolOf(context, ['course', 'order'], key);
  for (const key of soundCheck) phonesOfWord(context, ['course', 'soundCheck'], key);
  const uniqueNames: [Entry, string[]][] = [
    [['symbols', 'keys'], source.symbols.map(({ key }) => key)],
    [['symbols', 'glyphs'], source.symbols.map(({ glyph }) => glyph)],
    [['symbols', 'mistakes'], packed.tips.map(({ id }) => id)],
    [['contrasts', 'keys'], source.contrasts.map(({ key }) => key)],
    [['course', 'order'], order],
    [['course', 'soundCheck'], soundCheck],
  ];
  for (const [entry, names] of uniqueNames) problems.addRepeats(entry, names);
}

/** Checks a language's content and packs it for the app. The error names every bad entry. */
export function compileLanguage(
  language: LanguageCode,
  source: LanguageSource,
  surroundings: Surroundings,
): Result<PackedLanguage, string[]> {
  const problems = new Problems(language);
  const context: Context = { ...surroundings, language, source, problems, phonesByWord: new Map() };
  readWords(context);
  const packed: PackedLanguage = {
    words: Object.entries(source.words).map(([key, word]) => packWord(key, word)),
    symbols: source.symbols.map((symbol) => packSymbol(context, symbol)),
    tips: packTips(context),
    contrasts: source.contrasts.flatMap((contrast) => packContrast(context, contrast)),
    soundCheck: source.course.soundCheck,
  };
  checkKeys(context, packed);
  return problems.messages.length > 0 ? err(problems.messages) : ok(packed);
}

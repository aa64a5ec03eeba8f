import { isLong, isVowel, type Phone } from '@/scoring';

import { formsOf, occurrencesOf } from './occurrences';
import type { ContrastSource, SymbolSource } from './schema';
import { isSyllabic } from './words';

type Pair<T> = readonly [T, T];

/** One phone may stand against a short run: French ɔ̃ against ɔ n, Japanese bʲ against b i j. */
const LONGEST_RUN = 3;
const DEVOICED = '\u0325';

/** Japanese vowels lose their voice by rule, so that is no difference between two words. */
const soundsOf = (phones: Phone[]): string[] => phones.map(({ ipa }) => ipa.replace(DEVOICED, ''));

/** What is left of each word once their common start and end are taken off. */
function differenceOf(words: Pair<Phone[]>): { start: number; runs: Pair<string[]> } {
  const [a, b] = words.map(soundsOf);
  const shorter = Math.min(a.length, b.length);
  let start = 0;
  while (start < shorter && a[start] === b[start]) start += 1;
  let end = 0;
  while (start + end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end += 1;
  return { start, runs: [a.slice(start, a.length - end), b.slice(start, b.length - end)] };
}

function segmentProblem(words: Pair<Phone[]>, symbols: Pair<SymbolSource>): string | undefined {
  const { start, runs } = differenceOf(words);
  const [shorter, longer] = runs.map((run) => run.length).sort((a, b) => a - b);
  if (longer === 0) return 'the words sound the same';
  if (shorter > 1 || longer > LONGEST_RUN) return 'the words differ in more than one sound';

  const holds = (side: number): boolean =>
    runs[side].length === 0 ||
    formsOf(symbols[side]).length === 0 ||
    occurrencesOf(symbols[side], words[side]).some(
      ({ index, count }) => index < start + runs[side].length && index + count > start,
    );
  if (symbols[0] === symbols[1]) {
    return holds(0) || holds(1) ? undefined : `the words do not differ in ${symbols[0].glyph}`;
  }
  const lacking = [0, 1].find((side) => !holds(side));
  return lacking === undefined
    ? undefined
    : `word ${lacking + 1} does not have ${symbols[lacking].glyph} where the words differ`;
}

function lengthProblem(words: Pair<Phone[]>, symbols: Pair<SymbolSource>): string | undefined {
  const [a, b] = differenceOf(words).runs;
  return a.length === 1 && b.length === 1 && isLong(a[0]) !== isLong(b[0])
    ? segmentProblem(words, symbols)
    : 'the words must differ in the length of one sound';
}

/** Vowels change with the stress (REcord, reCORD), so only the consonants have to agree. */
function stressProblem(words: Pair<Phone[]>): string | undefined {
  const [a, b] = words.map((phones) => ({
    consonants: soundsOf(phones)
      .filter((ipa) => !isVowel(ipa) && ipa !== 'ʔ' && ipa !== 'ɹ')
      .join(),
    stressed: phones.filter(isSyllabic).findIndex(({ stress }) => stress === 'primary'),
  }));
  if (a.consonants !== b.consonants) return 'the words have different consonants';
  return a.stressed === b.stressed ? 'the same syllable is stressed' : undefined;
}

function accentProblem(words: Pair<Phone[]>): string | undefined {
  if (differenceOf(words).runs.flat().length > 0) return 'the words have different sounds';
  // With no particle after it, a fall after the last mora cannot be heard.
  const [a, b] = words.map((phones) =>
    phones.findIndex(({ accent, ipa }, index) => accent && (index < phones.length - 1 || isLong(ipa))),
  );
  return a === b ? 'the words have the same melody' : undefined;
}

const CHECKS = { sound: segmentProblem, length: lengthProblem, stress: stressProblem, accent: accentProblem };

/** Why two words are not a minimal pair of that kind, or undefined when they are. */
export function minimalPairProblem(
  kind: ContrastSource['kind'],
  words: Pair<Phone[]>,
  symbols: Pair<SymbolSource>,
): string | undefined {
  return CHECKS[kind](words, symbols);
}

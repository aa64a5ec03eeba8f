import { err, ok, type Result } from 'neverthrow';

import type { PackedWord } from '@/catalogue/packed';
import {
  isVowel,
  LANGUAGE_NAMES,
  type LanguageCode,
  parseTranscription,
  type Phone,
  phonesOf,
} from '@/scoring';

import type { WordSource } from './schema';
import { isListed, type WordList } from './word-list';

const MARKS = /[ˈˌꜜ‿|]/g;
const SYLLABIC = '\u0329';
const STRESS_LANGUAGES: LanguageCode[] = ['en', 'de'];

export const isSyllabic = ({ ipa }: Phone): boolean => isVowel(ipa) || ipa.endsWith(SYLLABIC);

/** Stricter than the parser, which also takes other dictionaries' notations and phones run together. */
export function readPhones(ipa: string, language: LanguageCode): Result<Phone[], string> {
  const inventory = phonesOf(language);
  const stranger = ipa
    .replace(MARKS, '')
    .split(' ')
    .find((phone) => phone !== '' && !inventory.includes(phone));
  return stranger
    ? err(`"${stranger}" is not in the ${LANGUAGE_NAMES[language]} inventory`)
    : parseTranscription(ipa, language);
}

export function checkProsody(phones: Phone[], language: LanguageCode): Result<Phone[], string> {
  const hasStress = phones.some(({ stress }) => stress);
  if (!STRESS_LANGUAGES.includes(language)) {
    if (hasStress) return err(`${LANGUAGE_NAMES[language]} transcriptions carry no stress marks`);
  } else if (phones.filter(isSyllabic).length === 1) {
    if (hasStress) return err('a word of one syllable takes no stress mark');
  } else if (!phones.some(({ stress }) => stress === 'primary')) {
    return err('a word of two or more syllables needs a stress mark ˈ');
  }
  if (language !== 'ja' && phones.some(({ accent }) => accent))
    return err('only Japanese has the accent mark ꜜ');
  return ok(phones);
}

export function glossProblems(word: WordSource, language: LanguageCode, wordList: WordList): string[] {
  const problems = language !== 'en' && !word.meaning ? ['needs an English "meaning"'] : [];
  if (language !== 'ja') return problems;
  if (!word.reading) return [...problems, 'needs a "reading"'];
  const { headword = word.text, headwordReading = word.reading } = word;
  return isListed(wordList, headword, headwordReading)
    ? problems
    : [...problems, `${headword} (${headwordReading}) is not in the Japanese word list`];
}

export function packWord(key: string, { text, ipa, meaning, reading, speech }: WordSource): PackedWord {
  const optional = [meaning ?? '', reading ?? '', speech === text ? '' : (speech ?? '')];
  return [key, text, ipa, ...optional.slice(0, optional.findLastIndex(Boolean) + 1)] as PackedWord;
}

import { shuffler, sort } from 'd3-array';
import { distance } from 'fastest-levenshtein';

import { catalogueOf, foldText, type Word } from '@/catalogue';
import type { Random } from '@/features/round/round';
import type { LanguageCode } from '@/scoring';

import { keypadOf, keysFor } from './keys';
import { markTranscription } from './mark';

export const READING_QUESTIONS = 10;
export const WRITING_QUESTIONS = 6;
export const OPTION_COUNT = 4;
const LONGEST_TO_WRITE = 8;

export interface ReadingQuestion {
  word: Word;
  /** The word among others that sound nearly like it. */
  options: Word[];
}

const soundsOf = ({ phones }: Word): string[] => phones.map(({ ipa }) => ipa);

/** Single words in their dictionary transcription, each spelling once. */
export function quizWords(language: LanguageCode): Word[] {
  const keypad = keypadOf(language);
  const spellings = new Set<string>();
  return catalogueOf(language).words.filter((word) => {
    const spelling = foldText(word.text);
    if (spellings.has(spelling) || !keysFor(word, keypad)) return false;
    spellings.add(spelling);
    return true;
  });
}

/** Whether one transcription could stand for both: "pain" and "pin", or "cot" and "caught". */
export const soundAlike = (a: Word, b: Word): boolean =>
  markTranscription(a, soundsOf(b)).right || markTranscription(b, soundsOf(a)).right;

/** The nearest words, so that the answer cannot be told without reading every symbol. */
export function optionsFor(word: Word, words: readonly Word[], random: Random): Word[] {
  const shuffle = shuffler(random);
  const target = soundsOf(word).join('');
  const options = [word];
  for (const candidate of sort(shuffle([...words]), (each) => distance(target, soundsOf(each).join('')))) {
    if (options.length === OPTION_COUNT) break;
    if (!options.some((option) => soundAlike(option, candidate))) options.push(candidate);
  }
  return shuffle(options);
}

export function drawReadingQuestions(language: LanguageCode, random: Random): ReadingQuestion[] {
  const words = shuffler(random)(quizWords(language));
  return words.slice(0, READING_QUESTIONS).map((word) => {
    let options: Word[] | undefined;
    return {
      word,
      // Finding all ten sets at once would hold up the first question.
      get options(): Word[] {
        return (options ??= optionsFor(word, words, random));
      },
    };
  });
}

/** Short words first. */
export function drawWritingQuestions(language: LanguageCode, random: Random): { word: Word }[] {
  const words = quizWords(language).filter(({ phones }) => phones.length <= LONGEST_TO_WRITE);
  const drawn = shuffler(random)(words).slice(0, WRITING_QUESTIONS);
  return sort(drawn, ({ phones }) => phones.length).map((word) => ({ word }));
}

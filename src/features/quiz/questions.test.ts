import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { catalogueOf, findWord, foldText } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import {
  drawReadingQuestions,
  drawWritingQuestions,
  OPTION_COUNT,
  optionsFor,
  quizWords,
  READING_QUESTIONS,
  soundAlike,
  WRITING_QUESTIONS,
} from './questions';

const randoms = fc.nat().map((seed) => randomLcg(seed));

describe.each(LANGUAGE_CODES)('%s', (language) => {
  test('a reading question has exactly one option that fits its transcription', () => {
    fc.assert(
      fc.property(randoms, (random) => {
        const questions = drawReadingQuestions(language, random);
        expect(new Set(questions.map(({ word }) => word)).size).toBe(READING_QUESTIONS);
        for (const { word, options } of questions) {
          expect(new Set(options.map(({ text }) => foldText(text))).size).toBe(OPTION_COUNT);
          expect(options.filter((option) => soundAlike(word, option))).toEqual([word]);
        }
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test('a writing round has different words, the short ones first', () => {
    fc.assert(
      fc.property(randoms, (random) => {
        const words = drawWritingQuestions(language, random).map(({ word }) => word);
        const lengths = words.map(({ phones }) => phones.length);
        expect(new Set(words).size).toBe(WRITING_QUESTIONS);
        expect(lengths).toEqual([...lengths].sort((a, b) => a - b));
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test('accepting variants never makes the two words of a drilled contrast one', () => {
    const pairs = catalogueOf(language).contrasts.flatMap(({ kind, pairs }) =>
      ['sound', 'length'].includes(kind) ? pairs : [],
    );
    expect(
      pairs.filter(([a, b]) => soundAlike(a, b)).map((pair) => pair.map(({ text }) => text).join()),
    ).toEqual([]);
  });
});

test('the other options are the nearest words', () => {
  const options = optionsFor(findWord('ship', 'en')!, quizWords('en'), randomLcg(1));
  expect(
    options.every(
      ({ phones }) => phones.length === 3 && phones.filter(({ ipa }) => 'ʃɪp'.includes(ipa)).length >= 2,
    ),
  ).toBe(true);
});

test('words that differ only in accent are never set against each other', () => {
  expect(soundAlike(findWord('雨', 'ja')!, findWord('飴', 'ja')!)).toBe(true);
  expect(soundAlike(findWord('bought', 'en')!, findWord('boat', 'en')!)).toBe(false);
});

test('narrow transcriptions and phrases are not asked', () => {
  const ids = LANGUAGE_CODES.flatMap(quizWords).map(({ id }) => id);
  for (const id of ['en.water-flap', 'de.ei-glottal', 'ja.hito-whispered', 'fr.des-amis'])
    expect(ids).not.toContain(id);
});

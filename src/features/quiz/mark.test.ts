import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findWord } from '@/catalogue';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';

import { isMark, keypadOf, keysFor, MOST_KEYS, press } from './keys';
import { markTranscription } from './mark';
import { quizWords } from './questions';

/** Presses each key in turn, as a learner would. */
const typed = (keys: string[], language: LanguageCode) =>
  keys.reduce<string[]>((written, key) => press(written, key, language) ?? written, []);

const mark = (language: LanguageCode, text: string, keys: string) =>
  markTranscription(findWord(text, language)!, typed(keys.split(' '), language));

const glyphsOf = (language: LanguageCode) =>
  Object.values(keypadOf(language)).flatMap((keys) => keys.map(({ glyph }) => glyph));

test.each<[LanguageCode, string, string]>([
  ['en', 'ship', 'ʃ ɪ p'],
  ['en', 'ship', 'ˈ ʃ ɪ p'],
  ['en', 'chip', 't ʃ ɪ p'],
  ['en', 'hotel', 'h oʊ t ɛ l'],
  ['en', 'hotel', 'h oʊ ˈ t ɛ l'],
  ['en', 'hotel', 'h oʊ t ˈ ɛ l'],
  ['de', 'Zeit', 't s a ɪ t'],
  ['ja', '雨', 'a ꜜ m e'],
  ['ja', '雨', 'a m e'],
  ['ja', '通る', 't o ː ꜜ ɾ ɯ'],
  ['ja', '一気', 'i k ː i'],
])('%s %s is %s', (language, text, keys) => {
  expect(mark(language, text, keys)).toMatchObject({ right: true, isVariant: false, errors: [] });
});

test.each<[LanguageCode, string, string]>([
  ['en', 'caught', 'k ɑ t'],
  ['en', 'paper', 'p eɪ p ə ɹ'],
  ['en', 'below', 'b ə l oʊ'],
  ['fr', 'brun', 'b ʁ ɛ̃'],
  ['fr', 'pâtes', 'p a t'],
  ['fr', 'agneau', 'a n j o'],
  ['fr', 'le', 'l ø'],
  ['de', 'Käse', 'k eː z ə'],
  ['de', 'vier', 'f iː ʁ'],
  ['de', 'Musik', 'm uː ˈ z iː k'],
  ['ja', '世紀', 's e i k i'],
  ['ja', '一気', 'i k k i'],
  ['ja', '通る', 't o ꜜ o ɾ ɯ'],
  ['ja', '乾杯', 'k a m p a i'],
])('%s %s may also be %s', (language, text, keys) => {
  expect(mark(language, text, keys)).toMatchObject({ right: true, isVariant: true });
});

test.each<[LanguageCode, string, string, [number | null, string][]]>([
  ['en', 'ship', 'ʃ i p', [[1, 'i']]],
  ['en', 'ship', 'tʃ ɪ p', [[0, 'tʃ']]],
  ['en', 'ship', 'ʃ ɪ', [[2, '']]],
  ['en', 'ship', 'ʃ ɪ p s', [[null, 's']]],
  ['en', 'saw', 's ɔɪ', [[1, 'ɔɪ']]],
  ['en', 'board', 'b ɑ ɹ d', [[1, 'ɑ']]],
  ['fr', 'pain', 'p œ̃', [[1, 'œ̃']]],
  ['fr', 'plat', 'p l ɑ̃', [[2, 'ɑ̃']]],
  ['de', 'Staat', 'ʃ t a t', [[2, 'a']]],
  ['de', 'Stadt', 'ʃ t aː t', [[2, 'aː']]],
  ['ja', '取る', 't o ː ɾ ɯ', [[1, 'oː']]],
  ['ja', '一気', 'i k i', [[1, 'k']]],
  ['ja', '好き', 's k i', [[1, '']]],
  ['ja', '上げる', 'a ɴ e ɾ ɯ', [[1, 'ɴ']]],
])('%s %s is not %s', (language, text, keys, errors) => {
  const marking = mark(language, text, keys);
  expect(marking.right).toBe(false);
  expect(marking.errors.map(({ phoneIndex, written }) => [phoneIndex, written])).toEqual(errors);
});

test.each<[LanguageCode, string, string, string]>([
  ['en', 'hotel', 'ˈ h oʊ t ɛ l', 'ˈ'],
  ['en', 'ship', 'ʃ ɪ p ˈ', 'ˈ'],
  ['ja', '雨', 'a m e ꜜ', 'ꜜ'],
  ['ja', '飴', 'a ꜜ m e', 'ꜜ'],
])('%s %s has its mark misplaced in %s', (language, text, keys, misplacedMark) => {
  expect(mark(language, text, keys)).toMatchObject({ right: false, errors: [], misplacedMark });
});

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const words = quizWords(language);
  const keypad = keypadOf(language);

  test('every word of the quiz can be written on the keypad, with its stress or accent', () => {
    const unwritable = words.filter((word) => {
      const keys = keysFor(word, keypad)!.flatMap((key, index) => {
        const { lead, accent } = word.phones[index];
        const sound = language === 'ja' ? key.split(/(?=ː)/) : [key];
        return [...(lead.includes('ˈ') ? ['ˈ'] : []), ...sound, ...(accent ? ['ꜜ'] : [])];
      });
      const onKeypad = keys.every((key) => glyphsOf(language).includes(key));
      return !onKeypad || !markTranscription(word, typed(keys, language)).right;
    });
    expect(unwritable.map(({ id }) => id)).toEqual([]);
    expect(words.length).toBeGreaterThan(300);
  });

  test('any run of keys is marked, with no more errors than rewriting it all would take', () => {
    const anyKeys = fc.array(fc.constantFrom(...glyphsOf(language)), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(fc.constantFrom(...words), anyKeys, (word, keys) => {
        const written = typed(keys, language);
        const { right, errors, misplacedMark } = markTranscription(word, written);
        expect(written.length).toBeLessThanOrEqual(MOST_KEYS);
        expect(errors.length).toBeLessThanOrEqual(
          Math.max(word.phones.length, written.filter((key) => !isMark(key)).length),
        );
        expect(right).toBe(errors.length === 0 && !misplacedMark);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('a blank answer is never right', () => {
    expect(words.filter((word) => markTranscription(word, []).right)).toEqual([]);
  });
});

test('the keypad refuses what has no place', () => {
  expect(press([], 'ː', 'ja')).toBeUndefined();
  expect(press(['m'], 'ː', 'ja')).toBeUndefined();
  expect(press(['aː'], 'ː', 'ja')).toBeUndefined();
  expect(press([], 'ꜜ', 'ja')).toBeUndefined();
  expect(press(['ˈ', 'b'], 'ˈ', 'en')).toBeUndefined();
});

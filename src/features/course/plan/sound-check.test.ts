import { expect, test } from 'vitest';

import { catalogueOf, type Word } from '@/catalogue';
import type { Assessment, Fault, LanguageCode } from '@/scoring';

import { type Answer, readCourseRecord } from './record';
import { answerOf, checkWords, findingsOf, skipOf, withAnswer } from './sound-check';
import { assessmentOf } from './testing/simulated-learner';

const NOW = new Date('2027-03-10T12:00:00Z');

/** Runs a whole check, storing and reading the record after each word. Null skips a word. */
function check(language: LanguageCode, say: (word: Word, index: number) => Assessment | null): Answer[] {
  let record = readCourseRecord();
  while (!record.check) {
    const index = record.answers.length;
    const word = checkWords(language, record.answers)[index];
    const said = say(word, index);
    const answer = said ? answerOf(word, said) : skipOf(word);
    record = readCourseRecord(JSON.stringify(withAnswer(record, language, answer, NOW)));
  }
  return record.check.answers;
}

const weakIn = (answers: Answer[]) =>
  findingsOf(answers).flatMap(({ weak, symbol }) => (weak ? symbol.id : []));
const withFaults = (word: Word, faults: Fault[]) => ({ ...assessmentOf(word, []), faults });
const SET_WORDS = catalogueOf('en').soundCheck.length;

test('a clear speaker says only the set words, and every phone of each is counted', () => {
  const answers = check('fr', (word) => assessmentOf(word, []));
  expect(answers.map(({ verdicts }) => verdicts.length)).toEqual(
    catalogueOf('fr').soundCheck.map(({ phones }) => phones.length),
  );
  expect(weakIn(answers)).toEqual([]);
});

test('one slip earns another word, and is then forgiven', () => {
  const answers = check('en', (word, index) => assessmentOf(word, index < SET_WORDS ? ['θ'] : []));
  expect(answers).toHaveLength(SET_WORDS + 1);
  expect(weakIn(answers)).toEqual([]);
});

test('a habit is confirmed, with the sound heard instead', () => {
  const [worst] = findingsOf(check('en', (word) => assessmentOf(word, ['θ'], undefined, 's')));
  expect(worst).toMatchObject({ weak: true, misses: 2, times: 2, mistake: { asked: 'θ', heard: 's' } });
});

test('however much goes wrong, at most three words are added', () => {
  const allWrong = (word: Word) =>
    assessmentOf(
      word,
      word.phones.map(({ ipa }) => ipa),
    );
  expect(check('en', allWrong)).toHaveLength(SET_WORDS + 3);
});

test('a near miss counts only when it is repeated', () => {
  const nearly = (word: Word) => {
    const said = assessmentOf(word, []);
    return {
      ...said,
      phones: said.phones.map((phone) => (phone.ipa === 'θ' ? { ...phone, score: 58 } : phone)),
    };
  };
  expect(weakIn(check('en', nearly))).toEqual(['en.th']);
  expect(weakIn(check('en', (word, index) => (index < SET_WORDS ? nearly(word) : null)))).toEqual([]);
});

test('skipped words accuse no sound', () => {
  expect(findingsOf(check('de', () => null))).toEqual([]);
});

test('the right vowel at the wrong length is a miss', () => {
  const clipped = (word: Word) =>
    withFaults(
      word,
      word.phones.flatMap(({ ipa }, index) => (ipa === 'oː' ? [{ kind: 'too-short', index }] : [])),
    );
  expect(weakIn(check('ja', clipped))).toEqual(['ja.oo']);
});

test('misplaced stress and pitch accent are found too', () => {
  const stressed = (word: Word) => withFaults(word, [{ kind: 'stress', heardIndex: 0 }]);
  const accented = (word: Word) => withFaults(word, [{ kind: 'accent', heardIndex: 0 }]);
  expect(weakIn(check('en', stressed))).toEqual(['en.stress']);
  expect(weakIn(check('de', stressed))).toEqual(['de.stress']);
  expect(weakIn(check('ja', accented))).toEqual(['ja.accent']);
});

import { group } from 'd3-array';

import { catalogueOf, type PhoneticSymbol, symbolById, type Word } from '@/catalogue';
import type { Assessment, LanguageCode } from '@/scoring';
import { mean } from '@/scoring/numbers';

import { mostlyMissed, PHONE_MISSED_BELOW, symbolJudgedBy } from './evidence';
import type { Answer, CourseRecord, Mistake, Verdict } from './record';

const MAX_FOLLOW_UPS = 3;
/** Under this the scorer is sure of a mistake. A nearer miss counts only if it is repeated. */
const SURELY_WRONG_BELOW = 50;

/** What a whole check says of one sound. */
export interface Finding {
  symbol: PhoneticSymbol;
  weak: boolean;
  score: number;
  times: number;
  misses: number;
  mistake?: Mistake;
}

function phoneVerdicts({ languageCode }: Word, { phones, faults }: Assessment): Verdict[] {
  return phones.flatMap(({ ipa, score, heard }, index) => {
    const symbol = symbolJudgedBy(ipa, languageCode);
    if (!symbol) return [];
    const wrongLength = faults.some(
      (fault) => (fault.kind === 'too-short' || fault.kind === 'too-long') && fault.index === index,
    );
    const missed = score < PHONE_MISSED_BELOW || wrongLength;
    const mistake = missed && heard !== undefined ? { asked: ipa, heard } : undefined;
    return { symbolId: symbol.id, score, missed, mistake };
  });
}

/** Stress and pitch accent belong to the word, not to one of its phones. */
function melodyVerdicts({ languageCode, phones }: Word, { pitch, faults }: Assessment): Verdict[] {
  const feature = languageCode === 'ja' ? 'accent' : phones.some((phone) => phone.stress) ? 'stress' : null;
  const symbol = catalogueOf(languageCode).symbols.find((each) => each.examples[0].focus.feature === feature);
  if (!symbol || pitch === null) return [];
  return [{ symbolId: symbol.id, score: pitch, missed: faults.some((fault) => fault.kind === feature) }];
}

export const answerOf = (word: Word, assessment: Assessment): Answer => ({
  wordId: word.id,
  verdicts: [...phoneVerdicts(word, assessment), ...melodyVerdicts(word, assessment)],
});

export const skipOf = (word: Word): Answer => ({ wordId: word.id, verdicts: [] });

function findingOf(symbol: PhoneticSymbol, verdicts: Verdict[]): Finding {
  const missed = verdicts.map((verdict) => verdict.missed);
  const misses = missed.filter(Boolean).length;
  const score = mean(verdicts.map((verdict) => verdict.score));
  return {
    symbol,
    weak: (misses > 1 && mostlyMissed(missed)) || (misses > 0 && score < SURELY_WRONG_BELOW),
    score,
    times: verdicts.length,
    misses,
    mistake: verdicts.find((verdict) => verdict.mistake)?.mistake,
  };
}

const certaintyOf = ({ score }: Finding): number => Math.abs(score - SURELY_WRONG_BELOW);

/** Every sound that was heard, lowest score first. */
export function findingsOf(answers: readonly Answer[]): Finding[] {
  const bySymbol = group(
    answers.flatMap((answer) => answer.verdicts),
    (verdict) => verdict.symbolId,
  );
  return [...bySymbol]
    .map(([symbolId, verdicts]) => findingOf(symbolById(symbolId)!, verdicts))
    .sort((a, b) => a.score - b.score || a.symbol.teachingOrder - b.symbol.teachingOrder);
}

/**
 * The language's set words. Once they are said, a few more follow for sounds that were missed just once,
 * the least certain first, so that a slip is not taken for a habit.
 */
export function checkWords(language: LanguageCode, answers: readonly Answer[]): Word[] {
  const { soundCheck } = catalogueOf(language);
  if (answers.length < soundCheck.length) return soundCheck;
  const doubtful = findingsOf(answers.slice(0, soundCheck.length))
    .filter(({ misses, times }) => misses === 1 && times <= 2)
    .sort((a, b) => certaintyOf(a) - certaintyOf(b))
    .slice(0, MAX_FOLLOW_UPS);
  const words = [...soundCheck];
  for (const { symbol } of doubtful) {
    const unsaid = symbol.examples.find(({ word }) => !words.some(({ text }) => text === word.text));
    if (unsaid) words.push(unsaid.word);
  }
  return words;
}

/** The last answer finishes the check. A session not yet begun is then dropped, to be planned with its findings. */
export function withAnswer(
  record: CourseRecord,
  language: LanguageCode,
  answer: Answer,
  now: Date,
): CourseRecord {
  const answers = [...record.answers, answer];
  if (answers.length < checkWords(language, answers).length) return { ...record, answers };
  return {
    answers: [],
    check: { finishedAt: now.toISOString(), answers },
    session: record.session?.stepsDone ? record.session : null,
  };
}

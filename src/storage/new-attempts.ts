import type { ExampleWord, Word } from '@/catalogue';
import type { Assessment, Tip } from '@/scoring';
import { utcOffsetMinutes } from './local-day';
import type { DrillAttempt, DrillKind, ScoredAttempt } from './schema';

export interface Stamp {
  id: string;
  time: Date;
  scorerVersion: number;
}

export interface ScoredTake {
  assessment: Assessment;
  tips: readonly Tip[];
  /** 16 kHz mono. */
  samples: Float32Array;
}

export interface DrillAnswer {
  kind: DrillKind;
  word: Word;
  /** The contrast's id, or the quiz item's. */
  itemId: string;
  right: boolean;
  /** What the learner chose, typed or was heard to say. */
  answer?: string;
}

type CommonFields = Omit<DrillAttempt, 'kind' | 'itemId' | 'right' | 'answer'>;

const commonFields = ({ id, time }: Stamp, word: Word): CommonFields => ({
  id,
  languageCode: word.languageCode,
  createdAt: time.toISOString(),
  utcOffsetMinutes: utcOffsetMinutes(time),
  wordId: word.id,
  wordText: word.text,
});

export const checkAttempt = (stamp: Stamp, word: Word, { assessment, tips }: ScoredTake): ScoredAttempt => ({
  kind: 'check',
  ...commonFields(stamp, word),
  total: Math.round(assessment.total),
  soundScore: Math.round(assessment.sound),
  lengthScore: Math.round(assessment.length),
  pitchScore: assessment.pitch === null ? null : Math.round(assessment.pitch),
  phones: assessment.phones.map(({ ipa, score, heard, added }) => ({
    ipa,
    score: Math.round(score),
    heard,
    added,
  })),
  faults: [...new Set(assessment.faults.map((fault) => fault.kind))],
  tipIds: tips.map((tip) => tip.id),
  scorerVersion: stamp.scorerVersion,
  recordingUri: null,
});

export const practiceAttempt = (stamp: Stamp, example: ExampleWord, take: ScoredTake): ScoredAttempt => ({
  ...checkAttempt(stamp, example.word, take),
  kind: 'practice',
  exampleWordId: example.id,
  symbolId: example.symbolId,
});

export const drillAttempt = (stamp: Stamp, { kind, word, ...answer }: DrillAnswer): DrillAttempt => ({
  kind,
  ...commonFields(stamp, word),
  ...answer,
});

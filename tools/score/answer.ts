import type { Assessment, PhoneScore, Refusal, Tip } from '@/scoring';

import type { Task } from './task';

/** All that is known of a request once it has been handled. */
export type Outcome =
  { task: Task; assessment: Assessment; tips: Tip[] } | { refusal: Refusal } | { error: string };

export interface ScoredAnswer extends Pick<Assessment, 'total' | 'sound' | 'length' | 'pitch'> {
  phones: Omit<PhoneScore, 'startMs' | 'endMs'>[];
  tips: string[];
}

/** One line of the command's JSON output. */
export type Answer = ScoredAnswer | { rejected: Exclude<Refusal, 'no-signal'> } | { error: string };

export function answerOf(outcome: Outcome): Answer {
  if ('error' in outcome) return outcome;
  if ('refusal' in outcome)
    return { rejected: outcome.refusal === 'no-signal' ? 'too-quiet' : outcome.refusal };
  const { total, sound, length, pitch, phones } = outcome.assessment;
  return {
    total,
    sound,
    length,
    pitch,
    phones: phones.map(({ ipa, score, heard, added, addedBefore }) => ({
      ipa,
      score,
      heard,
      added,
      addedBefore,
    })),
    tips: outcome.tips.map(({ text }) => text),
  };
}

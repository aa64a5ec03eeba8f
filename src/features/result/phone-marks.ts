import { type Assessment, PASS_SCORE } from '@/scoring';
import { scoreTone } from '@/ui/score-tone';

export type Verdict = 'good' | 'close' | 'off';

/** A proofreader's mark on one phone. */
export interface PhoneMark {
  verdict: Verdict;
  /** Written under the phone: the sound heard instead, or a word on what was amiss. */
  note?: string;
  /** The phone that the note names. */
  named?: string;
}

/** What was heard in another word says nothing about the learner's mouth. */
export const isOtherWord = ({ faults }: Assessment): boolean =>
  faults.some(({ kind }) => kind === 'other-word');

function noteOn(assessment: Assessment, index: number): Omit<PhoneMark, 'verdict'> | null {
  const { heard, added, addedBefore } = assessment.phones[index];
  if (isOtherWord(assessment)) return null;
  for (const fault of assessment.faults) {
    if (fault.kind === 'too-short' && fault.index === index) return { note: 'too short' };
    if (fault.kind === 'too-long' && fault.index === index) return { note: 'too long' };
  }
  if (heard === '') return { note: 'missing' };
  if (heard) return { note: `/${heard}/`, named: heard };
  const extra = added ?? addedBefore;
  return extra ? { note: `+ ${extra}`, named: extra } : null;
}

export function markPhone(assessment: Assessment, index: number): PhoneMark {
  const { score, heard } = assessment.phones[index];
  const note = noteOn(assessment, index);
  if (heard !== undefined || scoreTone(score) === 'rubric') return { verdict: 'off', ...note };
  // The right sound at the wrong length, or with another beside it, earns no tick.
  return { verdict: note || score < PASS_SCORE ? 'close' : 'good', ...note };
}

/** The most important mistake where the sound heard instead is known. */
export function firstSubstitution(assessment: Assessment): number | null {
  if (isOtherWord(assessment)) return null;
  for (const fault of assessment.faults) {
    if ('index' in fault && assessment.phones[fault.index].heard) return fault.index;
  }
  return null;
}

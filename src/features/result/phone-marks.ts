import { type Assessment, PASS_SCORE } from '@/scoring';

export type Verdict = 'good' | 'close' | 'off';

const CLOSE_FROM = 50;

/** A proofreader's mark on one phone. */
export interface PhoneMark {
  verdict: Verdict;
  /** Written under the phone: the sound heard instead, or a word on what was amiss. */
  note?: string;
}

export function markPhone({ phones, faults }: Assessment, index: number): PhoneMark {
  const { score, heard, added, addedBefore } = phones[index];
  if (heard !== undefined) return { verdict: 'off', note: heard === '' ? 'missing' : `/${heard}/` };

  const verdict = score >= PASS_SCORE ? 'good' : score >= CLOSE_FROM ? 'close' : 'off';
  const has = (kind: string): boolean =>
    faults.some((fault) => fault.kind === kind && 'index' in fault && fault.index === index);
  const extra = added ?? addedBefore;
  const note = has('too-short') ? 'short' : has('too-long') ? 'long' : extra && `+ ${extra}`;
  // The right sound at the wrong length, or with another beside it, earns no tick.
  return note ? { verdict: verdict === 'good' ? 'close' : verdict, note } : { verdict };
}

/** The most important mistake where the sound heard instead is known. */
export function firstSubstitution({ phones, faults }: Assessment): number | null {
  if (faults.some(({ kind }) => kind === 'other-word')) return null;
  for (const fault of faults) {
    if ('index' in fault && phones[fault.index].heard) return fault.index;
  }
  return null;
}

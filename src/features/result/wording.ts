import { nameOfPhone, spokenTip } from '@/catalogue';
import { PASS_SCORE, PRAISE_SCORE } from '@/scoring';

import type { Outcome } from './outcome';
import { markPhone } from './phone-marks';

export function verdictOf(total: number): string {
  if (total >= PRAISE_SCORE) return 'Excellent';
  return total >= PASS_SCORE ? 'Clear' : 'Not yet';
}

export function describeChange(total: number, previousTotal: number | null): string {
  if (previousTotal === null) return 'First try at this word';
  if (total === previousTotal) return 'Same as your last try';
  return `${total > previousTotal ? 'Up' : 'Down'} ${Math.abs(total - previousTotal)} since your last try`;
}

/** A phone's mark in words, since screen readers cannot read IPA. */
export function describePhone({ assessment, word }: Outcome, index: number): string {
  const { ipa, score, heard } = assessment.phones[index];
  const { verdict, note, named } = markPhone(assessment, index);
  const name = (phone: string): string => nameOfPhone(phone, word.languageCode);
  const remark = named ? `${heard ? 'sounded closer to' : 'with an added'} ${name(named)}` : note;
  return [`${name(ipa)}: ${verdict}`, score, remark].filter((part) => part !== undefined).join(', ');
}

export function announcementOf({ assessment, tips, word }: Omit<Outcome, 'samples'>): string {
  const advice = tips.map(({ text }) => spokenTip(text, word.languageCode));
  return [`Score ${assessment.total} out of 100.`, ...advice].join(' ');
}

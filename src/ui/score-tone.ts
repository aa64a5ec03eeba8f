export type ScoreTone = 'good' | 'close' | 'rubric';

const GOOD_FROM = 85;
const CLOSE_FROM = 50;

export function scoreTone(score: number): ScoreTone {
  if (score >= GOOD_FROM) return 'good';
  return score >= CLOSE_FROM ? 'close' : 'rubric';
}

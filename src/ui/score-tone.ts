import { PRAISE_SCORE } from '@/scoring';

export type ScoreTone = 'good' | 'close' | 'rubric';

const CLOSE_FROM = 50;

export function scoreTone(score: number): ScoreTone {
  if (score >= PRAISE_SCORE) return 'good';
  return score >= CLOSE_FROM ? 'close' : 'rubric';
}

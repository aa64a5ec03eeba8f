import { clamp } from '../numbers';

/** A take at or above this is acceptable; from PRAISE_SCORE it is praised. */
export const PASS_SCORE = 70;
export const PRAISE_SCORE = 85;

/** Even odds is the pass mark, and a score falls under 50 when a mistake is some five times likelier than none. */
const SCORE_BY_DOUBT = [
  [-10, 100],
  [-5, 98],
  [-3, 94],
  [-2, 88],
  [-1, 80],
  [0, 69.5],
  [1.5, 50],
  [4, 28],
  [8, 10],
  [14, 0],
];

/** From the log odds of a mistake to 0–100. */
export function scoreOf(doubt: number): number {
  const within = clamp(doubt, SCORE_BY_DOUBT[0][0], SCORE_BY_DOUBT[SCORE_BY_DOUBT.length - 1][0]);
  const upper = Math.max(
    1,
    SCORE_BY_DOUBT.findIndex(([limit]) => limit >= within),
  );
  const [[x0, y0], [x1, y1]] = [SCORE_BY_DOUBT[upper - 1], SCORE_BY_DOUBT[upper]];
  return y0 + ((within - x0) / (x1 - x0)) * (y1 - y0);
}

export const passes = (score: number): boolean => Math.round(score) >= PASS_SCORE;

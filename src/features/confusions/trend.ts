import type { Confusion } from '@/storage';

export type Trend = 'too-early' | 'gone' | 'shrinking' | 'steady' | 'growing';

/** With fewer earlier tries than this, there is nothing to compare with. */
const MIN_EARLIER_TRIES = 5;
/** A change in the rate of less than this could be chance. */
const REAL_CHANGE = 0.15;
/** A mistake made once is a slip. */
const MIN_COUNT = 2;
const SHOWN = 5;

const rateOf = ({ count, opportunities }: Confusion['recent']): number => count / Math.max(1, opportunities);

export function trendOf({ recent, earlier }: Confusion): Trend {
  if (recent.count === 0) return 'gone';
  if (earlier.opportunities < MIN_EARLIER_TRIES) return 'too-early';
  const change = rateOf(recent) - rateOf(earlier);
  if (Math.abs(change) < REAL_CHANGE) return 'steady';
  return change < 0 ? 'shrinking' : 'growing';
}

/** The habits among a learner's confusions, which come most frequent first. */
export const habitsOf = (confusions: readonly Confusion[]): Confusion[] =>
  confusions.filter(({ recent, earlier }) => recent.count + earlier.count >= MIN_COUNT).slice(0, SHOWN);

import type { Tally } from '@/storage';

/** How the latest answers went: "8 of 10". */
export const recentRecord = ({ recent }: Tally): string =>
  `${recent.filter(Boolean).length} of ${recent.length}`;

/** The same from 0 to 100. */
export const recentScore = ({ recent }: Tally): number =>
  (100 * recent.filter(Boolean).length) / recent.length;

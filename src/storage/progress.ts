import type { Store } from 'tinybase';
import { LANGUAGE_CODES } from '@/scoring';
import { tableOf } from './mirror';
import type { Totals } from './statistics/slots';

/** `share` runs from 0 to 1. */
export type OnProgress = (share: number) => void;

/** One of the totals over all languages: the size of a long job, or the space in use. */
export const sumOfTotals = (store: Store, field: keyof Totals): number =>
  LANGUAGE_CODES.reduce(
    (sum, language) => sum + Number(store.getCell(tableOf(language, 'totals'), 'all', field) ?? 0),
    0,
  );

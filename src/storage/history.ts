import type { Database } from '@/device/database/types';
import type { LanguageCode } from '@/scoring';
import { parseEntry, type Slot } from './draft';
import { inside, keyOf, type Log, logFolder } from './keys';
import { type Attempt, attemptSchema, type ScoredAttempt, scoredAttemptSchema } from './schema';

const HISTORY_PAGE_SIZE = 20;

export interface HistoryQuery {
  language: LanguageCode;
  log: Log;
  /** A position; the page holds what is older. */
  before?: string;
}

export interface HistoryPage {
  /** Newest first. */
  attempts: Attempt[];
  hasOlder: boolean;
}

export const attemptSlot = (attempt: Attempt): Slot<Attempt> => ({
  key: keyOf(attempt),
  schema: attemptSchema,
});

export const takeSlot = (language: LanguageCode, position: string): Slot<ScoredAttempt> => ({
  key: logFolder(language, 'takes') + position,
  schema: scoredAttemptSchema,
});

export async function readPage(
  database: Database,
  { language, log, before }: HistoryQuery,
  size = HISTORY_PAGE_SIZE,
): Promise<HistoryPage> {
  const { from, to } = inside(logFolder(language, log));
  const range = { from, to: before === undefined ? to : from + before };
  const entries = await database.scan({ ...range, reverse: true, limit: size + 1 });
  return {
    attempts: entries.slice(0, size).map((entry) => parseEntry(entry, attemptSchema)),
    hasOlder: entries.length > size,
  };
}

import { ok, safeTry } from 'neverthrow';
import { LANGUAGE_CODES } from '@/scoring';
import type { Connection, StorageResult } from '../connection';
import { parseEntry } from '../draft';
import { inside, justAfter, keyOf, logFolder, LOGS } from '../keys';
import { type OnProgress, sumOfTotals } from '../progress';
import { type Attempt, attemptSchema } from '../schema';

const PAGE_SIZE = 200;

/** Visits every attempt a page at a time, oldest first in each log. Saving can go on between pages. */
export function walkAttempts(
  connection: Connection,
  visit: (page: Attempt[]) => Promise<void> | void,
  onProgress?: OnProgress,
): StorageResult<void> {
  return safeTry(async function* () {
    const total = sumOfTotals(connection.store, 'entries');
    let done = 0;
    for (const folder of LANGUAGE_CODES.flatMap((code) => LOGS.map((log) => logFolder(code, log)))) {
      const range = { ...inside(folder), limit: PAGE_SIZE };
      for (;;) {
        const page = yield* connection.run(async ({ database }) => {
          const attempts = (await database.scan(range)).map((entry) => parseEntry(entry, attemptSchema));
          if (attempts.length > 0) await visit(attempts);
          return attempts;
        });
        if (page.length === 0) break;
        range.from = justAfter(keyOf(page[page.length - 1]));
        done += page.length;
        onProgress?.(Math.min(1, done / total));
      }
    }
    return ok();
  });
}

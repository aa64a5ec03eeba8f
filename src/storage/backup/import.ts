import { ok, type ResultAsync, safeTry } from 'neverthrow';
import type { IncomingDocument } from '@/device/documents/types';
import { addAttempts } from '../attempts';
import { chosenSettings, FAVOURITE, SETTING } from '../preferences';
import { type OnProgress, sumOfTotals } from '../progress';
import type { PracticeStorage } from '../storage';
import type { ImportFailure } from './format';
import { readBackup } from './read';

/** What the import added; all zero when everything was already here. */
export interface ImportSummary {
  attempts: number;
  favourites: number;
  recordings: number;
  /** The file has recordings, but "Keep my recordings" is off. */
  recordingsLeftOut: boolean;
}

/** The check's part of the progress bar. */
const CHECK_SHARE = 0.3;

/** Lets the screen draw. */
const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/**
 * Checks the whole file, and only then merges it. Nothing here is replaced: the file adds the attempts and
 * favourites that are missing, and the settings that were never changed. So if storage fills up on the way,
 * importing again carries on.
 */
export function importBackup(
  storage: PracticeStorage,
  document: IncomingDocument,
  onProgress?: OnProgress,
): ResultAsync<ImportSummary, ImportFailure> {
  const { connection, store } = storage;
  return safeTry<ImportSummary, ImportFailure>(async function* () {
    for await (const checked of readBackup(document)) {
      const [, share] = yield* checked;
      onProgress?.(share * CHECK_SHARE);
      await breathe();
    }

    yield* storage.start();
    connection.requestPersistence();
    const favouritesBefore = store.getRowCount(FAVOURITE);
    const recordingsBefore = sumOfTotals(store, 'recordings');
    let attempts = 0;
    let recordingsLeftOut = false;
    for await (const checked of readBackup(document)) {
      const [part, share] = yield* checked;
      storage.updateSettings({ ...part.settings, ...chosenSettings(store.getTable(SETTING)) });
      for (const { symbolId, addedAt } of part.favourites) storage.setFavourite(symbolId, true, addedAt);

      const { keepRecordings } = storage.settings();
      recordingsLeftOut ||= !keepRecordings && part.attempts.some(({ wav }) => wav !== null);
      const additions = keepRecordings
        ? part.attempts
        : part.attempts.map((each) => ({ ...each, wav: null }));
      attempts += yield* connection.run((draft) => addAttempts(draft, connection.files, additions));
      onProgress?.(CHECK_SHARE + share * (1 - CHECK_SHARE));
    }
    // Lets go of the years of daily totals that passed through memory.
    yield* connection.reload();

    return ok({
      attempts,
      favourites: store.getRowCount(FAVOURITE) - favouritesBefore,
      recordings: sumOfTotals(store, 'recordings') - recordingsBefore,
      recordingsLeftOut,
    });
  });
}

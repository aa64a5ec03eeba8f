import { z } from 'zod';
import type { Database, Entry } from '@/device/database/types';
import type { RecordingFiles } from '@/device/recordings/types';
import { LANGUAGE_CODES } from '@/scoring';
import { readAudio } from './attempts';
import { FORMAT } from './connection';
import { Draft, type Slot, tryParse } from './draft';
import { StorageError } from './failure';
import { cacheFolder, inside, justAfter, keyOf, logFolder, LOGS, REPAIRING_KEY } from './keys';
import { PREFERENCE_TABLES, preferenceSchema } from './preferences';
import type { OnProgress } from './progress';
import { LOOSE_FILES, RecordingChanges } from './recordings';
import { type Attempt, attemptSchema, FORMAT_VERSION, isScored } from './schema';
import { countIn } from './statistics/counting';

const PAGE_SIZE = 500;
const anySlot = (key: string): Slot<unknown> => ({ key, schema: z.unknown() });

/** Nothing is thrown away: an unreadable entry moves to a folder that the app never reads. */
function setAside(draft: Draft, [key, text]: Entry): void {
  draft.write(anySlot(`damaged/${key}`), text);
  draft.write(anySlot(key), null);
}

async function begin(database: Database): Promise<void> {
  const draft = new Draft(database);
  for (const slot of [FORMAT, LOOSE_FILES]) {
    for (const entry of await database.get([slot.key])) {
      const value = tryParse<unknown>(entry[1], slot.schema);
      if (value === undefined) setAside(draft, entry);
      if (slot === FORMAT && Number(value) > FORMAT_VERSION) {
        throw new StorageError('newer', 'Only a later release can repair this data.');
      }
    }
  }
  for (const table of PREFERENCE_TABLES) {
    for (const entry of await database.scan(inside(`${table}/`))) {
      if (!tryParse(entry[1], preferenceSchema(entry[0]))) setAside(draft, entry);
    }
  }
  for (const language of LANGUAGE_CODES) draft.clear(cacheFolder(language));
  // Until this goes, loading fails, so half-counted statistics are never shown.
  draft.write(anySlot(REPAIRING_KEY), true);
  await draft.commit();
}

async function recount(database: Database, files: RecordingFiles, entries: Entry[]): Promise<void> {
  const draft = new Draft(database);
  const recordings = new RecordingChanges(draft, files);
  const attempts: Attempt[] = [];
  for (const entry of entries) {
    const attempt = tryParse(entry[1], attemptSchema);
    if (!attempt || keyOf(attempt) !== entry[0]) {
      setAside(draft, entry);
      continue;
    }
    attempts.push(attempt);
    if (isScored(attempt) && attempt.recordingUri !== null) {
      await recordings.link(attempt, (await readAudio(files, attempt))?.length ?? null);
    }
  }
  await countIn(draft, attempts);
  await recordings.commit();
}

export async function repair(
  database: Database,
  files: RecordingFiles,
  onProgress?: OnProgress,
): Promise<void> {
  await begin(database);
  const folders = LANGUAGE_CODES.flatMap((language) => LOGS.map((log) => logFolder(language, log)));
  for (const [index, folder] of folders.entries()) {
    const range = { ...inside(folder), limit: PAGE_SIZE };
    for (let page = await database.scan(range); page.length > 0;) {
      await recount(database, files, page);
      page = await database.scan({ ...range, from: justAfter(page[page.length - 1][0]) });
    }
    onProgress?.((index + 1) / folders.length);
  }
  await database.commit({ cleared: [], rows: new Map([[REPAIRING_KEY, null]]) });
}

import type { RecordingFiles } from '@/device/recordings/types';
import type { LanguageCode } from '@/scoring';
import { type Draft, parseEntry } from './draft';
import { attemptSlot, takeSlot } from './history';
import { inside, keyOf } from './keys';
import { RecordingChanges, recordingNameOf, shelfFolder, shelfSchema } from './recordings';
import { type Attempt, isScored, type ScoredAttempt } from './schema';
import { countIn, countOut } from './statistics/counting';
import { readMark } from './statistics/ledger';
import { ledgerSlot } from './statistics/slots';

// Each function here is one atomic change to the attempts, their statistics and their recordings.

export interface AttemptWithAudio {
  attempt: Attempt;
  wav: Uint8Array | null;
}

const SHELVES_PER_STEP = 10;

export const readAudio = async (files: RecordingFiles, attempt: Attempt): Promise<Uint8Array | null> =>
  isScored(attempt) && attempt.recordingUri !== null ? files.read(recordingNameOf(attempt)) : null;

/** Returns how many were new. One that is already stored only gains its audio, if it had none. */
export async function addAttempts(
  draft: Draft,
  files: RecordingFiles,
  additions: readonly AttemptWithAudio[],
): Promise<number> {
  const recordings = new RecordingChanges(draft, files);
  const added: Attempt[] = [];
  await draft.prefetch(additions.map(({ attempt }) => keyOf(attempt)));

  for (const { attempt, wav } of additions) {
    let stored = await draft.read(attemptSlot(attempt));
    if (stored === null) {
      stored = isScored(attempt) ? { ...attempt, recordingUri: null } : attempt;
      draft.write(attemptSlot(attempt), stored);
      added.push(stored);
    }
    if (wav && isScored(stored) && stored.recordingUri === null) await recordings.attach(stored, wav);
  }
  await countIn(draft, added);
  await recordings.commit();
  return added.length;
}

/** Returns all that is needed to put it back, or null if it was already gone. */
export async function removeAttempt(
  draft: Draft,
  files: RecordingFiles,
  attempt: Attempt,
): Promise<AttemptWithAudio | null> {
  const stored = await draft.read(attemptSlot(attempt));
  if (stored === null) return null;
  const wav = await readAudio(files, stored);
  const recordings = new RecordingChanges(draft, files);
  if (isScored(stored)) await recordings.detach(stored);
  draft.write(attemptSlot(stored), null);
  await countOut(draft, stored);
  await recordings.commit();
  return { attempt: stored, wav };
}

export async function removeLanguages(
  draft: Draft,
  files: RecordingFiles,
  languages: readonly LanguageCode[],
): Promise<void> {
  const recordings = new RecordingChanges(draft, files);
  for (const language of languages) {
    draft.clear(`${language}/`);
    recordings.releaseLanguage(language);
  }
  await recordings.commit();
}

/** Removes the recordings of a few words and keeps their scores. Returns how many; 0 when none is left. */
export async function removeSomeRecordings(
  draft: Draft,
  files: RecordingFiles,
  language: LanguageCode,
): Promise<number> {
  const recordings = new RecordingChanges(draft, files);
  const shelves = await draft.database.scan({ ...inside(shelfFolder(language)), limit: SHELVES_PER_STEP });
  const slots = shelves
    .flatMap((entry) => Object.keys(parseEntry(entry, shelfSchema)))
    .map((position) => takeSlot(language, position));
  await draft.prefetch(slots.map((slot) => slot.key));

  let removed = 0;
  for (const slot of slots) {
    const attempt = await draft.read(slot);
    if (!attempt?.recordingUri) continue;
    await recordings.detach(attempt);
    removed++;
  }
  await recordings.commit();
  return removed;
}

export async function lastAttemptAt(
  draft: Draft,
  language: LanguageCode,
  wordId: string,
): Promise<ScoredAttempt | null> {
  const ledger = await draft.read(ledgerSlot(language, `word/${wordId}`));
  return ledger && draft.read(takeSlot(language, readMark(ledger.recent[0]).position));
}

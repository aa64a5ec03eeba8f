import { z } from 'zod';
import type { Database } from '@/device/database/types';
import type { RecordingFiles } from '@/device/recordings/types';
import type { LanguageCode } from '@/scoring';
import { Draft, type Slot } from './draft';
import { takeSlot } from './history';
import { cacheFolder, positionOf } from './keys';
import { countSchema, type ScoredAttempt } from './schema';
import { updateTotals } from './statistics/slots';

export const RECORDINGS_PER_WORD = 20;

/** A word's recordings: the position of each one's attempt, and its size in bytes. */
export const shelfSchema = z.record(z.string(), countSchema);
export const shelfFolder = (language: LanguageCode): string => `${cacheFolder(language)}recordings/`;

const shelfSlot = ({ languageCode, wordId }: ScoredAttempt): Slot<Record<string, number>> => ({
  key: shelfFolder(languageCode) + wordId,
  schema: shelfSchema,
});

/**
 * Files that may exist with no attempt linking to them. A file is listed here before it is written and
 * until it is removed, so whenever the app is killed, the next start knows what to clear with no search.
 */
export const LOOSE_FILES: Slot<string[]> = {
  key: 'loose-files',
  schema: z.array(z.string().regex(/^[a-z]+\/([\w-]+\.wav)?$/)),
};

export const recordingNameOf = (attempt: ScoredAttempt): string =>
  `${attempt.languageCode}/${attempt.createdAt.replace(/\W/g, '')}-${attempt.id}.wav`;

export async function removeLooseFiles(database: Database, files: RecordingFiles): Promise<void> {
  for (const name of (await new Draft(database).read(LOOSE_FILES)) ?? []) await files.remove(name);
}

/** Changes to recordings that stand or fall with a draft. */
export class RecordingChanges {
  private readonly written = new Map<string, Uint8Array>();
  private readonly released: string[] = [];

  constructor(
    private readonly draft: Draft,
    private readonly files: RecordingFiles,
  ) {}

  /** Gives a stored attempt its audio, and prunes its word's oldest. */
  async attach(attempt: ScoredAttempt, wav: Uint8Array): Promise<void> {
    this.written.set(recordingNameOf(attempt), wav);
    const positions = await this.link(attempt, wav.length);
    for (const position of positions.sort().slice(0, -RECORDINGS_PER_WORD)) {
      const oldest = await this.draft.read(takeSlot(attempt.languageCode, position));
      if (oldest) await this.detach(oldest);
    }
  }

  /** Removes both the file and the link. */
  async detach(attempt: ScoredAttempt): Promise<void> {
    if (attempt.recordingUri === null) return;
    await this.link(attempt, null);
    const name = recordingNameOf(attempt);
    if (!this.written.delete(name)) this.released.push(name);
  }

  releaseLanguage(language: LanguageCode): void {
    this.released.push(`${language}/`);
  }

  /** Notes that the attempt has a file of this size, or none. Returns the positions on its word's shelf. */
  async link(attempt: ScoredAttempt, bytes: number | null): Promise<string[]> {
    const position = positionOf(attempt);
    const slot = shelfSlot(attempt);
    const before = (await this.draft.read(slot)) ?? {};
    const shelf = { ...before };
    if (bytes === null) delete shelf[position];
    else shelf[position] = bytes;
    const positions = Object.keys(shelf);

    this.draft.write(slot, positions.length === 0 ? null : shelf);
    this.draft.write(takeSlot(attempt.languageCode, position), {
      ...attempt,
      recordingUri: bytes === null ? null : recordingNameOf(attempt),
    });
    await updateTotals(this.draft, attempt.languageCode, (totals) => {
      totals.recordings += positions.length - Object.keys(before).length;
      totals.recordingBytes += (bytes ?? 0) - (before[position] ?? 0);
    });
    return positions;
  }

  /** Commits the draft, with new files written before it and old ones removed after it. */
  async commit(): Promise<void> {
    const { draft, files, written, released } = this;
    if (written.size + released.length === 0) return draft.commit();

    await removeLooseFiles(draft.database, files);
    try {
      if (written.size > 0) {
        const intent = new Draft(draft.database);
        intent.write(LOOSE_FILES, [...written.keys()]);
        await intent.commit();
      }
      for (const [name, wav] of written) await files.write(name, wav);
      draft.write(LOOSE_FILES, released);
      await draft.commit();
    } finally {
      // What cannot be removed now stays listed for the next change or start.
      await removeLooseFiles(draft.database, files).catch(() => undefined);
    }
  }
}

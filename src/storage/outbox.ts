import { addAttempts, type AttemptWithAudio } from './attempts';
import type { Connection, StorageResult } from './connection';
import { NOTICE } from './notice';
import type { Attempt } from './schema';

export const RETRY_INTERVAL_MS = 15_000;

/** Holds what could not be saved, and keeps trying until it is. */
export class Outbox {
  private readonly attempts = new Set<Attempt>();
  private savesUnderWay = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly connection: Connection) {
    connection.host.guardClosing?.(
      () => this.savesUnderWay > 0 || connection.store.hasValue(NOTICE.saveFailure),
    );
  }

  private get isEmpty(): boolean {
    return this.attempts.size === 0 && !this.connection.preferences.hasUnsaved;
  }

  /** Saves with the audio; failing that, without it; failing that, later. */
  save(addition: AttemptWithAudio): StorageResult<void> {
    return this.counted(this.saveNow(addition));
  }

  /** Until it ends, closing the app would lose something. */
  private counted(saving: StorageResult<void>): StorageResult<void> {
    this.savesUnderWay++;
    void saving.then(() => this.savesUnderWay--);
    return saving;
  }

  private saveNow({ attempt, wav }: AttemptWithAudio): StorageResult<void> {
    const { connection } = this;
    const saveWithoutAudio = (): StorageResult<void> => {
      this.attempts.add(attempt);
      return this.flush();
    };
    if (wav === null) return saveWithoutAudio();
    return connection
      .run(async (draft) => {
        await addAttempts(draft, connection.files, [{ attempt, wav }]);
        connection.store.delValue(NOTICE.audioFailure);
        if (!this.isEmpty) void this.flush();
      })
      .orElse(({ kind }) => {
        connection.store.setValue(NOTICE.audioFailure, kind);
        return saveWithoutAudio();
      });
  }

  flush(): StorageResult<void> {
    const isNeeded = !this.isEmpty;
    const flushing = this.flushNow();
    return isNeeded ? this.counted(flushing) : flushing;
  }

  private flushNow(): StorageResult<void> {
    const { connection, attempts } = this;
    return connection
      .run(async (draft) => {
        await connection.preferences.save(draft.database);
        const waiting = [...attempts];
        await addAttempts(
          draft,
          connection.files,
          waiting.map((attempt) => ({ attempt, wav: null })),
        );
        for (const attempt of waiting) attempts.delete(attempt);
        this.stopRetrying();
        connection.store.delValue(NOTICE.saveFailure).delValue(NOTICE.unsavedAttempts);
      })
      .orTee(({ kind }) => {
        if (this.isEmpty) return;
        connection.store.setPartialValues({
          [NOTICE.saveFailure]: kind,
          [NOTICE.unsavedAttempts]: attempts.size,
        });
        this.stopRetrying();
        this.timer = setTimeout(() => void this.flush(), RETRY_INTERVAL_MS);
      });
  }

  discard(matches: (attempt: Attempt) => boolean): void {
    for (const attempt of this.attempts) if (matches(attempt)) this.attempts.delete(attempt);
  }

  stopRetrying(): void {
    clearTimeout(this.timer);
  }
}

import { errAsync, ok, okAsync, safeTry } from 'neverthrow';
import type { Store } from 'tinybase';
import { z } from 'zod';
import type { ExampleWord, Word } from '@/catalogue';
import type { DatabaseHost } from '@/device/database/types';
import type { RecordingFiles } from '@/device/recordings/types';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import {
  type AttemptWithAudio,
  lastAttemptAt,
  readAudio,
  removeAttempt,
  removeLanguages,
  removeSomeRecordings,
} from './attempts';
import { Connection, type StorageResult } from './connection';
import { type HistoryPage, type HistoryQuery, readPage } from './history';
import { loadedFlag, mirrorLanguage } from './mirror';
import {
  checkAttempt,
  type DrillAnswer,
  drillAttempt,
  practiceAttempt,
  type ScoredTake,
  type Stamp,
} from './new-attempts';
import { NOTICE } from './notice';
import { Outbox } from './outbox';
import { COURSE, FAVOURITE, SETTING, settingsOf } from './preferences';
import { type OnProgress, sumOfTotals } from './progress';
import { repair } from './repair';
import { type Attempt, attemptSchema, type ScoredAttempt, type Settings, settingsSchema } from './schema';
import { decodeRecording, encodeRecording, isRecording } from './wav';

export interface StorageDependencies {
  host: DatabaseHost;
  files: RecordingFiles;
  now: () => Date;
  newId: () => string;
  scorerVersion: number;
}

export interface SavedTake {
  attempt: ScoredAttempt;
  /** The try at this word before it. */
  previous: ScoredAttempt | null;
}

/** Everything that the app keeps. Screens read it through the hooks, and change it through these methods. */
export class PracticeStorage {
  readonly connection: Connection;
  readonly store: Store;
  private readonly outbox: Outbox;

  constructor(private readonly dependencies: StorageDependencies) {
    this.connection = new Connection(dependencies.host, dependencies.files, () => void this.outbox.flush());
    this.store = this.connection.store;
    this.outbox = new Outbox(this.connection);
  }

  /** Loads what the first screen needs and saves whatever is waiting. Call it again to retry a failure. */
  start = (): StorageResult<void> => this.outbox.flush();

  stop(): StorageResult<void> {
    return this.connection.close().andTee(() => this.outbox.stopRetrying());
  }

  settings = (): Settings => settingsOf(this.store.getTable(SETTING));

  updateSettings(changes: Partial<Settings>): void {
    for (const [name, value] of Object.entries(settingsSchema.partial().parse(changes))) {
      this.store.setCell(SETTING, name, 'value', value);
    }
  }

  setFavourite(symbolId: string, favourite: boolean, addedAt = this.dependencies.now().toISOString()): void {
    if (!favourite) this.store.delRow(FAVOURITE, symbolId);
    else if (!this.store.hasRow(FAVOURITE, symbolId)) {
      this.store.setRow(FAVOURITE, symbolId, { symbolId, addedAt });
    }
  }

  setCourseRecord(language: LanguageCode, json: string): void {
    this.store.setCell(COURSE, language, 'json', json);
  }

  loadLanguage(language: LanguageCode): StorageResult<void> {
    return this.connection.run(async ({ database }) => {
      if (!this.store.getValue(loadedFlag(language))) await mirrorLanguage(this.store, database, language);
    });
  }

  readHistory = (query: HistoryQuery): StorageResult<HistoryPage> =>
    this.connection.run(({ database }) => readPage(database, query));

  lastAttemptAt = (word: Pick<Word, 'id' | 'languageCode'>): StorageResult<ScoredAttempt | null> =>
    this.connection.run((draft) => lastAttemptAt(draft, word.languageCode, word.id));

  /** 16 kHz samples, or null if the recording is gone. */
  readRecording = (attempt: Attempt): StorageResult<Float32Array | null> =>
    this.connection
      .run(() => readAudio(this.connection.files, attempt))
      .map((wav) => (wav && isRecording(wav) ? decodeRecording(wav) : null));

  savePractice = (example: ExampleWord, take: ScoredTake): StorageResult<SavedTake> =>
    this.saveTake(practiceAttempt(this.stamp(), example, take), take.samples);

  saveCheck = (word: Word, take: ScoredTake): StorageResult<SavedTake> =>
    this.saveTake(checkAttempt(this.stamp(), word, take), take.samples);

  saveDrill = (answer: DrillAnswer): StorageResult<void> =>
    this.save({ attempt: drillAttempt(this.stamp(), answer), wav: null });

  /** The file goes at once. Passing the result to `save` undoes the deletion, audio and all. */
  deleteAttempt = (attempt: Attempt): StorageResult<AttemptWithAudio | null> =>
    this.connection.run((draft) => removeAttempt(draft, this.connection.files, attempt));

  save({ attempt, wav }: AttemptWithAudio): StorageResult<void> {
    // What could not be read back is never written.
    const { data, error } = attemptSchema.safeParse(attempt);
    if (error) return errAsync({ kind: 'unavailable', detail: z.prettifyError(error) });
    this.connection.requestPersistence();
    return this.outbox.save({ attempt: data, wav: this.settings().keepRecordings ? wav : null });
  }

  /** Deletes attempts of every kind, recordings and statistics. Favourites stay. */
  reset(languages: readonly LanguageCode[]): StorageResult<void> {
    return this.connection.run(async (draft) => {
      await removeLanguages(draft, this.connection.files, languages);
      this.outbox.discard((attempt) => languages.includes(attempt.languageCode));
      for (const language of languages) this.store.delRow(COURSE, language);
    });
  }

  deleteRecordings(onProgress?: OnProgress): StorageResult<void> {
    const { connection } = this;
    const total = sumOfTotals(this.store, 'recordings');
    return safeTry(async function* () {
      let done = 0;
      for (const language of LANGUAGE_CODES) {
        let removed: number;
        do {
          removed = yield* connection.run((draft) => removeSomeRecordings(draft, connection.files, language));
          if (removed > 0) onProgress?.((done += removed) / total);
        } while (removed > 0);
      }
      return ok();
    });
  }

  dismissAudioNotice = (): void => void this.store.delValue(NOTICE.audioFailure);

  /** Sets unreadable entries aside and recounts the statistics from the rest. */
  repair = (onProgress?: OnProgress): StorageResult<void> =>
    this.recover(
      this.connection.runUnloaded((database) => repair(database, this.connection.files, onProgress)),
    );

  /** For a database beyond repair: keeps its file, and begins an empty one. */
  startAfresh = (): StorageResult<void> =>
    this.recover(this.connection.close(() => this.connection.host.setAside?.()));

  private recover(remedy: StorageResult<void>): StorageResult<void> {
    return remedy.andTee(() => this.store.delValue(NOTICE.damaged)).andThen(this.start);
  }

  private stamp(): Stamp {
    const { newId, now, scorerVersion } = this.dependencies;
    return { id: newId(), time: now(), scorerVersion };
  }

  private saveTake(attempt: ScoredAttempt, samples: Float32Array): StorageResult<SavedTake> {
    // Queued in this order, so the look-up sees the word's history without this take.
    const previous = this.lastAttemptAt({ id: attempt.wordId, languageCode: attempt.languageCode });
    return this.save({ attempt, wav: encodeRecording(samples) })
      .andThen(() => previous.orElse(() => okAsync(null)))
      .map((last) => ({ attempt, previous: last }));
  }
}

import { ResultAsync } from 'neverthrow';
import { createStore } from 'tinybase';
import type { Database, DatabaseHost } from '@/device/database/types';
import type { RecordingFiles } from '@/device/recordings/types';
import { LANGUAGE_CODES } from '@/scoring';
import { Draft, type Slot } from './draft';
import { StorageError, type StorageFailure, toFailure } from './failure';
import { FORMAT_KEY, REPAIRING_KEY } from './keys';
import { loadedFlag, markRevised, mirrorCommit, mirrorLanguage, mirrorTotals } from './mirror';
import { NOTICE } from './notice';
import { PreferencePersister } from './preferences';
import { removeLooseFiles } from './recordings';
import { countSchema, FORMAT_VERSION } from './schema';

export type StorageResult<T> = ResultAsync<T, StorageFailure>;

export const FORMAT: Slot<number> = { key: FORMAT_KEY, schema: countSchema };

async function checkFormat(database: Database): Promise<void> {
  const draft = new Draft(database);
  const version = await draft.read(FORMAT);
  if (version !== null && version > FORMAT_VERSION) {
    throw new StorageError('newer', `The data has format ${version}; this release reads ${FORMAT_VERSION}.`);
  }
  if ((await database.get([REPAIRING_KEY])).length > 0) {
    throw new StorageError('damaged', 'A repair was interrupted.');
  }
  if (version !== null) return;
  draft.write(FORMAT, FORMAT_VERSION);
  await draft.commit();
}

/** The one way to the database. No work runs until a load has succeeded, so a failed one overwrites nothing. */
export class Connection {
  readonly store = createStore();
  readonly preferences: PreferencePersister;
  private database: Database | null = null;
  private loaded = false;
  private persistence: Promise<unknown> | undefined;

  constructor(
    readonly host: DatabaseHost,
    readonly files: RecordingFiles,
    onPreferenceChange: () => void,
  ) {
    this.preferences = new PreferencePersister(this.store, onPreferenceChange);
    host.onChangeElsewhere?.(() => {
      // Changes that arrive before the reload begins need no reload of their own.
      if (this.loaded) void this.reload();
    });
  }

  /** For when there is first something to lose, since some browsers put the question to the learner. */
  requestPersistence(): void {
    this.persistence ??= this.host.requestPersistence?.().catch(() => false);
  }

  /** Runs `work` alone, across all tabs, loading first if need be. */
  run<T>(work: (draft: Draft) => Promise<T>): StorageResult<T> {
    return this.exclusively(async () => {
      const database = await this.load();
      return work(new Draft(database, (committed) => mirrorCommit(this.store, committed)));
    });
  }

  reload(): StorageResult<void> {
    this.loaded = false;
    return this.run(async () => undefined);
  }

  /** For repairs: runs `work` on a database that may not load. */
  runUnloaded<T>(work: (database: Database) => Promise<T>): StorageResult<T> {
    return this.exclusively(async () => {
      this.loaded = false;
      return work((this.database ??= await this.host.open()));
    });
  }

  /** Closes the database, and runs `then` before anything can open it again. */
  close(then?: () => Promise<void> | undefined): StorageResult<void> {
    return this.exclusively(async () => {
      await this.disconnect();
      await then?.();
    });
  }

  private exclusively<T>(work: () => Promise<T>): StorageResult<T> {
    const guarded = async (): Promise<T> => {
      try {
        return await work();
      } catch (error) {
        // A lost connection stays lost; the next try opens a new one.
        if (toFailure(error).kind === 'unavailable') await this.disconnect();
        throw error;
      }
    };
    return ResultAsync.fromPromise(this.host.exclusively(guarded), toFailure).orTee(({ kind }) => {
      if (kind === 'damaged') this.store.setValue(NOTICE.damaged, true);
    });
  }

  private async disconnect(): Promise<void> {
    const { database } = this;
    this.database = null;
    this.loaded = false;
    await database?.close().catch(() => undefined);
  }

  private async load(): Promise<Database> {
    if (this.database && this.loaded) return this.database;
    const { store } = this;
    try {
      const database = (this.database ??= await this.host.open());
      await checkFormat(database);
      await this.preferences.load(database);
      await mirrorTotals(store, database);
      for (const language of LANGUAGE_CODES) {
        if (store.getValue(loadedFlag(language))) await mirrorLanguage(store, database, language);
      }
      // A file that will not go stays listed, and is no reason to keep the learner from their history.
      await removeLooseFiles(database, this.files).catch(() => undefined);
      this.loaded = true;
      store.delValue(NOTICE.loadFailure);
      markRevised(store);
      return database;
    } catch (error) {
      store.setValue(NOTICE.loadFailure, toFailure(error).kind);
      throw error;
    }
  }
}

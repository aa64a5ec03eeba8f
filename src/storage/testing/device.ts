import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import Sqlite from 'better-sqlite3';
import pLimit from 'p-limit';
import { sqliteDatabase } from '@/device/database/sqlite';
import type { Database } from '@/device/database/types';
import type { RecordingFiles } from '@/device/recordings/types';
import type { LanguageCode } from '@/scoring';
import { readLanguageTables } from '../mirror';
import { type LanguageStats, languageStatsOf } from '../statistics/language-stats';
import { PracticeStorage } from '../storage';
import { expoConnection } from './sqlite-connection';

/** A phone for tests and benchmarks: real SQLite and real files in a temporary folder, with faults to order. */
export class TestDevice {
  readonly folder = fs.mkdtempSync(join(tmpdir(), 'phonetic-trainer-'));
  readonly databasePath = join(this.folder, 'practice.db');
  readonly recordingsFolder = join(this.folder, 'recordings');
  /** The clock. Each reading moves it on by a second. */
  time = new Date('2027-03-10T12:00:00Z');
  newId: () => string = randomUUID;
  /** Recordings are cut short and fail, as on a full disk. */
  filesFull = false;
  openError: Error | null = null;

  private readonly running: PracticeStorage[] = [];
  private readonly connections: Sqlite.Database[] = [];
  private lock = pLimit(1);
  private kill: { writesLeft: number; onKilled: () => void } | null = null;

  private readonly files: RecordingFiles = {
    write: async (name, bytes) => {
      await this.beforeWrite();
      const path = join(this.recordingsFolder, name);
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, this.filesFull ? bytes.subarray(0, 10) : bytes);
      if (this.filesFull) throw new Error('write failed: ENOSPC (No space left on device)');
    },
    read: async (name) => {
      const path = join(this.recordingsFolder, name);
      return fs.existsSync(path) ? new Uint8Array(fs.readFileSync(path)) : null;
    },
    remove: async (name) => {
      await this.beforeWrite();
      fs.rmSync(join(this.recordingsFolder, name), { recursive: true, force: true });
    },
  };

  /** Starts the app. Several at once are like browser tabs. */
  async launch(): Promise<PracticeStorage> {
    const storage = new PracticeStorage({
      host: {
        open: () => this.open(),
        exclusively: this.lock,
        setAside: async () => fs.renameSync(this.databasePath, join(this.folder, 'damaged.db')),
      },
      files: this.files,
      now: () => {
        const now = this.time;
        this.time = new Date(now.getTime() + 1000);
        return now;
      },
      newId: () => this.newId(),
      scorerVersion: 1,
    });
    this.running.push(storage);
    await storage.start();
    return storage;
  }

  async quit(): Promise<void> {
    for (const storage of this.running.splice(0)) await storage.stop();
    this.connections.length = 0;
  }

  async relaunch(): Promise<PracticeStorage> {
    await this.quit();
    return this.launch();
  }

  async dispose(): Promise<void> {
    await this.quit();
    fs.rmSync(this.folder, { recursive: true });
  }

  /** Kills the app at the write after so many more. Says whether that came before `work` was done. */
  async killDuring(work: () => PromiseLike<unknown>, writes: number): Promise<boolean> {
    const killed = new Promise<boolean>((resolve) => {
      this.kill = { writesLeft: writes, onKilled: () => resolve(true) };
    });
    const outcome = await Promise.race([killed, work().then(() => false)]);
    this.kill = null;
    return outcome;
  }

  /** Makes SQLite itself report a full disk as soon as it needs another page. */
  setDatabaseFull(full: boolean): void {
    for (const sqlite of this.connections) sqlite.pragma(`max_page_count = ${full ? 1 : 1e9}`);
  }

  /** Reads or edits the database behind the app's back. */
  withSqlite<T>(work: (sqlite: Sqlite.Database) => T): T {
    const sqlite = new Sqlite(this.databasePath);
    try {
      return work(sqlite);
    } finally {
      sqlite.close();
    }
  }

  rows(): Record<string, string> {
    const read = (sqlite: Sqlite.Database): unknown[] => sqlite.prepare('SELECT * FROM entries').raw().all();
    return Object.fromEntries(this.withSqlite(read) as [string, string][]);
  }

  recordingNames(): string[] {
    if (!fs.existsSync(this.recordingsFolder)) return [];
    return fs
      .readdirSync(this.recordingsFolder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((file) => `${relative(this.recordingsFolder, file.parentPath)}/${file.name}`)
      .sort();
  }

  private async open(): Promise<Database> {
    if (this.openError) throw this.openError;
    const sqlite = new Sqlite(this.databasePath);
    this.connections.push(sqlite);
    return sqliteDatabase(expoConnection(sqlite, () => this.beforeWrite()));
  }

  private async beforeWrite(): Promise<void> {
    if (this.kill === null || this.kill.writesLeft-- > 0) return;
    // An open transaction dies with the process, and no clean-up code ever runs.
    for (const sqlite of this.connections.splice(0)) sqlite.close();
    this.running.length = 0;
    this.lock = pLimit(1);
    this.kill.onKilled();
    await new Promise(() => undefined);
  }
}

/** What `useLanguageStats` gives a screen. */
export async function statsOf(storage: PracticeStorage, language: LanguageCode): Promise<LanguageStats> {
  (await storage.loadLanguage(language))._unsafeUnwrap();
  return languageStatsOf(readLanguageTables(storage.store, language));
}

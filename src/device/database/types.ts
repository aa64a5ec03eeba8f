export type Entry = [key: string, value: string];

export interface KeyRange {
  /** Inclusive. */
  from: string;
  /** Exclusive. */
  to: string;
}

interface Scan extends KeyRange {
  limit?: number;
  reverse?: boolean;
}

export interface Changes {
  /** Emptied before `rows` are written. */
  cleared: readonly KeyRange[];
  /** Null removes the row. */
  rows: ReadonlyMap<string, string | null>;
}

/** Text under ordered keys: all that SQLite and IndexedDB need to have in common. */
export interface Database {
  /** The rows that exist among `keys`. */
  get(keys: readonly string[]): Promise<Entry[]>;
  scan(scan: Scan): Promise<Entry[]>;
  /** All or nothing, and on disk when it resolves. */
  commit(changes: Changes): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseHost {
  open(): Promise<Database>;
  /** Runs one piece of work at a time, across every tab. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  /** Moves a closed database that is beyond repair out of the way. Browsers do this themselves. */
  setAside?(): Promise<void>;
  /** Browsers only: a commit in one tab calls the listener in the others. */
  onChangeElsewhere?(listener: () => void): void;
  /** Browsers only: asks the learner before the tab closes, whenever `wouldLoseData` is true. */
  guardClosing?(wouldLoseData: () => boolean): void;
  /** Browsers only: asks that the data be spared when the disk runs low. */
  requestPersistence?(): Promise<boolean>;
}

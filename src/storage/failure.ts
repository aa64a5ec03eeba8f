export interface StorageFailure {
  /** `newer`: written by a later release. `unavailable`: anything else, and worth another try. */
  kind: 'full' | 'damaged' | 'newer' | 'unavailable';
  detail: string;
}

export class StorageError extends Error {
  constructor(
    readonly kind: StorageFailure['kind'],
    message: string,
  ) {
    super(message);
  }
}

// Native modules pass on only a message: SQLite's, Android's, iOS's or the browser's.
const FULL = /disk is full|ENOSPC|No space left|enough space|out of space|QuotaExceeded/i;
const DAMAGED = /image is malformed|not a database/i;

export function toFailure(error: unknown): StorageFailure {
  if (error instanceof StorageError) return { kind: error.kind, detail: error.message };
  const detail = String(error);
  if (FULL.test(detail)) return { kind: 'full', detail };
  return { kind: DAMAGED.test(detail) ? 'damaged' : 'unavailable', detail };
}

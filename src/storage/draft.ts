import type { z } from 'zod';
import type { Database, Entry, KeyRange } from '@/device/database/types';
import { StorageError } from './failure';
import { inside } from './keys';

/** Where a value is kept, and what it must look like. */
export interface Slot<T> {
  key: string;
  schema: z.ZodType<T>;
}

export interface Committed {
  clearedFolders: readonly string[];
  /** Null for a removed row. */
  rows: ReadonlyMap<string, unknown>;
}

export function tryParse<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function parseEntry<T>([key, text]: Entry, schema: z.ZodType<T>): T {
  const value = tryParse(text, schema);
  if (value === undefined) throw new StorageError('damaged', `The saved entry "${key}" cannot be read.`);
  return value;
}

/** Gathers changes, reads its own writes, and commits the rows that really differ, all or none. */
export class Draft {
  private readonly stored = new Map<string, string | null>();
  private readonly changed = new Map<string, unknown>();
  private readonly clearedFolders: string[] = [];

  constructor(
    readonly database: Database,
    private readonly onCommit?: (committed: Committed) => void,
  ) {}

  /** Fetches many rows in one trip, ahead of `read`. */
  async prefetch(keys: readonly string[]): Promise<void> {
    const missing = keys.filter((key) => !this.stored.has(key));
    if (missing.length === 0) return;
    const found = new Map(await this.database.get(missing));
    for (const key of missing) this.stored.set(key, found.get(key) ?? null);
  }

  async read<T>({ key, schema }: Slot<T>): Promise<T | null> {
    if (this.changed.has(key)) return this.changed.get(key) as T | null;
    await this.prefetch([key]);
    const text = this.stored.get(key) ?? null;
    return text === null ? null : parseEntry([key, text], schema);
  }

  write<T>({ key }: Slot<T>, value: T | null): void {
    this.changed.set(key, value);
  }

  clear(folder: string): void {
    this.clearedFolders.push(folder);
  }

  async commit(): Promise<void> {
    const rows = new Map<string, string | null>();
    for (const [key, value] of this.changed) {
      const text = value === null ? null : JSON.stringify(value);
      if (text !== this.stored.get(key)) rows.set(key, text);
    }
    const cleared: KeyRange[] = this.clearedFolders.map(inside);
    if (rows.size + cleared.length === 0) return;
    await this.database.commit({ cleared, rows });
    this.onCommit?.({ clearedFolders: this.clearedFolders, rows: this.changed });
  }
}

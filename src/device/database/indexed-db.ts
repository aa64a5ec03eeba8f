import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import type { KeyRange } from './types';

export const keyRange = ({ from, to }: KeyRange): IDBKeyRange => IDBKeyRange.bound(from, to, false, true);

/** Opens a database that has a single store. */
export const openStore = (name: string, store: string): Promise<IDBPDatabase> =>
  openDB(name, 1, { upgrade: (database) => database.createObjectStore(store) });

/** Runs the requests as one durable transaction. */
export async function writeStore(
  database: IDBPDatabase,
  store: string,
  requests: (store: IDBPObjectStore<unknown, [string], string, 'readwrite'>) => Promise<unknown>[],
): Promise<void> {
  const transaction = database.transaction(store, 'readwrite', { durability: 'strict' });
  let pending: Promise<unknown>[];
  try {
    pending = requests(transaction.store);
  } catch (error) {
    // Left alone, the requests made so far would commit.
    transaction.abort();
    await transaction.done.catch(() => undefined);
    throw error;
  }
  // Requests only say that they were aborted; the transaction knows why (a full disk, say).
  await Promise.all([transaction.done, ...pending]).catch((error: unknown) => {
    throw transaction.error ?? error;
  });
}

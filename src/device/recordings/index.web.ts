import type { IDBPDatabase } from 'idb';
import { keyRange, openStore, writeStore } from '../database/indexed-db';
import type { RecordingFiles } from './types';

const STORE = 'files';

/** A connection for each call: Safari drops idle ones. */
async function withFiles<T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  const database = await openStore('phonetic-trainer-recordings', STORE);
  return work(database).finally(() => database.close());
}

export const recordingFiles: RecordingFiles = {
  write: (name, bytes) => withFiles((files) => writeStore(files, STORE, (store) => [store.put(bytes, name)])),
  read: (name) => withFiles(async (files) => (await files.get(STORE, name)) ?? null),
  remove(name) {
    const target = name.endsWith('/') ? keyRange({ from: name, to: `${name}\uffff` }) : name;
    return withFiles((files) => writeStore(files, STORE, (store) => [store.delete(target)]));
  },
};

import { keyRange, openStore, writeStore } from './indexed-db';
import type { Database, DatabaseHost, Entry } from './types';

const NAME = 'phonetic-trainer';
const STORE = 'entries';

const otherTabs = new BroadcastChannel(NAME);

async function open(): Promise<Database> {
  const database = await openStore(NAME, STORE);
  return {
    async get(keys) {
      const { store } = database.transaction(STORE);
      const values: (string | undefined)[] = await Promise.all(keys.map((key) => store.get(key)));
      return values.flatMap((value, index): Entry[] => (value === undefined ? [] : [[keys[index], value]]));
    },
    async scan({ limit, reverse, ...range }) {
      const { store } = database.transaction(STORE);
      const query = keyRange(range);
      if (!reverse) {
        const [keys, values] = await Promise.all([
          store.getAllKeys(query, limit),
          store.getAll(query, limit),
        ]);
        return keys.map((key, index) => [String(key), values[index]]);
      }
      const entries: Entry[] = [];
      let cursor = await store.openCursor(query, 'prev');
      while (cursor) {
        entries.push([String(cursor.key), cursor.value]);
        cursor = entries.length === limit ? null : await cursor.continue();
      }
      return entries;
    },
    async commit({ cleared, rows }) {
      await writeStore(database, STORE, (store) => [
        ...cleared.map((range) => store.delete(keyRange(range))),
        ...[...rows].map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      ]);
      otherTabs.postMessage('changed');
    },
    close: async () => database.close(),
  };
}

export const databaseHost: DatabaseHost = {
  open,
  exclusively: async (work) => await navigator.locks.request(NAME, work),
  onChangeElsewhere: (listener) => otherTabs.addEventListener('message', listener),
  guardClosing: (wouldLoseData) =>
    window.addEventListener('beforeunload', (event) => {
      if (wouldLoseData()) event.preventDefault();
    }),
  requestPersistence: () => navigator.storage.persist(),
};

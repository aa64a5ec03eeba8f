import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import { sqliteDatabase } from './sqlite';
import type { DatabaseHost } from './types';

const NAME = 'practice.db';

export const databaseHost: DatabaseHost = {
  open: async () => sqliteDatabase(await openDatabaseAsync(NAME)),
  exclusively: pLimit(1),
  async setAside() {
    const newName = `damaged-${Date.now()}.db`;
    for (const suffix of ['-wal', '-shm', '']) {
      const file = new File(Paths.document, 'SQLite', NAME + suffix);
      if (file.exists) file.rename(newName + suffix);
    }
  },
};

import type Sqlite from 'better-sqlite3';
import type { SqliteConnection } from '@/device/database/sqlite';

/** The expo-sqlite calls that the app makes, on a real SQLite. Like them, each prepares its statement anew. */
export const expoConnection = (
  sqlite: Sqlite.Database,
  beforeWrite: () => Promise<void>,
): SqliteConnection => ({
  async execAsync(sql) {
    await beforeWrite();
    sqlite.exec(sql);
  },
  async runAsync(sql, params) {
    await beforeWrite();
    return sqlite.prepare(sql).run(params);
  },
  getAllAsync: async <T>(sql: string, params: unknown[]) => sqlite.prepare(sql).all(params) as T[],
  isInTransactionAsync: async () => sqlite.inTransaction,
  closeAsync: async () => void sqlite.close(),
});

import type { SQLiteDatabase } from 'expo-sqlite';
import type { Changes, Database, Entry } from './types';

export type SqliteConnection = Pick<SQLiteDatabase, 'execAsync' | 'isInTransactionAsync' | 'closeAsync'> & {
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<T>(sql: string, params: (string | number)[]): Promise<T[]>;
};

// auto_vacuum hands space back after a reset; it takes effect only if set before the first table.
const SETUP = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`;

// Lists travel as one JSON parameter, so that any number of rows costs one call into native code.
const IN_LIST = 'key IN (SELECT value FROM json_each(?))';
const IN_RANGE = 'key >= ? AND key < ?';
const NO_LIMIT = -1;

async function write(connection: SqliteConnection, { cleared, rows }: Changes): Promise<void> {
  for (const { from, to } of cleared) {
    await connection.runAsync(`DELETE FROM entries WHERE ${IN_RANGE}`, [from, to]);
  }
  const removed = [...rows.keys()].filter((key) => rows.get(key) === null);
  if (removed.length > 0) {
    await connection.runAsync(`DELETE FROM entries WHERE ${IN_LIST}`, [JSON.stringify(removed)]);
  }
  await connection.runAsync(
    'INSERT OR REPLACE INTO entries SELECT key, value FROM json_each(?) WHERE value IS NOT NULL',
    [JSON.stringify(Object.fromEntries(rows))],
  );
}

export async function sqliteDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await connection.execAsync(SETUP);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const select = async (condition: string, params: (string | number)[]): Promise<Entry[]> => {
    const sql = `SELECT key, value FROM entries WHERE ${condition}`;
    const rows = await connection.getAllAsync<{ key: string; value: string }>(sql, params);
    return rows.map(({ key, value }) => [key, value]);
  };

  return {
    get: (keys) => select(IN_LIST, [JSON.stringify(keys)]),
    scan: ({ from, to, limit = NO_LIMIT, reverse }) =>
      select(`${IN_RANGE} ORDER BY key ${reverse ? 'DESC' : 'ASC'} LIMIT ?`, [from, to, limit]),
    async commit(changes) {
      // Not withTransactionAsync: on a full disk SQLite rolls back by itself, and that helper's
      // own ROLLBACK then fails and hides the cause.
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        await write(connection, changes);
        await connection.execAsync('COMMIT');
      } catch (error) {
        if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    close: () => connection.closeAsync(),
  };
}

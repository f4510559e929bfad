import Database from 'better-sqlite3-multiple-ciphers';
import { Platform } from 'react-native';

/** Every database that the app has opened, by name. Each outlives its connections, as a file would. */
export const databases = new Map<string, Database.Database>();

const opened = new Set<string>();

/** The asynchronous part of expo-sqlite, on a real SQLite. */
export async function openDatabaseAsync(name: string) {
  const database = databases.get(name) ?? new Database(':memory:');
  databases.set(name, database);
  // On Android two handles share one connection, and collecting either closes it (NativeDatabase.kt).
  if (Platform.OS === 'android' && opened.has(name)) database.close();
  opened.add(name);

  const connection = {
    execAsync: async (sql: string) => void database.exec(sql),
    async runAsync(sql: string, ...params: unknown[]) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...params.flat());
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getFirstAsync: async (sql: string, ...params: unknown[]) =>
      database.prepare(sql).get(...params.flat()) ?? null,
    getAllAsync: async (sql: string, ...params: unknown[]) => database.prepare(sql).all(...params.flat()),
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };
  return connection;
}

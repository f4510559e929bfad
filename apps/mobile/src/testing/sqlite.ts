import Database from 'better-sqlite3-multiple-ciphers';

/** Every database that the app has opened, by name. Each outlives its connections, as a file would. */
export const databases = new Map<string, Database.Database>();

/** The asynchronous part of expo-sqlite, on a real SQLite. */
export async function openDatabaseAsync(name: string) {
  const database = databases.get(name) ?? new Database(':memory:');
  databases.set(name, database);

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

export async function deleteDatabaseAsync(name: string) {
  databases.delete(name);
}

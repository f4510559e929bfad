import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { LAST_CHARACTER, type Disk } from './ports';

const IN_RANGE = 'FROM vault WHERE name >= ? AND name < ? ORDER BY name';

/** Rows in SQLite, and files in the app's own folder. The vault never overlaps two transactions. */
export async function openDisk(): Promise<Disk> {
  const database = await openDatabaseAsync('dermomap.db');
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS vault (name TEXT PRIMARY KEY, value BLOB NOT NULL);`);
  const folder = new Directory(Paths.document, 'vault');
  folder.create({ idempotent: true });

  const select = <Row>(columns: string, prefix: string): Promise<Row[]> =>
    database.getAllAsync<Row>(`SELECT ${columns} ${IN_RANGE}`, prefix, prefix + LAST_CHARACTER);

  return {
    async rows(prefix) {
      const rows = await select<{ name: string; value: Uint8Array }>('name, value', prefix);
      return rows.map(({ name, value }) => [name, value]);
    },
    names: async (prefix) => (await select<{ name: string }>('name', prefix)).map(({ name }) => name),
    commit: (changes) =>
      database.withTransactionAsync(async () => {
        for (const [name, value] of changes) {
          if (value) await database.runAsync('INSERT OR REPLACE INTO vault VALUES (?, ?)', name, value);
          else await database.runAsync('DELETE FROM vault WHERE name = ?', name);
        }
      }),
    files: async (prefix) => folder.list().flatMap(({ name }) => (name.startsWith(prefix) ? name : [])),
    async readFile(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : undefined;
    },
    writeFile: async (name, bytes) => new File(folder, name).write(bytes),
    async removeFile(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}

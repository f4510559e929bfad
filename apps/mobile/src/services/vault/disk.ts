import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { LAST_CHARACTER, type Disk } from './ports';

const TABLE = 'CREATE TABLE IF NOT EXISTS vault (name TEXT PRIMARY KEY, value BLOB NOT NULL);';
const PUT = 'INSERT OR REPLACE INTO vault VALUES (?, ?)';
const REMOVE = 'DELETE FROM vault WHERE name = ?';

const connections = new Map<string, SQLiteDatabase>();

/** Opens each database once. On Android a second handle shares the first's connection, and closes it when collected. */
async function connect(name: string, pragmas: string): Promise<SQLiteDatabase> {
  const database = connections.get(name) ?? (await openDatabaseAsync(name));
  connections.set(name, database);
  await database.execAsync(`${pragmas} PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; ${TABLE}`);
  return database;
}

function select<Row>(database: SQLiteDatabase, columns: string, prefix: string): Promise<Row[]> {
  const query = `SELECT ${columns} FROM vault WHERE name >= ? AND name < ? ORDER BY name`;
  return database.getAllAsync<Row>(query, prefix, prefix + LAST_CHARACTER);
}

async function namesIn(database: SQLiteDatabase, prefix: string): Promise<string[]> {
  return (await select<{ name: string }>(database, 'name', prefix)).map(({ name }) => name);
}

/** Version 0.1.0 kept every file in one folder of the app's documents. */
async function takeOverFolder(lasting: SQLiteDatabase, cache: Directory): Promise<void> {
  const folder = new Directory(Paths.document, 'vault');
  if (!folder.exists) return;
  for (const { name } of folder.list()) {
    const file = new File(folder, name);
    if (name.includes('.photos.cached.')) await file.move(new File(cache, name), { overwrite: true });
    else {
      await lasting.runAsync(PUT, name, await file.bytes());
      file.delete();
    }
  }
  folder.delete();
}

/**
 * Rows in one SQLite database, whose transactions the vault never overlaps. Files that exist nowhere else go in a
 * second, because expo-file-system neither flushes a write nor reports a short one. Spare files go in the cache folder,
 * which no backup copies.
 */
export async function openDisk(): Promise<Disk> {
  const rows = await connect('dermomap.db', 'PRAGMA journal_mode = WAL;');
  const lasting = await connect('dermomap-files.db', 'PRAGMA auto_vacuum = FULL;');
  const cache = new Directory(Paths.cache, 'vault');
  cache.create({ idempotent: true });
  await takeOverFolder(lasting, cache);

  return {
    async rows(prefix) {
      const found = await select<{ name: string; value: Uint8Array }>(rows, 'name, value', prefix);
      return found.map(({ name, value }) => [name, value]);
    },
    names: (prefix) => namesIn(rows, prefix),
    commit: (changes) =>
      rows.withTransactionAsync(async () => {
        for (const [name, value] of changes)
          await (value ? rows.runAsync(PUT, name, value) : rows.runAsync(REMOVE, name));
      }),
    async files(prefix) {
      const spare = cache.exists ? cache.list().map(({ name }) => name) : [];
      return [...(await namesIn(lasting, prefix)), ...spare.filter((name) => name.startsWith(prefix))];
    },
    async readFile(name) {
      const file = new File(cache, name);
      if (file.exists) return file.bytes();
      return (
        await lasting.getFirstAsync<{ value: Uint8Array }>('SELECT value FROM vault WHERE name = ?', name)
      )?.value;
    },
    async writeFile(name, bytes, { spare } = {}) {
      if (!spare) {
        await lasting.runAsync(PUT, name, bytes);
        return;
      }
      // The system may have cleared the folder while the app ran.
      cache.create({ idempotent: true });
      const file = new File(cache, name);
      file.write(bytes);
      if (file.size === bytes.length) return;
      file.delete();
      throw new Error('The disk took only part of a file.');
    },
    async removeFile(name) {
      const file = new File(cache, name);
      if (file.exists) file.delete();
      else await lasting.runAsync(REMOVE, name);
    },
  };
}

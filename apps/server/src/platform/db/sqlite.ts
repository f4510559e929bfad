import { chmodSync, existsSync } from 'node:fs';
import Database from 'better-sqlite3-multiple-ciphers';
import { Kysely, SqliteDialect, type QueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { decoding, SqliteCompiler } from './codec';
import type { Db } from './schema';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On macOS a plain sync leaves the data in the drive's cache. Other systems ignore this.
  'fullfsync = ON',
  'foreign_keys = ON',
  // Temporary files would not be encrypted.
  'temp_store = MEMORY',
  'secure_delete = ON',
  // Without it, INSERT OR REPLACE would pass the audit log's delete trigger.
  'recursive_triggers = ON',
  // 64 MB. A page read from the file has to be decrypted.
  'cache_size = -65536',
];

class Dialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SqliteCompiler();
  }
}

/** Opens the file, which is encrypted whole. Throws `SQLITE_NOTADB` under a wrong key. */
export function openSqlite(file: string, key: Buffer): Db {
  const sqlite = new Database(file);
  try {
    // Before the first read, since the log and its index take the file's mode when they are made.
    for (const path of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) chmodSync(path, 0o600);
    sqlite.pragma(`key = 'raw:${key.toString('hex')}'`);
    for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (source) => sqlite.prepare(source),
  });
  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide that cause.
  const prepare = (source: string): Database.Statement =>
    statements.memo(source === 'rollback' && !sqlite.inTransaction ? 'select 1' : source);
  const database = { prepare, close: () => sqlite.close() };
  return new Kysely({ dialect: new Dialect({ database }), plugins: [decoding] });
}

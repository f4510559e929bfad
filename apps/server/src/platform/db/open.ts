import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { blame, SetupError, type Config } from '../settings/config';
import { loadKeys, wrongKey, type Keys } from '../settings/keys';
import { codeOf, isStorageFull } from './errors';
import { readFact, writeFact } from './facts';
import { appliedMigrations, changingSchema, LEVELS, migrateTo } from './migrate';
import type { Dialect } from './migrations/steps';
import { openPostgres } from './postgres';
import { takeSafetyCopy } from './safetyCopy';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

export interface OpenDatabase {
  db: Db;
  keys: Keys;
}

export const dialectOf = ({ databaseUrl }: Config): Dialect => (databaseUrl ? 'postgres' : 'sqlite');

export function databaseFile({ dataDir }: Config): string {
  return join(dataDir, 'dermomap.db');
}

/** SQLite opens a file that it may not write, and fails only at the first change. */
async function prepareFolder(config: Config, hasData: boolean): Promise<void> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await access(config.dataDir, constants.R_OK | constants.W_OK);
  if (hasData) await access(databaseFile(config), constants.R_OK | constants.W_OK);
}

async function upgradeEmbedded(db: Db, { dataDir }: Config): Promise<void> {
  const applied = await appliedMigrations(db, 'sqlite');
  if (applied.length === LEVELS.length) return;
  const level = applied.at(-1);
  if (level) await takeSafetyCopy(db, dataDir, level);
  await changingSchema(db, 'sqlite', (transaction) => migrateTo(transaction, 'sqlite'));
}

async function openEmbedded(config: Config): Promise<OpenDatabase> {
  const hasData = existsSync(databaseFile(config));
  await prepareFolder(config, hasData).catch(blame('The folder at DERMOMAP_DATA'));
  const keys = await loadKeys(config.keyFile, { hasData });
  let db: Db | undefined;
  try {
    db = openSqlite(databaseFile(config), keys.database);
    await upgradeEmbedded(db, config);
    return { db, keys };
  } catch (error) {
    await db?.destroy();
    if (isStorageFull(error))
      throw new SetupError(`The disk that holds ${config.dataDir} is full. Free some space, then try again.`);
    throw codeOf(error) === 'SQLITE_NOTADB' ? wrongKey(config.keyFile) : error;
  }
}

/** PostgreSQL opens under any key, so it keeps a value that only the right one gives. */
export async function checkedKeys(db: Db, keyFile: string): Promise<Keys> {
  const stored = await readFact(db, 'key_check');
  const keys = await loadKeys(keyFile, { hasData: stored !== undefined });
  const check = keys.check.toString('hex');
  if (stored === undefined) await writeFact(db, 'key_check', check);
  else if (stored !== check) throw wrongKey(keyFile);
  return keys;
}

/** Opens and migrates the database, and loads the keys that belong to it. */
export async function openDatabase(config: Config): Promise<OpenDatabase> {
  if (!config.databaseUrl) return openEmbedded(config);
  const db = await openPostgres(config.databaseUrl);
  try {
    // In one transaction, so that a wrong key leaves the database at its level.
    const keys = await changingSchema(db, 'postgres', async (transaction) => {
      await migrateTo(transaction, 'postgres');
      return checkedKeys(transaction, config.keyFile);
    });
    return { db, keys };
  } catch (error) {
    await db.destroy();
    if (error instanceof SetupError) throw error;
    return blame('The database at DATABASE_URL')(error as Error);
  }
}

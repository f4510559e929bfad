import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { blame, SetupError, type Config } from '../settings/config';
import { loadKeys, wrongKey, type Keys } from '../settings/keys';
import { codeOf, isStorageFull } from './errors';
import { migrate } from './migration';
import { openPostgres } from './postgres';
import type { Db } from './schema';
import { openSqlite } from './sqlite';

export interface OpenDatabase {
  db: Db;
  keys: Keys;
}

export function databaseFile({ dataDir }: Config): string {
  return join(dataDir, 'dermomap.db');
}

/** SQLite opens a file that it may not write, and fails only at the first change. */
async function prepareFolder(config: Config, hasData: boolean): Promise<void> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await access(config.dataDir, constants.R_OK | constants.W_OK);
  if (hasData) await access(databaseFile(config), constants.R_OK | constants.W_OK);
}

async function openEmbedded(config: Config): Promise<OpenDatabase> {
  const hasData = existsSync(databaseFile(config));
  await prepareFolder(config, hasData).catch(blame('The folder at DERMOMAP_DATA'));
  const keys = await loadKeys(config.keyFile, { hasData });
  try {
    const db = openSqlite(databaseFile(config), keys.database);
    await migrate(db, 'sqlite');
    return { db, keys };
  } catch (error) {
    if (isStorageFull(error))
      throw new SetupError(`The disk that holds ${config.dataDir} is full. Free some space, then try again.`);
    throw codeOf(error) === 'SQLITE_NOTADB' ? wrongKey(config.keyFile) : error;
  }
}

/** PostgreSQL opens under any key, so it keeps a value that only the right one gives. */
async function checkedKeys(db: Db, keyFile: string): Promise<Keys> {
  const stored = () =>
    db.selectFrom('server_facts').select('fact').where('id', '=', 'key_check').executeTakeFirst();
  const keys = await loadKeys(keyFile, { hasData: (await stored()) !== undefined });
  const fact = keys.check.toString('hex');
  await db
    .insertInto('server_facts')
    .values({ id: 'key_check', fact })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await stored())?.fact !== fact) throw wrongKey(keyFile);
  return keys;
}

/** Opens and migrates the database, and loads the keys that belong to it. */
export async function openDatabase(config: Config): Promise<OpenDatabase> {
  if (!config.databaseUrl) return openEmbedded(config);
  const db = await openPostgres(config.databaseUrl);
  try {
    await migrate(db, 'postgres').catch(blame('The database at DATABASE_URL'));
    return { db, keys: await checkedKeys(db, config.keyFile) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

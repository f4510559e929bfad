import { sql } from 'kysely';
import manifest from '../../../../../package.json' with { type: 'json' };
import { SetupError } from '../settings/config';
import { readFact, writeFact } from './facts';
import { MIGRATIONS } from './migrations';
import type { Dialect, MigrationDb } from './migrations/steps';
import type { Db } from './schema';

export const VERSION = manifest.version;

/** A database's level is the name of the last migration that it has had. */
export const LEVELS = Object.keys(MIGRATIONS);
export const LATEST_LEVEL = LEVELS.at(-1) as string;

/** The first release kept its history there, through Kysely's migrator. That one cannot run inside a restore. */
const HISTORY = 'kysely_migration';
const POSTGRES_LOCK = sql`select pg_advisory_xact_lock(3853314791062309107)`;

/** Without today's decoding of columns, which an older level need not share. */
const asStored = (db: Db): MigrationDb => db.withoutPlugins() as never;

export function fromNewerVersion(subject: string, version: string, level: string): SetupError {
  return new SetupError(
    `${subject} comes from Dermomap ${version} (level ${level}), which is newer than this one, ${VERSION} (level ${LATEST_LEVEL}). Install that version or a later one. Nothing was changed.`,
  );
}

async function tablesIn(db: Db, dialect: Dialect): Promise<string[]> {
  const names = {
    sqlite: sql<{
      name: string;
    }>`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`,
    postgres: sql<{
      name: string;
    }>`select tablename as name from pg_tables where schemaname = current_schema()`,
  };
  return (await names[dialect].execute(db)).rows.map(({ name }) => name);
}

/** The migrations that the database has had. Refuses one that has had any that this version does not know. */
export async function appliedMigrations(db: Db, dialect: Dialect): Promise<string[]> {
  if (!(await tablesIn(db, dialect)).includes(HISTORY)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.id(HISTORY)}`.execute(db);
  const applied = rows.map(({ name }) => name).sort();
  const unknown = applied.filter((name) => !LEVELS.includes(name)).at(-1);
  if (!unknown) return applied;
  throw fromNewerVersion('This data', String(await readFact(db, 'version')), unknown);
}

/** Call it inside `changingSchema`. */
export async function migrateTo(db: Db, dialect: Dialect, level = LATEST_LEVEL): Promise<void> {
  const applied = await appliedMigrations(db, dialect);
  const pending = Object.entries(MIGRATIONS).filter(([name]) => name <= level && !applied.includes(name));
  if (pending.length === 0) return;

  const stored = asStored(db);
  await sql`create table if not exists ${sql.id(HISTORY)}
    (name varchar(255) not null primary key, timestamp varchar(255) not null)`.execute(stored);
  // PostgreSQL alters no table whose keys are still waiting to be checked.
  if (dialect === 'postgres') await sql`set constraints all immediate`.execute(stored);
  for (const [name, { up }] of pending) {
    await up(stored, dialect);
    await stored.insertInto(HISTORY).values({ name, timestamp: new Date().toISOString() }).execute();
  }
  if (dialect === 'postgres') await sql`set constraints all deferred`.execute(stored);
  await writeFact(db, 'version', VERSION);
}

/** Takes the database back to nothing. Call it inside `changingSchema`. */
export async function dropTables(db: Db, dialect: Dialect, tables: string[]): Promise<void> {
  for (const table of [...tables, HISTORY]) {
    await sql`drop table ${sql.id(table)} ${sql.raw(dialect === 'postgres' ? 'cascade' : '')}`.execute(db);
  }
}

/** Runs `work` all or nothing, and on one server at a time. Nothing else in this process may use `db` meanwhile. */
export async function changingSchema<Result>(
  db: Db,
  dialect: Dialect,
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  if (dialect === 'postgres') {
    return db.transaction().execute((locked) => POSTGRES_LOCK.execute(locked).then(() => work(locked)));
  }
  // Making a table again would otherwise delete the rows that refer to it. The keys are checked at the end.
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    return await db.transaction().execute(async (transaction) => {
      const result = await work(transaction);
      const [broken] = (await sql<{ table: string }>`pragma foreign_key_check`.execute(transaction)).rows;
      if (broken) throw new Error(`A row of ${broken.table} refers to one that is missing.`);
      return result;
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

// What migrations are made of. Released migrations call these, so what a step does never changes: add another.
import { sql, type CreateTableBuilder, type Kysely, type RawBuilder } from 'kysely';

export type Dialect = 'sqlite' | 'postgres';

/**
 * The database as it is at some level. A JSON column reads as text, and a boolean as 0 or 1 on SQLite. Objects and
 * booleans can be written as they are. Inserts must put parents first.
 */
export type MigrationDb = Kysely<Record<string, Record<string, unknown>>>;

const SQL_TYPES = {
  text: 'text',
  json: 'text',
  integer: 'bigint',
  real: 'double precision',
  boolean: 'boolean',
};
type Kind = keyof typeof SQL_TYPES;

/** With a question mark, the column may be null. */
export type ColumnType = Kind | `${Kind}?`;

export interface TableShape {
  columns: Record<string, ColumnType>;
  /** By default `['id']`. */
  primaryKey?: string[];
  unique?: string[][];
  indexes?: string[][];
  /** A column, and the table whose `id` it holds. `practice_id` needs no entry. Each key gets an index. */
  references?: Record<string, string>;
}

/** The columns of every row in a chart. It needs `references: { patient_id: 'patients' }`. */
export const IN_CHART = { id: 'text', practice_id: 'text', created_at: 'text', patient_id: 'text' } as const;

const listOf = (columns: string[]): RawBuilder<unknown> => sql.join(columns.map((column) => sql.id(column)));

function typeOf(type: ColumnType, dialect: Dialect): RawBuilder<unknown> {
  const kind = type.replace('?', '') as Kind;
  // Text sorts by code point in both, whatever locale PostgreSQL was set up with.
  const collation = kind === 'text' && dialect === 'postgres' ? ' collate "C"' : '';
  return sql.raw(`${SQL_TYPES[kind]}${collation}${type.endsWith('?') ? '' : ' not null'}`);
}

/** Between two tables of a practice the key includes `practice_id`, so that no row can point into another. */
function scopeOf(target: string, inPractice: boolean): string[] {
  return inPractice && target !== 'practices' && target !== 'users' ? ['practice_id'] : [];
}

/** A row that refers to a patient is deleted with that patient. */
const onDeleteOf = (target: string) => (target === 'patients' ? 'cascade' : 'no action');

export async function createTable(
  db: MigrationDb,
  dialect: Dialect,
  name: string,
  { columns, primaryKey = ['id'], unique = [], indexes = [], references = {} }: TableShape,
): Promise<void> {
  const inPractice = 'practice_id' in columns;
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns))
    table = table.addColumn(column, typeOf(type, dialect));
  table = table.addPrimaryKeyConstraint(`${name}_pkey`, primaryKey);
  for (const [at, key] of unique.entries()) table = table.addUniqueConstraint(`${name}_unique_${at}`, key);

  const keyIndexes: string[][] = [];
  const keys = { ...(inPractice && { practice_id: 'practices' }), ...references };
  for (const [column, target] of Object.entries(keys)) {
    const scope = scopeOf(target, inPractice);
    const from = [column, ...scope];
    table = table.addForeignKeyConstraint(`${name}_${column}_fkey`, from, target, ['id', ...scope], (key) =>
      key.onDelete(onDeleteOf(target)).deferrable().initiallyDeferred(),
    );
    // An index on `practice_id` alone would tempt SQLite's planner away from the narrow ones.
    if (target !== 'practices') keyIndexes.push(from);
  }
  await table.execute();
  for (const [at, index] of [...indexes, ...keyIndexes].entries()) {
    await db.schema.createIndex(`${name}_index_${at}`).on(name).columns(index).execute();
  }
}

/** `fill` is what the rows that exist get. A column that may not be null needs one. */
export async function addColumn(
  db: MigrationDb,
  dialect: Dialect,
  table: string,
  column: string,
  type: ColumnType,
  fill: string | number | boolean | object | null = null,
): Promise<void> {
  const value = sql.lit(typeof fill === 'object' && fill !== null ? JSON.stringify(fill) : fill);
  await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${typeOf(type, dialect)} default ${value}`.execute(
    db,
  );
}

export async function makeNullable(db: MigrationDb, table: string, column: string): Promise<void> {
  await sql`alter table ${sql.id(table)} alter column ${sql.id(column)} drop not null`.execute(db);
}

/** Makes a column of one practice's table hold the `id` of another's, which needs `(id, practice_id)` to be unique. */
export async function addReference(
  db: MigrationDb,
  dialect: Dialect,
  table: string,
  column: string,
  target: string,
): Promise<void> {
  const scope = scopeOf(target, true);
  const key = sql`constraint ${sql.id(`${table}_${column}_fkey`)} foreign key (${listOf([column, ...scope])})
    references ${sql.id(target)} (${listOf(['id', ...scope])})
    on delete ${sql.raw(onDeleteOf(target))} deferrable initially deferred`;
  if (dialect === 'postgres') await sql`alter table ${sql.id(table)} add ${key}`.execute(db);
  else await rebuildWith(db, table, key.compile(db).sql);
  await db.schema
    .createIndex(`${table}_by_${column}`)
    .on(table)
    .columns([column, ...scope])
    .execute();
}

/** SQLite cannot add a key to a table, so the table is made again. Keys are not enforced during a migration. */
async function rebuildWith(db: MigrationDb, table: string, constraint: string): Promise<void> {
  const { rows } = await sql<{ type: string; sql: string }>`
    select type, sql from sqlite_master where tbl_name = ${table} and sql is not null order by type != 'table'`.execute(
    db,
  );
  await sql`create temporary table rebuilding as select * from ${sql.id(table)}`.execute(db);
  await sql`drop table ${sql.id(table)}`.execute(db);
  for (const part of rows) {
    await sql.raw(part.type === 'table' ? `${part.sql.slice(0, -1)}, ${constraint})` : part.sql).execute(db);
  }
  await sql`insert into ${sql.id(table)} select * from rebuilding`.execute(db);
  await sql`drop table rebuilding`.execute(db);
}

/** `Row` names the columns that the caller reads, as they are at its level. */
export async function readRows<Row>(db: MigrationDb, table: string): Promise<Row[]> {
  return (await sql<Row>`select * from ${sql.id(table)}`.execute(db)).rows;
}

/** Sets, in each row, the columns that `change` returns for it. */
export async function changeRows<Row>(
  db: MigrationDb,
  table: string,
  change: (row: Row) => Record<string, unknown> | undefined,
  primaryKey = ['id'],
): Promise<void> {
  for (const row of await readRows<Row & Record<string, unknown>>(db, table)) {
    const fields = change(row);
    if (!fields) continue;
    const key = Object.fromEntries(primaryKey.map((column) => [column, row[column]]));
    await db
      .updateTable(table)
      .set(fields)
      .where((where) => where.and(key))
      .execute();
  }
}

export function dropColumn(db: MigrationDb, table: string, column: string): Promise<void> {
  return db.schema.alterTable(table).dropColumn(column).execute();
}

import { Migrator, sql, type CreateTableBuilder, type Expression } from 'kysely';
import { foreignKeysOf, SCHEMA, TABLE_NAMES, type Db, type TableName } from './schema';
import type { ColumnKind } from './tables/table';
import { AUDITED_PATIENT } from './tables/ledgers';

export type Dialect = 'sqlite' | 'postgres';

const COLUMN_TYPES: Record<ColumnKind, string> = {
  text: 'text',
  json: 'text',
  integer: 'bigint',
  real: 'double precision',
  boolean: 'boolean',
};

const IMMUTABLE = 'Audit events cannot be changed or deleted.';
const AUDIT_TRIGGERS: Record<Dialect, string[]> = {
  sqlite: ['update', 'delete'].map(
    (change) => `create trigger audit_events_no_${change} before ${change} on audit_events
      begin select raise(abort, '${IMMUTABLE}'); end`,
  ),
  postgres: [
    `create function refuse_audit_change() returns trigger language plpgsql
      as $$ begin raise exception '${IMMUTABLE}'; end $$`,
    `create trigger audit_events_no_change before update or delete or truncate on audit_events
      for each statement execute function refuse_audit_change()`,
  ],
};

function columnType(kind: ColumnKind, dialect: Dialect): Expression<unknown> {
  // Text sorts by code point in both, whatever locale PostgreSQL was set up with.
  return sql.raw(kind === 'text' && dialect === 'postgres' ? 'text collate "C"' : COLUMN_TYPES[kind]);
}

async function createTable(db: Db, name: TableName, dialect: Dialect): Promise<void> {
  const { columns, primaryKey = ['id'], unique = [], indexes = [] } = SCHEMA[name];
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, { kind, nullable }] of Object.entries(columns)) {
    builder = builder.addColumn(column, columnType(kind, dialect), (it) => (nullable ? it : it.notNull()));
  }
  builder = builder.addPrimaryKeyConstraint(`${name}_pkey`, primaryKey);

  const referred = TABLE_NAMES.flatMap(foreignKeysOf).find(
    (key) => key.target === name && key.targetColumns.length > 1,
  );
  for (const [at, key] of [...unique, ...(referred ? [referred.targetColumns] : [])].entries()) {
    builder = builder.addUniqueConstraint(`${name}_unique_${at}`, key);
  }

  const keys = foreignKeysOf(name);
  for (const { columns: from, target, targetColumns } of keys) {
    builder = builder.addForeignKeyConstraint(`${name}_${from[0]}_fkey`, from, target, targetColumns, (key) =>
      key
        .onDelete(target === 'patients' ? 'cascade' : 'no action')
        .deferrable()
        .initiallyDeferred(),
    );
  }
  await builder.execute();

  // An index on `practice_id` alone would tempt SQLite's planner away from the narrow ones.
  const keyIndexes = keys.filter(({ target }) => target !== 'practices').map((key) => key.columns);
  for (const [at, index] of [...indexes, ...keyIndexes].entries()) {
    await db.schema.createIndex(`${name}_index_${at}`).on(name).columns(index).execute();
  }
}

function indexAuditByPatient(db: Db): Promise<void> {
  return db.schema
    .createIndex('audit_events_by_patient')
    .ifNotExists()
    .on('audit_events')
    .expression(sql`practice_id, ${AUDITED_PATIENT}, at, id`)
    .execute();
}

/** Brings the database up to date. On PostgreSQL a lock lets several servers start at once. */
export async function migrate(db: Db, dialect: Dialect): Promise<void> {
  async function createAll(on: Db): Promise<void> {
    for (const name of TABLE_NAMES) await createTable(on, name, dialect);
    for (const trigger of AUDIT_TRIGGERS[dialect]) await sql.raw(trigger).execute(on);
  }
  // Kysely wraps a migration in a transaction on PostgreSQL only.
  const up = (on: Db) => (on.isTransaction ? createAll(on) : on.transaction().execute(createAll));
  const migrations = { '001-initial': { up }, '002-audit-by-patient': { up: indexAuditByPatient } };
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

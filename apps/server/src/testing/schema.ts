import { sql } from 'kysely';
import type { Dialect } from '../platform/db/migrations/steps';
import { foreignKeysOf, SCHEMA, TABLE_NAMES, type Db } from '../platform/db/schema';

/** Each entry is a line of text, in order. Indexes on expressions, and those that a key points to, are left out. */
type Outline = Record<string, Record<'columns' | 'keys' | 'indexes', string[]>>;

const SQL_TYPES = {
  text: 'text',
  json: 'text',
  integer: 'bigint',
  real: 'double precision',
  boolean: 'boolean',
};

function tidied(outline: Outline): Outline {
  for (const table of Object.values(outline)) {
    table.indexes = [...new Set(table.indexes)].filter((index) => index !== 'unique id,practice_id');
    for (const list of Object.values(table)) list.sort();
  }
  return outline;
}

export function expectedSchema(): Outline {
  const tables = TABLE_NAMES.map((name) => {
    const { columns, primaryKey = ['id'], unique = [], indexes = [] } = SCHEMA[name];
    const keys = foreignKeysOf(name);
    const keyIndexes = keys.filter(({ target }) => target !== 'practices').map((key) => key.columns);
    const outline = {
      columns: Object.entries(columns).map(
        ([column, { kind, nullable }]) => `${column} ${SQL_TYPES[kind]}${nullable ? '' : ' not null'}`,
      ),
      keys: keys.map((key) => `${key.columns} > ${key.target}${key.target === 'patients' ? ' cascade' : ''}`),
      indexes: [
        ...[primaryKey, ...unique].map((index) => `unique ${index}`),
        ...[...indexes, ...keyIndexes].map(String),
      ],
    };
    return [name, outline];
  });
  return tidied(Object.fromEntries(tables));
}

const FROM_SQLITE = `
  with tables as (select name from sqlite_master where type = 'table')
  select t.name as owner, 'columns' as list, c.name || ' ' || lower(c.type) || iif(c."notnull", ' not null', '') as line
    from tables t, pragma_table_info(t.name) c
  union all select t.name, 'keys',
      group_concat(k."from" order by k.seq) || ' > ' || k."table" || iif(k.on_delete = 'CASCADE', ' cascade', '')
    from tables t, pragma_foreign_key_list(t.name) k group by t.name, k.id
  union all select t.name, 'indexes', iif(i."unique", 'unique ', '') || group_concat(c.name order by c.seqno)
    from tables t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    group by i.name having count(*) = count(c.name)`;

const namesOf = (numbers: string) => `(
  select string_agg(attname, ',' order by place) from unnest(${numbers}) with ordinality as u(number, place)
  join pg_attribute on attrelid = t.oid and attnum = number)`;

const FROM_POSTGRES = `
  with t as (select oid, relname::text from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace)
  select relname as owner, 'columns' as list,
      attname || ' ' || format_type(atttypid, null) || case when attnotnull then ' not null' else '' end as line
    from t join pg_attribute on attrelid = t.oid and attnum > 0 and not attisdropped
  union all select relname, 'keys',
      ${namesOf('conkey')} || ' > ' || confrelid::regclass || case confdeltype when 'c' then ' cascade' else '' end
    from t join pg_constraint on conrelid = t.oid and contype = 'f'
  union all select relname, 'indexes', case when indisunique then 'unique ' else '' end || ${namesOf('indkey::int2[]')}
    from t join pg_index on indrelid = t.oid and indexprs is null`;

export async function actualSchema(db: Db, dialect: Dialect): Promise<Outline> {
  type Line = { owner: string; list: keyof Outline[string]; line: string };
  const { rows } = await sql.raw<Line>(dialect === 'sqlite' ? FROM_SQLITE : FROM_POSTGRES).execute(db);
  const outline: Outline = {};
  for (const { owner, list, line } of rows.filter((row) => row.owner !== 'kysely_migration')) {
    (outline[owner] ??= { columns: [], keys: [], indexes: [] })[list].push(line);
  }
  return tidied(outline);
}

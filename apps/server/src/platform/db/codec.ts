// The one place where booleans and JSON cross between the code and either database.
import { PostgresQueryCompiler, SqliteQueryCompiler, type KyselyPlugin } from 'kysely';
import { SCHEMA } from './schema';
import type { ColumnKind } from './tables/table';

function encode(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(encode(value));
  }
}

export class PostgresCompiler extends PostgresQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(encode(value));
  }
}

const DECODERS: Partial<Record<ColumnKind, (stored: never) => unknown>> = {
  boolean: Boolean,
  json: JSON.parse,
};

const decoders = new Map<string, (typeof DECODERS)[ColumnKind]>();
for (const { columns } of Object.values(SCHEMA)) {
  for (const [name, { kind }] of Object.entries(columns)) {
    if (decoders.has(name) && decoders.get(name) !== DECODERS[kind]) {
      throw new Error(`Columns are decoded by name, so "${name}" needs the same kind in every table.`);
    }
    decoders.set(name, DECODERS[kind]);
  }
}

/** Decodes by column name, so a boolean or JSON column must not be selected under an alias. */
export const decoding: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    for (const name of Object.keys(result.rows[0] ?? {})) {
      const decode = decoders.get(name);
      if (!decode) continue;
      for (const row of result.rows) if (row[name] !== null) row[name] = decode(row[name] as never);
    }
    return result;
  },
};

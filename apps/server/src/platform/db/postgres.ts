import { Kysely, PostgresDialect, type QueryCompiler } from 'kysely';
import { decoding, PostgresCompiler } from './codec';
import type { Db } from './schema';

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresCompiler();
  }
}

export async function openPostgres(connectionString: string): Promise<Db> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A server that lost its network must not hold a patient's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A broken connection also fails its query, if it has one. Unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new Dialect({ pool }), plugins: [decoding] });
}

// What each released version stored. `tests/fixtures` says how it was written.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { restore } from '../jobs/backup/restore';
import { readConfig } from '../platform/settings/config';
import { Client, ok } from './client';
import { startTestServer, type TestServer } from './server';
import { newStorage, onPostgres } from './storage';

const V1 = fileURLToPath(new URL('../../../../tests/fixtures/v1/server/', import.meta.url));

/** Every row as 0.1.0 read it, by table. */
export const V1_ROWS: Record<string, ReturnType<typeof JSON.parse>[]> = {};
for (const line of readFileSync(join(V1, 'rows.jsonl'), 'utf8').trim().split('\n')) {
  const [table, row] = JSON.parse(line);
  (V1_ROWS[table] ??= []).push(row);
}

async function v1Storage(what: 'folder' | 'dump' | 'backup') {
  const storage = await newStorage({ embedded: what === 'folder' });
  onTestFinished(storage.remove);
  const { env } = storage;
  cpSync(join(V1, 'data.key'), env.DERMOMAP_KEY_FILE);
  if (what === 'backup') await restore(readConfig(env), join(V1, 'dermomap.backup'));
  else cpSync(join(V1, 'data'), env.DERMOMAP_DATA, { recursive: true });
  if (what === 'dump') {
    for (const name of Object.keys(env)) if (name.startsWith('S3_')) env[name] = '';
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    // Lines that begin with a backslash are for psql.
    await client.query(readFileSync(join(V1, 'postgres.sql'), 'utf8').replace(/^\\.*/gm, ''));
    await client.end();
  }
  return storage;
}

/** As lead, nurse, patient or other. */
export async function signInToV1(server: TestServer, name: string) {
  const login = { email: `${name}@fixture.example`, password: 'fixture-password-1' };
  const { user, token } = ok(await server.anonymous.post('/auth/login', login));
  return new Client(server.transport, { ...user, token });
}

/** Today's server on the data of 0.1.0, until the test ends. */
export async function upgradedServer(from: 'folder' | 'dump' | 'backup' = onPostgres ? 'dump' : 'folder') {
  const server = await startTestServer({ storage: await v1Storage(from) });
  onTestFinished(server.close);
  return server;
}

// What each released version stored must open whole. `tests/fixtures` says how it was written.
import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from './jobs/backup/restore';
import { dialectOf } from './platform/db/open';
import { SCHEMA, type TableName } from './platform/db/schema';
import { openSqlite } from './platform/db/sqlite';
import { readConfig } from './platform/settings/config';
import { Client, newStorage, ok, onPostgres, sha256Of, startTestServer, type TestServer } from './testing';
import { actualSchema, expectedSchema } from './testing/schema';

const V1 = fileURLToPath(new URL('../../../tests/fixtures/v1/server/', import.meta.url));
const ROWS: Record<string, ReturnType<typeof JSON.parse>[]> = {};
for (const line of readFileSync(join(V1, 'rows.jsonl'), 'utf8').trim().split('\n')) {
  const [table, row] = JSON.parse(line);
  (ROWS[table] ??= []).push(row);
}

/** What a migration stores in another form. Each has its own check in `expectWhole`, or beside its migration. */
const RESHAPED: Record<string, string[] | 'all'> = {
  rosters: ['epoch'],
};

async function storageWith(what: 'folder' | 'dump' | 'backup') {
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

async function signIn(server: TestServer, name: string) {
  const login = { email: `${name}@fixture.example`, password: 'fixture-password-1' };
  const { user, token } = ok(await server.anonymous.post('/auth/login', login));
  return new Client(server.transport, { ...user, token });
}

async function expectEveryRow({ services: { db } }: TestServer) {
  for (const [table, rows] of Object.entries(ROWS)) {
    const reshaped = RESHAPED[table] ?? [];
    if (reshaped === 'all') continue;
    const { primaryKey = ['id'] } = SCHEMA[table as TableName];
    const keyOf = (row: object) => primaryKey.map((column) => row[column]).join();
    const now = await db
      .selectFrom(table as TableName)
      .selectAll()
      .execute();
    const byKey = new Map(now.map((row) => [keyOf(row), row]));
    for (const row of rows) {
      const kept = Object.entries(row).filter(([column]) => !reshaped.includes(column));
      expect(byKey.get(keyOf(row)), `${table} ${keyOf(row)}`).toMatchObject(Object.fromEntries(kept));
    }
  }
}

async function expectEveryPhoto({ services: { blobs, photos } }: TestServer) {
  const stored = [...ROWS.global_photos, ...ROWS.close_ups].filter(({ media_key }) => media_key);
  expect(stored).toHaveLength(9);
  for (const { media_key, sha256 } of stored) {
    expect(sha256Of(await blobs.get(`${media_key}.original`))).toBe(sha256);
    for (const size of ['thumb', 'preview', 'full'] as const) {
      expect((await photos.read(media_key, size)).readUInt16BE()).toBe(0xffd8);
    }
  }
}

async function expectWhole(server: TestServer) {
  const { db, config } = server.services;
  expect(await actualSchema(db, dialectOf(config))).toEqual(expectedSchema());
  await expectEveryRow(server);
  await expectEveryPhoto(server);
  await expect(sql`delete from audit_events`.execute(db)).rejects.toThrow('cannot be changed');

  const [lead, patient] = [await signIn(server, 'lead'), await signIn(server, 'patient')];
  for (const { id, practice_id, deleted_at } of ROWS.patients) {
    if (deleted_at || practice_id !== ROWS.companion_links[0].practice_id) continue;
    expect((await lead.chart({ id })).encounters).toHaveLength(
      ROWS.encounters.filter(({ patient_id }) => patient_id === id).length,
    );
  }
  const { patient_id } = ROWS.companion_links[0];
  expect(JSON.stringify(await lead.chart({ id: patient_id }))).toContain('Allergic to minoxidil');
  expect(JSON.stringify(ok(await patient.get(`/companion/patients/${patient_id}`)))).toContain(
    'in the spring',
  );
  const draft = ROWS.encounters.find(({ notes }) => notes === 'Draft notes');
  await lead.addPhoto(draft);
}

describe('what 0.1.0 stored opens whole', () => {
  test.for(['folder', 'dump', 'backup'] as const)('from its %s', async (what, { skip }) => {
    skip(what === 'dump' && !onPostgres, 'Needs npm run test:scaled.');
    const server = await startTestServer({ storage: await storageWith(what) });
    onTestFinished(server.close);
    await expectWhole(server);
  });
});

test('before it migrates, the server copies the embedded database as it was, for its owner only', async () => {
  const storage = await storageWith('folder');
  const server = await startTestServer({ storage });
  onTestFinished(server.close);
  const folder = storage.env.DERMOMAP_DATA;
  const files = readdirSync(folder).filter((name) => name !== 'photos');
  expect(files.map((name) => statSync(join(folder, name)).mode & 0o777)).toEqual([
    0o600, 0o600, 0o600, 0o600,
  ]);

  const copy = openSqlite(
    join(folder, 'before-upgrade-from-002-audit-by-patient.db'),
    server.services.keys.database,
  );
  onTestFinished(() => copy.destroy());
  expect((await sql`select * from kysely_migration`.execute(copy)).rows).toHaveLength(2);
  expect((await sql`select * from audit_events`.execute(copy)).rows).toHaveLength(ROWS.audit_events.length);
});

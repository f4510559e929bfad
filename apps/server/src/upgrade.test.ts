import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dialectOf } from './platform/db/open';
import { SCHEMA, type TableName } from './platform/db/schema';
import { openSqlite } from './platform/db/sqlite';
import { ok, onPostgres, sha256Of, type TestServer } from './testing';
import { signInToV1, upgradedServer, V1_ROWS } from './testing/released';
import { actualSchema, expectedSchema } from './testing/schema';

/** The columns that a migration stores in another form, which that area's own tests check. */
const RESHAPED: Record<string, string[] | 'all'>[] = Object.values(
  import.meta.glob('./testing/reshaped/*.ts', { eager: true, import: 'RESHAPED' }),
);

async function expectEveryRow({ services: { db } }: TestServer) {
  for (const [table, rows] of Object.entries(V1_ROWS)) {
    const reshaped = RESHAPED.flatMap((area) => area[table] ?? []);
    if (reshaped.includes('all')) continue;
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
  const stored = [...V1_ROWS.global_photos, ...V1_ROWS.close_ups].filter(({ media_key }) => media_key);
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

  const [lead, patient] = [await signInToV1(server, 'lead'), await signInToV1(server, 'patient')];
  for (const { id, practice_id, deleted_at } of V1_ROWS.patients) {
    if (deleted_at || practice_id !== V1_ROWS.companion_links[0].practice_id) continue;
    expect((await lead.chart({ id })).encounters).toHaveLength(
      V1_ROWS.encounters.filter(({ patient_id }) => patient_id === id).length,
    );
  }
  const { patient_id } = V1_ROWS.companion_links[0];
  expect(JSON.stringify(await lead.chart({ id: patient_id }))).toContain('Allergic to minoxidil');
  expect(JSON.stringify(ok(await patient.get(`/companion/patients/${patient_id}`)))).toContain(
    'in the spring',
  );
  const draft = V1_ROWS.encounters.find(({ notes }) => notes === 'Draft notes');
  await lead.addPhoto(draft);
}

describe('what 0.1.0 stored opens whole', () => {
  test.for(['folder', 'dump', 'backup'] as const)('from its %s', async (what, { skip }) => {
    skip(what === 'dump' && !onPostgres, 'Needs npm run test:scaled.');
    await expectWhole(await upgradedServer(what));
  });
});

test('before it migrates, the server copies the embedded database as it was, for its owner only', async () => {
  const server = await upgradedServer('folder');
  const folder = server.services.config.dataDir;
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
  expect((await sql`select * from audit_events`.execute(copy)).rows).toHaveLength(
    V1_ROWS.audit_events.length,
  );
});

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../settings/config';
import { allRows, fullRecord, newStorage, startTestServer } from '../../testing';
import { openDatabase } from './open';

// The first migration is built from the table definitions, and a database in use has already run it. If this
// fails, those databases need a further migration that makes the same change. Update the file only with one.
test('a new database has the tables that databases in use were migrated to', async () => {
  const storage = await newStorage({ embedded: true });
  onTestFinished(storage.remove);
  const { db } = await openDatabase(readConfig(storage.env));
  const { rows } = await sql<{ sql: string }>`
    select sql from sqlite_master where sql is not null order by tbl_name, name`.execute(db);
  await db.destroy();
  await expect(rows.map((row) => `${row.sql};\n`).join('')).toMatchFileSnapshot('testing/schema.sql');
});

test('a database at the first migration keeps its rows, and gains the index of audit events by patient', async () => {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  const dropIndex = sql`drop index audit_events_by_patient`;
  const old = await startTestServer({ storage });
  await dropIndex.execute(old.services.db);
  await sql`delete from kysely_migration where name > '001-initial'`.execute(old.services.db);
  await fullRecord(await old.newPractice());
  const before = await allRows(old.services);
  await old.close();

  const upgraded = await startTestServer({ storage });
  onTestFinished(upgraded.close);
  expect(await allRows(upgraded.services)).toEqual(before);
  await expect(dropIndex.execute(upgraded.services.db)).resolves.toBeDefined();
});

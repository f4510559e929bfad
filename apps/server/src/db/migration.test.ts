import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config';
import { newStorage } from '../testing/storage';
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

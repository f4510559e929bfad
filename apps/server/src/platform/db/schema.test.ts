import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { newStorage, onPostgres } from '../../testing/storage';
import { actualSchema, expectedSchema } from '../../testing/schema';
import { readConfig } from '../settings/config';
import { changingSchema } from './migrate';
import { addColumn, addReference, changeRows, makeNullable, readRows } from './migrations/steps';
import { openDatabase } from './open';

const dialect = onPostgres ? 'postgres' : 'sqlite';

async function newDatabase() {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  const config = readConfig(storage.env);
  const { db } = await openDatabase(config);
  onTestFinished(() => db.destroy());
  return { db, config };
}

test('migrating from nothing gives the tables, columns, keys and indexes that the code expects', async () => {
  expect(await actualSchema((await newDatabase()).db, dialect)).toEqual(expectedSchema());
});

test('data from a newer version is refused by name', async () => {
  const { db, config } = await newDatabase();
  await sql`insert into kysely_migration values ('999-later', '2030-01-01')`.execute(db);
  await db.updateTable('server_facts').set({ fact: '9.1.0' }).where('id', '=', 'version').execute();
  await expect(openDatabase(config)).rejects.toThrow(/Dermomap 9.1.0 \(level 999-later\), which is newer/);
});

test('the steps of a migration keep the rows, and a failed one changes nothing', async () => {
  const { db } = await newDatabase();
  await db.insertInto('rate_limits').values({ id: 'a', tries: 1, expires_at: 'soon' }).execute();
  const failed = changingSchema(db, dialect, async (on: never) => {
    await addColumn(on, dialect, 'rate_limits', 'names', 'json', ["it's"]);
    await makeNullable(on, 'rate_limits', 'expires_at');
    await changeRows(on, 'rate_limits', () => ({ expires_at: null }));
    expect(await readRows(on, 'rate_limits')).toEqual([
      { id: 'a', tries: 1, expires_at: null, names: `["it's"]` },
    ]);
    await addColumn(on, dialect, 'sites', 'first_visit', 'text?');
    await addReference(on, dialect, 'sites', 'first_visit', 'encounters');
    const [{ keys }, before] = [(await actualSchema(on, dialect)).sites, expectedSchema().sites];
    expect(keys).toEqual([...before.keys, 'first_visit,practice_id > encounters'].sort());
    throw new Error('Stopped.');
  });
  await expect(failed).rejects.toThrow('Stopped.');
  expect(await actualSchema(db, dialect)).toEqual(expectedSchema());
  expect(await readRows(db as never, 'rate_limits')).toEqual([{ id: 'a', tries: 1, expires_at: 'soon' }]);
});

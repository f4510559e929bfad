// A home set, its review and its retake request become records of their own.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createTable, dropColumn, IN_CHART, type Dialect, type MigrationDb, type TableShape } from './steps';

const references = { patient_id: 'patients' };

const TABLES: Record<string, TableShape> = {
  home_sets: {
    columns: {
      ...IN_CHART,
      set_id: 'text',
      date: 'text',
      seq: 'integer',
      sent_by: 'text?',
      photo_ids: 'json',
      moved_ids: 'json',
      moved_from: 'text?',
      altered_at: 'text?',
    },
    references,
  },
  check_ins: {
    columns: { ...IN_CHART, encounter_id: 'text', answers: 'json', photo_note: 'text' },
    references: { ...references, encounter_id: 'encounters' },
  },
  home_reviews: {
    columns: { ...IN_CHART, set_id: 'text', author_name: 'text?', text: 'text', withdrawn: 'boolean' },
    references,
  },
  retake_requests: {
    columns: {
      ...IN_CHART,
      set_id: 'text',
      author_id: 'text?',
      author_name: 'text?',
      views: 'json',
      reason: 'text',
      after_seq: 'integer',
    },
    references,
  },
  home_plans: { columns: { ...IN_CHART, labels: 'json', instrument_codes: 'json' }, references },
};

interface SentSet {
  id: string;
  practice_id: string;
  patient_id: string;
  date: string;
  created_at: string;
  reviewed_at: string | null;
  retake_angles: string;
  retake_reason: string;
}

async function carryOver(db: MigrationDb, set: SentSet, siblings: SentSet[]): Promise<void> {
  const { id: set_id, practice_id, patient_id, date, created_at, reviewed_at } = set;
  async function add(table_name: string, fields: Record<string, unknown>): Promise<void> {
    const row = { id: randomUUID(), practice_id, patient_id };
    await db
      .insertInto(table_name)
      .values({ ...row, set_id, ...fields })
      .execute();
    await db
      .insertInto('record_ids')
      .values({ ...row, table_name, deleted: false })
      .execute();
  }

  const photos = await sql<{ id: string }>`
    select id from global_photos where encounter_id = ${set_id} and origin = 'patient' order by seq`.execute(
    db,
  );
  const senders = await sql<{ actor_id: string }>`select actor_id from audit_events
    where practice_id = ${practice_id} and entity_id = ${set_id} and action = 'create'`.execute(db);
  await add('home_sets', {
    created_at,
    date,
    seq: siblings.indexOf(set) + 1,
    sent_by: senders.rows[0]?.actor_id ?? null,
    photo_ids: JSON.stringify(photos.rows.map(({ id }) => id)),
    moved_ids: '[]',
  });
  if (!reviewed_at) return;

  await add('home_reviews', { created_at: reviewed_at, text: '', withdrawn: false });
  const angles: string[] = JSON.parse(set.retake_angles);
  if (angles.length === 0) return;
  await add('retake_requests', {
    created_at: reviewed_at,
    views: JSON.stringify(angles.map((angle_code) => ({ angle_code, label: null }))),
    reason: set.retake_reason,
    after_seq: siblings.filter((other) => other.created_at <= reviewed_at).length,
  });
}

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  for (const [name, shape] of Object.entries(TABLES)) await createTable(db, dialect, name, shape);

  const { rows } = await sql<SentSet>`
    select * from encounters where source = 'patient' order by created_at, id`.execute(db);
  const byPatient = new Map<string, SentSet[]>();
  for (const set of rows) byPatient.set(set.patient_id, [...(byPatient.get(set.patient_id) ?? []), set]);
  for (const sets of byPatient.values()) for (const set of sets) await carryOver(db, set, sets);

  for (const column of ['reviewed_at', 'retake_angles', 'retake_reason'])
    await dropColumn(db, 'encounters', column);
}

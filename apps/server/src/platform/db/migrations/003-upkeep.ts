import { sql } from 'kysely';
import { createTable, type Dialect, type MigrationDb } from './steps';

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await createTable(db, dialect, 'restores', {
    columns: { id: 'text', backup_at: 'text', restored_at: 'text', undone: 'json' },
  });
  await createTable(db, dialect, 'job_runs', {
    columns: { id: 'text', claimed_until: 'text', succeeded_at: 'text?', failure: 'text?' },
  });
  await createTable(db, dialect, 'deletions_seen', {
    columns: { practice_id: 'text', patient_id: 'text', deleted_at: 'text', seen_at: 'text' },
    primaryKey: ['patient_id'],
    references: { patient_id: 'patients' },
  });

  // Patients who are already deleted keep the time that they have waited, and the first start has a time to go by.
  await sql`insert into deletions_seen (practice_id, patient_id, deleted_at, seen_at)
    select practice_id, id, deleted_at, deleted_at from patients where deleted_at is not null`.execute(db);
  await sql`insert into server_facts (id, fact)
    select 'clock', at from audit_events order by at desc limit 1`.execute(db);
  await sql`drop table if exists kysely_migration_lock`.execute(db);
}

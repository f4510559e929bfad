import { sql } from 'kysely';
import type { MigrationDb } from './steps';

export function up(db: MigrationDb): Promise<void> {
  return db.schema
    .createIndex('audit_events_by_patient')
    .ifNotExists()
    .on('audit_events')
    .expression(sql`practice_id, (json(detail) ->> 'patient_id'), at, id`)
    .execute();
}

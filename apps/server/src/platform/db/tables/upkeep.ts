import { json, nullable, table, text } from './table';

/** An audit event that gave or took access. */
export interface AccessChange {
  id: string;
  practice_id: string;
  action: string;
  entity: string;
  entity_id: string;
  at: string;
}

export const upkeepTables = {
  /** One row at most: the latest restore, with the access that had been taken away since its backup. */
  restores: table({ id: text(), backup_at: text(), restored_at: text(), undone: json<AccessChange[]>() }),

  /** Jobs that one of several servers does for all. `failure` says what was wrong with the last try. */
  job_runs: table({
    id: text<'nightly_backup' | 'manual_backup' | 'access_journal'>(),
    claimed_until: text(),
    succeeded_at: nullable(text()),
    failure: nullable(text()),
  }),

  /** When the purge first saw each deletion, since the deletion's own time may come from a wrong clock. */
  deletions_seen: table(
    { practice_id: text(), patient_id: text(), deleted_at: text(), seen_at: text() },
    { primaryKey: ['patient_id'], references: { patient_id: 'patients' } },
  ),
};

import type { Table } from '@dermomap/core';
import { sql } from 'kysely';
import { boolean, integer, json, nullable, table, text } from './table';

/** The patient whom an audit event concerns. It is indexed as written here, which both dialects accept. */
export const AUDITED_PATIENT = sql<string>`(json(detail) ->> 'patient_id')`;

/** What the server keeps about the records, beside the records themselves. */
export const ledgerTables = {
  /** Ids only, and no key to a user or patient, so that an event outlives a purge. */
  audit_events: table(
    {
      id: text(),
      practice_id: text(),
      actor_id: nullable(text()),
      action: text(),
      entity: text(),
      entity_id: text(),
      at: text(),
      detail: json<Record<string, unknown>>(),
    },
    {
      indexes: [
        ['practice_id', 'at', 'id'],
        ['practice_id', 'entity_id', 'at', 'id'],
        ['practice_id', 'actor_id', 'at', 'id'],
        ['practice_id', 'action', 'at', 'id'],
        ['practice_id', 'entity', 'at', 'id'],
      ],
    },
  ),

  /** Every id ever used in a chart. It leads from an id to its patient, and keeps a deleted id from coming back. */
  record_ids: table(
    { id: text(), practice_id: text(), patient_id: text(), table_name: text<Table>(), deleted: boolean() },
    { references: { patient_id: 'patients' } },
  ),

  /** The patient and reply are null only inside the transaction that claims the key. */
  idempotency_keys: table(
    {
      practice_id: text(),
      user_id: text(),
      key: text(),
      request_hash: text(),
      patient_id: nullable(text()),
      reply: nullable(json<object>()),
      created_at: text(),
    },
    {
      primaryKey: ['practice_id', 'user_id', 'key'],
      indexes: [['created_at']],
      references: { patient_id: 'patients' },
    },
  ),

  search_fragments: table(
    { practice_id: text(), fragment: text(), patient_id: text() },
    { primaryKey: ['practice_id', 'fragment', 'patient_id'], references: { patient_id: 'patients' } },
  ),

  /** Counts changes to a practice's patient list. A new epoch makes devices fetch the whole list again. */
  rosters: table({ practice_id: text(), epoch: text(), counter: integer() }, { primaryKey: ['practice_id'] }),

  /** Files whose records are gone. Noted in the same commit, so that a crash cannot leave one behind. */
  discarded_media: table({ practice_id: text(), media_key: text() }, { primaryKey: ['media_key'] }),

  server_facts: table({ id: text<'key_check' | 'version' | 'clock'>(), fact: text() }),
};

import type { Expected } from '@dermomap/core';
import { boolean, integer, json, nullable, table, text } from './table';

const ofReader = { practice_id: text(), patient_id: text(), user_id: text() };
const references = { patient_id: 'patients', user_id: 'users' };

export const companionTables = {
  /** That an account opened a release or a reply, as it was shared at that time. */
  openings: table(
    { ...ofReader, id: text(), shared_at: text(), opened_at: text() },
    { primaryKey: ['user_id', 'id', 'shared_at'], references },
  ),

  /** What is expected from home, as worked out from the chart at that revision, so that lists read no charts. */
  expectations: table(
    {
      practice_id: text(),
      patient_id: text(),
      revision: integer(),
      due_on: nullable(text()),
      retake: nullable(json<NonNullable<Expected['retake']>>()),
    },
    { primaryKey: ['patient_id'], references: { patient_id: 'patients' } },
  ),

  /** The row is written before its mail goes, so that of several servers only one sends it. */
  sent_reminders: table(
    { ...ofReader, due_on: text(), round: integer(), sent_at: text(), refused: boolean() },
    { primaryKey: ['user_id', 'patient_id', 'due_on', 'round'], references },
  ),

  reminder_pauses: table(
    { user_id: text(), paused_at: text() },
    { primaryKey: ['user_id'], references: { user_id: 'users' } },
  ),
};

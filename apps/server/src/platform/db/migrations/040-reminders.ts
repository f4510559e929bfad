import { createTable, type Dialect, type MigrationDb, type TableShape } from './steps';

const references = { patient_id: 'patients' };
const ofReader = { practice_id: 'text', patient_id: 'text', user_id: 'text' } as const;

const TABLES: Record<string, TableShape> = {
  openings: {
    columns: { ...ofReader, id: 'text', shared_at: 'text', opened_at: 'text' },
    primaryKey: ['user_id', 'id', 'shared_at'],
    references: { ...references, user_id: 'users' },
  },
  expectations: {
    columns: {
      practice_id: 'text',
      patient_id: 'text',
      revision: 'integer',
      due_on: 'text?',
      retake: 'json?',
    },
    primaryKey: ['patient_id'],
    references,
  },
  sent_reminders: {
    columns: { ...ofReader, due_on: 'text', round: 'integer', sent_at: 'text', refused: 'boolean' },
    primaryKey: ['user_id', 'patient_id', 'due_on', 'round'],
    references: { ...references, user_id: 'users' },
  },
  reminder_pauses: {
    columns: { user_id: 'text', paused_at: 'text' },
    primaryKey: ['user_id'],
    references: { user_id: 'users' },
  },
};

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  for (const [name, shape] of Object.entries(TABLES)) await createTable(db, dialect, name, shape);
}

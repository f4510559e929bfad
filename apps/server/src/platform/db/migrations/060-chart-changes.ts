import { createTable, type Dialect, type MigrationDb } from './steps';

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await createTable(db, dialect, 'chart_changes', {
    columns: { practice_id: 'text', patient_id: 'text', id: 'text', table_name: 'text', revision: 'integer' },
    primaryKey: ['patient_id', 'id'],
    indexes: [['patient_id', 'revision']],
    references: { patient_id: 'patients' },
  });
}

import { addColumn, createTable, IN_CHART, makeNullable, type Dialect, type MigrationDb } from './steps';

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await createTable(db, dialect, 'alignments', {
    columns: {
      ...IN_CHART,
      from_photo_id: 'text',
      to_photo_id: 'text',
      alignment: 'json',
      by_hand: 'boolean',
    },
    references: { patient_id: 'patients' },
  });
  await addColumn(db, dialect, 'density_entries', 'count', 'json?');
  await makeNullable(db, 'density_entries', 'hairs_per_cm2');
}

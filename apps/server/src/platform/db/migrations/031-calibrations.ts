import { createTable, type Dialect, type MigrationDb } from './steps';

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await createTable(db, dialect, 'calibrations', {
    columns: {
      id: 'text',
      practice_id: 'text',
      created_at: 'text',
      created_by_name: 'text',
      device_note: 'text',
      magnification: 'integer',
      width: 'integer',
      height: 'integer',
      pixels_per_mm: 'real',
    },
  });
}

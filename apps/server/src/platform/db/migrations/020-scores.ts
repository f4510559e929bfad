import { createHash } from 'node:crypto';
import {
  addColumn,
  addReference,
  changeRows,
  createTable,
  dropColumn,
  IN_CHART,
  readRows,
  type Dialect,
  type MigrationDb,
} from './steps';

const references = { patient_id: 'patients' };

type OldBaseline = Record<keyof typeof IN_CHART | 'instrument_code' | 'instrument_version', string> & {
  outside_date: string | null;
  outside_result: number | null;
  outside_source: string | null;
};

/** The id that choosing an outside baseline derives for its score, so that a device's resent choice finds it. */
function outsideIdOf(baselineId: string): string {
  const hash = createHash('sha256')
    .update(JSON.stringify([baselineId, 'outside score']))
    .digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** An outside score was a part of the choice of baseline, so a second one replaced it. */
async function giveOutsideScoresRows(db: MigrationDb, dialect: Dialect): Promise<void> {
  await createTable(db, dialect, 'outside_scores', {
    columns: {
      ...IN_CHART,
      instrument_code: 'text',
      instrument_version: 'text',
      date: 'text',
      result: 'real',
      source: 'text',
    },
    unique: [['id', 'practice_id']],
    references,
  });
  const outside = (await readRows<OldBaseline>(db, 'baselines')).filter((row) => row.outside_date !== null);
  for (const column of ['instrument_version', 'outside_date', 'outside_result', 'outside_source'])
    await dropColumn(db, 'baselines', column);
  await addColumn(db, dialect, 'baselines', 'outside_score_id', 'text?');
  await addReference(db, dialect, 'baselines', 'outside_score_id', 'outside_scores');

  for (const row of outside) {
    const { practice_id, patient_id, created_at, instrument_code, instrument_version } = row;
    const ids = { id: outsideIdOf(row.id), practice_id, patient_id };
    const score = { date: row.outside_date, result: row.outside_result, source: row.outside_source };
    await db
      .insertInto('outside_scores')
      .values({ ...ids, ...score, created_at, instrument_code, instrument_version })
      .execute();
    await db
      .insertInto('record_ids')
      .values({ ...ids, table_name: 'outside_scores', deleted: false })
      .execute();
    await db.updateTable('baselines').set({ outside_score_id: ids.id }).where('id', '=', row.id).execute();
  }
}

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await addColumn(db, dialect, 'score_entries', 'rated', 'boolean', true);
  await addColumn(db, dialect, 'score_entries', 'tracings', 'json', {});
  await addColumn(db, dialect, 'score_entries', 'answered_by', 'json', {});
  await createTable(db, dialect, 'conditions', {
    columns: { ...IN_CHART, name: 'text', onset: 'text?' },
    references,
  });
  await createTable(db, dialect, 'treatments', {
    columns: { ...IN_CHART, name: 'text', dose: 'text', start_date: 'text', end_date: 'text?' },
    references,
  });
  await giveOutsideScoresRows(db, dialect);

  // Until now the rater gave every answer.
  await changeRows<{ inputs: string; entered_by_name: string }>(
    db,
    'score_entries',
    ({ inputs, entered_by_name: name }) => ({
      answered_by: Object.fromEntries(
        Object.keys(JSON.parse(inputs)).map((item) => [item, { name, reported_on: null }]),
      ),
    }),
  );
}

import { randomUUID } from 'node:crypto';
import {
  chartNumberKey,
  EMPTY_SUMMARY,
  hashOf,
  isolated,
  ledgerOf,
  type Ledger,
  Refusal,
  searchText,
  summaryOf,
  type Change,
  type Chart,
  type Patient,
} from '@dermomap/core';
import { isUniqueViolation } from '../../platform/db/errors';
import { indexForSearch } from './searchIndex';
import { discardFiles } from './discardedFiles';
import type { Store } from '../../platform/store/store';
import { noteUncommitted, recentChart } from './recent';

/**
 * Holds these patients against every other writer until the transaction ends, and loads their charts. This settles a
 * race between an edit and a signature. Locks are taken in order of id, so that two refiles cannot deadlock.
 */
export async function lockCharts(store: Store, patientIds: string[]): Promise<Chart[]> {
  const charts: Chart[] = [];
  for (const id of [...new Set(patientIds)].sort()) {
    await store
      .update('patients')
      .set((row) => ({ revision: row.ref('revision') }))
      .where('id', '=', id)
      .execute();
    const chart = await recentChart(store, id);
    if (chart) charts.push(chart);
  }
  return charts;
}

async function savePatient(store: Store, id: string, patient: Patient, isNew: boolean): Promise<void> {
  const row = {
    ...patient,
    search_text: searchText(patient),
    chart_no_key: patient.deleted_at ? null : chartNumberKey(patient.chart_no),
  };
  const query = isNew
    ? store.insert('patients', { ...row, revision: 0, summary: EMPTY_SUMMARY, roster_version: 0 })
    : store.update('patients').set(row).where('id', '=', id);
  try {
    await query.execute();
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const message = `Chart number ${isolated(patient.chart_no)} belongs to another patient.`;
    throw new Refusal('chart_no_taken', message, [{ field: 'chart_no', message }]);
  }
  await indexForSearch(store, patient);
}

export function patientIdOf({ id, before, after }: Change): string {
  const row = after ?? before;
  return row && 'patient_id' in row ? row.patient_id : id;
}

export function idTaken(): Refusal {
  return new Refusal('id_taken', 'That id belongs to another record, or to one that was deleted.');
}

async function trackId(store: Store, change: Change): Promise<void> {
  const { id, table, before, after } = change;
  const entry = { id, patient_id: patientIdOf(change), table_name: table, deleted: !after };
  if (before) {
    await store.update('record_ids').set(entry).where('id', '=', id).execute();
    return;
  }
  // A refile derives its sites' ids, so it may need one again. A client's own ids are checked before this.
  if (table === 'sites') {
    await store
      .delete('record_ids')
      .where('id', '=', id)
      .where('table_name', '=', table)
      .where('deleted', '=', true)
      .execute();
  }
  const claimed = await store
    .insert('record_ids', entry)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!claimed) throw idTaken();
}

async function saveRow(store: Store, change: Change): Promise<void> {
  const { id, before, after } = change;
  if (change.table === 'patients' && change.after) return savePatient(store, id, change.after, !before);
  // Kysely cannot pair a union of tables with a union of rows.
  const table = change.table as 'sites';
  if (!after) await store.delete(table).where('id', '=', id).execute();
  else if (!before) await store.insert(table, after as never).execute();
  else
    await store
      .update(table)
      .set(after as never)
      .where('id', '=', id)
      .execute();

  if (!after && before && 'sha256' in before) {
    await discardFiles(store, before);
  }
}

/** The row stays locked until commit, so versions become visible in order and a delta can miss none. */
async function nextRosterVersion(store: Store): Promise<number> {
  const { counter } = await store
    .insert('rosters', { epoch: randomUUID(), counter: 1 })
    .onConflict((conflict) =>
      conflict.column('practice_id').doUpdateSet((row) => ({ counter: row('rosters.counter', '+', 1) })),
    )
    .returning('counter')
    .executeTakeFirstOrThrow();
  return counter;
}

/** Rows to an insert, well within what either database takes as parameters. */
const BATCH = 500;

async function logChanges(
  store: Store,
  patient_id: string,
  revision: number,
  changes: Change[],
): Promise<void> {
  const entries = changes.flatMap(({ id, table }) =>
    table === 'patients' ? [] : { patient_id, id, table_name: table, revision },
  );
  for (let at = 0; at < entries.length; at += BATCH) {
    await store
      .insert('chart_changes', entries.slice(at, at + BATCH))
      .onConflict((conflict) => conflict.columns(['patient_id', 'id']).doUpdateSet({ revision }))
      .execute();
  }
}

async function publish(store: Store, chart: Chart, changes: Change[]): Promise<void> {
  const patientChanged = changes.some(({ table }) => table === 'patients');
  const summary = summaryOf(chart);
  const stored = await store
    .select('patients')
    .select('summary')
    .where('id', '=', chart.patient.id)
    .executeTakeFirst();
  const listed = patientChanged || hashOf(stored?.summary) !== hashOf(summary);
  // Taken from the clock, so that a restored backup never reuses a number that a device has seen.
  const revision = Math.max(chart.revision + 1, Date.now());
  const roster_version = listed ? await nextRosterVersion(store) : undefined;
  await store
    .update('patients')
    .set({ revision, summary, roster_version })
    .where('id', '=', chart.patient.id)
    .execute();
  await logChanges(store, chart.patient.id, revision, changes);
}

/** Stores what a ledger of locked charts changed, and raises those charts' revisions. */
export async function saveChanges(store: Store, ledger: Ledger, changes: Change[]): Promise<void> {
  noteUncommitted(store);
  const patientsOf = (change: Change): string[] => [
    patientIdOf(change),
    patientIdOf({ ...change, after: undefined }),
  ];
  for (const change of changes) {
    const [is, was] = patientsOf(change);
    if (!change.before || !change.after || is !== was) await trackId(store, change);
    await saveRow(store, change);
  }
  for (const id of new Set(changes.flatMap(patientsOf))) {
    const chart = ledger.chart(id);
    if (chart)
      await publish(
        store,
        chart,
        changes.filter((change) => patientsOf(change).includes(id)),
      );
  }
}

/**
 * A change to a chart that is the server's own doing, such as marking a photo stored. What a user asks for goes
 * through `submitWrite` instead. To audit it in the same commit, call both inside `store.transaction`.
 */
export function changeChart(
  outer: Store,
  patientId: string,
  step: (ledger: Ledger) => void,
): Promise<Change[]> {
  return outer.transaction(async (store) => {
    const ledger = ledgerOf(await lockCharts(store, [patientId]));
    const changes = ledger.transact(() => step(ledger));
    await saveChanges(store, ledger, changes);
    return changes;
  });
}

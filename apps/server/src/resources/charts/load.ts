import {
  CHART_TABLES,
  demand,
  emptyChart,
  KINDS,
  patientSchema,
  type Chart,
  type ChartChanges,
  type Ref,
  type Rows,
  type Table,
} from '@dermomap/core';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';

/** The record's own fields, without those that the server keeps beside them. */
export const PATIENT_FIELDS = patientSchema.keyof().options;

export function missing({ table, id }: Ref): Missing {
  return new Missing(KINDS[table].entity, id);
}

/** A chart with its patient and revision, and no rows yet. */
export async function loadPatient(store: Store, patientId: string): Promise<Chart | undefined> {
  const row = await store
    .select('patients')
    .select([...PATIENT_FIELDS, 'revision'])
    .where('id', '=', patientId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { revision, ...patient } = row;
  return { ...emptyChart(patient), revision };
}

/** A chart as it is stored, deleted or not, with no check of the caller's role. */
export function loadChart(outer: Store, patientId: string): Promise<Chart | undefined> {
  return outer.snapshot(async (store) => {
    const chart = await loadPatient(store, patientId);
    if (!chart) return undefined;
    for (const table of CHART_TABLES) {
      const rows = store
        .select(table as 'sites')
        .selectAll()
        .where('patient_id', '=', patientId);
      Object.assign(chart, { [table]: await rows.execute() });
    }
    return chart;
  });
}

/** What has changed since a revision. `head` is from `loadPatient`, in the same snapshot or under the chart's lock. */
export async function loadChanges(store: Store, head: Chart, since: number): Promise<ChartChanges> {
  const changed = store
    .select('chart_changes')
    .where('patient_id', '=', head.patient.id)
    .where('revision', '>', since);
  const entries = await changed.select(['id', 'table_name']).execute();
  const [changes, removed] = [{ ...head }, new Set(entries.map(({ id }) => id))];
  for (const table of new Set(entries.map((entry) => entry.table_name))) {
    const rows = await store
      .select(table as 'sites')
      .selectAll()
      .where('id', 'in', changed.select('id'))
      .execute();
    const own = rows.filter((row) => row.patient_id === head.patient.id);
    for (const { id } of own) removed.delete(id);
    Object.assign(changes, { [table]: own });
  }
  return { ...changes, removed: [...removed] };
}

export function liveChart(id: string, chart: Chart | undefined): Chart {
  if (chart?.patient.deleted_at !== null) throw missing({ table: 'patients', id });
  return chart;
}

/** A patient's whole record, for clinicians and staff. */
export async function readChart(store: Store, patientId: string): Promise<Chart> {
  demand(store.actor, 'view_record');
  return liveChart(patientId, await loadChart(store, patientId));
}

/** The whole record behind a companion. It holds clinic notes, so send only what core's companion views make of it. */
export async function readLinkedChart(store: Store, patientId: string): Promise<Chart> {
  if (!store.actor.companion_of.includes(patientId)) throw missing({ table: 'patients', id: patientId });
  return liveChart(patientId, await loadChart(store, patientId));
}

/** One row, unless it is missing, another practice's or a deleted patient's. It does not check the caller's role. */
export async function findRow<T extends Table>(
  store: Store,
  table: T,
  id: string,
): Promise<Rows[T] | undefined> {
  const query =
    table === 'patients'
      ? store.select('patients').select(PATIENT_FIELDS).where('id', '=', id).where('deleted_at', 'is', null)
      : store
          .select(table as 'sites')
          .innerJoin('patients', 'patients.id', `${table as 'sites'}.patient_id`)
          .selectAll(table as 'sites')
          .where(`${table as 'sites'}.id`, '=', id)
          .where('deleted_at', 'is', null);
  return (await query.executeTakeFirst()) as Rows[T] | undefined;
}

export async function readRow<T extends Table>(store: Store, table: T, id: string): Promise<Rows[T]> {
  const row = await findRow(store, table, id);
  if (!row) throw missing({ table, id });
  return row;
}

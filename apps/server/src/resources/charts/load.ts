import {
  CHART_TABLES,
  demand,
  emptyChart,
  KINDS,
  patientSchema,
  type Chart,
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

/** A chart as it is stored, deleted or not, with no check of the caller's role. */
export function loadChart(outer: Store, patientId: string): Promise<Chart | undefined> {
  return outer.snapshot(async (store) => {
    const row = await store
      .select('patients')
      .select([...PATIENT_FIELDS, 'revision'])
      .where('id', '=', patientId)
      .executeTakeFirst();
    if (!row) return undefined;
    const { revision, ...patient } = row;
    const chart = { ...emptyChart(patient), revision };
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

async function liveChart(store: Store, id: string): Promise<Chart> {
  const chart = await loadChart(store, id);
  if (chart?.patient.deleted_at !== null) throw missing({ table: 'patients', id });
  return chart;
}

/** A patient's whole record, for clinicians and staff. */
export async function readChart(store: Store, patientId: string): Promise<Chart> {
  demand(store.actor, 'view_record');
  return liveChart(store, patientId);
}

/** The whole record behind a companion. It holds clinic notes, so send only what core's companion views make of it. */
export async function readLinkedChart(store: Store, patientId: string): Promise<Chart> {
  if (!store.actor.companion_of.includes(patientId)) throw missing({ table: 'patients', id: patientId });
  return liveChart(store, patientId);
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

import { setImmediate } from 'node:timers/promises';
import { expectedOf } from '@dermomap/core';
import type { Store } from '../../platform/store/store';
import { loadChart } from '../charts/load';

/** The calendar date and the hour in the practice's time zone. */
export async function practiceClock(store: Store): Promise<{ today: string; hour: number }> {
  const { time_zone: timeZone } = await store.practice();
  // Swedish writes dates and times as ISO does.
  const local = new Date(store.now()).toLocaleString('sv', { timeZone });
  return { today: local.slice(0, 10), hour: Number(local.slice(11, 13)) };
}

/** Works out again what is expected from each patient whose chart has changed since it was last worked out. */
export async function refreshExpectations(store: Store): Promise<void> {
  const stale = await store
    .select('patients')
    .leftJoin('expectations', 'expectations.patient_id', 'patients.id')
    .select('patients.id')
    .where('deleted_at', 'is', null)
    .where((where) =>
      where.or([
        where('expectations.revision', '!=', where.ref('patients.revision')),
        where.and([
          where('expectations.revision', 'is', null),
          where.or([
            where('home_interval_days', 'is not', null),
            where('patients.id', 'in', store.select('retake_requests').select('patient_id')),
          ]),
        ]),
      ]),
    )
    .execute();
  for (const { id } of stale) {
    const chart = await loadChart(store, id);
    if (!chart) continue;
    const expected = { ...expectedOf(chart), revision: chart.revision };
    await store
      .insert('expectations', { ...expected, patient_id: id })
      .onConflict((conflict) => conflict.column('patient_id').doUpdateSet(expected))
      .execute();
    // SQLite answers without yielding, and a first run may read every chart.
    await setImmediate();
  }
}

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dermomap/core';
import { lockCharts } from '../resources/charts/save';
import { foreignKeysOf, TABLE_NAMES, type Db } from '../platform/db/schema';
import type { Store } from '../platform/store/store';
import { discardFiles } from '../resources/charts/discardedFiles';

export function daysAgo(store: Store, days: number): string {
  return new Date(Date.parse(store.now()) - days * DAY_MS).toISOString();
}

/** Patients deleted at or before this are due. Undefined when the practice never purges. */
async function cutOff(store: Store): Promise<string | undefined> {
  const { retention_days } = await store.practice();
  return retention_days === null ? undefined : daysAgo(store, retention_days);
}

/** A companion's account holds the patient's name and address, so it goes too unless something else needs it. */
async function removeIfUnused(db: Db, userId: string): Promise<void> {
  for (const table of ['memberships', 'companion_links'] as const) {
    if (await db.selectFrom(table).select('id').where('user_id', '=', userId).executeTakeFirst()) return;
  }
  for (const table of TABLE_NAMES) {
    for (const { columns, target } of foreignKeysOf(table)) {
      if (target === 'users')
        await db
          .deleteFrom(table)
          .where(db.dynamic.ref(String(columns[0])), '=', userId)
          .execute();
    }
  }
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

function purgePatient(outer: Store, id: string): Promise<void> {
  return outer.transaction(async (store, db) => {
    // Under the lock, since another server may have purged or restored the patient meanwhile.
    const [chart] = await lockCharts(store, [id]);
    const due = await cutOff(store);
    if (!due || !chart?.patient.deleted_at || chart.patient.deleted_at > due) return;

    const links = await store
      .select('companion_links')
      .select('user_id')
      .where('patient_id', '=', id)
      .execute();
    for (const photo of [...chart.global_photos, ...chart.close_ups]) await discardFiles(store, photo);
    // Every table that refers to a patient cascades.
    await store.delete('patients').where('id', '=', id).execute();
    // No row is left to tell a device that missed the deletion, so each fetches its list afresh.
    await store.update('rosters').set({ epoch: randomUUID() }).execute();
    for (const { user_id } of links) if (user_id) await removeIfUnused(db, user_id);
    await store.audit({ action: 'purge', entity: 'patient', entity_id: id, detail: { patient_id: id } });
  });
}

/** Removes for good the patients whose retention period has passed. Their audit events stay. */
export async function purgeDuePatients(store: Store): Promise<void> {
  const due = await cutOff(store);
  if (!due) return;
  for (const { id } of await store.select('patients').select('id').where('deleted_at', '<=', due).execute()) {
    await purgePatient(store, id);
  }
}

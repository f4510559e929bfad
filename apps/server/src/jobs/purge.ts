import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { lockCharts } from '../resources/charts/save';
import { foreignKeysOf, TABLE_NAMES, type Db } from '../platform/db/schema';
import type { Store } from '../platform/store/store';
import { discardFiles } from '../resources/charts/discardedFiles';
import type { JobContext } from './scheduling/schedule';
import { daysBefore, type TrustedTime } from './scheduling/trustedTime';

/** Notes when each deletion was first seen, and forgets those that were undone. */
async function noteDeletions(store: Store, time: TrustedTime): Promise<void> {
  const seen_at = time.latest().toISOString();
  const deleted = store.select('patients').where('deleted_at', 'is not', null);
  const same = deleted
    .select('id')
    .where('id', '=', sql.ref<string>('deletions_seen.patient_id'))
    .where('deleted_at', '=', sql.ref<string>('deletions_seen.deleted_at'));
  await store
    .delete('deletions_seen')
    .where(({ not, exists }) => not(exists(same)))
    .execute();
  // What was seen under a clock that ran ahead would otherwise wait for that date.
  await store.update('deletions_seen').set({ seen_at }).where('seen_at', '>', seen_at).execute();

  const seen = store.select('deletions_seen').select('patient_id');
  const unseen = deleted.select(['id', 'deleted_at']).$narrowType<{ deleted_at: string }>();
  for (const { id, deleted_at } of await unseen.where('id', 'not in', seen).execute()) {
    await store
      .insert('deletions_seen', { patient_id: id, deleted_at, seen_at })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** The patients whose retention period has passed since their deletion, and since that was first seen. */
async function duePatients(store: Store, time: TrustedTime): Promise<string[]> {
  const { retention_days } = await store.practice();
  if (retention_days === null) return [];
  const cutOff = daysBefore(time.earliest(), retention_days);
  const due = await store
    .select('deletions_seen')
    .innerJoin('patients', 'patients.id', 'deletions_seen.patient_id')
    .select('patients.id')
    .whereRef('patients.deleted_at', '=', 'deletions_seen.deleted_at')
    .where('patients.deleted_at', '<=', cutOff)
    .where('seen_at', '<=', cutOff)
    .execute();
  return due.map(({ id }) => id);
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

function purgePatient(outer: Store, id: string, time: TrustedTime): Promise<boolean> {
  return outer.transaction(async (store, db) => {
    // Under the lock, since another server may have purged or restored the patient meanwhile.
    const [chart] = await lockCharts(store, [id]);
    if (!chart || !(await duePatients(store, time)).includes(id)) return false;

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
    return true;
  });
}

/** Removes for good the patients whose retention period has passed. Their audit events stay. */
export async function purgeDuePatients(
  store: Store,
  time: TrustedTime,
  log: JobContext['log'],
): Promise<void> {
  await noteDeletions(store, time);
  for (const id of await duePatients(store, time)) {
    const ids = { practice_id: store.actor.practice_id, patient_id: id };
    // At a level that shows by default.
    if (await purgePatient(store, id, time)) log.warn(ids, 'A deleted patient was purged.');
  }
}

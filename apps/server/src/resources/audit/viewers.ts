import { sortedBy, type PatientViewers, type Viewer } from '@dermomap/core';
import { sql } from 'kysely';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { concerning, namesOf, testsOf } from './search';

/** Appending nothing keeps the planner from reading the whole log through its index of actors. */
const actor = sql<string | null>`actor_id || ''`;

async function tally(store: Store, patientId: string) {
  const counted = [];
  for (const way of await concerning(store, patientId)) {
    const rows = await store
      .select('audit_events')
      .select([actor.as('actor_id'), 'action'])
      .select(({ fn }) => [
        fn.countAll().as('count'),
        fn.min('at').as('first_at'),
        fn.max('at').as('last_at'),
      ])
      .where((row) => row.and(testsOf(store, way, { indexed: true })))
      .groupBy([actor, 'action'])
      .execute();
    counted.push(...rows);
  }
  return counted;
}

async function standings(store: Store, patientId: string): Promise<{ user_id: string | null; as: string }[]> {
  const members = await store.select('memberships').select(['user_id', 'role']).orderBy('role').execute();
  const links = await store
    .select('companion_links')
    .select(['user_id', 'relation'])
    .where('patient_id', '=', patientId)
    .execute();
  return [
    ...members.map(({ user_id, role }) => ({ user_id, as: role })),
    ...links.map(({ user_id, relation }) => ({ user_id, as: relation === 'self' ? 'patient' : relation })),
  ].filter(({ user_id }) => user_id !== null);
}

/** Everyone whom the log shows at a patient's record, the latest first. It outlives a deletion and the purge. */
export function viewersOf(outer: Store, patientId: string): Promise<PatientViewers> {
  return outer.transaction(async (store, db) => {
    const patient = await store
      .select('patients')
      .select(['display_name', 'chart_no', 'birth_date', 'deleted_at'])
      .where('id', '=', patientId)
      .executeTakeFirst();
    const counted = await tally(store, patientId);
    if (!patient && counted.length === 0) throw new Missing('patient', patientId);

    const names = await namesOf(
      db,
      counted.map((row) => row.actor_id),
    );
    const known = await standings(store, patientId);
    const viewers = new Map<string | null, Viewer>();
    for (const { actor_id, action, count, first_at, last_at } of sortedBy(counted, (row) => row.first_at)) {
      const viewer = viewers.get(actor_id) ?? {
        actor_id,
        actor_name: names.get(actor_id) ?? null,
        known_as: known.filter(({ user_id }) => user_id === actor_id).map(({ as }) => as),
        first_at,
        last_at,
        actions: {},
      };
      viewer.actions[action] = (viewer.actions[action] ?? 0) + Number(count);
      if (last_at > viewer.last_at) viewer.last_at = last_at;
      viewers.set(actor_id, viewer);
    }
    return {
      patient: patient ?? null,
      items: sortedBy([...viewers.values()], (viewer) => viewer.last_at).reverse(),
    };
  });
}

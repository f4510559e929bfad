import { KINDS, type RestoreReport } from '@dermomap/core';
import { sql } from 'kysely';
import type { Tables } from '../../platform/db/schema';
import { AUDITED_PATIENT } from '../../platform/db/tables/ledgers';
import type { AccessChange } from '../../platform/db/tables/upkeep';
import type { Store } from '../../platform/store/store';
import { PHOTO_TABLES } from '../media/records';

type ToDo = RestoreReport['to_do_again'][number];

const PHOTO_ENTITIES: string[] = PHOTO_TABLES.map((table) => KINDS[table].entity);
const PATIENT = ['patients.display_name as patient_name', 'patients.chart_no'] as const;

async function cameBack(store: Store, since: string): Promise<RestoreReport['came_back']> {
  const events = await store
    .select('audit_events')
    .innerJoin('patients', (join) => join.on('patients.id', '=', AUDITED_PATIENT))
    .select(['patients.id as patient_id', ...PATIENT, 'action', 'entity'])
    .where('at', '>=', since)
    .where(sql`(json(detail) ->> 'resent')`, 'is not', null)
    .orderBy('patients.display_name')
    .execute();
  const byPatient = new Map<string, RestoreReport['came_back'][number]>();
  for (const { action, entity, ...patient } of events) {
    const tally = byPatient.get(patient.patient_id) ?? { ...patient, changes: 0, photos: 0, signatures: 0 };
    tally.changes += 1;
    if (action === 'create' && PHOTO_ENTITIES.includes(entity)) tally.photos += 1;
    if (action === 'sign') tally.signatures += 1;
    byPatient.set(patient.patient_id, tally);
  }
  return [...byPatient.values()];
}

async function missingFiles(store: Store): Promise<RestoreReport['missing_files']> {
  const waiting: RestoreReport['missing_files'] = [];
  // Kysely cannot type a join on a union of tables.
  for (const table of PHOTO_TABLES as readonly string[] as 'close_ups'[]) {
    const photos = store
      .select(table)
      .innerJoin('patients', 'patients.id', `${table}.patient_id`)
      .innerJoin('encounters', 'encounters.id', `${table}.encounter_id`)
      .select([`${table}.id`, ...PATIENT, 'encounters.date as visit_date'])
      .where('upload_state', '=', 'queued')
      .where('deleted_at', 'is', null);
    waiting.push(...(await photos.execute()));
  }
  return waiting.sort((a, b) =>
    (a.patient_name + a.visit_date + a.id).localeCompare(b.patient_name + b.visit_date + b.id),
  );
}

/** Undefined when the record is not in the restored data, so that it gives nobody access. */
async function toDoFor(store: Store, { entity, entity_id: id }: AccessChange): Promise<ToDo | undefined> {
  const blank = { id, person: null, patient_name: null, visit_date: null };
  if (entity === 'encounter') {
    const visit = await store
      .select('encounters')
      .innerJoin('patients', 'patients.id', 'encounters.patient_id')
      .select([...PATIENT, 'encounters.date as visit_date', 'released'])
      .where('encounters.id', '=', id)
      .executeTakeFirst();
    return visit && { ...blank, ...visit, action: 'withdraw', done: !visit.released };
  }
  if (entity === 'membership') {
    const member = await store
      .select('memberships')
      .leftJoin('users', 'users.id', 'memberships.user_id')
      .leftJoin('invitations', 'invitations.id', 'memberships.id')
      .select((row) => [row.fn.coalesce('users.name', 'invitations.email').as('person'), 'status'])
      .where('memberships.id', '=', id)
      .executeTakeFirst();
    const action = member?.status === 'invited' ? 'revoke' : 'deactivate';
    return member && { ...blank, ...member, action, done: member.status === 'deactivated' };
  }
  const link = await store
    .select('companion_links')
    .innerJoin('patients', 'patients.id', 'companion_links.patient_id')
    .leftJoin('users', 'users.id', 'companion_links.user_id')
    .select([...PATIENT, 'users.name as person', 'status'])
    .where('companion_links.id', '=', id)
    .executeTakeFirst();
  return link && { ...blank, ...link, action: 'revoke', done: !['invited', 'active'].includes(link.status) };
}

export async function restoreReport(
  store: Store,
  { backup_at, restored_at, undone }: Tables['restores'],
): Promise<RestoreReport> {
  const to_do_again: ToDo[] = [];
  for (const change of undone.filter(({ practice_id }) => practice_id === store.actor.practice_id)) {
    const toDo = await toDoFor(store, change);
    if (toDo) to_do_again.push(toDo);
  }
  return {
    backup_at,
    restored_at,
    came_back: await cameBack(store, restored_at),
    missing_files: await missingFiles(store),
    to_do_again,
  };
}

import type { Store } from './store';

/** A device asks for an open chart every few seconds, which is one reading. */
const ONE_READING_MS = 3_600_000;

/** Logs that the caller was given a patient's record, or part of it, at most once an hour. */
export async function auditReading(store: Store, patientId: string): Promise<void> {
  const event = { action: 'read_record', entity: 'patient', entity_id: patientId };
  const recent = await store
    .select('audit_events')
    .select(['action', 'actor_id'])
    .where('entity_id', '=', patientId)
    .where('at', '>', new Date(Date.parse(store.now()) - ONE_READING_MS).toISOString())
    .execute();
  if (recent.some(({ action, actor_id }) => action === event.action && actor_id === store.actor.user_id))
    return;
  await store.audit({ ...event, detail: { patient_id: patientId } });
}

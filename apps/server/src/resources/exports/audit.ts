import { setImmediate } from 'node:timers/promises';
import { KINDS } from '@dermomap/core';
import type { NewAuditEvent } from '../../platform/store/audit';
import type { Store } from '../../platform/store/store';

export interface Export {
  format: 'pdf' | 'preview' | 'csv' | 'zip' | 'text' | 'image';
  what: 'summary' | 'report' | 'visit' | 'scores' | 'densities' | 'record' | 'photo' | 'comparison';
  encounter_ids?: string[];
  practice_wide?: true;
}

const EVENTS_AT_ONCE = 100;

/** Puts an export in its patient's log, with a view of each photo in it. Call it before any byte leaves. */
export async function auditExport(
  store: Store,
  patient_id: string,
  made: Export,
  photoIds: readonly string[] = [],
): Promise<void> {
  const closeUps = store.select('close_ups').select('id').where('patient_id', '=', patient_id);
  const closeUpIds = new Set(photoIds.length > 0 ? (await closeUps.execute()).map(({ id }) => id) : []);
  const size = made.format === 'zip' || made.what === 'photo' ? 'full' : 'preview';
  const events: NewAuditEvent[] = [
    {
      action: 'export',
      entity: 'patient',
      entity_id: patient_id,
      detail: { patient_id, ...made, photos: photoIds.length },
    },
    ...photoIds.map((id) => ({
      action: 'view_image',
      entity: KINDS[closeUpIds.has(id) ? 'close_ups' : 'global_photos'].entity,
      entity_id: id,
      detail: { patient_id, size, in: made.format },
    })),
  ];
  for (let start = 0; start < events.length; start += EVENTS_AT_ONCE) {
    await store.audit(...events.slice(start, start + EVENTS_AT_ONCE));
    await setImmediate();
  }
}

/** The practice's own event. Each patient in the export gets theirs as their turn comes. */
export function auditPracticeExport(store: Store, { format, what }: Export): Promise<void> {
  const detail = { format, what, itemised: true };
  return store.audit({ action: 'export', entity: 'practice', entity_id: store.actor.practice_id, detail });
}

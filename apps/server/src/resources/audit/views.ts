import { can, KINDS } from '@dermomap/core';
import { linkedPhotoIds } from '../charts/recent';
import { once } from '../../platform/http/idempotency';
import type { Store } from '../../platform/store/store';

interface Views {
  photo_ids: string[];
  /** By the device's clock, which is only recorded: an event's own time is always the server's. */
  viewed_at?: string;
}

async function visibleToCompanion(store: Store): Promise<Set<string>> {
  const visible = new Set<string>();
  for (const patientId of store.actor.companion_of) {
    for (const id of await linkedPhotoIds(store, patientId)) visible.add(id);
  }
  return visible;
}

/**
 * Audits photos that were opened from a device's own copy. For staff, a photo deleted since still counts. Ids that
 * the caller may not see are passed over in silence, so the answer reveals nothing.
 */
export async function recordViews(
  outer: Store,
  { photo_ids: photoIds, viewed_at }: Views,
  key?: string,
): Promise<void> {
  if (photoIds.length === 0) return;
  await once(outer, { key, request: photoIds }, async (store) => {
    const photos = await store
      .select('record_ids')
      .selectAll()
      .where('id', 'in', photoIds)
      .where('table_name', 'in', ['global_photos', 'close_ups'])
      .execute();
    const allowed = can(store.actor, 'view_record') ? undefined : await visibleToCompanion(store);
    await store.audit(
      ...photos
        .filter(({ id }) => allowed?.has(id) ?? true)
        .map(({ id, table_name, patient_id }) => ({
          action: 'view_image',
          entity: KINDS[table_name].entity,
          entity_id: id,
          detail: { patient_id, cached: true, viewed_at },
        })),
    );
    return { reply: {}, patient_id: null };
  });
}

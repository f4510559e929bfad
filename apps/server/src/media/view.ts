import { can, companionPhotoIds, ENTITY_NAMES, idSchema, type MediaSize } from '@dermomap/core';
import { readLinkedChart } from '../charts/load';
import { Missing, plainProblem } from '../http/problems';
import type { Store } from '../store/store';
import { photoIdOf } from './library';
import { findPhoto, type PhotoRecord } from './records';
import { explainStorageFailure } from './storage';

async function maySee(store: Store, { row }: PhotoRecord): Promise<boolean> {
  if (can(store.actor, 'view_record')) return true;
  if (!store.actor.companion_of.includes(row.patient_id)) return false;
  return companionPhotoIds(await readLinkedChart(store, row.patient_id)).has(row.id);
}

/** A photo at any size, for a caller who may see it. No byte leaves before the view is in the audit log. */
export async function viewPhoto(store: Store, key: string, size: MediaSize): Promise<Buffer> {
  const id = idSchema.safeParse(photoIdOf(key)).data;
  if (!id) throw plainProblem(404);
  const photo = await findPhoto(store, id);
  if (photo?.row.media_key !== key || !(await maySee(store, photo))) throw new Missing('photo', id);

  const image = await store.services.photos.read(key, size).catch(explainStorageFailure);
  const detail = { patient_id: photo.row.patient_id, size };
  await store.audit({ action: 'view_image', entity: ENTITY_NAMES[photo.table], entity_id: id, detail });
  return image;
}

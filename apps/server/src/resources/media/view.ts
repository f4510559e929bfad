import { can, KINDS, idSchema, mediaSizeSchema } from '@dermomap/core';
import { z } from 'zod';
import { linkedPhotoIds } from '../charts/recent';
import { Missing, plainProblem } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { photoIdOf } from '../../platform/images/library';
import { findPhoto, type PhotoRecord } from './records';
import { explainStorageFailure } from './storage';

export const viewSchema = z.object({
  size: mediaSizeSchema.default('full'),
  purpose: z
    .enum(['view', 'cache', 'list'])
    .default('view')
    .describe(
      '`cache` for a copy fetched ahead, which nobody has seen yet; `list` for a thumbnail beside a name.',
    ),
});

async function maySee(store: Store, { row }: PhotoRecord): Promise<boolean> {
  return can(store.actor, 'view_record') || (await linkedPhotoIds(store, row.patient_id)).has(row.id);
}

/** A photo at any size, for a caller who may see it. No byte leaves before the view is in the audit log. */
export async function viewPhoto(
  store: Store,
  key: string,
  { size, purpose }: z.infer<typeof viewSchema>,
): Promise<Buffer> {
  const id = idSchema.safeParse(photoIdOf(key)).data;
  if (!id) throw plainProblem(404);
  const photo = await findPhoto(store, id);
  if (photo?.row.media_key !== key || !(await maySee(store, photo))) throw new Missing('photo', id);

  const image = await store.services.photos.read(key, size).catch(explainStorageFailure);
  const detail = { patient_id: photo.row.patient_id, size };
  const listed = purpose === 'list' && size === 'thumb';
  const action = purpose === 'cache' ? 'cache_image' : listed ? 'list_image' : 'view_image';
  await store.audit({ action, entity: KINDS[photo.table].entity, entity_id: id, detail });
  return image;
}

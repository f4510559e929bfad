import { KINDS, type Photo } from '@dermomap/core';
import { z } from 'zod';
import { changeChart } from '../charts/save';
import { Missing } from '../../platform/problems/problems';
import type { Store } from '../../platform/store/store';
import { ImageRefused, mismatched } from '../../platform/images/refused';
import { mediaKeyOf } from '../../platform/images/library';
import type { Upload } from './receive';
import { findPhoto, type PhotoRecord } from './records';
import { explainStorageFailure } from './storage';

export const storedPhotoSchema = z.object({ media_key: z.string(), width: z.int(), height: z.int() });
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

type Outcome = Pick<Photo, 'upload_state'> & Partial<StoredPhoto>;

/**
 * Notes how an upload ended, even in a signed encounter, and returns the record's state after it: undefined when the
 * record has gone meanwhile. A stored photo stays stored.
 */
async function settle(
  outer: Store,
  photoId: string,
  outcome: Outcome,
  action: 'upload' | 'upload_refused' | 'mark_lost',
): Promise<Photo['upload_state'] | undefined> {
  const photo = await findPhoto(outer, photoId);
  if (!photo) return undefined;
  const { table, row } = photo;
  const state = await outer.transaction(async (store) => {
    let current: Photo | undefined;
    const changes = await changeChart(store, row.patient_id, (ledger) => {
      const locked = ledger.find(table, photoId);
      if (locked && locked.upload_state !== 'stored') ledger.update(table, locked, outcome);
      current = ledger.find(table, photoId);
    });
    if (changes.length > 0) {
      const detail = { patient_id: row.patient_id };
      await store.audit({ action, entity: KINDS[table].entity, entity_id: photoId, detail });
    }
    return current?.upload_state;
  });
  // Between the lookup and the lock, it was deleted or refiled to another patient.
  return state ?? settle(outer, photoId, outcome, action);
}

async function keep(store: Store, { row }: PhotoRecord, file: Upload['file']): Promise<StoredPhoto> {
  if (file instanceof ImageRefused) throw file;
  if (file.sha256 !== row.sha256) throw mismatched();
  const { media_key, width, height } = row;
  if (media_key && width && height) return { media_key, width, height };

  const { photos } = store.services;
  const key = mediaKeyOf(row);
  const stored = { media_key: key, ...(await photos.add(key, file.bytes).catch(explainStorageFailure)) };
  if (await settle(store, row.id, { ...stored, upload_state: 'stored' }, 'upload')) return stored;

  // A deleted patient's photo is only hidden, and its files go with the purge.
  const hidden = store
    .select('record_ids')
    .select('id')
    .where('id', '=', row.id)
    .where('deleted', '=', false);
  if (!(await hidden.executeTakeFirst())) await photos.remove(key);
  throw new Missing('photo', row.id);
}

/**
 * Keeps the bytes of a photo whose record has arrived, and answers only once they are durable. It is safe to repeat.
 * A bad file marks the record `failed`; a failure of the storage leaves it `queued`.
 */
export async function acceptUpload(
  store: Store,
  { photoId, file }: Upload,
  isAllowed: (photo: PhotoRecord) => boolean = () => true,
): Promise<StoredPhoto> {
  const photo = await findPhoto(store, photoId);
  if (!photo || !isAllowed(photo)) throw new Missing('photo', photoId);
  try {
    return await keep(store, photo, file);
  } catch (error) {
    if (error instanceof ImageRefused)
      await settle(store, photoId, { upload_state: 'failed' }, 'upload_refused');
    throw error;
  }
}

/** Stops waiting for a file that nobody has, so that its visit can be released. A stored photo stays as it is. */
export async function markLost(store: Store, photoId: string): Promise<void> {
  if (!(await settle(store, photoId, { upload_state: 'failed' }, 'mark_lost')))
    throw new Missing('photo', photoId);
}

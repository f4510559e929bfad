import { mediaKeyOf } from '../../platform/images/library';
import type { Store } from '../../platform/store/store';

/** Notes, in the transaction that removes a photo's record, that its files must go too. */
export async function discardFiles(store: Store, photo: Parameters<typeof mediaKeyOf>[0]): Promise<void> {
  await store
    .insert('discarded_media', { media_key: mediaKeyOf(photo) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call it outside any transaction. It is safe to run on several servers at once. */
export async function removeDiscardedFiles(store: Store): Promise<void> {
  for (const { media_key } of await store.select('discarded_media').select('media_key').execute()) {
    await store.services.photos.remove(media_key);
    await store.delete('discarded_media').where('media_key', '=', media_key).execute();
  }
}

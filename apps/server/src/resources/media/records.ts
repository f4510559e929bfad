import type { CloseUp, GlobalPhoto } from '@dermomap/core';
import { findRow } from '../charts/load';
import type { Store } from '../../platform/store/store';

export const PHOTO_TABLES = ['global_photos', 'close_ups'] as const;

export type PhotoRecord = { table: 'global_photos'; row: GlobalPhoto } | { table: 'close_ups'; row: CloseUp };

/** A global photo or close-up of a patient in the caller's practice. It does not check the caller's role. */
export async function findPhoto(store: Store, id: string): Promise<PhotoRecord | undefined> {
  const global = await findRow(store, 'global_photos', id);
  if (global) return { table: 'global_photos', row: global };
  const closeUp = await findRow(store, 'close_ups', id);
  return closeUp && { table: 'close_ups', row: closeUp };
}

// The entries of a backup, in order: `format`; `photos/<blob>`; `rows/<table>/<page>`, as JSON lists, with each
// table after those that it refers to; and `summary`.
import { TABLE_NAMES } from '../../platform/db/schema';

export const FORMAT = 'dermomap-backup-1';

/** The key check belongs to the database that it is in. */
export const BACKED_UP_TABLES = TABLE_NAMES.filter((table) => table !== 'server_facts');

export const PHOTO_TABLES = ['global_photos', 'close_ups'] as const;

export interface Summary {
  rows: number;
  photos: number;
  /** The ids of photos whose file was already missing or unreadable when the backup was made. */
  lost: string[];
}

/** Told after each photo or page of rows. `total` is absent when it is not known yet. */
export type Progress = (step: 'photos' | 'rows', done: number, total?: number) => void;

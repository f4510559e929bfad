// The entries of a backup, in order: `format`; `about`; `photos/<blob>`, or else `photos-beside`, which lists the media
// keys whose files lie in the folder beside it; `rows/<table>/<page>`, as JSON lists; and `summary`.
import { dirname, join } from 'node:path';
import { encrypted, fileStore, type BlobStore } from '../../platform/blobs';
import { TABLE_NAMES } from '../../platform/db/schema';

export const FORMAT = 'dermomap-backup-2';

export interface About {
  version: string;
  /** The level of the database that the rows come from. */
  level: string;
}

/** The first format has no `about`, and its summary has no time. */
export const FIRST_FORMAT = 'dermomap-backup-1';
export const ABOUT_FIRST_FORMAT: About = { version: '0.1.0', level: '002-audit-by-patient' };

/** The others are about the server that they are on. */
export const BACKED_UP_TABLES = TABLE_NAMES.filter(
  (table) => !['server_facts', 'job_runs', 'restores'].includes(table),
);

export interface Summary {
  rows: number;
  photos: number;
  /** The ids of photos whose file was missing or unreadable. */
  lost: string[];
  /** The moment that the rows are from. */
  taken_at: string;
}

/** Told after each photo or page of rows. `total` is absent when it is not known yet. */
export type Progress = (step: 'photos' | 'rows', done: number, total?: number) => void;

export const photoFolderBeside = (file: string): string => join(dirname(file), 'photos');

/** The photos that the nightly backups in a folder share. */
export function photosBeside(file: string, backupKey: Buffer): BlobStore {
  return encrypted(fileStore(photoFolderBeside(file)), backupKey);
}

export const jsonEntry = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

// BACKUP_DIR holds a file of rows for each night, and one folder of photos that those files share.
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@dermomap/core';
import { UNFINISHED } from '../../platform/blobs/files';
import { readArchive } from './archive';
import { photoFolderBeside } from './format';

const NIGHTLY = /^nightly-\d{8}T\d{6}Z\.backup/;
const BLOB_OF_PHOTO = /^([0-9a-f-]{53})\./;

/** Names sort as their times do. */
export function nightlyFile(folder: string, instant: string): string {
  return join(folder, `nightly-${instant.replace(/[-:]|\.\d+/g, '')}.backup`);
}

async function nightlyFiles(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => NIGHTLY.test(name));
  return names.sort().map((name) => join(folder, name));
}

/** One that is dated after tomorrow was made under a wrong clock, and may be the oldest. */
export async function newestNightly(folder: string): Promise<string | undefined> {
  const last = nightlyFile(folder, new Date(Date.now() + DAY_MS).toISOString());
  return (await nightlyFiles(folder)).filter((file) => file <= last && !file.endsWith(UNFINISHED)).at(-1);
}

async function mediaKeysIn(file: string, backupKey: Buffer): Promise<string[]> {
  for await (const { name, bytes } of readArchive(file, backupKey)) {
    if (name === 'photos-beside') return JSON.parse(bytes.toString());
  }
  return [];
}

/**
 * Removes the nights outside a span, except the one just made, then the photos that no night needs, and whatever a
 * killed server left half written. Files of other names are never touched.
 */
export async function pruneNightlies(
  folder: string,
  backupKey: Buffer,
  keep: { from: string; to: string; file: string },
): Promise<void> {
  const [first, last] = [nightlyFile(folder, keep.from), nightlyFile(folder, keep.to)];
  const kept: string[] = [];
  for (const file of await nightlyFiles(folder)) {
    if (file === keep.file || (file >= first && file <= last && !file.endsWith(UNFINISHED))) kept.push(file);
    else await rm(file);
  }

  // A night that cannot be read stops this, since any photo may be its.
  const needed = new Set<string>();
  for (const file of kept) for (const key of await mediaKeysIn(file, backupKey)) needed.add(key);
  for (const entry of await readdir(photoFolderBeside(keep.file), { recursive: true, withFileTypes: true })) {
    const key = BLOB_OF_PHOTO.exec(entry.name)?.[1];
    if (key && (!needed.has(key) || entry.name.endsWith(UNFINISHED)))
      await rm(join(entry.parentPath, entry.name));
  }
}

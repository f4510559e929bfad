import { BlobDamaged, type BlobStore } from '../../platform/blobs';
import { LATEST_LEVEL, VERSION } from '../../platform/db/migrate';
import { SCHEMA, type Db } from '../../platform/db/schema';
import { beyond } from '../../platform/http/paging';
import { blobNamesOf, photoIdOf } from '../../platform/images/library';
import type { Services } from '../../platform/store/services';
import { PHOTO_TABLES } from '../../resources/media/records';
import type { AddEntry } from './archive';
import { BACKED_UP_TABLES, FORMAT, jsonEntry, type About, type Progress, type Summary } from './format';

/** A page is restored by one statement, and SQLite takes 32,766 values in one. */
const PAGE_ROWS = 500;

/** Where a backup puts photos. */
export interface PhotoKeeper {
  /** False when the photo's file cannot be had. */
  keep(mediaKey: string): Promise<boolean>;
  /** Told, before the rows are written, which photos they name. */
  settle?(mediaKeys: string[]): Promise<void>;
}

async function storedKeys(db: Db): Promise<string[]> {
  const keys: string[] = [];
  for (const table of PHOTO_TABLES) {
    const photos = await db.selectFrom(table).select('media_key').execute();
    for (const { media_key } of photos) if (media_key) keys.push(media_key);
  }
  return keys;
}

/** One damaged file must not stop every backup from then on. A store that cannot be reached does stop this one. */
export function readOrNull(blobs: BlobStore, name: string): Promise<Buffer | null> {
  return blobs.get(name).catch((error: unknown) => {
    if (error instanceof BlobDamaged) return null;
    throw error;
  });
}

/** Hands over a photo's blobs with the original last, so that where the original is, all are. False without one. */
export async function copyPhoto(from: BlobStore, mediaKey: string, put: BlobStore['put']): Promise<boolean> {
  const [name, ...sizes] = blobNamesOf(mediaKey);
  const original = await readOrNull(from, name);
  if (!original) return false;
  for (const size of sizes) {
    const bytes = await readOrNull(from, size);
    if (bytes) await put(size, bytes);
  }
  await put(name, original);
  return true;
}

async function copyRows(db: Db, add: AddEntry, progress: Progress): Promise<number> {
  let count = 0;
  for (const table of BACKED_UP_TABLES) {
    const { primaryKey = ['id'] } = SCHEMA[table];
    let all = db.selectFrom(table).selectAll().limit(PAGE_ROWS);
    for (const column of primaryKey) all = all.orderBy(db.dynamic.ref(column));

    let rows: Record<string, unknown>[] = await all.execute();
    for (let page = 0; rows.length > 0; page++) {
      await add(`rows/${table}/${page}`, jsonEntry(rows));
      progress('rows', (count += rows.length));
      const last = Object.fromEntries(primaryKey.map((column) => [column, rows.at(-1)?.[column] as string]));
      rows = await all.where(beyond('>', last)).execute();
    }
  }
  return count;
}

/**
 * The rows come from one snapshot, and every photo that they name is kept. Photos take longest, so they are copied
 * first and the snapshot only catches up. A file that has gone may belong to a draft deleted just now, so the
 * snapshot is then taken again; if its record is still there, the file was lost before the backup.
 */
export async function writeSnapshot(
  { db, clock }: Services,
  add: AddEntry,
  photos: PhotoKeeper,
  progress: Progress,
): Promise<Summary> {
  const tried = new Set<string>();
  const absent = new Set<string>();

  async function copyPhotos(keys: string[]): Promise<void> {
    const fresh = keys.filter((key) => !tried.has(key));
    const total = tried.size + fresh.length;
    for (const key of fresh) {
      if (!(await photos.keep(key))) absent.add(key);
      progress('photos', tried.add(key).size, total);
    }
  }

  async function finish(snapshot: Db): Promise<Summary | undefined> {
    const taken_at = clock().toISOString();
    const keys = await storedKeys(snapshot);
    const knownAbsent = absent.size;
    await copyPhotos(keys);
    if (absent.size > knownAbsent) return undefined;
    await photos.settle?.(keys.filter((key) => !absent.has(key)));
    const lost = keys.filter((key) => absent.has(key)).map(photoIdOf);
    return {
      rows: await copyRows(snapshot, add, progress),
      photos: keys.length - lost.length,
      lost,
      taken_at,
    };
  }

  await add('format', Buffer.from(FORMAT));
  await add('about', jsonEntry({ version: VERSION, level: LATEST_LEVEL } satisfies About));
  let summary: Summary | undefined;
  while (!summary) {
    await copyPhotos(await storedKeys(db));
    summary = await db.transaction().setIsolationLevel('repeatable read').execute(finish);
  }
  await add('summary', jsonEntry(summary));
  return summary;
}

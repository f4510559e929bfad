import { existsSync } from 'node:fs';
import { SetupError, type Config } from '../../platform/settings/config';
import { codeOf, isStorageFull } from '../../platform/db/errors';
import { databaseFile } from '../../platform/db/open';
import { SCHEMA, type Db } from '../../platform/db/schema';
import { beyond } from '../../platform/http/paging';
import { loadKeys } from '../../platform/settings/keys';
import { BlobDamaged, type BlobStore } from '../../platform/blobs';
import { blobNamesOf, photoIdOf } from '../../platform/images/library';
import { openServices, type Services } from '../../platform/store/services';
import { writeArchive, type AddEntry } from './archive';
import { BACKED_UP_TABLES, FORMAT, PHOTO_TABLES, type Progress, type Summary } from './format';

const PAGE_ROWS = 1000;

async function storedKeys(db: Db): Promise<string[]> {
  const keys: string[] = [];
  for (const table of PHOTO_TABLES) {
    const photos = await db.selectFrom(table).select('media_key').execute();
    for (const { media_key } of photos) if (media_key) keys.push(media_key);
  }
  return keys;
}

/** One damaged file must not stop every backup from then on. A store that cannot be reached does stop this one. */
function readOrNull(blobs: BlobStore, name: string): Promise<Buffer | null> {
  return blobs.get(name).catch((error: unknown) => {
    if (error instanceof BlobDamaged) return null;
    throw error;
  });
}

async function copyRows(db: Db, add: AddEntry, progress: Progress): Promise<number> {
  let count = 0;
  for (const table of BACKED_UP_TABLES) {
    const { primaryKey = ['id'] } = SCHEMA[table];
    let all = db.selectFrom(table).selectAll().limit(PAGE_ROWS);
    for (const column of primaryKey) all = all.orderBy(db.dynamic.ref(column));

    let rows: Record<string, unknown>[] = await all.execute();
    for (let page = 0; rows.length > 0; page++) {
      await add(`rows/${table}/${page}`, Buffer.from(JSON.stringify(rows)));
      progress('rows', (count += rows.length));
      const last = Object.fromEntries(primaryKey.map((column) => [column, rows.at(-1)?.[column] as string]));
      rows = await all.where(beyond('>', last)).execute();
    }
  }
  return count;
}

/**
 * The rows come from one snapshot, and every photo that they name is in the archive. Photos take longest, so they are
 * copied first and the snapshot only catches up. A file that has gone may belong to a draft deleted just now, so the
 * snapshot is then taken again; if its record is still there, the file was lost before the backup.
 */
async function copyAll({ db, blobs }: Services, add: AddEntry, progress: Progress): Promise<Summary> {
  const tried = new Set<string>();
  const absent = new Set<string>();

  async function copyPhotos(keys: string[]): Promise<void> {
    const fresh = keys.filter((key) => !tried.has(key));
    const total = tried.size + fresh.length;
    for (const key of fresh) {
      const names = blobNamesOf(key);
      const files = await Promise.all(names.map((name) => readOrNull(blobs, name)));
      if (!files[0]) absent.add(key);
      for (const [at, bytes] of files.entries()) if (bytes) await add(`photos/${names[at]}`, bytes);
      progress('photos', tried.add(key).size, total);
    }
  }

  async function finish(snapshot: Db): Promise<Summary | undefined> {
    const keys = await storedKeys(snapshot);
    const knownAbsent = absent.size;
    await copyPhotos(keys);
    if (absent.size > knownAbsent) return undefined;
    const lost = keys.filter((key) => absent.has(key)).map(photoIdOf);
    return { rows: await copyRows(snapshot, add, progress), photos: keys.length - lost.length, lost };
  }

  await add('format', Buffer.from(FORMAT));
  let summary: Summary | undefined;
  while (!summary) {
    await copyPhotos(await storedKeys(db));
    summary = await db.transaction().setIsolationLevel('repeatable read').execute(finish);
  }
  await add('summary', Buffer.from(JSON.stringify(summary)));
  return summary;
}

/** Writes every practice's rows and photos to one encrypted file. Servers can keep running meanwhile. */
export async function backUp(
  config: Config,
  file: string,
  progress: Progress = () => undefined,
): Promise<Summary> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name for the backup.`);
  if (!config.databaseUrl && !existsSync(databaseFile(config))) {
    throw new SetupError(
      `There is no data in ${config.dataDir}. Set DERMOMAP_DATA as it is set for the server.`,
    );
  }
  const keys = await loadKeys(config.keyFile, { hasData: true });
  const services = await openServices(config);
  try {
    return await writeArchive(file, keys.backups, (add) => copyAll(services, add, progress));
  } catch (error) {
    if (isStorageFull(error)) throw new SetupError(`The disk is full, so ${file} was not written.`);
    if (!['ENOENT', 'EACCES', 'EROFS'].includes(codeOf(error) ?? '')) throw error;
    throw new SetupError(`The backup was not made. ${(error as Error).message}`);
  } finally {
    await services.db.destroy();
  }
}

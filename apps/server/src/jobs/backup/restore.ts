import { createHash, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { SetupError, type Config } from '../../platform/settings/config';
import { isStorageFull } from '../../platform/db/errors';
import type { Db, TableName, Tables } from '../../platform/db/schema';
import { loadKeys } from '../../platform/settings/keys';
import type { BlobStore } from '../../platform/blobs';
import { blobNamesOf } from '../../platform/images/library';
import { openServices, type Services } from '../../platform/store/services';
import { damaged, readArchive, type Entry } from './archive';
import { BACKED_UP_TABLES, FORMAT, PHOTO_TABLES, type Progress, type Summary } from './format';

/** Gives the archive's entries one at a time. */
type Next = () => Promise<Entry>;

/** The SHA-256 of each blob as it reads back from its new place. */
type Digests = Map<string, string | null>;

async function restoreBlob(blobs: BlobStore, { name, bytes }: Entry, digests: Digests): Promise<void> {
  const blob = name.slice('photos/'.length);
  digests.set(blob, null);
  await blobs.put(blob, bytes);
  const stored = await blobs.get(blob);
  digests.set(blob, stored && createHash('sha256').update(stored).digest('hex'));
}

/** The names of the blobs that the restored records need, once each original is found to match its record. */
async function verifiedBlobs(db: Db, digests: Digests, { lost }: Summary): Promise<Set<string>> {
  const needed = new Set<string>();
  for (const table of PHOTO_TABLES) {
    for (const { id, media_key, sha256 } of await db
      .selectFrom(table)
      .select(['id', 'media_key', 'sha256'])
      .execute()) {
      if (!media_key) continue;
      const names = blobNamesOf(media_key);
      if (digests.get(names[0]) !== sha256 && !lost.includes(id)) {
        throw new SetupError(`Photo ${id} does not match its record. Nothing was restored.`);
      }
      for (const name of names) needed.add(name);
    }
  }
  return needed;
}

async function restoreRows(db: Db, first: Entry, next: Next, progress: Progress): Promise<Summary> {
  // A server that was started but never set up has rows of its own, such as its set-up link.
  for (const table of BACKED_UP_TABLES) if (table !== 'audit_events') await db.deleteFrom(table).execute();
  let count = 0;
  let entry = first;
  for (; entry.name !== 'summary'; entry = await next()) {
    const rows: Tables[TableName][] = JSON.parse(entry.bytes.toString());
    await db
      .insertInto(entry.name.split('/')[1] as TableName)
      .values(rows)
      .execute();
    progress('rows', (count += rows.length));
  }
  // Devices may hold patients that the backup does not.
  await db.updateTable('rosters').set({ epoch: randomUUID() }).execute();
  return JSON.parse(entry.bytes.toString());
}

/** The rows commit last, and only once the whole archive has been read and checked. */
async function restoreAll({ db, blobs }: Services, next: Next, progress: Progress): Promise<Summary> {
  if (await db.selectFrom('practices').select('id').executeTakeFirst()) {
    throw new SetupError(
      'This server already has data. Restore into an empty DERMOMAP_DATA folder or an empty database.',
    );
  }
  const digests: Digests = new Map();
  // A folder or bucket that has outlived its database may hold the only good copy of a photo.
  const existing = new Set<string>();
  for await (const name of blobs.list()) existing.add(name);
  let needed = new Set<string>();
  try {
    let entry = await next();
    for (let photos = 0; entry.name.startsWith('photos/'); entry = await next()) {
      await restoreBlob(blobs, entry, digests);
      if (entry.name.endsWith('.original')) progress('photos', ++photos);
    }
    const restored = await db.transaction().execute(async (transaction) => {
      const summary = await restoreRows(transaction, entry, next, progress);
      return { summary, needed: await verifiedBlobs(transaction, digests, summary) };
    });
    needed = restored.needed;
    return restored.summary;
  } finally {
    for (const name of digests.keys()) if (!needed.has(name) && !existing.has(name)) await blobs.delete(name);
  }
}

/** Fills an empty server, embedded or on PostgreSQL and S3, from a backup made under the same key. All or nothing. */
export async function restore(
  config: Config,
  file: string,
  progress: Progress = () => undefined,
): Promise<Summary> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new SetupError(`There is no file ${file}.`);
  const keys = await loadKeys(config.keyFile, { hasData: true });
  const entries = readArchive(file, keys.backups);
  async function next(): Promise<Entry> {
    const { value } = await entries.next();
    // Reading past the summary checks the end of the file.
    if (!value || (value.name === 'summary' && !(await entries.next()).done)) throw damaged(file);
    return value;
  }

  try {
    if ((await next()).bytes.toString() !== FORMAT) {
      throw new SetupError(`${file} was made by another version of Dermomap. Restore it with that version.`);
    }
    const services = await openServices(config);
    return await restoreAll(services, next, progress).finally(() => services.db.destroy());
  } catch (error) {
    throw isStorageFull(error) ? new SetupError('The disk is full. Nothing was restored.') : error;
  } finally {
    await entries.return(undefined);
  }
}

import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { isStorageFull } from '../../platform/db/errors';
import { writeFact } from '../../platform/db/facts';
import { changingSchema, dropTables, fromNewerVersion, LEVELS, migrateTo } from '../../platform/db/migrate';
import { checkedKeys, dialectOf } from '../../platform/db/open';
import { TABLE_NAMES, type Db, type TableName } from '../../platform/db/schema';
import { SetupError, type Config } from '../../platform/settings/config';
import { loadKeys } from '../../platform/settings/keys';
import { openServices, type Services } from '../../platform/store/services';
import { accessTakenSince } from './accessJournal';
import { damaged, readArchive, type Entry } from './archive';
import {
  ABOUT_FIRST_FORMAT,
  FIRST_FORMAT,
  FORMAT,
  photoFolderBeside,
  photosBeside,
  type About,
  type Progress,
  type Summary,
} from './format';
import { newestNightly } from './nightlyFolder';
import { RestoredPhotos } from './restoredPhotos';
import { copyPhoto } from './snapshot';

interface Source {
  file: string;
  level: string;
  /** Gives the archive's entries one at a time. */
  next(): Promise<Entry>;
  progress: Progress;
}

const parsed = ({ bytes }: Entry) => JSON.parse(bytes.toString());

/** Returns the first entry after the photos. */
async function restorePhotos({ keys }: Services, photos: RestoredPhotos, source: Source): Promise<Entry> {
  const { file, next, progress } = source;
  let entry = await next();
  for (let count = 0; entry.name.startsWith('photos/'); entry = await next()) {
    await photos.put(entry.name.slice('photos/'.length), entry.bytes);
    if (entry.name.endsWith('.original')) progress('photos', ++count);
  }
  if (entry.name !== 'photos-beside') return entry;

  const mediaKeys: string[] = parsed(entry);
  if (mediaKeys.length > 0 && !existsSync(photoFolderBeside(file))) {
    throw new SetupError(
      `A nightly backup needs the folder ${photoFolderBeside(file)}. Nothing was restored.`,
    );
  }
  const copies = photosBeside(file, keys.backups);
  for (const [at, key] of mediaKeys.entries()) {
    await copyPhoto(copies, key, (name, bytes) => photos.put(name, bytes));
    progress('photos', at + 1, mediaKeys.length);
  }
  return next();
}

/** Loads the rows at the backup's own level, and migrates them as the server that made it would have. */
async function restoreRows(db: Db, config: Config, first: Entry, source: Source): Promise<Summary> {
  const dialect = dialectOf(config);
  await dropTables(db, dialect, TABLE_NAMES);
  await migrateTo(db, dialect, source.level);
  let count = 0;
  let entry = first;
  for (; entry.name !== 'summary'; entry = await source.next()) {
    const rows = parsed(entry);
    await db
      .insertInto(entry.name.split('/')[1] as TableName)
      .values(rows)
      .execute();
    source.progress('rows', (count += rows.length));
  }
  const newest = db.selectFrom('audit_events').select((event) => event.fn.max('at').as('at'));
  const summary: Summary = parsed(entry);
  summary.taken_at ??= (await newest.executeTakeFirstOrThrow()).at ?? new Date(0).toISOString();
  await migrateTo(db, dialect);
  if (dialect === 'postgres') await checkedKeys(db, config.keyFile);
  return summary;
}

/** Leaves what devices, admins and the purge need to know. */
async function markRestored(db: Db, { config, keys, clock }: Services, file: string, backup_at: string) {
  const folders = [dirname(file), ...(config.backups ? [config.backups.folder] : [])];
  const undone = await accessTakenSince(backup_at, folders, keys.backups);
  await db
    .insertInto('restores')
    .values({ id: randomUUID(), backup_at, restored_at: clock().toISOString(), undone })
    .execute();
  // Devices may hold patients that the backup does not.
  await db.updateTable('rosters').set({ epoch: randomUUID() }).execute();
  await writeFact(db, 'clock', backup_at);
}

async function refuseUnlessEmpty(db: Db): Promise<void> {
  if (!(await db.selectFrom('practices').select('id').executeTakeFirst())) return;
  throw new SetupError(
    'This server already has data. Restore into an empty DERMOMAP_DATA folder or an empty database.',
  );
}

/** The rows commit last, and only once the whole archive has been read and checked. */
async function restoreAll(services: Services, source: Source): Promise<Summary> {
  const { db, config } = services;
  await refuseUnlessEmpty(db);
  const photos = await RestoredPhotos.into(services.blobs);
  let needed = new Set<string>();
  try {
    const first = await restorePhotos(services, photos, source);
    const restored = await changingSchema(db, dialectOf(config), async (transaction) => {
      await refuseUnlessEmpty(transaction);
      const summary = await restoreRows(transaction, config, first, source);
      await markRestored(transaction, services, source.file, summary.taken_at);
      return { summary, matched: await photos.matchRecords(transaction) };
    });
    const { lost, photos: count } = restored.matched;
    needed = restored.matched.needed;
    return { ...restored.summary, photos: count, lost };
  } finally {
    await photos.removeAllBut(needed);
  }
}

async function levelOf(file: string, next: Source['next']): Promise<string> {
  const format = (await next()).bytes.toString();
  // A later format still has its `about` second, so that it can be refused by name.
  const { version, level }: About = format === FIRST_FORMAT ? ABOUT_FIRST_FORMAT : parsed(await next());
  if ([FIRST_FORMAT, FORMAT].includes(format) && LEVELS.includes(level)) return level;
  throw fromNewerVersion(file, version, level);
}

async function backupAt(path: string): Promise<string> {
  const found = statSync(path, { throwIfNoEntry: false });
  const file = found?.isDirectory() ? await newestNightly(path) : found && path;
  if (!file) throw new SetupError(`There is no backup at ${path}.`);
  return file;
}

/**
 * Fills an empty server, embedded or on PostgreSQL and S3, from a backup made under the same key. All or nothing.
 * Of a folder of nightly backups it takes the newest.
 */
export async function restore(
  config: Config,
  path: string,
  progress: Progress = () => undefined,
): Promise<Summary> {
  const file = await backupAt(path);
  const keys = await loadKeys(config.keyFile, { hasData: true });
  const entries = readArchive(file, keys.backups);
  async function next(): Promise<Entry> {
    const { value } = await entries.next();
    // Reading past the summary checks the end of the file.
    if (!value || (value.name === 'summary' && !(await entries.next()).done)) throw damaged(file);
    return value;
  }

  try {
    const level = await levelOf(file, next);
    const services = await openServices(config);
    return await restoreAll(services, { file, level, next, progress }).finally(() => services.db.destroy());
  } catch (error) {
    throw isStorageFull(error) ? new SetupError('The disk is full. Nothing was restored.') : error;
  } finally {
    await entries.return(undefined);
  }
}

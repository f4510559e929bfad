import { mkdir } from 'node:fs/promises';
import { countOf, DAY_MS } from '@dermomap/core';
import { codeOf, isStorageFull } from '../../platform/db/errors';
import { openDatabase } from '../../platform/db/open';
import { blobNamesOf } from '../../platform/images/library';
import type { BackupSettings } from '../../platform/settings/config';
import type { Services } from '../../platform/store/services';
import { noteRun, onOneServer } from '../scheduling/oneServer';
import { daysBefore, type TrustedTime } from '../scheduling/trustedTime';
import { writeArchive } from './archive';
import { jsonEntry, photoFolderBeside, photosBeside, type Summary } from './format';
import { nightlyFile, pruneNightlies } from './nightlyFolder';
import { copyPhoto, readOrNull, writeSnapshot } from './snapshot';

/** By the server's own time zone. One that was off then backs up when it starts. */
const NIGHTLY_HOUR = 2;
const RETRY_MS = 3_600_000;
/** Each night reads a different share of the photos that were copied before, so that decay is found and mended. */
const RECHECK_DAYS = 32;

async function isDue({ db, clock }: Services): Promise<boolean> {
  // A server that was started empty, to be restored, must not put an empty night on top of the good ones.
  if (!(await db.selectFrom('practices').select('id').limit(1).executeTakeFirst())) return false;
  const run = await db
    .selectFrom('job_runs')
    .selectAll()
    .where('id', '=', 'nightly_backup')
    .executeTakeFirst();
  const [now, night] = [clock(), new Date(clock())];
  if (now.getHours() < NIGHTLY_HOUR) night.setDate(night.getDate() - 1);
  night.setHours(NIGHTLY_HOUR, 0, 0, 0);
  const last = new Date(run?.succeeded_at ?? 0);
  return last < night || last.getTime() > now.getTime() + DAY_MS;
}

/** Copies a photo unless a good copy is there, and reads back all that it writes. */
async function photoCopier({ blobs, keys, clock }: Services, file: string) {
  const copies = photosBeside(file, keys.backups);
  const present = new Set<string>();
  for await (const name of copies.list()) present.add(name);
  const tonight = Math.floor(clock().getTime() / DAY_MS) % RECHECK_DAYS;

  return async (key: string): Promise<boolean> => {
    const [original] = blobNamesOf(key);
    const isChecked = parseInt(key.slice(-2), 16) % RECHECK_DAYS === tonight;
    if (present.has(original) && (!isChecked || (await readOrNull(copies, original)))) return true;
    return copyPhoto(blobs, key, async (name, bytes) => {
      await copies.put(name, bytes);
      if ((await readOrNull(copies, name))?.equals(bytes)) return;
      await copies.delete(name);
      throw new Error('A photo did not read back as it was written.');
    });
  };
}

async function writeNight(services: Services, file: string, signal: AbortSignal): Promise<Summary> {
  await mkdir(photoFolderBeside(file), { recursive: true, mode: 0o700 });
  const keep = await photoCopier(services, file);
  // SQLite has one connection, and the snapshot would keep every request from it.
  const { db, keys } = await openDatabase(services.config);
  return writeArchive(file, keys.backups, (add) => {
    const settle = (mediaKeys: string[]) => add('photos-beside', jsonEntry(mediaKeys));
    return writeSnapshot({ ...services, db }, add, { keep, settle }, () => signal.throwIfAborted());
  }).finally(() => db.destroy());
}

/** For admins, who may be of any practice on the server, so it names no path. */
function reasonFor(error: unknown): string {
  if (isStorageFull(error)) return 'The disk for backups is full.';
  const code = codeOf(error);
  return `The last nightly backup did not finish${code ? ` (${code})` : ''}.`;
}

/** Makes tonight's backup if it is still owed, then removes those that have had their days. */
export async function backUpNightly(
  services: Services,
  { folder, days }: BackupSettings,
  time: TrustedTime,
  signal: AbortSignal,
): Promise<void> {
  if (!(await isDue(services))) return;
  await onOneServer(services, 'nightly_backup', RETRY_MS, async () => {
    // Another server may have finished it since we looked.
    if (!(await isDue(services))) return;
    const file = nightlyFile(folder, services.clock().toISOString());
    try {
      const { taken_at, lost } = await writeNight(services, file, signal);
      const failure =
        lost.length > 0
          ? `The backup lacks ${countOf(lost.length, 'photo')} that the server cannot read.`
          : null;
      await noteRun(services, 'nightly_backup', { succeeded_at: taken_at, failure });
    } catch (error) {
      if (signal.aborted) return;
      await noteRun(services, 'nightly_backup', { failure: reasonFor(error) });
      throw error;
    }
    const span = { from: daysBefore(time.earliest(), days), to: daysBefore(time.latest(), -1) };
    await pruneNightlies(folder, services.keys.backups, { ...span, file });
  });
}

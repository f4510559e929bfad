import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { syncFile, syncFolder, UNFINISHED } from '../blobs/files';
import type { Db } from './schema';

const PREFIX = 'before-upgrade-';

/** A whole copy of the embedded database, under the same key, that the version which wrote it can open. */
export async function takeSafetyCopy(db: Db, dataDir: string, level: string): Promise<void> {
  const file = join(dataDir, `${PREFIX}from-${level}.db`);
  const unfinished = file + UNFINISHED;
  try {
    await writeFile(unfinished, '', { mode: 0o600 });
    await sql`vacuum into ${unfinished}`.execute(db);
    await syncFile(unfinished);
    await rename(unfinished, file);
    await syncFolder(dataDir);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** A copy holds patients who have been purged since, so it must not stay for ever. */
export async function removeSafetyCopies(dataDir: string, before: string): Promise<void> {
  for (const name of await readdir(dataDir)) {
    const file = join(dataDir, name);
    if (name.startsWith(PREFIX) && (await stat(file)).mtime < new Date(before)) await rm(file);
  }
}

import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { countOf } from '@dermomap/core';
import type { Db } from '../platform/db/schema';
import { SetupError, type Config } from '../platform/settings/config';
import { openServices } from '../platform/store/services';
import { Store } from '../platform/store/store';
import { practiceFiles } from '../resources/exports/practiceFiles';
import { zipOf } from '../resources/exports/zip';

const PROGRESS_EVERY = 100;

async function practiceNamed(db: Db, wanted: string | undefined): Promise<{ id: string; name: string }> {
  const all = await db.selectFrom('practices').select(['id', 'name']).orderBy('name').execute();
  const [found, other] = all.filter(
    ({ id, name }) => wanted === undefined || wanted === id || wanted === name,
  );
  if (found && !other) return found;
  if (all.length === 0) throw new SetupError('There is no practice here. Check DERMOMAP_DATA.');
  const list = all.map(({ id, name }) => `  ${id}  ${name}`);
  throw new SetupError(
    ['Give one of these practices with --practice, by its name or its id:', ...list].join('\n'),
  );
}

/** The zip gets its name only once it is whole. */
export async function exportCommand(config: Config, file: string, practice?: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} is there already. Choose another name.`);
  const services = await openServices(config);
  const partial = `${file}.partial`;
  try {
    const { id, name } = await practiceNamed(services.db, practice);
    let patients = 0;
    const files = practiceFiles(Store.forServer(services, id), services.db, (done, total) => {
      patients = done;
      if (done % PROGRESS_EVERY === 0) console.error(`Exporting patients: ${done} of ${total}`);
    });
    await pipeline(zipOf(files), createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
    console.log(
      `Exported ${countOf(patients, 'patient')} of ${name} to ${file}. It is not encrypted: keep it safe.`,
    );
  } catch (error) {
    await rm(partial, { force: true });
    const reason = error instanceof Error ? error.message : error;
    throw error instanceof SetupError ? error : new SetupError(`Nothing was exported to ${file}. ${reason}`);
  } finally {
    await services.db.destroy();
  }
}

import { existsSync } from 'node:fs';
import { codeOf, isStorageFull } from '../../platform/db/errors';
import { databaseFile } from '../../platform/db/open';
import { SetupError, type Config } from '../../platform/settings/config';
import { loadKeys } from '../../platform/settings/keys';
import { openServices } from '../../platform/store/services';
import { noteRun } from '../scheduling/oneServer';
import { writeArchive } from './archive';
import type { Progress, Summary } from './format';
import { copyPhoto, writeSnapshot } from './snapshot';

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
    const summary = await writeArchive(file, keys.backups, (add) => {
      const keep = (key: string) =>
        copyPhoto(services.blobs, key, (name, bytes) => add(`photos/${name}`, bytes));
      return writeSnapshot(services, add, { keep }, progress);
    });
    // A backup to another disk stands even if the server's own is too full to note it.
    await noteRun(services, 'manual_backup', { succeeded_at: summary.taken_at, failure: null }).catch(
      (error) => {
        if (!isStorageFull(error)) throw error;
      },
    );
    return summary;
  } catch (error) {
    if (isStorageFull(error)) throw new SetupError(`The disk is full, so ${file} was not written.`);
    if (!['ENOENT', 'EACCES', 'EROFS'].includes(codeOf(error) ?? '')) throw error;
    throw new SetupError(`The backup was not made. ${(error as Error).message}`);
  } finally {
    await services.db.destroy();
  }
}

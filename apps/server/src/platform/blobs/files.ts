import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { demandRoom } from './disk';
import type { BlobStore } from './store';

export const UNFINISHED = '.unfinished';

export async function syncFile(path: string, flags = 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder for syncing; NTFS journals the rename itself.
  if (process.platform !== 'win32') await syncFile(path, 'r');
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

const namesIn = async (folder: string) => (await readdir(folder).catch(nullIfMissing)) ?? [];

/** A file per blob under `root`, spread over folders by the first two characters of its name. */
export function fileStore(root: string): BlobStore {
  const folderOf = (name: string) => join(root, name.slice(0, 2));
  const pathOf = (name: string) => join(folderOf(name), name);
  const durableFolders = new Set<string>();

  async function makeFolder(folder: string): Promise<void> {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await Promise.all([syncFolder(root), syncFolder(dirname(root))]);
    durableFolders.add(folder);
  }

  return {
    async put(name, bytes) {
      const unfinished = `${pathOf(name)}.${randomUUID()}${UNFINISHED}`;
      await makeFolder(folderOf(name));
      await demandRoom(root, bytes.length);
      try {
        await writeFile(unfinished, bytes, { mode: 0o600, flush: true });
        await rename(unfinished, pathOf(name));
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncFolder(folderOf(name));
    },
    get: (name) => readFile(pathOf(name)).catch(nullIfMissing),
    async delete(name) {
      // A crash during `put` leaves an unfinished copy, which must not outlive a purge.
      const copies = (await namesIn(folderOf(name))).filter(
        (file) => file === name || (file.startsWith(`${name}.`) && file.endsWith(UNFINISHED)),
      );
      await Promise.all(copies.map((file) => rm(join(folderOf(name), file), { force: true })));
    },
    async *list() {
      for (const folder of await namesIn(root)) {
        if (folder.length !== 2) continue;
        yield* (await namesIn(join(root, folder))).filter((file) => !file.endsWith(UNFINISHED));
      }
    },
  };
}

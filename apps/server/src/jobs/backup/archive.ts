// A backup is a random salt and then a run of entries, each a length and its sealed name and bytes. An entry opens
// only at its own place in its own file, so any change, gap or reordering shows.
import { createHmac, randomBytes } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { SetupError } from '../../platform/settings/config';
import { BlobDamaged, seal, unseal } from '../../platform/blobs/encrypted';
import { demandRoom } from '../../platform/blobs/disk';
import { syncFolder, UNFINISHED } from '../../platform/blobs/files';

export interface Entry {
  name: string;
  bytes: Buffer;
}

/** Await each call before the next. */
export type AddEntry = (name: string, bytes: Buffer) => Promise<void>;

const SALT_BYTES = 32;
const LENGTH_BYTES = 4;
/** Well above the largest photo or page of rows. */
const LARGEST_ENTRY = 2 ** 29;

const keyOfFile = (key: Buffer, salt: Buffer): Buffer => createHmac('sha256', key).update(salt).digest();

/** The file appears under its name only once it is durable, and has been read back whole. */
export async function writeArchive<Result>(
  file: string,
  backupKey: Buffer,
  fill: (add: AddEntry) => Promise<Result>,
): Promise<Result> {
  const salt = randomBytes(SALT_BYTES);
  const key = keyOfFile(backupKey, salt);
  const unfinished = file + UNFINISHED;
  const handle = await open(unfinished, 'w', 0o600);
  try {
    await handle.appendFile(salt);
    let place = 0;
    const result = await fill(async (name, bytes) => {
      const sealed = seal(key, String(place++), Buffer.concat([Buffer.from(`${name}\n`), bytes]));
      const length = Buffer.alloc(LENGTH_BYTES);
      length.writeUInt32BE(sealed.length);
      await demandRoom(dirname(file), sealed.length);
      await handle.appendFile(length);
      await handle.appendFile(sealed);
    });
    await handle.sync();
    if ((await countEntries(unfinished, backupKey)) !== place) throw damaged(file);
    await rename(unfinished, file);
    await syncFolder(dirname(file));
    return result;
  } finally {
    await handle.close();
    await rm(unfinished, { force: true });
  }
}

async function countEntries(file: string, backupKey: Buffer): Promise<number> {
  const entries = readArchive(file, backupKey);
  let count = 0;
  while (!(await entries.next()).done) count++;
  return count;
}

export function damaged(file: string): SetupError {
  return new SetupError(`${file} is damaged or cut short. It cannot be restored.`);
}

/** Yields the entries in order. A file cut exactly between two entries just ends, so look for the last one. */
export async function* readArchive(file: string, backupKey: Buffer): AsyncGenerator<Entry, undefined> {
  const handle = await open(file);
  let left = (await handle.stat()).size;
  async function take(length: number): Promise<Buffer> {
    if (length > Math.min(left, LARGEST_ENTRY)) throw new BlobDamaged();
    left -= length;
    return (await handle.read(Buffer.alloc(length), 0, length, null)).buffer;
  }

  let place = 0;
  try {
    const key = keyOfFile(backupKey, await take(SALT_BYTES));
    for (; left > 0; place++) {
      const plain = unseal(key, String(place), await take((await take(LENGTH_BYTES)).readUInt32BE()));
      const end = plain.indexOf('\n');
      yield { name: plain.subarray(0, end).toString(), bytes: plain.subarray(end + 1) };
    }
  } catch (error) {
    if (!(error instanceof BlobDamaged)) throw error;
    if (place > 0) throw damaged(file);
    throw new SetupError(
      `${file} cannot be opened with this key. It is not a Dermomap backup, or DERMOMAP_KEY_FILE is not the key of the server that made it.`,
    );
  } finally {
    await handle.close();
  }
}

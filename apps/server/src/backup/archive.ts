// A backup is a tar file inside age encryption, which also detects any change and a file that is cut short.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable, type Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { ReadableStream as NodeStream } from 'node:stream/web';
import { promisify } from 'node:util';
import { Decrypter, Encrypter } from 'age-encryption';
import tar from 'tar-stream';
import { SetupError } from '../config';
import { syncFolder } from '../media/blobs/files';

export interface Entry {
  name: string;
  bytes: Buffer;
}

export type AddEntry = (name: string, bytes: Buffer) => Promise<void>;

/** The passphrase is 256 random bits, so it needs no stretching. */
const SCRYPT_WORK = 10;

function webStreamOf(chunks: AsyncIterable<unknown>): ReadableStream<Uint8Array> {
  return NodeStream.from(chunks) as ReadableStream<Uint8Array>;
}

/** The file appears under its name only once it is whole and durable. */
export async function writeArchive<Result>(
  file: string,
  key: Buffer,
  fill: (add: AddEntry) => Promise<Result>,
): Promise<Result> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(key.toString('hex'));
  encrypter.setScryptWorkFactor(SCRYPT_WORK);
  const pack = tar.pack();
  const sealed = await encrypter.encrypt(webStreamOf(pack));
  const unfinished = `${file}.unfinished`;
  const written = pipeline(sealed, createWriteStream(unfinished, { mode: 0o600, flush: true }));

  const add: AddEntry = promisify((name: string, bytes: Buffer, done: (error?: Error | null) => void) => {
    pack.entry({ name }, bytes, done).on('error', done);
  });
  const filled = fill(add).then((result) => {
    pack.finalize();
    return result;
  });
  try {
    const [result] = await Promise.all([filled, written]);
    await rename(unfinished, file);
    await syncFolder(dirname(file));
    return result;
  } catch (error) {
    pack.destroy();
    await Promise.allSettled([filled, written]);
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** Yields the entries in order, and ends without throwing only if the whole file is intact. */
export async function* readArchive(file: string, key: Buffer): AsyncGenerator<Entry, undefined> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(key.toString('hex'));
  const source = createReadStream(file);
  try {
    const plain = await decrypter.decrypt(webStreamOf(source)).catch(() => {
      throw new SetupError(
        `${file} cannot be opened with this key. It is not a Dermomap backup, or DERMOMAP_KEY_FILE is not the key of the server that made it.`,
      );
    });
    const extract = tar.extract();
    const read = pipeline(Readable.from(plain), extract as unknown as Writable);
    read.catch(() => undefined);
    for await (const entry of extract) yield { name: entry.header.name, bytes: await buffer(entry as never) };
    await read;
  } catch (error) {
    throw error instanceof SetupError ? error : damaged(file);
  } finally {
    source.destroy();
  }
}

export function damaged(file: string): SetupError {
  return new SetupError(`${file} is damaged or cut short. Nothing was restored.`);
}

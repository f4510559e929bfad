import { hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { blame, SetupError } from './config';
import { syncFolder } from '../blobs/files';

/** `check` is stored in the database, to tell the right key from a wrong one. `tokens` is for keyed hashes. */
const PURPOSES = ['database', 'photos', 'backups', 'tokens', 'check'] as const;

/** 32 bytes for each purpose, all derived from the one secret in the key file. */
export type Keys = Record<(typeof PURPOSES)[number], Buffer>;

export function wrongKey(keyFile: string): SetupError {
  return new SetupError(
    `The key in ${keyFile} does not open this data. Set DERMOMAP_KEY_FILE to the key that it was made with. Nothing was changed.`,
  );
}

/** The file appears whole or not at all, and of two servers starting at once the first one's key stands. */
async function createKeyFile(keyFile: string): Promise<void> {
  const unfinished = `${keyFile}.${randomUUID()}`;
  await mkdir(dirname(keyFile), { recursive: true, mode: 0o700 });
  try {
    await writeFile(unfinished, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
    await link(unfinished, keyFile);
  } catch (error) {
    if (!existsSync(keyFile)) throw error;
  } finally {
    await rm(unfinished, { force: true });
  }
  await syncFolder(dirname(keyFile));
}

/** Reads the key file. It makes one only when there is no data that another key might have encrypted. */
export async function loadKeys(keyFile: string, { hasData }: { hasData: boolean }): Promise<Keys> {
  const unusable = blame(`The key file ${keyFile} (DERMOMAP_KEY_FILE)`);
  if (!existsSync(keyFile)) {
    if (hasData) {
      throw new SetupError(
        `The key file ${keyFile} is missing, and the data cannot be read without it. Put it back, or set DERMOMAP_KEY_FILE to where it is. No new key was made.`,
      );
    }
    await createKeyFile(keyFile).catch(unusable);
  }
  const secret = (await readFile(keyFile, 'utf8').catch(unusable)).trim();
  if (!/^[0-9a-f]{64}$/i.test(secret)) {
    throw new SetupError(`${keyFile} (DERMOMAP_KEY_FILE) is not a Dermomap key, which is 64 hex digits.`);
  }
  const derived = PURPOSES.map((purpose) => [
    purpose,
    Buffer.from(hkdfSync('sha256', Buffer.from(secret, 'hex'), 'dermomap', purpose, 32)),
  ]);
  return Object.fromEntries(derived);
}

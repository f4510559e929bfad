import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { encrypted, fileStore, memoryStore, s3Store, type BlobStore } from '.';
import { readConfig } from '../settings/config';
import { newStorage } from '../../testing/storage';

const KEY = randomBytes(32);
const BYTES = Buffer.from('MARKER bytes of a photo');
let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'dermomap-blobs-'));
});
afterEach(() => rm(folder, { recursive: true }));

async function namesIn(store: BlobStore) {
  const names = [];
  for await (const name of store.list()) names.push(name);
  return names.sort();
}

async function newBucket() {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  return s3Store(readConfig(storage.env).s3!);
}

const STORES: Record<string, () => BlobStore | Promise<BlobStore>> = {
  files: () => fileStore(join(folder, 'photos')),
  memory: memoryStore,
  ...(process.env.TEST_S3_ENDPOINT && { S3: newBucket }),
};

describe.each(Object.entries(STORES))('an encrypted store on %s', (_name, open) => {
  test('keeps, replaces, lists and deletes blobs', async () => {
    const store = encrypted(await open(), KEY);
    expect(await store.get('aa.one')).toBeNull();
    expect(await namesIn(store)).toEqual([]);
    await store.put('aa.one', Buffer.from('first'));
    await Promise.all([store.put('aa.one', BYTES), store.put('aa.one', BYTES), store.put('bb.two', BYTES)]);
    expect(await store.get('aa.one')).toEqual(BYTES);
    expect(await namesIn(store)).toEqual(['aa.one', 'bb.two']);
    await Promise.all([store.delete('aa.one'), store.delete('cc.never')]);
    expect(await namesIn(store)).toEqual(['bb.two']);
  });

  test('opens nothing that was changed, swapped or written under another key', async () => {
    const raw = await open();
    await encrypted(raw, KEY).put('aa.one', BYTES);
    const sealed = (await raw.get('aa.one'))!;
    await expect(encrypted(raw, randomBytes(32)).get('aa.one')).rejects.toThrow();
    await raw.put('bb.two', sealed);
    await expect(encrypted(raw, KEY).get('bb.two')).rejects.toThrow();
    await raw.put('aa.one', Buffer.from(sealed.map((byte, at) => (at === 20 ? byte ^ 1 : byte))));
    await expect(encrypted(raw, KEY).get('aa.one')).rejects.toThrow();
  });
});

test('a file on disk holds no plain bytes', async () => {
  await encrypted(fileStore(folder), KEY).put('aa.one', BYTES);
  expect((await readFile(join(folder, 'aa', 'aa.one'))).includes('MARKER')).toBe(false);
});

test('what a crash left half written is never listed, and goes with its blob', async () => {
  const store = fileStore(folder);
  await mkdir(join(folder, 'aa'));
  await writeFile(join(folder, 'aa', 'aa.one.123.unfinished'), BYTES);
  expect(await namesIn(store)).toEqual([]);
  await store.delete('aa.one');
  expect(await readdir(join(folder, 'aa'))).toEqual([]);
});

test('the in-memory fake fails, waits and succeeds as it is told', async () => {
  const store = memoryStore();
  store.fail();
  await expect(store.put('aa.one', BYTES)).rejects.toThrow('set to fail');
  store.delay(30);
  const done = vi.fn();
  const slow = store.put('aa.one', BYTES).then(done);
  store.succeed();
  expect(await store.get('aa.one')).toBeNull();
  expect(done).not.toHaveBeenCalled();
  await slow;
  expect(await store.get('aa.one')).toEqual(BYTES);
});

test('S3 is sent no checksum that it did not ask for', async () => {
  const headers: string[] = [];
  const s3 = createServer((request, response) => {
    headers.push(...Object.keys(request.headers));
    request.resume().on('end', () => response.end());
  });
  await once(s3.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void s3.close());
  const endpoint = `http://127.0.0.1:${(s3.address() as AddressInfo).port}`;
  const store = s3Store({
    endpoint,
    bucket: 'photos',
    region: 'test',
    accessKeyId: 'a',
    secretAccessKey: 'b',
  });
  await store.put('aa.one', BYTES);
  await store.get('aa.one');
  expect(headers).toContain('x-amz-content-sha256');
  expect(headers.filter((name) => name.includes('checksum'))).toEqual([]);
});

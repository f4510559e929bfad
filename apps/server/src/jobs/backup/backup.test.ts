import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../platform/settings/config';
import { fileStore } from '../../platform/blobs';
import {
  allBlobs,
  allRows,
  Client,
  fullRecord,
  newStorage,
  ok,
  serverForFile,
  startTestServer,
} from '../../testing';
import { lastRestore } from '../../platform/db/restores';
import { writeArchive } from './archive';
import { backUp } from './backup';
import { FORMAT, jsonEntry } from './format';
import { restore } from './restore';

// Under `npm run test:scaled` the source stays embedded, and each target is on PostgreSQL and S3.
const home = await newStorage({ embedded: true });
afterAll(home.remove);
const source = await serverForFile({ storage: home });
const { config } = source.services;
const practice = await source.newPractice();
const record = await fullRecord(practice, 'MARKER', 'MARKER Patient');
await fullRecord(await source.newPractice());

let backups = 0;
const newFile = () => join(home.folder, `${++backups}.backup`);

async function emptyTarget(keyFile = config.keyFile) {
  const storage = await newStorage();
  storage.env.DERMOMAP_KEY_FILE = keyFile;
  onTestFinished(storage.remove);
  async function start() {
    const server = await startTestServer({ storage });
    onTestFinished(server.close);
    return server;
  }
  return { config: readConfig(storage.env), start };
}

test('a backup taken from a running server restores to the same records, photos and audit log', async () => {
  const [file, target, progress] = [newFile(), await emptyTarget(), vi.fn()];
  const summary = await backUp(config, file, progress);
  expect(summary).toMatchObject({ photos: 14, lost: [] });
  expect(progress).toHaveBeenCalledWith('photos', 14, 14);
  expect(await restore(target.config, file)).toEqual(summary);

  const restored = await target.start();
  const { rosters, server_facts, job_runs, restores, ...rows } = await allRows(source.services);
  expect(await allRows(restored.services)).toMatchObject(rows);
  expect(await allBlobs(restored.services)).toEqual(await allBlobs(source.services));
  expect(await lastRestore(restored.services.db)).toMatchObject({ backup_at: summary.taken_at });
  const url = `/media/${record.draft.closeUp.media_key}`;
  const staff = new Client(restored.transport, practice.staff.user);
  expect((await staff.get(url)).bytes).toEqual((await practice.staff.get(url)).bytes);
  const { sync_token } = ok(await practice.staff.get('/roster'));
  expect(ok(await staff.get(`/roster?since=${sync_token}`)).reset).toBe(true);

  // And back again, which under test:scaled is a backup of PostgreSQL and S3.
  const [again, second] = [newFile(), await emptyTarget()];
  await backUp(target.config, again);
  expect(await restore(second.config, again)).toMatchObject({ photos: 14, lost: [] });
});

test('no name, note or image is in plain form in the backup, the data folder or the logs', async () => {
  const file = newFile();
  await backUp(config, file);
  await practice.staff.get('/patients?q=MARKER');
  const files = readdirSync(config.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  expect(files.length).toBeGreaterThan(14);
  const everything = Buffer.concat([
    Buffer.from(source.logs.join()),
    ...[file, ...files].map((path) => readFileSync(path)),
  ]);
  for (const plain of ['MARKER', 'marker', record.patient.id, record.draft.photo.bytes.subarray(0, 40)]) {
    expect(everything.includes(plain)).toBe(false);
  }
});

test('photos added and deleted during a backup leave it consistent', async () => {
  const { clinician } = practice;
  const encounter = await clinician.addEncounter(record.patient);
  const file = newFile();
  const running = backUp(config, file);
  let done = false;
  void running.finally(() => (done = true));
  while (!done) ok(await clinician.delete(`/global-photos/${(await clinician.addPhoto(encounter)).id}`));

  const target = await emptyTarget();
  const { lost, photos } = await restore(target.config, file);
  expect(lost).toEqual([]);
  const names = await allBlobs((await target.start()).services);
  expect(names.filter((name) => name.endsWith('.original'))).toHaveLength(photos);
});

test.each([
  ['cut short', (bytes: Buffer) => bytes.subarray(0, -20)],
  ['cut between entries', (bytes: Buffer) => bytes.subarray(0, 36 + bytes.readUInt32BE(32))],
  ['added to', (bytes: Buffer) => Buffer.concat([bytes, Buffer.from('x')])],
  [
    'changed',
    (bytes: Buffer) => Buffer.concat([bytes.subarray(0, -200), Buffer.alloc(8), bytes.subarray(-192)]),
  ],
])('a backup that is %s restores nothing', async (_how, spoil) => {
  const [file, target] = [newFile(), await emptyTarget()];
  await backUp(config, file);
  writeFileSync(file, spoil(readFileSync(file)));
  await expect(restore(target.config, file)).rejects.toThrow('is damaged or cut short');
  const { services } = await target.start();
  expect([(await allRows(services)).practices, await allBlobs(services)]).toEqual([[], []]);
});

test('a restore that fails leaves the photos that were already there', async () => {
  const [file, target] = [newFile(), await emptyTarget()];
  await backUp(config, file);
  writeFileSync(file, readFileSync(file).subarray(0, -20));
  const { blobs } = (await target.start()).services;
  const name = `${record.draft.photo.media_key}.original`;
  await blobs.put(name, record.draft.photo.bytes);
  await expect(restore(target.config, file)).rejects.toThrow('is damaged or cut short');
  expect(await blobs.get(name)).toEqual(record.draft.photo.bytes);
});

test('a restore without the right key says so, and makes no key and no data', async () => {
  const [file, keyFile] = [newFile(), join(home.folder, 'other-key')];
  await backUp(config, file);
  const target = await emptyTarget(keyFile);
  await expect(restore(target.config, file)).rejects.toThrow('No new key was made');
  writeFileSync(keyFile, 'ab'.repeat(32));
  await expect(restore(target.config, file)).rejects.toThrow('cannot be opened with this key');
  expect(existsSync(target.config.dataDir)).toBe(false);
});

test('a backup from a newer version is refused by name', async () => {
  const file = newFile();
  await writeArchive(file, source.services.keys.backups, async (add) => {
    await add('format', Buffer.from(FORMAT));
    await add('about', jsonEntry({ version: '9.1.0', level: '999-later' }));
  });
  await expect(restore((await emptyTarget()).config, file)).rejects.toThrow('comes from Dermomap 9.1.0');
});

test('neither overwrites what is there', async () => {
  const file = newFile();
  await backUp(config, file);
  await expect(backUp(config, file)).rejects.toThrow('already exists');
  await expect(restore(config, file)).rejects.toThrow('already has data');
  await expect(backUp(config, join(home.folder, 'no-such-folder', 'a.backup'))).rejects.toThrow(
    'no-such-folder',
  );
});

test('a photo whose file is damaged is named, and the rest is still backed up', async () => {
  const { clinician } = practice;
  const photo = await clinician.addPhoto(await clinician.addEncounter(record.patient));
  await fileStore(join(config.dataDir, 'photos')).put(`${photo.media_key}.original`, Buffer.from('rot'));
  const file = newFile();
  expect(await backUp(config, file)).toMatchObject({ photos: 14, lost: [photo.id] });
  const target = await emptyTarget();
  expect((await restore(target.config, file)).lost).toEqual([photo.id]);

  // Its record waits for the file again, which a device may still have.
  const restored = new Client((await target.start()).transport, clinician.user);
  expect(ok(await restored.get(`/global-photos/${photo.id}`)).upload_state).toBe('queued');
  ok(await restored.upload(photo.id, photo.bytes));
  expect((await restored.get(`/media/${photo.media_key}`)).status).toBe(200);
});

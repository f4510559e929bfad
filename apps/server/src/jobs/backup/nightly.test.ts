import { existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@dermomap/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../platform/settings/config';
import { allBlobs, allRows, newStorage, ok, startTestServer, type TestServer } from '../../testing';
import { spawnServer } from '../../testing/process';
import { keepHouse } from '../housekeeping';
import { trustedTime } from '../scheduling/trustedTime';
import { backUpNightly } from './nightly';
import { newestNightly } from './nightlyFolder';
import { restore } from './restore';

/** A server with backups on, whose clock and running time move only when a test says so. */
async function clinic({ days = 30, daysAgo = 40 } = {}) {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  const folder = (storage.env.BACKUP_DIR = join(storage.folder, 'backups'));
  let uptime = 0;
  const began = Date.now() - daysAgo * DAY_MS;
  const clock = () => new Date(began + uptime);
  const server = await startTestServer({ storage, clock, env: { BACKUP_DAYS: String(days) } });
  onTestFinished(server.close);
  const { services } = server;
  const time = await trustedTime(services, () => uptime);
  const practice = await server.newPractice();
  const patient = await practice.clinician.addPatient();
  const encounter = await practice.clinician.addEncounter(patient);

  const run = () => backUpNightly(services, services.config.backups!, time, new AbortController().signal);
  const nights = () => readdirSync(folder).filter((name) => name.startsWith('nightly'));
  return {
    ...practice,
    server,
    folder,
    patient,
    run,
    nights,
    addPhoto: () => practice.clinician.addPhoto(encounter),
    copyOf: ({ media_key: key }) => join(folder, 'photos', key.slice(0, 2), `${key}.original`),
    keepHouse: () => keepHouse(services, time, server.app.log),
    async nextNight() {
      uptime += DAY_MS;
      await services.db.updateTable('sessions').set({ issued_at: clock().toISOString() }).execute();
      await run();
    },
    async restored(path = folder) {
      const target = await newStorage();
      onTestFinished(target.remove);
      target.env.DERMOMAP_KEY_FILE = services.config.keyFile;
      const summary = await restore(readConfig(target.env), path);
      const started = await startTestServer({ storage: target });
      onTestFinished(started.close);
      return { summary, content: await contentOf(started) };
    },
  };
}

async function contentOf({ services }: TestServer) {
  const { rosters, server_facts, job_runs, restores, ...rows } = await allRows(services);
  const names = await allBlobs(services);
  return { rows, names, blobs: await Promise.all(names.map((name) => services.blobs.get(name))) };
}

test('each of three nights restores whole, after photos were added and deleted each day', async () => {
  const { server, clinician, folder, addPhoto, copyOf, nextNight, nights, restored } = await clinic();
  const kept = await addPhoto();
  let passing = await addPhoto();
  const [contents, copies] = [[], new Set()];
  for (let day = 0; day < 3; day++) {
    ok(await clinician.delete(`/global-photos/${passing.id}`));
    passing = await addPhoto();
    await addPhoto();
    await nextNight();
    contents.push(await contentOf(server));
    copies.add(statSync(copyOf(kept)).ino);
  }
  expect(copies.size).toBe(1);
  expect(await restored()).toEqual({
    summary: expect.objectContaining({ photos: 5, lost: [] }),
    content: contents[2],
  });
  expect((await restored(join(folder, nights()[0]))).content).toEqual(contents[0]);
});

test('of several servers one makes the backup, once a night', async () => {
  const { run, nights, server } = await clinic();
  const spy = vi.spyOn(server.services.blobs, 'get');
  const { clinician } = await server.newPractice();
  await clinician.addPhoto(await clinician.addEncounter(await clinician.addPatient()));
  await Promise.all([run(), run(), run()]);
  await run();
  expect(nights()).toHaveLength(1);
  expect(spy.mock.calls.filter(([name]) => name.endsWith('.original'))).toHaveLength(1);
});

test('a purged patient leaves the backups as their days pass, and other files there stay', async () => {
  const { server, admin, patient, folder, addPhoto, copyOf, nextNight, nights, keepHouse } = await clinic({
    days: 2,
  });
  const photo = await addPhoto();
  ok(await admin.patch('/practice', { retention_days: 1 }));
  ok(await admin.delete(`/patients/${patient.id}`));
  await keepHouse();
  await nextNight();
  await keepHouse();
  expect(await allBlobs(server.services)).toEqual([]);
  writeFileSync(join(folder, 'by-hand.backup'), '');

  await nextNight();
  await nextNight();
  expect(existsSync(copyOf(photo))).toBe(true);
  await nextNight();
  expect([nights().length, existsSync(copyOf(photo))]).toEqual([3, false]);
  expect(existsSync(join(folder, 'by-hand.backup'))).toBe(true);
});

test('a start with the clock 400 days ahead removes no backup, and its own does not pass for the newest', async () => {
  const { server, folder, run, nights } = await clinic({ daysAgo: 0 });
  await run();
  const { services } = server;
  await (await trustedTime(services)).note();
  const ahead = { ...services, clock: () => new Date(Date.now() + 400 * DAY_MS) };
  await backUpNightly(
    ahead,
    services.config.backups!,
    await trustedTime(ahead),
    new AbortController().signal,
  );
  expect(nights()).toHaveLength(2);
  expect(await newestNightly(folder)).toBe(join(folder, nights()[0]));
});

test('a copy that has decayed is mended within 32 nights', async () => {
  const { addPhoto, copyOf, run, nextNight, restored } = await clinic({ days: 1 });
  const photo = await addPhoto();
  await run();
  writeFileSync(copyOf(photo), 'rot');
  for (let night = 0; night < 32 && statSync(copyOf(photo)).size === 3; night++) await nextNight();
  expect((await restored()).summary.lost).toEqual([]);
});

test('a failure is kept for the admin, and the next night makes up for it', async () => {
  const { server, admin, folder, addPhoto, run, nextNight } = await clinic();
  await addPhoto();
  const spy = vi
    .spyOn(server.services.blobs, 'get')
    .mockRejectedValue(Object.assign(new Error(), { code: 'EIO' }));
  await expect(run()).rejects.toThrow();
  await run();
  expect(readdirSync(folder)).toEqual(['photos']);
  const failure = 'The last nightly backup did not finish (EIO).';
  expect(ok(await admin.get('/upkeep')).backup).toMatchObject({ last_good_at: null, overdue: true, failure });
  spy.mockRestore();
  await nextNight();
  expect(ok(await admin.get('/upkeep')).backup).toMatchObject({ overdue: false, failure: null });
});

test('a nightly backup without its folder of photos restores nothing', async () => {
  const { folder, addPhoto, run, restored } = await clinic();
  await addPhoto();
  await run();
  rmSync(join(folder, 'photos'), { recursive: true });
  await expect(restored()).rejects.toThrow('needs the folder');
});

test('after a server was killed in the middle of a backup, the last night restores whole and the next is made', async () => {
  const { server, folder, addPhoto, copyOf, run, nextNight, nights, restored } = await clinic({
    daysAgo: 0.01,
  });
  const { db } = server.services;
  await addPhoto();
  await run();
  const before = await contentOf(server);
  const [first] = nights();
  const later = [await addPhoto(), await addPhoto()];
  // So many rows that the kill comes while they are being written.
  for (let page = 0; page < 40; page++) {
    const rows = Array.from({ length: 500 }, (_, at) => ({
      id: `${page} ${at}`,
      tries: 1,
      expires_at: '9999',
    }));
    await db.insertInto('rate_limits').values(rows).execute();
  }
  await db.deleteFrom('job_runs').execute();

  const killed = await spawnServer(server.storage);
  await vi.waitUntil(() => later.some((photo) => existsSync(copyOf(photo))), {
    timeout: 30_000,
    interval: 1,
  });
  await killed.kill();
  expect(nights()).toEqual([first, expect.stringMatching(/unfinished$/)]);
  expect((await restored()).content).toEqual(before);

  await db.deleteFrom('rate_limits').execute();
  await nextNight();
  expect(nights()).toEqual([first, expect.stringMatching(/backup$/)]);
  expect((await restored(folder)).content).toEqual(await contentOf(server));
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { signingDigest } from '@dermomap/core';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from './server';
import { openServices } from './platform/store/services';
import { Client, newStorage, ok, onPostgres, sha256Of, startTestServer, type Storage } from './testing';
import { spawnServer } from './testing/process';

const KILLS = Number(process.env.KILLS ?? 5);

const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
const jpeg = await sharp({ create: { width: 900, height: 700, channels: 3, background: 'black', noise } })
  .jpeg()
  .toBuffer();

/** Storage with a practice in it and no server on it, so that each start has to recover alone. */
async function prepared() {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  const server = await startTestServer({ storage });
  const { clinician } = await server.newPractice();
  await server.close();
  return { storage, user: clinician.user };
}

interface Acknowledged {
  patient: { id: string };
  notes: string[];
  photos: string[];
  uploads: string[];
}

/** Writes and uploads until the server stops answering, and notes all that it acknowledged. */
async function workUntilCut(client: Client, done: Acknowledged[]) {
  try {
    const mine: Acknowledged = { patient: await client.addPatient(), notes: [], photos: [], uploads: [] };
    done.push(mine);
    for (;;) {
      const encounter = await client.addEncounter(mine.patient);
      mine.notes.push(
        ok(await client.write('encounter.update', encounter.id, { notes: randomUUID() }, randomUUID())).notes,
      );
      const { id } = await client.addPhoto(encounter, { bytes: jpeg, upload: false });
      mine.photos.push(id);
      ok(await client.upload(id, jpeg));
      mine.uploads.push(id);
    }
  } catch (error) {
    // Fetch reports a broken connection as a TypeError. Any refusal fails the test.
    if (!(error instanceof TypeError)) throw error;
  }
}

async function expectNothingLost(storage: Storage, user: Client['user'], done: Acknowledged[]) {
  const server = await startTestServer({ storage });
  onTestFinished(server.close);
  const { db, blobs } = server.services;
  const client = new Client(server.transport, user);
  const events = await db
    .selectFrom('audit_events')
    .select('entity_id')
    .where('action', '=', 'upload')
    .execute();
  const audited = events.map((event) => event.entity_id);

  for (const { patient, notes, photos, uploads } of done) {
    const chart = await client.chart(patient);
    const stored = chart.global_photos.filter((photo) => photo.upload_state === 'stored');
    expect(chart.encounters.map((encounter) => encounter.notes)).toEqual(expect.arrayContaining(notes));
    expect(chart.global_photos.map(({ id }) => id)).toEqual(expect.arrayContaining(photos));
    expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(uploads));
    for (const photo of chart.global_photos) {
      expect(audited.includes(photo.id)).toBe(stored.includes(photo));
      // An upload that was cut off can simply be sent again.
      const { media_key } = stored.includes(photo) ? photo : ok(await client.upload(photo.id, jpeg));
      expect(sha256Of((await blobs.get(`${media_key}.original`))!)).toBe(photo.sha256);
      expect(await blobs.get(`${media_key}.thumb`)).not.toBeNull();
    }
  }
}

const uploadsIn = (done: Acknowledged[]) => done.flatMap(({ uploads }) => uploads).length;
const moreUploads = (done: Acknowledged[], than = uploadsIn(done)) =>
  vi.waitUntil(() => uploadsIn(done) > than, { timeout: 30_000, interval: 5 });

test(
  `nothing acknowledged is lost across ${KILLS} kills during writes and uploads`,
  { timeout: 30_000 * KILLS },
  async () => {
    const { storage, user } = await prepared();
    const done: Acknowledged[] = [];
    for (let round = 0; round < KILLS; round++) {
      const server = await spawnServer(storage);
      const workers = Promise.all(
        [1, 2, 3, 4].map(() => workUntilCut(new Client(server.transport, user), done)),
      );
      await Promise.race([workers, moreUploads(done)]);
      await sleep((round * 37) % 150);
      await server.kill();
      await workers;
    }
    await expectNothingLost(storage, user, done);
  },
);

test.runIf(onPostgres)(
  'of two servers on one database, one can be killed in the middle of uploads',
  async () => {
    const { storage, user } = await prepared();
    const servers = await Promise.all([spawnServer(storage), spawnServer(storage)]);
    const done: [Acknowledged[], Acknowledged[]] = [[], []];
    const workers = servers.flatMap(({ transport }, at) =>
      [1, 2, 3].map(() => workUntilCut(new Client(transport, user), done[at]!)),
    );
    await moreUploads(done[0], 5);
    await servers[0].kill();

    // The survivor takes over the dead one's patients, whose locks must not outlive it.
    for (const { patient } of done[0]) await new Client(servers[1].transport, user).addEncounter(patient);
    await moreUploads(done[1]);
    await servers[1].kill();
    await Promise.all(workers);
    await expectNothingLost(storage, user, done.flat());
  },
);

test('a signature racing edits never leaves a signed encounter changed', async () => {
  const { storage, user } = await prepared();
  const first = await startTestServer({ storage });
  onTestFinished(first.close);
  const second = onPostgres ? await spawnServer(storage) : first;
  const [editor, signer] = [new Client(first.transport, user), new Client(second.transport, user)];
  const patient = await editor.addPatient();

  for (let round = 0; round < 15; round++) {
    const encounter = await editor.addEncounter(patient);
    const edits = [1, 2, 3, 4].map((step) =>
      sleep(step * 3).then(() => editor.write('encounter.update', encounter.id, { notes: `Edit ${step}` })),
    );
    const digest = round % 3 === 0 ? signingDigest(await signer.chart(patient), encounter.id) : undefined;
    const signature = await sleep(round).then(() => signer.write('encounter.sign', encounter.id, { digest }));
    const answers = await Promise.all(edits);
    const chart = await editor.chart(patient);
    const stored = chart.encounters.find(({ id }) => id === encounter.id);

    if (signature.status !== 200) {
      expect([signature.body.code, stored.state]).toEqual(['changed_since_review', 'draft']);
      continue;
    }
    expect(stored).toEqual(signature.body);
    if (digest) expect(signingDigest(chart, encounter.id)).toBe(digest);
    for (const { body } of answers) expect(body.code ?? body.state).toMatch(/^(encounter_signed|draft)$/);
  }
});

test('on SIGTERM a request under way is finished, and the process ends cleanly', async () => {
  const { storage, user } = await prepared();
  const server = await spawnServer(storage);
  const call = request(`${server.origin}/patients/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');

  const exitCode = server.kill('SIGTERM');
  await vi.waitUntil(
    () =>
      fetch(`${server.origin}/health`).then(
        () => false,
        () => true,
      ),
    10_000,
  );
  call.end(
    JSON.stringify({ display_name: 'Late Patient', chart_no: '1', birth_date: '1990-01-01', sex: 'male' }),
  );
  expect(await text((await once(call, 'response'))[0])).toContain('Late Patient');
  expect(await exitCode).toBe(0);
});

test('a port that is in use is named', async () => {
  const running = await startTestServer();
  onTestFinished(running.close);
  const port = Number(new URL(await running.app.listen({ host: '127.0.0.1', port: 0 })).port);
  const services = await openServices({ ...running.services.config, port, logLevel: 'silent' });
  await expect(startServer(services)).rejects.toThrow(`port ${port}: it is in use. Check PORT and HOST.`);
});

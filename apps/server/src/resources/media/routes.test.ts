import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { LIMITS } from '@dermomap/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Client, ok, overHttp, serverForFile, tinyJpeg, type TestPractice } from '../../testing';
import { memoryStore } from '../../platform/blobs';
import { marked, pngClaiming } from '../../platform/images/testing/images';

const SIZES = ['thumb', 'preview', 'full'];
const blobs = memoryStore();
const server = await serverForFile({ blobs });
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });

let practice: TestPractice;
let clinician: Client;
let patient: { id: string };
let encounter: { id: string };

beforeEach(async () => {
  practice = await server.newPractice();
  clinician = practice.clinician;
  patient = await clinician.addPatient();
  encounter = await clinician.addEncounter(patient);
});
afterEach(() => blobs.succeed());

const queued = (bytes?: Buffer) => clinician.addPhoto(encounter, { bytes, upload: false });
const stateOf = async ({ id }: { id: string }) =>
  ok(await clinician.get(`/global-photos/${id}`)).upload_state;
const eventsFor = async ({ id }: { id: string }, action: string) =>
  ok(await practice.admin.get(`/audit-events?entity_id=${id}&action=${action}`)).items;
const statusesOf = (client: Client, { media_key }: { media_key: string }) =>
  Promise.all(SIZES.map(async (size) => (await client.get(`/media/${media_key}?size=${size}`)).status));

async function blobsOf({ id }: { id: string }) {
  const names = [];
  for await (const name of blobs.list()) if (name.startsWith(id)) names.push(name);
  return names;
}

describe('sending a photo', () => {
  test('stores it with its upright size and raises the revision of the chart', async () => {
    const photo = await queued(await marked().withMetadata({ orientation: 6 }).jpeg().toBuffer());
    const { revision } = await clinician.chart(patient);
    const stored = ok(await practice.staff.upload(photo.id, photo.bytes));
    expect(stored).toEqual({ media_key: expect.any(String), width: 300, height: 400 });
    const chart = await clinician.chart(patient);
    expect(chart.global_photos).toMatchObject([{ ...stored, upload_state: 'stored' }]);
    expect(chart.revision).toBeGreaterThan(revision);
  });

  test('is safe to repeat, also at the same moment', async () => {
    const photo = await queued();
    const send = async () => ok(await clinician.upload(photo.id, photo.bytes));
    const [first, second] = await Promise.all([send(), send()]);
    expect([second, await send()]).toEqual([first, first]);
    expect(await eventsFor(photo, 'upload')).toHaveLength(1);
  });

  test('works after the encounter is signed', async () => {
    const photo = await queued();
    await clinician.sign(encounter);
    ok(await clinician.upload(photo.id, photo.bytes));
    expect(await stateOf(photo)).toBe('stored');
  });

  test('other bytes than the record names are refused, and never displace the right ones', async () => {
    const [photo, other] = [await queued(), await tinyJpeg()];
    expect((await clinician.upload(photo.id, other)).body).toMatchObject({
      status: 422,
      code: 'sha256_mismatch',
    });
    expect(await stateOf(photo)).toBe('failed');
    ok(await clinician.upload(photo.id, photo.bytes));
    expect((await clinician.upload(photo.id, other)).status).toBe(422);
    expect(await stateOf(photo)).toBe('stored');
  });

  test.each([
    ['text', 415, 'unsupported_image', async () => Buffer.from('not a photo')],
    ['a cut-off JPEG', 422, 'damaged_image', async () => (await marked().jpeg().toBuffer()).subarray(0, 900)],
    ['a decompression bomb', 413, 'too_many_pixels', () => pngClaiming(50_000, 50_000)],
  ])('%s is refused with its reason, and the record fails', async (_name, status, code, make) => {
    const photo = await queued(await make());
    const { body } = await clinician.upload(photo.id, photo.bytes);
    expect(body).toMatchObject({ status, code, errors: [{ field: 'file' }] });
    expect(await stateOf(photo)).toBe('failed');
  });

  test.each([1, 1e6])(
    'a file %d bytes over the limit gets its answer over a real connection',
    async (excess) => {
      const photo = await queued(Buffer.alloc(LIMITS.photoBytes + excess));
      const { body } = await new Client(overHttp(origin), clinician.user).upload(photo.id, photo.bytes);
      expect(body).toMatchObject({
        status: 413,
        code: 'file_too_large',
        detail: expect.stringContaining('50 MB'),
      });
      expect(await stateOf(photo)).toBe('failed');
    },
  );

  test.each([
    ['an outage', new Error('connect ECONNREFUSED'), 503, 'storage_unavailable'],
    ['a full disk', Object.assign(new Error('no space'), { code: 'ENOSPC' }), 507, 'storage_full'],
  ])('%s leaves it queued, and a later try stores it', async (_name, error, status, code) => {
    const photo = await queued();
    blobs.fail(error);
    expect((await clinician.upload(photo.id, photo.bytes)).body).toMatchObject({ status, code });
    expect(await stateOf(photo)).toBe('queued');
    blobs.succeed();
    expect(await statusesOf(clinician, ok(await clinician.upload(photo.id, photo.bytes)))).toEqual([
      200, 200, 200,
    ]);
  });

  test('a photo deleted while its bytes are being stored leaves no file', async () => {
    const photo = await queued();
    const { put } = blobs;
    const deletion = vi.fn(() => clinician.delete(`/global-photos/${photo.id}`));
    const spy = vi
      .spyOn(blobs, 'put')
      .mockImplementation((name, bytes) => deletion().then(() => put(name, bytes)));
    const { status } = await clinician.upload(photo.id, photo.bytes);
    spy.mockRestore();
    expect(status).toBe(404);
    expect(await blobsOf(photo)).toEqual([]);
  });

  test("another practice's photo is not found", async () => {
    const photo = await queued();
    const stranger = (await server.newPractice()).clinician;
    expect((await stranger.upload(photo.id, await tinyJpeg())).status).toBe(404);
    expect(await stateOf(photo)).toBe('queued');
  });

  test('a form that lacks a part, or is no form, is refused with what is wrong', async () => {
    const formWith = (name: string, value: string | Blob) => {
      const form = new FormData();
      form.set(name, value);
      return clinician.post('/media', form);
    };
    expect((await formWith('photo_id', randomUUID())).body.errors).toMatchObject([{ field: 'file' }]);
    expect((await formWith('file', new Blob(['x']))).body.errors).toMatchObject([{ field: 'photo_id' }]);
    expect((await clinician.post('/media', {})).status).toBe(415);
    for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
      const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
      expect((await clinician.post('/media', cutOff, { 'content-type': type })).status).toBe(400);
    }
  });

  test('uploads that are dropped half way do not hold up later ones', async () => {
    const headers = {
      authorization: `Bearer ${clinician.user.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': LIMITS.photoBytes,
    };
    const arrived = vi.fn();
    server.app.server.on('request', arrived);
    const dropped = Array.from({ length: 8 }, () => request(`${origin}/media`, { method: 'POST', headers }));
    for (const upload of dropped) {
      upload.on('error', () => undefined);
      upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
    }
    await vi.waitFor(() => expect(arrived).toHaveBeenCalledTimes(8), 30_000);
    for (const upload of dropped) upload.destroy();
    expect(await stateOf(await clinician.addPhoto(encounter))).toBe('stored');
  });
});

describe('fetching a photo', () => {
  test.each(SIZES)(
    'at %s size is audited, uncached, and names neither the file nor a place',
    async (size) => {
      const bytes = await marked()
        .withExif({ IFD3: { GPSMapDatum: 'SECRET' } })
        .jpeg()
        .toBuffer();
      const photo = await queued(bytes);
      const form = new FormData();
      form.set('photo_id', photo.id);
      form.set('file', new Blob([new Uint8Array(bytes)]), 'SECRET name.png');
      const { media_key } = ok(await clinician.post('/media', form));

      const { headers, bytes: image } = await practice.staff.get(`/media/${media_key}?size=${size}`);
      expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
      expect(JSON.stringify(headers) + image.toString('latin1')).not.toContain('SECRET');
      expect(await eventsFor(photo, 'view_image')).toMatchObject([
        { actor_id: practice.staff.user.id, detail: { size } },
      ]);
    },
  );

  test('every size, also once cached, is kept from an admin, another practice and the public', async () => {
    const closeUp = await clinician.addCloseUp(await clinician.addPhoto(encounter));
    expect(await statusesOf(clinician, closeUp)).toEqual([200, 200, 200]);
    expect(await statusesOf(practice.admin, closeUp)).toEqual([403, 403, 403]);
    expect(await statusesOf((await server.newPractice()).clinician, closeUp)).toEqual([404, 404, 404]);
    expect(await statusesOf(server.anonymous, closeUp)).toEqual([401, 401, 401]);
    ok(await practice.admin.delete(`/patients/${patient.id}`));
    expect(await statusesOf(clinician, closeUp)).toEqual([404, 404, 404]);
  });

  test('a patient gets every size only while the visit is released', async () => {
    const photo = await clinician.addPhoto(encounter);
    const companion = await practice.addCompanion(patient);
    const neighbour = await practice.addCompanion(await clinician.addPatient());
    expect(await statusesOf(companion, photo)).toEqual([404, 404, 404]);
    await clinician.signAndRelease(encounter);
    expect(await statusesOf(companion, photo)).toEqual([200, 200, 200]);
    expect(await statusesOf(neighbour, photo)).toEqual([404, 404, 404]);
    ok(await clinician.write('encounter.withdraw', encounter.id));
    expect(await statusesOf(companion, photo)).toEqual([404, 404, 404]);
  });

  test('a deleted photo is gone, with its files', async () => {
    const photo = await clinician.addPhoto(encounter);
    expect(await statusesOf(clinician, photo)).toEqual([200, 200, 200]);
    ok(await clinician.delete(`/global-photos/${photo.id}`));
    expect(await statusesOf(clinician, photo)).toEqual([404, 404, 404]);
    expect(await blobsOf(photo)).toEqual([]);
  });

  test('a made-up key is not found, and an outage is not taken for a missing photo', async () => {
    const photo = await clinician.addPhoto(encounter);
    for (const media_key of ['..%2F..%2Fkey', photo.id, `${photo.media_key}.original`]) {
      expect(await statusesOf(clinician, { media_key })).toEqual([404, 404, 404]);
    }
    blobs.fail();
    expect(await statusesOf(clinician, photo)).toEqual([503, 503, 503]);
    expect(await eventsFor(photo, 'view_image')).toEqual([]);
  });
});

describe('a home photo', () => {
  const send = (companion: Client, setId: string, photoId: string, bytes: Buffer) =>
    companion.upload(photoId, bytes, `/companion/patients/${patient.id}/submissions/${setId}/media`);

  test('goes through the companion only, and its sender can see it before any release', async () => {
    const companion = await practice.addCompanion(patient);
    const { id, photo } = await companion.addHomeSet(patient, { upload: false });
    expect((await companion.post('/media', new FormData())).status).toBe(403);
    const stored = ok(await send(companion, id, photo.id, photo.bytes));
    expect(await statusesOf(companion, stored)).toEqual([200, 200, 200]);
  });

  test("cannot fill or fail a clinic's photo, or another patient's", async () => {
    const companion = await practice.addCompanion(patient);
    const set = await companion.addHomeSet(patient, { upload: false });
    const added = await clinician.addPhoto(set, { angle: 'left', upload: false });
    expect((await send(companion, set.id, added.id, added.bytes)).status).toBe(404);
    const neighbour = await practice.addCompanion(await clinician.addPatient());
    expect((await send(neighbour, set.id, set.photo.id, await tinyJpeg())).status).toBe(404);
    expect([await stateOf(added), await stateOf(set.photo)]).toEqual(['queued', 'queued']);
  });

  test('over its size limit is refused with that limit', async () => {
    const companion = await practice.addCompanion(patient);
    const bytes = Buffer.alloc(LIMITS.homePhotoBytes + 1);
    const { id, photo } = await companion.addHomeSet(patient, { bytes, upload: false });
    const { body } = await send(companion, id, photo.id, bytes);
    expect(body).toMatchObject({ status: 413, detail: expect.stringContaining('15 MB') });
  });
});

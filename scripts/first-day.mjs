// What a clinic does on its first day, over the API: it sets up, imports its list and records a visit.
import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Calls a server, and throws unless it answers with success. */
export function clientOf(origin, fetch) {
  const headers = {};
  async function call(method, path, body) {
    const isJson = body && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(origin + path, {
      method,
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
    return response;
  }
  const json = async (...request) => (await call(...request)).json();
  return { headers, call, json, add: (resource, body) => json('PUT', `/${resource}/${randomUUID()}`, body) };
}

async function addPhoto({ add, call, json }, resource, fields, background) {
  const bytes = await sharp({ create: { width: 1200, height: 900, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const photo = await add(resource, { ...fields, sha256: createHash('sha256').update(bytes).digest('hex') });
  const form = new FormData();
  form.set('photo_id', photo.id);
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const { media_key } = await json('POST', '/media', form);
  const stored = await (await call('GET', `/media/${media_key}`)).arrayBuffer();
  assert.equal((await sharp(stored).metadata()).width, 1200);
  return photo;
}

async function setUp({ json, headers }, link) {
  const { token } = await json('POST', '/auth/setup', {
    token: new URL(link).hash.slice(1),
    practice_name: 'Test Clinic',
    billing_contact: 'founder@clinic.example',
    seat_count: 1,
    name: 'Test Founder',
    email: 'founder@clinic.example',
    password: randomUUID(),
  });
  headers.authorization = `Bearer ${token}`;
}

async function importList({ json }) {
  const list =
    'Name,Chart number,Date of birth,Sex\n"García, José",T-1,1980-05-17,M\nMei Lin,T-2,1992-11-30,F\n';
  const preview = await json('POST', '/patient-imports/preview', new Blob([list], { type: 'text/csv' }));
  await json('POST', '/patient-imports', { items: preview.items });
  const { items } = await json('GET', '/patients');
  assert.deepEqual(
    items.map(({ display_name }) => display_name),
    ['García, José', 'Mei Lin'],
  );
  return items[0].id;
}

export async function firstDay(client, setUpLink) {
  const { add, call, json } = client;
  await setUp(client, setUpLink);
  const patient_id = await importList(client);
  const { id: encounter_id } = await add('encounters', { patient_id, date: '2026-03-02' });
  const photo = await addPhoto(client, 'global-photos', { encounter_id, angle_code: 'vertex' }, 'tan');
  const site = await add('sites', { patient_id, angle_code: 'vertex', label: 'Crown 1' });
  const pin = { encounter_id, site_id: site.id, global_photo_id: photo.id, x: 0.4, y: 0.6 };
  const closeUp = await addPhoto(client, 'close-ups', pin, 'pink');
  const inputs = { vertex: 50, right: 20, left: 20, posterior: 10 };
  const score = await add('score-entries', {
    encounter_id,
    instrument_code: 'SALT',
    inputs,
    evidence_ids: [photo.id],
  });
  assert.equal(score.result, 29.6);
  await call('POST', `/encounters/${encounter_id}/sign`, {});

  assert.equal((await json('GET', `/encounters/${encounter_id}`)).state, 'signed');
  const { x, y } = await json('GET', `/close-ups/${closeUp.id}`);
  assert.deepEqual([x, y], [pin.x, pin.y]);
  assert.match(await (await call('GET', `/patients/${patient_id}/report.pdf`)).text(), /^%PDF-/);
}

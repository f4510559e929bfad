import { openRetakes, updatesOf } from '@dermomap/core';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { ROUTE_TABLE } from '../../testing/routes/table';
import { describedRoutes, newScene } from '../../testing/routes/scene';
import { fullRecord, ok, revokeLinks, serverForFile, type Answer, type FullRecord } from '../../testing';

import { signInToV1, upgradedServer, V1_ROWS } from '../../testing/released';

const server = await serverForFile();
const SIZES = ['thumb', 'preview', 'full'];

/** Every file that an answer holds, and the text of each PDF. */
async function contentsOf({ headers, bytes }: Answer) {
  const zipped = headers['content-type'] === 'application/zip';
  const files = zipped ? Object.values(unzipSync(bytes)).map((file) => Buffer.from(file)) : [];
  for (const file of [bytes, ...files]) {
    if (file.subarray(0, 4).toString() !== '%PDF') continue;
    files.push(Buffer.from((await extractText(new Uint8Array(file))).text.join()));
  }
  return Buffer.concat([Buffer.from(JSON.stringify(headers)), bytes, ...files]);
}

const rowsOf = (...visits: FullRecord['draft'][]) => visits.flatMap((visit) => Object.values(visit));

test('no route gives a patient a note, an unreleased visit or anything of another patient', async () => {
  const scene = await newScene(server);
  const { lead, companion, patient, homeSet, released } = scene;
  const other = await fullRecord(scene.practice, 'MARKER', 'MARKER Other');
  // What the clinic adds to a home set stays hidden too.
  const addedToSet = [await lead.addPhoto(homeSet, { angle: 'left' }), await lead.addScore(homeSet)];
  ok(await lead.patch(`/encounters/${homeSet.id}`, { notes: 'MARKER on the home set' }));

  const patient_id = patient.id;
  async function extraPhotoIn(encounter) {
    const { id } = await lead.addPhoto(encounter, { angle: 'right' });
    return ok(await lead.patch(`/global-photos/${id}`, { label: 'MARKER label' }));
  }
  const addedSince = [
    await lead.add('condition.create', { patient_id, name: 'MARKER condition', onset: '2019-07' }),
    await lead.add('treatment.create', {
      patient_id,
      name: 'MARKER',
      dose: 'MARKER',
      start_date: '2024-03-17',
    }),
    await extraPhotoIn(scene.draft.encounter),
    await extraPhotoIn(homeSet),
  ];
  const square = [
    [100, 100],
    [9000, 100],
    [9000, 8765],
    [100, 8765],
  ];
  const tracings = { [scene.draft.photo.id]: { method: 1, region: square, patches: [] } };
  ok(await lead.patch(`/score-entries/${scene.draft.score.id}`, { tracings }));
  ok(await lead.post(`/patients/${patient_id}/report.pdf`, { layout: 'summary', statement: 'MARKER' }));
  ok(await lead.post(`/encounters/${homeSet.id}/review`, { reply: 'MARKER withdrawn' }));
  const [withdrawn] = (await lead.chart(patient)).home_reviews;
  ok(await lead.post(`/home-reviews/${withdrawn.id}/withdraw`));

  const hidden = [
    ...addedSince,
    withdrawn,
    ...rowsOf(scene.unreleased, scene.draft, other.released, other.draft),
    ...[...addedToSet, scene.addendum, scene.label, scene.baseline, released.density],
    ...[other.patient, other.homeSet, other.homeSet.photo],
  ];
  const everyRow = [...hidden, patient, homeSet, ...rowsOf(released)];
  const secrets: (string | Buffer)[] = [
    'MARKER',
    '2019-07',
    '2024-03-17',
    JSON.stringify(square),
    ...hidden.map(({ id }) => id),
  ];
  for (const { media_key } of hidden.filter((row) => row.media_key)) {
    for (const size of SIZES) secrets.push((await lead.get(`/media/${media_key}?size=${size}`)).bytes);
  }

  const answered = new Set<string>();
  for (const { name, method, path, queryNames } of await describedRoutes(server)) {
    expect(ROUTE_TABLE).toHaveProperty([name]);
    const sample = await ROUTE_TABLE[name]![1](scene, 'patient');
    // The sample, and then the route with each known record in its path.
    const urls = [sample.url];
    const lastParameter = /{\w+}(?!.*{)/;
    const refused = (await companion.send(method, sample.url, sample.body)).status === 403;
    for (const row of lastParameter.test(path) ? everyRow.slice(refused ? -3 : 0) : []) {
      const filled = path.replace(lastParameter, path.includes('{key}') ? (row.media_key ?? row.id) : row.id);
      urls.push(...[patient, other.patient].map(({ id }) => filled.replace(/{\w+}/g, id)));
    }
    const queries = queryNames.includes('size') ? SIZES.map((size) => `?size=${size}`) : [''];
    for (const url of new Set(urls.flatMap((it) => queries.map((query) => it + query)))) {
      // These two would leave the rest of the walk with nothing to find.
      if (url.endsWith(`${patient.id}/leave`)) continue;
      if (method === 'DELETE' && url.endsWith(`${patient.id}/submissions/${homeSet.id}`)) continue;
      const answer = await companion.send(method, url, sample.body);
      const contents = await contentsOf(answer);
      expect(
        secrets.filter((secret) => contents.includes(secret)),
        `${method} ${url}`,
      ).toEqual([]);
      if (answer.status === 200) answered.add(name);
    }
  }
  expect(ok(await companion.get(`/companion/patients/${patient.id}`)).visits).toHaveLength(1);
  expect([...answered]).toEqual(
    expect.arrayContaining([
      'GET /media/{key}',
      'GET /companion/patients/{id}',
      'GET /companion/patients/{id}/download',
    ]),
  );
});

test('a patient sees released visits and their own receipts, until withdrawal or revocation', async () => {
  const practice = await server.newPractice();
  const { patient, released, homeSet, companion } = await fullRecord(practice);
  const record = () => companion.get(`/companion/patients/${patient.id}`);
  const image = () => companion.get(`/media/${released.closeUp.media_key}`);
  expect(ok(await record())).toMatchObject({
    visits: [
      { id: released.encounter.id, release_message: 'See you in the spring.', scores: [{ result: 20 }] },
    ],
    receipts: [{ id: homeSet.id, status: 'received' }],
    baselines: [{ kind: 'first_shared', score_id: released.score.id }],
  });
  expect((await image()).status).toBe(200);

  ok(await practice.clinician.write('encounter.withdraw', released.encounter.id));
  expect(ok(await record()).visits).toEqual([]);
  expect((await image()).status).toBe(404);

  await revokeLinks(server.services, companion.user.id);
  expect((await record()).body).toMatchObject({ status: 401, code: 'deactivated' });
});

test('the clinic sees who opened a release or a reply, and a report of anything else is passed over', async () => {
  const practice = await server.newPractice();
  const { patient, released, unreleased, homeSet, companion } = await fullRecord(practice);
  ok(await practice.clinician.post(`/encounters/${homeSet.id}/review`, { reply: 'Thank you' }));
  const path = `/companion/patients/${patient.id}`;
  const [reply, release] = updatesOf(ok(await companion.get(path)));
  const openings = [
    reply,
    { ...release, shared_at: '2020-01-01T00:00:00.000Z' },
    { ...release, id: unreleased.encounter.id },
  ];
  for (let times = 0; times < 2; times++) await companion.post(`${path}/openings`, { openings });

  expect(ok(await practice.staff.get(`/patients/${patient.id}/openings`)).items).toMatchObject([
    { id: reply.id, name: 'Test companion' },
  ]);
  const unopened = async (reader) =>
    updatesOf(ok(await reader.get(path))).flatMap(({ id, opened }) => (opened ? [] : id));
  expect(await unopened(companion)).toEqual([released.encounter.id]);
  expect(await unopened(await practice.addCompanion(patient))).toEqual([reply.id, released.encounter.id]);
});

test('a home set of 0.1.0 keeps its review and its open retake request', async () => {
  const upgraded = await upgradedServer();
  const old = V1_ROWS.encounters.find(({ source }) => source === 'patient');
  const patient = await signInToV1(upgraded, 'patient');
  const record = async () => ok(await patient.get(`/companion/patients/${old.patient_id}`));
  const { id, date, created_at, patient_note, reviewed_at, retake_angles, retake_reason } = old;
  expect((await record()).receipts).toMatchObject([
    {
      id,
      date,
      created_at,
      patient_note,
      reviewed_at,
      retake_angles,
      retake_reason,
      status: 'reviewed',
      removed_count: 0,
      photos: [{}],
    },
  ]);
  expect(await upgraded.services.db.selectFrom('home_sets').select('sent_by').execute()).toEqual([
    { sent_by: patient.user.id },
  ]);
  expect(openRetakes(await record())).toHaveLength(1);
  await patient.addHomeSet({ id: old.patient_id });
  expect(openRetakes(await record())).toEqual([]);
});

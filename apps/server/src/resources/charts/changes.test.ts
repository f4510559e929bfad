import { brotliDecompressSync } from 'node:zlib';
import { CHART_TABLES, sortedBy, withChanges, type Chart } from '@dermomap/core';
import { expect, test } from 'vitest';
import { Store } from '../../platform/store/store';
import { ok, serverForFile, startTestServer } from '../../testing';
import { changeChart } from './save';
import { recentChart } from './recent';

const server = await serverForFile();

const inOrder = (chart: Chart) => ({
  ...chart,
  ...Object.fromEntries(
    CHART_TABLES.map((table) => [table, sortedBy<{ id: string }>(chart[table], ({ id }) => id)]),
  ),
});

async function clinic() {
  const practice = await server.newPractice();
  const { clinician } = practice;
  const patient = await clinician.addPatient();
  const draft = await clinician.addEncounter(patient);
  const photo = await clinician.addPhoto(draft);
  await clinician.addCloseUp(photo);
  const since = (chart: Chart) =>
    clinician.get(`/patients/${chart.patient.id}/chart/changes?since=${chart.revision}`);
  return { practice, clinician, patient, draft, photo, since };
}

test('the changes since a revision are only the changed rows, and give the whole chart', async () => {
  const { clinician, patient, draft, photo, since } = await clinic();
  const other = await clinician.addEncounter(await clinician.addPatient());
  const [first, others] = [await clinician.chart(patient), await clinician.chart({ id: other.patient_id })];
  expect((await since(first)).status).toBe(204);
  ok(await clinician.write('encounter.update', draft.id, { notes: 'Typed' }));
  expect(ok(await since(first))).toMatchObject({
    encounters: [{ notes: 'Typed' }],
    global_photos: [],
    removed: [],
  });

  ok(await clinician.write('score.delete', (await clinician.addScore(draft)).id));
  for (const encounter_id of [other.id, draft.id, other.id]) {
    ok(await clinician.write('global_photo.refile', photo.id, { encounter_id }));
    for (const before of [first, others])
      expect(inOrder(withChanges(before, ok(await since(before))))).toEqual(
        inOrder(await clinician.chart(before.patient)),
      );
  }
  expect((await since({ ...first, revision: Date.now() * 2 })).body.code).toBe('revision_unknown');
});

test("a chart in memory follows another server's writes, and keeps nothing of a rolled-back one", async () => {
  const { practice, clinician, patient, draft } = await clinic();
  const store = Store.forServer(server.services, practice.id);
  const second = await startTestServer({ storage: server.storage });
  const setNotes = (on: Store, notes: string) =>
    changeChart(on, patient.id, (ledger) =>
      ledger.update('encounters', ledger.get('encounters', draft.id), { notes }),
    );

  const undone = store.transaction(async (inside) => {
    await setNotes(inside, 'Rolled back');
    await recentChart(inside, patient.id);
    throw new Error('Undo');
  });
  await expect(undone).rejects.toThrow('Undo');
  await changeChart(Store.forServer(second.services, practice.id), patient.id, (ledger) => {
    for (const site of ledger.where('sites', () => true)) ledger.update('sites', site, { label: 'Renamed' });
  });
  await second.close();
  expect(inOrder((await recentChart(store, patient.id))!)).toEqual(inOrder(await clinician.chart(patient)));
});

test('a chart is compressed for a caller that accepts it, and a photo keeps its length', async () => {
  const { clinician, patient, photo } = await clinic();
  const headers = { authorization: `Bearer ${clinician.user.token}`, 'accept-encoding': 'zstd, br, gzip' };
  const chart = await server.transport({ method: 'GET', url: `/patients/${patient.id}/chart`, headers });
  expect(JSON.parse(String(brotliDecompressSync(chart.bytes)))).toEqual(await clinician.chart(patient));
  const image = await server.transport({ method: 'GET', url: `/media/${photo.media_key}`, headers });
  expect(Number(image.headers['content-length'])).toBe(image.bytes.length);
});

test('deeply nested input with an Idempotency-Key gets a short refusal', async () => {
  const { clinician, draft } = await clinic();
  const body = `{"encounter_id":"${draft.id}","instrument_code":"SALT","inputs":{"vertex":${'['.repeat(50_000)}${']'.repeat(50_000)}}}`;
  const headers = { 'content-type': 'application/json', 'idempotency-key': 'deep' };
  const answer = await clinician.put(`/score-entries/${crypto.randomUUID()}`, body, headers);
  expect(answer.status).toBe(422);
  expect(answer.bytes.length).toBeLessThan(1_000);
});

test("the list's summary finds the last photo and every draft, however far back they lie", async () => {
  const { clinician, patient, photo } = await clinic();
  await clinician.sign({ id: photo.encounter_id });
  await clinician.addEncounter(patient, { date: '2026-01-01', notes: 'Never signed' });
  for (let day = 10; day < 20; day++)
    await clinician.sign(await clinician.addEncounter(patient, { date: `2026-04-${day}` }));
  expect(ok(await clinician.get('/patients')).items).toMatchObject([
    { last_encounter_date: '2026-04-19', thumbnail: { id: photo.id }, unsigned_count: 1 },
  ]);
});

import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { CHART_TABLES } from '@dermomap/core';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { exportCommand } from '../../cli/export';
import { fullRecord, ok, serverForFile } from '../../testing';
import { pagesOf } from '../../testing/exported';
import { zipOf } from './zip';

const server = await serverForFile();
const practice = await server.newPractice('Test Hair Clinic');
const { clinician, admin } = practice;
const NOTE = 'For documentation only; not a diagnosis or treatment recommendation.';

const exportsOf = async ({ id }) => ok(await admin.get(`/audit-events?action=export&entity_id=${id}`)).items;
const jsonIn = (bytes) => JSON.parse(String(Buffer.from(bytes)));

async function wholeVisit(patient, date, label = '../Crown: 1') {
  const encounter = await clinician.addEncounter(patient, { date, notes: 'Private note' });
  const retaken = await clinician.addPhoto(encounter);
  const photo = await clinician.addPhoto(encounter);
  const site = await clinician.add('site.create', { patient_id: patient.id, angle_code: 'vertex', label });
  const closeUp = await clinician.addCloseUp(photo, { site_id: site.id });
  await clinician.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 92 });
  await clinician.addScore(encounter, { evidence_by_item: { vertex: [photo.id] } });
  await clinician.sign(encounter);
  await clinician.add('addendum.create', { encounter_id: encounter.id, text: 'Seen with her mother' });
  return { ...encounter, retaken, photo, closeUp };
}

describe('a visit', async () => {
  const patient = await clinician.addPatient();
  const visit = await wholeVisit(patient, '2026-02-06', 'Scar edge');
  const both = async (query = '') => [
    ok(await clinician.get(`/encounters/${visit.id}/text${query}`)).text,
    (await pagesOf((await clinician.get(`/encounters/${visit.id}/visit.pdf${query}`)).bytes)).join(' '),
  ];

  it('says the same as text and as a PDF, with or without its scores', async () => {
    const said = [
      'Visit of 6 Feb 2026',
      'Signed by Test clinician',
      'Private note',
      'Seen with her mother',
      'Scar edge',
      '92 hairs/cm²',
      NOTE,
    ];
    for (const text of await both())
      for (const words of [...said, '29.6 of 100']) expect(text).toContain(words);
    for (const text of await both('?scores=false')) expect(text).not.toMatch(/SALT|29\.6/);
    expect((await exportsOf(patient)).map(({ detail }) => detail.format)).toEqual([
      'pdf',
      'text',
      'pdf',
      'text',
    ]);
  });

  it('gives one photo whole, and two side by side, each in the log', async () => {
    const saved = await clinician.get(`/photos/${visit.closeUp.id}/photo.jpg`);
    expect(saved.bytes).toEqual((await clinician.get(`/media/${visit.closeUp.media_key}`)).bytes);

    const encounter = await clinician.addEncounter(patient, { date: '2026-08-06' });
    const bytes = await sharp({ create: { width: 60, height: 40, channels: 3, background: '#d02010' } })
      .jpeg()
      .toBuffer();
    const red = await clinician.addPhoto(encounter, { bytes });
    const compare = (...photos) =>
      clinician.get(`/patients/${patient.id}/comparison.jpg?photo_ids=${photos.map(({ id }) => id)}`);
    const image = sharp((await compare(visit.photo, red)).bytes);
    const [r, , b] = await image.extract({ left: 1900, top: 400, width: 1, height: 1 }).raw().toBuffer();
    expect([r > 190, b < 40]).toEqual([true, true]);
    expect((await exportsOf(patient)).slice(0, 2)).toMatchObject([
      { detail: { what: 'comparison', photos: 2 } },
      { detail: { what: 'photo' } },
    ]);

    const strangers = await clinician.addPhoto(await clinician.addEncounter(await clinician.addPatient()));
    expect((await compare(red, strangers)).body.errors).toMatchObject([{ field: 'photo_ids' }]);
  });
});

it("puts a patient's whole record in a zip, earlier shots included", async () => {
  const patient = await clinician.addPatient();
  const visit = await wholeVisit(patient, '2026-02-06');
  const files = unzipSync((await clinician.get(`/patients/${patient.id}/record.zip`)).bytes);
  expect(Object.keys(files).sort()).toEqual([
    ...['Close-up, Crown 1.jpg', 'Vertex (earlier shot).jpg', 'Vertex.jpg', 'Visit.pdf'].map(
      (name) => `2026-02-06 Visit/${name}`,
    ),
    'record.json',
  ]);
  expect(jsonIn(files['record.json'])).toMatchObject({
    patient: { id: patient.id },
    instruments: [{ code: 'SALT' }],
    files: { [visit.retaken.id]: '2026-02-06 Visit/Vertex (earlier shot).jpg' },
  });
  expect(await exportsOf(patient)).toMatchObject([{ detail: { format: 'zip', photos: 3 } }]);
});

it('gives a patient a zip of released visits and their own home photos, and nothing else', async () => {
  const patient = await clinician.addPatient();
  const companion = await practice.addCompanion(patient);
  await clinician.add('condition.create', { patient_id: patient.id, name: 'Alopecia areata' });
  await wholeVisit(patient, '2026-01-06', 'Unshared');
  const released = await wholeVisit(patient, '2026-02-06');
  ok(await clinician.write('encounter.release', released.id, { message: 'See you in spring' }));
  const sent = await companion.addHomeSet(patient, { patient_note: 'Itchy this week' });
  ok(await clinician.write('home_set.review', sent.id, { reply: 'Thank you, all clear' }));
  expect(ok(await clinician.get(`/encounters/${sent.id}/text`)).text).toMatch(/Itchy this week.*all clear/s);
  const download = async (query = '') =>
    unzipSync((await companion.get(`/companion/patients/${patient.id}/download${query}`)).bytes);

  const files = await download();
  expect(Object.keys(files)).toEqual([
    'Your record.pdf',
    '2026-02-06 Visit/Top of the head.jpg',
    '2026-02-06 Visit/Close-up, Crown 1.jpg',
    '2026-04-01 Home photos/Top of the head.jpg',
  ]);
  const served = await clinician.get(`/media/${released.photo.media_key}`);
  expect(served.bytes.equals(files['2026-02-06 Visit/Top of the head.jpg'])).toBe(true);
  const text = (await pagesOf(files['Your record.pdf'])).join(' ');
  for (const expected of ['SALT 29.6 of 100', 'See you in spring', 'Itchy this week', 'all clear', NOTE])
    expect(text).toContain(expected);
  expect(text).not.toMatch(/6 Jan 2026|Private note|her mother|Unshared|Alopecia areata/);
  expect((await exportsOf(patient))[0]).toMatchObject({
    actor_id: companion.user.id,
    detail: { format: 'zip', photos: 3 },
  });

  const [spanish] = Object.values(await download('?language=es-MX'));
  expect((await pagesOf(spanish)).join(' ')).toMatch(/6 feb 2026.* 29,6 de 100.*Página 1/);
});

it('exports every row and photo of a practice, and nothing of another', async () => {
  const ours = await server.newPractice('Leaving');
  const { patient } = await fullRecord(ours);
  const deleted = await ours.clinician.addPatient();
  await ours.clinician.addPhoto(await ours.clinician.addEncounter(deleted));
  ok(await ours.admin.delete(`/patients/${deleted.id}`));
  const { db, config, photos } = server.services;
  const file = join(dirname(config.keyFile), 'practice.zip');
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await expect(exportCommand(config, file)).rejects.toThrow('--practice');
  await exportCommand(config, file, 'Leaving');

  const files = unzipSync(readFileSync(file));
  const records = Object.keys(files).flatMap((path) =>
    path.endsWith('/record.json') ? { ...jsonIn(files[path]), folder: dirname(path) } : [],
  );
  const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
  const stored = async (table) =>
    byId(await db.selectFrom(table).selectAll().where('practice_id', '=', ours.id).execute());
  expect(await stored('patients')).toMatchObject(byId(records.map((record) => record.patient)));
  for (const table of CHART_TABLES)
    expect(byId(records.flatMap((record) => record[table])), table).toEqual(await stored(table));
  for (const table of ['memberships', 'companion_links', 'calibrations'])
    expect(byId(jsonIn(files['practice.json'])[table])).toEqual(await stored(table));
  const events = String(Buffer.from(files['audit-events.jsonl'])).trim().split('\n');
  expect(byId(events.map((line) => JSON.parse(line)))).toEqual(await stored('audit_events'));
  expect(String(Buffer.from(files['practice.json']))).not.toMatch(/password|token|secret/);

  const uploaded = [...(await stored('global_photos')), ...(await stored('close_ups'))].filter(
    (row) => row.media_key,
  );
  expect(uploaded.length).toBeGreaterThan(3);
  for (const { id, patient_id, media_key } of uploaded) {
    const { folder, files: paths } = records.find((record) => record.patient.id === patient_id);
    expect((await photos.read(media_key, 'full')).equals(files[`${folder}/${paths[id]}`])).toBe(true);
  }
  const logged = ok(await ours.admin.get(`/audit-events?action=export&entity_id=${patient.id}`)).items;
  expect(logged).toMatchObject([{ detail: { practice_wide: true } }]);
});

it('fails a zip whose file cannot be read, so that nobody keeps a part for the whole', async () => {
  async function* entries() {
    yield ['a.jpg', new Uint8Array(10)] as const;
    throw new Error('The file is missing');
  }
  await expect(buffer(zipOf(entries()))).rejects.toThrow('The file is missing');
});

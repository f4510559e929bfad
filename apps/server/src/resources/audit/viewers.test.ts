import { eventInWords, sightsInWords } from '@dermomap/core';
import { expect, test } from 'vitest';
import { Store } from '../../platform/store/store';
import { ok, serverForFile } from '../../testing';

const server = await serverForFile();
const practice = await server.newPractice();
const { admin, clinician } = practice;
const [nurse, passerBy, reader] = await Promise.all(
  ['Nora Nurse', 'Pat Passer', 'Rita Reader'].map((name) => practice.addMember('staff', { name })),
);
const patient = await clinician.addPatient({ display_name: 'García, Inés' });
const encounter = await clinician.addEncounter(patient);
const photo = await clinician.addPhoto(encounter);
await clinician.addScore(encounter, { evidence_ids: [photo.id] });
await clinician.signAndRelease(encounter);
const own = await practice.addCompanion(patient);
await server.services.db
  .updateTable('users')
  .set({ name: 'Inés García' })
  .where('id', '=', own.user.id)
  .execute();
const other = await clinician.addPhoto(await clinician.addEncounter(await clinician.addPatient()));

for (const viewer of [nurse, nurse, own]) ok(await viewer.get(`/media/${photo.media_key}`));
ok(await passerBy.get(`/media/${photo.media_key}?size=thumb&purpose=list`));
ok(await passerBy.get(`/media/${other.media_key}`));
for (let polls = 0; polls < 3; polls++) await reader.chart(patient);
// As 0.1.0 logged an export of the whole practice.
const exporter = await practice.addMember('clinician', { name: 'Ed Exporter' });
await new Store(server.services, { user_id: exporter.user.id, practice_id: practice.id }).audit({
  action: 'export',
  entity: 'practice',
  entity_id: practice.id,
  detail: { format: 'csv' },
});
ok(await admin.write('patient.delete', patient.id));

const search = async (body: object) => ok(await admin.post('/audit-events/search', body)).items;

test("a deleted patient's name and view_image find everyone who viewed, and no list thumbnail", async () => {
  const events = await search({ q: 'ines garcia view_image' });
  expect(events.map(({ actor_name, patient_name }) => [actor_name, patient_name])).toEqual([
    ['Inés García', 'García, Inés'],
    ['Nora Nurse', 'García, Inés'],
    ['Nora Nurse', 'García, Inés'],
  ]);
  expect(await search({ q: 'garcia nora' })).toEqual(events.slice(1));
});

test('who has seen the patient gets one answer, in plain words', async () => {
  const { patient: found, items } = ok(await admin.get(`/patients/${patient.id}/viewers`));
  expect(found).toMatchObject({ display_name: 'García, Inés', deleted_at: expect.any(String) });
  expect(
    Object.fromEntries(
      items.map((viewer) => [`${viewer.actor_name}, ${viewer.known_as}`, sightsInWords(viewer)]),
    ),
  ).toEqual({
    'Test admin, admin': 'Made 1 entry or change.',
    'Ed Exporter, clinician': 'Exported once.',
    'Rita Reader, staff': 'Loaded the record once.',
    'Pat Passer, staff': 'Saw the thumbnail in the patient list.',
    'Inés García, patient': 'Saw a photo once.',
    'Nora Nurse, staff': 'Saw a photo 2 times.',
    'Test clinician, clinician': expect.stringMatching(/^Made \d+ entries or changes.$/),
  });
});

test('an export of the whole practice is in the log of each patient that it then had', async () => {
  const exports = (patient_id: string) => search({ patient_id, action: 'export' });
  expect((await exports(patient.id)).map(eventInWords)).toEqual([
    'Exported the whole practice as a spreadsheet',
  ]);
  server.advance(1000);
  expect(await exports((await clinician.addPatient()).id)).toEqual([]);
});

test('a name that very many patients share is still searched', async () => {
  const { admin, staff } = await server.newPractice();
  const display_name = [...'bcdfghjklmnpqrstvwxz'].map((letter) => `y${letter}q${letter}`).join(' ');
  for (let count = 0; count < 8; count++) await staff.addPatient({ display_name });
  await staff.addPatient({ display_name: 'Other' });
  expect(ok(await admin.get('/audit-events?q=y')).items).toHaveLength(8);
  expect(ok(await admin.get('/audit-events?q=y+q+create')).items).toHaveLength(8);
});

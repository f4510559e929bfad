import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../apps/server/src/jobs/backup/backup';
import { drawScalp } from '../apps/server/src/demo/drawing';
import { fullRecord, ok, serverForFile } from '../apps/server/src/testing';
import { offline, TestDevice } from './testing/device';
import { plainFormsIn } from './testing/markers';

const MARKER = 'Markerwell';
const mails: unknown[] = [];
const server = await serverForFile({ mailer: { send: async (mail) => void mails.push(mail) } });

test('after a full journey, no name, note or image lies in plain form on the server or the device', async () => {
  const practice = await server.newPractice();
  const { clinician } = practice;
  const { patient, draft } = await fullRecord(practice, MARKER, `Test ${MARKER}`);
  const image = await drawScalp({ angle: 'left', width: 300 });

  const phone = await TestDevice.signedIn(server, clinician);
  await phone.engine.fetcher.roster();
  await phone.open(patient.id);
  const id = await phone.addPhoto(draft.encounter.id, 'left', image);
  await phone.addPatient(patient.chart_no, `Refused ${MARKER}`);
  await phone.wait(0);
  const { media_key } = (await phone.open(patient.id)).chart.global_photos.find((photo) => photo.id === id)!;
  const sizes = await Promise.all(
    ['thumb', 'preview', 'full'].map((size) => clinician.get(`/media/${media_key}?size=${size}`)),
  );
  await phone.engine.prefetch(patient.id);
  phone.network = offline;
  await phone.addPhoto(draft.encounter.id, 'right', image);
  await phone.write('encounter.update', draft.encounter.id, { notes: `${MARKER} unsent` });

  expect(ok(await clinician.get(`/patients?q=${MARKER}`)).items).toHaveLength(1);
  await clinician.put(`/patients/${MARKER}`, { display_name: MARKER });
  const invitation = { patient_id: patient.id, email: 'patient@test.example' };
  expect(ok(await clinician.post('/companion-links', invitation)).delivery).toBe('mailed');
  await backUp(server.services.config, join(server.storage.folder, 'backup'));

  const entries = await readdir(server.storage.folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  const places: [string, Uint8Array][] = [
    ...(await Promise.all(
      paths.map(async (path): Promise<[string, Buffer]> => [path, await readFile(path)]),
    )),
    ['logs', Buffer.from(server.logs.join(''))],
    ['mail', Buffer.from(JSON.stringify(mails))],
    ...phone.rows,
    ...phone.files,
  ];
  const markers = { texts: [MARKER], images: [image, ...sizes.map(({ bytes }) => bytes)] };
  expect(server.logs.length).toBeGreaterThan(20);
  expect(plainFormsIn(places, markers)).toEqual([]);
  expect(plainFormsIn([['a control', Buffer.from(image.toString('base64'))]], markers)).toEqual([
    'a control',
  ]);
});

import { expect, test } from 'vitest';
import { serverForFile } from '../apps/server/src/testing';
import { clinicWithDraft } from './testing/device';

const server = await serverForFile();

test('half a photo is neither shown nor cached', async () => {
  const { phone, clinician, draft } = await clinicWithDraft(server);
  const photo = await clinician.addPhoto(draft);
  // As expo's fetch does on Android when the connection drops (NativeResponse.kt).
  phone.network = async (_request, pass) => {
    const whole = await pass();
    return new Response((await whole.arrayBuffer()).slice(0, 100), whole);
  };
  await expect(phone.engine.photos.open(photo, 'preview')).rejects.toMatchObject({ code: 'unreachable' });
  expect([...phone.files.keys()]).toEqual([]);
});

test("after a write only the changes are fetched, and the server's row replaces the device's guess", async () => {
  const { phone, clinician, patient, draft } = await clinicWithDraft(server);
  const photo = await clinician.addPhoto(draft);
  await phone.open(patient.id);
  await clinician.addCloseUp(photo);
  phone.sent.length = 0;
  await phone.addCloseUp(draft.id, photo.id);
  await phone.wait(0);
  const { sites } = (await phone.open(patient.id)).chart;
  expect(sites).toEqual(expect.arrayContaining((await clinician.chart(patient)).sites));
  expect(new Set(sites.map(({ label }) => label)).size).toBe(2);
  expect(phone.sent.filter(({ url }) => url.endsWith('/chart'))).toEqual([]);
});

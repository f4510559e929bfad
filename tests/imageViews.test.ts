import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Vault } from '@/services/vault/vault';
import { ok, serverForFile } from '../apps/server/src/testing';
import { clinicWithDraft, offline } from './testing/device';

const server = await serverForFile();

test("a follow-up's outline and ghost show offline, and are audited as views only once opened", async () => {
  const { phone, practice, clinician, patient, draft } = await clinicWithDraft(server);
  const outline = await clinician.addPhoto(draft);
  const ghost = await clinician.addCloseUp(outline);
  await phone.open(patient.id);
  await phone.engine.prefetch(patient.id);
  const events = async (action: string) =>
    ok(await practice.admin.get(`/audit-events?entity_id=${ghost.id}&action=${action}`)).items;
  expect([await events('cache_image'), await events('view_image')]).toMatchObject([{ length: 2 }, []]);

  phone.network = offline;
  await expect.poll(() => [...phone.files.keys()].filter((name) => name.includes(ghost.id))).toHaveLength(2);
  await phone.launch();
  for (const photo of [outline, ghost])
    expect(await phone.engine.photos.open(photo, 'preview')).toBeInstanceOf(Uint8Array);
  await phone.engine.views.send();
  await phone.device.signOut();

  phone.network = (request, pass) => pass().then(() => offline(request, pass));
  await phone.signIn(clinician);
  await phone.reconnect();
  await phone.engine.views.send();
  expect(await events('view_image')).toMatchObject([{ detail: { viewed_at: expect.any(String) } }]);
});

test('a view stored in the earlier format is still sent', async () => {
  const { phone, practice, clinician, draft } = await clinicWithDraft(server);
  const { id } = await clinician.addPhoto(draft);
  await phone.engine.vault.commit({ [`views.${randomUUID()}`]: id });
  await (await Vault.open(phone.disk, phone.keychain)).commit({ 'store-version': undefined });
  await phone.launch();
  await phone.reconnect();
  expect(ok(await practice.admin.get(`/audit-events?entity_id=${id}&action=view_image`)).items).toHaveLength(
    1,
  );
});

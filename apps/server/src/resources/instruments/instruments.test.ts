import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { ok, serverForFile } from '../../testing';

const server = await serverForFile();
const LPPAI = {
  pruritus: 2,
  pain: 1,
  burning: 0,
  scalp_erythema: 1,
  perifollicular_erythema: 2,
  perifollicular_scale: 2,
  pull_test: 1,
  spreading: 1,
};
const REVISION = { reason: 'Checked against the paper', points: { pull_test: [0, 2] } };
const at = (version, action, code = 'LPPAI') => `/instruments/${code}/versions/${version}/${action}`;

let practice, clinician, patient, encounter;
beforeEach(async () => {
  practice = await server.newPractice();
  clinician = practice.clinician;
  patient = await clinician.addPatient();
  encounter = await clinician.addEncounter(patient);
});

const score = (instrument_code, inputs, rest = {}) =>
  clinician.put(`/score-entries/${randomUUID()}`, {
    encounter_id: encounter.id,
    instrument_code,
    inputs,
    ...rest,
  });
const events = async (entityId) =>
  (await practice.admin.get(`/audit-events?entity_id=${entityId}`)).body.items.map(({ action }) => action);

it('works the result out itself, whatever the client sends', async () => {
  const inputs = { vertex: 50, right: 20, left: 20, posterior: 10 };
  expect(ok(await score('SALT', inputs, { result: 99 })).result).toBe(29.6);
  const unfinished = ok(await score('SALT', { ...inputs, left: null }, { result: 26 }));
  expect(unfinished.result).toBeNull();
  const patched = await clinician.patch(`/score-entries/${unfinished.id}`, { result: 26 });
  expect(patched.body.result).toBeNull();
});

it.each([
  [{ vertex: 101 }, 'Vertex must be from 0 to 100.'],
  [{ left: 'half' }, 'Left must be a number from 0 to 100.'],
  [{ crown: 5 }, 'SALT has no item "crown".'],
])('refuses %j by the name of the item', async (inputs, detail) => {
  expect(await score('SALT', inputs)).toMatchObject({ status: 422, body: { detail } });
});

it('refuses a photo from another encounter as evidence', async () => {
  const photo = await clinician.addPhoto(await clinician.addEncounter(patient));
  for (const evidence of [{ evidence_ids: [photo.id] }, { evidence_by_item: { vertex: [photo.id] } }]) {
    expect((await score('SALT', {}, evidence)).body.detail).toBe(
      'A supporting photo is not in this encounter.',
    );
  }
});

it('refuses an instrument until the clinical lead of that practice approves it', async () => {
  ok(await (await server.newPractice()).clinician.post(at(1, 'approve')));
  const colleague = await practice.addMember('clinician');
  expect((await colleague.post(at(1, 'approve'))).status).toBe(403);
  expect((await colleague.post(at(1, 'revise'), REVISION)).status).toBe(403);
  expect((await score('LPPAI', LPPAI)).body.code).toBe('instrument_not_approved');

  expect(ok(await colleague.get('/instruments/approvers')).items).toEqual([{ name: 'Test clinician' }]);

  const approved = ok(await clinician.post(at(1, 'approve')));
  expect(approved).toMatchObject({ approved_by_name: 'Test clinician', approved_at: expect.any(String) });
  expect(ok(await clinician.post(at(1, 'approve')))).toEqual(approved);
  expect(await events('LPPAI:1')).toEqual(['approve']);
  expect(ok(await score('LPPAI', LPPAI)).result).toBe(5.92);
});

it('uses a corrected version only once it is approved, and keeps old entries on theirs', async () => {
  ok(await clinician.post(at(1, 'approve')));
  expect(ok(await clinician.post(at(1, 'revise'), REVISION))).toMatchObject({
    version: '2',
    range_max: 9.5,
    approved_at: null,
  });
  const old = ok(await score('LPPAI', LPPAI));
  expect(old).toMatchObject({ instrument_version: '1', result: 5.92 });
  expect((await score('LPPAI', LPPAI, { instrument_version: '2' })).status).toBe(422);

  ok(await clinician.post(at(2, 'approve')));
  const edited = ok(await clinician.patch(`/score-entries/${old.id}`, { inputs: { ...LPPAI, burning: 3 } }));
  expect(edited).toMatchObject({ instrument_version: '1', result: 6.92 });
  expect(ok(await score('LPPAI', LPPAI))).toMatchObject({ instrument_version: '2', result: 5.42 });
  expect(await events('LPPAI:2')).toEqual(['approve', 'create']);

  const listed = async (client) =>
    ok(await client.get('/instruments')).items.map((item) => item.code + item.version);
  expect(await listed(practice.staff)).toEqual(['SALT1', 'LPPAI1', 'FFASS1', 'HAIRLINE1', 'LPPAI2']);
  expect(await listed((await server.newPractice()).staff)).not.toContain('LPPAI2');
});

it('refuses to approve or correct a version that has been replaced', async () => {
  ok(await clinician.post(at(1, 'revise'), REVISION));
  expect((await clinician.post(at(1, 'revise'), REVISION)).body.code).toBe('newer_version');
  expect((await clinician.post(at(1, 'approve'))).body.code).toBe('newer_version');
  expect((await clinician.post(at(3, 'approve'))).status).toBe(404);
  expect((await clinician.post(at(1, 'revise', 'SALT'), REVISION)).status).toBe(422);
});

import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { signInToV1, upgradedServer, V1_ROWS } from '../../testing/released';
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
    version: '1.1',
    range_max: 9.5,
    approved_at: null,
  });
  const old = ok(await score('LPPAI', LPPAI));
  expect(old).toMatchObject({ instrument_version: '1', result: 5.92 });
  expect((await score('LPPAI', LPPAI, { instrument_version: '1.1' })).status).toBe(422);

  ok(await clinician.post(at('1.1', 'approve')));
  const edited = ok(await clinician.patch(`/score-entries/${old.id}`, { inputs: { ...LPPAI, burning: 3 } }));
  expect(edited).toMatchObject({ instrument_version: '1', result: 6.92 });
  expect(ok(await score('LPPAI', LPPAI))).toMatchObject({ instrument_version: '1.1', result: 5.42 });
  expect(await events('LPPAI:1.1')).toEqual(['approve', 'create']);

  const listed = async (client) =>
    ok(await client.get('/instruments')).items.map((item) => item.code + item.version);
  expect(await listed(practice.staff)).toEqual(expect.arrayContaining(['LPPAI1', 'LPPAI1.1']));
  expect(await listed((await server.newPractice()).staff)).not.toContain('LPPAI1.1');
});

it('refuses to approve or correct a version that has been replaced', async () => {
  ok(await clinician.post(at(1, 'revise'), REVISION));
  expect((await clinician.post(at(1, 'revise'), REVISION)).body.code).toBe('newer_version');
  expect((await clinician.post(at(1, 'approve'))).body.code).toBe('newer_version');
  expect((await clinician.post(at(3, 'approve'))).status).toBe(404);
  expect((await clinician.post(at(1, 'revise', 'SALT'), REVISION)).status).toBe(422);
});

it('fills no blank of a new entry from an earlier score, unless it asks to merge', async () => {
  const inputs = { vertex: 50, right: 20, left: 20 };
  const whole = ok(await score('SALT', { ...inputs, posterior: 10 }));
  const body = { encounter_id: encounter.id, instrument_code: 'SALT', inputs };
  expect((await clinician.put(`/score-entries/${whole.id}`, body)).body.code).toBe('id_taken');
  expect(ok(await score('SALT', inputs)).result).toBeNull();
  expect(ok(await score('SALT', { posterior: 10 }, { merge: true })).result).toBe(29.6);
});

it('takes a code with digits', async () => {
  expect((await clinician.post(at(1, 'approve', 'SALT2'))).status).toBe(404);
});

it('lets staff give symptoms, and no judged item', async () => {
  ok(await clinician.post(at(1, 'approve')));
  const put = (inputs) =>
    practice.staff.put(`/score-entries/${randomUUID()}`, {
      encounter_id: encounter.id,
      instrument_code: 'LPPAI',
      inputs,
    });
  expect(await put({ pain: 1, pull_test: 1 })).toMatchObject({
    status: 403,
    body: { detail: 'Anagen pull test is for a clinician to judge.' },
  });
  expect(ok(await put({ pain: 1 }))).toMatchObject({
    rated: false,
    answered_by: { pain: { name: 'Test staff' } },
  });
});

it('works a tracing out again, as the worked cases give it', async () => {
  const circle = (radius, x = 5000) =>
    Array.from({ length: 120 }, (_, step) =>
      [x + radius * Math.cos((step * Math.PI) / 60), 5000 + radius * Math.sin((step * Math.PI) / 60)].map(
        Math.round,
      ),
    );
  const leftHalf = [
    [0, 0],
    [5000, 0],
    [5000, 10_000],
    [0, 10_000],
  ];
  const photo = await clinician.addPhoto(encounter);
  for (const [outlines, percent] of [
    [[circle(2000), circle(2000)], 17.9],
    [[circle(1000)], 4.2],
    [[circle(1000, 8000)], 6.7],
    [[leftHalf], 50],
  ]) {
    const tracing = {
      method: 1,
      region: circle(4000),
      patches: outlines.map((outline) => ({ outline, loss: 100 })),
      percent: 99,
    };
    const { tracings } = ok(await score('SALT', {}, { tracings: { [photo.id]: tracing } }));
    expect(Math.abs(tracings[photo.id].percent - percent)).toBeLessThanOrEqual(0.2);
  }
});

it('answers thousands of unknown items, or one nested very deep, with a short refusal', async () => {
  const many = Object.fromEntries(Array.from({ length: 20_000 }, (_, index) => [`item${index}`, 1]));
  const deep = JSON.parse(`${'['.repeat(2000)}${']'.repeat(2000)}`);
  for (const rest of [
    { inputs: many },
    { evidence_by_item: many },
    { tracings: many },
    { inputs: { vertex: deep } },
  ]) {
    const { status, body } = await score('SALT', {}, rest);
    expect([400, 422]).toContain(status);
    expect(JSON.stringify(body).length).toBeLessThan(500);
  }
});

it("carries 0.1.0's outside baseline, raters and revision over", async () => {
  const lead = await signInToV1(await upgradedServer(), 'lead');
  const old = V1_ROWS.baselines.find(({ outside_date }) => outside_date);
  const chart = ok(await lead.get(`/patients/${old.patient_id}/chart`));
  const [outside] = chart.outside_scores;
  expect(outside).toMatchObject({
    instrument_code: 'LPPAI',
    instrument_version: '2',
    date: '2024-01-01',
    result: 7.5,
    source: 'Referral letter',
  });
  expect(ok(await lead.put(`/baselines/${old.id}`, { ...old, score_id: undefined })).outside_score_id).toBe(
    outside.id,
  );
  for (const { rated, inputs, answered_by, entered_by_name } of chart.score_entries) {
    expect(rated).toBe(true);
    expect(Object.keys(inputs).map((id) => answered_by[id].name)).toEqual(
      Object.keys(inputs).map(() => entered_by_name),
    );
  }

  const revision = ok(await lead.get('/instruments')).items.find(({ version }) => version === '2');
  expect(revision).toMatchObject({ range_max: 9.5, revised: true, verification: 'unverified' });
  expect(revision.items[0].source).toBe('patient');
  expect(revision.items[6].options[1].points).toBe('2');
  expect(
    ok(await lead.post(at(2, 'revise'), { reason: 'Read it', checked_against_paper: true })).version,
  ).toBe('2.1');
});

import { randomUUID } from 'node:crypto';
import { signingDigest } from '@dermomap/core';
import { describe, expect, test } from 'vitest';
import { allBlobs, ok, serverForFile, type Answer } from '../../testing';

const server = await serverForFile();
const { clinician, staff, admin, addCompanion } = await server.newPractice();

const refusal = ({ status, body }: Answer) => [status, body.code];
const eventsOf = async ({ id }: { id: string }) => ok(await admin.get(`/audit-events?entity_id=${id}`)).items;
const actionsOf = async (row: { id: string }) => (await eventsOf(row)).map((event) => event.action);
const details = { display_name: 'Test Patient', birth_date: '1948-02-29', sex: 'other' };

async function draft() {
  const patient = await staff.addPatient();
  return { patient, encounter: await staff.addEncounter(patient) };
}

async function filesOf({ media_key }: { media_key: string }) {
  return (await allBlobs(server.services)).filter((name) => name.startsWith(media_key));
}

describe('a write', () => {
  test('returns the record as it is then read, with what the server fills in', async () => {
    const { patient, encounter } = await draft();
    const photo = await staff.addPhoto(encounter);
    const inputs = { vertex: ' 50 % ', right: 20, left: '20,0', posterior: 10 };
    const score = await clinician.addScore(encounter, {
      inputs,
      evidence_ids: [photo.id],
      result: 1,
    } as object);

    expect(score).toMatchObject({ result: 29.6, entered_by: clinician.user.id, patient_id: patient.id });
    expect(ok(await staff.get(`/score-entries/${score.id}`))).toEqual(score);
    expect(ok(await staff.get(`/encounters/${encounter.id}`))).toEqual(encounter);
    expect(ok(await admin.get(`/patients/${patient.id}`))).toEqual(patient);
  });

  test('names each bad field', async () => {
    const answer = await staff.put(`/patients/${randomUUID()}`, { ...details, birth_date: '1980-02-30' });
    expect(refusal(answer)).toEqual([422, 'invalid']);
    expect(answer.headers['content-type']).toContain('application/problem+json');
    expect(answer.body.errors).toEqual([
      { field: 'chart_no', message: 'Chart number is required.' },
      { field: 'birth_date', message: 'Date of birth must be a real date, as YYYY-MM-DD.' },
    ]);
  });

  test('refuses an out-of-range score or density by its name', async () => {
    const { encounter } = await draft();
    const closeUp = await staff.addCloseUp(await staff.addPhoto(encounter));
    await expect(clinician.addScore(encounter, { inputs: { vertex: 101 } })).rejects.toThrow(/422.*Vertex/);
    await expect(staff.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 501 })).rejects.toThrow(
      /422.*Hairs per cm² must be from 0 to 500/,
    );
  });

  test('changes only the fields sent, so the last write wins field by field', async () => {
    const { encounter } = await draft();
    await staff.patch(`/encounters/${encounter.id}`, { notes: 'First' });
    await clinician.patch(`/encounters/${encounter.id}`, { date: '2020-01-01' });
    const last = await clinician.patch(`/encounters/${encounter.id}`, { notes: 'Second', seen_notes: '' });
    expect(last.body).toMatchObject({
      notes: 'Second',
      date: '2020-01-01',
      overwritten_notes: [{ text: 'First' }],
    });
  });

  test('is audited with ids and field names, never the text', async () => {
    const { patient, encounter } = await draft();
    await staff.patch(`/encounters/${encounter.id}`, { notes: 'Private words' });
    await clinician.signAndRelease(encounter);
    await clinician.write('encounter.withdraw', encounter.id);

    expect(await actionsOf(encounter)).toEqual(['withdraw', 'release', 'sign', 'update', 'create']);
    expect((await eventsOf(encounter))[3]).toMatchObject({
      actor_id: staff.user.id,
      actor_name: 'Test staff',
    });
    expect((await eventsOf(encounter))[3].detail).toEqual({
      patient_id: patient.id,
      fields: ['notes', 'notes_author_id', 'notes_author_name'],
    });
  });

  test('is judged by role before existence', async () => {
    expect(refusal(await staff.post(`/encounters/${randomUUID()}/sign`))).toEqual([403, 'forbidden']);
    expect(refusal(await clinician.post(`/encounters/${randomUUID()}/sign`))).toEqual([404, 'not_found']);
  });

  test('refuses the 41st active site on an angle, also when they are sent at once', async () => {
    const patient = await staff.addPatient();
    const body = { patient_id: patient.id, angle_code: 'vertex', label: 'Crown' } as const;
    const answers = await Promise.all(
      Array.from({ length: 42 }, () => staff.write('site.create', randomUUID(), body)),
    );
    expect(answers.filter(({ status }) => status !== 200).map(refusal)).toEqual([
      [422, 'site_limit'],
      [422, 'site_limit'],
    ]);
  });
});

describe('ids', () => {
  test('a repeated PUT changes nothing, and other content under its id is refused', async () => {
    const [url, body] = [`/patients/${randomUUID()}`, { ...details, chart_no: 'repeat-1' }];
    const first = ok(await staff.put(url, body));
    expect(ok(await staff.put(url, body))).toEqual(first);
    expect(refusal(await staff.put(url, { ...body, sex: 'male' }))).toEqual([409, 'id_taken']);
    expect(await actionsOf(first)).toEqual(['create']);
  });

  test('an id used under another patient, or for another kind of record, is taken', async () => {
    const { encounter } = await draft();
    const patient_id = (await staff.addPatient()).id;
    const asEncounter = await staff.write('encounter.create', encounter.id, {
      patient_id,
      date: encounter.date,
    });
    const asSite = await staff.write('site.create', encounter.id, {
      patient_id,
      label: 'A',
      angle_code: 'left',
    });
    expect([asEncounter, asSite].map((answer) => answer.body.code)).toEqual(['id_taken', 'id_taken']);
  });

  test('a deleted id stays deleted', async () => {
    const { patient, encounter } = await draft();
    expect(ok(await clinician.delete(`/encounters/${encounter.id}`))).toEqual(encounter);
    const again = await staff.write('encounter.create', encounter.id, {
      patient_id: patient.id,
      date: encounter.date,
    });
    expect(refusal(again)).toEqual([409, 'id_taken']);
    expect((await staff.get(`/encounters/${encounter.id}`)).status).toBe(404);
  });

  test('a chart number is caught however it is typed, and is free once its patient is deleted', async () => {
    const first = await staff.addPatient({ chart_no: '#A-1042' });
    const id = randomUUID();
    const clash = await staff.put(`/patients/${id}`, { ...details, chart_no: 'a 1042' });
    expect(clash.body).toMatchObject({
      status: 409,
      code: 'chart_no_taken',
      errors: [{ field: 'chart_no' }],
    });

    ok(await admin.delete(`/patients/${first.id}`));
    ok(await staff.put(`/patients/${id}`, { ...details, chart_no: 'a 1042' }));
    expect(refusal(await admin.post(`/patients/${first.id}/restore`))).toEqual([409, 'chart_no_taken']);
  });
});

describe('an Idempotency-Key', () => {
  test('gives a replay the first reply, even after a later edit and a signature', async () => {
    const { encounter } = await draft();
    const edit = () => staff.write('encounter.update', encounter.id, { notes: 'First' }, 'edit-1');
    const first = ok(await edit());
    await clinician.write('encounter.update', encounter.id, { notes: 'Second' });
    await clinician.sign(encounter);

    expect(ok(await edit())).toEqual(first);
    expect(ok(await staff.get(`/encounters/${encounter.id}`)).notes).toBe('Second');
  });

  test('lets repeats that arrive together apply once', async () => {
    const { encounter } = await draft();
    const sign = () => clinician.write('encounter.sign', encounter.id, {}, 'sign-1');
    const answers = await Promise.all([sign(), sign(), sign()]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await actionsOf(encounter)).toEqual(['sign', 'create']);
  });

  test('belongs to one account and one request, and a refusal does not spend it', async () => {
    const { encounter } = await draft();
    const edit = (as = staff, notes = 'A', id = encounter.id) =>
      as.write('encounter.update', id, { notes }, 'own');
    expect((await edit(staff, 'A', randomUUID())).status).toBe(404);
    expect((await edit()).status).toBe(200);
    expect(refusal(await edit(staff, 'B'))).toEqual([422, 'idempotency_key_reused']);
    expect((await edit(clinician, 'C')).body.notes).toBe('C');
  });
});

describe('a signed encounter', () => {
  test('refuses every edit with 409, and takes an addendum', async () => {
    const { patient, encounter } = await draft();
    const photo = await staff.addPhoto(encounter);
    const closeUp = await staff.addCloseUp(photo);
    const score = await clinician.addScore(encounter);
    await clinician.sign(encounter);
    const signed = await staff.chart(patient);

    for (const answer of [
      await clinician.patch(`/encounters/${encounter.id}`, { notes: 'Late' }),
      await clinician.patch(`/close-ups/${closeUp.id}`, { x: 0.1 }),
      await clinician.patch(`/score-entries/${score.id}`, { inputs: {} }),
      await clinician.write('density.create', randomUUID(), { closeup_id: closeUp.id, hairs_per_cm2: 90 }),
      await clinician.delete(`/global-photos/${photo.id}`),
      await clinician.delete(`/encounters/${encounter.id}`),
    ]) {
      expect(refusal(answer)).toEqual([409, 'encounter_signed']);
    }
    expect(await staff.chart(patient)).toEqual(signed);
    const addendum = await clinician.add('addendum.create', { encounter_id: encounter.id, text: 'Later' });
    expect(addendum.author_id).toBe(clinician.user.id);
  });

  test('is signed only as it was reviewed', async () => {
    const { patient, encounter } = await draft();
    const review = async () => ({ digest: signingDigest(await clinician.chart(patient), encounter.id) });
    const stale = await review();
    await staff.addPhoto(encounter);
    expect(refusal(await clinician.write('encounter.sign', encounter.id, stale))).toEqual([
      409,
      'changed_since_review',
    ]);
    expect((await clinician.write('encounter.sign', encounter.id, await review())).body.state).toBe('signed');
  });

  test('is released only once its photos have arrived', async () => {
    const { encounter } = await draft();
    const photo = await staff.addPhoto(encounter, { upload: false });
    await expect(clinician.signAndRelease(encounter)).rejects.toThrow('uploads_pending');
    ok(await staff.upload(photo.id, photo.bytes));
    expect(ok(await clinician.post(`/encounters/${encounter.id}/release`)).released).toBe(true);
  });
});

describe('photos', () => {
  test('discarding a draft removes its rows and files', async () => {
    const { patient, encounter } = await draft();
    const photo = await staff.addPhoto(encounter);
    const closeUp = await staff.addCloseUp(photo);
    await staff.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: '120,5' });
    expect(await filesOf(photo)).not.toEqual([]);

    ok(await clinician.delete(`/encounters/${encounter.id}`));
    expect(await staff.chart(patient)).toMatchObject({
      encounters: [],
      close_ups: [],
      sites: [],
      density_entries: [],
    });
    expect([...(await filesOf(photo)), ...(await filesOf(closeUp))]).toEqual([]);
  });

  test('a photo refiled to another patient takes its pins, and is found there afterwards', async () => {
    const [wrong, right] = [await draft(), await draft()];
    const photo = await staff.addPhoto(wrong.encounter);
    const closeUp = await staff.addCloseUp(photo);
    for (const { encounter } of [right, wrong, right]) {
      ok(await staff.patch(`/global-photos/${photo.id}`, { encounter_id: encounter.id }));
    }

    expect(await staff.chart(wrong.patient)).toMatchObject({ global_photos: [], close_ups: [], sites: [] });
    expect(ok(await staff.patch(`/close-ups/${closeUp.id}`, { x: 0.2 })).patient_id).toBe(right.patient.id);
    expect((await staff.get(`/media/${photo.media_key}`)).status).toBe(200);
  });

  test('a patient gets a receipt for a home set, and can take it back', async () => {
    const patient = await staff.addPatient();
    const companion = await addCompanion(patient);
    const set = await companion.addHomeSet(patient, { patient_note: 'Itchy' });
    expect(set).toMatchObject({ status: 'waiting', patient_note: 'Itchy' });
    expect(set).not.toHaveProperty('notes');

    const taken = ok(await companion.write('home_set.take_back', set.id, { patient_id: patient.id }));
    expect(taken.status).toBe('received');
    expect(await filesOf(set.photo)).toEqual([]);
  });
});

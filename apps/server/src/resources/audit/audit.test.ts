import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { allRows, fullRecord, ok, onPostgres, serverForFile } from '../../testing';

const server = await serverForFile();
const practice = await server.newPractice();
const { admin, staff } = practice;
const { patient, released, draft, companion } = await fullRecord(practice);

const search = async (query: string, as = admin) => ok(await as.get(`/audit-events?${query}`)).items;

test("check 9: another practice's patient is not found, and the request is audited", async () => {
  const other = await server.newPractice();
  const before = await search(`entity_id=${patient.id}`);
  const answer = await other.clinician.get(`/patients/${patient.id}`);

  expect(answer.body).toMatchObject({ status: 404, code: 'not_found' });
  expect(answer.body).toEqual((await other.clinician.get(`/patients/${randomUUID()}`)).body);
  expect(await search(`entity_id=${patient.id}`, other.admin)).toMatchObject([
    { action: 'not_found', entity: 'patient', actor_id: other.clinician.user.id, practice_id: other.id },
  ]);
  expect(await search(`entity_id=${patient.id}`)).toEqual(before);
});

test("a write that names another practice's record is not found, and is audited too", async () => {
  const other = await server.newPractice();
  const { display_name, chart_no, birth_date, sex } = patient;
  const answers = [
    await other.staff.put(`/patients/${patient.id}`, { display_name, chart_no, birth_date, sex }),
    await other.staff.put(`/encounters/${randomUUID()}`, { patient_id: patient.id, date: '2026-01-01' }),
    await other.staff.get(`/encounters?patient_id=${patient.id}`),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await search(`entity_id=${patient.id}`, other.admin)).toHaveLength(3);
});

test('naming another practice is not found, and is audited too', async () => {
  const other = await server.newPractice();
  expect((await other.staff.get('/patients', { 'x-practice-id': practice.id })).status).toBe(404);
  expect(await search(`entity_id=${practice.id}`, other.admin)).toMatchObject([{ action: 'not_found' }]);
});

test('the database itself refuses a row that points into another practice', async () => {
  const other = await server.newPractice();
  const stray = { ...draft.encounter, id: randomUUID(), practice_id: other.id };
  await expect(server.services.db.insertInto('encounters').values(stray).execute()).rejects.toThrow(
    /foreign key/i,
  );
});

describe('audit events cannot be changed or deleted', () => {
  test('through any route', async () => {
    const [event] = await search('limit=1');
    for (const method of ['PUT', 'PATCH', 'POST', 'DELETE']) {
      for (const url of ['/audit-events', `/audit-events/${event.id}`]) {
        expect((await admin.send(method, url, { action: 'changed' })).status).toBe(404);
      }
    }
    expect(await search(`q=${event.id}`)).toEqual([event]);
  });

  test.each([
    "update audit_events set action = 'changed'",
    'delete from audit_events',
    onPostgres ? 'truncate audit_events' : 'insert or replace into audit_events select * from audit_events',
  ])("by SQL on the server's own connection: %s", async (statement) => {
    const before = (await allRows(server.services)).audit_events;
    await expect(sql.raw(statement).execute(server.services.db)).rejects.toThrow(
      'cannot be changed or deleted',
    );
    expect((await allRows(server.services)).audit_events).toEqual(before);
  });
});

describe('deleting is audited', async () => {
  const { clinician } = practice;
  const subject = await staff.addPatient();
  const expectDeleted = async ({ id }, entity, { user } = clinician) =>
    expect(await search(`entity_id=${id}&action=delete`)).toMatchObject([
      { entity, actor_id: user.id, detail: { patient_id: subject.id } },
    ]);
  async function fullDraft() {
    const encounter = await staff.addEncounter(subject);
    const global_photo = await staff.addPhoto(encounter);
    const close_up = await staff.addCloseUp(global_photo);
    const density_entry = await staff.add('density.create', { closeup_id: close_up.id, hairs_per_cm2: 90 });
    const score_entry = await clinician.addScore(encounter);
    return { encounter, global_photo, close_up, density_entry, score_entry, site: { id: close_up.site_id } };
  }

  test.each([
    ['score.delete', ['score_entry']],
    ['density.delete', ['density_entry']],
    ['global_photo.delete', ['global_photo']],
    ['close_up.delete', ['close_up', 'density_entry', 'site']],
    ['encounter.discard', ['encounter', 'global_photo', 'close_up', 'density_entry', 'score_entry', 'site']],
  ])('%s, with each row that goes with it', async (kind, entities) => {
    const rows = await fullDraft();
    ok(await clinician.write(kind, rows[entities[0]].id));
    for (const entity of entities) await expectDeleted(rows[entity], entity);
  });

  test('for a patient, and so is restoring them', async () => {
    ok(await admin.write('patient.delete', subject.id));
    await expectDeleted(subject, 'patient', admin);
    ok(await admin.write('patient.restore', subject.id));
    expect(await search(`entity_id=${subject.id}&action=restore`)).toHaveLength(1);
  });
});

describe('the log', async () => {
  const viewer = await practice.addMember('staff', { name: 'Zoë Testviewer' });
  await viewer.get(`/media/${draft.closeUp.media_key}`);
  await viewer.patch(`/close-ups/${draft.closeUp.id}`, { x: 0.3 });

  test.each([
    ['q=zoe', ['update', 'view_image']],
    ['q=view_image+ZOË', ['view_image']],
    ['q=close-up+update+testviewer', ['update']],
    ['q=zoe&action=update', ['update']],
    [`q=${viewer.user.id.toUpperCase()}`, ['update', 'view_image']],
    [`q=${draft.closeUp.id.slice(0, 8)}`, ['update', 'view_image', 'upload', 'create']],
    [`entity_id=${draft.closeUp.id}&q=view+image`, ['view_image']],
    ['q=zoe+nothing', []],
    ['q=nothing', []],
  ])('is searched by actor, action, entity and id (%#)', async (query, actions) => {
    expect((await search(query)).map((event) => event.action)).toEqual(actions);
  });

  test("of one patient has the views of their photos, and nothing of another's", async () => {
    const other = await staff.addPatient();
    const photo = await staff.addPhoto(await staff.addEncounter(other));
    await practice.clinician.get(`/media/${photo.media_key}`);

    const events = await search(`patient_id=${other.id}`);
    expect(events.map(({ action, entity }) => `${action} ${entity}`)).toEqual([
      'view_image global_photo',
      'upload global_photo',
      'create global_photo',
      'create encounter',
      'create patient',
    ]);
    expect(await search(`q=${other.id}`)).toEqual(events);
    expect(await search(`patient_id=${other.id}&q=view_image`)).toEqual([events[0]]);
    expect(await search(`patient_id=${patient.id}&entity_id=${photo.id}`)).toEqual([]);
    expect(await search(`patient_id=${other.id}`, (await server.newPractice()).admin)).toEqual([]);
  });

  test('of both patients shows a photo that is refiled from one to the other', async () => {
    const [wrong, right] = [await staff.addPatient(), await staff.addPatient()];
    const photo = await staff.addPhoto(await staff.addEncounter(wrong));
    const encounter_id = (await staff.addEncounter(right)).id;
    ok(await staff.patch(`/global-photos/${photo.id}`, { encounter_id }));
    for (const { id } of [wrong, right]) {
      expect(await search(`patient_id=${id}&action=update`)).toMatchObject([
        { entity_id: photo.id, detail: { fields: expect.arrayContaining(['patient_id']) } },
      ]);
    }
  });

  test("an action's whole name finds that action only, whatever the actor is called", async () => {
    const named = await practice.addMember('staff', { name: 'Test Signal' });
    await named.addPatient();
    expect(new Set((await search('q=sign')).map((event) => event.action))).toEqual(new Set(['sign']));
  });

  test.each(['', 'e'])('comes newest first, and its pages add up to the whole (q=%s)', async (q) => {
    const whole = await search(`q=${q}&limit=1000`);
    const paged = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = ok(await admin.get(`/audit-events?q=${q}&limit=7&cursor=${cursor}`));
      paged.push(...page.items);
      cursor = page.next;
    }
    expect(whole.length).toBeGreaterThan(30);
    expect(paged).toEqual(whole);
    expect(whole.map(({ at }) => at)).toEqual(
      whole
        .map(({ at }) => at)
        .sort()
        .reverse(),
    );
  });
});

describe("views from a device's cache", () => {
  const viewsBy = async ({ user }) =>
    (await search(`action=view_image&q=${user.id}`)).map((event) => event.entity_id);

  test('are audited once, however often they are sent', async () => {
    const body = { photo_ids: [draft.photo.id, draft.encounter.id, randomUUID()] };
    for (let count = 0; count < 2; count++) {
      expect((await staff.post('/image-views', body, { 'idempotency-key': 'views-1' })).status).toBe(204);
    }
    expect(await viewsBy(staff)).toEqual([draft.photo.id]);
  });

  test("keep the device's time beside the server's", async () => {
    const [viewer, viewed_at] = [await practice.addMember('staff'), '2020-01-01T09:00:00.000Z'];
    ok(await viewer.post('/image-views', { photo_ids: [draft.photo.id], viewed_at }));
    const [event] = await search(`q=${viewer.user.id}`);
    expect(event.detail).toEqual({ patient_id: patient.id, cached: true, viewed_at });
    expect(event.at > viewed_at).toBe(true);
  });

  test('count for a patient only where they may see the photo', async () => {
    ok(await companion.post('/image-views', { photo_ids: [released.photo.id, draft.photo.id] }));
    expect(await viewsBy(companion)).toEqual([released.photo.id]);
  });
});

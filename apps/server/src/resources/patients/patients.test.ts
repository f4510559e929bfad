import { setImmediate } from 'node:timers/promises';
import { EMPTY_SUMMARY, matchesSearch, searchTerms, searchText } from '@dermomap/core';
import { describe, expect, test } from 'vitest';
import { fullRecord, ok, serverForFile, type Client } from '../../testing';

const server = await serverForFile();

async function everyPage(as: Client, url: string) {
  const items = [];
  for (let page = ok(await as.get(url)); ; page = ok(await as.get(`${url}&cursor=${page.next}`))) {
    items.push(...page.items);
    if (!page.next) return items;
  }
}

describe('the patient list', async () => {
  const { staff } = await server.newPractice();
  const names = ['García, José', 'Łucja Nguyễn', "O'Brien, Ann", 'Test 100%', 'Zed Test', 'Zed Test'];
  for (const [at, display_name] of [...names.entries()].reverse()) {
    await staff.addPatient({ display_name, chart_no: `A-10${at}` });
  }

  test.each([
    ['jose garcia', ['García, José']],
    ['  NGUYEN lucja ', ['Łucja Nguyễn']],
    ['obrien', ["O'Brien, Ann"]],
    ['#a-101', ['Łucja Nguyễn']],
    ['g%a', ['García, José', 'Łucja Nguyễn']],
    ['garciajose', ['García, José']],
    ['١٠١', ['Łucja Nguyễn']],
    ['zed 17/5/80', ['Zed Test', 'Zed Test']],
    ['18 May 1980', []],
    ["nobody' or '1'='1", []],
  ])('a search for %j finds %j', async (q, found) => {
    const { items } = ok(await staff.get(`/patients?q=${encodeURIComponent(q)}`));
    expect(items.map((patient) => patient.display_name)).toEqual(found);
    expect(ok(await staff.post('/patients/search', { q })).items).toEqual(items);
  });

  test('comes by name, in pages whose cursor holds no name', async () => {
    expect((await everyPage(staff, '/patients?limit=1')).map((patient) => patient.display_name)).toEqual(
      names,
    );
    expect(ok(await staff.get('/patients?limit=2')).next).toMatch(/^[0-9a-f-]{36}$/);
    expect((await staff.get('/patients?cursor=stale')).body.errors).toMatchObject([{ field: 'cursor' }]);
  });
});

test('41-12 and 411-2 are two chart numbers, and case and padding make no third', async () => {
  const { staff } = await server.newPractice();
  for (const chart_no of ['a41-12', 'a411-2']) await staff.addPatient({ chart_no });
  await expect(staff.addPatient({ chart_no: ' #A 41-12 ' })).rejects.toThrow('chart_no_taken');
});

test('a search finds the same as a device does, for common and rare terms, also after a rename', async () => {
  const { staff } = await server.newPractice();
  const names = ['Anna Hannah', 'Joanna Wolfeschlegel', 'Ivan Wolfeschlag', '𠮷田 Anna'];
  for (let at = 0; at < 80; at++)
    await staff.addPatient({ display_name: names[at % 4], chart_no: `C-${at}` });
  const [first] = await everyPage(staff, '/patients?limit=1000');
  await staff.patch(`/patients/${first.id}`, { display_name: 'Renamed' });

  const all = await everyPage(staff, '/patients?limit=1000');
  for (const q of ['a', 'n a', 'nna', 'wolfeschleg', 'eschl 7', '𠮷', 'named', 'hannah', 'c79']) {
    const onDevice = all.filter((patient) => matchesSearch(searchText(patient), searchTerms(q)));
    expect(onDevice).not.toEqual([]);
    expect(await everyPage(staff, `/patients?limit=15&q=${encodeURIComponent(q)}`)).toEqual(onDevice);
  }
});

test('a list entry sums up the chart, but for an admin holds demographics only', async () => {
  const practice = await server.newPractice();
  const { patient, draft, homeSet } = await fullRecord(practice);
  for (const url of ['/patients', '/roster']) {
    expect(ok(await practice.staff.get(url)).items).toMatchObject([
      {
        last_encounter_date: draft.encounter.date,
        thumbnail: { media_key: draft.photo.media_key },
        unsigned_count: 1,
        to_review: [{ id: homeSet.id, photo_count: 1 }],
      },
    ]);
    expect(ok(await practice.admin.get(url)).items).toEqual([{ ...patient, ...EMPTY_SUMMARY }]);
  }
  expect((await practice.staff.get('/patients?deleted=true')).status).toBe(403);
});

describe('the roster delta', () => {
  test('gives only what changed, and the ids of deleted patients', async () => {
    const { staff, admin } = await server.newPractice();
    const [renamed, deleted] = [await staff.addPatient(), await staff.addPatient(), await staff.addPatient()];
    const whole = ok(await staff.get('/roster'));
    expect(whole).toMatchObject({ reset: true, items: { length: 3 }, next: null });

    await staff.patch(`/patients/${renamed.id}`, { display_name: 'Renamed' });
    await admin.delete(`/patients/${deleted.id}`);
    const delta = ok(await staff.get(`/roster?since=${whole.sync_token}`));
    expect(delta).toMatchObject({
      reset: false,
      items: [{ display_name: 'Renamed' }],
      removed: [deleted.id],
    });
    expect(ok(await staff.get(`/roster?since=${delta.sync_token}`))).toMatchObject({
      items: [],
      removed: [],
    });
  });

  test('starts afresh when the role changes what an entry shows', async () => {
    const { admin, addMember } = await server.newPractice();
    await admin.addPatient();
    const { sync_token } = ok(await admin.get('/roster'));
    await addMember('clinician', { as: admin });
    expect(ok(await admin.get(`/roster?since=${sync_token}`))).toMatchObject({
      reset: true,
      items: { length: 1 },
    });
  });

  test('misses nobody who is added while it is being read', async () => {
    const { staff } = await server.newPractice();
    const seen = new Set<string>();
    let since = '';
    async function catchUp() {
      const delta = ok(await staff.get(`/roster?since=${since}`));
      for (const { id } of delta.items) seen.add(id);
      since = delta.sync_token;
    }
    let adding = true;
    const writers = Array.from({ length: 6 }, async () => {
      for (let count = 0; count < 10; count++) await staff.addPatient();
    });
    void Promise.all(writers).finally(() => (adding = false));
    while (adding) await catchUp().then(() => setImmediate());
    await catchUp();
    expect(seen.size).toBe(60);
  });
});

test('a chart answers 204 until its revision changes', async () => {
  const { staff } = await server.newPractice();
  const patient = await staff.addPatient();
  const url = `/patients/${patient.id}/chart?revision=${(await staff.chart(patient)).revision}`;
  expect((await staff.get(url)).status).toBe(204);
  const encounter = await staff.addEncounter(patient);
  expect(ok(await staff.get(url)).encounters).toEqual([encounter]);
});

test("a resource's list is paged, and narrowed by patient or encounter", async () => {
  const practice = await server.newPractice();
  const [{ patient, draft }] = [await fullRecord(practice), await fullRecord(practice)];
  expect(await everyPage(practice.staff, '/close-ups?limit=4')).toHaveLength(6);
  expect(await everyPage(practice.staff, `/sites?patient_id=${patient.id}&limit=2`)).toHaveLength(3);
  expect(await everyPage(practice.staff, `/score-entries?encounter_id=${draft.encounter.id}`)).toEqual([
    draft.score,
  ]);
});

import { chartNumberKey, searchText } from '@dermomap/core';
import { expect, onTestFinished, test } from 'vitest';
import { up as rekey } from '../../platform/db/migrations/051-search-keys';
import { ok, startTestServer, type TestServer } from '../../testing';
import { signInToV1, upgradedServer, V1_ROWS } from '../../testing/released';
import { searchFragments } from '../charts/searchIndex';

async function expectSearchable({ services: { db } }: TestServer) {
  const fragments = await db.selectFrom('search_fragments').selectAll().execute();
  const patients = await db.selectFrom('patients').selectAll().execute();
  for (const patient of patients) {
    expect(patient.search_text).toBe(searchText(patient));
    const stored = fragments
      .filter(({ patient_id }) => patient_id === patient.id)
      .map(({ fragment }) => fragment);
    expect(stored.sort()).toEqual(searchFragments(patient).sort());
  }
  return patients;
}

test("0.1.0's patients are searched by today's rules, and its practices and invitations go on as they were", async () => {
  const server = await upgradedServer();
  for (const { chart_no, chart_no_key, deleted_at } of await expectSearchable(server)) {
    expect(chart_no_key).toBe(deleted_at ? null : chartNumberKey(chart_no));
  }
  const lead = await signInToV1(server, 'lead');
  expect(ok(await lead.get('/practice'))).toMatchObject({ paper: 'a4', time_zone: 'UTC', lock_minutes: 15 });
  const invitations = await server.services.db.selectFrom('invitations').selectAll().execute();
  expect(invitations).toMatchObject(V1_ROWS.invitations.map(() => ({ invited_by: expect.any(String) })));
});

test("the upgrade keeps both patients whose chart numbers differed only in their digits' script", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.services;
  const { staff } = await server.newPractice();
  const old = [
    ['D´Angelo', '١٢٣', '١٢٣'],
    ['Łucja Weiß', '123', '123'],
    ['山田 太郎', 'A 41-12', 'a4112'],
  ];
  for (const [display_name, chart_no, chart_no_key] of old) {
    const { id } = await staff.addPatient({ display_name });
    await db.updateTable('patients').set({ chart_no, chart_no_key }).where('id', '=', id).execute();
  }
  await rekey(db);
  expect((await expectSearchable(server)).map((row) => row.chart_no_key).sort()).toEqual([
    '123',
    'a41-12',
    '١٢٣',
  ]);
  expect(ok(await staff.get('/patients?q=123')).items).toHaveLength(2);
});

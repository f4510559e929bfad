import { expect, it } from 'vitest';
import { SCHEMA, TABLE_NAMES } from '../../platform/db/schema';
import { ok, serverForFile } from '../../testing';

const server = await serverForFile();
const previewAs = (client, file, type = 'text/csv') =>
  client.post('/patient-imports/preview', file, { 'content-type': type });

it('stores nothing on preview, adds the accepted rows once, and keeps a formula as text to the export', async () => {
  const { admin, clinician } = await server.newPractice();
  await (await server.newPractice()).clinician.addPatient({ chart_no: '007' });
  const rows = Array.from({ length: 30 }, (_, index) => `Patient ${index},P${index},1980-05-17,F`);
  const file = ['Name,Chart,DOB,Sex', '=1+1,007,1980-05-17,', ...rows].join('\n');

  const { items } = ok(await previewAs(admin, file));
  expect(ok(await admin.get('/patients')).items).toEqual([]);
  expect(ok(await admin.post('/patient-imports', { items }))).toEqual({ added: 31, skipped: [] });
  expect(ok(await admin.post('/patient-imports', { items }))).toMatchObject({
    added: 0,
    skipped: { length: 31 },
  });
  expect(ok(await previewAs(admin, file)).items[0].problem).toBe(
    'Chart number 007 is already in this practice.',
  );

  const [patient] = ok(await clinician.get('/patients?q=007')).items;
  expect(patient).toMatchObject({ display_name: '=1+1', chart_no: '007', sex: 'unknown' });
  expect(ok(await admin.get(`/audit-events?entity_id=${patient.id}&action=create`)).items).toHaveLength(1);
  await clinician.addScore(await clinician.addEncounter(patient));
  expect(String((await clinician.get('/scores.csv')).bytes)).toContain("007,'=1+1,");
});

it('skips a patient whom the rules refuse, and names a file that it cannot read', async () => {
  const { staff } = await server.newPractice();
  const person = { display_name: 'A', sex: 'male', birth_date: '1980-05-17' };
  const items = [
    { ...person, chart_no: '1', birth_date: '2999-01-01' },
    { ...person, chart_no: '2' },
  ];
  expect(ok(await staff.post('/patient-imports', { items }))).toEqual({
    added: 1,
    skipped: [{ chart_no: '1', problem: 'Date of birth cannot be in the future.' }],
  });
  expect((await previewAs(staff, Buffer.from([0xff, 0xfe]))).body).toMatchObject({
    status: 422,
    errors: [{ field: 'file' }],
  });
  expect((await previewAs(staff, '{}', 'application/json')).status).toBe(415);
});

it('stores a patient just as the form does, in every table', async () => {
  const body = {
    display_name: 'Ada Quill',
    chart_no: 'A-7',
    birth_date: '1980-05-17',
    sex: 'female',
  } as const;
  const tables = TABLE_NAMES.filter((table) => 'practice_id' in SCHEMA[table].columns);
  async function storedAfter(add) {
    const { id, staff } = await server.newPractice();
    await add(staff);
    const rowsOf = (table) =>
      server.services.db.selectFrom(table).selectAll().where('practice_id', '=', id).execute();
    const rows = (await Promise.all(tables.map(rowsOf))).flat().map((row) => JSON.stringify(row));
    // Ids, times and revisions differ.
    return rows.map((row) => row.replace(/[\da-f-]{36}|\d{4}-[\d-]{5}T[\d:.]+Z|\d{13}/g, '')).sort();
  }
  expect(await storedAfter((staff) => staff.post('/patient-imports', { items: [body] }))).toEqual(
    await storedAfter((staff) => staff.addPatient(body)),
  );
});

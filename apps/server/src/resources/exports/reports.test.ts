import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok, serverForFile } from '../../testing';

const server = await serverForFile();
const NOTE = 'For documentation only; not a diagnosis or treatment recommendation.';
const BASELINE = { vertex: 80, right: 60, left: 60, posterior: 60 };

let practice, clinician;
beforeEach(async () => {
  practice = await server.newPractice('Test Hair Clinic');
  clinician = practice.clinician;
});

async function scoredVisit(patient, date, fields = {}) {
  const encounter = await clinician.addEncounter(patient, { date, notes: 'Private note' });
  const photo = await clinician.addPhoto(encounter);
  const score = await clinician.addScore(encounter, { evidence_by_item: { vertex: [photo.id] }, ...fields });
  return { ...encounter, photo, score };
}

const pagesOf = async (bytes) =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));
const report = (patient, query = '') => clinician.get(`/patients/${patient.id}/report.pdf${query}`);
const exportsOf = async (id) =>
  ok(await practice.admin.get(`/audit-events?action=export&entity_id=${id}`)).items;

describe('the score report', () => {
  it('holds the inputs, change, paired photos, people, version and correction', async () => {
    const patient = await clinician.addPatient({ display_name: 'Łucja Nguyễn', chart_no: 'A-7' });
    const first = await scoredVisit(patient, '2026-01-06', { inputs: BASELINE });
    const second = await scoredVisit(patient, '2026-07-06');
    await scoredVisit(patient, '2026-09-09');
    for (const visit of [first, second]) await clinician.sign(visit);
    const correction = { id: randomUUID(), inputs: { vertex: 49, right: 51, left: 51, posterior: 50 } };
    const addendum = {
      encounter_id: second.id,
      text: 'Wrong column',
      in_error_id: second.score.id,
      correction,
    };
    await clinician.add('addendum.create', addendum);

    const answer = await report(patient);
    expect(answer.headers['content-disposition']).toBe('attachment; filename="score-report.pdf"');
    const pages = await pagesOf(answer.bytes);
    for (const page of pages) expect(page).toContain(`${NOTE} Page`);
    for (const page of pages) expect(page).toContain('Łucja Nguyễn');
    const text = pages.join(' ');
    for (const expected of [
      'TEST HAIR CLINIC',
      '0.40 × 49 + 0.18 × 51 + 0.18 × 51 + 0.24 × 50 = 49.96, rounded to 50.0',
      '−18.0 points, 26% below baseline (68.0)',
      'Vertex: 80% Baseline, 6 Jan 2026 Vertex: 49% 6 Jul 2026',
      'Rated by Test clinician Signed by Test clinician',
      'Severity of Alopecia Tool, version 1',
      'Wrong column',
    ]) {
      expect(text).toContain(expected);
    }
    expect(text).not.toMatch(/29\.6|9 Sep 2026|Private note/);
    expect(answer.bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(2);
    expect(await exportsOf(patient.id)).toMatchObject([
      { detail: { format: 'pdf', encounter_ids: [first.id, second.id] } },
    ]);
  });

  it('marks a chosen draft, prints a zero, and spells out letters that its fonts lack', async () => {
    const patient = await clinician.addPatient({ display_name: '山田 Taro' });
    const visit = await scoredVisit(patient, '2026-01-06', {
      inputs: { vertex: 0, right: 0, left: 0, posterior: 0 },
    });
    const text = (await pagesOf((await report(patient, `?encounter_ids=${visit.id}`)).bytes)).join(' ');
    expect(text).toContain('SALT 0.0 of 100');
    expect(text).toContain('Not signed: this is a draft');
    expect(text).toContain('[U+5C71][U+7530] Taro');
    expect(text).toContain('written as Unicode code points');
  });

  it("refuses no scores, too many visits, an unknown instrument and another patient's visit", async () => {
    const patient = await clinician.addPatient();
    const strangers = await scoredVisit(await clinician.addPatient(), '2026-01-06');
    const many = Array.from({ length: 61 }, () => randomUUID());
    expect((await report(patient)).body.detail).toBe('Choose at least one visit that has a score.');
    expect((await report(patient, `?encounter_ids=${many}`)).body.detail).toBe(
      'A report can hold at most 60 visits.',
    );
    expect((await report(patient, '?instruments=PASI')).body.detail).toContain('"PASI"');
    expect((await report(patient, `?encounter_ids=${strangers.id}`)).status).toBe(404);
    expect(await exportsOf(patient.id)).toEqual([]);
  });
});

describe('the CSV', () => {
  function rowsOf({ bytes }) {
    const [head, ...rows] = bytes
      .toString()
      .replace('\ufeff', '')
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));
    return rows.map((cells) => Object.fromEntries(head.map((name, index) => [name, cells[index]])));
  }

  it('has a column for each item, keeps a formula as text, and leaves a blank empty', async () => {
    const patient = await clinician.addPatient({ display_name: '=HYPERLINK(A1)', chart_no: '@7' });
    await clinician.sign(await scoredVisit(patient, '2026-01-06', { inputs: BASELINE }));
    await scoredVisit(patient, '2026-02-06', { inputs: { vertex: 0, right: 0, left: 0, posterior: 0 } });
    await scoredVisit(patient, '2026-03-06', { inputs: { right: 12.5 } });
    expect(rowsOf(await clinician.get(`/patients/${patient.id}/scores.csv`))).toMatchObject([
      { patient: "'=HYPERLINK(A1)", chart_no: "'@7", total: '68.0', salt_vertex: '80', state: 'signed' },
      { total: '0.0', salt_vertex: '0', change_points: '-68', change_percent: '-100', state: 'draft' },
      { total: '', salt_right: '12.5', salt_left: '', change_points: '' },
    ]);
    expect(await exportsOf(patient.id)).toMatchObject([{ detail: { format: 'csv' } }]);
  });

  it("holds the practice's own live patients only", async () => {
    const other = (await server.newPractice()).clinician;
    await other.addScore(await other.addEncounter(await other.addPatient()));
    for (const display_name of ['Test B', 'Test A', 'Test Deleted']) {
      const patient = await clinician.addPatient({ display_name });
      await scoredVisit(patient, '2026-01-06');
      if (display_name === 'Test Deleted') ok(await practice.admin.delete(`/patients/${patient.id}`));
    }
    expect(rowsOf(await clinician.get('/scores.csv')).map(({ patient }) => patient)).toEqual([
      'Test A',
      'Test B',
    ]);
    expect(await exportsOf(practice.id)).toHaveLength(1);
    expect((await practice.staff.get('/scores.csv')).status).toBe(403);
  });
});

it('gives a patient a zip of released visits and their own home photos, and nothing else', async () => {
  const patient = await clinician.addPatient();
  const companion = await practice.addCompanion(patient);
  await clinician.sign(await scoredVisit(patient, '2026-01-06', { inputs: BASELINE }));
  const released = await scoredVisit(patient, '2026-02-06');
  const site = await clinician.add('site.create', {
    patient_id: patient.id,
    angle_code: 'vertex',
    label: '../Crown: 1',
  });
  await clinician.addCloseUp(released.photo, { site_id: site.id });
  await clinician.signAndRelease(released, 'See you in spring');
  await companion.addHomeSet(patient, { patient_note: 'Itchy this week' });

  const files = unzipSync((await companion.get(`/companion/patients/${patient.id}/download`)).bytes);
  expect(Object.keys(files)).toEqual([
    'Your record.pdf',
    '2026-02-06 Visit/Top of the head.jpg',
    '2026-02-06 Visit/Close-up, Crown 1.jpg',
    '2026-04-01 Home photos/Top of the head.jpg',
  ]);
  const served = await clinician.get(`/media/${released.photo.media_key}`);
  expect(served.bytes.equals(files['2026-02-06 Visit/Top of the head.jpg'])).toBe(true);
  const text = (await pagesOf(files['Your record.pdf'])).join(' ');
  for (const expected of ['SALT 29.6 of 100', 'See you in spring', 'Itchy this week', NOTE])
    expect(text).toContain(expected);
  expect(text).not.toMatch(/68\.0|80%|6 Jan 2026|Private note/);
  expect(await exportsOf(patient.id)).toMatchObject([
    { actor_id: companion.user.id, detail: { format: 'zip', photos: 3 } },
  ]);
  const stranger = await clinician.addPatient();
  expect((await companion.get(`/companion/patients/${stranger.id}/download`)).status).toBe(404);
});

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { extractText, getDocumentProxy } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok, serverForFile } from '../../testing';
import { pagesOf, rowsOf } from '../../testing/exported';
import { addScoredPatient } from '../../testing/scoredPatient';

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

const report = (patient, query = '') => clinician.get(`/patients/${patient.id}/report.pdf${query}`);
const textOf = async (answer) => (await pagesOf((await answer).bytes)).join(' ');
const eventsOf = async (action, id) =>
  ok(await practice.admin.get(`/audit-events?action=${action}&entity_id=${id}`)).items;
const setPractice = (fields) =>
  server.services.db.updateTable('practices').set(fields).where('id', '=', practice.id).execute();

describe('the full report', () => {
  it('holds the inputs, change, paired photos, people, version, correction and density', async () => {
    const patient = await clinician.addPatient({ display_name: 'Łucja Nguyễn', chart_no: 'A-7' });
    const first = await scoredVisit(patient, '2026-01-06', { inputs: BASELINE });
    const second = await scoredVisit(patient, '2026-07-06');
    await scoredVisit(patient, '2026-09-09');
    const closeUp = await clinician.addCloseUp(first.photo);
    await clinician.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 92, thin_pct: 0 });
    for (const visit of [first, second]) await clinician.sign(visit);
    const correction = { id: randomUUID(), inputs: { vertex: 49, right: 51, left: 51, posterior: 50 } };
    await clinician.add('addendum.create', {
      encounter_id: second.id,
      text: 'Wrong column',
      in_error_id: second.score.id,
      correction,
    });

    const answer = await report(patient);
    expect(answer.headers['content-disposition']).toBe('attachment; filename="score-report.pdf"');
    const pages = await pagesOf(answer.bytes);
    for (const page of pages)
      expect(page).toContain(`${NOTE} Łucja Nguyễn · born 17 May 1980 · chart A-7 Page`);
    const text = pages.join(' ');
    for (const expected of [
      'TEST HAIR CLINIC',
      '0.40 × 49 + 0.18 × 51 + 0.18 × 51 + 0.24 × 50 = 49.96, rounded to 50.0',
      '−18.0 points, 26.4% below baseline (68.0)',
      'Vertex: 80% Baseline, 6 Jan 2026 Vertex: 49% 6 Jul 2026',
      'Signed by Test clinician',
      'Rated by Test clinician with version 1',
      'Crown 1 6 Jan 2026 92 – 0 Typed',
      'Wrong column',
    ]) {
      expect(text).toContain(expected);
    }
    expect(text).not.toMatch(/29\.6|9 Sep 2026|Private note/);
    expect(answer.bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(2);
    expect(await eventsOf('export', patient.id)).toMatchObject([
      { detail: { format: 'pdf', encounter_ids: [first.id, second.id] } },
    ]);
    expect(await eventsOf('view_image', second.photo.id)).toMatchObject([
      { actor_id: clinician.user.id, detail: { in: 'pdf' } },
    ]);
  });

  it("gives each score its own version's range", async () => {
    const { patient } = await addScoredPatient(clinician, { codes: ['LPPAI'], visits: 1, angles: [] });
    const revision = { reason: 'Checked', points: { pull_test: [0, 1.5] } };
    const { version } = ok(await clinician.post('/instruments/LPPAI/versions/1/revise', revision));
    ok(await clinician.post(`/instruments/LPPAI/versions/${version}/approve`));
    const [{ inputs }] = (await clinician.chart(patient)).score_entries;
    const later = await clinician.addEncounter(patient);
    await clinician.addScore(later, { instrument_code: 'LPPAI', inputs });
    await clinician.sign(later);
    expect(await textOf(report(patient))).toMatch(
      /6 Jan 2024 [\d.]+ of 10 Baseline Signed 2 Mar 2026 [\d.]+ of 9 /,
    );
  });

  it('marks a chosen draft, prints a zero, and writes a name in any script', async () => {
    const patient = await clinician.addPatient({ display_name: '山田 太郎 김민준 कमल 🦲' });
    const visit = await scoredVisit(patient, '2026-01-06', {
      inputs: { vertex: 0, right: 0, left: 0, posterior: 0 },
    });
    const text = await textOf(report(patient, `?encounter_ids=${visit.id}`));
    for (const expected of [
      'SALT 0.0 of 100',
      'Not signed: this is a draft',
      '山田 太郎 김민준 कमल [U+1F9B2]',
    ])
      expect(text).toContain(expected);
  });

  it("fits five visits with three instruments on seven pages, on the practice's paper and clock", async () => {
    const { patient } = await addScoredPatient(clinician, { codes: ['SALT', 'LPPAI', 'FFASS'], visits: 5 });
    for (const [paper, height] of [
      ['letter', 792],
      ['a4', 841.89],
    ] as const) {
      await setPractice({ paper, time_zone: 'Asia/Kolkata' });
      const pdf = await getDocumentProxy(new Uint8Array((await report(patient)).bytes));
      expect(pdf.numPages).toBeLessThanOrEqual(7);
      expect((await pdf.getPage(1)).view[3]).toBe(height);
      expect((await extractText(pdf)).text[0]).toContain('GMT+5:30');
    }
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
    expect(await eventsOf('export', patient.id)).toEqual([]);
  });
});

describe('the summary', () => {
  it('is one page with the history, both scores, four pairs and the statement, however much there is', async () => {
    const { patient } = await addScoredPatient(clinician, { codes: ['LPPAI', 'FFASS', 'SALT'], visits: 2 });
    for (let count = 0; count < 20; count++)
      await clinician.add('treatment.create', {
        patient_id: patient.id,
        name: `Course ${count}`,
        start_date: '2024-02-01',
      });
    const body = {
      layout: 'summary',
      instruments: ['LPPAI', 'FFASS'],
      statement: `${'Line\n'.repeat(30)}The end`,
    };
    const { bytes } = await clinician.post(`/patients/${patient.id}/report.pdf`, body);
    const pages = await pagesOf(bytes);
    expect(pages).toHaveLength(1);
    for (const expected of [
      'Frontal fibrosing alopecia, onset March 2023',
      'Baricitinib 4 mg daily, since 20 Jan 2024',
      'Course 19',
      'Frontal recession 1.5 cm, grade 2 1.75 cm',
      'Anagen pull test',
      'The end — Test clinician',
      'Signed by Test clinician',
      NOTE,
    ]) {
      expect(pages[0]).toContain(expected);
    }
    expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(8);
    expect((await report(patient, '?layout=summary&instruments=SALT,FFASS')).body.errors).toMatchObject([
      { field: 'instruments' },
    ]);
  });

  it('pairs with the earliest clinic photos under an outside baseline, lined up unless asked not to', async () => {
    const { patient, encounters } = await addScoredPatient(clinician, {
      codes: ['SALT'],
      visits: 2,
      angles: ['vertex'],
    });
    const outside = { outside_date: '2023-06-01', outside_result: 90, outside_source: 'Dr Elsewhere' };
    await clinician.add('baseline.choose', { patient_id: patient.id, instrument_code: 'SALT', ...outside });
    const [from_photo_id, to_photo_id] = encounters.map(({ photos }) => photos[0].id);
    const alignment = { from_aspect: 1.5, to_aspect: 1.5, scale: 1, turn: 10, x: 0, y: 0 };
    await clinician.add('alignment.create', {
      photos: 'global_photos',
      from_photo_id,
      to_photo_id,
      alignment,
      by_hand: true,
    });

    const text = await textOf(report(patient, '?layout=summary'));
    expect(text).toContain('OUTSIDE BASELINE 90.0 of 100 1 Jun 2023, Dr Elsewhere');
    expect(text).toContain('Earliest clinic photos, 6 Jan 2024 Vertex: 74% 6 Mar 2024, lined up');
    expect(await textOf(report(patient, '?layout=summary&as_taken=true'))).not.toContain('lined up');

    const { pages } = ok(await clinician.post(`/patients/${patient.id}/report-pages`, { layout: 'summary' }));
    expect(pages).toHaveLength(1);
    expect((await sharp(Buffer.from(pages[0], 'base64')).metadata()).width).toBeGreaterThan(1100);
    expect((await eventsOf('export', patient.id))[0]).toMatchObject({
      detail: { format: 'preview', what: 'summary' },
    });
  });
});

it('gives the same change from a corrected baseline in every export, and none before it', async () => {
  const patient = await clinician.addPatient();
  const all = (percent) => ({ vertex: percent, right: percent, left: percent, posterior: percent });
  const visits = [];
  for (const [month, percent] of [40, 80, 54].entries()) {
    visits.push(await scoredVisit(patient, `2026-0${month + 1}-06`, { inputs: all(percent) }));
    await clinician.sign(visits[month]);
  }
  const { id: encounter_id, score } = visits[1];
  await clinician.add('baseline.choose', {
    patient_id: patient.id,
    instrument_code: 'SALT',
    score_id: score.id,
  });
  const correction = { id: randomUUID(), inputs: all(82) };
  await clinician.add('addendum.create', {
    encounter_id,
    text: 'Misread',
    in_error_id: score.id,
    correction,
  });

  const texts = [
    await textOf(report(patient)),
    await textOf(report(patient, '?layout=summary')),
    await textOf(clinician.get(`/encounters/${visits[2].id}/visit.pdf`)),
    ok(await clinician.get(`/encounters/${visits[2].id}/text`)).text,
  ];
  for (const text of texts) expect(text).toContain('34.1% below baseline (82.0)');
  expect(texts[0]).toContain('6 Jan 2026 40.0 of 100 Signed');
  const rows = rowsOf(await clinician.get(`/patients/${patient.id}/scores.csv`));
  expect(rows.map((row) => row.change_percent)).toEqual(['', '', '-34.1']);
});

describe('a CSV', () => {
  it('has a column for each item, keeps a formula as text, and leaves a blank empty', async () => {
    const patient = await clinician.addPatient({ display_name: '=HYPERLINK(A1)', chart_no: '@7' });
    await clinician.sign(await scoredVisit(patient, '2026-01-06', { inputs: BASELINE }));
    await scoredVisit(patient, '2026-02-06', { inputs: { vertex: 0, right: 0, left: 0, posterior: 0 } });
    await scoredVisit(patient, '2026-03-06', { inputs: { right: 12.5 } });
    await clinician.add('outside_score.create', {
      patient_id: patient.id,
      instrument_code: 'SALT',
      date: '2025-01-01',
      result: 90,
      source: 'Elsewhere',
    });
    expect(rowsOf(await clinician.get(`/patients/${patient.id}/scores.csv`))).toMatchObject([
      { total: '90.0', source: 'outside', outside_source: 'Elsewhere', change_points: '' },
      { patient: "'=HYPERLINK(A1)", chart_no: "'@7", total: '68.0', salt_vertex: '80', state: 'signed' },
      { total: '0.0', salt_vertex: '0', change_points: '-68', change_percent: '-100', state: 'draft' },
      { total: '', salt_right: '12.5', salt_left: '', change_points: '' },
    ]);
    expect(await eventsOf('export', patient.id)).toMatchObject([{ detail: { format: 'csv' } }]);
  });

  it("holds the practice's own live patients only, and is in the log of each", async () => {
    const other = (await server.newPractice()).clinician;
    await other.addScore(await other.addEncounter(await other.addPatient()));
    const patients = [];
    for (const display_name of ['Test B', 'Test A', 'Test Deleted']) {
      const patient = await clinician.addPatient({ display_name });
      const closeUp = await clinician.addCloseUp((await scoredVisit(patient, '2026-01-06')).photo);
      await clinician.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 0 });
      if (display_name === 'Test Deleted') ok(await practice.admin.delete(`/patients/${patient.id}`));
      patients.push(patient);
    }
    expect(rowsOf(await clinician.get('/scores.csv')).map(({ patient }) => patient)).toEqual([
      'Test A',
      'Test B',
    ]);
    expect(await eventsOf('export', practice.id)).toHaveLength(1);
    expect(await eventsOf('export', patients[0].id)).toMatchObject([
      { detail: { practice_wide: true, what: 'scores' } },
    ]);
    expect(await eventsOf('export', patients[2].id)).toEqual([]);
    expect(rowsOf(await clinician.get('/densities.csv'))).toMatchObject(
      ['Test A', 'Test B'].map((patient) => ({
        patient,
        site: 'Crown 1',
        hairs_per_cm2: '0',
        thin_pct: '',
        method: 'typed',
      })),
    );
  });
});

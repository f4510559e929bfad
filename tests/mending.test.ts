import {
  changeFromBaseline,
  chartTrends,
  derivedId,
  sharedTrends,
  totalInWords,
  type Chart,
} from '@dermomap/core';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { seeded } from '../apps/server/src/demo/drawing/random';
import { ok, serverForFile, sha256Of, tinyJpeg } from '../apps/server/src/testing';
import { nextTurn } from '../packages/core/src/testing/mending';

const server = await serverForFile();
const CHANGES_NUMBERS = [
  'encounter.sign',
  'encounter.release',
  'encounter.refile',
  'addendum.create',
  'baseline.choose',
];

function rowsOf(csv: Buffer) {
  const [head, ...rows] = csv
    .toString()
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(head.map((name, at) => [name, cells[at]])));
}

test('after any mending, the screen, the CSV, the PDF and the companion give the same numbers', async () => {
  const practice = await server.newPractice();
  const { clinician, staff } = practice;
  const patients = [await clinician.addPatient(), await clinician.addPatient()];
  const companions = await Promise.all(patients.map((patient) => practice.addCompanion(patient)));
  const companionOf = (id: string) => companions[patients.findIndex((one) => one.id === id)];
  ok(await clinician.post('/instruments/LPPAI/versions/1/approve'));
  const definitions = ok(await clinician.get('/instruments')).items;
  const compared = { csv: 0, companion: 0, pdf: 0 };

  async function expectSameNumbers(chart: Chart, withPdf: boolean) {
    const { id } = chart.patient;
    const [trend] = chartTrends(chart, definitions);
    const points = trend?.points ?? [];
    const csv = rowsOf((await clinician.get(`/patients/${id}/scores.csv`)).bytes).filter(
      (row) => row.score_id,
    );
    expect(csv.map((row) => [row.score_id, Number(row.total), row.change_percent])).toEqual(
      points.map(({ definition, score }) => [
        score.id,
        score.result,
        String(changeFromBaseline(definition, score, trend.baseline)?.percent ?? ''),
      ]),
    );

    const record = ok(await companionOf(id).get(`/companion/patients/${id}`));
    const [shared] = sharedTrends(record);
    const released = points.filter(({ visit }) => visit.released);
    expect(shared?.points.map(totalInWords) ?? []).toEqual(released.map(totalInWords));
    if (shared?.baseline?.score_id === trend?.baseline?.score_id)
      expect(shared?.baseline?.result).toBe(trend?.baseline?.result);
    compared.csv += csv.length;
    compared.companion += released.length;

    const signed = points.filter(({ visit }) => visit.state === 'signed');
    if (!withPdf || signed.length === 0) return;
    const pdf = await clinician.get(`/patients/${id}/report.pdf?layout=full`);
    const text = (await extractText(new Uint8Array(pdf.bytes), { mergePages: true })).text.replace(
      /\s+/g,
      ' ',
    );
    for (const point of signed) expect(text).toContain(totalInWords(point));
    compared.pdf += signed.length;
  }

  let count = 0;
  let bytes = await tinyJpeg();
  const dice = {
    random: seeded(Number(process.env.SEED ?? 1)),
    newId: () => derivedId(String(++count)),
    file: () => ({ sha256: sha256Of(bytes) }),
  };
  const load = () => Promise.all(patients.map((patient) => clinician.chart(patient)));
  let charts = await load();
  for (let step = 0; step < 160; step++) {
    const { write, by } = nextTurn(charts, dice);
    const sender = by === 'patient' ? companionOf(write.body.patient_id) : by === 'staff' ? staff : clinician;
    const answer = await sender.write(write.kind, write.id, write.body);
    // A row left pointing at nothing would fail the database's own keys.
    expect(answer.status, JSON.stringify(write)).toBeLessThan(500);
    if (answer.status >= 300) continue;
    if ('sha256' in write.body || by === 'patient') {
      const home = `/companion/patients/${write.body.patient_id}/submissions/${write.id}/media`;
      ok(
        await (by === 'patient'
          ? sender.upload(write.body.photos[0].id, bytes, home)
          : sender.upload(write.id, bytes)),
      );
      bytes = await tinyJpeg();
    }
    charts = await load();
    if (CHANGES_NUMBERS.includes(write.kind))
      for (const chart of charts) await expectSameNumbers(chart, false);
  }
  for (const chart of charts) await expectSameNumbers(chart, true);
  expect(Math.min(...Object.values(compared))).toBeGreaterThan(0);
}, 120_000);

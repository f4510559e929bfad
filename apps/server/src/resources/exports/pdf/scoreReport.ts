import {
  baselineName,
  changeInWords,
  counterpartOf,
  countOf,
  EVIDENCE_IN_ERROR,
  evidenceName,
  formatAnswer,
  formatDate,
  pairedEvidence,
  totalInWords,
  VERIFICATION_NAMES,
  workingOf,
  type Chart,
  type Definition,
  type Evidence,
  type Instrument,
  type Item,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import type { PhotoLibrary } from '../../../platform/images/library';
import { drawChart } from './chart';
import { drawTiles, loadPrints, type Prints, type Tile } from './photos';
import { drawInputs, drawTotals } from './score';
import { Sheet } from './sheet';

export interface ScoreReport {
  chart: Chart;
  practice: { name: string; phone: string };
  instruments: readonly Instrument[];
  /** Each instrument's whole trend, with the scores chosen from it. */
  sections: { trend: Trend; chosen: TrendPoint[] }[];
  author: string;
  now: string;
}

/** The server cannot know the reader's time zone, so it names its own. */
const inUtc = (instant: string): string =>
  `${formatDate(instant.slice(0, 10))}, ${instant.slice(11, 16)} UTC`;

const titleOf = ({ name, full_name }: Definition): string =>
  full_name.includes(name) ? full_name : `${full_name} (${name})`;

function tilesOf(point: TrendPoint, trend: Trend): Tile[] {
  const earlierPoint = counterpartOf(point, trend);
  const tile = (of: TrendPoint, photo: Evidence | undefined, name: string, item: Item | undefined): Tile => {
    const when = of === earlierPoint ? `Baseline, ${formatDate(of.visit.date)}` : formatDate(of.visit.date);
    if (!item) return { photo, title: name, caption: when };
    const subject = item.label.toLowerCase().includes(name.toLowerCase())
      ? item.label
      : `${item.label} (${name})`;
    return { photo, title: `${subject}: ${formatAnswer(item, of.score.inputs[item.id])}`, caption: when };
  };
  return [...point.definition.items, undefined].flatMap((item) =>
    pairedEvidence(earlierPoint?.score, point.score, item?.id ?? null).flatMap(({ earlier, later }) => {
      if (!later) return [];
      const own = tile(point, later, evidenceName(later), item);
      return earlierPoint ? [tile(earlierPoint, earlier, evidenceName(later), item), own] : [own];
    }),
  );
}

function drawScore(sheet: Sheet, prints: Prints, chart: Chart, point: TrendPoint, trend: Trend): void {
  const { visit, score, definition } = point;
  const entry = chart.score_entries.find(({ id }) => id === score.id);
  const correction = chart.addenda.find(({ id }) => id === entry?.addendum_id);
  const signedAt = chart.encounters.find(({ id }) => id === visit.id)?.signed_at;
  const tiles = tilesOf(point, trend);

  // Roughly its height, so that a score and its photos share a page where they can.
  const height =
    130 + 20 * (definition.items.length + definition.groups.length) + 150 * Math.ceil(tiles.length / 4);
  sheet.heading(`${formatDate(visit.date)} · ${definition.name} ${totalInWords(point)}`, height);
  sheet.facts([
    ['Change', changeInWords(point, trend)],
    ['Working', workingOf(definition, score.inputs)],
    ['Rated by', score.entered_by_name],
    ['Signed by', signedAt ? `${visit.signed_by_name}, ${inUtc(signedAt)}` : 'Not signed: this is a draft'],
    ['Source', visit.source === 'patient' && 'Photos that the patient took at home'],
    ['Definition', `${definition.full_name}, version ${definition.version}`],
    [
      'Correction',
      correction &&
        `Replaces a score entered in error. ${correction.author_name}, ${inUtc(correction.created_at)}: ${correction.text}`,
    ],
    ['Photos', score.evidence_in_error ? EVIDENCE_IN_ERROR : tiles.length === 0 && 'None attached'],
  ]);
  sheet.y += 4;
  drawInputs(sheet, point, trend);
  drawTiles(sheet, prints, tiles);
}

function drawDefinitions(sheet: Sheet, { instruments, sections }: ScoreReport): void {
  const used = sections.flatMap(({ chosen }) => chosen.map(({ definition }) => definition));
  sheet.heading('Definitions');
  for (const instrument of instruments) {
    if (!used.some(({ code, version }) => code === instrument.code && version === instrument.version))
      continue;
    const { approved_at, approved_by_name } = instrument;
    sheet.needs(70);
    sheet.y += 4;
    sheet.text(`${titleOf(instrument)}, version ${instrument.version}`, 'strong');
    sheet.y += 2;
    sheet.facts([
      ['Source', instrument.citation],
      ['Verification', `${VERIFICATION_NAMES[instrument.verification]}. ${instrument.verification_note}`],
      ['Approved by', approved_at && `${approved_by_name}, ${inUtc(approved_at)}`],
    ]);
  }
}

/** The report for a chart or an insurer: totals first, then each score with its inputs and paired photos. */
export async function renderScoreReport(report: ScoreReport, library: PhotoLibrary): Promise<Buffer> {
  const { chart, practice, sections } = report;
  const { display_name, birth_date, chart_no } = chart.patient;
  const scores = sections.flatMap(({ trend, chosen }) => chosen.map((point) => ({ point, trend })));
  const shown = scores.flatMap(({ point, trend }) =>
    tilesOf(point, trend).flatMap(({ photo }) => photo ?? []),
  );
  const prints = await loadPrints(library, shown);

  const sheet = new Sheet('Score report');
  sheet.text([practice.name, practice.phone].filter(Boolean).join(' · '), 'overline');
  sheet.text('Score report', 'title');
  sheet.y += 4;
  sheet.facts([
    ['Patient', display_name],
    ['Date of birth', formatDate(birth_date)],
    ['Chart number', chart_no],
    ['Covers', countOf(new Set(scores.map(({ point }) => point.visit.id)).size, 'visit')],
    ['Prepared by', `${report.author}, ${inUtc(report.now)}`],
  ]);

  for (const { trend, chosen } of sections) {
    const { baseline, baselinePoint, definition } = trend;
    sheet.heading(titleOf(definition), chosen.length > 1 ? 190 : 60);
    if (baseline && baselinePoint && !chosen.includes(baselinePoint)) {
      sheet.text(
        `${baselineName(baseline)}: ${totalInWords(baselinePoint)} on ${formatDate(baseline.date)}`,
        'small',
      );
    }
    drawChart(sheet, {
      ...trend,
      points: trend.points.filter((point) => point === baselinePoint || chosen.includes(point)),
    });
    drawTotals(sheet, trend, chosen);
  }
  for (const { point, trend } of scores) drawScore(sheet, prints, chart, point, trend);
  drawDefinitions(sheet, report);
  return sheet.finish(`${display_name} · born ${formatDate(birth_date)} · chart ${chart_no}`);
}

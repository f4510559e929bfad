import {
  changeInWords,
  countLine,
  densityOf,
  formatDate,
  isolated,
  sortedBy,
  totalInWords,
  verificationLine,
  workingOf,
  type Chart,
  type Trend,
  type TrendPoint,
  type Visit,
} from '@dermomap/core';
import {
  balanced,
  beside,
  facts,
  gap,
  heading,
  inBatches,
  leading,
  stack,
  text,
  type Part,
} from '../pdf/layout';
import { table } from '../pdf/table';
import type { Paper } from '../pdf/pages';
import type { Gallery } from '../pdf/photos';
import { chooseForReport, type ReportRequest } from './choices';
import { pairsOf, photoNotes } from './pairs';
import {
  background,
  cautions,
  inputsTable,
  titleOf,
  totalsTable,
  trendChart,
  type Section,
} from './scoreParts';
import { letterhead, preparedBy, signature, timeAt, whose, type Setting } from './setting';

export interface Scored {
  point: TrendPoint;
  trend: Trend;
}

/** A longer table goes beneath its chart, where it can run on to the next page. */
const ROWS_BESIDE_CHART = 14;
const DENSITY_ROWS_AT_ONCE = 40;

function overTime(section: Section, chart: Chart): Part {
  const { trend, chosen } = section;
  const rows = new Set([...chosen, ...trend.outside, trend.baselinePoint ?? chosen[0]]).size;
  const totals = totalsTable(section);
  const body =
    rows === 1
      ? totals
      : rows > ROWS_BESIDE_CHART
        ? stack(trendChart(section, chart, 120), gap(4), totals)
        : beside(
            [
              [0.44, trendChart(section, chart, Math.max(80, 10 * rows))],
              [0.56, totals],
            ],
            10,
          );
  return stack(heading(titleOf(trend.definition)), body);
}

function scoreCard({ point, trend }: Scored): Part {
  const { definition, score } = point;
  const [change, working] = [changeInWords(point, trend), workingOf(definition, score.inputs)];
  return stack(
    gap(5),
    text(`${definition.name} ${totalInWords(point)}`, 'strong'),
    change && text(change, 'cell'),
    gap(1),
    inputsTable(point, trend),
    gap(2),
    working && text(working, 'small'),
    text(
      `Rated by ${isolated(score.entered_by_name)} with version ${definition.version}${score.evidence.length > 0 ? '' : '; no photos attached'}`,
      'small',
    ),
    cautions(point),
    score.corrected && text('Corrected after signing', 'small'),
  );
}

/** A visit's scores in two even columns. Four at a time keep the columns within a page. */
export function scoreColumns(scores: readonly Scored[]): Part {
  function columnsOf(some: Scored[]): Part {
    const size = (column: Scored[]): number =>
      column.reduce((sum, { point }) => sum + 4 + point.definition.items.length, 0);
    const columns: [Scored[], Scored[]] = [[], []];
    for (const scored of sortedBy(some, (each) => -size([each]))) sortedBy(columns, size)[0]?.push(scored);
    const [left = stack(), right = stack()] = columns.map((column) =>
      stack(...some.filter((each) => column.includes(each)).map(scoreCard)),
    );
    return balanced(left, right);
  }
  return stack(...inBatches(scores, 4).map(columnsOf));
}

function correctionOf({ definition, score }: TrendPoint, chart: Chart, setting: Setting): Part {
  const entry = chart.score_entries.find(({ id }) => id === score.id);
  const addendum = chart.addenda.find(({ id }) => id === entry?.addendum_id);
  if (!addendum) return stack();
  const by = `${isolated(addendum.author_name)}, ${timeAt(addendum.created_at, setting)}`;
  return stack(
    gap(3),
    text(`This ${definition.name} replaces one entered in error. ${by}: ${isolated(addendum.text)}`, 'cell'),
  );
}

function densities(visits: readonly Visit[], chart: Chart): Part {
  const entries = visits.flatMap(({ date, close_ups }) =>
    close_ups.flatMap(({ id, site_id, site_label }) => {
      const entry = densityOf(chart, id);
      return entry ? { date, site_id, site_label, entry } : [];
    }),
  );
  const labels = new Map(entries.map(({ site_id, site_label }) => [site_id, site_label]));
  const rows = sortedBy(entries, ({ site_id, date }) => `${labels.get(site_id)} ${site_id} ${date}`).map(
    ({ site_id, date, entry }) => ({
      cells: [
        labels.get(site_id) ?? '',
        formatDate(date),
        ...[entry.hairs_per_cm2, entry.fu_per_cm2, entry.thin_pct].map((value) => `${value ?? '–'}`),
        !entry.count ? 'Typed' : entry.hairs_per_cm2 === null ? countLine(entry.count) : 'Counted',
      ],
    }),
  );
  const columns = [
    'Site',
    'Date',
    { figures: 'Hairs/cm²' },
    { figures: 'FU/cm²' },
    { figures: 'Thin %' },
    'Method',
  ];
  const halves = (some: typeof rows): Part =>
    beside(inBatches(some, Math.ceil(some.length / 2)).map((half) => [0.5, table(columns, half)]));
  const blocks = inBatches(rows, DENSITY_ROWS_AT_ONCE).map(halves);
  return rows.length > 0
    ? stack(heading('Hair density'), ...blocks.flatMap((block) => [block, gap(4)]))
    : stack();
}

function definitions({ instruments }: ReportRequest, sections: readonly Section[], setting: Setting): Part {
  const used = sections.flatMap(({ chosen }) =>
    chosen.map(({ definition }) => `${definition.code} ${definition.version}`),
  );
  const parts = instruments
    .filter(({ code, version }) => used.includes(`${code} ${version}`))
    .map((instrument) => {
      const { version, citation, verification_note, approved_at, approved_by_name } = instrument;
      const approval =
        approved_at && `Approved by ${isolated(approved_by_name ?? '')}, ${timeAt(approved_at, setting)}.`;
      const about = [
        citation && citation.replace(/\.?$/, '.'),
        `${verificationLine(instrument)}.`,
        verification_note,
        approval,
      ];
      return stack(
        leading(gap(3), text(`${titleOf(instrument)}, version ${version}`, 'cellStrong')),
        text(about.filter(Boolean).join(' '), 'small'),
      );
    });
  return parts.length > 0 ? stack(heading('Definitions'), ...parts) : stack();
}

/** The full report: totals over time, then each visit's scores with their inputs and paired photos. */
export function report(
  request: ReportRequest,
  setting: Setting,
  gallery: Gallery,
): Paper & { encounter_ids: string[] } {
  const { chart, statement } = request;
  const { sections, visits } = chooseForReport(request);
  const all = sections.flatMap(({ trend, chosen }) => chosen.map((point) => ({ point, trend })));
  const byVisit = visits.flatMap((visit) => {
    const scores = all.filter(({ point }) => point.visit.id === visit.id);
    return scores.length > 0 ? { visit, scores, pairs: pairsOf(scores, chart.alignments, request) } : [];
  });
  const notes = photoNotes(byVisit.flatMap(({ pairs }) => pairs));
  const flow = stack(
    letterhead('Score report', setting, preparedBy(setting)),
    background(chart),
    facts([['Statement', statement && `${statement}\n— ${isolated(setting.author)}`]], 58),
    ...sections.map((section) => overTime(section, chart)),
    densities(visits, chart),
    definitions(request, sections, setting),
    notes && stack(gap(4), text(notes, 'small')),
    ...byVisit.map(({ visit, scores, pairs }) => {
      const perRow = (pairs.length > 4 ? 3 : 2) * (pairs.some((tiles) => tiles.length > 1) ? 1 : 2);
      return stack(
        heading(`Visit of ${formatDate(visit.date)}`),
        leading(text(signature(visit, setting), 'small')),
        scoreColumns(scores),
        ...scores.map(({ point }) => correctionOf(point, chart, setting)),
        gallery.grid(pairs, perRow)(130),
      );
    }),
  );
  return {
    title: 'Score report',
    about: whose(chart.patient),
    body: { flow },
    encounter_ids: visits.map(({ id }) => id),
  };
}

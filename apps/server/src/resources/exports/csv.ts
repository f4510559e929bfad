import { Readable } from 'node:stream';
import {
  BUILT_IN_DEFINITIONS,
  changeFromBaseline,
  chartTrends,
  densityOf,
  formatAnswer,
  formatResult,
  isGrade,
  methodOf,
  sortedBy,
  tallyOf,
  visitsOf,
  type Chart,
  type ChartTable,
  type Definition,
  type Trend,
} from '@dermomap/core';
import { stringify } from 'csv-stringify/sync';

type Row = Record<string, string | number | null | undefined>;

interface Sheet {
  columns: string[];
  /** A patient with no row in these has none in the sheet. */
  tables: ChartTable[];
  rowsOf(chart: Chart, definitions: readonly Definition[]): Row[];
}

const itemColumn = (code: string, itemId: string): string => `${code.toLowerCase()}_${itemId}`;
const WHO = ['chart_no', 'patient', 'birth_date', 'sex', 'date', 'source', 'state'];

/** The baseline's total is the one that the change is worked out from, under this score's version. */
function changeCells(
  definition: Definition,
  score: Parameters<typeof changeFromBaseline>[1],
  { baseline }: Trend,
): Row {
  const total = (result: number | null | undefined): string | null =>
    result == null ? null : formatResult(definition, result);
  const change = changeFromBaseline(definition, score, baseline);
  const isBaseline = score.id === baseline?.outside_score_id;
  return {
    instrument: definition.code,
    version: definition.version,
    total: total(score.result),
    baseline_date: baseline?.date,
    baseline_total: total(change?.base ?? baseline?.result),
    change_points: isBaseline ? null : change?.points,
    change_percent: isBaseline ? null : change?.percent,
  };
}

function scoreRows(trend: Trend): Row[] {
  const outside = trend.outside.map((score) => ({
    ...changeCells(score.definition, score, trend),
    date: score.date,
    source: 'outside',
    outside_source: score.source,
  }));
  const own = trend.points.map(({ visit, score, definition }) => {
    // A grade's stored number is only its place in the list.
    const answers = definition.items.map((item) => {
      const value = score.inputs[item.id];
      return [
        itemColumn(definition.code, item.id),
        isGrade(definition) && value !== undefined ? formatAnswer(item, value) : value,
      ];
    });
    return {
      ...(Object.fromEntries(answers) as Row),
      ...changeCells(definition, score, trend),
      date: visit.date,
      source: visit.source,
      state: visit.state,
      rated_by: score.entered_by_name,
      signed_by: visit.signed_by_name,
      corrected: score.corrected ? 'yes' : 'no',
      photos: score.evidence.length,
      encounter_id: visit.id,
      score_id: score.id,
      traced: definition.items
        .flatMap((item) => (methodOf(score, item) === 'traced' ? item.id : []))
        .join(' '),
    };
  });
  return sortedBy([...outside, ...own], ({ date }) => date);
}

function densityRows(chart: Chart): Row[] {
  return visitsOf(chart).flatMap(({ id: encounter_id, date, source, state, close_ups }) =>
    close_ups.flatMap(({ id: close_up_id, site_id, site_label: site, angle_code: angle, magnification }) => {
      const entry = densityOf(chart, close_up_id);
      if (!entry) return [];
      const { hairs_per_cm2, fu_per_cm2, thin_pct, count } = entry;
      const tally = count && tallyOf(count);
      return {
        ...{ date, source, state, site, angle, magnification, hairs_per_cm2, fu_per_cm2, thin_pct },
        ...{ encounter_id, site_id, close_up_id },
        method: count ? 'counted' : 'typed',
        hairs_counted: tally?.hairs,
        units_counted: tally?.units,
        area_mm2: tally?.area_mm2?.toFixed(2),
      };
    }),
  );
}

export const SHEETS: Record<'scores' | 'densities', Sheet> = {
  scores: {
    // Every version of an instrument has the same items, so the columns never depend on the practice.
    columns: [
      ...[
        ...WHO,
        'instrument',
        'version',
        'total',
        'baseline_date',
        'baseline_total',
        'change_points',
        'change_percent',
      ],
      ...[
        'rated_by',
        'signed_by',
        'corrected',
        'photos',
        'outside_source',
        'patient_id',
        'encounter_id',
        'score_id',
      ],
      ...BUILT_IN_DEFINITIONS.flatMap(({ code, items }) => items.map(({ id }) => itemColumn(code, id))),
      'traced',
    ],
    tables: ['score_entries', 'outside_scores'],
    rowsOf: (chart, definitions) => chartTrends(chart, definitions).flatMap(scoreRows),
  },
  densities: {
    columns: [
      ...[...WHO, 'site', 'angle', 'magnification', 'hairs_per_cm2', 'fu_per_cm2', 'thin_pct', 'method'],
      ...[
        'hairs_counted',
        'units_counted',
        'area_mm2',
        'patient_id',
        'encounter_id',
        'site_id',
        'close_up_id',
      ],
    ],
    tables: ['density_entries'],
    rowsOf: densityRows,
  },
};

/** A row for each entry that counts. A blank is an empty cell, never 0. */
export function csvOf(
  { columns, rowsOf }: Sheet,
  charts: AsyncIterable<Chart> | Iterable<Chart>,
  definitions: readonly Definition[],
): Readable {
  // A spreadsheet runs a cell that starts with = + - or @, and needs the byte-order mark to read UTF-8.
  const format = { columns, escape_formulas: true, record_delimiter: 'windows' } as const;
  async function* lines(): AsyncGenerator<string> {
    yield stringify([], { ...format, header: true, bom: true });
    for await (const chart of charts) {
      const { id: patient_id, display_name: patient, chart_no, birth_date, sex } = chart.patient;
      const rows = rowsOf(chart, definitions).map((row) => ({
        patient_id,
        patient,
        chart_no,
        birth_date,
        sex,
        ...row,
      }));
      yield stringify(rows, { ...format, quoted_match: /[;\t]/ });
    }
  }
  return Readable.from(lines(), { objectMode: false });
}

import { Readable } from 'node:stream';
import {
  BUILT_IN_DEFINITIONS,
  changeFromBaseline,
  chartTrends,
  formatResult,
  type Chart,
  type Definition,
} from '@dermomap/core';
import { stringify } from 'csv-stringify/sync';

const itemColumn = (code: string, itemId: string): string => `${code.toLowerCase()}_${itemId}`;

/** Every version of an instrument has the same items, so the columns never depend on the practice. */
const COLUMNS = [
  ...[
    'chart_no',
    'patient',
    'birth_date',
    'sex',
    'date',
    'source',
    'state',
    'instrument',
    'version',
    'total',
  ],
  ...['baseline_date', 'baseline_total', 'change_points', 'change_percent'],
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
];

type Row = Record<string, string | number | null | undefined>;

function rowsOf(chart: Chart, definitions: readonly Definition[]): Row[] {
  const { id: patient_id, display_name: patient, chart_no, birth_date, sex } = chart.patient;
  return chartTrends(chart, definitions).flatMap(({ definition: latest, points, baseline }) => {
    const total = (result: number | null | undefined) =>
      result == null ? null : formatResult(latest, result);
    const shared = { patient_id, patient, chart_no, birth_date, sex, instrument: latest.code };
    const rows = points.map(({ visit, score, definition }): Row => {
      const change = changeFromBaseline(definition, score, baseline);
      const inputs = Object.entries(score.inputs).map(([id, value]) => [
        itemColumn(definition.code, id),
        value,
      ]);
      return {
        ...shared,
        ...Object.fromEntries(inputs),
        date: visit.date,
        source: visit.source,
        state: visit.state,
        version: definition.version,
        total: total(score.result),
        baseline_date: baseline?.date,
        baseline_total: total(baseline?.result),
        change_points: change?.points,
        change_percent: change?.percent,
        rated_by: score.entered_by_name,
        signed_by: visit.signed_by_name,
        corrected: score.corrected ? 'yes' : 'no',
        photos: score.evidence.length,
        encounter_id: visit.id,
        score_id: score.id,
      };
    });
    if (baseline?.kind !== 'outside') return rows;
    const { date, instrument_version: version, result, outside_source } = baseline;
    return [{ ...shared, date, source: 'outside', version, total: total(result), outside_source }, ...rows];
  });
}

/** A row for each score that counts, a column for each item. A blank item is an empty cell, never 0. */
export function scoresCsv(
  charts: AsyncIterable<Chart> | Iterable<Chart>,
  definitions: readonly Definition[],
): Readable {
  // A spreadsheet runs a cell that starts with = + - or @, and needs the byte-order mark to read UTF-8.
  const format = { columns: COLUMNS, escape_formulas: true, record_delimiter: 'windows' } as const;
  async function* lines(): AsyncGenerator<string> {
    yield stringify([], { ...format, header: true, bom: true });
    for await (const chart of charts)
      yield stringify(rowsOf(chart, definitions), { ...format, quoted_match: /[;\t]/ });
  }
  return Readable.from(lines(), { objectMode: false });
}

import {
  baselineName,
  breakdownOf,
  changeFromBaseline,
  counterpartOf,
  formatAnswer,
  formatDate,
  formatResult,
  MARK_NAMES,
  markOf,
  measuredChange,
  entrySummary,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import type { Sheet, TableRow } from './sheet';

/** Every input, with the baseline's beside it and the points that it adds. */
export function drawInputs(sheet: Sheet, point: TrendPoint, trend: Trend): void {
  const { definition, score, visit } = point;
  const earlier = counterpartOf(point, trend);
  const groups = breakdownOf(definition, score.inputs);
  const rows = groups.flatMap(({ label, lines, subtotal, max }): TableRow[] => {
    const sum = subtotal === null ? '' : `${formatResult(definition, subtotal)} of ${max}`;
    const items = lines.map(({ item, value, answer, points }) => {
      const from = earlier?.score.inputs[item.id];
      const measured = measuredChange(item, value, from);
      const now = measured ? `${answer} (${measured})` : answer;
      return { cells: [item.label, earlier ? formatAnswer(item, from) : '', now, points ?? ''] };
    });
    return groups.length > 1 ? [{ cells: [label, '', '', sum], strong: true }, ...items] : items;
  });
  const from =
    earlier && trend.baseline ? `${baselineName(trend.baseline)}, ${formatDate(earlier.visit.date)}` : '';
  sheet.table(
    [
      { title: 'Item', share: 0.37 },
      { title: from, share: 0.21 },
      { title: formatDate(visit.date), share: 0.28 },
      { title: definition.has_total ? 'Points' : '', share: 0.14, align: 'right' },
    ],
    rows,
  );
}

/** A row for each score, after one for an outside baseline. */
export function drawTotals(sheet: Sheet, trend: Trend, points: readonly TrendPoint[]): void {
  const { baseline, definition } = trend;
  const rows = points.map(({ visit, score, definition: used }) => {
    const change = changeFromBaseline(used, score, baseline);
    const isBaseline = baseline && baseline.score_id === score.id;
    const words = isBaseline ? baselineName(baseline) : change ? `${change.headline}; ${change.detail}` : '';
    const state = MARK_NAMES[markOf(visit)] + (score.corrected ? ', corrected' : '');
    return { cells: [formatDate(visit.date), entrySummary(used, score.inputs), words, state] };
  });
  if (baseline?.kind === 'outside' && baseline.result !== null) {
    const words = `${baselineName(baseline)}: ${baseline.outside_source}`;
    rows.unshift({
      cells: [
        formatDate(baseline.date),
        formatResult(definition, baseline.result),
        words,
        MARK_NAMES.outside,
      ],
    });
  }
  const scale = definition.has_total ? `Total, of ${definition.range_max}` : 'Measurements';
  sheet.table(
    [
      { title: 'Date', share: 0.15 },
      { title: scale, share: definition.has_total ? 0.15 : 0.3 },
      { title: definition.has_total ? 'Change' : '', share: definition.has_total ? 0.51 : 0.36 },
      { title: 'Record', share: 0.19 },
    ],
    rows,
  );
}

import {
  baselineInputsFor,
  baselineName,
  baselineNote,
  breakdownOf,
  changeFromBaseline,
  conditionLine,
  EVIDENCE_IN_ERROR,
  formatAnswer,
  formatDate,
  formatResult,
  isolated,
  MARK_NAMES,
  markOf,
  measuredChange,
  methodOf,
  sortedBy,
  totalInWords,
  treatmentLine,
  viewsOf,
  type Chart,
  type Definition,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import { chart } from '../pdf/chart';
import { beside, facts, stack, text, type Part } from '../pdf/layout';
import { table, type TableRow } from '../pdf/table';
import { patientFacts } from './setting';

/** An instrument's whole trend, with the scores chosen from it. */
export interface Section {
  trend: Trend;
  chosen: TrendPoint[];
}

export const titleOf = ({ name, full_name }: Definition): string =>
  full_name.includes(name) ? full_name : `${full_name} (${name})`;

/** Who the patient is, beside what their scores are read against. */
export function background({ patient, conditions, treatments }: Chart): Part {
  const courses = sortedBy(treatments, ({ start_date }) => start_date).map(treatmentLine);
  const history = [
    ['Condition', conditions.map(conditionLine).join('; ') || 'Not recorded'],
    ['Treatments', courses.join(courses.length > 4 ? '; ' : '\n') || 'None recorded'],
  ] as const;
  const [who, what] = [facts(patientFacts(patient), 58), facts(history, 48)];
  // Columns cannot run on to another page.
  return courses.length > 12
    ? stack(who, facts(history, 58))
    : beside([
        [0.36, who],
        [0.64, what],
      ]);
}

/** The chosen scores over time, with the baseline and any outside scores. */
export function trendChart(
  { trend, chosen }: Section,
  { trend_labels, treatments }: Chart,
  height: number,
): Part {
  const { baseline, baselinePoint } = trend;
  const [view] = viewsOf({
    ...trend,
    points: trend.points.filter((point) => point === baselinePoint || chosen.includes(point)),
  });
  if (!view?.series.some(({ values }) => values.length > 0)) return stack();
  return chart({
    ...{ view, height, treatments },
    labels: sortedBy(trend_labels, ({ date }) => date),
    baselineId: baseline?.score_id ?? baseline?.outside_score_id,
    baselineName: baseline && baselineName(baseline),
  });
}

function answerOf({ score }: TrendPoint, item: Definition['items'][number], from?: number): string {
  const value = score.inputs[item.id];
  const aside = measuredChange(item, value, from) ?? methodOf(score, item);
  return formatAnswer(item, value) + (aside ? ` (${aside})` : '');
}

/** Every input, with the baseline's beside it and the points that it adds. */
export function inputsTable(point: TrendPoint, { baseline, baselinePoint }: Trend): Part {
  const { definition, score, visit } = point;
  const from = baselineInputsFor(score, baseline);
  const earlier = from && baselinePoint;
  const groups = breakdownOf(definition, score.inputs);
  // A column that has nothing to say is left out.
  const used = <Cell>(cells: Cell[]): Cell[] =>
    cells.filter((_, at) => [true, earlier, true, definition.has_total][at]);
  const rows = groups.flatMap(({ label, lines, subtotal, max }): TableRow[] => {
    const items = lines.map(({ item, points }) => ({
      cells: used([
        item.label,
        earlier ? answerOf(earlier, item) : '',
        answerOf(point, item, from?.[item.id]),
        points ?? '',
      ]),
    }));
    const sum = subtotal === null ? '' : `${formatResult(definition, subtotal)} of ${max}`;
    return groups.length > 1 && lines.length > 1
      ? [{ cells: used([label, '', '', sum]), strong: true }, ...items]
      : items;
  });
  return table(used(['Item', 'Baseline', formatDate(visit.date), { figures: 'Points' }]), rows);
}

/** What a reader must know before trusting a score's figures. */
export function cautions({ score, visit }: TrendPoint): Part {
  const notes = [
    visit.source === 'patient' && 'Scored on photos that the patient took at home.',
    score.evidence_in_error && EVIDENCE_IN_ERROR,
  ];
  return stack(...notes.map((note) => note && text(note, 'small')));
}

/** A row for each score, outside ones included. Each total has its own version's range. */
export function totalsTable({ trend, chosen }: Section): Part {
  const { baseline, baselinePoint, outside, definition } = trend;
  const points = trend.points.filter((point) => point === baselinePoint || chosen.includes(point));
  const changeOf = (used: Definition, score: Parameters<typeof changeFromBaseline>[1]): string => {
    if (baseline && [baseline.score_id, baseline.outside_score_id].includes(score.id ?? ''))
      return baselineName(baseline);
    const change = changeFromBaseline(used, score, baseline);
    return change ? `${change.headline}; ${change.detail}` : '';
  };
  const rows = [
    ...outside.map((score) => ({
      date: score.date,
      cells: [
        `${formatResult(score.definition, score.result)} of ${score.definition.range_max}`,
        changeOf(score.definition, score),
        `${MARK_NAMES.outside}: ${isolated(score.source)}`,
      ],
    })),
    ...points.map((point) => ({
      date: point.visit.date,
      cells: [
        totalInWords(point),
        changeOf(point.definition, point.score),
        MARK_NAMES[markOf(point.visit)] + (point.score.corrected ? ', corrected' : ''),
      ],
    })),
  ];
  const total = definition.has_total;
  const note = baselineNote(baseline);
  return stack(
    table(
      ['Date', total ? 'Total' : 'Result', total ? 'Change' : '', 'Record'],
      sortedBy(rows, ({ date }) => date).map(({ date, cells }) => ({ cells: [formatDate(date), ...cells] })),
    ),
    note && text(note, 'small'),
  );
}

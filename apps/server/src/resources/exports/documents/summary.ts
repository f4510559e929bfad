import {
  baselineName,
  baselineNote,
  changeFromBaseline,
  findVersion,
  formatDate,
  formatResult,
  isolated,
  latestPoint,
  sortedBy,
  totalInWords,
  verificationLine,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import { beside, facts, gap, heightOf, stack, text, type Part } from '../pdf/layout';
import type { Paper } from '../pdf/pages';
import type { Gallery } from '../pdf/photos';
import { chooseForSummary, type ReportRequest } from './choices';
import { pairsOf, photoNotes } from './pairs';
import { background, cautions, inputsTable, titleOf, trendChart, type Section } from './scoreParts';
import { letterhead, preparedBy, signature, whose, type Setting } from './setting';

const PAIRS = 4;
/** Photos take the room that the text leaves, but no less than this: the whole page shrinks sooner. */
const LOWEST_PHOTO = 112;

type Latest = Section & { point: TrendPoint };

function baselineFigure({ baseline, baselinePoint, outside }: Trend): [string, string, string] | undefined {
  const from = outside.find(({ id }) => id === baseline?.outside_score_id);
  const total = baselinePoint
    ? totalInWords(baselinePoint)
    : from && `${formatResult(from.definition, from.result)} of ${from.definition.range_max}`;
  if (!baseline || !total) return undefined;
  return [
    baselineName(baseline),
    total,
    formatDate(baseline.date) + (from ? `, ${isolated(from.source)}` : ''),
  ];
}

/** The baseline, the latest score and the change between them. */
function figures({ trend, point }: Latest): Part {
  const { definition, score, visit } = point;
  const isBaseline = trend.baseline?.score_id === score.id;
  const change = isBaseline ? undefined : changeFromBaseline(definition, score, trend.baseline);
  const columns = [
    !isBaseline && baselineFigure(trend),
    [
      isBaseline ? 'Baseline and latest' : 'Latest',
      totalInWords(point),
      formatDate(visit.date) + (score.corrected ? ', corrected' : ''),
    ],
    change && ['Change', change.headline, change.detail],
  ].flatMap((figure) => (figure ? [figure] : []));
  const shares = columns.length === 3 ? [0.28, 0.28, 0.44] : [0.5, 0.5];
  return beside(
    columns.map(([name = '', value = '', detail = ''], index) => [
      shares[index] ?? 0,
      stack(
        text(name, 'overline'),
        text(value, value.length > 24 ? 'strong' : 'figure'),
        text(detail, 'small'),
      ),
    ]),
    6,
  );
}

function scoresPart(latest: Latest[], request: ReportRequest): Part {
  const parts = latest.map((each) => {
    const note = baselineNote(each.trend.baseline);
    return {
      title: stack(
        text(titleOf(each.point.definition), latest.length > 1 ? 'subheading' : 'heading'),
        gap(3),
      ),
      totals: stack(figures(each), gap(4)),
      inputs: stack(
        inputsTable(each.point, each.trend),
        gap(2),
        note && text(note, 'small'),
        cautions(each.point),
      ),
      chart: (height: number) => trendChart(each, request.chart, height),
    };
  });
  const [one, other] = parts;
  if (!one) return stack();
  if (!other)
    return stack(
      one.title,
      beside([
        [0.5, stack(one.totals, one.inputs)],
        [0.5, one.chart(104)],
      ]),
    );
  // LPPAI's shorter table leaves room for a taller chart, and its shorter words leave FFASS more width.
  const column = ({ title, totals, chart, inputs }: typeof one, height: number): Part =>
    stack(title, totals, chart(height), gap(2), inputs);
  return beside(
    [
      [0.43, column(one, 96)],
      [0.57, column(other, 60)],
    ],
    12,
  );
}

/** One page for an insurer or a referral. */
export function summary(
  request: ReportRequest,
  setting: Setting,
  gallery: Gallery,
): Paper & { encounter_ids: string[] } {
  const { chart, instruments, statement } = request;
  const latest = chooseForSummary(request).flatMap((section) => {
    const point = latestPoint({ ...section.trend, points: section.chosen });
    return point ? { ...section, point } : [];
  });
  const offered = pairsOf(latest, chart.alignments, { ...request, others: true });
  const pairs = sortedBy(offered, (tiles) => (tiles.every(({ photo }) => photo) ? 0 : 1)).slice(0, PAIRS);
  const photos = gallery.grid(pairs, 2);

  const credits = latest.map(({ point: { definition, score } }) => {
    const approved = findVersion(instruments, definition.code, definition.version)?.approved_by_name;
    const version = `version ${definition.version} (${verificationLine(definition).toLowerCase()}${approved ? `; approved by ${isolated(approved)}` : ''})`;
    return `${definition.name} ${version}, rated by ${isolated(score.entered_by_name)}.`;
  });
  const visits = [...new Map(latest.map(({ point: { visit } }) => [visit.id, visit])).values()];
  const signed = visits.map(
    (visit) => [`Visit of ${formatDate(visit.date)}`, signature(visit, setting)] as const,
  );
  const above = stack(
    letterhead('Score summary', setting, preparedBy(setting)),
    background(chart),
    gap(8),
    scoresPart(latest, request),
  );
  const below = stack(
    gap(7),
    facts([['Statement', statement && `${statement}\n— ${isolated(setting.author)}`], ...signed], 80),
    text([...credits, photoNotes(pairs)].join(' '), 'small'),
  );

  const onePage =
    (height: number): Part =>
    (width) => {
      const left = height - heightOf(stack(above, photos(0), below)(width));
      const rows = photos(0)(width).filter(({ blank }) => !blank).length;
      return stack(above, photos(Math.max(LOWEST_PHOTO, left / Math.max(1, rows))), below)(width);
    };
  const encounter_ids = [...new Set(latest.flatMap(({ chosen }) => chosen.map(({ visit }) => visit.id)))];
  return { title: 'Score summary', about: whose(chart.patient), body: { onePage }, encounter_ids };
}

import {
  answersGiven,
  baselineName,
  changeFromBaseline,
  everydayAnswer,
  everydayName,
  formatDate,
  formatResult,
  i18n,
  isolated,
  localNumber,
  patientSummary,
  sharedTrends,
  translated,
  viewName,
  viewsOf,
  type CompanionRecord,
  type Receipt,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import { chart } from '../pdf/chart';
import { facts, gap, heading, leading, stack, text, type Fact, type Part } from '../pdf/layout';
import { table } from '../pdf/table';
import type { Paper } from '../pdf/pages';
import type { Gallery } from '../pdf/photos';
import { dayAt, letterhead, type Setting } from './setting';
import { sharedSetsOf } from './sharedSets';

const LABEL_WIDTH = 100;

function resultOf({ definition, score }: TrendPoint): string {
  const { items, has_total, range_max: max } = definition;
  if (!has_total) return items.map((item) => everydayAnswer(item, score.inputs[item.id])).join(' · ');
  if (score.result === null) return i18n.t('Incomplete');
  return i18n.t('{result} of {max}', {
    result: localNumber(formatResult(definition, score.result)),
    max: localNumber(max),
  });
}

function changeOf({ definition, score }: TrendPoint, { baseline }: Trend): string {
  const change = changeFromBaseline(definition, score, baseline);
  return change ? `${change.headline}. ${change.detail}` : '';
}

function overTime(trend: Trend): Part {
  const { definition, baseline, points } = trend;
  const [view] = viewsOf(trend);
  const markNames = { signed: i18n.t('Visit'), home: i18n.t('Home photos') };
  const ring = { baselineId: baseline?.score_id, baselineName: baseline && baselineName(baseline) };
  return stack(
    heading(i18n.t('{name} over time', { name: translated(definition.name) })),
    leading(text(patientSummary(definition)), gap(4)),
    view?.series.some(({ values }) => values.length > 1) &&
      stack(chart({ view, height: 110, markNames, ...ring }), gap(4)),
    table(
      [i18n.t('Date'), i18n.t('Result'), definition.has_total ? i18n.t('Change') : ''],
      points.map((point) => ({
        cells: [formatDate(point.visit.date), resultOf(point), changeOf(point, trend)],
      })),
    ),
  );
}

function scorePart(point: TrendPoint): Part {
  const { definition, score } = point;
  const name = isolated(score.entered_by_name);
  const by = score.corrected
    ? i18n.t('Scored by {name}, and corrected after the visit', { name })
    : i18n.t('Scored by {name}', { name });
  return stack(
    leading(
      gap(8),
      text(`${translated(definition.name)} ${definition.has_total ? resultOf(point) : ''}`, 'strong'),
      text(by, 'small'),
    ),
    table(
      [i18n.t('Part'), i18n.t('Result')],
      definition.items.map((item) => ({
        cells: [everydayName(item), everydayAnswer(item, score.inputs[item.id])],
      })),
    ),
  );
}

function receiptFacts(receipt: Receipt, { questionnaires }: CompanionRecord, setting: Setting): Fact[] {
  const answers = answersGiven(questionnaires, receipt.answers).map(
    ({ item, value }) => `${everydayName(item)}: ${everydayAnswer(item, value)}`,
  );
  const signed = ({ text: reply, author_name, created_at }: Receipt['replies'][number]): string =>
    `${reply}\n${[author_name && isolated(author_name), formatDate(dayAt(created_at, setting))].filter(Boolean).join(', ')}`;
  return [
    [i18n.t('Your note'), [receipt.patient_note, receipt.photo_note].filter(Boolean).join('\n')],
    [i18n.t('Your answers'), answers.join('\n')],
    ...receipt.replies.map((reply): Fact => [i18n.t('From your clinic'), signed(reply)]),
    ...receipt.retakes.map(({ views, reason }): Fact => [
      i18n.t('Retake asked for'),
      [views.map(viewName).join(', '), reason].filter(Boolean).join('\n'),
    ]),
  ];
}

/** A patient's own copy, in their language. It is given nothing but the companion record, so it can show nothing else. */
export function patientRecord(
  record: CompanionRecord,
  setting: Setting,
  gallery: Gallery,
): Paper & { encounter_ids: string[] } {
  const { patient, visits, receipts } = record;
  const sets = sharedSetsOf(record);
  const trends = sharedTrends(record);
  const title = i18n.t('Your record');
  const flow = stack(
    letterhead(
      title,
      setting,
      i18n.t('Downloaded on {date}', { date: formatDate(dayAt(setting.now, setting)) }),
    ),
    text(patient.display_name, 'strong'),
    text(i18n.t('This holds the visits that your clinic has shared with you, and what you sent from home.')),
    sets.some(({ photos }) => photos.length > 0) &&
      text(i18n.t('The folders beside this file hold each photo at full size.')),
    ...trends.map(overTime),
    ...sets.map(({ id, date, title: kind, photos }) => {
      const receipt = receipts.find((sent) => sent.id === id);
      const message = visits.find((visit) => visit.id === id)?.release_message;
      const tiles = photos.map(({ photo, name, date: day }) => [
        { photo, title: name, caption: day === date ? '' : formatDate(day) },
      ]);
      const content = stack(
        facts(
          [[i18n.t('From your clinic'), message], ...(receipt ? receiptFacts(receipt, record, setting) : [])],
          LABEL_WIDTH,
        ),
        gallery.grid(tiles, 4)(),
        ...trends.flatMap(({ points }) => points.filter(({ visit }) => visit.id === id).map(scorePart)),
      );
      // A set of which the clinic has left nothing here gets no heading either.
      return (width: number) =>
        content(width).length > 0 ? stack(heading(`${kind}, ${formatDate(date)}`), content)(width) : [];
    }),
  );
  return { title, about: patient.display_name, body: { flow }, encounter_ids: sets.map(({ id }) => id) };
}

import {
  answersGiven,
  chartTrends,
  formatAnswer,
  questionnairesOf,
  countLine,
  densityLine,
  densityOf,
  DOCUMENTATION_NOTE,
  formatDate,
  invalid,
  isolated,
  replacedNotesOf,
  scoreAsText,
  slotName,
  sortedBy,
  visitsOf,
  type Chart,
  type Instrument,
  type Trend,
  type TrendPoint,
  type Visit,
  type VisitCloseUp,
} from '@dermomap/core';
import { signature, timeAt, type Setting } from './setting';

export interface VisitRequest {
  chart: Chart;
  instruments: Instrument[];
  encounterId: string;
  scores: boolean;
}

/** All that a visit's text and its PDF say, so that the two agree. */
export interface VisitNote {
  visit: Visit;
  title: string;
  signed: string;
  passages: { heading: string; text: string }[];
  closeUps: { closeUp: VisitCloseUp; number: number; name: string; detail: string }[];
  scores: { point: TrendPoint; trend: Trend }[];
}

function passagesOf(
  { chart, instruments, encounterId }: VisitRequest,
  setting: Pick<Setting, 'practice'>,
): VisitNote['passages'] {
  const encounters = chart.encounters.filter(({ id }) => id === encounterId);
  const addenda = sortedBy(
    chart.addenda.filter((row) => row.encounter_id === encounterId),
    (row) => row.created_at,
  );
  return [
    ...encounters.flatMap((encounter) => [
      { heading: 'Notes', text: encounter.notes },
      ...replacedNotesOf(encounter).map(({ text, author_name }) => ({
        heading: `Earlier notes${author_name ? ` by ${isolated(author_name)}` : ''}, since replaced`,
        text,
      })),
      { heading: "Patient's note", text: encounter.patient_note },
    ]),
    ...chart.check_ins
      .filter((row) => row.encounter_id === encounterId)
      .map(({ answers, photo_note }) => {
        const given = answersGiven(questionnairesOf(instruments, Object.keys(answers)), answers);
        const lines = given.map(
          ({ code, item, value }) => `${item.label} (${code}): ${formatAnswer(item, value)}`,
        );
        return { heading: 'Reported by the patient', text: [...lines, photo_note].join('\n') };
      }),
    ...sortedBy(chart.home_reviews, (row) => row.created_at)
      .filter(({ set_id, withdrawn }) => set_id === encounterId && !withdrawn)
      .map(({ author_name, created_at, text }) => ({
        heading: `Reply by ${isolated(author_name ?? 'the clinic')}, ${timeAt(created_at, setting)}`,
        text,
      })),
    ...addenda.map(({ author_name, created_at, in_error_id, text }) => ({
      heading: `Addendum by ${isolated(author_name)}, ${timeAt(created_at, setting)}${in_error_id ? ' (marks an entry as in error, which is left out here)' : ''}`,
      text,
    })),
  ].filter(({ text }) => text.trim() !== '');
}

export function visitNoteOf(request: VisitRequest, setting: Pick<Setting, 'practice'>): VisitNote {
  const { chart, instruments, encounterId } = request;
  const visit = visitsOf(chart).find(({ id }) => id === encounterId);
  if (!visit)
    throw invalid({
      field: 'id',
      message: 'This encounter is empty or was entered in error, so there is nothing to export.',
    });
  const closeUps = visit.close_ups.map((closeUp, index) => {
    const entry = densityOf(chart, closeUp.id);
    const detail = [
      `${slotName(closeUp)}${closeUp.global_photo_id ? '' : ', no pin'}`,
      closeUp.magnification && `${closeUp.magnification}×`,
      isolated(chart.close_ups.find(({ id }) => id === closeUp.id)?.device_note ?? ''),
      entry && densityLine(entry),
      entry?.count && entry.hairs_per_cm2 !== null && `counted: ${countLine(entry.count)}`,
    ];
    return {
      closeUp,
      number: index + 1,
      name: isolated(closeUp.site_label),
      detail: detail.filter(Boolean).join(' · '),
    };
  });
  const scores = (request.scores ? chartTrends(chart, instruments) : []).flatMap((trend) =>
    trend.points.filter((point) => point.visit.id === encounterId).map((point) => ({ point, trend })),
  );
  const title = `${visit.source === 'patient' ? 'Home photos' : 'Visit'} of ${formatDate(visit.date)}`;
  return {
    visit,
    title,
    signed: signature(visit, setting),
    passages: passagesOf(request, setting),
    closeUps,
    scores,
  };
}

/** To paste into another record system, under a patient whom it names so that a slip shows. */
export function visitAsText(request: VisitRequest, setting: Pick<Setting, 'practice'>): string {
  const { visit, title, signed, passages, closeUps, scores } = visitNoteOf(request, setting);
  const { display_name, birth_date, chart_no } = request.chart.patient;
  const photos = [...visit.photos, ...visit.extra_photos].map((photo) => {
    const pins = closeUps
      .filter(({ closeUp }) => closeUp.global_photo_id === photo.id)
      .map(({ name }) => name);
    return `- ${isolated(slotName(photo))}${pins.length > 0 ? ` (pins: ${pins.join(', ')})` : ''}`;
  });
  return [
    [
      title,
      `${isolated(display_name)}, born ${formatDate(birth_date)}, chart ${isolated(chart_no)}`,
      signed,
    ].join('\n'),
    ...passages.map(({ heading, text }) => `${heading}:\n${text.trim()}`),
    photos.length > 0 && ['Photos:', ...photos].join('\n'),
    closeUps.length > 0 &&
      ['Close-ups:', ...closeUps.map(({ name, detail }) => `- ${name}: ${detail}`)].join('\n'),
    ...scores.map(({ point, trend }) => scoreAsText(point, trend).replace(`\n${DOCUMENTATION_NOTE}`, '')),
    DOCUMENTATION_NOTE,
  ]
    .filter(Boolean)
    .join('\n\n')
    .replaceAll('\u00a0', ' ');
}

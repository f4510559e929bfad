import {
  chartTrends,
  densityOf,
  invalid,
  LIMITS,
  summaryCodes,
  visitsOf,
  type Chart,
  type Instrument,
  type Visit,
} from '@dermomap/core';
import type { PhotoChoices } from './pairs';
import type { Section } from './scoreParts';

export interface ReportRequest extends PhotoChoices {
  chart: Chart;
  instruments: Instrument[];
  /** By default, every signed visit. */
  encounter_ids?: string[];
  /** By default all; for a summary, those last scored. */
  codes?: string[];
  statement?: string;
}

export const TOO_MANY_VISITS = `A report can hold at most ${LIMITS.reportVisits} visits.`;
const nothingChosen = (): Error =>
  invalid({ field: 'encounter_ids', message: 'Choose at least one visit that has a score.' });

const isChosen = ({ encounter_ids }: ReportRequest, visit: Visit): boolean =>
  encounter_ids?.includes(visit.id) ?? visit.state === 'signed';

function sectionsOf(request: ReportRequest): Section[] {
  return chartTrends(request.chart, request.instruments)
    .filter(({ definition }) => request.codes?.includes(definition.code) ?? true)
    .map((trend) => ({ trend, chosen: trend.points.filter(({ visit }) => isChosen(request, visit)) }))
    .filter(({ chosen }) => chosen.length > 0);
}

/** One instrument, or LPPAI and FFASS together. */
export function chooseForSummary(request: ReportRequest): Section[] {
  const sections = sectionsOf(request);
  const offered = summaryCodes(sections.map(({ trend, chosen }) => ({ ...trend, points: chosen })));
  const [codes] = offered;
  if (!codes) throw nothingChosen();
  if (request.codes && codes.length < sections.length)
    throw invalid({
      field: 'instruments',
      message: 'A summary holds one instrument, or LPPAI and FFASS together.',
    });
  return sections.filter(({ trend }) => codes.includes(trend.definition.code));
}

/** The visits are those chosen that have a score or a density. */
export function chooseForReport(request: ReportRequest): { sections: Section[]; visits: Visit[] } {
  const sections = sectionsOf(request);
  const scored = new Set(sections.flatMap(({ chosen }) => chosen.map(({ visit }) => visit.id)));
  const counted = (visit: Visit): boolean => visit.close_ups.some(({ id }) => densityOf(request.chart, id));
  const visits = visitsOf(request.chart).filter(
    (visit) => scored.has(visit.id) || (isChosen(request, visit) && counted(visit)),
  );
  if (visits.length === 0) throw nothingChosen();
  if (visits.length > LIMITS.reportVisits)
    throw invalid({ field: 'encounter_ids', message: TOO_MANY_VISITS });
  return { sections, visits };
}

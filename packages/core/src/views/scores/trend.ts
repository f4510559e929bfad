import { findVersion, INSTRUMENT_CODES, versionsOf, type Definition } from '../../instruments';
import type { Chart, OutsideScore, ScoreEntry, Treatment } from '../../records';
import { sortedBy } from '../../values';
import { visitsOf, type Visit, type VisitScore } from '../visits';
import { baselineOf, canBeBaseline, clinicBaselines, outsideBaseline, type Baseline } from './baseline';

/** One score, with its visit and the version of the definition that it was made with. */
export interface TrendPoint {
  visit: Visit;
  score: VisitScore;
  definition: Definition;
}

export interface Trend {
  /** The version of the latest score. */
  definition: Definition;
  /** Oldest first, unfinished entries included. */
  points: TrendPoint[];
  /** Totals from before or elsewhere, oldest first. Patients see none. */
  outside: (OutsideScore & { definition: Definition })[];
  baseline: Baseline | undefined;
  /** Undefined for an outside score. */
  baselinePoint: TrendPoint | undefined;
}

export type TrendMark = 'signed' | 'draft' | 'home' | 'outside';

export function markOf(visit: Pick<Visit, 'source' | 'state'>): TrendMark {
  return visit.source === 'patient' ? 'home' : visit.state;
}

export const MARK_NAMES: Record<TrendMark, string> = {
  signed: 'Signed',
  draft: 'Draft',
  home: /* i18n */ 'Home set',
  outside: 'Outside score',
};

interface Sources {
  visits: readonly Visit[];
  definitions: readonly Definition[];
  outside?: readonly OutsideScore[];
}

/** Undefined when the instrument has neither a score nor an outside one. */
function trendOf(code: string, sources: Sources, baseline?: Baseline): Trend | undefined {
  const versionOf = (
    made: Pick<ScoreEntry, 'instrument_code' | 'instrument_version'>,
  ): Definition | undefined =>
    made.instrument_code === code
      ? findVersion(sources.definitions, code, made.instrument_version)
      : undefined;
  const points = sources.visits.flatMap((visit) =>
    visit.scores.flatMap((score) => {
      const definition = versionOf(score);
      return definition ? [{ visit, score, definition }] : [];
    }),
  );
  const outside = sortedBy(sources.outside ?? [], ({ date, created_at }) => date + created_at).flatMap(
    (score) => {
      const definition = versionOf(score);
      return definition ? [{ ...score, definition }] : [];
    },
  );
  const definition = (points.at(-1) ?? outside.at(-1))?.definition;
  const baselinePoint = points.find(({ score }) => score.id === baseline?.score_id);
  return definition && { definition, points, outside, baseline, baselinePoint };
}

/** A patient's trends as the clinic sees them, in the order that screens list instruments. */
export function chartTrends(chart: Chart, definitions: readonly Definition[]): Trend[] {
  const sources = { visits: visitsOf(chart), definitions, outside: chart.outside_scores };
  return INSTRUMENT_CODES.flatMap((code) => {
    const [definition] = versionsOf(definitions, code);
    return (definition && trendOf(code, sources, baselineOf(chart, sources.visits, definition))) ?? [];
  });
}

/** The trends of the visits that a patient has been given. */
export function sharedTrends({
  visits,
  definitions,
  baselines,
}: Omit<Sources, 'outside'> & { baselines: readonly Baseline[] }): Trend[] {
  return INSTRUMENT_CODES.flatMap((code) => {
    const baseline = baselines.find(({ instrument_code }) => instrument_code === code);
    return trendOf(code, { visits, definitions }, baseline) ?? [];
  });
}

/** Any entry as it was made, even one that does not count: replaced, entered in error, or not yet rated. */
export function pointOfEntry(
  chart: Chart,
  entry: ScoreEntry,
  definitions: readonly Definition[],
): TrendPoint | undefined {
  const visits = visitsOf({
    ...chart,
    encounters: chart.encounters.filter(({ id }) => id === entry.encounter_id),
    score_entries: [{ ...entry, superseded: false, rated: true }],
    addenda: chart.addenda.filter(({ in_error_id: id }) => id !== entry.id && id !== entry.encounter_id),
  });
  return trendOf(entry.instrument_code, { visits, definitions })?.points[0];
}

export interface Counterpart extends TrendPoint {
  name: 'Baseline' | 'Earliest clinic photos';
}

/**
 * The score to set beside a visit's: the baseline or, since an outside one has no photos, the clinic's earliest that
 * has some. There is none for that visit itself, or before it.
 */
export function counterpartOf(
  { visit }: { visit: Pick<Visit, 'id' | 'date'> },
  { baseline, baselinePoint, points }: Trend,
): Counterpart | undefined {
  const outside = baseline?.kind === 'outside';
  const point = outside
    ? points.find(
        (each) => canBeBaseline(each.visit, each.score, each.definition) && each.score.evidence.length > 0,
      )
    : baselinePoint;
  if (!point || point.visit.id === visit.id || visit.date < point.visit.date) return undefined;
  return { ...point, name: outside ? 'Earliest clinic photos' : 'Baseline' };
}

/** The latest score that has something to plot, or else the latest unfinished one. */
export function latestPoint({ points }: Trend): TrendPoint | undefined {
  return points.filter(({ score }) => score.result !== null).at(-1) ?? points.at(-1);
}

/** The last score, the clinic's or from outside, up to the day that a treatment started. */
export function lastScoreBefore(
  trend: Trend,
  { start_date }: Pick<Treatment, 'start_date'>,
): Baseline | undefined {
  const visits = trend.points.map(({ visit }) => visit);
  const all = [...trend.outside.map(outsideBaseline), ...clinicBaselines(visits, trend.definition)];
  return sortedBy(all, ({ date }) => date)
    .filter(({ date }) => date <= start_date)
    .at(-1);
}

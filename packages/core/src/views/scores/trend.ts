import { sortedBy } from '../../values/lists';
import type { Chart } from '../../records/ledger/rows';
import type { ScoreEntry } from '../../records/score/schema';
import { baselineOf, type Baseline } from './baseline';
import { visitsOf, type Visit } from '../visits/visits';
import type { VisitScore } from '../visits/scores';
import { itemsOfGroup, rangeOf, subtotalOf, withUnit } from '../../instruments/breakdown';
import { findVersion, type Definition } from '../../instruments/definitions/schema';
import { BUILT_IN_DEFINITIONS } from '../../instruments/definitions';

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
  baseline: Baseline | undefined;
  /** Undefined for an outside score. */
  baselinePoint: TrendPoint | undefined;
}

export type TrendMark = 'signed' | 'draft' | 'home' | 'outside';

export interface SeriesValue {
  /** Null for an outside score. */
  score_id: string | null;
  date: string;
  value: number;
  mark: TrendMark;
  /** Whether a line may join it to the value before. */
  joined: boolean;
}

export interface Series {
  id: string;
  label: string;
  values: SeriesValue[];
}

/** One way to chart a trend. Its axis is the full range of what it shows. */
export interface TrendView {
  id: 'total' | 'groups' | 'items';
  label: string;
  unit: string;
  min: number;
  max: number;
  /** Null where values are shown as entered. */
  decimals: number | null;
  series: Series[];
}

export function formatValue({ decimals, unit }: TrendView, value: number): string {
  return withUnit(decimals === null ? value : value.toFixed(decimals), unit);
}

export function markOf(visit: Pick<Visit, 'source' | 'state'>): TrendMark {
  return visit.source === 'patient' ? 'home' : visit.state;
}

export const MARK_NAMES: Record<TrendMark, string> = {
  signed: 'Signed',
  draft: 'Draft',
  home: 'Home set',
  outside: 'Outside score',
};

/** Undefined when the instrument has neither a score nor an outside baseline. */
export function trendOf(
  code: string,
  visits: readonly Visit[],
  baseline: Baseline | undefined,
  definitions: readonly Definition[],
): Trend | undefined {
  const points = visits.flatMap((visit) =>
    visit.scores.flatMap((score) => {
      const definition =
        score.instrument_code === code && findVersion(definitions, code, score.instrument_version);
      return definition ? [{ visit, score, definition }] : [];
    }),
  );
  const definition =
    points.at(-1)?.definition ?? (baseline && findVersion(definitions, code, baseline.instrument_version));
  if (!definition) return undefined;
  const baselinePoint = points.find(({ score }) => score.id === baseline?.score_id);
  return { definition, points, baseline, baselinePoint };
}

/** A trend for each instrument that has one, in the order that screens list them. */
export function trendsOf(
  visits: readonly Visit[],
  definitions: readonly Definition[],
  baselineFor: (definition: Definition) => Baseline | undefined,
): Trend[] {
  return BUILT_IN_DEFINITIONS.flatMap(
    (builtIn) => trendOf(builtIn.code, visits, baselineFor(builtIn), definitions) ?? [],
  );
}

/** A patient's trends as the clinic sees them. */
export function chartTrends(chart: Chart, definitions: readonly Definition[]): Trend[] {
  const visits = visitsOf(chart);
  return trendsOf(visits, definitions, (definition) => baselineOf(visits, chart.baselines, definition));
}

/** Any entry as it was made, even one that no longer counts because it was replaced or entered in error. */
export function pointOfEntry(
  chart: Chart,
  entry: ScoreEntry,
  definitions: readonly Definition[],
): TrendPoint | undefined {
  const visits = visitsOf({
    ...chart,
    encounters: chart.encounters.filter(({ id }) => id === entry.encounter_id),
    score_entries: [{ ...entry, superseded: false }],
    addenda: chart.addenda.filter(({ in_error_id: id }) => id !== entry.id && id !== entry.encounter_id),
  });
  return trendOf(entry.instrument_code, visits, undefined, definitions)?.points[0];
}

/** The score to set beside this one: the baseline's, unless this is the baseline. */
export function counterpartOf(
  { score }: TrendPoint,
  { baselinePoint }: Pick<Trend, 'baselinePoint'>,
): TrendPoint | undefined {
  return baselinePoint?.score.id === score.id ? undefined : baselinePoint;
}

/** The latest score that has something to plot, or else the latest unfinished one. */
export function latestPoint({ points }: Trend): TrendPoint | undefined {
  return points.filter(({ score }) => score.result !== null).at(-1) ?? points.at(-1);
}

type Versioned = Omit<SeriesValue, 'joined'> & { version: string };

function valuesOf(trend: Trend, read: (point: TrendPoint) => number | null | undefined): Versioned[] {
  return trend.points.flatMap((point) => {
    const { visit, score, definition } = point;
    const value = read(point);
    if (value == null) return [];
    return { score_id: score.id, date: visit.date, value, mark: markOf(visit), version: definition.version };
  });
}

function joinedWithinVersions(values: Versioned[]): SeriesValue[] {
  return values.map(({ version, ...value }, index) => ({
    ...value,
    joined: values[index - 1]?.version === version,
  }));
}

function totalView(trend: Trend, versions: Definition[]): TrendView {
  const { baseline, definition } = trend;
  const outside: Versioned[] = [];
  if (baseline?.kind === 'outside' && baseline.result !== null) {
    const { date, result: value, instrument_version: version } = baseline;
    outside.push({ score_id: null, date, value, mark: 'outside', version });
  }
  const values = sortedBy([...outside, ...valuesOf(trend, ({ score }) => score.result)], ({ date }) => date);
  return {
    id: 'total',
    label: 'Total',
    unit: '',
    min: Math.min(...versions.map((version) => version.range_min)),
    max: Math.max(...values.map(({ value }) => value), ...versions.map((version) => version.range_max)),
    decimals: definition.decimals,
    series: [{ id: 'total', label: definition.name, values: joinedWithinVersions(values) }],
  };
}

function groupsView(trend: Trend, versions: Definition[]): TrendView {
  const { groups, decimals } = trend.definition;
  const tops = versions.flatMap((version) =>
    groups.map(({ id }) => rangeOf(itemsOfGroup(version, id), decimals).max),
  );
  const series = groups.map(({ id, label }) => {
    const values = valuesOf(trend, ({ definition, score }) => subtotalOf(definition, id, score.inputs));
    return { id, label, values: joinedWithinVersions(values) };
  });
  return { id: 'groups', label: 'Sub-scores', unit: '', min: 0, max: Math.max(...tops), decimals, series };
}

/** Inputs mean the same in every version, so their lines run through a change of version. */
function itemsView(trend: Trend): TrendView | undefined {
  const items = trend.definition.items.filter((item) => item.kind !== 'choice');
  const [first] = items;
  if (!first) return undefined;
  const series = items.map(({ id, label }) => ({
    id,
    label,
    values: valuesOf(trend, ({ score }) => score.inputs[id]).map(({ version, ...value }, index) => ({
      ...value,
      joined: index > 0,
    })),
  }));
  const label = first.unit === 'cm' ? 'Centimetres' : 'Each view';
  return { id: 'items', label, unit: first.unit, min: first.min, max: first.max, decimals: null, series };
}

/** The total first, where there is one; then sub-scores and raw inputs, where the definition has them. */
export function viewsOf(trend: Trend): TrendView[] {
  const { definition } = trend;
  const versions = [...new Set([definition, ...trend.points.map((point) => point.definition)])];
  return [
    definition.has_total ? totalView(trend, versions) : undefined,
    definition.has_total && definition.groups.length > 1 ? groupsView(trend, versions) : undefined,
    itemsView(trend),
  ].filter((view) => view !== undefined);
}

import { sortedBy, type AngleCode } from '../../values';
import { itemsOfGroup, rangeOf, subtotalOf, withUnit, type Definition, type Item } from '../../instruments';
import { markOf, type Trend, type TrendMark, type TrendPoint } from './trend';

export interface SeriesValue {
  /** The score's id, or the outside score's. */
  id: string;
  date: string;
  value: number;
  mark: TrendMark;
  /** Whether a line may join it to the value before. */
  joined: boolean;
}

export interface Series {
  id: string;
  label: string;
  /** For patients, where the label will not do. */
  everyday?: string;
  /** A word to write at the line's end. */
  tag?: string;
  values: SeriesValue[];
}

/** One way to chart a trend. Its axis is the full range of what it shows, except for centimetres. */
export interface TrendView {
  id: 'total' | 'groups' | 'items' | 'grades';
  label: string;
  unit: string;
  min: number;
  max: number;
  /** The values that the axis marks. */
  ticks: number[];
  /** Null where values are shown as entered. */
  decimals: number | null;
  /** What a grade's values are called. */
  names?: Record<number, string>;
  series: Series[];
}

export function formatValue({ decimals, unit, names }: TrendView, value: number): string {
  return names?.[value] ?? withUnit(decimals === null ? value : value.toFixed(decimals), unit);
}

const TAGS: Partial<Record<AngleCode, string>> = {
  frontal: /* i18n */ 'Front',
  left: /* i18n */ 'Left',
  right: /* i18n */ 'Right',
};

type Versioned = Omit<SeriesValue, 'joined'> & { version: string };
type Axis = Pick<TrendView, 'min' | 'max' | 'ticks'>;

function valuesOf(trend: Trend, read: (point: TrendPoint) => number | null | undefined): Versioned[] {
  return trend.points.flatMap((point) => {
    const { visit, score, definition } = point;
    const value = read(point);
    if (value == null) return [];
    return { id: score.id, date: visit.date, value, mark: markOf(visit), version: definition.version };
  });
}

function joinedWithinVersions(values: Versioned[]): SeriesValue[] {
  return values.map(({ version, ...value }, index) => ({
    ...value,
    joined: values[index - 1]?.version === version,
  }));
}

/** Inputs mean the same in every version, so their lines run through a change of version. */
function seriesOf(trend: Trend, { id, label, everyday }: Item): Series {
  const values = valuesOf(trend, ({ score }) => score.inputs[id]);
  return {
    id,
    label,
    everyday,
    values: values.map(({ version, ...value }, index) => ({ ...value, joined: index > 0 })),
  };
}

function wholeRange(min: number, max: number): Axis {
  return { min, max, ticks: [min, (min + max) / 2, max] };
}

/** A hairline moves by millimetres, which a range of 30 cm would hide. So this axis closes in on the values. */
function closeRange(series: Series[]): Axis {
  const values = series.flatMap((line) => line.values.map(({ value }) => value));
  const [low, high] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const step = [0.5, 1, 2].find((size) => (high - low) / size <= 4) ?? 5;
  const min = Math.max(0, step * (Math.ceil(low / step) - 1));
  const steps = Math.max(2, Math.floor((high - min) / step) + 1);
  return {
    min,
    max: min + steps * step,
    ticks: Array.from({ length: steps + 1 }, (_, index) => min + index * step),
  };
}

function totalView(trend: Trend, versions: Definition[]): TrendView {
  const { name, decimals } = trend.definition;
  const outside = trend.outside.map(({ id, date, result, definition }): Versioned => ({
    id,
    date,
    value: result,
    mark: 'outside',
    version: definition.version,
  }));
  const values = sortedBy([...outside, ...valuesOf(trend, ({ score }) => score.result)], ({ date }) => date);
  const axis = wholeRange(
    Math.min(...versions.map((version) => version.range_min)),
    Math.max(...versions.map((version) => version.range_max)),
  );
  const series = [{ id: 'total', label: name, values: joinedWithinVersions(values) }];
  return { id: 'total', label: 'Total', unit: '', ...axis, decimals, series };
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
  return {
    id: 'groups',
    label: 'Sub-scores',
    unit: '',
    ...wholeRange(0, Math.max(...tops)),
    decimals,
    series,
  };
}

function itemsView(trend: Trend): TrendView | undefined {
  const items = trend.definition.items.filter((item) => item.kind !== 'choice');
  const [first] = items;
  if (!first) return undefined;
  const measured = first.kind === 'measurement';
  const series = items.map((item) => ({
    ...seriesOf(trend, item),
    ...(measured && item.angle && { tag: TAGS[item.angle] }),
  }));
  const axis = measured ? closeRange(series) : wholeRange(first.min, first.max);
  return {
    id: 'items',
    label: measured ? 'Centimetres' : 'Each view',
    unit: first.unit,
    ...axis,
    decimals: null,
    series,
  };
}

const MOST_TICKS = 6;

function gradesView(trend: Trend): TrendView | undefined {
  const { items, range_min: min, range_max: max } = trend.definition;
  const [first] = items;
  if (first?.kind !== 'choice') return undefined;
  const series = items.map((item) => seriesOf(trend, item));
  const grades = first.options.map(({ value }) => value);
  const given = series.flatMap((line) => line.values.map(({ value }) => value));
  // A long scale has room for the grades that were given, and for its ends where they are clear of those.
  const ticks = grades.filter(
    (grade) =>
      grades.length <= MOST_TICKS ||
      given.includes(grade) ||
      ([min, max].includes(grade) && given.every((value) => Math.abs(value - grade) > 1)),
  );
  const names = Object.fromEntries(first.options.map(({ value, label }) => [value, label]));
  return { id: 'grades', label: 'Grade', unit: '', min, max, ticks, decimals: null, names, series };
}

/** The total first, where there is one; then sub-scores and raw inputs, where the definition has them. */
export function viewsOf(trend: Trend): TrendView[] {
  const { definition, points, outside } = trend;
  const versions = [...new Set([definition, ...[...points, ...outside].map((made) => made.definition)])];
  const views = definition.has_total
    ? [
        totalView(trend, versions),
        definition.groups.length > 1 ? groupsView(trend, versions) : undefined,
        itemsView(trend),
      ]
    : [itemsView(trend), gradesView(trend)];
  return views.filter((view) => view !== undefined);
}

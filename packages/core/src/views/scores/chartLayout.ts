import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import type { Treatment } from '../../records';
import { calendarDateOf, DAY_MS, formatDate, sortedBy } from '../../values';
import type { Series, SeriesValue, TrendView } from './series';

const TICK_WIDTH = 68;
/** Keeps the first and last dots clear of the plot's ends. */
const INSET = 14;
const TAG = { width: 48, height: 13 };
const LEAST_BAND = 6;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200, 6000, 12_000];
/** A label or a treatment widens the axis by at most this many days, or by the scores' own span if that is more. */
const REACH = 366;

export interface ChartFrame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartDot extends SeriesValue {
  x: number;
  y: number;
}

export interface ChartBand {
  treatment: Treatment;
  x: number;
  width: number;
}

export interface ChartLayout {
  xOf(date: string): number;
  /** Whether a date is on the axis. One far from every score is left off, so that it cannot flatten the chart. */
  shows(date: string): boolean;
  dateTicks: { x: number; label: string }[];
  valueTicks: { y: number; label: string }[];
  /** `tag` is where the series' name starts, on its middle line. */
  lines: { series: Series; path: string; dots: ChartDot[]; tag?: { x: number; y: number; text: string } }[];
  /** The treatments that touch the axis, cut to it, in order of their start. Each takes a row under it. */
  bands: ChartBand[];
}

/** Calendar dates are read as UTC, so that a clock change moves no dot. */
const dayOf = (date: string): number => Date.parse(date) / DAY_MS;

function dateTicks(first: string, last: string, room: number): { date: string; label: string }[] {
  const days = dayOf(last) - dayOf(first);
  if (days === 0) return [{ date: first, label: formatDate(first) }];
  const most = Math.max(2, Math.floor(room / TICK_WIDTH));
  const [start, end] = [parseISO(first), parseISO(last)];
  const walk = (at: (index: number) => Date, pattern: string): { date: string; label: string }[] => {
    const dates: string[] = [];
    for (let index = 0; at(index) <= end; index++)
      if (at(index) >= start) dates.push(calendarDateOf(at(index)));
    return dates.map((date) => ({ date, label: formatDate(date, pattern) }));
  };
  if (days < 70) return walk((index) => addDays(start, index * Math.ceil(days / (most - 1))), 'd MMM');
  const step = MONTH_STEPS.find((months) => days / 30.5 / months <= most) ?? 60_000;
  return walk((index) => addMonths(startOfYear(start), index * step), step < 12 ? 'MMM yyyy' : 'yyyy');
}

function timeAxis(view: TrendView, marked: readonly string[]): [first: string, last: string] {
  const scored = view.series.flatMap(({ values }) => values.map(({ date }) => date)).sort();
  const [from = marked[0] ?? '', to = from] = [scored[0], scored.at(-1)];
  const reach = Math.max(REACH, dayOf(to) - dayOf(from));
  const near = marked.filter(
    (date) => dayOf(date) >= dayOf(from) - reach && dayOf(date) <= dayOf(to) + reach,
  );
  const all = [from, to, ...near].sort();
  return [all[0] ?? from, all.at(-1) ?? to];
}

/** Puts each line's name level with its last value, and moves names apart where they would touch. */
function withTags(lines: ChartLayout['lines'], x: number): ChartLayout['lines'] {
  const ends = lines.flatMap((line) => line.dots.slice(-1).map(({ y }) => ({ line, y })));
  let floor = Infinity;
  const heights = new Map(
    sortedBy(ends, ({ y }) => -y).map(({ line, y }) => [line, (floor = Math.min(y, floor - TAG.height))]),
  );
  return lines.map((line) => {
    const [text, y] = [line.series.tag, heights.get(line)];
    return text && y !== undefined ? { ...line, tag: { x, y, text } } : line;
  });
}

/** Places a view on a true time axis. `otherDates` are marks, such as labels, that should also fit. */
export function layOutChart(
  view: TrendView,
  otherDates: readonly string[],
  frame: ChartFrame,
  treatments: readonly Treatment[] = [],
): ChartLayout {
  const [first, last] = timeAxis(view, [...otherDates, ...treatments.map(({ start_date }) => start_date)]);
  const right = frame.right - (view.series.some(({ tag }) => tag) ? TAG.width : 0);
  const room = right - frame.left - 2 * INSET;
  const days = dayOf(last) - dayOf(first);
  const xOf = (date: string): number =>
    frame.left + INSET + room * (days > 0 ? (dayOf(date) - dayOf(first)) / days : 0.5);
  const yOf = (value: number): number =>
    frame.bottom - ((value - view.min) / (view.max - view.min)) * (frame.bottom - frame.top);
  const lines = view.series.map((series) => {
    const dots = series.values.map((value) => ({ ...value, x: xOf(value.date), y: yOf(value.value) }));
    const path = dots
      .map(({ x, y, joined }) => `${joined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
    return { series, dots, path };
  });
  const bands = sortedBy(treatments, ({ start_date }) => start_date).flatMap((treatment) => {
    const { start_date: start, end_date: end } = treatment;
    if (start > last || (end !== null && end < first)) return [];
    const x = start < first ? frame.left : xOf(start);
    return { treatment, x, width: Math.max(LEAST_BAND, (end === null || end > last ? right : xOf(end)) - x) };
  });

  return {
    xOf,
    shows: (date) => date >= first && date <= last,
    dateTicks: first ? dateTicks(first, last, room).map(({ date, label }) => ({ x: xOf(date), label })) : [],
    valueTicks: view.ticks.map((value) => ({
      y: yOf(value),
      label: view.names?.[value] ?? `${Number(value.toFixed(2))}`,
    })),
    lines: withTags(lines, right - 2),
    bands,
  };
}

/** The score nearest to a tap. Time counts for more than height, so a tap anywhere above a dot finds it. */
export function nearestScoreId({ lines }: ChartLayout, x: number, y: number): string | undefined {
  const dots = lines.flatMap((line) => line.dots).filter(({ mark }) => mark !== 'outside');
  return sortedBy(dots, (dot) => Math.hypot(dot.x - x, (dot.y - y) / 8))[0]?.id;
}

/** An SVG path: a circle for a clinic score, a square for a home set and a diamond for an outside score. */
export function markerPath({ mark, x, y }: Pick<ChartDot, 'mark' | 'x' | 'y'>, r: number): string {
  if (mark === 'home') return `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`;
  const reach = r * 1.35;
  if (mark === 'outside') return `M${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}L${x - reach} ${y}z`;
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

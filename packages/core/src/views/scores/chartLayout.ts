import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import { calendarDateOf, DAY_MS, formatDate } from '../../values/dates';
import type { Series, SeriesValue, TrendView } from './trend';

const TICK_WIDTH = 68;
/** Keeps the first and last dots clear of the plot's ends. */
const INSET = 14;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];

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

export interface ChartLayout {
  xOf(date: string): number;
  dateTicks: { x: number; label: string }[];
  valueTicks: { y: number; label: string }[];
  lines: { series: Series; path: string; dots: ChartDot[] }[];
}

/** Calendar dates are read as UTC, so that a clock change moves no dot. */
const dayOf = (date: string): number => Date.parse(date) / DAY_MS;

function dateTicks(first: string, last: string, room: number): { date: string; label: string }[] {
  const days = dayOf(last) - dayOf(first);
  if (days === 0) return [{ date: first, label: formatDate(first) }];
  const most = Math.max(2, Math.floor(room / TICK_WIDTH));
  const walk = (at: (index: number) => Date, pattern: string): { date: string; label: string }[] => {
    const dates: string[] = [];
    for (let index = 0; calendarDateOf(at(index)) <= last; index++) dates.push(calendarDateOf(at(index)));
    return dates.filter((date) => date >= first).map((date) => ({ date, label: formatDate(date, pattern) }));
  };
  const start = parseISO(first);
  if (days < 70) return walk((index) => addDays(start, index * Math.ceil(days / (most - 1))), 'd MMM');
  const step = MONTH_STEPS.find((months) => days / 30.5 / months <= most) ?? 1200;
  return walk((index) => addMonths(startOfYear(start), index * step), step < 12 ? 'MMM yyyy' : 'yyyy');
}

/** Places a view on a true time axis and its full range. `otherDates` are the marks that must also fit. */
export function layOutChart(view: TrendView, otherDates: readonly string[], frame: ChartFrame): ChartLayout {
  const dates = [
    ...view.series.flatMap(({ values }) => values.map(({ date }) => date)),
    ...otherDates,
  ].sort();
  const [first = '', last = first] = [dates[0], dates.at(-1)];
  const room = frame.right - frame.left - 2 * INSET;
  const days = dayOf(last) - dayOf(first);
  const xOf = (date: string): number =>
    frame.left + INSET + room * (days > 0 ? (dayOf(date) - dayOf(first)) / days : 0.5);
  const yOf = (value: number): number =>
    frame.bottom - ((value - view.min) / (view.max - view.min)) * (frame.bottom - frame.top);

  return {
    xOf,
    dateTicks: first ? dateTicks(first, last, room).map(({ date, label }) => ({ x: xOf(date), label })) : [],
    valueTicks: [view.min, (view.min + view.max) / 2, view.max].map((value) => ({
      y: yOf(value),
      label: `${Number(value.toFixed(2))}`,
    })),
    lines: view.series.map((series) => {
      const dots = series.values.map((value) => ({ ...value, x: xOf(value.date), y: yOf(value.value) }));
      const path = dots
        .map(({ x, y, joined }) => `${joined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('');
      return { series, dots, path };
    }),
  };
}

/** The score nearest to a tap. Time counts for more than height, so a tap anywhere above a dot finds it. */
export function nearestScoreId({ lines }: ChartLayout, x: number, y: number): string | undefined {
  const distance = (dot: ChartDot): number => Math.hypot(dot.x - x, (dot.y - y) / 8);
  const dots = lines.flatMap((line) => line.dots).filter((dot) => dot.score_id !== null);
  return dots.sort((a, b) => distance(a) - distance(b))[0]?.score_id ?? undefined;
}

/** An SVG path: a circle for a clinic score, a square for a home set and a diamond for an outside score. */
export function markerPath({ mark, x, y }: Pick<ChartDot, 'mark' | 'x' | 'y'>, r: number): string {
  if (mark === 'home') return `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`;
  const reach = r * 1.35;
  if (mark === 'outside') return `M${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}L${x - reach} ${y}z`;
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

import {
  factLine,
  formatDate,
  isolated,
  signingTimes,
  type Patient,
  type Practice,
  type Visit,
} from '@dermomap/core';
import { beside, gap, stack, text, type Fact, type Part } from '../pdf/layout';

/** Where, by whom and when a document is made. */
export interface Setting {
  practice: Pick<Practice, 'name' | 'phone' | 'paper' | 'time_zone'>;
  author: string;
  now: string;
  language: string;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

function onClock(
  instant: string,
  { practice: { time_zone: timeZone } }: Pick<Setting, 'practice'>,
): Record<string, string> {
  const digits = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  } as const;
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...digits, hourCycle: 'h23', timeZone, timeZoneName: 'short' });
  clocks.set(timeZone, clock);
  return Object.fromEntries(clock.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]));
}

/** The calendar date in the practice's time zone. */
export function dayAt(instant: string, setting: Pick<Setting, 'practice'>): string {
  const { year = '', month, day } = onClock(instant, setting);
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** "6 Jan 2027, 14:05 EST". */
export function timeAt(instant: string, setting: Pick<Setting, 'practice'>): string {
  const { hour, minute, timeZoneName } = onClock(instant, setting);
  return `${formatDate(dayAt(instant, setting))}, ${hour}:${minute} ${timeZoneName}`;
}

export function signature(visit: Visit, setting: Pick<Setting, 'practice'>): string {
  const times = signingTimes(visit, (instant) => dayAt(instant, setting));
  if (!times) return 'Not signed: this is a draft';
  const received = times.received ? ` (received ${timeAt(times.received, setting)})` : '';
  return `Signed by ${isolated(visit.signed_by_name ?? '')}, ${timeAt(times.signed, setting)}${received}`;
}

export function letterhead(title: string, { practice }: Setting, aside: string): Part {
  const name = text([practice.name, practice.phone].filter(Boolean).map(isolated).join(' · '), 'overline');
  return stack(
    beside([
      [0.55, stack(name, text(title, 'title'))],
      [0.45, text(aside, 'small', 'right')],
    ]),
    gap(5),
  );
}

export const preparedBy = (setting: Setting): string =>
  `${setting.author ? `Prepared by ${isolated(setting.author)}` : 'Exported'}\n${timeAt(setting.now, setting)}`;

export function patientFacts({ display_name, birth_date, chart_no }: Patient): Fact[] {
  return [
    ['Patient', display_name],
    ['Date of birth', formatDate(birth_date)],
    ['Chart number', chart_no],
  ];
}

export function whose({ display_name, birth_date, chart_no }: Patient): string {
  return `${isolated(display_name)} · ${factLine([`born ${formatDate(birth_date)}`, `chart ${isolated(chart_no)}`])}`;
}

import { DAY_MS, type ImportChoices, type ImportPreview } from '@dermomap/core';

type Order = NonNullable<ImportChoices['date_order']>;

/** `first` and `second` are the day and the month, in `order` if the text itself shows which is which. */
interface DateParts {
  year: string;
  first: number;
  second: number;
  order?: Order;
}

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

/** A time of day says nothing of a birthday. With a zone it could mean another day, so only midnight is taken. */
const TIME =
  /[T,\s]+(\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s?[ap]\.?m\.?)?|00:00(:00(\.0+)?)?\s?(Z|UTC|[+-]\d\d:?\d\d))$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;

const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

export function partsOfDate(typed: string): DateParts | undefined {
  if (typed.length > 60) return undefined;
  const text = typed.normalize('NFKC').replace(TIME, '').replace(WEEKDAY, '').toLowerCase();
  const packed = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text)?.slice(1);
  const words =
    packed ??
    text
      .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
      .split(/[\s,./\p{Pd}]+/u)
      .filter(Boolean);
  if (words.length !== 3) return undefined;
  const yearFirst = /^\d{4}$/.test(words[0] ?? '');
  const [a = '', b = '', year = ''] = yearFirst ? [...words.slice(1), words[0]] : words;
  const [first = 0, second = 0] = [a, b].map((word) =>
    /^\d\d?$/.test(word) ? Number(word) : monthNamed(word),
  );
  if (!first || !second || !/^(\d\d){1,2}$/.test(year) || (monthNamed(a) && monthNamed(b))) return undefined;
  const order = monthNamed(b) ? 'day_first' : yearFirst || monthNamed(a) ? 'month_first' : undefined;
  return { year, first, second, order };
}

export interface BirthDates {
  questions: ImportPreview['questions'];
  /** A date as YYYY-MM-DD, which may still be no real day; or why the text gives none. */
  read(typed: string): { date: string; problem?: undefined } | { date?: undefined; problem: string };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const EXCEL_DAY = /^\d{5}(\.\d+)?$/;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

/** Excel's dates that have lost their format. 10580 could also be 1.05.80, so some row must rule that out. */
function holdsExcelDays(column: readonly string[]): boolean {
  const noPackedDate = (typed: string): boolean => EXCEL_DAY.test(typed) && Number(typed.slice(1, 3)) > 31;
  return column.some(noPackedDate) && !column.some((typed) => /^\d{6}$/.test(typed));
}

/** Settles day and month for a whole column: by its own rows if they agree, or else by the user's answer. */
export function birthDatesOf(column: readonly string[], choices: ImportChoices, today: string): BirthDates {
  const parts = column.flatMap((typed) => partsOfDate(typed) ?? []);
  const open = parts.filter(({ order, first, second }) => !order && first !== second);
  const dayFirst = open.some(({ first, second }) => first > 12 && first <= 31 && second <= 12);
  const monthFirst = open.some(({ first, second }) => second > 12 && second <= 31 && first <= 12);
  const settled = dayFirst === monthFirst ? undefined : dayFirst ? 'day_first' : 'month_first';
  const excelDays = holdsExcelDays(column);
  const columnOrder = choices.date_order ?? settled;

  return {
    questions: [
      ...(open.length > 0 && !settled ? (['date_order'] as const) : []),
      ...(parts.some(({ year }) => year.length === 2) ? (['century'] as const) : []),
    ],
    read(typed) {
      if (typed === '') return { problem: 'Date of birth is missing.' };
      if (excelDays && EXCEL_DAY.test(typed))
        return { date: new Date(EXCEL_DAY_ZERO + parseInt(typed) * DAY_MS).toISOString().slice(0, 10) };
      const quoted = `Date of birth "${typed.slice(0, 40)}"`;
      const found = partsOfDate(typed);
      if (!found) return { problem: `${quoted} is not a date. Write it as 1980-05-17.` };
      const { year, first, second, order = first === second ? 'day_first' : columnOrder } = found;
      if (!order) {
        const why = dayFirst ? 'is in a column that has both orders' : 'can be read two ways';
        return { problem: `${quoted} ${why}. Say whether the day or the month comes first.` };
      }
      const [month, day] = order === 'day_first' ? [second, first] : [first, second];
      const dated = (century: string): string => `${century}${year}-${twoDigits(month)}-${twoDigits(day)}`;
      if (year.length === 4) return { date: dated('') };
      if (!choices.century)
        return { problem: `${quoted} has a year of two digits. Say which century it is in.` };
      return { date: choices.century === 'latest' && dated('20') <= today ? dated('20') : dated('19') };
    },
  };
}

import {
  foldText,
  isolated,
  patientInput,
  type ImportColumns,
  type ImportField,
  type ImportRow,
  type Sex,
} from '@dermomap/core';
import type { BirthDates } from './birthDates';

const SEXES: Record<Sex, string[]> = {
  female: ['f', 'female', 'woman'],
  male: ['m', 'male', 'man'],
  other: ['o', 'x', 'other', 'non binary', 'nonbinary', 'intersex'],
  unknown: [
    '',
    'u',
    'unk',
    'unknown',
    'not known',
    'not stated',
    'not specified',
    'unspecified',
    'na',
    'none',
  ],
};
const SEX_BY_WORD = new Map(
  Object.entries(SEXES).flatMap(([sex, words]) => words.map((word) => [word, sex] as const)),
);

/** What other programs write for nothing. Names are not checked for these: Null is a surname. */
const NOTHING = /^(null|nan|#?n\/a|-+)$/i;

/** A cell's text, without the guards that exports put round it to keep a spreadsheet from changing it. */
export function cellOf(cells: readonly string[], columns: ImportColumns, field: ImportField): string {
  const text = (cells[columns[field] ?? -1] ?? '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+@\d-])/, '');
  return NOTHING.test(text) && !field.endsWith('name') ? '' : text;
}

/** Beside one part of a name, a column called "Name" holds either the other part or the whole. */
function nameOf(whole: string, first: string, last: string): string {
  if (first && last) return `${first} ${last}`;
  const isWhole = ` ${foldText(whole)} `.includes(` ${foldText(first || last)} `) && /[\s,]/.test(whole);
  return isWhole ? whole : [first, whole, last].filter(Boolean).join(' ');
}

/** Why no row can be read yet, if a column that is needed has not been found. */
export function missingColumns({
  name,
  first_name,
  last_name,
  chart_no,
  birth_date,
}: ImportColumns): string | undefined {
  const missing = [
    name === undefined && first_name === undefined && last_name === undefined && 'name',
    name === undefined && first_name !== undefined && last_name === undefined && 'last name',
    name === undefined && first_name === undefined && last_name !== undefined && 'first name',
    chart_no === undefined && 'chart number',
    birth_date === undefined && 'date of birth',
  ].filter((field) => field !== false);
  if (missing.length === 0) return undefined;
  return `Say which column holds the ${new Intl.ListFormat('en').format(missing)}.`;
}

/** One patient, held to the same rules as the patient form. */
export function readRow(
  cells: readonly string[],
  columns: ImportColumns,
  dates: BirthDates,
  today: string,
): Omit<ImportRow, 'row'> {
  const cell = (field: ImportField): string => cellOf(cells, columns, field);
  const { shape } = patientInput;
  const typedName = nameOf(cell('name'), cell('first_name'), cell('last_name'));
  const name = shape.display_name.safeParse(typedName);
  const chartNo = shape.chart_no.safeParse(cell('chart_no'));
  const { date, problem: unread } = dates.read(cell('birth_date'));
  const real = date !== undefined && shape.birth_date.safeParse(date).success;
  const born = real && date <= today ? date : null;
  const sex = SEX_BY_WORD.get(foldText(cell('sex'))) ?? null;
  const problems = [
    name.error?.issues[0]?.message,
    chartNo.error?.issues[0]?.message,
    /^\d([.,]\d+)?e\+\d+$/i.test(cell('chart_no')) &&
      'Chart number was shortened by a spreadsheet. Format its column as text, and export it again.',
    unread,
    date &&
      !born &&
      `Date of birth "${cell('birth_date')}" is ${real ? 'in the future' : 'not a real day since 1900'}.`,
    !sex && `Sex "${cell('sex').slice(0, 40)}" is not known. Use female, male or other, or leave it empty.`,
  ];
  return {
    display_name: name.data ?? typedName.slice(0, 200),
    chart_no: chartNo.data ?? cell('chart_no').slice(0, 200),
    birth_date: born,
    sex,
    problem: problems.filter(Boolean).join(' ') || null,
  };
}

export const alreadyThere = (chartNo: string): string =>
  `Chart number ${isolated(chartNo)} is already in this practice.`;

import { foldText, type ImportColumns, type ImportField } from '@dermomap/core';
import { partsOfDate } from './birthDates';
import type { Grid } from './spreadsheet';

const WHOSE = /^(patients?|pt|pat|clients?)(?=.)/;

/** Titles without case, spaces or "patient" before them. Of two columns that fit, the earlier title wins. */
const TITLES: Record<ImportField, string[]> = {
  name: ['fullname', 'displayname', 'name', 'patient', 'client', 'lastfirst', 'lastnamefirstname'],
  first_name: ['firstname', 'givenname', 'givennames', 'forename', 'forenames', 'first', 'given', 'fname'],
  last_name: ['lastname', 'surname', 'familyname', 'last', 'family', 'lname'],
  chart_no: [
    ...['chart', 'mrn', 'mr', 'medicalrecord', 'record', 'file', 'hospital', 'account', 'acct'].flatMap(
      (word) => ['number', 'no', 'num', 'nr', 'id', ''].map((ending) => word + ending),
    ),
    ...['patientid', 'patientnumber', 'patientno', 'id'],
  ],
  birth_date: ['dateofbirth', 'birthdate', 'dob', 'birthday', 'born', 'birth', 'bdate'],
  sex: ['sex', 'sexatbirth', 'birthsex', 'legalsex', 'gender'],
};

const HEADER_WITHIN = 50;

/** The spellings under which a title may be listed. "DOB (dd/mm/yyyy)" is "dob". */
function spellings(title: string): string[] {
  const plain = foldText(title.slice(0, 80).replace(/[([].*/s, '')).replaceAll(' ', '');
  return [plain, plain.replace(WHOSE, '')];
}

export function columnsNamedIn(cells: readonly string[]): ImportColumns {
  const spelled = cells.map(spellings);
  return Object.fromEntries(
    Object.entries(TITLES).flatMap(([field, titles]) => {
      const found = titles.map((title) => spelled.findIndex((ways) => ways.includes(title)));
      const column = found.find((index) => index >= 0);
      return column === undefined ? [] : [[field, column]];
    }),
  );
}

export const filledCells = (cells: readonly string[]): number => cells.filter((cell) => cell.trim()).length;
const titlesIn = (cells: readonly string[]): number => Object.keys(columnsNamedIn(cells)).length;
const holdsDate = (cells: readonly string[]): boolean => cells.some((cell) => partsOfDate(cell.trim()));

/** How much the first rows look like a list of patients: by known titles first, and then by filled cells. */
export function likeness(grid: Grid): number {
  const rows = grid.slice(0, HEADER_WITHIN);
  const titles = Math.max(0, ...rows.map(titlesIn));
  return (titles > 1 ? titles * 1e6 : 0) + rows.reduce((sum, cells) => sum + filledCells(cells), 0);
}

/** The row of titles, and where the patients start. A file may have lines above its titles, or no titles. */
export function findHeader(grid: Grid): { titles: string[]; firstRow: number } {
  const rows = grid.slice(0, HEADER_WITHIN);
  const counts = rows.map(titlesIn);
  const most = Math.max(0, ...counts);
  const widest = Math.min(3, Math.max(0, ...rows.map(filledCells)));
  const at = most > 1 ? counts.indexOf(most) : rows.findIndex((cells) => filledCells(cells) >= widest);
  const titles = rows[at] ?? [];
  return most <= 1 && holdsDate(titles) ? { titles: [], firstRow: at } : { titles, firstRow: at + 1 };
}

import {
  chartNumberKey,
  importColumnsSchema,
  isolated,
  LIMITS,
  type ImportChoices,
  type ImportPreview,
  type ImportRow,
  type SPREADSHEET_TYPES,
} from '@dermomap/core';
import { birthDatesOf } from './birthDates';
import { columnsNamedIn, filledCells, findHeader, likeness } from './headings';
import { alreadyThere, cellOf, missingColumns, readRow } from './rows';
import { MOST_LINES, readCsv, TOO_MANY_ROWS, Unreadable, type Grid } from './spreadsheet';

export interface PatientList {
  bytes: Uint8Array;
  format: keyof typeof SPREADSHEET_TYPES;
  choices: ImportChoices;
  /** The keys of the practice's chart numbers. */
  taken: string[];
  today: string;
}

const MOST_HEADINGS = 200;

function previewOf(
  grid: Grid,
  { format, choices, taken, today }: PatientList,
): Omit<ImportPreview, 'sheets' | 'sheet'> {
  const { titles, firstRow } = findHeader(grid);
  const repeatsTitles = (cells: string[]): boolean =>
    titles.length > 0 && titles.every((title, index) => title === (cells[index] ?? ''));
  const rows = grid
    .map((cells, index) => ({ cells, row: index + 1 }))
    .filter(({ cells, row }) => row > firstRow && filledCells(cells) > 0 && !repeatsTitles(cells));
  if (rows.length > LIMITS.importRows || grid.length > MOST_LINES) throw new Unreadable(TOO_MANY_ROWS);
  if (rows.length === 0) throw new Unreadable('This file has no rows of patients.');

  const chosen = importColumnsSchema.parse(choices);
  const columns = Object.keys(chosen).length > 0 ? chosen : columnsNamedIn(titles);
  const missing = missingColumns(columns);
  const dates = birthDatesOf(
    rows.map(({ cells }) => cellOf(cells, columns, 'birth_date')),
    choices,
    today,
  );
  const width = titles.length || (rows[0]?.cells.length ?? 0);
  const inPractice = new Set(taken);
  const rowOfNumber = new Map<string, number>();

  function clash({ chart_no, row }: ImportRow): string | null {
    const key = chartNumberKey(chart_no);
    if (inPractice.has(key)) return alreadyThere(chart_no);
    if (rowOfNumber.has(key))
      return `Chart number ${isolated(chart_no)} is also in row ${rowOfNumber.get(key)}.`;
    rowOfNumber.set(key, row);
    return null;
  }

  const items = rows.map(({ cells, row }): ImportRow => {
    const item = { row, ...readRow(cells, columns, dates, today) };
    const shifted =
      format === 'csv' && filledCells(cells.slice(width)) > 0
        ? 'This row has more cells than there are columns. Put a value that holds the delimiter in quotation marks.'
        : undefined;
    return { ...item, problem: missing ?? shifted ?? item.problem ?? clash(item) };
  });
  const headings = Array.from({ length: Math.min(width, MOST_HEADINGS) }, (_, index) => ({
    title: (titles[index] ?? '').trim().slice(0, 60),
    example: (rows.slice(0, 20).find(({ cells }) => cells[index])?.cells[index] ?? '').slice(0, 60),
  }));
  return { items, headings, columns, questions: dates.questions };
}

/** What a file holds, row by row. Of a workbook's sheets it reads the chosen one, or the most like a list. */
export async function preview(list: PatientList): Promise<ImportPreview> {
  if (list.format === 'csv')
    return { ...previewOf(readCsv(list.bytes, likeness), list), sheets: [], sheet: 0 };
  const sheets = (await import('./workbook')).readWorkbook(list.bytes);
  const ratings = sheets.map(({ grid }) => likeness(grid));
  const sheet = list.choices.sheet ?? ratings.indexOf(Math.max(...ratings));
  const grid = sheets[sheet]?.grid;
  if (!grid) throw new Unreadable('This workbook has no such sheet.');
  return { ...previewOf(grid, list), sheets: sheets.map(({ name }) => name), sheet };
}

/** For the worker. Text crosses between threads far quicker than 50,000 objects do. */
export async function previewAsJson(list: PatientList): Promise<{ json: string } | { unreadable: string }> {
  try {
    return { json: JSON.stringify(await preview(list)) };
  } catch (error) {
    if (error instanceof Unreadable) return { unreadable: error.message };
    throw error;
  }
}

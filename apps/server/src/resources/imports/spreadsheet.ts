import { LIMITS } from '@dermomap/core';
import { CsvError, parse } from 'csv-parse/sync';

/** Each cell as the user sees it. One of Excel's own dates is given as YYYY-MM-DD. */
export type Grid = string[][];

/** The file as a whole cannot be read. The message says what to do. */
export class Unreadable extends Error {}

/** Room for titles and empty rows around the most rows that a file may hold. */
export const MOST_LINES = 3 * LIMITS.importRows;
export const TOO_MANY_ROWS = `A file can hold at most ${LIMITS.importRows.toLocaleString('en')} patients. Split it into several.`;

const DELIMITERS = [',', ';', '\t'];
const FIRST_LINES = 50;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Unreadable(
      'This file is not UTF-8 text. In Excel, choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    );
  }
}

/** `likeness` rates the first rows, so that a comma in a title or a name cannot pass for the delimiter. */
export function readCsv(bytes: Uint8Array, likeness: (rows: Grid) => number): Grid {
  const text = textOf(bytes);
  const format = {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  };
  const rate = (delimiter: string): number =>
    likeness(parse(text, { ...format, delimiter, to: FIRST_LINES, skip_records_with_error: true }));
  const ratings = DELIMITERS.map(rate);
  const delimiter = DELIMITERS[ratings.indexOf(Math.max(...ratings))];
  try {
    return parse(text, { ...format, delimiter, to: MOST_LINES + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Unreadable(
      `Row ${Number(error.records) + 1} has a quotation mark (") that is not closed. Close it or remove it.`,
    );
  }
}

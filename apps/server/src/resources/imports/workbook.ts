import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { unzipSync } from 'fflate';
import { MOST_LINES, TOO_MANY_ROWS, Unreadable, type Grid } from './spreadsheet';

const MOST_UNPACKED_BYTES = 200 * 2 ** 20;
const MOST_COLUMNS = 200;

function open(bytes: Uint8Array): WorkBook {
  let unpacked = 0;
  try {
    // Reads the list of the workbook's parts, and unpacks none.
    unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) < 0 });
    if (unpacked <= MOST_UNPACKED_BYTES) {
      const only = { cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
      return read(bytes, { ...only, dense: true, nodim: true });
    }
  } catch {
    throw new Unreadable(
      'This file is not an .xlsx workbook, or it is damaged or has a password. In Excel, save a copy as "Excel Workbook (.xlsx)" with no password.',
    );
  }
  throw new Unreadable(`This workbook is too large to read. ${TOO_MANY_ROWS}`);
}

function shown(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const { v: value, z: format = 'General' } = cell;
  if (typeof value !== 'number') return String(value);
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', value, { date1904 });
  // A chart number can owe its leading zeros to the cell's format. Any other format only decorates it.
  return /00/.test(String(format).replace(/[.,].*|E.*/, '')) ? SSF.format(format, value) : String(value);
}

/** The sheets that are not hidden. */
export function readWorkbook(bytes: Uint8Array): { name: string; grid: Grid }[] {
  const { SheetNames, Sheets, Workbook } = open(bytes);
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const rows = (Sheets[name]?.['!data'] ?? []).slice(0, MOST_LINES + 1);
    const cellsOf = (row: CellObject[] = []): string[] =>
      Array.from(row.slice(0, MOST_COLUMNS), (cell) => shown(cell, date1904));
    return { name, grid: Array.from(rows, cellsOf) };
  });
}

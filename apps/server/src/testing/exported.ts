import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

/** The text of each page of a PDF, on one line. */
export const pagesOf = async (bytes: Uint8Array): Promise<string[]> =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));

export const rowsOf = ({ bytes }: { bytes: Buffer }): Record<string, string>[] =>
  parse(bytes, { bom: true, columns: true });

import { z } from 'zod';
import { digestOf } from './encounter/digest';
import type { Kinds } from './ledger/kind';
import { Ledger } from './ledger/ledger';
import type { Chart, Rows, Table } from './ledger/rows';
import * as registry from './registry';

/** The compiler refuses a table whose kind is not in the registry. */
export const KINDS: Kinds = { ...registry };

export const TABLES = (Object.keys(KINDS) as Table[]).sort();
export const CHART_TABLES = TABLES.filter((table) => table !== 'patients');

export const chartSchema = z.object({
  revision: z.int(),
  patient: KINDS.patients.schema,
  ...Object.fromEntries(CHART_TABLES.map((table) => [table, z.array(KINDS[table].schema)])),
} as z.ZodRawShape) as z.ZodObject & z.ZodType<Chart>;

export function emptyChart(patient: Rows['patients']): Chart {
  const lists: object = Object.fromEntries(CHART_TABLES.map((table) => [table, []]));
  return { revision: 0, patient, ...lists } as Chart;
}

/** A working copy of these charts, for writes to change. */
export function ledgerOf(charts: readonly Chart[]): Ledger {
  return new Ledger(KINDS, charts);
}

/** What a signer sends, so that the server can refuse an encounter that has changed since the review. */
export function signingDigest(chart: Chart, encounterId: string): string {
  return digestOf(KINDS, chart, encounterId);
}

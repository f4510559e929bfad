import { z } from 'zod';
import { CHART_TABLES, chartSchema, type Chart } from './records';

/**
 * What an app and a server must agree on: the shape of records and writes, and what a signature covers. Raise it with
 * any release that changes one of them.
 */
export const PROTOCOL = 2;

export const HEADERS = {
  /** Both sides name their `PROTOCOL`. A caller that names none is served as it asks. */
  protocol: 'dermomap-protocol',
  /** The server's last restore, as a mark. A write that names another is refused, so that lost work can go first. */
  restore: 'dermomap-restore',
  /** This write was acknowledged once, and lost in a restore. */
  resent: 'dermomap-resent',
} as const;

export const NEVER_RESTORED = 'never';

export function restoreMark(restore: { id: string; backup_at: string } | null): string {
  return restore ? `${restore.id} ${restore.backup_at}` : NEVER_RESTORED;
}

/** The moment that a mark says the server went back to. */
export function restoredTo(mark: string): string | undefined {
  return mark.split(' ')[1];
}

export interface Mismatch {
  code: 'app_too_old' | 'app_too_new';
  message: string;
}

export function mismatchOf(app: number, server: number): Mismatch | undefined {
  if (app === server) return undefined;
  return app > server
    ? { code: 'app_too_new', message: /* i18n */ 'The server needs an update before this app can use it.' }
    : { code: 'app_too_old', message: /* i18n */ 'This app needs an update before it can use the server.' };
}

/** What takes a chart from one revision to another: the rows that are new or changed, and the ids of those gone. */
export type ChartChanges = Chart & { removed: string[] };
export const chartChangesSchema: z.ZodType = chartSchema.extend({ removed: z.array(z.string()) });

type Row = { id: string };

/** Rows and lists that did not change stay the same objects. */
export function withChanges(chart: Chart, changes: ChartChanges): Chart {
  const lists = CHART_TABLES.map((table): [string, Row[]] => {
    const [rows, changed]: [Row[], Row[]] = [chart[table], changes[table]];
    const replaced = new Set([...changes.removed, ...changed.map(({ id }) => id)]);
    return [table, replaced.size > 0 ? [...rows.filter(({ id }) => !replaced.has(id)), ...changed] : rows];
  });
  return { ...chart, ...Object.fromEntries(lists), revision: changes.revision, patient: changes.patient };
}

/** For two charts that share their unchanged rows, as a ledger's result does with its input. */
export function changesBetween(from: Chart, to: Chart): ChartChanges {
  const removed: string[] = [];
  const lists = CHART_TABLES.map((table): [string, Row[]] => {
    const [before, after]: [Row[], Row[]] = [from[table], to[table]];
    const [same, kept] = [new Set(before), new Set(after.map(({ id }) => id))];
    for (const { id } of before) if (!kept.has(id)) removed.push(id);
    return [table, after.filter((row) => !same.has(row))];
  });
  return { ...to, ...Object.fromEntries(lists), removed };
}

import { sortedBy } from '../../values/lists';
import type { Rows, TableWith } from './rows';
import type { Ledger } from './ledger';
import { draft, noBody, routesOf, type WriteRule } from './rule';

export type Rivalrous = TableWith<{ encounter_id: string; seq: number; superseded: boolean }>;

/** A `seq` above every other in the encounter, which makes its row the current one. */
export function latest(
  ledger: Ledger,
  table: Rivalrous,
  encounterId: string,
): { seq: number; superseded: false } {
  const rows = ledger.where(table, (row) => row.encounter_id === encounterId);
  return { seq: Math.max(0, ...rows.map((row) => row.seq)) + 1, superseded: false };
}

/** Marks all but the latest rival as superseded. Removing the latest brings back the one before. */
export function settle<T extends Rivalrous>(ledger: Ledger, table: T, encounterId: string): void {
  const placeOf = ledger.kinds[table].place;
  if (!placeOf) return;
  const taken = new Set<string>();
  const rows = ledger.where(table, (row) => row.encounter_id === encounterId);
  for (const row of sortedBy(rows, ({ seq }) => -seq)) {
    const place = placeOf(row);
    ledger.update(table, row, { superseded: taken.has(place) } as Partial<Rows[T]>);
    taken.add(place);
  }
}

/** Adds a row as the current one of its place. */
export function insertCurrent<T extends Rivalrous>(
  ledger: Ledger,
  table: T,
  row: Omit<Rows[T], 'seq' | 'superseded'> & { encounter_id: string },
): void {
  ledger.insert(table, { ...row, ...latest(ledger, table, row.encounter_id) } as Rows[T]);
  settle(ledger, table, row.encounter_id);
}

/** The write that gives a kept row its place back. The row that held it is kept in turn. */
export function makingCurrent(table: Rivalrous): WriteRule<typeof noBody> {
  return {
    ...routesOf(table).act('make-current'),
    permission: 'document',
    body: noBody,
    describe: () => ({ title: 'Earlier shot made current' }),
    apply({ ledger, id }) {
      const row = ledger.get(table, id);
      draft(ledger, row.encounter_id);
      if (!row.superseded) return;
      ledger.update(table, row, latest(ledger, table, row.encounter_id));
      settle(ledger, table, row.encounter_id);
    },
  };
}

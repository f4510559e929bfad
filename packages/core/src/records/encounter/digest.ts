import { hashOf } from '../../values/hash';
import { sortedBy } from '../../values/lists';
import type { Kinds } from '../ledger/kind';
import type { Chart, ChartTable, Rows } from '../ledger/rows';

/** Rises when a signature comes to cover other things. The device's migration then carries queued ones over. */
const DIGEST_VERSION = 2;

function covered<T extends ChartTable>(kinds: Kinds, table: T, chart: Chart, encounterId: string): unknown[] {
  const { signed } = kinds[table];
  const rows = (chart[table] as Rows[T][]).filter(
    (row) => ('encounter_id' in row ? row.encounter_id : row.id) === encounterId,
  );
  return sortedBy(rows, ({ id }) => id).flatMap((row) => {
    const part = signed?.(row, chart);
    return part === undefined ? [] : [[table, row.id, part]];
  });
}

/** A fingerprint of what a signer reviews: each kind's `signed` part of each row in the encounter. */
export function digestOf(kinds: Kinds, chart: Chart, encounterId: string): string {
  const tables = (Object.keys(kinds) as (keyof Kinds)[]).filter((table) => table !== 'patients').sort();
  return hashOf([DIGEST_VERSION, tables.flatMap((table) => covered(kinds, table, chart, encounterId))]);
}

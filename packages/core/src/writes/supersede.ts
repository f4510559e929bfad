import { sortedBy } from '../lists';
import type { Rows } from '../records/chart';
import type { Ledger } from './ledger';
import { draft } from './rule';

type Rivalrous = 'global_photos' | 'close_ups' | 'density_entries' | 'score_entries';

/** Rows with the same place are rivals: one photo per angle, close-up per site, and so on. */
const PLACE: { [T in Rivalrous]: (row: Rows[T]) => string } = {
  global_photos: (photo) => photo.angle_code,
  close_ups: (closeUp) => closeUp.site_id,
  density_entries: (entry) => entry.closeup_id,
  score_entries: (entry) => entry.instrument_code,
};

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
  const taken = new Set<string>();
  const rows = ledger.where(table, (row) => row.encounter_id === encounterId);
  for (const row of sortedBy(rows, ({ seq }) => -seq)) {
    const place = PLACE[table](row);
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

/** Takes a row out of a draft, which makes its last rival current again. */
export function removeRival(ledger: Ledger, table: Rivalrous, id: string): void {
  const encounter = draft(ledger, ledger.get(table, id).encounter_id);
  ledger.remove(table, id);
  settle(ledger, table, encounter.id);
}

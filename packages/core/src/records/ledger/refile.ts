import { sortedBy } from '../../values/lists';
import type { Departure, Move } from './kind';
import type { Ledger } from './ledger';
import { latest, settle, type Rivalrous } from './rivals';
import type { EncounterTable, Rows } from './rows';
import { draft } from './rule';

// Moving and deleting, for every kind. What each does about it is its own `refiling`.

export function encounterTables({ kinds, chartTables }: Ledger): EncounterTable[] {
  return chartTables.filter((table) => 'encounter_id' in kinds[table].schema.shape) as EncounterTable[];
}

function depart(ledger: Ledger, departure: Departure & { table: EncounterTable }): void {
  settle(ledger, departure.table as Rivalrous, departure.row.encounter_id);
  for (const table of ledger.chartTables) ledger.kinds[table].refiling.leftBy(ledger, departure);
}

function carryFollowers<T extends EncounterTable>(ledger: Ledger, table: T, id: string, move: Move): void {
  const followers = ledger.where(table, (row) => ledger.kinds[table].refiling.travelsWith(row) === id);
  for (const row of sortedBy(followers, (one) => ('seq' in one ? one.seq : 0)))
    refile(ledger, table, row, move);
}

/** Moves a row with all that travels with it. It arrives as the current one of its place. */
export function refile<T extends EncounterTable>(ledger: Ledger, table: T, row: Rows[T], move: Move): void {
  const { place, refiling } = ledger.kinds[table];
  ledger.update(table, row, {
    ...refiling.arrive(ledger, row, move),
    ...(place && latest(ledger, table as Rivalrous, move.target.id)),
    encounter_id: move.target.id,
    patient_id: move.target.patient_id,
  });
  settle(ledger, table as Rivalrous, move.target.id);
  for (const other of encounterTables(ledger)) carryFollowers(ledger, other, row.id, move);
  depart(ledger, { table, row, move } as Departure & { table: EncounterTable });
}

/** Takes a row out of a draft, which makes its last rival current again. */
export function removeFromDraft(ledger: Ledger, table: EncounterTable, id: string): void {
  const row = ledger.get(table, id);
  draft(ledger, row.encounter_id);
  ledger.remove(table, id);
  depart(ledger, { table, row } as Departure & { table: EncounterTable });
}

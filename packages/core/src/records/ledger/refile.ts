import { sortedBy } from '../../values/lists';
import type { Departure, Move } from './kind';
import type { Ledger } from './ledger';
import { latest, settle, type Rivalrous } from './rivals';
import type { EncounterTable, Rows } from './rows';
import { draft } from './rule';

// Moving and deleting, for every kind. What each does about it is its own `refiling`. Three rules hold:
// - Nothing is out of sight: a row that loses its place to another is kept, and shown, as an earlier one.
// - What rests on a row follows it (`travelsWith`), or is mended where it stays (`leftBy`).
// - The only copy is never destroyed: a move deletes nothing but a site that has no close-up left.

type InEncounter = Departure & { table: EncounterTable };
export type Moving = InEncounter & { move: Move };

export function encounterTables({ kinds, chartTables }: Ledger): EncounterTable[] {
  return chartTables.filter((table) => 'encounter_id' in kinds[table].schema.shape) as EncounterTable[];
}

function mendAfter(ledger: Ledger, departure: Departure): void {
  for (const table of ledger.chartTables) ledger.kinds[table].refiling.leftBy(ledger, departure);
}

function depart(ledger: Ledger, departure: InEncounter): void {
  settle(ledger, departure.table as Rivalrous, departure.row.encounter_id);
  mendAfter(ledger, departure);
}

/** Rows of one table to move, earliest first, so that rivals arrive in the order that they had. */
export function moving<T extends EncounterTable>(table: T, rows: readonly Rows[T][], move: Move): Moving[] {
  return sortedBy(rows, (row) => ('seq' in row ? row.seq : 0)).map((row) => ({ table, row, move }) as Moving);
}

function followersIn<T extends EncounterTable>(ledger: Ledger, table: T, { row, move }: Moving): Moving[] {
  const { travelsWith } = ledger.kinds[table].refiling;
  return moving(
    table,
    ledger.where(table, (one) => travelsWith(one) === row.id),
    move,
  );
}

function arrive<T extends EncounterTable>(ledger: Ledger, table: T, row: Rows[T], move: Move): void {
  const home = { encounter_id: move.target.id, patient_id: move.target.patient_id };
  ledger.update(table, row, { ...ledger.kinds[table].refiling.arrive(ledger, row, move), ...home });
}

/** Moves rows with all that travels with them. Each arrives as the current one of its place. */
export function refile(ledger: Ledger, rows: readonly Moving[]): void {
  const all = [...rows];
  for (const each of all) {
    const { table, row, move } = each;
    arrive(ledger, table, row, move);
    if ('seq' in row)
      ledger.update(table as Rivalrous, row, latest(ledger, table as Rivalrous, move.target.id));
    all.push(...encounterTables(ledger).flatMap((other) => followersIn(ledger, other, each)));
  }
  // Only now, since a swap's rows stand in each other's place until all have moved.
  for (const each of all) {
    settle(ledger, each.table as Rivalrous, each.move.target.id);
    depart(ledger, each);
  }
}

/** Moves a whole draft to another patient. Its rows keep their places, and all that rests on them inside it. */
export function refileDraft(
  ledger: Ledger,
  encounter: Rows['encounters'],
  patientId: string,
  now: string,
): void {
  ledger.update('encounters', encounter, { patient_id: patientId });
  const move = { target: ledger.get('encounters', encounter.id), leaves: false, now };
  const all = encounterTables(ledger).flatMap((table) =>
    moving(
      table,
      ledger.where(table, (row) => row.encounter_id === encounter.id),
      move,
    ),
  );
  for (const { table, row } of all) arrive(ledger, table, row, move);
  for (const each of all) depart(ledger, each);
  mendAfter(ledger, { table: 'encounters', row: encounter, move });
}

/** Takes a row out of a draft, which makes its last rival current again. */
export function removeFromDraft(ledger: Ledger, table: EncounterTable, id: string): void {
  const row = ledger.get(table, id);
  draft(ledger, row.encounter_id);
  ledger.remove(table, id);
  depart(ledger, { table, row } as InEncounter);
}

/** Deletes a draft with all that is in it. */
export function removeDraft(ledger: Ledger, id: string, now?: string): void {
  const row = draft(ledger, id);
  for (const table of encounterTables(ledger)) {
    for (const inside of ledger.where(table, (one) => one.encounter_id === id))
      removeFromDraft(ledger, table, inside.id);
  }
  ledger.remove('encounters', id);
  mendAfter(ledger, { table: 'encounters', row, now });
}

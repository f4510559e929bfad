import { Refusal } from '../../values/refusal';
import type { Kinds } from './kind';
import type { Chart, ChartTable, Rows, Table } from './rows';

/** A row made (no `before`), changed, or removed (no `after`). */
export type Change = { [T in Table]: { table: T; id: string; before?: Rows[T]; after?: Rows[T] } }[Table];

type Maps = { [T in Table]: Map<string, Rows[T]> };

/**
 * A working copy of the charts that a write touches: one, or two for a refiled photo.
 * It notes each change and never alters the charts or rows that it was given.
 */
export class Ledger {
  readonly chartTables: ChartTable[];
  private readonly maps: Maps;
  private readonly revisions = new Map<string, number>();
  private readonly journal: Change[] = [];

  constructor(
    readonly kinds: Kinds,
    charts: readonly Chart[],
  ) {
    const tables = Object.keys(kinds) as Table[];
    this.chartTables = tables.filter((table) => table !== 'patients');
    this.maps = Object.fromEntries(tables.map((table) => [table, new Map()])) as Maps;
    for (const chart of charts) {
      this.revisions.set(chart.patient.id, chart.revision);
      this.maps.patients.set(chart.patient.id, chart.patient);
      for (const table of this.chartTables) for (const row of chart[table]) this.place(table, row.id, row);
    }
  }

  notFound(table: Table): Refusal {
    return new Refusal('not_found', `That ${this.kinds[table].entity.replaceAll('_', ' ')} was not found.`);
  }

  find<T extends Table>(table: T, id: string): Rows[T] | undefined {
    return this.maps[table].get(id);
  }

  /** The row, unless it is missing or its patient is deleted. */
  get<T extends Table>(table: T, id: string): Rows[T] {
    const row = this.find(table, id);
    const patient = row && this.maps.patients.get('patient_id' in row ? row.patient_id : row.id);
    if (!row || patient?.deleted_at !== null) throw this.notFound(table);
    return row;
  }

  where<T extends Table>(table: T, matches: (row: Rows[T]) => boolean): Rows[T][] {
    return [...this.maps[table].values()].filter(matches);
  }

  insert<T extends Table>(table: T, row: Rows[T]): void {
    if (this.find(table, row.id)) throw new Refusal('id_taken', 'That id belongs to another record.');
    this.record(table, row.id, row);
  }

  /** Sets the fields that are not undefined. */
  update<T extends Table>(table: T, row: Rows[T], fields: Partial<Rows[T]>): void {
    const sent = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    this.record(table, row.id, { ...row, ...this.find(table, row.id), ...sent });
  }

  remove(table: Table, id: string): void {
    this.record(table, id, undefined);
  }

  /** Runs a step whole or not at all, and lists each row that it changed, in the order first touched. */
  transact(step: () => void): Change[] {
    this.journal.length = 0;
    try {
      step();
    } catch (error) {
      for (const { table, id, before } of this.journal.reverse()) this.place(table, id, before);
      throw error;
    }
    const net = new Map<string, Change>();
    for (const change of this.journal) {
      const key = `${change.table} ${change.id}`;
      net.set(key, { ...(net.get(key) ?? change), after: change.after } as Change);
    }
    return [...net.values()].filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
  }

  chart(patientId: string): Chart | undefined {
    const patient = this.find('patients', patientId);
    if (!patient) return undefined;
    const lists = this.chartTables.map((table) => [
      table,
      this.where(table, (row) => row.patient_id === patientId),
    ]);
    return {
      patient,
      ...Object.fromEntries(lists),
      revision: this.revisions.get(patientId) ?? 0,
    };
  }

  private record<T extends Table>(table: T, id: string, after: Rows[T] | undefined): void {
    this.journal.push({ table, id, before: this.find(table, id), after } as Change);
    this.place(table, id, after);
  }

  private place<T extends Table>(table: T, id: string, row: Rows[T] | undefined): void {
    if (row) this.maps[table].set(id, row);
    else this.maps[table].delete(id);
  }
}

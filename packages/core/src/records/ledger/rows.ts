/** The row of each table. Each kind adds its own from its `schema.ts`, so that this folder imports no kind. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The kinds fill it.
export interface Rows {}

export type Table = keyof Rows;
export type ChartTable = Exclude<Table, 'patients'>;

/** The tables whose rows have these fields. */
export type TableWith<Fields> = { [T in Table]: Rows[T] extends Fields ? T : never }[Table];
export type EncounterTable = TableWith<{ encounter_id: string }>;

/** One patient's whole record. Lists are in no promised order, and `revision` rises with every change. */
export type Chart = { revision: number; patient: Rows['patients'] } & { [T in ChartTable]: Rows[T][] };

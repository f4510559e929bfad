// How a table is declared. Kysely's types, decoding and backups follow from this, and a test holds the migrations to it.

/** Times are ISO text and JSON is text too, so that both dialects hold the same. */
export type ColumnKind = 'text' | 'integer' | 'real' | 'boolean' | 'json';

export interface Column<Value = unknown> {
  kind: ColumnKind;
  nullable: boolean;
  /** Never set: it carries the type. */
  value?: Value;
}

export const text = <Value extends string = string>(): Column<Value> => ({ kind: 'text', nullable: false });
export const integer = (): Column<number> => ({ kind: 'integer', nullable: false });
export const boolean = (): Column<boolean> => ({ kind: 'boolean', nullable: false });
export const json = <Value extends object>(): Column<Value> => ({ kind: 'json', nullable: false });
export const nullable = <Value>(column: Column<Value>): Column<Value | null> => ({
  ...column,
  nullable: true,
});

export interface TableOptions<Name extends string = string> {
  /** By default `['id']`. */
  primaryKey?: Name[];
  unique?: Name[][];
  indexes?: Name[][];
  /**
   * A column, and the table whose `id` it holds. `practice_id` needs no entry. Where both tables have a
   * `practice_id` the key includes it, so that no row can point into another practice. Keys are checked at commit,
   * and each gets an index. A row that refers to a patient is deleted with that patient, which is how a purge works.
   */
  references?: { [Column in Name]?: string };
}

export interface TableDefinition<Row = Record<string, unknown>> extends TableOptions {
  columns: { [Name in keyof Row]: Column<Row[Name]> };
}

export type RowOf<Definition> = Definition extends TableDefinition<infer Row> ? Row : never;

export function table<Row>(
  columns: { [Name in keyof Row]: Column<Row[Name]> },
  options: TableOptions<NoInfer<keyof Row & string>> = {},
): TableDefinition<Row> {
  return { ...options, columns };
}

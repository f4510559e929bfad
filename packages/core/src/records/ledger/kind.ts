import type { z } from 'zod';
import type { Definition } from '../../instruments/definitions/schema';
import type { Slot } from '../../values/slots';
import type { Ledger } from './ledger';
import type { Chart, ChartTable, Rows, Table } from './rows';
import type { WriteRule } from './rule';

/** A record in words, as Uploads and held work show it. */
export interface Description {
  title: string;
  /** What the user entered, where the title does not say it all. */
  content?: string;
}

export interface Lookups {
  definitions: readonly Definition[];
  siteLabel(siteId: string): string | undefined;
}

/** Where a refile takes a photo, and all that travels with it. */
export interface Move {
  target: Rows['encounters'];
  /** Set when the photo changes its angle or label. */
  slot?: Required<Slot>;
  /** Set when close-ups go to a site that the user chose. */
  site_id?: string;
  /** Whether the target is another encounter. A whole draft that goes to another patient leaves none. */
  leaves: boolean;
  now: string;
}

/** A row, as it was before it was refiled or, with no `move`, deleted. `now` is set when a draft is discarded. */
export type Departure = { [T in Table]: { table: T; row: Rows[T]; move?: Move; now?: string } }[Table];

export interface Refiling<Row> {
  /** The id of the record that this one goes with, wherever that is refiled. */
  travelsWith(row: Row): string | null;
  /** What changes on arriving, beside the encounter and the patient. */
  arrive(ledger: Ledger, row: Row, move: Move): Partial<Row>;
  /** Mends the rows of this kind that stay behind when another record is refiled or deleted. */
  leftBy(ledger: Ledger, departure: Departure): void;
  /** Another encounter of the target's patient, where this kind needs a photo from home to go instead. */
  divert?(
    ledger: Ledger,
    photo: Rows['global_photos'],
    target: Rows['encounters'],
    now: string,
  ): Rows['encounters'] | undefined;
}

/** The refiling of a kind that never moves, and rests on nothing that does. */
export const STAYS: Refiling<object> = {
  travelsWith: () => null,
  arrive: () => ({}),
  leftBy: () => undefined,
};

/** All that one kind of record means. Every part is required, so that none can be forgotten. */
export interface RecordKind<T extends Table, Writes = Record<string, WriteRule>> {
  table: T;
  /** Its name in audit events. */
  entity: string;
  schema: z.ZodObject & z.ZodType<Rows[T]>;
  /** The fields, beside `patient_id`, that hold the id of another row. The database enforces them. */
  references: { [Field in keyof Rows[T]]?: ChartTable };
  writes: Writes;
  describe(row: Rows[T], lookups: Lookups): Description;
  /** Rows of an encounter with the same place are rivals: one is current, and the others are kept. */
  place: ((row: Rows[T]) => string) | null;
  /**
   * What a signature covers of a row in its encounter, or undefined for a row that it does not cover. Leave out
   * whatever the server fills in (times, sizes, upload states), so that a device gets the same value offline.
   */
  signed: ((row: Rows[T], chart: Chart) => unknown) | null;
  refiling: Refiling<Rows[T]>;
  /** Whether an addendum can mark it "entered in error". */
  strikable: boolean;
  /** The only fields that the companion's views may be built from, or null if a patient sees none. */
  shared: z.ZodObject | null;
}

export type Kinds = { [T in Table]: RecordKind<T> };

export function recordKind<T extends Table, Writes extends Record<string, WriteRule>>(
  table: T,
  parts: Omit<RecordKind<NoInfer<T>, Writes>, 'table'>,
): RecordKind<T, Writes> {
  return { table, ...parts };
}

/** The fields of a row that a kind's `shared` schema allows. */
export function sharedPart<Schema extends z.ZodObject>(
  shared: Schema,
  row: z.infer<Schema>,
): z.infer<Schema> {
  return Object.fromEntries(Object.keys(shared.shape).map((field) => [field, row[field]])) as z.infer<Schema>;
}

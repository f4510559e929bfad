import type { z } from 'zod';
import { KINDS, TABLES } from './kinds';
import type { Description, Lookups } from './ledger/kind';
import type { Rows, Table } from './ledger/rows';
import type { Ref, WriteRule } from './ledger/rule';
import type * as registry from './registry';

type AllOf<Union> = (Union extends unknown ? (one: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;

/** Every write to a chart. The server makes a route of each, and the outbox queues nothing else. */
export const WRITES: AllOf<(typeof registry)[Table]['writes']> = Object.assign(
  {},
  ...TABLES.map((table) => KINDS[table].writes),
);

export type WriteKind = keyof typeof WRITES;
export type WriteBody<Kind extends WriteKind> = z.input<(typeof WRITES)[Kind]['body']>;
export type Write = { [Kind in WriteKind]: { kind: Kind; id: string; body: WriteBody<Kind> } }[WriteKind];

export function ruleOf(kind: WriteKind): WriteRule {
  return WRITES[kind] as WriteRule;
}

/** The HTTP call that carries a write. */
export function requestFor({ kind, id, body }: Write): {
  method: WriteRule['method'];
  path: string;
  body?: object;
} {
  const { method, path } = ruleOf(kind);
  const patientId = 'patient_id' in body ? body.patient_id : '';
  const filled = path.replace(':patient_id', patientId).replace(':id', id);
  return { method, path: filled, body: method === 'DELETE' ? undefined : body };
}

/** The rows that must exist before a write can apply. */
export function rowsNeededBy({ kind, id, body }: Write): Ref[] {
  const { method, table, refs } = ruleOf(kind);
  return [...(method === 'PUT' ? [] : [{ table, id }]), ...(refs?.(body) ?? [])];
}

/** Whether a later write must wait because an earlier one was refused. */
export function dependsOn(later: Write, refused: Write): boolean {
  if (refused.kind === 'encounter.sign') {
    const released = later.kind === 'encounter.release' && later.id === refused.id;
    return released || (later.kind === 'addendum.create' && later.body.encounter_id === refused.id);
  }
  // Any mention of a row that was never made, as a parent, as evidence or as the thing to change.
  return ruleOf(refused.kind).method === 'PUT' && JSON.stringify(later).includes(refused.id);
}

/** A write in words. `row` is the record that it names, as the write leaves it or, for a deletion, found it. */
export function describeWrite(
  { kind, body }: Write,
  row: Rows[Table] | undefined,
  lookups: Lookups,
): Description {
  const { table, method, describe } = ruleOf(kind);
  const { title = 'Change', content } = row ? KINDS[table].describe(row as never, lookups) : {};
  return { title: method === 'DELETE' ? `Deletion: ${title}` : title, content, ...describe?.(body) };
}

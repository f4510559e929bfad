import { z } from 'zod';
import { DAY_MS } from '../../values/dates';
import type { Instrument } from '../../instruments/definitions/schema';
import type { Actor, Permission } from '../../accounts/permissions';
import type { Description } from './kind';
import type { Rows, Table } from './rows';
import { invalid, Refusal } from '../../values/refusal';
import type { Ledger } from './ledger';

type Encounter = Rows['encounters'];

export interface WriteContext {
  actor: Actor;
  /** An ISO instant. On the device it is for display only; the server's own decides. */
  now: string;
  /** Every version that the practice holds. */
  instruments: readonly Instrument[];
  /** The device leaves to the server the checks that its outbox waits for. */
  side: 'device' | 'server';
}

export interface Ref {
  table: Table;
  id: string;
}

export interface Step<Body> extends WriteContext {
  ledger: Ledger;
  id: string;
  body: Body;
}

/** One kind of write: how it travels, who may make it, and what it does. */
export interface WriteRule<Body extends z.ZodType = z.ZodType> {
  method: 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  /** Has `:id`; a companion path also has `:patient_id`, which travels in the write's body. */
  path: string;
  /** The table of the row that `:id` names. A PUT makes that row; the others need it to exist. */
  table: Table;
  action: string;
  permission: Permission;
  body: Body;
  /** Other rows that must exist. With `:id`, they lead the server to the charts to load. */
  refs?(body: z.output<Body>): Ref[];
  /** Whether a PUT under a used id repeats the first. By default, when each field sent equals the row's. */
  repeats?(step: Step<z.output<Body>>): boolean;
  /** The write in words, where they differ from its record's. */
  describe?(body: z.output<Body>): Partial<Description>;
  apply(step: Step<z.output<Body>>): void;
}

export function rule<Body extends z.ZodType>(definition: WriteRule<Body>): WriteRule<Body> {
  return definition;
}

export const noBody = z.object({});

type Route = Pick<WriteRule, 'method' | 'path' | 'table' | 'action'>;
type Routes = Record<'create' | 'update' | 'remove', Route> & { act(action: string): Route };

/** The usual routes of a resource, such as `/close-ups/:id`. */
export function routesOf(table: Table): Routes {
  const path = `/${table.replaceAll('_', '-')}/:id`;
  return {
    create: { table, path, method: 'PUT', action: 'create' },
    update: { table, path, method: 'PATCH', action: 'update' },
    remove: { table, path, method: 'DELETE', action: 'delete' },
    act: (action) => ({
      table,
      path: `${path}/${action}`,
      method: 'POST',
      action: action.replaceAll('-', '_'),
    }),
  };
}

/** The signed lock: every change to an encounter's content passes through here. */
export function draft(ledger: Ledger, encounterId: string): Encounter {
  const encounter = ledger.get('encounters', encounterId);
  if (encounter.state === 'signed') {
    throw new Refusal(
      'encounter_signed',
      'This encounter is signed, so it can only be added to by an addendum.',
    );
  }
  return encounter;
}

export function signed(ledger: Ledger, encounterId: string): Encounter {
  const encounter = ledger.get('encounters', encounterId);
  if (encounter.state !== 'signed')
    throw new Refusal('encounter_not_signed', 'This encounter is not signed yet.');
  return encounter;
}

export function refuseFuture(field: string, label: string, date: string | undefined, now: string): void {
  // A day's grace, since it is already tomorrow somewhere.
  if (date && Date.parse(date) > Date.parse(now) + DAY_MS) {
    throw invalid({ field, message: `${label} cannot be in the future.` });
  }
}

type InChart = { id: string; practice_id: string; patient_id: string; created_at: string };

/** The fields that every new row of a chart gets. */
export function newInChart({ ledger, id, now }: Step<unknown>, patientId: string): InChart {
  const { practice_id } = ledger.get('patients', patientId);
  return { id, practice_id, patient_id: patientId, created_at: now };
}

export function newInEncounter(
  step: Step<unknown>,
  encounter: Encounter,
): InChart & { encounter_id: string } {
  return { ...newInChart(step, encounter.patient_id), encounter_id: encounter.id };
}

/** The write that deletes a row which stands outside any encounter. */
export function removal(table: Table, permission: Permission): WriteRule<typeof noBody> {
  return {
    ...routesOf(table).remove,
    permission,
    body: noBody,
    apply: ({ ledger, id }) => ledger.remove(table, ledger.get(table, id).id),
  };
}

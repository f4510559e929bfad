import {
  BUILT_IN_DEFINITIONS,
  demand,
  findVersion,
  isUsable,
  reviseDefinition,
  revisionInUse,
  versionsOf,
  type Definition,
  type Instrument,
  type Revision,
} from '@dermomap/core';
import { HttpProblem, Missing } from '../../platform/problems/problems';
import type { NewAuditEvent } from '../../platform/store/audit';
import type { Store } from '../../platform/store/store';

type Named = Pick<Definition, 'code' | 'version'>;

const idOf = ({ code, version }: Named): string => `${code}:${version}`;

function eventFor(action: string, named: Named): NewAuditEvent {
  return { action, entity: 'instrument', entity_id: idOf(named) };
}

/** Every version that the practice holds: the built-in ones and its own corrections, with their approvals. */
export async function practiceInstruments(store: Store): Promise<Instrument[]> {
  const revisions = await store
    .select('instrument_revisions')
    .select('definition')
    .orderBy('created_at')
    .execute();
  const approvals = await store.select('instrument_approvals').selectAll().execute();
  return [...BUILT_IN_DEFINITIONS, ...revisions.map((row) => revisionInUse(row.definition))].map(
    (definition) => {
      const { approved_at = null, approved_by_name = null } =
        approvals.find((row) => idOf(row) === idOf(definition)) ?? {};
      return { ...definition, approved_at, approved_by_name };
    },
  );
}

export function clinicalLeads(store: Store): Promise<{ name: string }[]> {
  return store
    .select('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select('users.name')
    .where((row) => row.and({ role: 'clinician', status: 'active', clinical_lead: true }))
    .orderBy('users.name')
    .execute();
}

function pick(all: readonly Instrument[], named: Named): Instrument {
  const instrument = findVersion(all, named.code, named.version);
  if (!instrument) throw new Missing('instrument', idOf(named));
  return instrument;
}

function replaced({ name }: Definition): HttpProblem {
  return new HttpProblem(409, 'newer_version', `${name} has a newer version. Look at that one first.`);
}

/** Records who approved a version, and when. A repeat keeps the first record. */
export function approveInstrument(outer: Store, named: Named): Promise<Instrument> {
  demand(outer.actor, 'approve_instruments');
  return outer.transaction(async (store) => {
    const all = await practiceInstruments(store);
    const instrument = pick(all, named);
    if (isUsable(instrument)) return instrument;
    if (instrument !== versionsOf(all, named.code)[0]) throw replaced(instrument);
    const approval = { approved_at: store.now(), approved_by_name: store.actor.name };
    const added = await store
      .insert('instrument_approvals', { code: named.code, version: named.version, ...approval })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirst();
    if (added) await store.audit(eventFor('approve', named));
    return pick(await practiceInstruments(store), named);
  });
}

/** Adds the version after the newest. It is not used until it is approved. */
export function reviseInstrument(outer: Store, named: Named, revision: Revision): Promise<Instrument> {
  demand(outer.actor, 'approve_instruments');
  return outer.transaction(async (store) => {
    const all = await practiceInstruments(store);
    const { approved_at, approved_by_name, ...base } = pick(all, named);
    if (base.version !== versionsOf(all, base.code)[0]?.version) throw replaced(base);
    const definition = reviseDefinition(base, revision, store.actor.name);
    const { code, version } = definition;
    const added = await store
      .insert('instrument_revisions', { code, version, definition, created_at: store.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirst();
    if (!added) throw replaced(base);
    await store.audit(eventFor('create', definition));
    return { ...definition, approved_at: null, approved_by_name: null };
  });
}

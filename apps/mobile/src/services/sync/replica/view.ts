import { replayPending, withUnsentSets, type Replayed, type RosterEntry } from '@dermomap/core';
import { shownItems } from '../queue/items';
import { copyOf, rosterEntryOf, type Copy, type Held } from './copies';

export interface View extends Copy {
  /** The rows that an unsent write makes or changes, and the photos whose files have not uploaded. */
  pendingIds: ReadonlySet<string>;
}

/** Replays the unsent writes of these patients, and of any that a refile ties to them. */
export function replayFor(held: Held, patientIds: readonly string[]): Replayed {
  const shown = shownItems(held.items);
  const tied = new Set(patientIds);
  // A set's loop also visits what is added during it.
  for (const id of tied)
    for (const { patient_ids } of shown)
      if (patient_ids.includes(id)) patient_ids.forEach((other) => tied.add(other));
  return replayPending(
    [...tied].flatMap((id) => copyOf(held, id)?.chart ?? []),
    shown.filter(({ patient_ids }) => patient_ids.some((id) => tied.has(id))),
    { actor: held.actor, instruments: held.instruments ?? [] },
  );
}

/** One patient as screens show them: the server's copy with the unsent writes applied over it. */
export function viewOf(held: Held, patientId: string): View | undefined {
  const copy = copyOf(held, patientId);
  const own = held.items.filter((item) => item.patient_ids.includes(patientId));
  const { ledger, pendingIds } =
    own.length > 0 ? replayFor(held, [patientId]) : { ledger: undefined, pendingIds: new Set<string>() };
  const chart = ledger ? ledger.chart(patientId) : copy?.chart;
  if (!chart || chart.patient.deleted_at) return undefined;
  for (const { lane, hold, write, photo_ids } of own)
    if (lane === 'file' && !hold) for (const id of [write.id, ...photo_ids]) pendingIds.add(id);
  const record = copy?.record && withUnsentSets(copy.record, chart, pendingIds);
  // The list can have a new patient before their write is acknowledged. They have no earlier visits to miss.
  const partial = copy?.partial && !own.some(({ write }) => write.kind === 'patient.create');
  return { chart, partial, record, pendingIds };
}

export interface RosterView {
  entries: RosterEntry[];
  /** The patients with unsent work. */
  pendingIds: ReadonlySet<string>;
}

export function rosterOf(held: Held): RosterView {
  const pendingIds = new Set(held.items.flatMap((item) => item.patient_ids));
  const entries = [...held.roster.values()].filter(({ id }) => !pendingIds.has(id));
  for (const id of pendingIds) {
    const view = viewOf(held, id);
    if (view) entries.push(rosterEntryOf(view, held));
  }
  return { entries, pendingIds };
}

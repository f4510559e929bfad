import {
  applyWrite,
  dependsOn,
  rowsNeededBy,
  ruleOf,
  type Ledger,
  type Ref,
  type Write,
} from '@dermomap/core';
import type { Held } from '../replica/copies';
import { replayFor } from '../replica/view';
import { blockedBy, photoIdsOf, type Item } from '../queue/items';

function refsOf({ kind, id, body }: Write): Ref[] {
  return [{ table: ruleOf(kind).table, id }, ...rowsNeededBy({ kind, id, body } as Write)];
}

/** The patients that a write names outright, whose stored copies are needed to check it. */
export function patientsNamedBy(writes: readonly Write[]): string[] {
  return writes.flatMap(refsOf).flatMap(({ table, id }) => (table === 'patients' ? id : []));
}

/** The patients whose charts, or unsent work, hold a row that the writes need. */
function patientsBehind(held: Held, writes: readonly Write[]): string[] {
  const refs = writes.flatMap(refsOf);
  const inCopies = [...held.copies].filter(([, { chart }]) =>
    refs.some(({ table, id }) => table !== 'patients' && chart[table].some((row) => row.id === id)),
  );
  return [
    ...patientsNamedBy(writes),
    ...inCopies.map(([id]) => id),
    ...held.items.flatMap((item) => (item.lane === 'record' ? item.patient_ids : [])),
  ];
}

function ownersOf(ledger: Ledger, write: Write): string[] {
  return refsOf(write).flatMap(({ table, id }) => {
    const row = ledger.find(table, id);
    return row ? ('patient_id' in row ? row.patient_id : row.id) : [];
  });
}

function subjectOf(ledger: Ledger, write: Write): Item['subject'] | undefined {
  const { table } = ruleOf(write.kind);
  const row = ledger.find(table, write.id);
  if (!row) return undefined;
  const encounter_id = 'encounter_id' in row ? row.encounter_id : table === 'encounters' ? row.id : undefined;
  return {
    row,
    patient_name: ledger.find('patients', 'patient_id' in row ? row.patient_id : row.id)?.display_name ?? '',
    encounter_id,
    date: ledger.find('encounters', encounter_id ?? '')?.date,
    site: 'site_id' in row ? ledger.find('sites', row.site_id) : undefined,
  };
}

/** Checks writes against the charts as shown, and makes their items. Throws the first `Refusal`. */
export function itemsFor(held: Held, writes: readonly Write[], now: string, newId: () => string): Item[] {
  const { ledger } = replayFor(held, patientsBehind(held, writes));
  const context = { actor: held.actor, instruments: held.instruments ?? [], now, side: 'device' } as const;
  const neverMade = held.items.filter(
    ({ hold, lane, write }) => hold && lane === 'record' && ruleOf(write.kind).method === 'PUT',
  );
  let seq = Math.floor(held.items.at(-1)?.seq ?? 0);

  return writes.flatMap((write) => {
    const before = { owners: ownersOf(ledger, write), subject: subjectOf(ledger, write) };
    const changes = applyWrite(ledger, write, context);
    // A second press of the same button.
    if (changes.length === 0 && ruleOf(write.kind).method === 'PUT') return [];
    const blocker = neverMade.find((refused) => dependsOn(write, refused.write));
    const item: Item = {
      key: newId(),
      seq: ++seq,
      lane: 'record',
      write,
      queued_at: now,
      patient_ids: [...new Set([...ownersOf(ledger, write), ...before.owners])],
      photo_ids: photoIdsOf(write),
      subject: subjectOf(ledger, write) ?? before.subject ?? { patient_name: '' },
      hold: blocker && blockedBy(blocker),
    };
    if (blocker && ruleOf(write.kind).method === 'PUT') neverMade.push(item);
    return item;
  });
}

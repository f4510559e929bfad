import {
  applyWrite,
  rowsNeededBy,
  Refusal,
  ruleOf,
  type Change,
  type WriteContext,
  type Ledger,
  type Ref,
  type Write,
} from '@dermomap/core';
import type { Held } from '../replica/copies';
import { replayFor } from '../replica/view';
import { blockedBy, photoIdsOf, restsOn, type Hold, type Item } from '../queue/items';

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

function itemOf(ledger: Ledger, write: Write, apply: () => void): Omit<Item, 'key' | 'seq' | 'queued_at'> {
  const before = { owners: ownersOf(ledger, write), subject: subjectOf(ledger, write) };
  apply();
  return {
    lane: 'record',
    write,
    patient_ids: [...new Set([...ownersOf(ledger, write), ...before.owners])],
    photo_ids: photoIdsOf(write),
    subject: subjectOf(ledger, write) ?? before.subject ?? { patient_name: '' },
  };
}

const contextOf = ({ actor, instruments = [] }: Held, now: string): WriteContext => ({
  actor,
  instruments,
  now,
  side: 'device',
});
const lastSeq = ({ items }: Held): number => Math.floor(items.at(-1)?.seq ?? 0);

/** Whether the record has changed under the user's input, which no correction of a form would mend. */
export function isOvertaken(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  if (error.code !== 'invalid') return error.code === 'encounter_signed' || error.code === 'not_found';
  return error.errors.every(({ field }) => /^date$|_ids?$/.test(field));
}

/** Held items for writes that the charts no longer take. Each is worked out as if its encounter were still open. */
export function heldItemsFor(
  held: Held,
  writes: readonly Write[],
  { now, newId, hold, patientId }: { now: string; newId(): string; hold: Hold; patientId?: string },
): Item[] {
  const { ledger } = replayFor(held, [...patientsBehind(held, writes), ...(patientId ? [patientId] : [])]);
  for (const encounter of ledger.where('encounters', () => true))
    if (hold.code === 'encounter_signed') ledger.update('encounters', encounter, { state: 'draft' });
  return writes.map((write, index) => {
    const item = itemOf(ledger, write, () => {
      try {
        applyWrite(ledger, write, contextOf(held, now));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    });
    const encounter_id = refsOf(write).find(({ table }) => table === 'encounters')?.id;
    const encounter = ledger.find('encounters', encounter_id ?? '');
    // A photo that the write names may have moved to another patient. The work is still this one's.
    const [owner] = [patientId ?? encounter?.patient_id ?? [], item.patient_ids].flat();
    const site = refsOf(write).find(({ table }) => table === 'sites');
    const subject = {
      encounter_id,
      date: encounter?.date,
      site: site && ledger.find('sites', site.id),
      ...item.subject,
      patient_name: ledger.find('patients', owner ?? '')?.display_name ?? '',
    };
    const place = { key: newId(), seq: lastSeq(held) + 1 + index, queued_at: now };
    return { ...item, ...place, patient_ids: owner ? [owner] : [], subject, hold };
  });
}

/** Checks writes against the charts as shown, and makes their items. Throws the first `Refusal`. */
export function itemsFor(held: Held, writes: readonly Write[], now: string, newId: () => string): Item[] {
  const { ledger } = replayFor(held, patientsBehind(held, writes));
  const neverMade = held.items.filter(
    ({ hold, lane, write }) => hold && lane === 'record' && ruleOf(write.kind).method === 'PUT',
  );
  let seq = lastSeq(held);

  return writes.flatMap((write) => {
    let changes: Change[] = [];
    const made = itemOf(ledger, write, () => (changes = applyWrite(ledger, write, contextOf(held, now))));
    // A second press of the same button.
    if (changes.length === 0 && ruleOf(write.kind).method === 'PUT') return [];
    const blocker = neverMade.find((refused) => restsOn(write, refused.write));
    const item = { ...made, key: newId(), seq: ++seq, queued_at: now, hold: blocker && blockedBy(blocker) };
    if (blocker && ruleOf(write.kind).method === 'PUT') neverMade.push(item);
    return item;
  });
}

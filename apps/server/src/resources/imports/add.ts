import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  applyWrite,
  auditEntriesFor,
  chartNumberKey,
  EMPTY_SUMMARY,
  ledgerOf,
  Refusal,
  searchText,
  type ImportOutcome,
  type Patient,
  type WriteBody,
} from '@dermomap/core';
import { v7 as timeOrderedId } from 'uuid';
import type { NewAuditEvent } from '../../platform/store/audit';
import type { Store } from '../../platform/store/store';
import { searchFragments } from '../charts/searchIndex';
import { alreadyThere } from './rows';

type NewPatient = WriteBody<'patient.create'>;

interface Decided {
  patient: Patient;
  events: NewAuditEvent[];
}

/** SQLite has one connection, so everyone else waits for as long as one commit takes. */
const PER_COMMIT = 20;

/** The same rule decides as for the patient form. Throws its `Refusal`. */
function decide(store: Store, body: NewPatient): Decided {
  // Random ids would scatter over every index, and a commit pays for each page that it touches.
  const write = { kind: 'patient.create', id: timeOrderedId(), body } as const;
  const ledger = ledgerOf([]);
  const changes = applyWrite(ledger, write, {
    actor: store.actor,
    now: store.now(),
    instruments: [],
    side: 'server',
  });
  return { patient: ledger.get('patients', write.id), events: auditEntriesFor(write, changes) };
}

/**
 * Stores what `saveChanges` would, with one statement for each table in place of a dozen for each patient. Gives
 * those whose chart number was taken.
 */
async function saveNew(store: Store, decided: Decided[]): Promise<Patient[]> {
  const { counter } = await store
    .insert('rosters', { epoch: randomUUID(), counter: decided.length })
    .onConflict((conflict) =>
      conflict
        .column('practice_id')
        .doUpdateSet((row) => ({ counter: row('rosters.counter', '+', decided.length) })),
    )
    .returning('counter')
    .executeTakeFirstOrThrow();
  const rows = decided.map(({ patient }, index) => ({
    ...patient,
    search_text: searchText(patient),
    chart_no_key: chartNumberKey(patient.chart_no),
    revision: Date.now(),
    summary: EMPTY_SUMMARY,
    roster_version: counter - decided.length + index + 1,
  }));
  const inserted = await store
    .insert('patients', rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const ids = new Set(inserted.map(({ id }) => id));
  const added = decided.filter(({ patient }) => ids.has(patient.id));
  if (added.length > 0) {
    const fragments = added.flatMap(({ patient }) =>
      searchFragments(patient).map((fragment) => ({ fragment, patient_id: patient.id })),
    );
    await store.insert('search_fragments', fragments).execute();
    await store
      .insert(
        'record_ids',
        [...ids].map((id) => ({ id, patient_id: id, table_name: 'patients' as const, deleted: false })),
      )
      .execute();
    await store.audit(...added.flatMap(({ events }) => events));
  }
  return decided.flatMap(({ patient }) => (ids.has(patient.id) ? [] : patient));
}

/** Adds each patient whose chart number is new. Sending a list again changes nothing. */
export async function addPatients(outer: Store, patients: NewPatient[]): Promise<ImportOutcome> {
  const skipped: ImportOutcome['skipped'] = [];
  for (let start = 0; start < patients.length; start += PER_COMMIT) {
    const decided = patients.slice(start, start + PER_COMMIT).flatMap((body) => {
      try {
        return decide(outer, body);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        skipped.push({ chart_no: body.chart_no, problem: error.message });
        return [];
      }
    });
    const taken = decided.length > 0 ? await outer.transaction((store) => saveNew(store, decided)) : [];
    skipped.push(...taken.map(({ chart_no }) => ({ chart_no, problem: alreadyThere(chart_no) })));
    await setImmediate();
  }
  return { added: patients.length - skipped.length, skipped };
}

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { chartNumberKey, Refusal, type ImportOutcome, type WriteBody } from '@dermomap/core';
import type { Store } from '../../platform/store/store';
import { submitWrite } from '../charts/submit';
import { alreadyThere } from './rows';

type NewPatient = WriteBody<'patient.create'>;

/** SQLite has one connection, so everyone else waits for as long as one commit takes. */
const PER_COMMIT = 12;

async function addFew(store: Store, patients: NewPatient[]): Promise<ImportOutcome['skipped']> {
  const keys = patients.map(({ chart_no }) => chartNumberKey(chart_no));
  const held = await store
    .select('patients')
    .select('chart_no_key')
    .where('chart_no_key', 'in', keys)
    .execute();
  const taken = new Set(held.map((row) => row.chart_no_key));
  const skipped: ImportOutcome['skipped'] = [];
  for (const body of patients) {
    const { chart_no } = body;
    if (taken.has(chartNumberKey(chart_no))) {
      skipped.push({ chart_no, problem: alreadyThere(chart_no) });
      continue;
    }
    try {
      await submitWrite(store, { kind: 'patient.create', id: randomUUID(), body });
      taken.add(chartNumberKey(chart_no));
    } catch (error) {
      // A rule refuses before anything is written, so the transaction can go on.
      if (!(error instanceof Refusal && error.code === 'invalid')) throw error;
      skipped.push({ chart_no, problem: error.message });
    }
  }
  return skipped;
}

/** Adds each patient whose chart number is new, as the form would. Sending a list again changes nothing. */
export async function addPatients(outer: Store, patients: NewPatient[]): Promise<ImportOutcome> {
  const skipped: ImportOutcome['skipped'] = [];
  for (let start = 0; start < patients.length; start += PER_COMMIT) {
    const few = patients.slice(start, start + PER_COMMIT);
    skipped.push(...(await outer.transaction((store) => addFew(store, few))));
    await setImmediate();
  }
  return { added: patients.length - skipped.length, skipped };
}

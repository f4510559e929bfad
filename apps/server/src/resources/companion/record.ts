import { companionRecord, sameOpening, updatesOf, type CompanionRecord, type Opening } from '@dermomap/core';
import type { Store } from '../../platform/store/store';
import { readLinkedChart } from '../charts/load';
import { practiceInstruments } from '../instruments/queries';

/** All that the caller may see of a patient whom they are linked to. */
export async function readCompanionRecord(store: Store, patientId: string): Promise<CompanionRecord> {
  const chart = await readLinkedChart(store, patientId);
  const { user_id } = store.actor;
  const openings = await store
    .select('openings')
    .select(['id', 'shared_at'])
    .where('patient_id', '=', patientId)
    .where('user_id', '=', user_id)
    .execute();
  return companionRecord(chart, await store.practice(), await practiceInstruments(store), {
    id: user_id,
    openings,
  });
}

/** Whatever is not, or no longer, shared with the caller at that time is passed over. The first opening stands. */
export async function noteOpenings(store: Store, patient_id: string, sent: Opening[]): Promise<void> {
  const rows = updatesOf(await readCompanionRecord(store, patient_id))
    .filter((update) => !update.opened && sent.some((opening) => sameOpening(opening, update)))
    .map(({ id, shared_at }) => ({
      id,
      shared_at,
      patient_id,
      user_id: store.actor.user_id,
      opened_at: store.now(),
    }));
  if (rows.length === 0) return;
  await store
    .insert('openings', rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

import { derivedId } from '../../values/hash';
import type { Ledger } from '../ledger/ledger';
import type { Rows } from '../ledger/rows';
import type { HomeSet } from './schema';

export function homeSetOf(ledger: Ledger, setId: string, patientId: string): HomeSet | undefined {
  return ledger.where('home_sets', (set) => set.set_id === setId && set.patient_id === patientId)[0];
}

/** The place of the last set that the patient has sent, or 0. */
export function lastSetSeq(ledger: Ledger, patientId: string): number {
  return Math.max(
    0,
    ...ledger.where('home_sets', (set) => set.patient_id === patientId).map(({ seq }) => seq),
  );
}

export function addHomeSet(
  ledger: Ledger,
  { id, practice_id, patient_id, date }: Rows['encounters'],
  facts: Pick<HomeSet, 'created_at' | 'sent_by' | 'photo_ids' | 'moved_from'>,
): void {
  ledger.insert('home_sets', {
    ...facts,
    id: derivedId('home set', id, patient_id),
    set_id: id,
    practice_id,
    patient_id,
    date,
    seq: lastSetSeq(ledger, patient_id) + 1,
    moved_ids: [],
    altered_at: null,
  });
}

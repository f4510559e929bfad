import { derivedId } from '../../values/hash';
import { invalid } from '../../values/refusal';
import { slotKey } from '../../values/slots';
import { blankDraft } from '../encounter/writes';
import { STAYS, type Move, type Refiling } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';
import type { HomeSet } from './schema';
import { addHomeSet, homeSetOf } from './sets';

const sentAs = (set: HomeSet): string => set.moved_from ?? set.set_id;
const including = (ids: string[], more: string[]): string[] => [...new Set([...ids, ...more])];

/** Notes on both patients' sides that a photo, or the set's whole encounter, went from one to the other. */
function noteMove(ledger: Ledger, from: HomeSet, id: string, { target, now }: Move): void {
  ledger.update('home_sets', from, { moved_ids: including(from.moved_ids, [id]), altered_at: now });
  const photo_ids = id === from.set_id ? [] : [id];
  const there = homeSetOf(ledger, target.id, target.patient_id);
  if (there) {
    ledger.update('home_sets', there, {
      photo_ids: including(there.photo_ids, photo_ids),
      moved_ids: there.moved_ids.filter((moved) => moved !== id),
    });
  } else {
    const { created_at, sent_by } = from;
    addHomeSet(ledger, target, { created_at, sent_by, photo_ids, moved_from: sentAs(from) });
  }
}

export const homeSetRefiling: Refiling<HomeSet> = {
  ...STAYS,

  /** A home photo stays one: it goes into a home set of the other patient, or back into the set that it came in. */
  divert(ledger, photo, { patient_id, practice_id }, now) {
    const from = homeSetOf(ledger, photo.encounter_id, photo.patient_id);
    const shots = ledger.where(
      'global_photos',
      (row) => row.encounter_id === photo.encounter_id && slotKey(row) === slotKey(photo),
    );
    if (!from || shots.every(({ origin }) => origin === 'clinic')) return undefined;
    if (patient_id === photo.patient_id) {
      const message =
        'A photo from home stays in its home set. It can go to another angle, or to another patient.';
      throw invalid({ field: 'encounter_id', message });
    }
    const kin = ledger.where(
      'home_sets',
      (set) => set.patient_id === patient_id && sentAs(set) === sentAs(from),
    );
    const [open] = ledger.where(
      'encounters',
      (row) =>
        row.patient_id === patient_id && row.state === 'draft' && kin.some((set) => set.set_id === row.id),
    );
    if (open) return open;
    // Derived, so that the device and the server give it the same id. The count keeps a discarded one's id unused.
    const id = derivedId('moved set', sentAs(from), patient_id, String(kin.length));
    const { date } = ledger.get('encounters', from.set_id);
    ledger.insert('encounters', {
      ...blankDraft({ id, practice_id, patient_id, created_at: now }, date),
      source: 'patient',
    });
    return ledger.get('encounters', id);
  },

  leftBy(ledger, departure) {
    const { table, row, move, now } = departure;
    const setId =
      table === 'encounters'
        ? row.id
        : table === 'global_photos' && row.origin === 'patient' && row.encounter_id;
    const from = setId && 'patient_id' in row ? homeSetOf(ledger, setId, row.patient_id) : undefined;
    if (!from) return;
    if (!move) ledger.update('home_sets', from, { altered_at: now });
    else if (move.target.patient_id !== from.patient_id) noteMove(ledger, from, row.id, move);
  },
};

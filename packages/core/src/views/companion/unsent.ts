import { blankDraft } from '../../records/encounter/writes';
import { emptyChart } from '../../records/kinds';
import type { Chart } from '../../records/ledger/rows';
import { awaitingBytes } from '../../records/photo/file';
import { slotKey } from '../../values/slots';
import type { CompanionRecord } from './companion';
import { receiptsOf, type Receipt } from './receipts';

// A companion holds no chart. These two let its writes be checked and replayed like any other.

/** The home sets of a record as a chart, with as much in it as the patient's own writes look at. */
export function chartOfRecord({ patient, practice, receipts }: CompanionRecord): Chart {
  const inChart = { practice_id: practice.id, patient_id: patient.id };
  const unknown = { chart_no: '', birth_date: '', sex: 'unknown', created_at: '' } as const;
  const chart = emptyChart({
    ...patient,
    ...unknown,
    practice_id: practice.id,
    companion_user_id: null,
    deleted_at: null,
  });
  for (const {
    id,
    date,
    seq,
    created_at,
    patient_note,
    photos,
    answers,
    photo_note,
    can_take_back,
  } of receipts) {
    const row = { ...inChart, id, created_at };
    const photo_ids = photos.map((photo) => photo.id);
    const unmoved = { sent_by: null, moved_ids: [], moved_from: null, altered_at: null };
    chart.home_sets.push({ ...row, ...unmoved, set_id: id, date, seq, photo_ids });
    chart.encounters.push({ ...blankDraft(row, date), source: 'patient', patient_note });
    chart.check_ins.push({ ...row, encounter_id: id, answers, photo_note });
    if (!can_take_back)
      chart.home_reviews.push({ ...row, set_id: id, author_name: null, text: '', withdrawn: false });
    for (const [at, { replaced, ...photo }] of photos.entries()) {
      const place = { encounter_id: id, seq: at, superseded: replaced, origin: 'patient' } as const;
      chart.global_photos.push({ ...row, ...awaitingBytes({ sha256: '' }, created_at), ...place, ...photo });
    }
  }
  return chart;
}

function answering(receipt: Receipt, unsent: Receipt[]): Receipt {
  const retakes = receipt.retakes.map((retake) => ({
    ...retake,
    views: retake.views.map((view) => {
      const set = unsent.find(({ photos }) => photos.some((photo) => slotKey(photo) === slotKey(view)));
      return view.answered_in || !set
        ? view
        : { ...view, answered_in: { id: set.id, date: set.date, source: 'patient' as const } };
    }),
  }));
  return { ...receipt, retakes };
}

/**
 * The record with what this device has done since it was fetched. `chart` is its `chartOfRecord` with those writes
 * applied, and `pendingIds` names the sets that the server does not have yet.
 */
export function withUnsentSets(
  record: CompanionRecord,
  chart: Chart,
  pendingIds: ReadonlySet<string>,
): CompanionRecord {
  const local = receiptsOf(chart);
  const unsent = local
    .filter(({ id }) => !record.receipts.some((receipt) => receipt.id === id))
    .map((set) => (pendingIds.has(set.id) ? { ...set, status: 'waiting' as const } : set));
  const fetched = record.receipts.flatMap((receipt) => {
    const set = local.find(({ id }) => id === receipt.id);
    if (!set) return [];
    return answering(
      receipt.status === 'waiting' ? { ...receipt, status: set.status, photos: set.photos } : receipt,
      unsent,
    );
  });
  return { ...record, receipts: [...fetched, ...unsent] };
}

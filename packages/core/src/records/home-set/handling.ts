import type { Chart } from '../ledger/rows';
import type { HomeSet } from './schema';

/** When a clinician first reviewed a set. Scoring or signing it counts as that. */
export function reviewedAt(chart: Chart, setId: string): string | null {
  const times = [
    ...chart.home_reviews.filter((review) => review.set_id === setId).map((review) => review.created_at),
    ...chart.score_entries.flatMap((score) =>
      score.encounter_id === setId && score.rated ? score.entered_at : [],
    ),
    ...chart.encounters.flatMap((encounter) => (encounter.id === setId ? (encounter.signed_at ?? []) : [])),
  ];
  return times.sort()[0] ?? null;
}

/** Only a set that the clinic has not touched is the patient's to delete. */
export function canTakeBack(chart: Chart, set: HomeSet): boolean {
  const inSet = (row: { encounter_id: string }): boolean => row.encounter_id === set.set_id;
  const photos = chart.global_photos.filter(inSet);
  const asSent =
    photos.length === set.photo_ids.length && photos.every(({ id }) => set.photo_ids.includes(id));
  return (
    asSent &&
    set.moved_from === null &&
    chart.encounters.some(({ id, notes }) => id === set.set_id && notes === '') &&
    !chart.close_ups.some(inSet) &&
    !chart.score_entries.some(inSet) &&
    reviewedAt(chart, set.set_id) === null
  );
}

import { z } from 'zod';
import { hasAnswers, sharedCheckInSchema } from '../../records/check-in';
import { sharedReplySchema } from '../../records/home-review';
import { canTakeBack, reviewedAt, sharedHomeSetSchema, type HomeSet } from '../../records/home-set';
import { sharedPart } from '../../records/ledger/kind';
import type { Chart } from '../../records/ledger/rows';
import { photoSchema, type Photo } from '../../records/photo';
import { homeViewSchema } from '../../records/retake-request';
import { angleCodeSchema } from '../../values/angles';
import { groupedBy, sortedBy } from '../../values/lists';
import { slotKey, slotOrder } from '../../values/slots';
import { idsInError, photoOf } from '../visits/visits';
import { retakeSchema, retakesOf, type PossibleAnswer } from './retakes';

/** A photo of an angle, or an extra one. */
export const viewPhotoSchema = photoSchema.extend(homeViewSchema.shape);
export type ViewPhoto = z.infer<typeof viewPhotoSchema>;

/** What a patient sees of a home set before it is released: what they sent, and what became of it. */
export const receiptSchema = sharedHomeSetSchema.extend({
  ...sharedCheckInSchema.shape,
  /** The id of its encounter. */
  id: z.string(),
  /** `failed`: every file was refused. `moved` and `removed`: the clinic has left nothing of it in this record. */
  status: z.enum(['waiting', 'received', 'reviewed', 'failed', 'moved', 'removed']),
  patient_note: z.string(),
  /** A photo is `replaced` once the clinic has asked for it again, or put another in its place. */
  photos: z.array(viewPhotoSchema.extend({ replaced: z.boolean() })),
  /** Of the photos sent, how many the clinic moved to another patient, and how many it deleted or struck. */
  moved_count: z.int(),
  removed_count: z.int(),
  /** It was sent under another patient, and the clinic moved it here. */
  moved_here: z.boolean(),
  can_take_back: z.boolean(),
  reviewed_at: z.string().nullable(),
  replies: z.array(sharedReplySchema),
  retakes: z.array(retakeSchema),
  /** All of `retakes` in short. */
  retake_angles: z.array(angleCodeSchema),
  retake_reason: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const isUsablePhoto = (photo: Photo): boolean => photo.upload_state !== 'failed';

type Content = Pick<Receipt, 'answers' | 'patient_note' | 'reviewed_at'> & { photos: Photo[] };

function statusOf(set: HomeSet, { photos, answers, patient_note, reviewed_at }: Content): Receipt['status'] {
  if (photos.length === 0 && !hasAnswers(answers) && patient_note === '') {
    const moved = set.photo_ids.length > 0 && set.photo_ids.every((id) => set.moved_ids.includes(id));
    return moved || set.moved_ids.includes(set.set_id) ? 'moved' : 'removed';
  }
  if (reviewed_at) return 'reviewed';
  if (photos.some(({ upload_state }) => upload_state === 'queued' || upload_state === 'uploading'))
    return 'waiting';
  return photos.length === 0 || photos.some(isUsablePhoto) || hasAnswers(answers) ? 'received' : 'failed';
}

/**
 * In the order that they reached the server. With a `readerId`, a set that the clinic moved here from another patient
 * is left out unless that account sent it: a slip in refiling must show nobody a stranger's photo.
 */
export function receiptsOf(chart: Chart, readerId?: string): Receipt[] {
  if (chart.home_sets.length === 0) return [];
  const inError = idsInError(chart);
  const standing = new Map(
    chart.encounters.flatMap((row) => (inError.has(row.id) ? [] : [[row.id, row] as const])),
  );
  const photosIn = groupedBy(
    sortedBy(
      chart.global_photos.filter((photo) => !inError.has(photo.id) && standing.has(photo.encounter_id)),
      slotOrder,
    ),
    (photo) => photo.encounter_id,
  );
  const sentIn = (setId: string): Chart['global_photos'] =>
    photosIn(setId).filter(({ origin }) => origin === 'patient');
  const sets = sortedBy(chart.home_sets, (set) => set.seq).filter(
    (set) => readerId === undefined || set.moved_from === null || set.sent_by === readerId,
  );
  const candidates: PossibleAnswer[] = [
    ...sets.map(({ set_id: id, date, seq }) => ({ id, date, seq, photos: sentIn(id).filter(isUsablePhoto) })),
    ...[...standing.values()]
      .filter(({ source, released }) => source === 'clinic' && released)
      .map(({ id, date }) => ({ id, date, photos: photosIn(id).filter(isUsablePhoto) })),
  ];
  const retakesIn = groupedBy(retakesOf(chart, candidates), (retake) => retake.set_id);
  const repliesIn = groupedBy(
    sortedBy(chart.home_reviews, ({ created_at }) => created_at).filter(
      (row) => row.text !== '' && !row.withdrawn,
    ),
    (review) => review.set_id,
  );

  return sets.flatMap((set) => {
    const id = set.set_id;
    const encounter = standing.get(id);
    const checkIn = encounter && chart.check_ins.find((row) => row.encounter_id === id);
    const [retakes, replies] = [retakesIn(id), repliesIn(id)];
    const asked = retakes.flatMap((retake) => retake.views);
    const photos = sentIn(id).map((photo) => ({
      ...photoOf(photo),
      angle_code: photo.angle_code,
      label: photo.label,
      replaced: photo.superseded || asked.some((view) => slotKey(view) === slotKey(photo)),
    }));
    const content = {
      ...sharedPart(sharedCheckInSchema, checkIn ?? { answers: {}, photo_note: '' }),
      patient_note: encounter?.patient_note ?? '',
      reviewed_at: reviewedAt(chart, id),
      photos,
    };
    const status = statusOf(set, content);
    const moved_here = set.moved_from !== null;
    // Nothing was sent for this patient, and nothing is left.
    if (moved_here && ['moved', 'removed'].includes(status) && retakes.length + replies.length === 0)
      return [];
    const gone = set.photo_ids.filter((photoId) => !photos.some((photo) => photo.id === photoId));
    const moved_count = gone.filter((photoId) => set.moved_ids.includes(photoId)).length;
    return {
      ...sharedPart(sharedHomeSetSchema, set),
      ...content,
      id,
      date: encounter?.date ?? set.date,
      status,
      moved_count,
      removed_count: gone.length - moved_count,
      moved_here,
      can_take_back: canTakeBack(chart, set),
      replies: replies.map((reply) => sharedPart(sharedReplySchema, reply)),
      retakes,
      retake_angles: [...new Set(asked.flatMap((view) => view.angle_code ?? []))],
      retake_reason: retakes.map((retake) => retake.reason).join('\n'),
    };
  });
}

import { z } from 'zod';
import { ANGLES } from '../../values/angles';
import { sortedBy } from '../../values/lists';
import { encounterSchema, type Encounter } from '../../records/encounter/schema';
import type { Chart } from '../../records/ledger/rows';
import type { Photo } from '../../records/photo/schema';
import { idsInError, inDateOrder, anglePhotoOf, visitPhotoSchema } from '../visits/visits';

/** What a patient sees of a home set before it is released: what they sent, and how far it has got. */
export const receiptSchema = encounterSchema
  .pick({
    id: true,
    date: true,
    created_at: true,
    patient_note: true,
    reviewed_at: true,
    retake_angles: true,
    retake_reason: true,
  })
  .extend({
    /** `failed` means that every file was refused. */
    status: z.enum(['waiting', 'received', 'reviewed', 'failed']),
    photos: z.array(visitPhotoSchema),
  });
export type Receipt = z.infer<typeof receiptSchema>;

export function homeSetStatus(
  set: Pick<Encounter, 'reviewed_at'>,
  sent: readonly Photo[],
): Receipt['status'] {
  if (set.reviewed_at) return 'reviewed';
  if (sent.some((photo) => photo.upload_state === 'queued' || photo.upload_state === 'uploading'))
    return 'waiting';
  return sent.some((photo) => photo.upload_state === 'stored') ? 'received' : 'failed';
}

/** Oldest first. */
export function receiptsOf(chart: Chart): Receipt[] {
  const inError = idsInError(chart);
  const own = chart.global_photos.filter((photo) => photo.origin === 'patient' && !inError.has(photo.id));
  return inDateOrder(chart.encounters)
    .filter((encounter) => encounter.source === 'patient' && !inError.has(encounter.id))
    .map(({ id, date, created_at, patient_note, reviewed_at, retake_angles, retake_reason }) => {
      const sent = own.filter((photo) => photo.encounter_id === id);
      const photos = sortedBy(sent.flatMap(anglePhotoOf), (photo) => ANGLES[photo.angle_code].sort);
      const status = homeSetStatus({ reviewed_at }, photos);
      return {
        id,
        date,
        created_at,
        patient_note,
        reviewed_at,
        retake_angles,
        retake_reason,
        status,
        photos,
      };
    });
}

import { z } from 'zod';
import { OWN_PHOTO_LABEL } from '../../records/check-in';
import type { Chart } from '../../records/ledger/rows';
import { homeViewSchema } from '../../records/retake-request';
import { slotKey } from '../../values/slots';
import { visitsOf } from '../visits/visits';
import { openingSchema, planOf, releasedVisitsOf } from './companion';
import { dayOfPhoto, nextPhotosDue, photoSetsOf } from './homePhotos';
import { framesOf, type Frame } from './progress';
import { receiptsOf, type Receipt } from './receipts';
import { openRetakes, viewsAskedAgain } from './retakes';

// Home sets as the clinic reads them.

/** The sets that have fully arrived and wait for a clinician, in the order that they came. */
export function awaitingReview(chart: Chart): { id: string; date: string; photo_count: number }[] {
  return receiptsOf(chart)
    .filter((set) => set.status === 'received')
    .map(({ id, date, photos }) => ({ id, date, photo_count: photos.length }));
}

export interface ReviewPair {
  photo: Receipt['photos'][number];
  date: string;
  /** The same view the last time before, and at the last clinic visit where that is another. The later comes first. */
  earlier: Frame[];
}

/** Each photo of a set with what it is read against. */
export function reviewPairsOf(chart: Chart, set: Receipt): ReviewPair[] {
  const visits = visitsOf(chart).filter((visit) => visit.source === 'clinic');
  const frames = framesOf(
    photoSetsOf({ visits, receipts: receiptsOf(chart).filter(({ seq }) => seq < set.seq) }),
  );
  return set.photos.map((photo) => {
    const date = dayOfPhoto({ date: set.date, source: 'patient' }, photo);
    const before = frames.filter(
      (frame) =>
        frame.date <= date && slotKey(frame.photo) === slotKey(photo) && photo.label !== OWN_PHOTO_LABEL,
    );
    const lastTimes = [before.at(-1), before.filter((frame) => frame.source === 'clinic').at(-1)];
    return { photo, date, earlier: [...new Set(lastTimes)].filter((frame) => frame !== undefined) };
  });
}

/** What the clinic expects from a patient at home. */
export const expectedSchema = z.object({
  due_on: z.string().nullable(),
  /** The oldest retake request that is still open, with the views of all such. */
  retake: z.object({ set_id: z.string(), asked_at: z.string(), views: z.array(homeViewSchema) }).nullable(),
});
export type Expected = z.infer<typeof expectedSchema>;

export function expectedOf(chart: Chart): Expected {
  const receipts = receiptsOf(chart);
  const open = openRetakes({ receipts });
  const [first] = open;
  return {
    due_on:
      nextPhotosDue({
        patient: chart.patient,
        plan: planOf(chart),
        visits: releasedVisitsOf(chart),
        receipts,
      }) ?? null,
    retake: first ? { set_id: first.set_id, asked_at: first.created_at, views: viewsAskedAgain(open) } : null,
  };
}

export const noMailReasonSchema = z.enum([
  'no_mail_server',
  'no_access',
  'invited',
  'unconfirmed',
  'paused',
  'refused',
]);
export type NoMailReason = z.infer<typeof noMailReasonSchema>;

/** A patient whose photos are overdue, or whose retake is still open. `due_on` is null unless it has passed. */
export const followUpSchema = expectedSchema.extend({
  patient_id: z.string(),
  reminded_at: z.string().nullable(),
  /** Why no reminder can reach anyone who follows this patient. */
  no_mail: noMailReasonSchema.nullable(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const openedBySchema = openingSchema.extend({ opened_at: z.string(), name: z.string() });
export type OpenedBy = z.infer<typeof openedBySchema>;

import { z } from 'zod';
import { inEncounter } from '../ledger/columns';

/** By instrument code, then by item id. Items and their answers are the same in every version of an instrument. */
export const answersSchema = z.record(z.string(), z.record(z.string(), z.number()));
export type Answers = z.infer<typeof answersSchema>;

/** What a patient reported with a home set. It is never a score: a clinician may take its answers into one. */
export const checkInSchema = z.object({
  ...inEncounter,
  answers: answersSchema,
  /** What the photo of the patient's own choosing shows. */
  photo_note: z.string(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const sharedCheckInSchema = checkInSchema.pick({ answers: true, photo_note: true });

/** The label of the one photo in a set that the patient chose to add. */
export const OWN_PHOTO_LABEL = 'Patient’s choice';

declare module '../ledger/rows' {
  interface Rows {
    check_ins: CheckIn;
  }
}

import { z } from 'zod';
import { date, id, inChart, instant } from '../ledger/columns';

/** The author is null where nothing says who wrote it. */
const replacedNoteSchema = z.object({
  text: z.string(),
  author_id: id.nullable(),
  author_name: z.string().nullable(),
});
export type ReplacedNote = z.infer<typeof replacedNoteSchema>;

export const encounterSchema = z.object({
  ...inChart,
  date,
  clinician_id: id.nullable(),
  source: z.enum(['clinic', 'patient']),
  state: z.enum(['draft', 'signed']),
  /** When the server received the signature. */
  signed_at: instant.nullable(),
  /** When it was made, by the device's own clock. It is only shown, and orders nothing. */
  signed_device_at: instant.nullable(),
  signed_by_name: z.string().nullable(),
  released: z.boolean(),
  /** When it was last released, or given another message. */
  released_at: instant.nullable(),
  release_message: z.string(),
  /** The earlier shots that the clinician confirmed for the patient, as a score's evidence. */
  shared_shot_ids: z.array(id),
  notes: z.string(),
  /** Who last wrote the notes. */
  notes_author_id: id.nullable(),
  notes_author_name: z.string().nullable(),
  /** Notes that a later write replaced: see `withNotes`. */
  overwritten_notes: z.array(replacedNoteSchema),
  patient_note: z.string(),
});
export type Encounter = z.infer<typeof encounterSchema>;

/** Notes are never among them. */
export const sharedEncounterSchema = encounterSchema.pick({
  id: true,
  date: true,
  source: true,
  state: true,
  released: true,
  released_at: true,
  release_message: true,
  shared_shot_ids: true,
  signed_at: true,
  signed_device_at: true,
  signed_by_name: true,
});

declare module '../ledger/rows' {
  interface Rows {
    encounters: Encounter;
  }
}

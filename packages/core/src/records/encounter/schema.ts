import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { date, id, inChart, instant } from '../ledger/columns';

export const encounterSchema = z.object({
  ...inChart,
  date,
  clinician_id: id.nullable(),
  source: z.enum(['clinic', 'patient']),
  state: z.enum(['draft', 'signed']),
  signed_at: instant.nullable(),
  signed_by_name: z.string().nullable(),
  released: z.boolean(),
  release_message: z.string(),
  notes: z.string(),
  /** Notes that a later write replaced without having seen them. */
  overwritten_notes: z.array(z.string()),
  patient_note: z.string(),
  reviewed_at: instant.nullable(),
  retake_angles: z.array(angleCodeSchema),
  retake_reason: z.string(),
});
export type Encounter = z.infer<typeof encounterSchema>;

/** Notes are never among them. */
export const sharedEncounterSchema = encounterSchema.pick({
  id: true,
  date: true,
  source: true,
  state: true,
  released: true,
  release_message: true,
  signed_by_name: true,
});

declare module '../ledger/rows' {
  interface Rows {
    encounters: Encounter;
  }
}

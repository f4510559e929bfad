import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { date, id, inPractice, instant } from '../ledger/columns';

export const sexSchema = z.enum(
  ['female', 'male', 'other', 'unknown'],
  'Sex must be female, male, other or unknown.',
);
export type Sex = z.infer<typeof sexSchema>;

export const patientSchema = z.object({
  ...inPractice,
  display_name: z.string(),
  chart_no: z.string(),
  birth_date: date,
  sex: sexSchema,
  companion_user_id: id.nullable(),
  home_interval_days: z.int().nullable(),
  /** The angles asked for from home. Empty means all six. */
  home_angles: z.array(angleCodeSchema),
  deleted_at: instant.nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

export const sharedPatientSchema = patientSchema.pick({
  id: true,
  display_name: true,
  home_interval_days: true,
  home_angles: true,
});

declare module '../ledger/rows' {
  interface Rows {
    patients: Patient;
  }
}

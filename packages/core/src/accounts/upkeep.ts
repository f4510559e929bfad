import { z } from 'zod';

const restoreSchema = z.object({
  /** The moment that the server's data went back to. */
  backup_at: z.string(),
  restored_at: z.string(),
});

/** How the server is doing, for admins. */
export const upkeepSchema = z.object({
  backup: z.object({
    nightly: z.boolean(),
    /** Nightly, or by the `backup` command. */
    last_good_at: z.string().nullable(),
    /** There has been none for two days. */
    overdue: z.boolean(),
    /** What was wrong with the last nightly try. */
    failure: z.string().nullable(),
  }),
  nearly_full: z.array(z.enum(['data', 'backups'])),
  /** `recent` while devices may still be sending work again. */
  restore: restoreSchema.extend({ recent: z.boolean() }).nullable(),
});
export type Upkeep = z.infer<typeof upkeepSchema>;

const ofPatient = { patient_name: z.string(), chart_no: z.string() };

/** What the last restore means for one practice. */
export const restoreReportSchema = restoreSchema.extend({
  /** Work that devices have sent again, by patient. Photos and signatures are among the changes. */
  came_back: z.array(
    z.object({
      patient_id: z.string(),
      ...ofPatient,
      changes: z.int(),
      photos: z.int(),
      signatures: z.int(),
    }),
  ),
  /** Photos whose record is here and whose file is not. */
  missing_files: z.array(z.object({ id: z.string(), ...ofPatient, visit_date: z.string() })),
  /** Access that had been taken away since the backup, as far as the server knows of it. */
  to_do_again: z.array(
    z.object({
      id: z.string(),
      action: z.enum(['withdraw', 'revoke', 'deactivate']),
      /** The account that has its access back. Null for a visit. */
      person: z.string().nullable(),
      patient_name: z.string().nullable(),
      visit_date: z.string().nullable(),
      done: z.boolean(),
    }),
  ),
});
export type RestoreReport = z.infer<typeof restoreReportSchema>;

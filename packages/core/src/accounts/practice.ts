import { z } from 'zod';
import { roleSchema, type Actor } from './permissions';

export const USUAL_LOCK_MINUTES = 15;

export const paperSchema = z.enum(['a4', 'letter'], 'Paper must be a4 or letter.');
export type Paper = z.infer<typeof paperSchema>;

/** The settings that a member's device needs offline. An account that it saved earlier may lack them. */
const teamSettings = {
  lock_minutes: z.int().default(USUAL_LOCK_MINUTES),
  second_factor_required: z.boolean().default(false),
  /** The codes of the instruments that the practice has switched off. */
  unused_instruments: z.array(z.string()).default([]),
};

export const practiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  billing_contact: z.string(),
  seat_count: z.int(),
  /** Days from a patient's deletion to the purge. Null means never. */
  retention_days: z.int().nullable(),
  paper: paperSchema,
  /** An IANA name, for the times in reports and the hour of reminders. */
  time_zone: z.string(),
  ...teamSettings,
  created_at: z.string(),
});
export type Practice = z.infer<typeof practiceSchema>;

const inPractice = { id: z.string(), practice_id: z.string(), practice_name: z.string() };

/** Who is signed in, and the active memberships and companion links that admit them. */
export const accountSchema = z.object({
  user: z.object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    email_verified: z.boolean(),
    /** The language of their mail. */
    language: z.string().nullable().default(null),
    /** Whether they have an authenticator app. */
    second_factor: z.boolean().default(false),
  }),
  memberships: z.array(
    z.object({
      ...inPractice,
      ...teamSettings,
      role: roleSchema,
      status: z.literal('active'),
      clinical_lead: z.boolean(),
    }),
  ),
  companions: z.array(
    z.object({
      ...inPractice,
      patient_id: z.string(),
      patient_name: z.string(),
      relation: z.enum(['self', 'guardian']),
    }),
  ),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ token: z.string(), refresh_token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export function actorIn({ user, memberships, companions }: Account, practiceId: string): Actor {
  const held = memberships.filter((membership) => membership.practice_id === practiceId);
  return {
    user_id: user.id,
    name: user.name,
    practice_id: practiceId,
    roles: held.map((membership) => membership.role),
    clinical_lead: held.some((membership) => membership.clinical_lead),
    companion_of: companions.filter((link) => link.practice_id === practiceId).map((link) => link.patient_id),
  };
}

export function secondFactorRequired({ memberships }: Account): boolean {
  return memberships.some((membership) => membership.second_factor_required);
}

/** The idle minutes after which the app locks: the fewest that any of the account's teams allows. */
export function teamLockMinutes({ memberships }: Account): number | undefined {
  return memberships.length > 0 ? Math.min(...memberships.map((held) => held.lock_minutes)) : undefined;
}

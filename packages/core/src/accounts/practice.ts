import { z } from 'zod';
import { roleSchema, type Actor } from './permissions';

export const practiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  billing_contact: z.string(),
  seat_count: z.int(),
  /** Days from a patient's deletion to the purge. Null means never. */
  retention_days: z.int().nullable(),
  created_at: z.string(),
});
export type Practice = z.infer<typeof practiceSchema>;

const inPractice = { id: z.string(), practice_id: z.string(), practice_name: z.string() };

/** Who is signed in, and the active memberships and companion links that admit them. */
export const accountSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), name: z.string(), email_verified: z.boolean() }),
  memberships: z.array(
    z.object({ ...inPractice, role: roleSchema, status: z.literal('active'), clinical_lead: z.boolean() }),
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

export const auditEventSchema = z.object({
  id: z.string(),
  practice_id: z.string(),
  /** Null for the server's own work, such as a purge. */
  actor_id: z.string().nullable(),
  /** Looked up when the log is read; the stored event holds ids only. */
  actor_name: z.string().nullable(),
  action: z.string(),
  entity: z.string(),
  entity_id: z.string(),
  at: z.string(),
  detail: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

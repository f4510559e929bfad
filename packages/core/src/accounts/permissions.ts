import { z } from 'zod';
import { Refusal } from '../values/refusal';

export const roleSchema = z.enum(['admin', 'clinician', 'staff'], 'Role must be admin, clinician or staff.');
export type Role = z.infer<typeof roleSchema>;

/** One account, as one practice knows it. */
export interface Actor {
  user_id: string;
  name: string;
  practice_id: string;
  /** From active memberships. A solo dermatologist has two; a patient has none. */
  roles: Role[];
  clinical_lead: boolean;
  /** The patients whose companion this account may open. */
  companion_of: string[];
}

const ROLES_BY_PERMISSION = {
  /** List, add and edit patients. */
  demographics: ['admin', 'clinician', 'staff'],
  /** See photos, scores and notes; invite to the companion. */
  view_record: ['clinician', 'staff'],
  /** Start an encounter, capture, pin, refile, enter density, edit draft notes. */
  document: ['clinician', 'staff'],
  /** Score, pick a baseline, sign, release, add an addendum, review home sets. */
  assess: ['clinician'],
  export: ['clinician'],
  /** Archive or merge sites; discard a draft, or delete its image or score. */
  curate: ['clinician'],
  /** Members, audit log, billing, retention; delete or restore a patient. */
  administer: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION | 'approve_instruments' | 'companion';

export function can(actor: Actor, permission: Permission): boolean {
  if (permission === 'companion') return actor.companion_of.length > 0;
  if (permission === 'approve_instruments') return actor.clinical_lead && actor.roles.includes('clinician');
  return ROLES_BY_PERMISSION[permission].some((role) => actor.roles.includes(role));
}

export function demand(actor: Actor, permission: Permission): void {
  if (!can(actor, permission)) throw new Refusal('forbidden', 'Your role does not allow this.');
}

import type { Membership, Role } from '@dermomap/core';
import { ROLE_NAMES } from '@/components/invitations/roleNames';

const ROLE_DETAILS: Record<Role, string> = {
  clinician: 'Photographs, scores, signs and releases. Takes a seat.',
  staff: 'Adds patients and photos. Cannot score, sign or delete.',
  admin: 'Manages members and settings. Sees no photos or notes.',
};

export const ROLE_OPTIONS = (Object.keys(ROLE_NAMES) as Role[]).map((value) => ({
  value,
  label: ROLE_NAMES[value],
  detail: ROLE_DETAILS[value],
}));

export function memberName({ name, email }: Membership): string {
  return name ?? email ?? 'Invited by link';
}

export function statusOf({ status, invitation }: Membership): {
  label: string;
  tone: 'done' | 'waiting' | 'secondary' | 'error';
} {
  if (status === 'active') return { label: 'Active', tone: 'done' };
  if (status === 'deactivated') return { label: 'Deactivated', tone: 'secondary' };
  if (invitation === 'open') return { label: 'Invited', tone: 'waiting' };
  return { label: `Invitation ${invitation}`, tone: 'error' };
}

export function actorName({ actor_name }: { actor_name: string | null }): string {
  return actor_name ?? 'The server';
}

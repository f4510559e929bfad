import type { Membership } from './invitations';

/** What the practice loses if this membership stops being an active clinician's. It never blocks. */
export function lastClinicianWarning(member: Membership, members: readonly Membership[]): string | null {
  if (member.role !== 'clinician' || member.status !== 'active') return null;
  const others = members.filter(
    ({ id, role, status }) => id !== member.id && role === 'clinician' && status === 'active',
  );
  if (others.length === 0) {
    return 'This is the only clinician. Without one, nobody can score, sign or release a visit, or approve an instrument.';
  }
  if (member.clinical_lead && !others.some((other) => other.clinical_lead)) {
    return 'This is the only clinical lead. Without one, nobody can approve an instrument.';
  }
  return null;
}

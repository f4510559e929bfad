import type { Relation } from './invitations';

export const ADULT_AGE = 18;

/** For comparing with calendar dates. A birthday on 29 February falls on 1 March. */
function comingOfAge(birthDate: string): string {
  return `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}`;
}

/** Whose invitation it is, unless staff say otherwise. */
export function usualRelation(birthDate: string, today: string): Relation {
  return birthDate !== '' && today < comingOfAge(birthDate) ? 'guardian' : 'self';
}

/** Whether the patient has come of age since the day on which the clinic last decided on a guardian's access. */
export function cameOfAgeSince(decided: string, birthDate: string, today: string): boolean {
  return decided < comingOfAge(birthDate) && comingOfAge(birthDate) <= today;
}

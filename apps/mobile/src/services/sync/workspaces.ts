import type { Account } from '@dermomap/core';

/** Where an account can work: a practice, as a member of its team, or one patient's companion. */
export type Workspace = {
  /** The practice's id for a clinic, and the patient's for a companion. */
  id: string;
  practice_id: string;
  practice_name: string;
} & ({ kind: 'clinic' } | { kind: 'companion'; patient_id: string; patient_name: string });

export function workspacesOf({ memberships, companions }: Account): Workspace[] {
  const all = [
    ...memberships.map(({ practice_id, practice_name }): Workspace => ({
      kind: 'clinic',
      id: practice_id,
      practice_id,
      practice_name,
    })),
    ...companions.map(({ id, relation, ...link }): Workspace => ({
      kind: 'companion',
      id: link.patient_id,
      ...link,
    })),
  ];
  return [...new Map(all.map((workspace) => [workspace.id, workspace])).values()];
}

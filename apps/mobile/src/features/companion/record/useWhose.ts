import { useSession } from '@/state';

/** The patient's name, when the open record is not the user's own. A guardian of two must see whose photos these are. */
export function useWhose(): string | undefined {
  const { session, workspace } = useSession();
  return session?.companions.find((link) => link.patient_id === workspace?.id && link.relation === 'guardian')
    ?.patient_name;
}

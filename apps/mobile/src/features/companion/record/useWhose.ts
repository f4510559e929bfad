import { useSession } from '@/state';

/** The patient's name, unless the account is a patient's own and follows nobody else. Every screen shows it. */
export function useWhose(): string | undefined {
  const { session, workspace } = useSession();
  const links = session?.companions ?? [];
  const open = links.find((link) => link.patient_id === workspace?.id);
  return links.length > 1 || open?.relation === 'guardian' ? open?.patient_name : undefined;
}

import { useSession, useUnsentCount } from '@/state';

/** Signing out, and what to say first when it would destroy work that the server does not have. */
export function useSignOut(): { warning: string | undefined; signOut: () => Promise<void> } {
  const { signOut } = useSession();
  const unsent = useUnsentCount({ drafts: true });
  const warning =
    'This device holds photos or changes that have not been sent. Signing out deletes them for good.';
  return { warning: unsent > 0 ? warning : undefined, signOut };
}

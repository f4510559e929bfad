import { countOf } from '@dermomap/core';
import { useSession, useUnsentCount } from '@/state';

/** Signing out, and what to say first when it would destroy work that the server does not have. */
export function useSignOut(): { warning: string | undefined; signOut: () => Promise<void> } {
  const { signOut } = useSession();
  const unsent = useUnsentCount({ drafts: true });
  const warning = `This device holds ${countOf(unsent, 'change')} that the server does not have. Signing out deletes unsent work for good.`;
  return { warning: unsent > 0 ? warning : undefined, signOut };
}

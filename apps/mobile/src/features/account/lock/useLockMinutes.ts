import { teamLockMinutes } from '@dermomap/core';
import { useSession } from '@/state';
import { usePreferences } from '@/state/preferences';

/** The idle time that locks the app: the practice's, or the user's own if that is shorter. Undefined with neither. */
export function useLockMinutes(): number | undefined {
  const { lock, lockMinutes } = usePreferences();
  const { session } = useSession();
  const team = session && teamLockMinutes(session);
  return session && lock ? Math.min(lockMinutes, team ?? Infinity) : team;
}

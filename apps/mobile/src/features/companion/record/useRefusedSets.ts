import type { HeldNotice } from '@/services/sync/outbox/notices';
import { useOutbox } from '@/state/outbox';

/** The sets, and the single files, that the server did not take. They are on this device only. */
export function useRefusedSets(): HeldNotice[] {
  return useOutbox().notices.filter(({ first }) => first.write.kind === 'home_set.send');
}

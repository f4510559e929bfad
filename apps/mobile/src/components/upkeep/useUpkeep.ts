import type { Upkeep } from '@dermomap/core';
import { useCan, useServerQuery } from '@/state';

/** Undefined for all but admins, and until the server has answered. */
export function useUpkeep(): Upkeep | undefined {
  const enabled = useCan('administer');
  const { data } = useServerQuery<Upkeep>('/upkeep', { enabled, refetchInterval: 30_000 });
  return enabled ? data : undefined;
}

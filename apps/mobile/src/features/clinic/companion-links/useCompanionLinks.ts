import type { CompanionLink } from '@dermomap/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useChart, useServerQuery } from '@/state';

/** Who can open a patient's companion, or is invited to. It waits until the server has the patient. */
export function useCompanionLinks(
  patientId: string,
  refetchInterval = 30_000,
): UseQueryResult<CompanionLink[]> {
  const enabled = !useChart(patientId).pendingIds.has(patientId);
  return useServerQuery<CompanionLink[]>(`/companion-links?patient_id=${patientId}`, {
    all: true,
    enabled,
    refetchInterval,
  });
}

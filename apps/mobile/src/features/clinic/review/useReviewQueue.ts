import { sortedBy, type RosterEntry } from '@dermomap/core';
import { useMemo } from 'react';
import { useRoster } from '@/state';

export type QueuedSet = RosterEntry['to_review'][number] & { patient: RosterEntry };

/** The home sets that have fully arrived and wait for a clinician, oldest first. */
export function useReviewQueue(): QueuedSet[] {
  const { patients } = useRoster();
  return useMemo(
    () =>
      sortedBy(
        patients.flatMap((patient) => patient.to_review.map((set) => ({ ...set, patient }))),
        (set) => set.date,
      ),
    [patients],
  );
}

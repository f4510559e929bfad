import { useRoster } from '@/state';

/** How many home sets have fully arrived and wait for a clinician. */
export function useReviewCount(): number {
  return useRoster().patients.reduce((count, patient) => count + patient.to_review.length, 0);
}

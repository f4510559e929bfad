import type { Slot } from '@dermomap/core';
import { routes } from '@/constants';
import type { PreparedPhoto } from '@/services/import';
import { useLocalDraft } from '@/state';
import type { DraftLabel } from '@/services/vault/drafts';

interface Waiting<Place> {
  photo: PreparedPhoto;
  /** Where it was taken for. */
  place: Place;
}

export interface InReview<Place> {
  loaded: boolean;
  /** The latest of the photos that wait. */
  first: Waiting<Place> | undefined;
  add(waiting: Waiting<Place>): void;
  relocate(place: Place): void;
  drop(): void;
}

/** Photos that wait for "Use photo". They are kept on the device, so a reload or the app lock loses none. */
export function useInReview<Place>(key: string, work: DraftLabel): InReview<Place> {
  const { draft: all = [], loaded, save, clear } = useLocalDraft<Waiting<Place>[]>(key, { work });
  const [first, ...others] = all;
  // On a full device the photo is still in memory, and "Use photo" then says why it cannot be stored.
  const keep = (next: Waiting<Place>[]): void =>
    void (next.length > 0 ? save(next) : clear()).catch(() => undefined);
  return {
    loaded,
    first,
    add: (waiting) => keep([waiting, ...all]),
    relocate: (place) => first && keep([{ ...first, place }, ...others]),
    drop: () => keep(others),
  };
}

export function useGlobalPhotoInReview(patientId: string, encounterId: string): InReview<Required<Slot>> {
  const route = routes.capture(patientId, encounterId, 'frontal');
  return useInReview(`photo ${encounterId}`, { title: 'Photo in review', patient_id: patientId, route });
}

import { calendarDateOf, type AngleCode, type PhotoFlaw } from '@dermomap/core';
import type { PreparedPhoto } from '@/services/import';
import type { Mode } from './steps';

export interface CheckedPhoto extends PreparedPhoto {
  flaws: PhotoFlaw[];
}

/** The shots of one view, and which of them will be sent. */
export interface Slot {
  shots: CheckedPhoto[];
  chosen: number;
}

/** A set that has not been sent. */
export interface Draft {
  /** Becomes the set's id, so that it cannot be sent twice. */
  id: string;
  mode: Mode;
  angles: AngleCode[];
  slots: Partial<Record<AngleCode, Slot>>;
  note: string;
}

export function withSlot(draft: Draft, angle: AngleCode, slot: Slot | undefined): Draft {
  return { ...draft, slots: { ...draft.slots, [angle]: slot } };
}

/** Chooses the shot with the fewest flaws, and of equals the last, when the hand is steadiest. */
export function withShots(draft: Draft, angle: AngleCode, shots: CheckedPhoto[]): Draft {
  const counts = shots.map(({ flaws }) => flaws.length);
  return withSlot(draft, angle, { shots, chosen: counts.lastIndexOf(Math.min(...counts)) });
}

export function withSidesSwapped(draft: Draft): Draft {
  return { ...draft, slots: { ...draft.slots, left: draft.slots.right, right: draft.slots.left } };
}

/** The day of the latest photo. An import keeps its camera's time, which may be set wrong, so it is never after today. */
export function dayTaken(photos: readonly CheckedPhoto[], today: string): string {
  const latest = photos
    .map(({ captured_at }) => (captured_at ? calendarDateOf(new Date(captured_at)) : today))
    .sort()
    .at(-1);
  return latest && latest < today ? latest : today;
}

export function missingAngles({ angles, slots }: Draft): AngleCode[] {
  return angles.filter((angle) => !slots[angle]);
}

export function chosenPhotos({ angles, slots }: Draft): { angle: AngleCode; photo: CheckedPhoto }[] {
  return angles.flatMap((angle) => {
    const photo = slots[angle]?.shots[slots[angle].chosen];
    return photo ? { angle, photo } : [];
  });
}

import { calendarDateOf, type Answers, type PhotoFlaw, type Questionnaire, type Typed } from '@dermomap/core';
import type { PreparedPhoto } from '@/services/import';
import type { Mode } from './steps';
import { OWN_PHOTO, type ViewKey } from './views';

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
  /** The views asked for, extra photos included. A photo of the patient's own choosing needs no place here. */
  angles: ViewKey[];
  slots: Partial<Record<ViewKey, Slot>>;
  note: string;
  photoNote?: string;
  /** By instrument code. */
  answers?: Record<string, Typed>;
}

export function withSlot(draft: Draft, view: ViewKey, slot: Slot | undefined): Draft {
  return { ...draft, slots: { ...draft.slots, [view]: slot } };
}

/** Chooses the shot with the fewest flaws, and of equals the last, when the hand is steadiest. */
export function withShots(draft: Draft, view: ViewKey, shots: CheckedPhoto[]): Draft {
  const counts = shots.map(({ flaws }) => flaws.length);
  return withSlot(draft, view, { shots, chosen: counts.lastIndexOf(Math.min(...counts)) });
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

export function missingViews({ angles, slots }: Draft): ViewKey[] {
  return angles.filter((view) => !slots[view]);
}

export function chosenPhotos({ angles, slots }: Draft): { view: ViewKey; photo: CheckedPhoto }[] {
  return [...new Set([...angles, OWN_PHOTO])].flatMap((view) => {
    const slot = slots[view];
    const photo = slot?.shots[slot.chosen];
    return photo ? { view, photo } : [];
  });
}

/** The answers to send. A blank is left out, and so is a question that the plan no longer asks. */
export function answersIn({ answers = {} }: Draft, asked: readonly Questionnaire[]): Answers {
  return Object.fromEntries(
    asked.map(({ code }) => [
      code,
      Object.fromEntries(
        Object.entries(answers[code] ?? {}).flatMap(([id, text]) => (text ? [[id, Number(text)]] : [])),
      ),
    ]),
  );
}

export function hasContent(draft: Draft): boolean {
  const answered = Object.values(draft.answers ?? {}).some((typed) => Object.values(typed).some(Boolean));
  return answered || draft.note !== '' || chosenPhotos(draft).length > 0;
}

import { z } from 'zod';

// What the stored rows of several kinds have in common. What a client may send is in each kind's writes.

export const id = z.string();
export const instant = z.string();
export const date = z.string();
export const inPractice = { id, practice_id: id, created_at: instant };
export const inChart = { ...inPractice, patient_id: id };
export const inEncounter = { ...inChart, encounter_id: id };

/** Of rivals for one place, the one that the server received last is current and the others are kept. */
export const supersedable = { seq: z.int(), superseded: z.boolean() };

import { z } from 'zod';
import { INSTRUMENT_CODES } from '../../instruments/definitions';
import { sharedPart } from '../../records/ledger/kind';
import { photoSchema } from '../../records/photo/schema';
import { itemsSupportedBy } from '../../records/score/evidence';
import { sharedScoreSchema, tracedSchema, type ScoreEntry } from '../../records/score/schema';
import { angleCodeSchema } from '../../values/angles';
import { sortedBy } from '../../values/lists';

/** A sound image of an encounter that a score can rest on. */
const imageSchema = photoSchema.extend({
  /** Null for an extra photo, which has a `label`. */
  angle_code: angleCodeSchema.nullable(),
  label: z.string().nullable(),
  /** Null for a global photo. */
  site_id: z.string().nullable(),
  site_label: z.string().nullable(),
  /** A retake has replaced it. It reaches a patient only if the clinician confirms it. */
  earlier_shot: z.boolean(),
});
export type ScoredImage = z.infer<typeof imageSchema>;

export const visitScoreSchema = sharedScoreSchema.extend({
  /** Its visit's. */
  date: z.string(),
  /** No `item_ids` means that it supports the whole score. */
  evidence: z.array(imageSchema.extend({ item_ids: z.array(z.string()), traced: tracedSchema.nullable() })),
  /** A photo that it rested on was entered in error, or its file was refused. */
  evidence_in_error: z.boolean(),
  corrected: z.boolean(),
});
export type VisitScore = z.infer<typeof visitScoreSchema>;

/** An encounter's rated scores, in the instruments' order, from its current entries and the images that they cite. */
export function visitScoresOf(
  { date }: { date: string },
  entries: readonly ScoreEntry[],
  images: readonly ScoredImage[],
): VisitScore[] {
  const rated = entries.filter((entry) => entry.rated);
  return sortedBy(rated, (entry) => INSTRUMENT_CODES.indexOf(entry.instrument_code)).map((entry) => {
    const evidence = images
      .filter(({ id }) => entry.evidence_ids.includes(id))
      .map((image) => ({
        ...image,
        item_ids: itemsSupportedBy(entry.evidence_by_item, image.id),
        traced: entry.tracings[image.id] ?? null,
      }));
    return {
      ...sharedPart(sharedScoreSchema, entry),
      date,
      evidence,
      evidence_in_error: evidence.length < entry.evidence_ids.length,
      corrected: entry.addendum_id !== null,
    };
  });
}

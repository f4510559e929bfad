import type { Tracing } from '../../imaging/tracing';
import { slotKey, slotName, type Slot } from '../../values';
import type { VisitScore } from '../visits';

export type Evidence = VisitScore['evidence'][number];
export type Place = Pick<Evidence, 'angle_code' | 'label' | 'site_id' | 'site_label'>;

export const EVIDENCE_IN_ERROR =
  'A photo that this score rested on was entered in error or could not be stored.';

/** A close-up's site, a global photo's angle or an extra photo's label. */
export function evidenceName(photo: Place): string {
  return photo.site_label ?? slotName(photo);
}

export function placeOf({ angle_code, label = null }: Slot): Place {
  return { angle_code, label, site_id: null, site_label: null };
}

/** By site, never by name: a site can be renamed between visits, and two can share a name. */
export function samePlace(a: Place, b: Place): boolean {
  return a.site_id === b.site_id && (a.site_id !== null || slotKey(a) === slotKey(b));
}

/** The photos that support one item or, given null, the score as a whole. */
export function evidenceFor(score: VisitScore | undefined, itemId: string | null): Evidence[] {
  return (score?.evidence ?? []).filter(({ item_ids }) =>
    itemId === null ? item_ids.length === 0 : item_ids.includes(itemId),
  );
}

export interface EvidencePair {
  earlier: Evidence | undefined;
  later: Evidence | undefined;
}

/** Two scores' photos for one item or the whole, with those of the same angle, label or site side by side. */
export function pairedEvidence(
  baseline: VisitScore | undefined,
  score: VisitScore,
  itemId: string | null,
): EvidencePair[] {
  const earlier = evidenceFor(baseline, itemId);
  const pairs = evidenceFor(score, itemId).map((later) => ({
    later,
    earlier: [...earlier, ...(baseline?.evidence ?? [])].find((photo) => samePlace(photo, later)),
  }));
  const unmatched = earlier.filter((photo) => !score.evidence.some((later) => samePlace(photo, later)));
  return [...pairs, ...unmatched.map((photo) => ({ earlier: photo, later: undefined }))];
}

export function hasTracings(score: VisitScore | undefined): boolean {
  return score?.evidence.some(({ traced }) => traced !== null) ?? false;
}

/** What to draw over a photo. */
export function tracingsOn(photo: Partial<Pick<Evidence, 'traced'>> | undefined, shown = true): Tracing[] {
  return shown && photo?.traced ? [photo.traced.tracing] : [];
}

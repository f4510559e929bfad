import { slotName } from '../../values/slots';
import { formatDate } from '../../values/dates';
import type { VisitScore } from '../visits/scores';
import { countOf, DOCUMENTATION_NOTE } from '../../values/wording';
import { breakdownOf, entrySummary, workingOf } from '../../instruments/breakdown';
import { baselineName, changeFromBaseline, measuredChange } from './change';
import type { Definition } from '../../instruments/definitions/schema';
import { formatResult } from '../../instruments/engine';
import { counterpartOf, MARK_NAMES, markOf, type Trend, type TrendPoint } from './trend';

export type Evidence = VisitScore['evidence'][number];

export const EVIDENCE_IN_ERROR =
  'A photo that this score rested on was entered in error or could not be stored.';

export const VERIFICATION_NAMES: Record<Definition['verification'], string> = {
  fixed: 'Fixed',
  cross_checked: 'Cross-checked',
  unverified: 'Unverified points',
  corrected: 'Corrected by this practice',
};

/** A close-up's site, or a global photo's angle. */
export function evidenceName(
  photo: Pick<Evidence, 'angle_code' | 'site_label'> & { label?: string | null },
): string {
  return photo.site_label ?? slotName(photo);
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

/** Two scores' photos for one item or the whole, with those of the same angle or site side by side. */
export function pairedEvidence(
  baseline: VisitScore | undefined,
  score: VisitScore,
  itemId: string | null,
): EvidencePair[] {
  const earlier = evidenceFor(baseline, itemId);
  const pairs = evidenceFor(score, itemId).map((later) => ({
    later,
    earlier: earlier.find((photo) => evidenceName(photo) === evidenceName(later)),
  }));
  const unmatched = earlier.filter((photo) => !pairs.some((pair) => pair.earlier === photo));
  return [...pairs, ...unmatched.map((photo) => ({ earlier: photo, later: undefined }))];
}

/** "29.6 of 100", or what stands in for a total. */
export function totalInWords({ definition, score }: Pick<TrendPoint, 'definition' | 'score'>): string {
  const summary = entrySummary(definition, score.inputs);
  return score.result === null ? summary : `${summary} of ${definition.range_max}`;
}

/** "−38.4 points, 56% below baseline (68.0) of 6 Jan 2026". */
export function changeInWords(
  { definition, score }: TrendPoint,
  { baseline }: Pick<Trend, 'baseline'>,
): string | null {
  const change = changeFromBaseline(definition, score, baseline);
  if (!change || !baseline) return null;
  if (score.id === baseline.score_id) return `This is the ${baselineName(baseline).toLowerCase()} score`;
  if (change.points === null) return `${change.headline}. ${change.detail}`;
  const dated = baseline.kind === 'first_shared' ? '' : ` of ${formatDate(baseline.date)}`;
  const source = baseline.outside_source ? ` (${baseline.outside_source})` : '';
  return `${change.headline}, ${change.detail.charAt(0).toLowerCase()}${change.detail.slice(1)}${dated}${source}`;
}

/** A score with its inputs and its change, to paste into another record system. It names no patient. */
export function scoreAsText(point: TrendPoint, trend: Pick<Trend, 'baseline' | 'baselinePoint'>): string {
  const { visit, score, definition } = point;
  const from = counterpartOf(point, trend)?.score.inputs;
  const groups = breakdownOf(definition, score.inputs);
  const working = workingOf(definition, score.inputs);
  const change = changeInWords(point, trend);
  const state = [MARK_NAMES[markOf(visit)].toLowerCase(), score.corrected && 'corrected'].filter(Boolean);
  return [
    `${definition.name}: ${totalInWords(point)}`,
    `${formatDate(visit.date)} (${state.join(', ')}), rated by ${score.entered_by_name}`,
    ...groups.flatMap(({ label, lines, subtotal, max }) => [
      groups.length > 1 &&
        (subtotal === null ? label : `${label}: ${formatResult(definition, subtotal)} of ${max}`),
      ...lines.map(({ item, value, answer }) => {
        const measured = measuredChange(item, value, from?.[item.id]);
        return `- ${item.label}: ${answer}${measured ? ` (${measured} from baseline)` : ''}`;
      }),
    ]),
    working && `Working: ${working}`,
    change && `Change: ${change}`,
    `${definition.full_name}, version ${definition.version}; ${countOf(score.evidence.length, 'supporting photo')}`,
    score.evidence_in_error && EVIDENCE_IN_ERROR,
    DOCUMENTATION_NOTE,
  ]
    .filter(Boolean)
    .join('\n');
}

import {
  breakdownOf,
  entrySummary,
  formatResult,
  isTraceable,
  workingOf,
  type Definition,
  type Item,
} from '../../instruments';
import { countOf, DOCUMENTATION_NOTE, formatDate, isolated } from '../../values';
import type { VisitScore } from '../visits';
import { baselineNote } from './baseline';
import { baselineInputsFor, baselineName, changeFromBaseline, measuredChange } from './change';
import { EVIDENCE_IN_ERROR, evidenceFor } from './evidence';
import { MARK_NAMES, markOf, type Trend, type TrendPoint } from './trend';

export const VERIFICATION_NAMES: Record<Definition['verification'], string> = {
  fixed: 'Fixed',
  cross_checked: 'Cross-checked',
  unverified: 'Unverified',
  checked: 'Checked against the paper',
};

/** "Unverified, revised by this practice". */
export function verificationLine({ verification, revised }: Definition): string {
  return VERIFICATION_NAMES[verification] + (revised ? ', revised by this practice' : '');
}

/** A view is traced while its answer is the tracing's own figure. Undefined for a blank, and for other items. */
export function methodOf(score: VisitScore, item: Item): 'traced' | 'estimated' | undefined {
  const value = score.inputs[item.id];
  if (value === undefined || !isTraceable(item)) return undefined;
  return evidenceFor(score, item.id).some(({ traced }) => traced?.percent === value) ? 'traced' : 'estimated';
}

/** "Measured by A. Nurse", or "Reported by the patient on 3 Jan 2027, entered by A. Nurse". */
export function whoAnswered(
  item: Item,
  given: VisitScore['answered_by'][string] | undefined,
): string | undefined {
  if (!given) return undefined;
  const name = isolated(given.name);
  if (item.source !== 'patient') return `${item.source === 'tape' ? 'Measured' : 'Judged'} by ${name}`;
  return `Reported by the patient${given.reported_on ? ` on ${formatDate(given.reported_on)}` : ''}, entered by ${name}`;
}

/** "29.6 of 100", by the range of the score's own version, or what stands in for a total. */
export function totalInWords({ definition, score }: Pick<TrendPoint, 'definition' | 'score'>): string {
  const summary = entrySummary(definition, score.inputs);
  return score.result === null ? summary : `${summary} of ${definition.range_max}`;
}

/** "−38.4 points, 56.4% below baseline (68.0) of 6 Jan 2026". */
export function changeInWords(
  { definition, score }: TrendPoint,
  { baseline }: Pick<Trend, 'baseline'>,
): string | null {
  const change = changeFromBaseline(definition, score, baseline);
  if (!change || !baseline) return null;
  if (score.id === baseline.score_id) return `This is the ${baselineName(baseline).toLowerCase()} score`;
  if (change.points === null) return `${change.headline}. ${change.detail}`;
  const dated = baseline.kind === 'first_shared' ? '' : ` of ${formatDate(baseline.date)}`;
  const source = baseline.outside_source ? ` (${isolated(baseline.outside_source)})` : '';
  return `${change.headline}, ${change.detail.charAt(0).toLowerCase()}${change.detail.slice(1)}${dated}${source}`;
}

/** A score with its inputs and its change, to paste into another record system. It names no patient. */
export function scoreAsText(point: TrendPoint, trend: Pick<Trend, 'baseline'>): string {
  const { visit, score, definition } = point;
  const from = baselineInputsFor(score, trend.baseline);
  const groups = breakdownOf(definition, score.inputs);
  const working = workingOf(definition, score.inputs);
  const change = changeInWords(point, trend);
  const state = [MARK_NAMES[markOf(visit)].toLowerCase(), score.corrected && 'corrected'].filter(Boolean);
  return [
    `${definition.name}: ${totalInWords(point)}`,
    `${formatDate(visit.date)} (${state.join(', ')}), rated by ${isolated(score.entered_by_name)}`,
    ...groups.flatMap(({ label, lines, subtotal, max }) => [
      groups.length > 1 &&
        (subtotal === null ? label : `${label}: ${formatResult(definition, subtotal)} of ${max}`),
      ...lines.map(({ item, value, answer }) => {
        const measured = measuredChange(item, value, from?.[item.id]);
        const aside = measured ? `${measured} from baseline` : methodOf(score, item);
        return `- ${item.label}: ${answer}${aside ? ` (${aside})` : ''}`;
      }),
    ]),
    working && `Working: ${working}`,
    change && `Change: ${change}`,
    baselineNote(trend.baseline),
    `${definition.full_name}, version ${definition.version}; ${countOf(score.evidence.length, 'supporting photo')}`,
    score.evidence_in_error && EVIDENCE_IN_ERROR,
    DOCUMENTATION_NOTE,
  ]
    .filter(Boolean)
    .join('\n');
}

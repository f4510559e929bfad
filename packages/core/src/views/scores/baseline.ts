import { z } from 'zod';
import type { Definition } from '../../instruments';
import type { Chart, OutsideScore } from '../../records';
import { visitsOf, type Visit, type VisitScore } from '../visits';

export const baselineSchema = z.object({
  /** `first_shared` stands in, for a patient, for a baseline that they cannot see; show it as "since" its date. */
  kind: z.enum(['earliest', 'chosen', 'outside', 'first_shared']),
  instrument_code: z.string(),
  instrument_version: z.string(),
  date: z.string(),
  /** Null for grades and plain measurements. */
  result: z.number().nullable(),
  /** These three are null for an outside score. */
  inputs: z.record(z.string(), z.number()).nullable(),
  score_id: z.string().nullable(),
  encounter_id: z.string().nullable(),
  /** These two are null for any other. */
  outside_score_id: z.string().nullable(),
  outside_source: z.string().nullable(),
  /** A clinician chose another score, which no longer counts. */
  choice_lapsed: z.boolean(),
});
export type Baseline = z.infer<typeof baselineSchema>;

type Measured = Pick<Definition, 'code' | 'has_total'>;

/** Only a finished score of a signed clinic visit can be a baseline. */
export function canBeBaseline(visit: Visit, score: VisitScore, { has_total }: Measured): boolean {
  const finished = has_total ? score.result !== null : Object.keys(score.inputs).length > 0;
  return finished && visit.state === 'signed' && visit.source === 'clinic';
}

/** Each of the visits' scores that could be the baseline, oldest first. */
export function clinicBaselines(visits: readonly Visit[], definition: Measured): Baseline[] {
  return visits.flatMap((visit) =>
    visit.scores
      .filter((score) => score.instrument_code === definition.code && canBeBaseline(visit, score, definition))
      .map(({ id, instrument_code, instrument_version, date, result, inputs }) => ({
        ...{ instrument_code, instrument_version, date, result, inputs },
        kind: 'earliest' as const,
        score_id: id,
        encounter_id: visit.id,
        outside_score_id: null,
        outside_source: null,
        choice_lapsed: false,
      })),
  );
}

export function outsideBaseline({
  id,
  instrument_code,
  instrument_version,
  date,
  result,
  source,
}: OutsideScore): Baseline {
  return {
    ...{ instrument_code, instrument_version, date, result },
    kind: 'outside',
    inputs: null,
    score_id: null,
    encounter_id: null,
    outside_score_id: id,
    outside_source: source,
    choice_lapsed: false,
  };
}

/** The clinician's choice, or the correction that took its place; or else the earliest signed clinic score. */
export function baselineOf(
  chart: Chart,
  visits: readonly Visit[],
  definition: Measured,
): Baseline | undefined {
  const choice = chart.baselines.find((row) => row.instrument_code === definition.code);
  const outside = chart.outside_scores.find(({ id }) => id === choice?.outside_score_id);
  if (outside) return outsideBaseline(outside);

  // A signed encounter gains a score only by a correction, so its current one is the choice or stands for it.
  const chosenIn = chart.score_entries.find(({ id }) => id === choice?.score_id)?.encounter_id;
  const candidates = clinicBaselines(visits, definition);
  const chosen = candidates.find(({ encounter_id }) => encounter_id === chosenIn);
  if (chosen) return { ...chosen, kind: 'chosen' };
  return candidates[0] && { ...candidates[0], choice_lapsed: choice !== undefined };
}

/** The baselines as a patient may know them: the clinic's where its visit is released, or else the first that is. */
export function sharedBaselines(
  chart: Chart,
  released: readonly Visit[],
  definitions: readonly Definition[],
): Baseline[] {
  const visits = visitsOf(chart);
  const onePerCode = new Map(definitions.map((definition) => [definition.code, definition]));
  return [...onePerCode.values()].flatMap((definition): Baseline[] => {
    const baseline = baselineOf(chart, visits, definition);
    const shared = clinicBaselines(released, definition);
    if (baseline && shared.some(({ score_id }) => score_id === baseline.score_id)) return [baseline];
    return shared.slice(0, 1).map((first) => ({ ...first, kind: 'first_shared' }));
  });
}

/** Said wherever change is shown, once the chosen score has been struck with no correction. */
export function baselineNote(baseline: Baseline | undefined): string | undefined {
  if (!baseline?.choice_lapsed) return undefined;
  return 'The baseline has changed: the chosen score was entered in error, so the earliest signed one is used.';
}

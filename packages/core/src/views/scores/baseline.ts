import { z } from 'zod';
import type { BaselineChoice } from '../../records/baseline/schema';
import type { Definition } from '../../instruments/definitions/schema';
import type { Visit } from '../visits/visits';

export const baselineSchema = z.object({
  /** `first_shared` stands in, for a patient, for a baseline that they cannot see; show it as "since" its date. */
  kind: z.enum(['earliest', 'chosen', 'outside', 'first_shared']),
  instrument_code: z.string(),
  instrument_version: z.string(),
  date: z.string(),
  /** Null for plain measurements. */
  result: z.number().nullable(),
  /** Both null for an outside score. */
  score_id: z.string().nullable(),
  encounter_id: z.string().nullable(),
  outside_source: z.string().nullable(),
});
export type Baseline = z.infer<typeof baselineSchema>;

/** The clinician's choice while it still counts, or else the earliest finished score of a signed clinic visit. */
export function baselineOf(
  visits: readonly Visit[],
  choices: readonly BaselineChoice[],
  { code, has_total }: Pick<Definition, 'code' | 'has_total'>,
): Baseline | undefined {
  const choice = choices.find((row) => row.instrument_code === code);
  if (choice?.outside_date) {
    const { instrument_version, outside_date: date, outside_result: result, outside_source } = choice;
    const ids = { score_id: null, encounter_id: null };
    return {
      kind: 'outside',
      instrument_code: code,
      instrument_version,
      date,
      result,
      outside_source,
      ...ids,
    };
  }

  const candidates = visits
    .filter((visit) => visit.state === 'signed' && visit.source === 'clinic')
    .flatMap((visit) => visit.scores.map((score) => ({ visit, score })))
    .filter(({ score }) => score.instrument_code === code)
    .filter(({ score }) => (has_total ? score.result !== null : Object.keys(score.inputs).length > 0));
  const chosen = candidates.find(({ score }) => score.id === choice?.score_id);
  const found = chosen ?? candidates[0];
  if (!found) return undefined;
  return {
    kind: chosen ? 'chosen' : 'earliest',
    instrument_code: code,
    instrument_version: found.score.instrument_version,
    date: found.visit.date,
    result: found.score.result,
    score_id: found.score.id,
    encounter_id: found.visit.id,
    outside_source: null,
  };
}

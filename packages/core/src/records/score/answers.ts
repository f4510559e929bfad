import { z } from 'zod';
import { can } from '../../accounts/permissions';
import { isJudged, type Instrument } from '../../instruments/definitions/schema';
import { itemOf, readInputs, resultOf } from '../../instruments/engine';
import { calendarDate } from '../../values/fields';
import { invalid, Refusal } from '../../values/refusal';
import type { WriteContext } from '../ledger/rule';
import { codeInput, keyedInput } from './instrument';
import type { ScoreEntry } from './schema';

/** Values are checked against the definition, so that each refusal carries the item's name. */
export const inputsInput = keyedInput('Inputs', codeInput, z.unknown());

export const answersInput = z.object({
  /** In a merge, items left out keep their answers, and null takes one back. */
  inputs: inputsInput,
  /** For answers taken from a patient's check-in, its date. */
  reported_on: keyedInput('reported_on', codeInput, calendarDate('The date of a report')).optional(),
});

type Sent = Partial<z.output<typeof answersInput>>;
type Answers = Pick<ScoreEntry, 'inputs' | 'answered_by'>;
type Rating = Pick<ScoreEntry, 'rated' | 'result' | 'entered_by' | 'entered_by_name' | 'entered_at'>;

/** Staff give what a patient reports and what a tape measures, and nothing else of a score. */
export function refuseBeyondRole(
  { actor }: WriteContext,
  instrument: Instrument,
  sent: Sent,
  citesPhotos: boolean,
): void {
  if (can(actor, 'assess')) return;
  const named = Object.keys(sent.inputs ?? {});
  const judged = instrument.items.find((item) => isJudged(item) && named.includes(item.id));
  if (judged) throw new Refusal('forbidden', `${judged.label} is for a clinician to judge.`);
  if (instrument.items.every(isJudged))
    throw new Refusal('forbidden', `${instrument.name} is for a clinician to score.`);
  if (citesPhotos) throw new Refusal('forbidden', "A score's photos are for a clinician to choose.");
}

/** The earlier answers under those sent, item by item. An answer that stays the same keeps whoever gave it. */
export function mergedAnswers(
  { actor }: WriteContext,
  instrument: Instrument,
  earlier: Answers | undefined,
  sent: Sent,
): Answers {
  const inputs = readInputs(instrument, { ...earlier?.inputs, ...sent.inputs });
  for (const id of Object.keys(sent.reported_on ?? {})) {
    const { source, label } = itemOf(instrument, id, 'reported_on');
    if (source !== 'patient')
      throw invalid({ field: `reported_on.${id}`, message: `${label} is not reported by patients.` });
  }
  const credits = Object.entries(inputs).map(([id, value]) => {
    const kept = earlier?.inputs[id] === value ? earlier.answered_by[id] : undefined;
    return [id, kept ?? { name: actor.name, reported_on: sent.reported_on?.[id] ?? null }];
  });
  return { inputs, answered_by: Object.fromEntries(credits) };
}

/** Only a clinician's save makes answers a score, and gives them a total. */
export function rating({ actor, now }: WriteContext, instrument: Instrument, { inputs }: Answers): Rating {
  const rated = can(actor, 'assess');
  const result = rated ? resultOf(instrument, inputs) : null;
  return { rated, result, entered_by: actor.user_id, entered_by_name: actor.name, entered_at: now };
}

import { z } from 'zod';
import { currentVersion, reportedItems } from '../../instruments';
import { derivedId } from '../../values/hash';
import { invalid } from '../../values/refusal';
import type { Rows } from '../ledger/rows';
import { newInEncounter, type Step } from '../ledger/rule';
import type { Answers } from './schema';

const name = z.string().max(60);
export const answersInput = z.record(name, z.record(name, z.number('An answer must be a number.')));

export function hasAnswers(answers: Answers): boolean {
  return Object.values(answers).some((inputs) => Object.keys(inputs).length > 0);
}

function refuseUnasked({ instruments }: Step<unknown>, answers: Answers): void {
  for (const [code, inputs] of Object.entries(answers)) {
    const instrument = currentVersion(instruments, code);
    const items = instrument ? reportedItems(instrument) : [];
    for (const [id, value] of Object.entries(inputs)) {
      const field = `answers.${code}.${id}`;
      const item = items.find((one) => one.id === id);
      if (!item) throw invalid({ field, message: `${code} has no item "${id}" that a patient reports.` });
      if (!item.options.some((option) => option.value === value))
        throw invalid({ field, message: `${value} is not one of the answers to ${item.label}.` });
    }
  }
}

export function addCheckIn(
  step: Step<unknown>,
  set: Rows['encounters'],
  sent: Answers,
  photo_note: string,
): void {
  // A companion holds only the questions that it asks, so the server alone can check them.
  if (step.side === 'server') refuseUnasked(step, sent);
  if (!hasAnswers(sent) && photo_note === '') return;
  const answers = Object.fromEntries(
    Object.entries(sent).filter(([, inputs]) => Object.keys(inputs).length > 0),
  );
  step.ledger.insert('check_ins', {
    ...newInEncounter(step, set),
    id: derivedId('check-in', set.id),
    answers,
    photo_note,
  });
}

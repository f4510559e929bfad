import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { z } from 'zod';
import {
  currentVersions,
  definitionSchema,
  reportedItems,
  type ChoiceItem,
  type Instrument,
} from '../../instruments';
import type { Answers } from '../../records/check-in';
import type { Chart } from '../../records/ledger/rows';
import { calendarDateOf } from '../../values/dates';
import { LIMITS } from '../../values/limits';
import { receiptsOf, type Receipt } from './receipts';

/** The patient-reported items of one instrument. Its full name is left out, since that names a condition. */
export const questionnaireSchema = definitionSchema.pick({ code: true, items: true, pairs: true });
export type Questionnaire = z.infer<typeof questionnaireSchema>;

export function questionnairesOf(
  instruments: readonly Instrument[],
  codes: readonly string[],
): Questionnaire[] {
  return currentVersions(instruments)
    .filter(({ code }) => codes.includes(code))
    .map((instrument) => ({
      code: instrument.code,
      items: reportedItems(instrument),
      pairs: instrument.pairs,
    }));
}

export interface GivenAnswer {
  code: string;
  item: ChoiceItem;
  value: number;
}

/** A check-in's answers with their items, in the order that they are asked. */
export function answersGiven(questionnaires: readonly Questionnaire[], answers: Answers): GivenAnswer[] {
  return questionnaires.flatMap((questionnaire) =>
    reportedItems(questionnaire).flatMap((item) => {
      const value = answers[questionnaire.code]?.[item.id];
      return value === undefined ? [] : { code: questionnaire.code, item, value };
    }),
  );
}

/** Answers are dated by their arrival, since the set's own date is that of its photos. */
export function dayAnswered({ created_at }: Pick<Receipt, 'created_at'>): string {
  return calendarDateOf(new Date(created_at));
}

export interface AnswerHistory extends Omit<GivenAnswer, 'value'> {
  /** Oldest first. */
  given: { set_id: string; date: string; value: number }[];
}

/** What the patient has answered to each item over time. */
export function answerHistories(record: {
  questionnaires: Questionnaire[];
  receipts: Receipt[];
}): AnswerHistory[] {
  return record.questionnaires.flatMap((questionnaire) =>
    reportedItems(questionnaire).flatMap((item) => {
      const given = record.receipts.flatMap((set) => {
        const value = set.answers[questionnaire.code]?.[item.id];
        return value === undefined ? [] : { set_id: set.id, date: dayAnswered(set), value };
      });
      return given.length > 0 ? { code: questionnaire.code, item, given } : [];
    }),
  );
}

export interface RecentCheckIn {
  set_id: string;
  date: string;
  inputs: Record<string, number>;
}

/** The patient's latest answers to an instrument in the 14 days up to an encounter's date, for its form to offer. */
export function recentCheckIn(chart: Chart, code: string, encounterDate: string): RecentCheckIn | undefined {
  return receiptsOf(chart)
    .flatMap((set) => {
      const [inputs, date] = [set.answers[code], dayAnswered(set)];
      const age = differenceInCalendarDays(parseISO(encounterDate), parseISO(date));
      return inputs && age >= 0 && age <= LIMITS.checkInDays ? { set_id: set.id, date, inputs } : [];
    })
    .at(-1);
}

import { z } from 'zod';
import { storable, tidyLine } from './text';
import { readNumber, type NumberRule } from './typedNumber';

export const idSchema = z.guid('Must be a UUID.').toLowerCase();
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Must be a time such as 2027-01-06T14:05:00Z.',
});
export const sha256Schema = z.hash('sha256', { error: 'sha256 must be 64 hex digits.' }).toLowerCase();

export function calendarDate(label: string): z.ZodISODate {
  return z.iso
    .date({
      abort: true,
      error: ({ input }) =>
        input ? `${label} must be a real date, as YYYY-MM-DD.` : `${label} is required.`,
    })
    .refine((date) => date >= '1900-01-01', `${label} must be in 1900 or later.`);
}

const atMost = (label: string, max: number): z.core.$ZodCheckMaxLength =>
  z.maxLength(max, { abort: true, error: `${label} can have at most ${max} characters.` });

/** Text of several lines, which may be empty. */
export function freeText(label: string, max: number): z.ZodString {
  return z.string(`${label} must be text.`).check(atMost(label, max)).overwrite(storable);
}

/** One required line, without stray spaces or anything that cannot be seen. */
export function line(label: string, max: number, required = `${label} is required.`): z.ZodString {
  return z.string(required).check(atMost(label, max)).overwrite(tidyLine).min(1, required);
}

type Typed = number | string | null;

/** A number, or the text of one as typed. Blank gives null. */
export function optionalNumber(rule: NumberRule): z.ZodType<number | null, Typed> {
  return z
    .union([z.number(), z.string().max(40), z.null()], `${rule.label} must be a number.`)
    .transform((typed, context) => {
      const { value, problem } = readNumber(typed, rule);
      if (problem === undefined) return value;
      context.addIssue(problem);
      return z.NEVER;
    });
}

export function requiredNumber(rule: NumberRule): z.ZodType<number, Typed> {
  return optionalNumber(rule).pipe(z.number(`${rule.label} is required.`));
}

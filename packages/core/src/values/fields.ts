import { z } from 'zod';
import { readNumber, type NumberRule } from './typedNumber';

export const idSchema = z.guid('Must be a UUID.').toLowerCase();
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Must be a time such as 2027-01-06T14:05:00Z.',
});
export const sha256Schema = z.hash('sha256', { error: 'sha256 must be 64 hex digits.' }).toLowerCase();

export const emailSchema = z
  .string('E-mail is required.')
  .trim()
  .toLowerCase()
  .max(254, 'E-mail is too long.')
  .pipe(z.email('E-mail must look like name@example.org.'));

export function calendarDate(label: string): z.ZodISODate {
  return z.iso
    .date({
      abort: true,
      error: ({ input }) =>
        input ? `${label} must be a real date, as YYYY-MM-DD.` : `${label} is required.`,
    })
    .refine((date) => date >= '1900-01-01', `${label} must be in 1900 or later.`);
}

/** Text of several lines, which may be empty. No database stores a NUL or half a surrogate pair faithfully. */
export function freeText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .max(max, { abort: true, error: `${label} can have at most ${max} characters.` })
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), `${label} has a character that cannot be stored.`);
}

/** One required line. Stray and repeated spaces are dropped, and accents are composed. */
export function line(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required.`)
    .check(...(freeText(label, max).def.checks ?? []))
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .min(1, `${label} is required.`);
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

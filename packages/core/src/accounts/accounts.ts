import { z } from 'zod';
import { emailSchema } from '../values/email';
import { plainSigns, tidyLine } from '../values/text';
import { freeText, line, optionalNumber, requiredNumber } from '../values/fields';
import { LIMITS } from '../values/limits';
import { countOf } from '../values/wording';
import { paperSchema, practiceSchema } from './practice';

/*
 * Without a session:
 *   GET  /auth/options                                 SignInOptions
 *   POST /auth/login             loginInput            Session; 401 `wrong_credentials`, 403 `no_practice`
 *   POST /auth/magic-link        magicLinkInput        202 for an address alone, else Session
 *   POST /auth/refresh           refreshInput          Session; 401 `unauthenticated` or `deactivated`
 *   POST /auth/logout            refreshInput, or the bearer token alone: 204
 *   POST /auth/setup             setupInput            Session
 * Signed in:
 *   GET  /auth/me                                      Account
 *   PATCH /auth/me               languageInput         Account
 *   POST /auth/password          changePasswordInput   204; other devices are signed out
 *   POST /auth/check-password    checkPasswordInput    204, or 422
 *   POST /auth/confirm-email     confirmEmailInput     202 mails a code; with the code, Account
 *   POST /auth/email             changeEmailInput      202 mails a code to the new address
 *   POST /auth/email/confirm     codeInput             Account; the old address is told
 * Admins:
 *   GET  /practice                                     PracticeSummary
 *   PATCH /practice              practiceInput, partial: PracticeSummary
 */

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const TOO_SHORT = /* i18n */ 'Password needs at least 10 characters.';
const TOO_LONG = /* i18n */ 'Password can have at most 256 characters.';

/** A password being checked. Only a new one has to meet the rules. */
export const passwordSchema = z
  .string('Password is required.')
  .min(1, /* i18n */ 'Password is required.')
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

export const newPasswordSchema = z
  .string('Password is required.')
  .min(MIN_PASSWORD_LENGTH, { abort: true, error: TOO_SHORT })
  .max(MAX_PASSWORD_LENGTH, TOO_LONG)
  .refine(
    (password) => new Set(password).size >= 5,
    /* i18n */ 'Password needs at least 5 different characters.',
  );

export const personNameSchema = line('Name', LIMITS.shortText, /* i18n */ 'Name is required.');

export const tokenSchema = z
  .string('The link is incomplete. Open it again, whole.')
  .trim()
  .min(1, /* i18n */ 'The link is incomplete. Open it again, whole.')
  .max(200, 'The link is too long.');

/** A mailed code, however it was spaced or pasted. */
export const codeSchema = z
  .string('Code is required.')
  .max(40, 'Code must be 6 digits.')
  .overwrite((code) => plainSigns(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, /* i18n */ 'Code must be 6 digits.');

/** The language to write mail in. One that we do not have counts as English. */
export const languageInput = z.object({
  language: z
    .string('language is required.')
    .regex(/^[a-z]{2,3}(-\w{1,8}){0,3}$/, 'language must be a tag such as es.'),
});

export const signInOptionsSchema = z.object({
  /** Whether this server can send mail, and so magic links. */
  mail: z.boolean(),
  /** True until the first practice exists. */
  needs_setup: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const loginInput = z.object({ email: emailSchema, password: passwordSchema });
export const refreshInput = z.object({ refresh_token: z.string('refresh_token is required.').max(200) });

/**
 * `email` alone asks for the mail. `token`, or `email` with `code`, signs in, and sets `new_password` if given.
 */
export const magicLinkInput = z
  .object({ email: emailSchema, code: codeSchema, token: tokenSchema, new_password: newPasswordSchema })
  .extend(languageInput.shape)
  .partial();

export const checkPasswordInput = z.object({ password: passwordSchema });
export const changePasswordInput = z.object({ password: passwordSchema, new_password: newPasswordSchema });
export const codeInput = z.object({ code: codeSchema });
export const confirmEmailInput = codeInput.extend(languageInput.shape).partial();
export const changeEmailInput = z.object({ email: emailSchema, password: passwordSchema });

/** Gives the name as the system spells it, so `europe/madrid` and `America/New York` are taken. */
const timeZoneSchema = line('Time zone', 60).transform((typed, context) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.replaceAll(' ', '_') }).resolvedOptions().timeZone;
  } catch {
    context.addIssue('Time zone must be a name such as Europe/Madrid or America/New_York.');
    return z.NEVER;
  }
});

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'PA',
  'SV',
  'NI',
  'BZ',
  'DO',
];

/** The time zone and paper of the place where this code runs, as a new practice's first settings. */
export function localSettings(): z.output<typeof placeInput> {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  // American English is the default of many browsers far from any Letter paper.
  const letter =
    locale.split('-').some((part) => LETTER_REGIONS.includes(part)) &&
    /^(America|Pacific)\/|Manila/.test(timeZone);
  return { time_zone: timeZone, paper: letter ? 'letter' : 'a4' };
}

const placeInput = z.object({ paper: paperSchema, time_zone: timeZoneSchema });

export const practiceInput = z.object({
  name: line('Practice name', LIMITS.shortText),
  phone: freeText('Phone', 40).overwrite(tidyLine),
  billing_contact: line('Billing contact', 254),
  seat_count: requiredNumber({ label: 'Seats', min: 1, max: 10_000, unit: ['seats', 'seat'], whole: true }),
  retention_days: optionalNumber({
    label: 'Retention in days',
    min: 1,
    max: 36_500,
    unit: ['days', 'day'],
    whole: true,
  }),
  ...placeInput.shape,
  lock_minutes: requiredNumber({
    label: 'Idle minutes',
    min: 1,
    max: 720,
    unit: ['minutes', 'minute', 'min'],
    whole: true,
  }),
  second_factor_required: z.boolean('second_factor_required must be true or false.'),
  unused_instruments: z.array(line('Instrument code', 40)).max(100),
});

/** A practice and its first user, who is admin, clinician and clinical lead. */
export const newPracticeInput = z.object({
  practice_name: practiceInput.shape.name,
  phone: practiceInput.shape.phone.default(''),
  billing_contact: practiceInput.shape.billing_contact,
  seat_count: practiceInput.shape.seat_count,
  ...placeInput.partial().shape,
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const setupInput = newPracticeInput.extend({ token: tokenSchema });

export const practiceSummarySchema = practiceSchema.extend({
  /** Active clinician memberships, which is what billing counts. */
  seats_used: z.int(),
  /** Clinician invitations that can still be accepted. */
  seats_invited: z.int(),
});
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;

/** What to tell an admin whose clinicians, with `adding` more, outnumber the seats. It never blocks. */
export function seatWarning(
  {
    seat_count,
    seats_used,
    seats_invited,
  }: Pick<PracticeSummary, 'seat_count' | 'seats_used' | 'seats_invited'>,
  adding = 0,
): string | null {
  const clinicians = seats_used + seats_invited + adding;
  if (clinicians <= seat_count) return null;
  return `${clinicians} clinicians, counting invitations, are more than the ${countOf(seat_count, 'seat')} of this practice. Tell your billing contact.`;
}

import { z } from 'zod';
import { emailSchema } from '../values/email';
import { plainSigns } from '../values/text';
import { freeText, line, optionalNumber, requiredNumber } from '../values/fields';
import { LIMITS } from '../values/limits';
import { countOf } from '../values/wording';
import { practiceSchema } from './practice';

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
 *   POST /auth/password          changePasswordInput   204; other devices are signed out
 *   POST /auth/check-password    checkPasswordInput    204, or 422
 *   POST /auth/confirm-email     confirmEmailInput     202 mails a code; with the code, Account
 * Admins:
 *   GET  /practice                                     PracticeSummary
 *   PATCH /practice              practiceInput, partial: PracticeSummary
 */

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

/** A password being checked. Only a new one has to meet the rules. */
export const passwordSchema = z
  .string('Password is required.')
  .min(1, 'Password is required.')
  .max(MAX_PASSWORD_LENGTH, `Password can have at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = z
  .string('Password is required.')
  .min(MIN_PASSWORD_LENGTH, {
    abort: true,
    error: `Password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  })
  .max(MAX_PASSWORD_LENGTH, `Password can have at most ${MAX_PASSWORD_LENGTH} characters.`)
  .refine((password) => new Set(password).size >= 5, 'Password needs at least 5 different characters.');

export const personNameSchema = line('Name', LIMITS.shortText);

export const tokenSchema = z
  .string('The link is incomplete. Open it again, whole.')
  .trim()
  .min(1, 'The link is incomplete. Open it again, whole.')
  .max(200, 'The link is too long.');

/** A mailed code, however it was spaced or pasted. */
export const codeSchema = z
  .string('Code is required.')
  .max(40, 'Code must be 6 digits.')
  .overwrite((code) => plainSigns(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Code must be 6 digits.');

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
  .partial();

export const checkPasswordInput = z.object({ password: passwordSchema });
export const changePasswordInput = z.object({ password: passwordSchema, new_password: newPasswordSchema });
export const confirmEmailInput = z.object({ code: codeSchema.optional() });

export const practiceInput = z.object({
  name: line('Practice name', LIMITS.shortText),
  phone: freeText('Phone', 40).trim(),
  billing_contact: line('Billing contact', 254),
  seat_count: requiredNumber({ label: 'Seats', min: 1, max: 10_000, unit: ['seats', 'seat'], whole: true }),
  retention_days: optionalNumber({
    label: 'Retention in days',
    min: 1,
    max: 36_500,
    unit: ['days', 'day'],
    whole: true,
  }),
});

/** A practice and its first user, who is admin, clinician and clinical lead. */
export const newPracticeInput = z.object({
  practice_name: practiceInput.shape.name,
  phone: practiceInput.shape.phone.default(''),
  billing_contact: practiceInput.shape.billing_contact,
  seat_count: practiceInput.shape.seat_count,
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

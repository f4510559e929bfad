import { z } from 'zod';
import { plainSigns } from '../values/text';
import { passwordSchema, tokenSchema } from './accounts';
import { sessionSchema } from './practice';

/*
 * Each route that signs in answers 202 with a Challenge in place of a Session, if the account needs a second factor.
 *   POST /auth/second-factor             challengeInput     PassedChallenge
 * Signed in, for members of a team:
 *   POST /auth/authenticator             checkPasswordInput Challenge, with `setup`
 *   POST /auth/authenticator/confirm     challengeInput     RecoveryCodes; other devices are signed out
 *   POST /auth/authenticator/remove      bothFactorsInput   204; other devices are signed out
 *   POST /auth/recovery-codes            bothFactorsInput   RecoveryCodes; the earlier ones stop working
 */

/** Six digits from an authenticator app, or a recovery code, however it was spaced or pasted. */
export const factorCodeSchema = z
  .string('Code is required.')
  .max(60, { abort: true, error: 'Code is too long.' })
  .overwrite((code) => plainSigns(code).replace(/[\s-]/g, '').toLowerCase())
  .min(1, /* i18n */ 'Code is required.');

export const challengeSchema = z.object({
  challenge: z.string(),
  /** What to give the authenticator app, when the account has none yet. */
  setup: z.object({ secret: z.string(), uri: z.string() }).nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const challengeInput = z.object({ challenge: tokenSchema, code: factorCodeSchema });
export const bothFactorsInput = z.object({ password: passwordSchema, code: factorCodeSchema });

/** Shown once. Each stands in for the app's code one time. */
export const recoveryCodesSchema = z.object({ recovery_codes: z.array(z.string()) });
export type RecoveryCodes = z.infer<typeof recoveryCodesSchema>;

/** It has recovery codes only if the app was set up just now. */
export const passedChallengeSchema = sessionSchema.extend(recoveryCodesSchema.shape);
export type PassedChallenge = z.infer<typeof passedChallengeSchema>;

import {
  bothFactorsInput,
  challengeInput,
  challengeSchema,
  checkPasswordInput,
  passedChallengeSchema,
  recoveryCodesSchema,
  Refusal,
  type Account,
} from '@dermomap/core';
import type { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { atomically, auditAccount } from './accounts';
import { bearerOf } from './authenticate';
import { demandOwnPassword } from './credentials';
import {
  addSecondFactor,
  issueChallenge,
  newRecoveryCodes,
  openChallenge,
  removeSecondFactor,
  spendFactorCode,
} from './secondFactor';
import { sessionIdOf } from './sessions';
import { passChallenge } from './signIn';

const config = { access: 'account' } as const;
const codes = { 200: recoveryCodesSchema };

export const secondFactorRoutes: Routes = (app, services) => {
  async function demandBoth({ user }: Account, { password, code }: z.output<typeof bothFactorsInput>) {
    await demandOwnPassword(services, { email: user.email, password });
    await spendFactorCode(services, user.id, code);
  }

  app.post(
    '/auth/second-factor',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Finish signing in, with a code from the authenticator app or a recovery code',
        body: challengeInput,
        response: { 200: passedChallengeSchema },
      },
    },
    ({ body }) => passChallenge(services, body.challenge, body.code),
  );

  app.post(
    '/auth/authenticator',
    {
      config,
      schema: {
        summary: 'Start to add an authenticator app',
        body: checkPasswordInput,
        response: { 200: challengeSchema },
      },
    },
    async ({ account: { user, memberships }, body }) => {
      if (memberships.length === 0)
        throw new Refusal('forbidden', 'A second factor is for members of a team.');
      if (user.second_factor) throw new Refusal('invalid', 'This account already has an authenticator app.');
      await demandOwnPassword(services, { email: user.email, password: body.password });
      return issueChallenge(services, 'add_second_factor', user);
    },
  );

  app.post(
    '/auth/authenticator/confirm',
    {
      config,
      schema: { summary: 'Add the app, and sign out other devices', body: challengeInput, response: codes },
    },
    async (request) => {
      const { account, body } = request;
      const challenge = await openChallenge(services, 'add_second_factor', body.challenge);
      if (challenge.user_id !== account.user.id)
        throw new Refusal('forbidden', 'Another account started this.');
      const keep = sessionIdOf(bearerOf(request));
      return { recovery_codes: await addSecondFactor(services, challenge, body.code, keep) };
    },
  );

  app.post(
    '/auth/authenticator/remove',
    {
      config,
      schema: {
        summary: 'Remove the app. Where one is required, the next sign-in sets up another.',
        body: bothFactorsInput,
      },
    },
    async (request, reply) => {
      const { account, body } = request;
      await demandBoth(account, body);
      await removeSecondFactor(services, account.user.id, { keep: sessionIdOf(bearerOf(request)) });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/recovery-codes',
    { config, schema: { summary: 'Replace the recovery codes', body: bothFactorsInput, response: codes } },
    async ({ account, body }) => {
      await demandBoth(account, body);
      return atomically(services, async (inside) => {
        await auditAccount(inside, account.user.id, 'renew_recovery_codes');
        return { recovery_codes: await newRecoveryCodes(inside, account.user.id) };
      });
    },
  );
};

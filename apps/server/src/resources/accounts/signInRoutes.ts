import {
  invalid,
  loginInput,
  magicLinkInput,
  refreshInput,
  sessionSchema,
  signInOptionsSchema,
} from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpProblem } from '../../platform/problems/problems';
import type { Routes } from '../../platform/http/types';
import { magicLinkMessage } from '../../platform/mail/messages';
import { needsSetup } from './firstStart';
import type { Services } from '../../platform/store/services';
import { setPassword, userByEmail } from './accounts';
import { bearerOf } from './authenticate';
import { userWith } from './credentials';
import { issuePass, mailerFor, PASS_MINUTES, redeemCode, redeemLink } from './passes';
import { hashPassword } from './passwords';
import { endSession, refreshSession, signIn } from './sessions';
import { linkTo } from './tokens';

const config = { access: 'public' } as const;

async function mailMagicLink(services: Services, request: FastifyRequest, email: string): Promise<void> {
  const mailer = await mailerFor(services, request, email);
  const user = await userByEmail(services.db, email);
  const userId = user?.email_verified ? user.id : null;
  const { token, code } = await issuePass(services, { purpose: 'sign_in', email }, userId);
  if (!userId) return;
  const message = magicLinkMessage(linkTo(services.config.publicUrl, 'magic', token), code, PASS_MINUTES);
  // After the answer, whose timing would otherwise tell that the account exists.
  setImmediate(() => {
    mailer
      .send({ to: email, ...message })
      .catch((err: unknown) => request.log.error({ err }, 'A magic link was not sent.'));
  });
}

function required(email: string | undefined): string {
  if (email) return email;
  throw invalid({ field: 'email', message: 'E-mail is required.' });
}

export const signInRoutes: Routes = (app, services) => {
  app.get(
    '/auth/options',
    {
      config,
      schema: { summary: 'How this server signs people in', response: { 200: signInOptionsSchema } },
    },
    async () => ({ mail: services.mailer !== null, needs_setup: await needsSetup(services) }),
  );

  app.post(
    '/auth/login',
    {
      config,
      schema: { summary: 'Sign in with a password', body: loginInput, response: { 200: sessionSchema } },
    },
    async ({ body, ip }) => {
      const user = await userWith(services, body, ip);
      if (!user) throw new HttpProblem(401, 'wrong_credentials', 'That e-mail and password do not match.');
      return signIn(services, user.id, 'password');
    },
  );

  app.post(
    '/auth/magic-link',
    {
      config,
      schema: {
        summary: 'Ask for a magic link, or sign in with its token or code',
        body: magicLinkInput,
        response: { 200: sessionSchema, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      const { email, token, code, new_password } = request.body;
      let userId: string;
      if (token) userId = await redeemLink(services, token, request.ip);
      else if (code)
        userId = await redeemCode(services, { purpose: 'sign_in', email: required(email) }, code, request.ip);
      else {
        await mailMagicLink(services, request, required(email));
        return reply.status(202).send({});
      }
      if (new_password) await setPassword(services, userId, await hashPassword(new_password));
      return signIn(services, userId, 'magic_link');
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Exchange a refresh token for a new pair',
        body: refreshInput,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => refreshSession(services, body.refresh_token),
  );

  app.post(
    '/auth/logout',
    {
      config,
      schema: { summary: 'End the session of a refresh or bearer token', body: refreshInput.partial() },
    },
    async (request, reply) => {
      await endSession(services, request.body.refresh_token ?? bearerOf(request));
      return reply.status(204).send();
    },
  );
};

import {
  challengeSchema,
  inLanguage,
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
import { userByEmail } from './accounts';
import { bearerOf } from './authenticate';
import { userWith } from './credentials';
import { mailerFor } from './mailing';
import { issueSecret, redeemCode, redeemLink, SECRET_MINUTES } from './oneTimeSecrets';
import { hashPassword } from './passwords';
import { endSession, refreshSession } from './sessions';
import { SIGN_IN_RESPONSES, signIn, withStatus } from './signIn';
import { linkTo } from './tokens';

const config = { access: 'public' } as const;

async function mailMagicLink(
  services: Services,
  request: FastifyRequest,
  email: string,
  language?: string,
): Promise<void> {
  const mailer = await mailerFor(services, request, email);
  const user = await userByEmail(services.db, email);
  const userId = user?.email_verified ? user.id : null;
  const { token, code } = await issueSecret(services, { purpose: 'sign_in', subject: email }, userId);
  if (!userId) return;
  const link = linkTo(services.config.publicUrl, 'magic', token);
  // After the answer, whose timing would otherwise tell that the account exists.
  setImmediate(() => {
    inLanguage(language ?? user?.language, () => magicLinkMessage(link, code, SECRET_MINUTES))
      .then((message) => mailer.send({ to: email, ...message }))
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
      schema: { summary: 'Sign in with a password', body: loginInput, response: SIGN_IN_RESPONSES },
    },
    async ({ body, ip }, reply) => {
      const user = await userWith(services, body, ip);
      if (!user)
        throw new HttpProblem(401, 'wrong_credentials', /* i18n */ 'That e-mail and password do not match.');
      return withStatus(reply, await signIn(services, user.id, { method: 'password' }));
    },
  );

  app.post(
    '/auth/magic-link',
    {
      config,
      schema: {
        summary: 'Ask for a magic link, or sign in with its token or code',
        body: magicLinkInput,
        response: { 200: sessionSchema, 202: z.union([challengeSchema, z.object({})]) },
      },
    },
    async (request, reply) => {
      const { email, token, code = '', new_password, language } = request.body;
      if (!token && !code) {
        await mailMagicLink(services, request, required(email), language);
        return reply.status(202).send({});
      }
      const { user_id } = token
        ? await redeemLink(services, token, request.ip)
        : await redeemCode(services, { purpose: 'sign_in', subject: required(email) }, code, request.ip);
      const password_hash = new_password && (await hashPassword(new_password));
      return withStatus(reply, await signIn(services, user_id, { method: 'magic_link', password_hash }));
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

import { accountSchema, changePasswordInput, checkPasswordInput, confirmEmailInput } from '@dermomap/core';
import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { confirmEmailMessage } from '../../platform/mail/messages';
import { accountOf, atomically, setPassword, verifyEmail } from './accounts';
import { bearerOf } from './authenticate';
import { demandOwnPassword } from './credentials';
import { issuePass, mailerFor, mailUnavailable, PASS_MINUTES, redeemCode } from './passes';
import { hashPassword } from './passwords';
import { sessionIdOf } from './sessions';

const config = { access: 'account' } as const;

export const accountRoutes: Routes = (app, services) => {
  app.get(
    '/auth/me',
    { config, schema: { summary: 'The signed-in account', response: { 200: accountSchema } } },
    ({ account }) => account,
  );

  app.post(
    '/auth/check-password',
    { config, schema: { summary: 'Check the password, to unlock the app', body: checkPasswordInput } },
    async ({ account, body }, reply) => {
      await demandOwnPassword(services, { email: account.user.email, password: body.password });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      config,
      schema: { summary: 'Change the password, and sign out other devices', body: changePasswordInput },
    },
    async (request, reply) => {
      const { id, email } = request.account.user;
      const { password, new_password } = request.body;
      await demandOwnPassword(services, { email, password });
      await setPassword(services, id, await hashPassword(new_password), {
        keep: sessionIdOf(bearerOf(request)),
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/confirm-email',
    {
      config,
      schema: {
        summary: 'Ask for a code by mail, or confirm the address with it',
        body: confirmEmailInput,
        response: { 200: accountSchema, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      const { id, email } = request.account.user;
      const addressed = { purpose: 'confirm_email', email } as const;
      if (request.body.code) {
        await redeemCode(services, addressed, request.body.code, request.ip);
        await atomically(services, (inside) => verifyEmail(inside, id));
        return accountOf(services.db, id);
      }
      const mailer = await mailerFor(services, request, email);
      const { code } = await issuePass(services, addressed, id);
      await mailer.send({ to: email, ...confirmEmailMessage(code, PASS_MINUTES) }).catch(() => {
        throw mailUnavailable();
      });
      return reply.status(202).send({});
    },
  );
};

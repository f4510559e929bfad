import { accountSchema, changePasswordInput, checkPasswordInput, languageInput } from '@dermomap/core';
import type { Routes } from '../../platform/http/types';
import { accountOf, setPassword } from './accounts';
import { bearerOf } from './authenticate';
import { demandOwnPassword } from './credentials';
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

  app.patch(
    '/auth/me',
    {
      config,
      schema: {
        summary: 'Set the language of mail and downloads',
        body: languageInput,
        response: { 200: accountSchema },
      },
    },
    async ({ account: { user }, body }) => {
      await services.db.updateTable('users').set(body).where('id', '=', user.id).execute();
      return accountOf(services.db, user.id);
    },
  );
};

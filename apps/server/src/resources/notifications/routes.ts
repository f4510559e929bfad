import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { pauseReminders, remindersPaused, userOfStopToken } from './pauses';

const tags = ['companion'];
const pauseSchema = z.object({ paused: z.boolean('paused must be true or false.') });

export const reminderRoutes: Routes = async (app, services) => {
  app.get(
    '/reminders',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: 'Whether this account is mailed when photos are due',
        response: { 200: pauseSchema.extend({ can_mail: z.boolean() }) },
      },
    },
    async ({ account }) => ({
      paused: await remindersPaused(services, account.user.id),
      can_mail: services.mailer !== null,
    }),
  );

  app.put(
    '/reminders',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: 'Pause or resume mailed reminders',
        body: pauseSchema,
        response: { 200: pauseSchema },
      },
    },
    async ({ account, body }) => {
      await pauseReminders(services, account.user.id, body.paused);
      return body;
    },
  );

  await app.register(async (scope: typeof app) => {
    // A mail program posts a form that says only "One-Click".
    const forms = ['application/x-www-form-urlencoded', 'multipart/form-data'];
    scope.addContentTypeParser(forms, { parseAs: 'string', bodyLimit: 1024 }, async () => undefined);
    scope.post(
      '/reminders/stop',
      {
        config: { access: 'public' },
        schema: {
          tags,
          summary: 'Pause reminders with the token in one of their mails',
          querystring: z.object({ token: z.string('token is required.').max(200) }),
          response: { 200: pauseSchema },
        },
      },
      async ({ query }) => {
        await pauseReminders(services, await userOfStopToken(services, query.token), true);
        return { paused: true };
      },
    );
  });
};

import {
  accountSchema,
  changeEmailInput,
  codeInput,
  confirmEmailInput,
  inLanguage,
  invalid,
} from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isUniqueViolation } from '../../platform/db/errors';
import type { Routes } from '../../platform/http/types';
import { confirmEmailMessage, emailChangedMessage } from '../../platform/mail/messages';
import type { Services } from '../../platform/store/services';
import { accountOf, atomically, auditAccount, verifyEmail } from './accounts';
import { demandOwnPassword } from './credentials';
import { mailerFor, mailUnavailable } from './mailing';
import { issueSecret, redeemCode, SECRET_MINUTES } from './oneTimeSecrets';

const config = { access: 'account' } as const;
const codeMailed = z.object({});

async function mailCode(
  services: Services,
  request: FastifyRequest,
  purpose: 'confirm_email' | 'change_email',
  email: string,
  language = request.account.user.language,
): Promise<void> {
  const { id } = request.account.user;
  const mailer = await mailerFor(services, request, email);
  const { code } = await issueSecret(services, { purpose, subject: id }, id, { email });
  const message = await inLanguage(language, () => confirmEmailMessage(code, SECRET_MINUTES));
  await mailer.send({ to: email, ...message }).catch(() => {
    throw mailUnavailable();
  });
}

/** That the address is taken is said only here, to someone who has shown that they read its mail. */
async function changeEmail(services: Services, id: string, email: string): Promise<void> {
  try {
    await atomically(services, async (inside) => {
      await inside.db
        .updateTable('users')
        .set({ email, email_verified: true })
        .where('id', '=', id)
        .execute();
      // Links and codes that went to the old address must not open the account any more.
      await inside.db.deleteFrom('passes').where('user_id', '=', id).execute();
      await auditAccount(inside, id, 'change_email');
    });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw invalid({ field: 'code', message: /* i18n */ 'That address already belongs to another account.' });
  }
}

export const emailRoutes: Routes = (app, services) => {
  app.post(
    '/auth/confirm-email',
    {
      config,
      schema: {
        summary: 'Ask for a code by mail, or confirm the address with it',
        body: confirmEmailInput,
        response: { 200: accountSchema, 202: codeMailed },
      },
    },
    async (request, reply) => {
      const { id, email } = request.account.user;
      const { code, language } = request.body;
      if (!code) {
        await mailCode(services, request, 'confirm_email', email, language);
        return reply.status(202).send({});
      }
      await redeemCode(services, { purpose: 'confirm_email', subject: id }, code, request.ip);
      await atomically(services, (inside) => verifyEmail(inside, id));
      return accountOf(services.db, id);
    },
  );

  app.post(
    '/auth/email',
    {
      config,
      schema: {
        summary: 'Start to change the address: a code goes to the new one',
        body: changeEmailInput,
        response: { 202: codeMailed },
      },
    },
    async (request, reply) => {
      const { email, password } = request.body;
      const present = request.account.user.email;
      if (email === present)
        throw invalid({ field: 'email', message: /* i18n */ 'That is already your address.' });
      await demandOwnPassword(services, { email: present, password });
      await mailCode(services, request, 'change_email', email);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/email/confirm',
    {
      config,
      schema: {
        summary: 'Change the address with that code. The old one is told.',
        body: codeInput,
        response: { 200: accountSchema },
      },
    },
    async ({ account: { user }, body, ip, log }) => {
      const { pending } = await redeemCode(
        services,
        { purpose: 'change_email', subject: user.id },
        body.code,
        ip,
      );
      const email = pending?.email ?? user.email;
      await changeEmail(services, user.id, email);
      // An address that was never confirmed may be a stranger's, who need not learn the new one.
      const message = await inLanguage(user.language, () =>
        emailChangedMessage(user.email_verified ? email : null),
      );
      // A mailbox that is gone is a common reason for the change, so it cannot hold the change up.
      await services.mailer
        ?.send({ to: user.email, ...message })
        .catch((err: unknown) => log.error({ err }, 'A change of address was not announced.'));
      return accountOf(services.db, user.id);
    },
  );
};

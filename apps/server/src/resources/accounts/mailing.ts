import type { FastifyRequest } from 'fastify';
import type { Mailer } from '../../platform/mail/mailer';
import { HttpProblem } from '../../platform/problems/problems';
import type { Services } from '../../platform/store/services';
import { spend } from './limits';

const NO_MAIL = /* i18n */ 'This server is not set up to send mail. Whoever runs it can reset a password.';

export function mailUnavailable(): HttpProblem {
  return new HttpProblem(
    503,
    'mail_unavailable',
    /* i18n */ 'The mail server cannot be reached. Try again later.',
  );
}

/** The mailer, once it is known to work and the request is within its limits. None of this depends on an account. */
export async function mailerFor(services: Services, request: FastifyRequest, email: string): Promise<Mailer> {
  const { mailer } = services;
  if (!mailer) throw new HttpProblem(409, 'no_mail', NO_MAIL);
  await spend(services, ['mailFromNetwork', request.ip]);
  await mailer.check().catch((err: unknown) => {
    request.log.error({ err }, 'The mail server cannot be reached.');
    throw mailUnavailable();
  });
  await spend(services, ['mailToAddress', email]);
  return mailer;
}

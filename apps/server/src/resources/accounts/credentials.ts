import { invalid } from '@dermomap/core';
import type { Services } from '../../platform/store/services';
import { userByEmail, type User } from './accounts';
import { limitingWrongTries, type Limit } from './limits';
import { passwordMatches } from './passwords';

type Credentials = { email: string; password: string };

function check(
  services: Services,
  { email, password }: Credentials,
  limits: Limit[],
): Promise<User | undefined> {
  return limitingWrongTries(services, limits, async () => {
    const user = await userByEmail(services.db, email);
    return (await passwordMatches(user?.password_hash ?? undefined, password)) ? user : undefined;
  });
}

/** The user with this address and password. An unknown address takes the same steps as a wrong password. */
export function userWith(services: Services, given: Credentials, ip: string): Promise<User | undefined> {
  return check(services, given, [
    ['wrongPasswordFromHere', given.email, ip],
    ['wrongPassword', given.email],
    ['failureFromNetwork', ip],
  ]);
}

/** For someone signed in. It has a limit of its own, so that a stranger's guesses cannot jam their app lock. */
export async function demandOwnPassword(services: Services, given: Credentials): Promise<void> {
  if (!(await check(services, given, [['wrongOwnPassword', given.email]]))) {
    throw invalid({ field: 'password', message: /* i18n */ 'That password is not right.' });
  }
}

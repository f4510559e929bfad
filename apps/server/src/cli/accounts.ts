import {
  emailSchema,
  newPasswordSchema,
  newPracticeInput,
  parseOrRefuse,
  personNameSchema,
} from '@dermomap/core';
import { draftUser, setPassword, userByEmail, type User } from '../resources/accounts/accounts';
import { hashPassword } from '../resources/accounts/passwords';
import { removeSecondFactor } from '../resources/accounts/secondFactor';
import { SetupError, type Config } from '../platform/settings/config';
import { foundPractice } from '../resources/practices/create';
import { openServices, type Services } from '../platform/store/services';
import { ask, askSecret } from './prompts';

type PracticeOptions = Partial<
  Record<'practice' | 'email' | 'name' | 'seats' | 'billingContact' | 'phone', string>
>;

async function withServices(config: Config, work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(config);
  await work(services).finally(() => services.db.destroy());
}

async function askPassword(): Promise<string> {
  return parseOrRefuse(newPasswordSchema, await askSecret('Password', 'DERMOMAP_PASSWORD'));
}

export async function createPracticeCommand(config: Config, options: PracticeOptions): Promise<void> {
  const practice_name = options.practice ?? (await ask('Practice name', '--practice'));
  const email = parseOrRefuse(emailSchema, options.email ?? (await ask("First user's e-mail", '--email')));
  const details = parseOrRefuse(newPracticeInput.omit({ name: true, email: true, password: true }), {
    practice_name,
    phone: options.phone,
    seat_count: options.seats,
    billing_contact: options.billingContact ?? email,
  });
  await withServices(config, async (services) => {
    const existing = await userByEmail(services.db, email);
    const newFounder = async () => {
      const name = parseOrRefuse(
        personNameSchema,
        options.name ?? (await ask("First user's name", '--name')),
      );
      // Whoever runs the server vouches for the address.
      return draftUser(services, { name, email, password: await askPassword() }, true);
    };
    const id = await foundPractice(services, details, existing?.id ?? (await newFounder()));
    console.log(`Created ${details.practice_name} (${id}).`);
    console.log(
      existing
        ? `It was added to the existing account of ${existing.name}, ${email}.`
        : `Sign in as ${email}.`,
    );
  });
}

function withUser(
  config: Config,
  address: string,
  work: (services: Services, user: User) => Promise<void>,
): Promise<void> {
  const email = parseOrRefuse(emailSchema, address);
  return withServices(config, async (services) => {
    const user = await userByEmail(services.db, email);
    if (!user) throw new SetupError(`No account has the e-mail ${email}. Check it, and DERMOMAP_DATA.`);
    await work(services, user);
  });
}

export function resetPasswordCommand(config: Config, address: string): Promise<void> {
  return withUser(config, address, async (services, { id, email }) => {
    await setPassword(services, id, await hashPassword(await askPassword()), { byOperator: true });
    console.log(`The password of ${email} is changed, and its devices are signed out.`);
  });
}

export function resetSecondFactorCommand(config: Config, address: string): Promise<void> {
  return withUser(config, address, async (services, { id, email }) => {
    await removeSecondFactor(services, id, { byOperator: true });
    console.log(`${email} has no second factor now, and its devices are signed out.`);
    console.log('If a practice requires one, the next sign-in sets up a new one.');
  });
}

import {
  actorIn,
  i18n,
  inLanguage,
  invalid,
  INVITATION_TRIES,
  newPasswordSchema,
  parseOrRefuse,
  Refusal,
  type acceptInvitationInput,
  type Account,
  type attachInvitationInput,
  type Challenge,
  type OpenedInvitation,
  type Session,
} from '@dermomap/core';
import { z } from 'zod';
import { accountOf, atomically, draftUser, saveUser, userByEmail, verifyEmail } from '../accounts/accounts';
import { userWith } from '../accounts/credentials';
import { limitingWrongTries } from '../accounts/limits';
import { signIn } from '../accounts/signIn';
import { digestOf, fromNow } from '../accounts/tokens';
import { joinPractice } from '../practices/members';
import type { Services } from '../../platform/store/services';
import { recordEvents } from '../../platform/store/audit';
import { Store } from '../../platform/store/store';
import { joinCompanion } from '../invitations/companionLinks';
import { refuseIfRemovedSince } from '../invitations/ending';
import type { Invitation } from '../invitations/issue';

type Claim = z.output<typeof attachInvitationInput>;

const gone = (): Refusal =>
  new Refusal(
    'link_invalid',
    /* i18n */ 'This invitation has expired, was used or is locked. Ask the clinic for a new one.',
  );

async function findInvitation(services: Services, token: string, ip: string) {
  const found = await limitingWrongTries(services, [['failureFromNetwork', ip]], () =>
    services.db
      .selectFrom('invitations')
      .innerJoin('practices', 'practices.id', 'invitations.practice_id')
      .leftJoin('memberships', 'memberships.id', 'invitations.id')
      .leftJoin('companion_links', 'companion_links.id', 'invitations.id')
      .leftJoin('patients', 'patients.id', 'invitations.patient_id')
      .selectAll('invitations')
      .select(['practices.name as practice_name', 'role', 'relation', 'display_name', 'birth_date'])
      .where('token_hash', '=', digestOf(token))
      .where('expires_at', '>', fromNow(services))
      .where('tries', '<', INVITATION_TRIES)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );
  if (!found) throw gone();
  return found;
}
type Found = Awaited<ReturnType<typeof findInvitation>>;

/** Right and wrong answers take the same statement, so parallel guesses are judged one at a time. */
async function judge(
  services: Services,
  invitation: Invitation,
  fault: { field: string; say(): string } | null,
  language: string | undefined,
): Promise<void> {
  const { id, practice_id, patient_id, token_hash } = invitation;
  const counted = await services.db
    .updateTable('invitations')
    .set((row) => ({ tries: row('tries', '+', fault ? 1 : 0) }))
    .where('token_hash', '=', token_hash)
    .where('tries', '<', INVITATION_TRIES)
    .returning('tries')
    .executeTakeFirst();
  if (!counted) throw gone();
  if (!fault) return;
  const left = INVITATION_TRIES - counted.tries;
  if (left > 0) {
    const say = (): string =>
      `${fault.say()} ${i18n.t('{left, plural, one {# try left.} other {# tries left.}}', { left })}`;
    throw invalid({ field: fault.field, message: await inLanguage(language, say) });
  }
  await recordEvents(services.db, { practice_id, actor_id: null, at: fromNow(services) }, [
    { action: 'lock_invitation', entity: patient_id ? 'companion_link' : 'membership', entity_id: id },
  ]);
  throw gone();
}

function checkBirthDate(services: Services, found: Found, { birth_date, language }: Claim): Promise<void> {
  const wrong = {
    field: 'birth_date',
    say: () => i18n.t('That is not the date of birth that the clinic has.'),
  };
  return judge(services, found, birth_date === found.birth_date ? null : wrong, language);
}

export async function openInvitation(
  services: Services,
  claim: Claim,
  ip: string,
): Promise<OpenedInvitation> {
  const found = await findInvitation(services, claim.token, ip);
  const { practice_name, email, invited_by, role, relation, display_name } = found;
  if (role) return { kind: 'member', practice_name, email, invited_by, role };
  if (!relation || !display_name) throw gone();
  if (!claim.birth_date) return { kind: 'needs_birth_date' };
  await checkBirthDate(services, found, claim);
  return { kind: 'companion', practice_name, email, invited_by, relation, patient_name: display_name };
}

async function claimed(services: Services, claim: Claim, ip: string): Promise<Invitation> {
  const { token, birth_date, consent } = claim;
  const found = await findInvitation(services, token, ip);
  if (!found.patient_id) return found;
  if (!birth_date) throw invalid({ field: 'birth_date', message: 'Date of birth is required.' });
  await checkBirthDate(services, found, claim);
  if (!consent) throw invalid({ field: 'consent', message: 'Agree to what is shared, to continue.' });
  return found;
}

/** Call it in a transaction. The token is spent last, which keeps the order of locks that a resend takes. */
async function attach(inside: Services, invitation: Invitation, userId: string) {
  const { id, practice_id, patient_id, token_hash } = invitation;
  const account = await accountOf(inside.db, userId);
  const store = new Store(inside, actorIn(account, practice_id));
  await refuseIfRemovedSince(store, invitation);
  await (patient_id ? joinCompanion(store, id) : joinPractice(store, id));
  const spent = await store
    .delete('invitations')
    .where('token_hash', '=', token_hash)
    .where('expires_at', '>', store.now())
    .returningAll()
    .executeTakeFirst();
  if (!spent) throw gone();
  const { email, email_verified } = account.user;
  if (spent.mailed && spent.email === email && !email_verified) await verifyEmail(inside, userId);
}

/** For someone signed in. Access follows the token, whatever address was invited. */
export async function attachInvitation(
  services: Services,
  claim: Claim,
  userId: string,
  ip: string,
): Promise<Account> {
  const invitation = await claimed(services, claim, ip);
  await atomically(services, (inside) => attach(inside, invitation, userId));
  return accountOf(services.db, userId);
}

const NO_MATCH = {
  field: 'password',
  say: () => i18n.t('If this e-mail has an account, give its password. If not, choose to make a new one.'),
};

/** Makes an account, or uses one whose password is given. The token alone never opens or changes an account. */
export async function acceptInvitation(
  services: Services,
  body: z.output<typeof acceptInvitationInput>,
  ip: string,
): Promise<Session | Challenge> {
  const invitation = await claimed(services, body, ip);
  const { name, email, password, language } = body;
  if (name) parseOrRefuse(z.object({ password: newPasswordSchema }), body);
  const draft =
    name &&
    !(await userByEmail(services.db, email)) &&
    (await draftUser(services, { name, email, password, language }, false));
  const user = draft || (await userWith(services, body, ip));
  await judge(services, invitation, user ? null : NO_MATCH, language);
  if (!user) throw gone();

  return atomically(services, async (inside) => {
    if (draft && !(await saveUser(inside, draft)))
      throw invalid({ field: 'password', message: NO_MATCH.say() });
    await attach(inside, invitation, user.id);
    return signIn(inside, user.id, { method: 'invitation' });
  });
}

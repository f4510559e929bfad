import { i18n, inLanguage, INVITATION_DAYS, isolated, LANGUAGES, type Role } from '@dermomap/core';
import type { Mail } from './mailer';

// No mail names a patient or says anything of a record: it may be read by whoever shares the inbox.

export type Message = Omit<Mail, 'to'>;

export const message = (subject: string, ...paragraphs: string[]): Message => ({
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

const mayIgnore = (): string => i18n.t('If you did not expect this mail, you can ignore it.');
const invitationLife = (): string =>
  `${i18n.t('The link works once, for {days} days.', { days: INVITATION_DAYS })} ${mayIgnore()}`;

export function magicLinkMessage(link: string, code: string, minutes: number): Message {
  return message(
    i18n.t('Sign in to Dermomap'),
    i18n.t('Open this link to sign in, or to choose a new password:'),
    link,
    i18n.t('Or type this code on the sign-in screen: {code}', { code }),
    `${i18n.t('It works once, for {minutes} minutes.', { minutes })} ${mayIgnore()}`,
  );
}

export function confirmEmailMessage(code: string, minutes: number): Message {
  return message(
    i18n.t('Confirm your e-mail for Dermomap'),
    i18n.t('Type this code in the app: {code}', { code }),
    `${i18n.t('It works for {minutes} minutes. Give it to nobody else.', { minutes })} ${mayIgnore()}`,
  );
}

export function emailChangedMessage(email: string | null): Message {
  return message(
    i18n.t('Your e-mail for Dermomap was changed'),
    email
      ? i18n.t('Your Dermomap account now uses {email} in place of this address.', { email })
      : i18n.t('This address no longer belongs to a Dermomap account.'),
    i18n.t('If the account is yours and you did not do this, phone your clinic at once.'),
  );
}

export function memberInvitationMessage(link: string, practiceName: string, role: Role): Message {
  return message(
    `Join ${isolated(practiceName)} on Dermomap`,
    `${isolated(practiceName)} invites you to join its team on Dermomap, as ${role}:`,
    link,
    invitationLife(),
  );
}

/** Nobody knows the invitee's language yet, so it comes in each. */
export async function companionInvitationMessage(link: string): Promise<Message> {
  const write = (): Message =>
    message(
      i18n.t('Your invitation to Dermomap'),
      i18n.t('Your clinic invites you to Dermomap. Open this link to begin:'),
      link,
      i18n.t('You will be asked for the patient’s date of birth.'),
      invitationLife(),
    );
  const versions = await Promise.all(LANGUAGES.map(({ code }) => inLanguage(code, write)));
  return {
    subject: [...new Set(versions.map(({ subject }) => subject))].join(' / '),
    text: [...new Set(versions.map(({ text }) => text))].join('\n* * *\n\n'),
  };
}

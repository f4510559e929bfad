import { INVITATION_DAYS, type Role } from '@dermomap/core';
import type { Mail } from './mailer';

// No mail names a patient or says anything of a record: it may be read by whoever shares the inbox.

export type Message = Omit<Mail, 'to'>;

const message = (subject: string, ...paragraphs: string[]): Message => ({
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

const IGNORE = 'If you did not expect this mail, you can ignore it.';
const INVITATION_LIFE = `The link works once, for ${INVITATION_DAYS} days. ${IGNORE}`;

export function magicLinkMessage(link: string, code: string, minutes: number): Message {
  return message(
    'Sign in to Dermomap',
    'Open this link to sign in, or to choose a new password:',
    link,
    `Or type this code on the sign-in screen: ${code}`,
    `It works once, for ${minutes} minutes. ${IGNORE}`,
  );
}

export function confirmEmailMessage(code: string, minutes: number): Message {
  return message(
    'Confirm your e-mail for Dermomap',
    `Type this code in the app: ${code}`,
    `It works for ${minutes} minutes. Give it to nobody else. ${IGNORE}`,
  );
}

export function memberInvitationMessage(link: string, practiceName: string, role: Role): Message {
  return message(
    `Join ${practiceName} on Dermomap`,
    `${practiceName} invites you to join its team on Dermomap, as ${role}:`,
    link,
    INVITATION_LIFE,
  );
}

export function companionInvitationMessage(link: string): Message {
  return message(
    'Your invitation to Dermomap',
    'Your clinic invites you to Dermomap. Open this link to begin:',
    link,
    'You will be asked for the patient’s date of birth.',
    INVITATION_LIFE,
  );
}

export function somethingNewMessage(publicUrl: string): Message {
  return message(
    'Something new in Dermomap',
    'There is something new for you. Sign in to see it:',
    `${publicUrl}/app`,
  );
}

import { i18n } from '@dermomap/core';
import { message, type Message } from '../../platform/mail/messages';

// These name no patient, condition or practice: they may be read by whoever shares the inbox.

export function somethingNewMessage(publicUrl: string): Message {
  return message(
    i18n.t('Something new in Dermomap'),
    i18n.t('There is something new for you. Sign in to see it:'),
    `${publicUrl}/app`,
  );
}

export function reminderMessage(publicUrl: string, stopToken: string): Message {
  return {
    ...message(
      i18n.t('A reminder from Dermomap'),
      i18n.t('Your next photos are due. Sign in to send them:'),
      `${publicUrl}/app`,
      i18n.t('To stop these reminders:'),
      `${publicUrl}/app/stop-reminders#${stopToken}`,
    ),
    // RFC 8058: the mail program's own "Unsubscribe" button.
    headers: {
      'List-Unsubscribe': `<${publicUrl}/reminders/stop?token=${stopToken}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@dermomap/core';
import type { Services } from '../../platform/store/services';
import { digestOf, fromNow, keyedDigest } from '../accounts/tokens';

/** It never expires, since a mail may be read late, and it can do nothing but pause that account's reminders. */
export function stopTokenFor(services: Services, userId: string): string {
  return `${userId}.${keyedDigest(services, 'stop reminders', userId)}`;
}

export async function userOfStopToken(services: Services, token: string): Promise<string> {
  const [userId = ''] = token.split('.');
  const bytesOf = (text: string): Buffer => Buffer.from(digestOf(text));
  const genuine = timingSafeEqual(bytesOf(token), bytesOf(stopTokenFor(services, userId)));
  const user =
    genuine &&
    (await services.db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst());
  if (!user)
    throw new Refusal(
      'link_invalid',
      /* i18n */ 'This link does not work. Sign in and turn reminders off in Profile.',
    );
  return userId;
}

export async function remindersPaused({ db }: Services, userId: string): Promise<boolean> {
  return (
    (await db.selectFrom('reminder_pauses').select('user_id').where('user_id', '=', userId).execute())
      .length > 0
  );
}

export async function pauseReminders(services: Services, user_id: string, paused: boolean): Promise<void> {
  const { db } = services;
  const change = paused
    ? db
        .insertInto('reminder_pauses')
        .values({ user_id, paused_at: fromNow(services) })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('reminder_pauses').where('user_id', '=', user_id);
  await change.execute();
}

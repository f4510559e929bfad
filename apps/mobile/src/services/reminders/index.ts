import { i18n } from '@dermomap/core';
import * as Notifications from 'expo-notifications';
import { inTurn } from '../inTurn';
import { reminderText, reminderTimes } from './times';

const CHANNEL = 'home-photos';

/** Whether this platform can show a notification at a set time with the app closed. */
export const CAN_REMIND: boolean = true;

/** Asks for permission if the system has not yet, and says whether there is. */
export async function allowReminders(): Promise<boolean> {
  // Android shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('Photo reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceAll(dueDates: readonly string[], now: Date): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const date of [...new Set(dueDates)].flatMap((due) => reminderTimes(due, now))) {
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Dermomap', body: reminderText() },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

const turn = inTurn();

/** Replaces every reminder on this device. Calls run in turn, so the last one holds. */
export function setReminders(dueDates: readonly string[], now = new Date()): Promise<void> {
  return turn(() => replaceAll(dueDates, now));
}

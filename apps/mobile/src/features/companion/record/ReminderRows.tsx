import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { messageOf, Row, Toggle, useToast } from '@/components/ui';
import { longDate } from '@/components/visit/words';
import { saveFile } from '@/services/files';
import { allowReminders, CAN_REMIND } from '@/services/reminders';
import { calendarEntry } from '@/services/reminders/calendar';
import { newId, useApi, useServerQuery, useSession } from '@/state';
import { setPreferences, usePreferences } from '@/state/preferences';

function useAttempt(): (work: Promise<unknown>) => void {
  const toast = useToast();
  return (work) => void work.catch((error) => toast(messageOf(error), { tone: 'error' }));
}

/** The pause is the account's, so it holds for every record that the account follows, on every device. */
export function MailReminderRow(): ReactElement {
  const { data } = useServerQuery<{ paused: boolean; can_mail: boolean }>('/reminders', { keep: true });
  const confirmed = useSession().session?.user.email_verified;
  const api = useApi();
  const attempt = useAttempt();
  const [icon, label] = ['mail-outline', i18n.t('Remind me by e-mail')] as const;
  if (!data) return <Row icon={icon} title={label} subtitle={i18n.t('This needs a connection.')} />;
  if (!data.can_mail)
    return <Row icon={icon} title={label} subtitle={i18n.t('Your clinic does not send e-mail.')} />;
  const working = confirmed
    ? i18n.t('When photos are due, and once more a week later')
    : i18n.t('Starts once you confirm your e-mail address');
  return (
    <Toggle
      icon={icon}
      label={label}
      description={data.paused ? i18n.t('Paused') : working}
      value={!data.paused}
      onChange={(wanted) => attempt(api.put('/reminders', { paused: !wanted }))}
    />
  );
}

/** A notification on a phone, and a calendar entry in a browser. */
export function DeviceReminderRow({ due }: { due: string | undefined }): ReactElement {
  const on = usePreferences((preferences) => preferences.reminders);
  const toast = useToast();
  const attempt = useAttempt();
  const dueWords = due
    ? i18n.t('Next photos: {date}', { date: longDate(due) })
    : i18n.t('Your clinic has not set how often to send photos');

  async function remind(wanted: boolean): Promise<void> {
    if (!wanted || (await allowReminders())) return setPreferences({ reminders: wanted });
    toast(i18n.t('Reminders need notifications to be allowed.'), {
      tone: 'error',
      action: { label: i18n.t('Open settings'), onPress: () => void Linking.openSettings() },
    });
  }

  async function addToCalendar(date: string): Promise<void> {
    const bytes = new TextEncoder().encode(calendarEntry(newId(), date, new Date()));
    await saveFile({ bytes, type: 'text/calendar' }, 'photo-reminder.ics');
  }

  return CAN_REMIND ? (
    <Toggle
      icon="notifications-outline"
      label={i18n.t('Remind me on this phone')}
      description={dueWords}
      value={on}
      onChange={(wanted) => attempt(remind(wanted))}
    />
  ) : (
    <Row
      icon="calendar-outline"
      title={due ? i18n.t('Add a reminder to my calendar') : i18n.t('No photos are due')}
      subtitle={dueWords}
      onPress={due ? () => attempt(addToCalendar(due)) : undefined}
    />
  );
}

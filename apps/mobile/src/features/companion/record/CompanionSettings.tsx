import { calendarDateOf, nextPhotosDue } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { messageOf, Row, RowGroup, Section, Toggle, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { saveFile } from '@/services/files';
import { allowReminders, CAN_REMIND } from '@/services/reminders';
import { calendarEntry } from '@/services/reminders/calendar';
import { newId, useApi, useCompanionRecord, useDownload, useSession } from '@/state';
import { setPreferences, usePreferences } from '@/state/preferences';
import { useUnfinishedSet } from './useUnfinishedSet';
import { useWhose } from './useWhose';
import { longDate } from '@/components/visit/words';

/** The rows of Profile that only a patient has. */
export function CompanionSettings(): ReactElement | null {
  const { record, pendingIds } = useCompanionRecord();
  const { reminders, hidePhotos } = usePreferences();
  const { download, busy } = useDownload();
  const { forgetCompanion } = useSession();
  const unfinished = useUnfinishedSet().draft;
  const whose = useWhose();
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  if (!record) return null;

  const patientId = record.patient.id;
  const path = `/companion/patients/${patientId}`;
  const due = nextPhotosDue(record, calendarDateOf(new Date()));
  const dueWords = due ? `Next photos: ${longDate(due)}` : 'Your clinic has not set how often to send photos';
  const attempt = (work: Promise<unknown>): void =>
    void work.catch((error) => toast(messageOf(error), { tone: 'error' }));

  async function remind(wanted: boolean): Promise<void> {
    if (!wanted || (await allowReminders())) return setPreferences({ reminders: wanted });
    toast('Reminders need notifications to be allowed.', {
      tone: 'error',
      action: { label: 'Open settings', onPress: () => void Linking.openSettings() },
    });
  }

  async function addToCalendar(date: string): Promise<void> {
    const bytes = new TextEncoder().encode(calendarEntry(newId(), date, new Date()));
    await saveFile({ bytes, type: 'text/calendar' }, 'photo-reminder.ics');
  }

  async function leave(): Promise<void> {
    const unsent = pendingIds.size > 0 || unfinished ? ' Photos that are not sent yet are deleted.' : '';
    const message = `You lose access to ${whose ? `the record of ${whose}` : 'your record'}, and it is cleared from this device.${unsent} The clinic keeps its own record, and can invite you again.`;
    if (!(await confirm({ title: 'Leave the companion?', message, confirmLabel: 'Leave', danger: true })))
      return;
    await api.post(`${path}/leave`);
    await forgetCompanion(patientId);
    router.replace(routes.start());
    toast(whose ? `You have left the record of ${whose}` : 'You have left the companion');
  }

  return (
    <Section title={whose ? 'This record' : 'Your record'}>
      <RowGroup>
        {CAN_REMIND ? (
          <Toggle
            icon="notifications-outline"
            label="Remind me when photos are due"
            description={dueWords}
            value={reminders}
            onChange={(wanted) => attempt(remind(wanted))}
          />
        ) : (
          <Row
            icon="calendar-outline"
            title={due ? 'Add a reminder to my calendar' : 'No photos are due'}
            subtitle={dueWords}
            onPress={due ? () => attempt(addToCalendar(due)) : undefined}
          />
        )}
        <Toggle
          icon="eye-off-outline"
          label="Hide photos until tapped"
          description="For when others can see your screen"
          value={hidePhotos}
          onChange={(wanted) => setPreferences({ hidePhotos: wanted })}
        />
        <Row
          icon="download-outline"
          title="Download my record"
          subtitle={busy ? 'Preparing your download…' : 'A PDF and the photos that you can see here'}
          disabled={busy}
          onPress={() => attempt(download(`${path}/download`, 'dermomap-record.zip'))}
        />
        <Row danger icon="exit-outline" title="Leave the companion" onPress={() => attempt(leave())} />
      </RowGroup>
    </Section>
  );
}

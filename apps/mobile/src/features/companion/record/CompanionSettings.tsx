import { i18n, isolated, nextPhotosDue } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { messageOf, Row, RowGroup, Section, Toggle, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useApi, useCompanionRecord, useDownload, useSession } from '@/state';
import { useLanguage } from '@/state/language';
import { setPreferences, usePreferences } from '@/state/preferences';
import { DeviceReminderRow, MailReminderRow } from './ReminderRows';
import { useRefusedSets } from './useRefusedSets';
import { useUnfinishedSet } from './useUnfinishedSet';
import { useWhose } from './useWhose';

/** The rows of Profile that only a patient has. */
export function CompanionSettings(): ReactElement | null {
  const { record, pendingIds } = useCompanionRecord();
  const hidePhotos = usePreferences((preferences) => preferences.hidePhotos);
  const { download, busy } = useDownload();
  const { forgetCompanion } = useSession();
  const unfinished = useUnfinishedSet().draft;
  const refused = useRefusedSets();
  const whose = useWhose();
  const api = useApi();
  const language = useLanguage();
  const confirm = useConfirm();
  const toast = useToast();
  if (!record) return null;

  const patientId = record.patient.id;
  const path = `/companion/patients/${patientId}`;
  const attempt = (work: Promise<unknown>): void =>
    void work.catch((error) => toast(messageOf(error), { tone: 'error' }));

  async function leave(): Promise<void> {
    const name = whose && isolated(whose);
    const message = [
      name
        ? i18n.t('You lose access to the record of {name}, and it is cleared from this device.', { name })
        : i18n.t('You lose access to your record, and it is cleared from this device.'),
      (pendingIds.size + refused.length > 0 || unfinished) &&
        i18n.t('Photos and answers that are not sent yet are deleted.'),
      i18n.t('The clinic keeps its own record, and can invite you again.'),
    ]
      .filter(Boolean)
      .join(' ');
    if (
      !(await confirm({
        title: i18n.t('Leave the companion?'),
        message,
        confirmLabel: i18n.t('Leave'),
        danger: true,
      }))
    )
      return;
    await api.post(`${path}/leave`);
    await forgetCompanion(patientId);
    router.replace(routes.start());
    toast(
      name ? i18n.t('You have left the record of {name}', { name }) : i18n.t('You have left the companion'),
    );
  }

  return (
    <Section title={whose ?? i18n.t('Your record')}>
      <RowGroup>
        <MailReminderRow />
        <DeviceReminderRow due={nextPhotosDue(record)} />
        <Toggle
          icon="eye-off-outline"
          label={i18n.t('Hide photos until tapped')}
          description={i18n.t('For when others can see your screen')}
          value={hidePhotos}
          onChange={(wanted) => setPreferences({ hidePhotos: wanted })}
        />
        <Row
          icon="download-outline"
          title={i18n.t('Download my record')}
          subtitle={
            busy ? i18n.t('Preparing your download…') : i18n.t('A PDF and the photos that you can see here')
          }
          disabled={busy}
          onPress={() => attempt(download(`${path}/download?language=${language}`, 'dermomap-record.zip'))}
        />
        <Row
          danger
          icon="exit-outline"
          title={i18n.t('Leave the companion')}
          onPress={() => attempt(leave())}
        />
      </RowGroup>
    </Section>
  );
}

import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { DocumentationNote, Screen } from '@/components/ui';
import { CompanionSettings } from '@/features/companion/record/CompanionSettings';
import { useSession } from '@/state';
import { AccountCard, AccountSection } from '@/features/account/settings/Account';
import { DeviceSection } from '@/features/account/settings/DeviceSection';
import { LanguageChoice } from '@/features/account/settings/LanguageChoice';

export function ProfileScreen(): ReactElement {
  const { workspace } = useSession();
  return (
    <Screen title={i18n.t('Profile')}>
      <AccountCard
        standing={
          workspace?.kind === 'companion'
            ? i18n.t('The record of {name}', { name: workspace.patient_name })
            : ''
        }
      />
      <CompanionSettings />
      <LanguageChoice />
      <DeviceSection />
      <AccountSection />
      <DocumentationNote />
    </Screen>
  );
}

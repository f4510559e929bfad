import type { ReactElement } from 'react';
import { DocumentationNote, Screen } from '@/components/ui';
import { CompanionSettings } from '@/features/companion/record/CompanionSettings';
import { useSession } from '@/state';
import { AccountCard, AccountSection } from '@/features/account/settings/Account';
import { DeviceSection } from '@/features/account/settings/DeviceSection';

export function ProfileScreen(): ReactElement {
  const { workspace } = useSession();
  return (
    <Screen title="Profile">
      <AccountCard
        standing={workspace?.kind === 'companion' ? `The record of ${workspace.patient_name}` : ''}
      />
      <CompanionSettings />
      <DeviceSection />
      <AccountSection />
      <DocumentationNote />
    </Screen>
  );
}

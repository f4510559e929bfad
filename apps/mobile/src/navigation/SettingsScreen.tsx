import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Screen, Section } from '@/components/ui';
import { routes } from '@/constants';
import { ROLE_NAMES } from '@/components/invitations/roleNames';
import { useActor, useCan } from '@/state';
import { AccountCard, AccountSection } from '@/features/account/settings/Account';
import { DeviceSection } from '@/features/account/settings/DeviceSection';

export function SettingsScreen(): ReactElement {
  const { roles, clinical_lead } = useActor();
  const standing = [...roles.map((role) => ROLE_NAMES[role]), ...(clinical_lead ? ['Clinical lead'] : [])];
  const seesScores = useCan('view_record');
  return (
    <Screen title="Settings">
      <AccountCard standing={standing.join(' · ')} />
      {seesScores && (
        <Section title="Scoring">
          <RowGroup>
            <Row
              icon="clipboard-outline"
              title="Instruments"
              subtitle="Definitions, sources and approval"
              onPress={() => router.push(routes.instruments())}
            />
          </RowGroup>
        </Section>
      )}
      <DeviceSection />
      <AccountSection />
    </Screen>
  );
}

import { i18n, isolated } from '@dermomap/core';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, messageOf, Row, RowGroup, Screen, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { AccountSection } from './Account';
import { useSession } from '@/state';

export function SwitchScreen(): ReactElement {
  const { session, workspace, workspaces, chooseWorkspace } = useSession();
  const toast = useToast();
  if (!session || workspaces.length < 2) return <Redirect href={routes.start()} />;

  async function open(id: string): Promise<void> {
    await chooseWorkspace(id);
    // The other workspace's screens must not stay in the stack.
    if (router.canDismiss()) router.dismissAll();
    router.replace(routes.start());
  }

  const onlyClinics = workspaces.every(({ kind }) => kind === 'clinic');
  return (
    <Screen
      width="form"
      title={onlyClinics ? i18n.t('Choose a practice') : i18n.t('Choose what to open')}
      subtitle={session.user.email}
      back={workspace !== undefined}
    >
      <RowGroup>
        {workspaces.map((each) => (
          <Row
            key={each.id}
            {...(each.kind === 'clinic'
              ? { icon: 'business-outline', title: each.practice_name, subtitle: i18n.t('Clinic team') }
              : {
                  icon: 'person-outline',
                  title: each.patient_name,
                  subtitle: i18n.t('Record at {practice}', { practice: isolated(each.practice_name) }),
                })}
            trailing={each.id === workspace?.id && <Badge label={i18n.t('Current')} />}
            onPress={() => void open(each.id).catch((error) => toast(messageOf(error), { tone: 'error' }))}
          />
        ))}
      </RowGroup>
      {!workspace && <AccountSection />}
    </Screen>
  );
}

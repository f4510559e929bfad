import { i18n } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section, useConfirm } from '@/components/ui';
import { routes } from '@/constants';
import { AccountRows } from './AccountRows';
import { useSession, useUnsentCount } from '@/state';

/** Who is signed in and where, with the way to another workspace when there is one. */
export function AccountCard({ standing }: { standing: string }): ReactElement {
  const { session, workspace, workspaces } = useSession();
  const unsent = useUnsentCount();
  return (
    <RowGroup>
      <Row icon="person-outline" title={session?.user.name ?? ''} subtitle={session?.user.email} />
      <Row icon="business-outline" title={workspace?.practice_name ?? ''} subtitle={standing} />
      {workspaces.length > 1 && (
        <Row
          icon="swap-horizontal-outline"
          title={
            workspaces.every(({ kind }) => kind === 'clinic')
              ? i18n.t('Switch practice')
              : i18n.t('Switch practice or record')
          }
          onPress={() => router.push(routes.switchWorkspace())}
        />
      )}
      <Row
        icon={unsent > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
        title={i18n.t('Uploads')}
        subtitle={
          unsent > 0
            ? i18n.t('{unsent, plural, one {# change not sent yet} other {# changes not sent yet}}', {
                unsent,
              })
            : i18n.t('Nothing is waiting to go')
        }
        onPress={() => router.push(routes.sync())}
      />
    </RowGroup>
  );
}

export function AccountSection(): ReactElement {
  const { signOut } = useSession();
  const unsent = useUnsentCount();
  const confirm = useConfirm();

  async function leave(): Promise<void> {
    const question = {
      title: i18n.t('Sign out and lose unsent work?'),
      message: i18n.t(
        'This device holds photos or changes that have not been sent. Signing out deletes them for good.',
      ),
      confirmLabel: i18n.t('Sign out anyway'),
      cancelLabel: i18n.t('Stay signed in'),
    };
    if (unsent === 0 || (await confirm({ ...question, danger: true }))) await signOut();
  }

  return (
    <Section title={i18n.t('Account')}>
      <AccountRows />
      <RowGroup>
        <Row danger icon="log-out-outline" title={i18n.t('Sign out')} onPress={() => void leave()} />
      </RowGroup>
    </Section>
  );
}

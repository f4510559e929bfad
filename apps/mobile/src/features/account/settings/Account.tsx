import { countOf } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section, useConfirm } from '@/components/ui';
import { routes } from '@/constants';
import { AccountRows } from './AccountRows';
import { useSession, useUnsentCount } from '@/state';
import { useSignOut } from '../sign-in/useSignOut';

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
              ? 'Switch practice'
              : 'Switch practice or record'
          }
          onPress={() => router.push(routes.switchWorkspace())}
        />
      )}
      <Row
        icon={unsent > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
        title="Uploads"
        subtitle={unsent > 0 ? `${countOf(unsent, 'change')} not sent yet` : 'Nothing is waiting to go'}
        onPress={() => router.push(routes.sync())}
      />
    </RowGroup>
  );
}

export function AccountSection(): ReactElement {
  const { warning, signOut } = useSignOut();
  const confirm = useConfirm();

  async function leave(): Promise<void> {
    const question = {
      title: 'Sign out and lose unsent work?',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    };
    if (!warning || (await confirm({ ...question, message: warning, danger: true }))) await signOut();
  }

  return (
    <Section title="Account">
      <AccountRows />
      <RowGroup>
        <Row danger icon="log-out-outline" title="Sign out" onPress={() => void leave()} />
      </RowGroup>
    </Section>
  );
}

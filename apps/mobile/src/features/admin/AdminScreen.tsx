import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState, Row, RowGroup, Screen, Section, Skeleton } from '@/components/ui';
import { UpkeepNotices } from '@/components/upkeep/UpkeepNotices';
import { routes } from '@/constants';
import { Members } from './Members';
import { PracticeSettings } from './PracticeSettings';
import { useMembers, usePractice } from './queries';
import { Backups } from './upkeep/Backups';

export function AdminScreen(): ReactElement {
  const practice = usePractice();
  const members = useMembers();
  const error = practice.error ?? members.error;

  return (
    <Screen title="Practice admin" subtitle={practice.data?.name}>
      <UpkeepNotices />
      <Backups />
      {practice.data && members.data ? (
        <>
          <Members members={members.data.items} practice={practice.data} />
          <PracticeSettings practice={practice.data} />
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={() => Promise.all([practice.refetch(), members.refetch()])} />
      ) : (
        <Skeleton rows={5} />
      )}
      <Section title="Records">
        <RowGroup>
          <Row
            icon="reader-outline"
            title="Audit log"
            subtitle="Who did what, and when"
            onPress={() => router.push(routes.audit())}
          />
          <Row
            icon="trash-outline"
            title="Deleted patients"
            subtitle="Restore a record before it is purged"
            onPress={() => router.push(routes.deletedPatients())}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

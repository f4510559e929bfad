import {
  calendarDateOf,
  clinicMessages,
  formatDate,
  formatResult,
  latestPoint,
  nextPhotosDue,
  openRetakes,
  type CompanionRecord,
} from '@dermomap/core';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DocumentationNote,
  EmptyState,
  IconButton,
  Screen,
  Section,
  ShowMore,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { useSession } from '@/state';
import { AddPhotosButton } from './AddPhotosButton';
import { Hero, type Stat } from './Hero';
import { PhotoRow } from './PhotoRow';
import { RecordGate } from './RecordGate';
import { RetakeCard } from './RetakeCard';
import { SetStatus } from './SetStatus';
import { sharedTrends } from './sharedTrends';
import { useWhose } from './useWhose';
import { VisitCard } from './VisitCard';

function statsOf(record: CompanionRecord): Stat[] {
  const today = calendarDateOf(new Date());
  const due = nextPhotosDue(record, today);
  const latest = sharedTrends(record)
    .map(latestPoint)
    .find((point) => point?.score.result != null);
  const toProgress = (): void => router.navigate(routes.progress());
  const toPhotos = (): void => router.navigate(routes.photos());
  const visits = record.visits.length;
  const stats: Stat[] = [
    { value: `${visits}`, label: visits === 1 ? 'Visit shared' : 'Visits shared', onPress: toProgress },
  ];
  if (latest?.score.result != null) {
    const value = formatResult(latest.definition, latest.score.result);
    stats.push({ value, label: `Latest ${latest.definition.name}`, onPress: toProgress });
  }
  if (!due || stats.length === 1) {
    const sets = record.receipts.length;
    stats.push({ value: `${sets}`, label: sets === 1 ? 'Home set' : 'Home sets', onPress: toPhotos });
  }
  if (due)
    stats.push({
      value: due <= today ? 'Now' : formatDate(due, 'd MMM'),
      label: 'Next photos',
      onPress: toPhotos,
    });
  return stats;
}

function Home({ record }: { record: CompanionRecord }): ReactElement {
  const { workspaces } = useSession();
  const focused = useIsFocused();
  const whose = useWhose();
  const { practice } = record;
  const [latest, ...earlier] = [...record.visits].reverse();
  const [message] = clinicMessages(record);
  const retakes = openRetakes(record);

  return (
    <Screen
      hero={
        <Hero
          overline={practice.name}
          title={whose ?? 'Your record'}
          stats={statsOf(record)}
          action={
            workspaces.length > 1 && (
              <IconButton
                icon="swap-horizontal"
                label="Switch record"
                onPress={() => router.push(routes.switchWorkspace())}
              />
            )
          }
        />
      }
    >
      {focused && <StatusBar style="light" />}
      <PhotoRow record={record} />
      {retakes.map((request) => (
        <RetakeCard key={request.receipt_id} request={request}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Retake now"
            onPress={() => router.push(routes.homePhotos())}
          />
        </RetakeCard>
      ))}
      <SetStatus receipts={record.receipts} />
      {latest ? (
        <VisitCard record={record} visit={latest} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title="No visits shared yet"
          message={`When ${practice.name} shares a visit, its photos and scores appear here. You can send photos from home now.`}
        />
      )}
      <AddPhotosButton />
      {message && (
        <Card
          overline="From your clinic"
          aside={formatDate(message.date)}
          onPress={() => router.push(routes.visit(message.id))}
        >
          <Text numberOfLines={6}>{message.text}</Text>
        </Card>
      )}
      {earlier.length > 0 && (
        <Section title="Earlier visits">
          <ShowMore items={earlier} first={2} step={8}>
            {(visits) => visits.map((visit) => <VisitCard key={visit.id} record={record} visit={visit} />)}
          </ShowMore>
        </Section>
      )}
      <DocumentationNote />
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  return <RecordGate title="Your record">{(record) => <Home record={record} />}</RecordGate>;
}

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
  Row,
  RowGroup,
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
import { sharedTrends } from './sharedTrends';
import { VisitCard } from './VisitCard';
import { STATUS_WORDS } from './words';

function statsOf(record: CompanionRecord): Stat[] {
  const today = calendarDateOf(new Date());
  const due = nextPhotosDue(record, today);
  const latest = sharedTrends(record)
    .map(latestPoint)
    .find((point) => point?.score.result != null);
  const toProgress = (): void => router.navigate(routes.progress());
  const toPhotos = (): void => router.navigate(routes.photos());
  const visits = record.visits.length;
  return [
    { value: `${visits}`, label: visits === 1 ? 'Visit shared' : 'Visits shared', onPress: toProgress },
    latest?.score.result != null
      ? {
          value: formatResult(latest.definition, latest.score.result),
          label: `Latest ${latest.definition.name}`,
          onPress: toProgress,
        }
      : { value: `${record.receipts.length}`, label: 'Home sets', onPress: toPhotos },
    {
      value: !due ? 'Any time' : due <= today ? 'Now' : formatDate(due, 'd MMM'),
      label: 'Next photos',
      onPress: toPhotos,
    },
  ];
}

function Home({ record }: { record: CompanionRecord }): ReactElement {
  const { session } = useSession();
  const focused = useIsFocused();
  const { patient, practice } = record;
  const guardian = session?.companions.some(
    (link) => link.patient_id === patient.id && link.relation === 'guardian',
  );
  const [latest, ...earlier] = [...record.visits].reverse();
  const [message] = clinicMessages(record);
  const retakes = openRetakes(record);
  const sent = record.receipts.find(({ status }) => status === 'waiting') ?? record.receipts.at(-1);
  const words = sent && STATUS_WORDS[sent.status];

  return (
    <Screen
      hero={
        <Hero
          overline={practice.name}
          title={guardian ? patient.display_name : 'Your record'}
          stats={statsOf(record)}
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
      {sent && words && (
        <RowGroup>
          <Row
            icon={words.icon}
            title={words.title}
            subtitle={`${formatDate(sent.date, 'd MMM')} · ${words.detail}`}
            onPress={() => router.navigate(routes.photos())}
          />
        </RowGroup>
      )}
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

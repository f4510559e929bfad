import {
  formatDate,
  formatResult,
  i18n,
  isolated,
  localNumber,
  nextPhotosDue,
  openRetakes,
  scoresInOrder,
  sortedBy,
  type CompanionRecord,
  type Update,
} from '@dermomap/core';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import {
  Button,
  DocumentationNote,
  EmptyState,
  IconButton,
  Screen,
  Section,
  ShowMore,
} from '@/components/ui';
import { looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { today, useSession } from '@/state';
import { AddPhotosButton, CheckInButton } from './AddPhotosButton';
import { Hero, type Stat } from './Hero';
import { PhotoRow } from './PhotoRow';
import { RecordGate } from './RecordGate';
import { RetakeCard } from './RetakeCard';
import { SetStatus } from './SetStatus';
import { UpdateCard } from './UpdateCard';
import { useUpdates } from './useUpdates';
import { useWhose } from './useWhose';

function statsOf(record: CompanionRecord): Stat[] {
  const due = nextPhotosDue(record);
  const newestFirst = record.visits.flatMap((visit) => visit.scores).reverse();
  const latest = scoresInOrder(record, { scores: newestFirst }).find(({ score }) => score.result !== null);
  const toProgress = (): void => router.navigate(routes.progress());
  const toPhotos = (): void => router.navigate(routes.photos());
  const [visits, sets] = [record.visits.length, record.receipts.length];
  const stats: Stat[] = [
    {
      value: `${visits}`,
      label: i18n.t('{visits, plural, one {Visit shared} other {Visits shared}}', { visits }),
      onPress: toProgress,
    },
  ];
  if (latest?.score.result != null) {
    const value = localNumber(formatResult(latest.definition, latest.score.result));
    stats.push({
      value,
      label: i18n.t('Latest {name}', { name: latest.definition.name }),
      onPress: toProgress,
    });
  }
  if (!due || stats.length === 1) {
    const label = i18n.t('{sets, plural, one {Home set} other {Home sets}}', { sets });
    stats.push({ value: `${sets}`, label, onPress: toPhotos });
  }
  if (due) {
    const value = due <= today() ? i18n.t('Now') : formatDate(due, 'd MMM');
    stats.push({ value, label: i18n.t('Next photos'), onPress: toPhotos });
  }
  return stats;
}

/** Home leads with the visit shared last and with word about sets. Other visits follow, the unopened first. */
function arranged(record: CompanionRecord, updates: Update[]): { leading: Update[]; earlier: Update[] } {
  const [release, ...releases] = updates.filter((update) => update.kind === 'release');
  const reply = updates.find(
    (update) => update.kind === 'reply' && update.set.id === record.receipts.at(-1)?.id,
  );
  const opened = sortedBy(releases, ({ visit }) => visit.date).filter((update) => update.opened);
  return {
    leading: updates.filter(
      (update) => update === release || update === reply || (update.kind !== 'release' && !update.opened),
    ),
    earlier: [...releases.filter((update) => !update.opened), ...opened.reverse()],
  };
}

function Home({ record }: { record: CompanionRecord }): ReactElement {
  const { workspaces } = useSession();
  const focused = useIsFocused();
  const whose = useWhose();
  const { leading, earlier } = arranged(record, useUpdates(record));
  const { practice, patient } = record;
  const card = (update: Update): ReactElement => (
    <UpdateCard key={update.kind + update.id} record={record} update={update} />
  );

  return (
    <Screen
      hero={
        <Hero
          // Home always names the patient, so that it cannot become another's unnoticed when a link ends.
          overline={looseLine([!whose && patient.display_name, practice.name])}
          title={whose ?? i18n.t('Your record')}
          stats={statsOf(record)}
          action={
            workspaces.length > 1 && (
              <IconButton
                icon="swap-horizontal"
                label={i18n.t('Switch record')}
                onPress={() => router.push(routes.switchWorkspace())}
              />
            )
          }
        />
      }
    >
      {focused && <StatusBar style="light" />}
      <PhotoRow record={record} />
      {openRetakes(record).map((retake) => (
        <RetakeCard key={retake.id} retake={retake}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={i18n.t('Retake now')}
            onPress={() => router.push(routes.homePhotos())}
          />
        </RetakeCard>
      ))}
      <SetStatus
        receipts={record.receipts}
        shownIds={leading.flatMap((update) => (update.kind === 'release' ? [] : update.set.id))}
      />
      {leading.map(card)}
      {record.visits.length === 0 && (
        <EmptyState
          icon="albums-outline"
          title={i18n.t('No visits shared yet')}
          message={i18n.t(
            'When {clinic} shares a visit, its photos and scores appear here. You can send photos from home now.',
            {
              clinic: isolated(practice.name),
            },
          )}
        />
      )}
      <AddPhotosButton />
      <CheckInButton record={record} />
      {earlier.length > 0 && (
        <Section title={i18n.t('Other visits')}>
          <ShowMore items={earlier} first={2} step={8}>
            {(shown) => shown.map(card)}
          </ShowMore>
        </Section>
      )}
      <DocumentationNote />
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  return <RecordGate title={i18n.t('Your record')}>{(record) => <Home record={record} />}</RecordGate>;
}

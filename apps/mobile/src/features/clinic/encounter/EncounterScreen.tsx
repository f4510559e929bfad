import { formatDate, idsInError, keptIn, type Encounter } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { patientLine } from '@/components/patient/patientLine';
import { StateBadges } from '@/components/status/StateBadges';
import { Button, Inline, Notice, Screen, Stack, useWide } from '@/components/ui';
import { routes, space } from '@/constants';
import { VisitExport } from '@/features/clinic/exports/VisitExport';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { PartialNotice } from '@/features/clinic/gates/PartialNotice';
import { KeptList } from '@/features/clinic/map/KeptList';
import { ReleaseCard } from '@/features/clinic/release/ReleaseCard';
import { HomeSetCard } from '@/features/clinic/review/HomeSetCard';
import { AssessmentsPanel } from '@/features/clinic/scores/AssessmentsPanel';
import { useInstruments } from '@/state';
import { Addenda } from './Addenda';
import { DraftActions } from './DraftActions';
import { LastVisit } from './LastVisit';
import { NotesSection } from './NotesSection';
import { PhotoGrid } from './PhotoGrid';
import { useNotes } from './useNotes';
import { useWaitingInput } from './useWaitingInput';

function Column({ flex, children }: { flex: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={{ flex }}
      contentContainerStyle={styles.column}
    >
      {children}
    </ScrollView>
  );
}

function EncounterView(open: OpenEncounter): ReactElement {
  const { chart, encounter, editable, pendingIds, partial } = open;
  const ids = { patientId: chart.patient.id, encounterId: encounter.id };
  const notes = useNotes(encounter);
  const { instruments } = useInstruments();
  const waiting = useWaitingInput(ids.patientId, ids.encounterId);
  const wide = useWide();
  const inError = idsInError(chart).has(encounter.id);

  const frame = {
    title: formatDate(encounter.date),
    subtitle: patientLine(chart.patient),
    back: routes.patient(chart.patient.id),
    action: (
      <Stack gap="xs" align="flex-end">
        <StateBadges encounter={encounter} pending={pendingIds.has(encounter.id)} inError={inError} />
      </Stack>
    ),
  };
  const photos = (
    <>
      {partial && <PartialNotice />}
      {waiting.map(({ title, route }) => (
        <Notice key={route} tone="waiting" message={`${title}: not saved yet.`}>
          <Button compact variant="secondary" label="Continue" onPress={() => router.push(route)} />
        </Notice>
      ))}
      <HomeSetCard {...ids} />
      <PhotoGrid {...open} />
      <KeptList chart={chart} encounter={encounter} kept={keptIn(chart, encounter.id, instruments)} />
    </>
  );
  const notesSection = <NotesSection encounter={encounter} notes={notes} />;
  const actions = (
    <>
      {editable ? <DraftActions {...open} notes={notes} /> : <Addenda {...open} />}
      <ReleaseCard {...ids} />
      {!inError && <VisitExport encounter={encounter} />}
    </>
  );
  const lastVisit = editable && <LastVisit {...open} />;

  if (wide) {
    return (
      <Screen {...frame} width="full" scroll={false}>
        <Inline grow align="stretch" gap={0} style={styles.columns}>
          <Column flex={4}>{photos}</Column>
          <Column flex={3}>
            {notesSection}
            {lastVisit}
            {actions}
          </Column>
          <Column flex={3}>
            <AssessmentsPanel {...ids} beside />
          </Column>
        </Inline>
      </Screen>
    );
  }
  return (
    <Stack grow gap={0}>
      <Screen {...frame}>
        {photos}
        {lastVisit}
        {notesSection}
        {actions}
      </Screen>
      <AssessmentsPanel {...ids} />
    </Stack>
  );
}

/** Notes that were typed before the app was last closed go to held work. */
function HoldTypedNotes(ids: Pick<Encounter, 'id' | 'patient_id'>): null {
  useNotes({ ...ids, notes: '' });
  return null;
}

export function EncounterScreen(): ReactElement {
  return (
    <EncounterGate whenGone={(ids) => <HoldTypedNotes {...ids} />}>
      {(open) => <EncounterView {...open} />}
    </EncounterGate>
  );
}

const styles = StyleSheet.create({
  columns: { marginHorizontal: -space.md },
  column: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xl },
});

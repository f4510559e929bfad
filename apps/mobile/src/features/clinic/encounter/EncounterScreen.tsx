import { formatDate, idsInError } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Screen, Stack } from '@/components/ui';
import { routes } from '@/constants';
import { patientLine } from '@/components/patient/patientLine';
import { PartialNotice } from '@/features/clinic/gates/PartialNotice';
import { ReleaseCard } from '@/features/clinic/release/ReleaseCard';
import { HomeSetCard } from '@/features/clinic/review/HomeSetCard';
import { AssessmentsPanel } from '@/features/clinic/scores/AssessmentsPanel';
import { Addenda } from './Addenda';
import { AngleGrid } from './AngleGrid';
import { DraftActions } from './DraftActions';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { NotesSection } from './NotesSection';
import { StateBadges } from '@/components/status/StateBadges';
import { useNotes } from './useNotes';

function EncounterView(open: OpenEncounter): ReactElement {
  const { chart, encounter, pendingIds, partial } = open;
  const ids = { patientId: chart.patient.id, encounterId: encounter.id };
  const notes = useNotes(encounter);
  return (
    <Stack grow gap={0}>
      <Screen
        title={formatDate(encounter.date)}
        subtitle={patientLine(chart.patient)}
        back={routes.patient(chart.patient.id)}
        action={
          <Stack gap="xs" align="flex-end">
            <StateBadges
              encounter={encounter}
              pending={pendingIds.has(encounter.id)}
              inError={idsInError(chart).has(encounter.id)}
            />
          </Stack>
        }
      >
        {partial && <PartialNotice />}
        <HomeSetCard {...ids} />
        <AngleGrid {...open} />
        <NotesSection encounter={encounter} notes={notes} />
        {encounter.state === 'draft' ? <DraftActions {...open} notes={notes} /> : <Addenda {...open} />}
        <ReleaseCard {...ids} />
      </Screen>
      <AssessmentsPanel {...ids} />
    </Stack>
  );
}

export function EncounterScreen(): ReactElement {
  return <EncounterGate>{(open) => <EncounterView {...open} />}</EncounterGate>;
}

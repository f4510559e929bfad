import { isolated, type Chart, type Patient } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  IconButton,
  Inline,
  Notice,
  Row,
  RowGroup,
  Screen,
  Stack,
  useFontScale,
  useWide,
} from '@/components/ui';
import { routes, space } from '@/constants';
import { CompanionLinks } from '@/features/clinic/companion-links/CompanionLinks';
import { HomePlanCard } from '@/features/clinic/review/HomePlanCard';
import { SiteList } from '@/features/clinic/sites/SiteList';
import { TrendCards } from '@/features/clinic/trends/TrendCards';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { useCan, type ChartState } from '@/state';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { NewEncounterButton } from './NewEncounterButton';
import { PartialNotice } from '@/features/clinic/gates/PartialNotice';
import { birthAndChart } from '@/components/patient/patientLine';
import { Timeline } from './Timeline';

const COLUMN_WIDTH = 340;

function DeleteButton({ patient }: { patient: Patient }): ReactElement {
  const write = useQuickWrite();
  const remove = (): void =>
    write(
      { kind: 'patient.delete', id: patient.id, body: {} },
      {
        title: `Delete ${isolated(patient.display_name)}?`,
        message: 'An admin can restore the record until the retention period ends.',
        confirmLabel: 'Delete record',
        danger: true,
      },
      () => router.dismissTo(routes.patients()),
    );
  return <Button variant="danger" label="Delete patient" onPress={remove} />;
}

/** At a desk the columns stand side by side, and the last moves beneath when there is room for only two. */
function Column({ wide, children }: { wide: boolean; children: ReactNode }): ReactElement {
  const flexBasis = COLUMN_WIDTH * useFontScale();
  return <Stack style={wide && { flexGrow: 1, flexShrink: 1, flexBasis, minWidth: 0 }}>{children}</Stack>;
}

/** The encounters, then what they add up to. A partial chart must not pass for an empty one. */
function ClinicalRecord({ chart, state }: { chart: Chart; state: ChartState }): ReactElement {
  const { pendingIds, partial } = state;
  const patientId = chart.patient.id;
  const wide = useWide();
  const mayExport = useCan('export');
  return (
    <Stack style={wide && { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.section }}>
      <Column wide={wide}>
        <Inline wrap>
          <NewEncounterButton chart={chart} />
          <Button
            variant="secondary"
            icon="git-compare-outline"
            label="Compare"
            onPress={() => router.push(routes.compare(patientId))}
            style={{ flexGrow: 1 }}
          />
        </Inline>
        {(!partial || chart.encounters.length > 0) && <Timeline chart={chart} pendingIds={pendingIds} />}
        <RowGroup>
          <Row
            icon="images-outline"
            title="Add old photos"
            onPress={() => router.push(routes.importPhotos(patientId))}
          />
          {mayExport && (
            <Row
              icon="download-outline"
              title="Reports and exports"
              onPress={() => router.push(routes.report(patientId))}
            />
          )}
        </RowGroup>
      </Column>
      {!partial && (
        <Column wide={wide}>
          <TrendCards patientId={patientId} />
        </Column>
      )}
      <Column wide={wide}>
        {(!partial || chart.sites.length > 0) && <SiteList chart={chart} />}
        <CompanionLinks patientId={patientId} />
        {!partial && <HomePlanCard patientId={patientId} />}
      </Column>
    </Stack>
  );
}

export function PatientScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const clinical = useCan('view_record');
  const wide = useWide();
  const admin = useCan('administer');
  return (
    <ChartGate patientId={patientId}>
      {(chart, state) => (
        <Screen
          title={chart.patient.display_name}
          subtitle={`${birthAndChart(chart.patient)} · ${chart.patient.sex === 'unknown' ? 'sex unknown' : chart.patient.sex}`}
          back={routes.patients()}
          width={wide && clinical ? 'full' : 'reading'}
          action={
            <IconButton
              icon="create-outline"
              label="Edit patient"
              onPress={() => router.push(routes.editPatient(patientId))}
            />
          }
        >
          {state.partial && <PartialNotice />}
          {clinical ? (
            <ClinicalRecord chart={chart} state={state} />
          ) : (
            <Notice message="Photos, scores and notes are shown to clinicians and clinical staff only." />
          )}
          {admin && (
            <>
              <Button
                variant="secondary"
                icon="reader-outline"
                label="Audit log of this patient"
                onPress={() => router.push(routes.audit({ patient: patientId }))}
              />
              <DeleteButton patient={chart.patient} />
            </>
          )}
        </Screen>
      )}
    </ChartGate>
  );
}

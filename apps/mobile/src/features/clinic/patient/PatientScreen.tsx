import type { Chart, Patient } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton, Inline, Notice, Screen, Stack, useWide } from '@/components/ui';
import { routes, space } from '@/constants';
import { CompanionLinks } from '@/features/clinic/companion-links/CompanionLinks';
import { HomePlanCard } from '@/features/clinic/review/HomePlanCard';
import { SiteList } from '@/features/clinic/sites/SiteList';
import { TrendCards } from '@/features/clinic/trends/TrendCards';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { useCan } from '@/state';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { NewEncounterButton } from './NewEncounterButton';
import { PartialNotice } from '@/features/clinic/gates/PartialNotice';
import { birthAndChart } from '@/components/patient/patientLine';
import { Timeline } from './Timeline';

function DeleteButton({ patient }: { patient: Patient }): ReactElement {
  const write = useQuickWrite();
  const remove = (): void =>
    write(
      { kind: 'patient.delete', id: patient.id, body: {} },
      {
        title: `Delete ${patient.display_name}?`,
        message: 'An admin can restore the record until the retention period ends.',
        confirmLabel: 'Delete record',
        danger: true,
      },
      () => router.dismissTo(routes.patients()),
    );
  return <Button variant="danger" label="Delete patient" onPress={remove} />;
}

/** The encounters, then what they add up to: beside them in a wide window. */
function ClinicalRecord({
  chart,
  pendingIds,
}: {
  chart: Chart;
  pendingIds: ReadonlySet<string>;
}): ReactElement {
  const patientId = chart.patient.id;
  const wide = useWide();
  return (
    <Stack style={wide && { flexDirection: 'row', gap: space.section }}>
      <Stack grow={wide}>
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
        <Timeline chart={chart} pendingIds={pendingIds} />
      </Stack>
      <Stack grow={wide}>
        <TrendCards patientId={patientId} />
        <SiteList chart={chart} />
        <CompanionLinks patientId={patientId} />
        <HomePlanCard patientId={patientId} />
      </Stack>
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
      {(chart, { pendingIds, partial }) => (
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
          {partial && <PartialNotice />}
          {clinical ? (
            <ClinicalRecord chart={chart} pendingIds={pendingIds} />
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

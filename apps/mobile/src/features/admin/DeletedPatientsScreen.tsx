import { formatDate, unbroken, type RosterEntry } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, messageOf, Row, Screen, Text, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { birthAndChart } from '@/components/patient/patientLine';
import { ApiError, useApi } from '@/state';
import { usePractice } from './queries';
import { SearchedList } from './SearchedList';

function DeletedPatient({
  patient,
  retentionDays,
}: {
  patient: RosterEntry;
  retentionDays?: number | null;
}): ReactElement {
  const api = useApi();
  const toast = useToast();
  const { id, display_name, deleted_at } = patient;
  const restore = useMutation({
    mutationFn: () => api.send({ kind: 'patient.restore', id, body: {} }),
    onSuccess: () => toast('Patient restored'),
  });
  const numberTaken = restore.error instanceof ApiError && restore.error.code === 'chart_no_taken';
  return (
    <Row
      title={display_name}
      subtitle={birthAndChart(patient)}
      trailing={
        <Button
          compact
          variant="secondary"
          label="Restore"
          aria-label={`Restore ${display_name}`}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      }
    >
      {deleted_at && (
        <Text variant="caption">
          Deleted {formatDate(deleted_at)}
          {retentionDays
            ? `, purged from ${unbroken(formatDate(addDays(deleted_at, retentionDays).toISOString()))}`
            : ''}
        </Text>
      )}
      <Button
        compact
        variant="quiet"
        icon="reader-outline"
        label="Audit log"
        aria-label={`Audit log of ${display_name}`}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={() => router.push(routes.audit({ patient: id }))}
      />
      {restore.error && (
        <Text variant="caption" color="error" role="alert">
          {messageOf(restore.error)}
          {numberTaken && ' Give that patient another number, then restore this one.'}
        </Text>
      )}
    </Row>
  );
}

export function DeletedPatientsScreen(): ReactElement {
  const retentionDays = usePractice().data?.retention_days;
  return (
    <Screen title="Deleted patients" back={routes.admin()}>
      <SearchedList<RosterEntry>
        path="/patients/search"
        filter={{ deleted: true }}
        label="Search deleted patients"
        placeholder="Name or chart number"
        unmatched="No deleted patient matches"
        empty={{
          icon: 'trash-outline',
          title: 'No deleted patients',
          message: 'A patient whom an admin deletes can be restored here until the retention period ends.',
        }}
        renderRow={(patient) => (
          <DeletedPatient key={patient.id} patient={patient} retentionDays={retentionDays} />
        )}
      />
    </Screen>
  );
}

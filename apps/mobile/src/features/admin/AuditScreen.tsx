import { eventInWords, formatDate, isolated, type AuditEvent, type PatientViewers } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { Badge, Button, Dialog, Inline, Row, Screen, Section, Stack, Text } from '@/components/ui';
import { routes, space } from '@/constants';
import { useServerQuery } from '@/state';
import { PatientLogs } from './PatientLogs';
import { useMembers } from './queries';
import { SearchedList } from './SearchedList';
import { Viewers } from './Viewers';
import { actorName, memberName } from './wording';

const timeOf = (instant: string): string => formatDate(instant, 'd MMM yyyy, HH:mm:ss');
const inWords = (code: string): string => code.replaceAll('_', ' ');

/** Whom an event concerns. Events hold ids only, so a purged patient or a revoked invitation has no name. */
function useSubjectOf(): (event: AuditEvent) => string | undefined {
  const members = useMembers().data?.items;
  return ({ patient_name, entity_id, detail }) => {
    const member = members?.find(({ id }) => id === entity_id);
    const purged = detail.patient_id ? `Patient ${String(detail.patient_id).slice(0, 8)}` : undefined;
    return patient_name ?? (member ? memberName(member) : purged);
  };
}

interface EventDialogProps {
  event: AuditEvent;
  subject: string | undefined;
  linksToPatient: boolean;
  onClose: () => void;
}

function EventDialog({ event, subject, linksToPatient, onClose }: EventDialogProps): ReactElement {
  const { viewed_at, ...detail } = event.detail;
  const facts = Object.entries({
    actor: actorName(event),
    action: event.action,
    time: timeOf(event.at),
    'opened on the device at': typeof viewed_at === 'string' ? timeOf(viewed_at) : undefined,
    concerns: subject,
    [`${event.entity}_id`]: event.entity_id,
    ...detail,
  }).filter(([, value]) => value !== undefined);
  function openPatientLog(): void {
    onClose();
    router.push(routes.audit({ patient: String(detail.patient_id) }));
  }
  return (
    <Dialog title={eventInWords(event)} onClose={onClose}>
      {facts.map(([name, value]) => (
        <Stack key={name} gap={2}>
          <Text variant="overline">{inWords(name)}</Text>
          <Text selectable>{Array.isArray(value) ? value.join(', ') : String(value)}</Text>
        </Stack>
      ))}
      {linksToPatient && 'patient_id' in detail && (
        <Button variant="secondary" label="Audit log of this patient" onPress={openPatientLog} />
      )}
    </Dialog>
  );
}

export function AuditScreen(): ReactElement {
  const [opened, setOpened] = useState<AuditEvent>();
  const subjectOf = useSubjectOf();
  const { patient: only } = useLocalSearchParams<{ patient?: string }>();
  const viewers = useServerQuery<PatientViewers>(`/patients/${encodeURIComponent(only ?? '')}/viewers`, {
    enabled: !!only,
  });
  const patient = viewers.data?.patient;
  const scope = patient ? patientLine(patient) : only && `Patient ${only.slice(0, 8)}`;
  const entries = (
    <SearchedList<AuditEvent>
      path="/audit-events/search"
      filter={{ patient_id: only }}
      label="Search the audit log"
      placeholder={only ? 'Member, action or id' : 'Patient, member, action or id'}
      renderSuggestions={(q) => !only && <PatientLogs query={q} />}
      unmatched="No entry matches"
      empty={{
        icon: 'reader-outline',
        title: 'Nothing logged yet',
        message: 'Entries appear as members use the app.',
      }}
      renderRow={(event) => (
        <Row
          key={event.id}
          title={eventInWords(event)}
          subtitle={`${isolated(actorName(event))} · ${timeOf(event.at)}`}
          onPress={() => setOpened(event)}
        >
          <Inline wrap gap="sm" style={{ marginTop: space.xs }}>
            <Badge label={event.action} />
            <Text variant="caption">{isolated(subjectOf(event) ?? '')}</Text>
          </Inline>
        </Row>
      )}
    />
  );
  return (
    <Screen
      title="Audit log"
      subtitle={scope || 'Newest first. Entries cannot be changed.'}
      back={routes.admin()}
    >
      {only && <Viewers viewers={viewers} />}
      {only ? <Section title="Every entry">{entries}</Section> : entries}
      {opened && (
        <EventDialog
          event={opened}
          subject={subjectOf(opened)}
          linksToPatient={!only}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

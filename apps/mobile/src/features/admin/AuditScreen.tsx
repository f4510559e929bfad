import { formatDate, type AuditEvent } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Badge, Button, Dialog, Inline, Row, Screen, Stack, Text } from '@/components/ui';
import { routes, space } from '@/constants';
import { patientLine } from '@/components/patient/patientLine';
import { withQuery } from '@/services/api';
import { useRoster } from '@/state';
import { PatientLogs } from './PatientLogs';
import { useMembers } from './queries';
import { SearchedList } from './SearchedList';
import { memberName } from './wording';

const actorOf = (event: AuditEvent): string => event.actor_name ?? 'The server';
const timeOf = (instant: string): string => formatDate(instant, 'd MMM yyyy, HH:mm:ss');
const inWords = (code: string): string => code.replaceAll('_', ' ');

/** Whom an event concerns. Events hold ids only, so a deleted patient or a revoked invitation has no name. */
function useSubjectOf(): (event: AuditEvent) => string | undefined {
  const { patients } = useRoster();
  const members = useMembers().data?.items;
  const names = useMemo(
    () =>
      new Map<unknown, string>([
        ...patients.map(({ id, display_name }) => [id, display_name] as const),
        ...(members ?? []).map((member) => [member.id, memberName(member)] as const),
      ]),
    [patients, members],
  );
  return (event) => names.get(event.detail.patient_id ?? event.entity_id);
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
    actor: actorOf(event),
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
    <Dialog title={event.action} onClose={onClose}>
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
  const patient = useRoster().patients.find(({ id }) => id === only);
  const scope = patient ? patientLine(patient) : only && `Patient ${only.slice(0, 8)}`;
  return (
    <Screen
      title="Audit log"
      subtitle={scope || 'Newest first. Entries cannot be changed.'}
      back={routes.admin()}
    >
      <SearchedList<AuditEvent>
        path={withQuery('/audit-events', 'patient_id', only)}
        label="Search the audit log"
        placeholder={only ? 'Member, action or id' : 'Patient, member, action or id'}
        renderSuggestions={(q) => !only && <PatientLogs query={q} />}
        unmatched="No member, action or id matches"
        empty={{
          icon: 'reader-outline',
          title: 'Nothing logged yet',
          message: 'Entries appear as members use the app.',
        }}
        renderRow={(event) => (
          <Row
            key={event.id}
            title={actorOf(event)}
            subtitle={timeOf(event.at)}
            onPress={() => setOpened(event)}
          >
            <Inline wrap gap="sm" style={{ marginTop: space.xs }}>
              <Badge label={event.action} />
              <Text variant="caption" tabular>
                {inWords(event.entity)} · {subjectOf(event) ?? event.entity_id.slice(0, 8)}
              </Text>
            </Inline>
          </Row>
        )}
      />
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

import { formatDate, type AuditEvent } from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Badge, Dialog, Inline, Row, Screen, Stack, Text } from '@/components/ui';
import { routes, space } from '@/constants';
import { useRoster } from '@/state';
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
  onClose: () => void;
}

function EventDialog({ event, subject, onClose }: EventDialogProps): ReactElement {
  const { viewed_at, ...detail } = event.detail;
  const facts = Object.entries({
    actor: actorOf(event),
    time: timeOf(event.at),
    'opened on the device at': typeof viewed_at === 'string' ? timeOf(viewed_at) : undefined,
    concerns: subject,
    [`${event.entity}_id`]: event.entity_id,
    ...detail,
  }).filter(([, value]) => value !== undefined);
  return (
    <Dialog title={event.action} onClose={onClose}>
      {facts.map(([name, value]) => (
        <Stack key={name} gap={2}>
          <Text variant="overline">{inWords(name)}</Text>
          <Text selectable>{Array.isArray(value) ? value.join(', ') : String(value)}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

export function AuditScreen(): ReactElement {
  const [opened, setOpened] = useState<AuditEvent>();
  const subjectOf = useSubjectOf();
  return (
    <Screen title="Audit log" subtitle="Newest first. Entries cannot be changed." back={routes.admin()}>
      <SearchedList<AuditEvent>
        path="/audit-events"
        label="Search the audit log"
        placeholder="Member, action or record id"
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
        <EventDialog event={opened} subject={subjectOf(opened)} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}

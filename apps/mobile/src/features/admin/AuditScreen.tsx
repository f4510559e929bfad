import { formatDate, type AuditEvent } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Badge, Dialog, Inline, Row, Screen, Stack, Text } from '@/components/ui';
import { routes } from '@/constants';
import { SearchedList } from './SearchedList';

const actorOf = (event: AuditEvent): string => event.actor_name ?? 'The server';
const timeOf = (event: AuditEvent): string => formatDate(event.at, 'd MMM yyyy, HH:mm:ss');

function EventDialog({ event, onClose }: { event: AuditEvent; onClose: () => void }): ReactElement {
  const facts = Object.entries({
    actor: actorOf(event),
    time: timeOf(event),
    [event.entity]: event.entity_id,
    ...event.detail,
  });
  return (
    <Dialog title={event.action} onClose={onClose}>
      {facts.map(([name, value]) => (
        <Stack key={name} gap={2}>
          <Text variant="overline">{name.replaceAll('_', ' ')}</Text>
          <Text selectable>{Array.isArray(value) ? value.join(', ') : String(value)}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

export function AuditScreen(): ReactElement {
  const [opened, setOpened] = useState<AuditEvent>();
  return (
    <Screen title="Audit log" subtitle="Newest first. Entries cannot be changed." back={routes.admin()}>
      <SearchedList<AuditEvent>
        path="/audit-events"
        label="Search the audit log"
        placeholder="Person, action or record id"
        empty={{
          icon: 'reader-outline',
          title: 'Nothing logged yet',
          message: 'Entries appear as members use the app.',
        }}
        renderRow={(event) => (
          <Row
            key={event.id}
            title={actorOf(event)}
            subtitle={timeOf(event)}
            onPress={() => setOpened(event)}
          >
            <Inline wrap gap="sm" style={{ marginTop: 4 }}>
              <Badge label={event.action} />
              <Text variant="caption" tabular>
                {event.entity.replaceAll('_', ' ')} {event.entity_id.slice(0, 8)}
              </Text>
            </Inline>
          </Row>
        )}
      />
      {opened && <EventDialog event={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

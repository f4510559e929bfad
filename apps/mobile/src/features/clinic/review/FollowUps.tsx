import { formatDate, type FollowUp, type NoMailReason, type RosterEntry } from '@dermomap/core';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { birthAndChart } from '@/components/patient/patientLine';
import { Notice, Row, RowGroup, Section, ShowMore, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useRoster, useServerQuery } from '@/state';
import { namesOf } from './words';

const NO_MAIL: Record<NoMailReason, string> = {
  no_mail_server: 'this server sends no mail',
  no_access: 'nobody has access to the companion',
  invited: 'the invitation has not been accepted',
  unconfirmed: 'their address is not confirmed',
  paused: 'they have paused reminders',
  refused: 'their mail server refused the address',
};

function FollowUpRow({ patient, followUp }: { patient: RosterEntry; followUp: FollowUp }): ReactElement {
  const { due_on, retake, reminded_at, no_mail } = followUp;
  return (
    <Row
      testID="follow-up"
      icon={retake ? 'camera-outline' : 'alarm-outline'}
      title={patient.display_name}
      subtitle={birthAndChart(patient)}
      onPress={() => router.push(routes.patient(patient.id))}
    >
      {due_on && (
        <Text variant="label" color="accent">
          Photos overdue since {formatDate(due_on)}
        </Text>
      )}
      {retake && (
        <Text variant="label" color="accent">
          Retake open since {formatDate(retake.asked_at)}: {namesOf(retake.views)}
        </Text>
      )}
      <Text variant="caption">
        {reminded_at ? `Last reminded ${formatDate(reminded_at)}` : 'Not reminded yet'}
      </Text>
      {no_mail && (
        <Text variant="caption" color="waiting">
          Cannot be mailed: {NO_MAIL[no_mail]}
        </Text>
      )}
    </Row>
  );
}

/** Who has gone quiet: the patients whose photos are overdue, or whose retake is still open. */
export function FollowUps(): ReactElement | null {
  const { patients } = useRoster();
  const { data, error } = useServerQuery<FollowUp[]>('/follow-ups', {
    all: true,
    keep: true,
    enabled: useIsFocused(),
    refetchInterval: 30_000,
  });
  if (!data)
    return error && <Notice tone="waiting" message="Who is overdue shows once the server can be reached." />;
  const byId = new Map(patients.map((patient) => [patient.id, patient]));
  const rows = data.flatMap((followUp) => {
    const patient = byId.get(followUp.patient_id);
    return patient ? { patient, followUp } : [];
  });
  if (rows.length === 0) return null;
  return (
    <Section title="Waiting on patients" description="Overdue photos and open retakes, the longest first.">
      <ShowMore items={rows} first={20}>
        {(shown) => (
          <RowGroup>
            {shown.map((row) => (
              <FollowUpRow key={row.patient.id} {...row} />
            ))}
          </RowGroup>
        )}
      </ShowMore>
    </Section>
  );
}

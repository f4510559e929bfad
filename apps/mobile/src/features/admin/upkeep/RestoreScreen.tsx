import { countOf, factLine, formatDate, formatInstant, isolated, type RestoreReport } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import {
  Badge,
  Button,
  ErrorState,
  messageOf,
  Row,
  RowGroup,
  Screen,
  Section,
  ShowMore,
  Skeleton,
  Text,
  useConfirm,
} from '@/components/ui';
import { routes } from '@/constants';
import { useApi, useServerQuery } from '@/state';

type ItemOf<List extends 'came_back' | 'missing_files' | 'to_do_again'> = RestoreReport[List][number];

function Rows<Item>(props: { items: Item[]; empty: string; row: (item: Item) => ReactNode }): ReactElement {
  if (props.items.length === 0) return <Text color="secondary">{props.empty}</Text>;
  return (
    <ShowMore items={props.items} first={10}>
      {(shown) => <RowGroup>{shown.map(props.row)}</RowGroup>}
    </ShowMore>
  );
}

function wordsFor({ action, person, patient_name, visit_date }: ItemOf<'to_do_again'>): [string, string] {
  const [who, patient] = [isolated(person ?? 'an invited person'), isolated(patient_name ?? '')];
  if (visit_date) {
    return [
      `Withdraw the visit of ${formatDate(visit_date)}`,
      `A clinician does this in the record of ${patient}.`,
    ];
  }
  if (patient_name) {
    return [
      `Revoke companion access for ${who}`,
      `A clinician or staff do this in the record of ${patient}.`,
    ];
  }
  const title = action === 'revoke' ? `Revoke the invitation of ${who}` : `Deactivate ${who}`;
  return [title, 'You do this under Members.'];
}

function ToDo({ item }: { item: ItemOf<'to_do_again'> }): ReactElement {
  const [title, subtitle] = wordsFor(item);
  const badge = <Badge tone={item.done ? 'done' : 'waiting'} label={item.done ? 'Done' : 'To do'} />;
  return <Row title={title} subtitle={subtitle} trailing={badge} />;
}

function MissingFile({ photo }: { photo: ItemOf<'missing_files'> }): ReactElement {
  const api = useApi();
  const confirm = useConfirm();
  const markLost = useMutation({ mutationFn: () => api.post(`/upkeep/photos/${photo.id}/lost`, {}) });
  const visit = `visit of ${formatDate(photo.visit_date)}`;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Mark this photo as lost?',
      message:
        'Its visit can then be released without it, and no score can rest on it. If a device sends the file after all, the photo comes back.',
      confirmLabel: 'Mark as lost',
    });
    if (agreed) markLost.mutate();
  }

  return (
    <Row
      title={photo.patient_name}
      subtitle={factLine([photo.chart_no, visit])}
      trailing={
        <Button
          compact
          variant="secondary"
          label="Mark as lost"
          aria-label={`Mark as lost: ${photo.patient_name}, ${visit}`}
          busy={markLost.isPending}
          onPress={ask}
        />
      }
    >
      {markLost.error && (
        <Text variant="caption" color="error" role="alert">
          {messageOf(markLost.error)}
        </Text>
      )}
    </Row>
  );
}

function Report({ backup_at, to_do_again, missing_files, came_back }: RestoreReport): ReactElement {
  return (
    <>
      <Section
        title="To do again"
        description={`Withdrawals of visits, revoked companion access and deactivations made after ${formatInstant(backup_at)} were undone. So were releases, deletions of patients, new members and changes of password or settings. The server lists what it noted beside its backups: ask your team about the rest.`}
      >
        <Rows
          items={to_do_again}
          empty="The server knows of no withdrawal, revocation or deactivation."
          row={(item) => <ToDo key={item.id} item={item} />}
        />
      </Section>
      <Section
        title="Photos without a file"
        description="The device that took a photo sends it when the app is next opened there. Mark one as lost only when no device has it."
      >
        <Rows
          items={missing_files}
          empty="No file is missing."
          row={(photo) => <MissingFile key={photo.id} photo={photo} />}
        />
      </Section>
      <Section
        title="What came back"
        description="Each device sends its last 7 days of work again. Have the app opened on all of them."
      >
        <Rows
          items={came_back}
          empty="No device has sent newer work yet."
          row={({ patient_id, patient_name, chart_no, changes, photos, signatures }) => (
            <Row
              key={patient_id}
              title={patient_name}
              subtitle={factLine([
                chart_no,
                photos > 0 && countOf(photos, 'photo'),
                signatures > 0 && countOf(signatures, 'signature'),
                changes > photos + signatures &&
                  countOf(changes - photos - signatures, photos + signatures > 0 ? 'other change' : 'change'),
              ])}
            />
          )}
        />
      </Section>
    </>
  );
}

export function RestoreScreen(): ReactElement {
  const { data, error, refetch } = useServerQuery<RestoreReport>('/upkeep/restore', {
    refetchInterval: 10_000,
  });
  const subtitle = data && `Restored to ${formatInstant(data.backup_at)}`;
  return (
    <Screen title="After the restore" subtitle={subtitle} back={routes.admin()}>
      {data ? (
        <Report {...data} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton rows={4} />
      )}
    </Screen>
  );
}

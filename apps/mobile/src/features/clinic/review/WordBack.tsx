import {
  formatDate,
  formatInstant,
  groupedBy,
  sortedBy,
  type Chart,
  type HomeReview,
  type Receipt,
  type Retake,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Button, Card, Notice, Text } from '@/components/ui';
import { OpenedLine } from '@/components/visit/OpenedLine';
import { looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { useCan, useChart } from '@/state';
import { RetakeDialog } from './RetakeDialog';
import { namesOf } from './words';

function SentReply({ review }: { review: HomeReview }): ReactElement {
  const { id, patient_id, created_at, author_name, text, withdrawn } = review;
  const pending = useChart(patient_id).pendingIds.has(id);
  const mayWithdraw = useCan('assess') && !withdrawn;
  const write = useQuickWrite();
  const withdraw = (): void =>
    write(
      { kind: 'home_review.withdraw', id, body: {} },
      {
        title: 'Withdraw this reply?',
        message:
          'It leaves the companion when the patient’s device next connects. It stays here, marked as withdrawn.',
        confirmLabel: 'Withdraw reply',
        danger: true,
      },
    );
  return (
    <Card
      testID="reply"
      overline={withdrawn ? 'Withdrawn reply' : pending ? 'Reply, waiting to send' : 'Reply'}
    >
      <Text style={withdrawn && { textDecorationLine: 'line-through' }}>{text}</Text>
      <Text variant="caption">{looseLine([author_name, formatInstant(created_at)])}</Text>
      {!pending && <OpenedLine patientId={patient_id} shared={{ id, shared_at: created_at }} />}
      {mayWithdraw && <Button compact variant="quiet" label="Withdraw reply" onPress={withdraw} />}
    </Card>
  );
}

function SentRetake({ patientId, retake }: { patientId: string; retake: Retake }): ReactElement {
  const mayChange = useCan('assess');
  const [changing, setChanging] = useState(false);
  const open = retake.views.filter((view) => !view.answered_in);
  const answers = new Map(
    retake.views.flatMap(({ answered_in }) => (answered_in ? [[answered_in.id, answered_in] as const] : [])),
  );
  const viewsIn = groupedBy(retake.views, (view) => view.answered_in?.id ?? '');
  return (
    <Notice
      tone={open.length > 0 ? 'waiting' : 'done'}
      title={open.length > 0 ? `Retake requested: ${namesOf(open)}` : `Retaken: ${namesOf(retake.views)}`}
      message={retake.reason}
    >
      <Text variant="caption">{looseLine([retake.author_name, formatInstant(retake.created_at)])}</Text>
      {[...answers.values()].map(({ id, date, source }) => (
        <Button
          key={id}
          compact
          variant="secondary"
          iconAfter="arrow-forward"
          label={`${namesOf(viewsIn(id))}: ${source === 'patient' ? 'sent again' : 'taken at the visit'}, ${formatDate(date)}`}
          onPress={() =>
            router.push(
              source === 'patient' ? routes.reviewSet(patientId, id) : routes.encounter(patientId, id),
            )
          }
        />
      ))}
      {mayChange && open.length > 0 && (
        <Button compact variant="quiet" label="Change the request" onPress={() => setChanging(true)} />
      )}
      {changing && (
        <RetakeDialog setId={retake.set_id} options={[]} retake={retake} onClose={() => setChanging(false)} />
      )}
    </Notice>
  );
}

/** What the clinic has said to the patient about a set: each retake request and each reply. */
export function WordBack({ chart, set }: { chart: Chart; set: Receipt }): ReactElement {
  const replies = chart.home_reviews.filter(({ set_id, text }) => set_id === set.id && text !== '');
  return (
    <>
      {set.retakes.map((retake) => (
        <SentRetake key={retake.id} patientId={chart.patient.id} retake={retake} />
      ))}
      {sortedBy(replies, (review) => review.created_at).map((review) => (
        <SentReply key={review.id} review={review} />
      ))}
    </>
  );
}

import { ANGLE_CODES, receiptsOf, reviewPairsOf, viewsNamed, type Chart, type Receipt } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { patientLine } from '@/components/patient/patientLine';
import { SET_STATES } from '@/components/status/StateBadges';
import { Badge, Button, Card, EmptyState, Inline, Screen, Stack, useWide } from '@/components/ui';
import { routes, space } from '@/constants';
import { newId, useCan } from '@/state';
import { ChartGate } from '../gates/ChartGate';
import { DeadEnd } from '../gates/DeadEnd';
import { useAutoAlignment } from '../line-up/useAutoAlignment';
import { PairCard } from './PairCard';
import { PatientWords } from './PatientWords';
import { ReplyDialog } from './ReplyDialog';
import { RetakeDialog } from './RetakeDialog';
import { useReviewQueue } from './useReviewQueue';
import { WordBack } from './WordBack';

interface SetProps {
  chart: Chart;
  set: Receipt;
}

function Actions({ chart, set }: SetProps): ReactElement {
  const write = useQuickWrite();
  const [dialog, setDialog] = useState<'reply' | 'retake'>();
  const mayReview = useCan('assess') && chart.encounters.some(({ id }) => id === set.id);
  const queue = useReviewQueue();
  // Going on from this set's place, so that one passed over does not come straight back.
  const at = queue.findIndex(({ id }) => id === set.id);
  const next = [...queue.slice(at + 1), ...queue].find(({ id }) => id !== set.id);
  const due = mayReview && set.status === 'received';
  const close = (): void => setDialog(undefined);
  const labels = [
    ...set.photos.flatMap(({ label }) => label ?? []),
    ...chart.home_plans.flatMap((plan) => plan.labels),
  ];
  return (
    <Stack gap="sm">
      {mayReview && (
        <Inline gap="sm" wrap>
          <Button
            compact
            style={styles.fill}
            variant="secondary"
            icon="chatbox-outline"
            label="Reply"
            onPress={() => setDialog('reply')}
          />
          <Button
            compact
            style={styles.fill}
            variant="secondary"
            icon="camera-outline"
            label="Retake"
            onPress={() => setDialog('retake')}
          />
        </Inline>
      )}
      <Inline gap="sm" wrap>
        {due && (
          <Button
            compact
            style={styles.fill}
            icon="checkmark-done"
            label="Mark reviewed"
            onPress={() => write({ kind: 'home_set.review', id: set.id, body: { review_id: newId() } })}
          />
        )}
        <Button
          compact
          style={styles.fill}
          variant={due ? 'secondary' : 'primary'}
          iconAfter="arrow-forward"
          label={next ? 'Next set' : 'Review list'}
          onPress={() =>
            next
              ? router.replace(routes.reviewSet(next.patient.id, next.id))
              : router.dismissTo(routes.review())
          }
        />
      </Inline>
      {dialog === 'reply' && <ReplyDialog setId={set.id} onClose={close} />}
      {dialog === 'retake' && (
        <RetakeDialog setId={set.id} options={viewsNamed(ANGLE_CODES, labels)} onClose={close} />
      )}
    </Stack>
  );
}

function ReviewSet({ chart, set }: SetProps): ReactElement {
  const wide = useWide();
  const pairs = useMemo(() => reviewPairsOf(chart, set), [chart, set]);
  useAutoAlignment(chart, set.id);
  const { patient } = chart;

  const details = (
    <Card overline="Sent from home" aside={<Badge {...SET_STATES[set.status]} />}>
      <PatientWords set={set} />
    </Card>
  );
  const wordBack = (
    <>
      <WordBack chart={chart} set={set} />
      {chart.encounters.some(({ id }) => id === set.id) && (
        <Button
          compact
          variant="quiet"
          label="Open as an encounter"
          onPress={() => router.navigate(routes.encounter(patient.id, set.id))}
        />
      )}
    </>
  );
  const photos =
    pairs.length > 0 ? (
      pairs.map((pair) => (
        <PairCard
          key={pair.photo.id}
          pair={pair}
          alignments={chart.alignments}
          style={wide && [styles.pair, pairs.length > 1 && styles.half]}
        />
      ))
    ) : (
      <EmptyState icon="clipboard-outline" title="No photos in this set" />
    );
  const actions = <Actions chart={chart} set={set} />;
  const frame = { title: 'Review a home set', subtitle: patientLine(patient), back: routes.review() };
  if (!wide) {
    return (
      <Screen {...frame} footer={actions}>
        {details}
        {photos}
        {wordBack}
      </Screen>
    );
  }
  return (
    <Screen {...frame} width="full" scroll={false}>
      <View style={styles.desk}>
        <ScrollView tabIndex={0} style={styles.photos} contentContainerStyle={styles.pairs}>
          {photos}
        </ScrollView>
        <Stack style={styles.panel}>
          <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.stacked}>
            {details}
            {wordBack}
          </ScrollView>
          {actions}
        </Stack>
      </View>
    </Screen>
  );
}

function FoundSet({ chart, setId }: { chart: Chart; setId: string }): ReactElement {
  const set = useMemo(() => receiptsOf(chart).find(({ id }) => id === setId), [chart, setId]);
  if (set) return <ReviewSet chart={chart} set={set} />;
  return (
    <DeadEnd
      icon="home-outline"
      title="Home set not found"
      message="The patient may have taken it back."
      back={routes.review()}
    />
  );
}

/** All that reviewing a set takes, on one screen. */
export function ReviewSetScreen(): ReactElement {
  const { patientId, encounterId } = useLocalSearchParams<{ patientId: string; encounterId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart) => <FoundSet key={encounterId} chart={chart} setId={encounterId} />}
    </ChartGate>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 140 },
  desk: { flex: 1, flexDirection: 'row', gap: space.lg },
  photos: { flex: 1 },
  pairs: {
    flexDirection: 'row',
    flexWrap: 'wrap',

    gap: space.md,
    paddingBottom: space.xl,
  },
  pair: { flexGrow: 1, flexBasis: 420, maxWidth: 900 },
  half: { maxWidth: 640 },
  stacked: { gap: space.md },
  panel: { width: 360, paddingBottom: space.lg },
  details: { flexGrow: 0 },
});

import { receiptsOf } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { SET_STATES } from '@/components/status/StateBadges';
import { Badge, Button, Card } from '@/components/ui';
import { routes } from '@/constants';
import { useCan, useChart } from '@/state';
import { PatientWords } from './PatientWords';
import { WordBack } from './WordBack';

/** What a patient sent from home, and the clinic's word back. A clinic encounter has no card. */
export function HomeSetCard({
  patientId,
  encounterId,
}: {
  patientId: string;
  encounterId: string;
}): ReactElement | null {
  const { chart } = useChart(patientId);
  const mayReview = useCan('assess');
  const set = useMemo(
    () => chart && receiptsOf(chart).find(({ id }) => id === encounterId),
    [chart, encounterId],
  );
  if (!chart || !set) return null;
  const due = mayReview && set.status === 'received';
  return (
    <Card overline="Sent from home" aside={<Badge {...SET_STATES[set.status]} />}>
      <PatientWords set={set} />
      <WordBack chart={chart} set={set} />
      <Button
        compact
        variant={due ? 'primary' : 'secondary'}
        icon="git-compare-outline"
        label={due ? 'Review this set' : 'See beside last time'}
        onPress={() => router.navigate(routes.reviewSet(patientId, encounterId))}
      />
    </Card>
  );
}

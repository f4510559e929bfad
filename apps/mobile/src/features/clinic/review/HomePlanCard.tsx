import {
  ANGLE_CODES,
  ANGLES,
  formatDate,
  openRetakes,
  plannedAngles,
  planOf,
  receiptsOf,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { SET_STATES } from '@/components/status/StateBadges';
import { Row, RowGroup } from '@/components/ui';
import { intervalInWords, looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { useCan, useChart } from '@/state';
import { PlanDialog } from './PlanDialog';
import { namesOf } from './words';

/** What the patient is asked for from home, and the sets whose story is not told by the timeline. */
export function HomePlanCard({ patientId }: { patientId: string }): ReactElement | null {
  const { chart } = useChart(patientId);
  const mayPlan = useCan('assess');
  const [open, setOpen] = useState(false);
  const receipts = useMemo(() => (chart ? receiptsOf(chart) : []), [chart]);
  if (!chart) return null;

  const angles = plannedAngles(chart.patient);
  const { labels, instrument_codes } = planOf(chart);
  const days = chart.patient.home_interval_days;
  const gone = receipts.filter(
    ({ id, replies, retakes }) =>
      replies.length + retakes.length > 0 && !chart.encounters.some((encounter) => encounter.id === id),
  );
  const toSet = (id: string) => (): void => router.push(routes.reviewSet(patientId, id));
  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={days ? `Home photos ${intervalInWords(days).toLowerCase()}` : 'Home photos: no schedule'}
          subtitle={looseLine([
            angles.length === ANGLE_CODES.length
              ? 'All six angles'
              : angles.map((angle) => ANGLES[angle].label).join(', '),
            ...labels,
            ...instrument_codes.map((code) => `${code} symptoms`),
          ])}
          onPress={mayPlan ? () => setOpen(true) : undefined}
        />
        {openRetakes({ receipts }).map(({ id, set_id, created_at, views }) => (
          <Row
            key={id}
            icon="camera-outline"
            title={`Retake open: ${namesOf(views)}`}
            subtitle={`Asked on ${formatDate(created_at)}`}
            onPress={toSet(set_id)}
          />
        ))}
        {gone.map(({ id, date, status }) => (
          <Row
            key={id}
            icon="home-outline"
            title={`Home set of ${formatDate(date)}`}
            subtitle={SET_STATES[status].label}
            onPress={toSet(id)}
          />
        ))}
      </RowGroup>
      {open && <PlanDialog chart={chart} onClose={() => setOpen(false)} />}
    </>
  );
}

import {
  ANGLES,
  earlierClinicVisits,
  formatInstant,
  LIMITS,
  receiptsOf,
  type AngleCode,
  type Receipt,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Badge, Button, Card, FormField, Inline, Notice, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { useCan, useChart } from '@/state';
import { AnglePicker } from './AnglePicker';

const STATES = {
  waiting: { label: 'Still arriving', tone: 'waiting' },
  received: { label: 'To review', tone: 'waiting' },
  reviewed: { label: 'Reviewed', tone: 'done' },
  failed: { label: 'Files refused', tone: 'error' },
} as const;

const FILL = { flexGrow: 1 };

function RetakeDialog({ set, onClose }: { set: Receipt; onClose: () => void }): ReactElement {
  const form = useForm<{ retake_angles: AngleCode[]; retake_reason: string }>({
    defaultValues: { retake_angles: set.retake_angles, retake_reason: set.retake_reason },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'retake_angles',
    // Clearing every angle is how a request is called off.
    rules: {
      validate: (angles) => angles.length + set.retake_angles.length > 0 || 'Choose at least one angle.',
    },
  });
  return (
    <WriteDialog
      title="Ask for a retake"
      message="The patient sees the angles and your reason. The set is marked reviewed."
      form={form}
      writeFor={(body) => ({ kind: 'home_set.review', id: set.id, body })}
      onClose={onClose}
    >
      <AnglePicker
        label="Angles"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormField
        multiline
        control={form.control}
        name="retake_reason"
        label="Reason"
        maxLength={LIMITS.message}
      />
    </WriteDialog>
  );
}

/** What a patient sent from home, and a clinician's answer to it. A clinic encounter has no card. */
export function HomeSetCard({
  patientId,
  encounterId: id,
}: {
  patientId: string;
  encounterId: string;
}): ReactElement | null {
  const { chart } = useChart(patientId);
  const mayReview = useCan('assess');
  const write = useQuickWrite();
  const [asking, setAsking] = useState(false);
  const set = chart && receiptsOf(chart).find((receipt) => receipt.id === id);
  if (!chart || !set) return null;

  const last = earlierClinicVisits(chart, id).find((visit) => visit.photos.length > 0);
  const shared = set.photos
    .map((photo) => photo.angle_code)
    .filter((angle) => last?.photos.some((photo) => photo.angle_code === angle));
  const angle = shared.includes('vertex') ? 'vertex' : shared[0];
  const asked = set.retake_angles.map((code) => ANGLES[code].label).join(', ');
  return (
    <Card overline="Sent from home" aside={<Badge {...STATES[set.status]} />}>
      {set.patient_note !== '' && <Text>Patient's note: {set.patient_note}</Text>}
      <Text variant="caption">
        Received {formatInstant(set.created_at)}
        {set.reviewed_at && ` · reviewed ${formatInstant(set.reviewed_at)}`}
      </Text>
      {asked !== '' && <Notice title={`Retake requested: ${asked}`} message={set.retake_reason} />}
      <Inline gap="sm" wrap>
        {mayReview && set.status === 'received' && (
          <Button
            compact
            style={FILL}
            icon="checkmark-done"
            label="Mark reviewed"
            onPress={() => write({ kind: 'home_set.review', id, body: {} })}
          />
        )}
        {last && angle && (
          <Button
            compact
            style={FILL}
            variant="secondary"
            icon="git-compare-outline"
            label="Compare with last visit"
            onPress={() => router.push(routes.compare(patientId, { angle, encounters: `${last.id},${id}` }))}
          />
        )}
        {mayReview && (
          <Button
            compact
            style={FILL}
            variant="secondary"
            icon="camera-outline"
            label={asked ? 'Change the request' : 'Ask for a retake'}
            onPress={() => setAsking(true)}
          />
        )}
      </Inline>
      {asking && <RetakeDialog set={set} onClose={() => setAsking(false)} />}
    </Card>
  );
}

import { ANGLE_CODES, ANGLES, plannedAngles, type AngleCode, type Patient } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Choice, Row, RowGroup } from '@/components/ui';
import { intervalInWords } from '@/components/visit/words';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { useCan, useChart } from '@/state';
import { AnglePicker } from './AnglePicker';

const NONE = 0;
const INTERVALS = [NONE, 14, 28, 56, 91, 182];

function PlanDialog({ patient, onClose }: { patient: Patient; onClose: () => void }): ReactElement {
  const current = patient.home_interval_days ?? NONE;
  const form = useForm<{ days: number; angles: AngleCode[] }>({
    defaultValues: { days: current, angles: plannedAngles(patient) },
  });
  const days = useController({ control: form.control, name: 'days' }).field;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'angles',
    rules: { validate: (angles) => angles.length > 0 || 'Choose at least one angle.' },
  });
  return (
    <WriteDialog
      title="Home photos"
      message="This sets the patient's due date and reminder. They can also send a set at any time."
      form={form}
      writeFor={(plan) => ({
        kind: 'patient.plan_home_photos',
        id: patient.id,
        body: { home_interval_days: plan.days === NONE ? null : plan.days, home_angles: plan.angles },
      })}
      onClose={onClose}
    >
      <Choice
        label="How often"
        variant="chips"
        options={[...new Set([...INTERVALS, current])].map((value) => ({
          value,
          label: value === NONE ? 'No schedule' : intervalInWords(value).replace('every', 'Every'),
        }))}
        value={days.value}
        onChange={days.onChange}
      />
      <AnglePicker
        label="Angles"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </WriteDialog>
  );
}

/** How often the patient is asked for home photos, and of which angles. */
export function HomePlanCard({ patientId }: { patientId: string }): ReactElement | null {
  const patient = useChart(patientId).chart?.patient;
  const mayPlan = useCan('assess');
  const [open, setOpen] = useState(false);
  if (!patient) return null;
  const angles = plannedAngles(patient);
  const days = patient.home_interval_days;
  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={days ? `Home photos ${intervalInWords(days)}` : 'Home photos: no schedule'}
          subtitle={
            angles.length === ANGLE_CODES.length
              ? 'All six angles'
              : angles.map((angle) => ANGLES[angle].label).join(', ')
          }
          onPress={mayPlan ? () => setOpen(true) : undefined}
        />
      </RowGroup>
      {open && <PlanDialog patient={patient} onClose={() => setOpen(false)} />}
    </>
  );
}

import {
  ANGLE_CODES,
  currentVersions,
  everydayName,
  EXTRA_LABELS,
  isUsable,
  plannedAngles,
  planOf,
  reportedItems,
  viewsNamed,
  type AngleCode,
  type Chart,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { Chip, Choice, FieldFrame, FormField, Inline } from '@/components/ui';
import { intervalInWords } from '@/components/visit/words';
import { useUnusedInstruments, useInstruments } from '@/state';
import { ViewPicker } from './ViewPicker';

const NONE = 0;
const INTERVALS = [NONE, 14, 28, 56, 91, 182];

interface Plan {
  days: number;
  home_angles: AngleCode[];
  labels: string[];
  other: string;
  instrument_codes: string[];
}

export function PlanDialog({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactElement {
  const { patient } = chart;
  const { labels: plannedLabels, instrument_codes } = planOf(chart);
  const current = patient.home_interval_days ?? NONE;
  const unused = useUnusedInstruments();
  const askable = currentVersions(useInstruments().instruments).filter(
    (instrument) =>
      reportedItems(instrument).length > 0 &&
      (instrument_codes.includes(instrument.code) || !unused.includes(instrument.code)),
  );
  const form = useForm<Plan>({
    defaultValues: {
      days: current,
      home_angles: plannedAngles(patient),
      labels: plannedLabels,
      other: '',
      instrument_codes,
    },
  });
  const { control } = form;
  const days = useController({ control, name: 'days' }).field;
  const angles = useController({
    control,
    name: 'home_angles',
    rules: { validate: (chosen) => chosen.length > 0 || 'Choose at least one angle.' },
  });
  const labels = useController({ control, name: 'labels' });
  const codes = useController({ control, name: 'instrument_codes' });
  return (
    <WriteDialog
      title="Home plan"
      message="This sets the patient's due date and reminders. They can also send a set at any time."
      form={form}
      writeFor={({ days, other, labels, ...plan }) => ({
        kind: 'patient.plan_home_photos',
        id: patient.id,
        body: {
          ...plan,
          home_interval_days: days === NONE ? null : days,
          labels: other.trim() ? [...labels, other] : labels,
        },
      })}
      onClose={onClose}
    >
      <Choice
        label="How often"
        variant="chips"
        options={[...new Set([...INTERVALS, current])].map((value) => ({
          value,
          label: value === NONE ? 'No schedule' : intervalInWords(value),
        }))}
        value={days.value}
        onChange={days.onChange}
      />
      <ViewPicker
        label="Angles"
        options={viewsNamed(ANGLE_CODES, [])}
        value={viewsNamed(angles.field.value, [])}
        onChange={(views) => angles.field.onChange(views.flatMap((view) => view.angle_code ?? []))}
        error={angles.fieldState.error?.message}
      />
      <ViewPicker
        label="Extra photos"
        options={viewsNamed([], [...EXTRA_LABELS, ...plannedLabels])}
        value={viewsNamed([], labels.field.value)}
        onChange={(views) => labels.field.onChange(views.flatMap((view) => view.label ?? []))}
        error={labels.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="other"
        label="Another extra photo (optional)"
        hint="The patient sees this label, untranslated."
      />
      {askable.length > 0 && (
        <FieldFrame label="Check-in questions" error={codes.fieldState.error?.message}>
          <Inline role="group" aria-label="Check-in questions" gap={6} wrap>
            {askable.map((instrument) => {
              const { code, name } = instrument;
              const { value, onChange } = codes.field;
              return (
                <Chip
                  key={code}
                  label={`${name} symptoms`}
                  detail={
                    isUsable(instrument)
                      ? reportedItems(instrument).map(everydayName).join(' · ')
                      : 'Needs approval first'
                  }
                  disabled={!isUsable(instrument)}
                  selected={value.includes(code)}
                  onPress={() =>
                    onChange(value.includes(code) ? value.filter((each) => each !== code) : [...value, code])
                  }
                />
              );
            })}
          </Inline>
        </FieldFrame>
      )}
    </WriteDialog>
  );
}

import {
  calendarDateOf,
  formatDate,
  formatResult,
  markOf,
  type Baseline,
  type Chart,
  type Definition,
  type Trend,
  type TrendPoint,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, FormDateField, FormField, Inline, Stack, Text } from '@/components/ui';
import { newId, useCan } from '@/state';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';

const REASONS: Record<Baseline['kind'], string> = {
  earliest: 'The earliest signed clinic score.',
  chosen: 'Chosen by a clinician.',
  outside: 'An outside score',
  first_shared: '',
};

interface OutsideScoreProps {
  patientId: string;
  definition: Definition;
  onClose: () => void;
}

function OutsideScoreDialog({ patientId, definition, onClose }: OutsideScoreProps): ReactElement {
  const { code, name, range_min, range_max } = definition;
  const form = useForm({ defaultValues: { outside_date: '', outside_result: '', outside_source: '' } });
  return (
    <WriteDialog
      title={`Outside ${name} score`}
      message="A score from before or elsewhere becomes the baseline, and is marked as outside wherever it shows."
      form={form}
      writeFor={(values) => ({
        kind: 'baseline.choose',
        id: newId(),
        body: { ...values, patient_id: patientId, instrument_code: code },
      })}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="outside_date"
        label="Date"
        max={calendarDateOf(new Date())}
      />
      <FormField
        control={form.control}
        name="outside_result"
        label="Total"
        hint={`From ${range_min} to ${range_max}`}
        inputMode="decimal"
      />
      <FormField
        control={form.control}
        name="outside_source"
        label="Source"
        hint="Such as a referral letter"
      />
    </WriteDialog>
  );
}

interface BaselineCardProps {
  chart: Chart;
  definition: Definition;
  trend: Trend | undefined;
  selected: TrendPoint | undefined;
}

/** Which score change is measured from, and a clinician's ways to choose another. */
export function BaselineCard({ chart, definition, trend, selected }: BaselineCardProps): ReactElement {
  const mayAssess = useCan('assess');
  const write = useQuickWrite();
  const [recording, setRecording] = useState(false);
  const baseline = trend?.baseline;
  const { code, has_total } = definition;
  const patientId = chart.patient.id;
  const choice = chart.baselines.find((row) => row.instrument_code === code);
  const eligible =
    selected &&
    markOf(selected.visit) === 'signed' &&
    selected.score.id !== baseline?.score_id &&
    (selected.score.result !== null || !has_total);
  const lost =
    baseline?.kind === 'outside'
      ? {
          title: 'Replace the outside score?',
          message: 'Its date, total and source will be removed.',
          confirmLabel: 'Replace it',
        }
      : undefined;

  return (
    <Card overline="Baseline">
      {baseline ? (
        <Stack gap={2}>
          <Text variant="strong" tabular>
            {baseline.result !== null && `${formatResult(definition, baseline.result)} on `}
            {formatDate(baseline.date)}
          </Text>
          <Text variant="caption">
            {REASONS[baseline.kind]}
            {baseline.outside_source && `: ${baseline.outside_source}`}
          </Text>
        </Stack>
      ) : (
        <Text variant="caption">None yet. The earliest signed clinic score will be used.</Text>
      )}
      {mayAssess && (eligible || has_total || choice) && (
        <Inline wrap gap="sm">
          {eligible && (
            <Button
              compact
              variant="secondary"
              label={`Use ${formatDate(selected.visit.date)}`}
              aria-label={`Use ${formatDate(selected.visit.date)} as the baseline`}
              onPress={() =>
                write(
                  {
                    kind: 'baseline.choose',
                    id: newId(),
                    body: { patient_id: patientId, instrument_code: code, score_id: selected.score.id },
                  },
                  lost,
                )
              }
            />
          )}
          {has_total && (
            <Button
              compact
              variant="secondary"
              label="Record outside score"
              onPress={() => setRecording(true)}
            />
          )}
          {choice && (
            <Button
              compact
              variant="quiet"
              label="Use the earliest"
              onPress={() => write({ kind: 'baseline.reset', id: choice.id, body: {} }, lost)}
            />
          )}
        </Inline>
      )}
      {recording && <OutsideScoreDialog {...{ patientId, definition }} onClose={() => setRecording(false)} />}
    </Card>
  );
}

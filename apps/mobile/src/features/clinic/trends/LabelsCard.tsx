import { formatDate, type TrendLabel } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Badge,
  Button,
  Card,
  FormDateField,
  FormField,
  IconButton,
  Inline,
  Stack,
  Text,
} from '@/components/ui';
import { newId, today, useCan } from '@/state';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';

const PURPOSE =
  "A label marks a date on this patient's trends, such as a biopsy or a birth. Patients do not see it.";

function LabelDialog({ patientId, onClose }: { patientId: string; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { date: today(), text: '' } });
  return (
    <WriteDialog
      title="New label"
      message={PURPOSE}
      form={form}
      writeFor={(values) => ({
        kind: 'trend_label.create',
        id: newId(),
        body: { ...values, patient_id: patientId },
      })}
      onClose={onClose}
    >
      <FormField control={form.control} name="text" label="Label" />
      <FormDateField control={form.control} name="date" label="Date" max={today()} />
    </WriteDialog>
  );
}

/** The dated labels, numbered as the chart flags them. */
export function LabelsCard({
  patientId,
  labels,
}: {
  patientId: string;
  labels: readonly TrendLabel[];
}): ReactElement | null {
  const mayAssess = useCan('assess');
  const write = useQuickWrite();
  const [adding, setAdding] = useState(false);
  if (labels.length === 0 && !mayAssess) return null;
  return (
    <Card overline="Labels" aside="Not shown to patients">
      {labels.length === 0 && <Text variant="caption">Mark a date, such as a biopsy or a birth.</Text>}
      {labels.map(({ id, date, text }, index) => (
        <Inline key={id}>
          <Badge label={`${index + 1}`} />
          <Stack gap={0} grow>
            <Text variant="strong">{text}</Text>
            <Text variant="caption">{formatDate(date)}</Text>
          </Stack>
          {mayAssess && (
            <IconButton
              variant="plain"
              color="secondary"
              icon="trash-outline"
              label={`Remove label: ${text}`}
              onPress={() =>
                write(
                  { kind: 'trend_label.delete', id, body: {} },
                  { title: 'Remove this label?', message: text, confirmLabel: 'Remove label', danger: true },
                )
              }
            />
          )}
        </Inline>
      ))}
      {mayAssess && (
        <Inline>
          <Button
            compact
            variant="secondary"
            icon="flag-outline"
            label="Add label"
            onPress={() => setAdding(true)}
          />
        </Inline>
      )}
      {adding && <LabelDialog patientId={patientId} onClose={() => setAdding(false)} />}
    </Card>
  );
}

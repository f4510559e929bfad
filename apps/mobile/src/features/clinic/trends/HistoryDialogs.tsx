import { formatDate, type Condition, type Treatment, type Write } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { Button, FormDateField, FormField, Chip, Inline, SelectField, Stack } from '@/components/ui';
import { newId, today } from '@/state';

interface HistoryDialogProps<Row> {
  patientId: string;
  /** Undefined adds one. */
  row: Row | undefined;
  onClose: () => void;
}

const USUAL_CONDITIONS = [
  'Alopecia areata',
  'Frontal fibrosing alopecia',
  'Lichen planopilaris',
  'Androgenetic alopecia',
  'Central centrifugal cicatricial alopecia',
  'Telogen effluvium',
];
const MONTHS = Array.from({ length: 12 }, (_, index) => {
  const value = `${index + 1}`.padStart(2, '0');
  return { value, label: formatDate(`2000-${value}-01`, 'MMMM') };
});

function RemoveButton({
  what,
  name,
  write,
  onDone,
}: {
  what: string;
  name: string;
  write: Write;
  onDone: () => void;
}): ReactElement {
  const send = useQuickWrite();
  const question = { title: `Remove this ${what}?`, message: name, confirmLabel: 'Remove', danger: true };
  return (
    <Button compact variant="danger" label={`Remove ${what}`} onPress={() => send(write, question, onDone)} />
  );
}

export function ConditionDialog({ patientId, row, onClose }: HistoryDialogProps<Condition>): ReactElement {
  const [year = '', month = ''] = row?.onset?.split('-') ?? [];
  const form = useForm({ defaultValues: { name: row?.name ?? '', onset: year, month } });
  function writeFor({ name, ...began }: { name: string; onset: string; month: string }): Write {
    const onset = [began.onset.trim(), ...(began.month ? [began.month] : [])].join('-') || null;
    if (row) return { kind: 'condition.update', id: row.id, body: { name, onset } };
    return { kind: 'condition.create', id: newId(), body: { patient_id: patientId, name, onset } };
  }
  return (
    <WriteDialog
      title={row ? 'Edit condition' : 'New condition'}
      message="It heads this patient's reports. Patients do not see it in the companion."
      {...{ form, writeFor, onClose }}
    >
      <FormField control={form.control} name="name" label="Condition" />
      <Controller
        control={form.control}
        name="name"
        render={({ field }) => (
          <Inline wrap gap={6}>
            {USUAL_CONDITIONS.filter(
              (name) => name !== field.value && name.toLowerCase().includes(field.value.toLowerCase()),
            ).map((name) => (
              <Chip
                key={name}
                role="button"
                aria-checked={undefined}
                label={name}
                selected={false}
                onPress={() => field.onChange(name)}
              />
            ))}
          </Inline>
        )}
      />
      <Inline align="flex-start" wrap>
        <Stack grow style={{ minWidth: 130 }}>
          <FormField
            control={form.control}
            name="onset"
            label="Year of onset"
            hint="Of this episode"
            inputMode="numeric"
            maxLength={4}
          />
        </Stack>
        <Stack grow style={{ minWidth: 130 }}>
          <Controller
            control={form.control}
            name="month"
            render={({ field }) => (
              <SelectField
                label="Month"
                options={[{ value: '', label: 'Not known' }, ...MONTHS]}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Stack>
      </Inline>
      {row && (
        <RemoveButton
          what="condition"
          name={row.name}
          write={{ kind: 'condition.delete', id: row.id, body: {} }}
          onDone={onClose}
        />
      )}
    </WriteDialog>
  );
}

export function TreatmentDialog({ patientId, row, onClose }: HistoryDialogProps<Treatment>): ReactElement {
  const defaultValues = {
    name: row?.name ?? '',
    dose: row?.dose ?? '',
    start_date: row?.start_date ?? today(),
    end_date: row?.end_date ?? '',
  };
  const form = useForm({ defaultValues });
  function writeFor(values: typeof defaultValues): Write {
    const fields = { ...values, end_date: values.end_date || null };
    if (!row) return { kind: 'treatment.create', id: newId(), body: { ...fields, patient_id: patientId } };
    // Only what was changed, so that a colleague's change to another field stays.
    const changed = Object.entries(fields).filter(([field]) => field in dirtyFields);
    return { kind: 'treatment.update', id: row.id, body: Object.fromEntries(changed) };
  }
  const { dirtyFields } = form.formState;
  return (
    <WriteDialog
      title={row ? 'Edit treatment' : 'New treatment'}
      message="It shows as a band under this patient's trends, and in reports. Patients do not see it."
      {...{ form, writeFor, onClose }}
    >
      <FormField control={form.control} name="name" label="Treatment" />
      <FormField
        control={form.control}
        name="dose"
        label="Dose"
        hint="For a new dose, end this one and add another"
      />
      <FormDateField control={form.control} name="start_date" label="Start" max={today()} />
      <FormDateField
        control={form.control}
        name="end_date"
        label="End"
        hint="Leave it empty while it goes on"
      />
      {form.watch('end_date') !== '' && (
        <Button
          compact
          variant="quiet"
          label="No end yet"
          onPress={() => form.setValue('end_date', '', { shouldDirty: true })}
        />
      )}
      {row && (
        <RemoveButton
          what="treatment"
          name={row.name}
          write={{ kind: 'treatment.delete', id: row.id, body: {} }}
          onDone={onClose}
        />
      )}
    </WriteDialog>
  );
}

import {
  calendarDateOf,
  chartNumberKey,
  emailSchema,
  patientInput,
  Refusal,
  type Patient,
} from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormDateField,
  FormField,
  goBack,
  messageOf,
  Notice,
  Screen,
  SelectField,
  useLeaveGuard,
} from '@/components/ui';
import { routes } from '@/constants';
import { useInviteCompanion } from '@/features/clinic/companion-links/waitingInvitations';
import { newId, useCan, useRoster, useWrite } from '@/state';
import { ChartGate } from '@/features/clinic/gates/ChartGate';

const formSchema = patientInput.extend({
  email: z
    .string()
    .trim()
    .transform((typed) => typed || undefined)
    .pipe(emailSchema.optional()),
});

const SEXES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: 'unknown', label: 'Unknown' },
] as const;

function PatientForm({ patient }: { patient?: Patient }): ReactElement {
  const [id] = useState(() => patient?.id ?? newId());
  const { submit } = useWrite();
  const { patients } = useRoster();
  const invite = useInviteCompanion();
  const mayInvite = useCan('view_record') && !patient;
  const { display_name = '', chart_no = '', birth_date = '', sex } = patient ?? {};
  const { control, handleSubmit, setError, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name, chart_no, birth_date, sex, email: '' },
  });
  const { dirtyFields, isDirty, isSubmitting, errors } = formState;
  const release = useLeaveGuard(isDirty);

  const save = handleSubmit(async ({ email, ...body }) => {
    const key = chartNumberKey(body.chart_no);
    const holder = patients.find((other) => other.id !== id && chartNumberKey(other.chart_no) === key);
    if (holder)
      return setError('chart_no', { message: `Chart number is already used by ${holder.display_name}.` });
    try {
      // Only what was changed is sent, so that a colleague's edit of another field stands.
      const changed = Object.fromEntries(Object.entries(body).filter(([field]) => field in dirtyFields));
      await submit(
        patient ? { kind: 'patient.update', id, body: changed } : { kind: 'patient.create', id, body },
      );
      if (email) await invite(id, email);
      release();
      if (patient) goBack(routes.patient(id));
      else router.replace(routes.patient(id));
    } catch (error) {
      const field = error instanceof Refusal ? error.errors[0]?.field : undefined;
      setError(field === 'birth_date' ? field : 'root', { message: messageOf(error) });
    }
  });

  return (
    <Screen
      title={patient ? 'Edit patient' : 'New patient'}
      back={routes.patients()}
      width="form"
      footer={<Button label="Save patient" busy={isSubmitting} onPress={() => void save()} />}
    >
      <FormField
        control={control}
        name="display_name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormDateField
        control={control}
        name="birth_date"
        label="Date of birth"
        max={calendarDateOf(new Date())}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <SelectField
            label="Sex"
            options={SEXES}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        control={control}
        name="chart_no"
        label="Chart number"
        autoCapitalize="characters"
        onSubmitEditing={() => void save()}
        autoCorrect={false}
        autoComplete="off"
      />
      {mayInvite && (
        <FormField
          control={control}
          name="email"
          label="Companion invite e-mail"
          hint="Optional. The patient gets an invitation to follow their record."
          inputMode="email"
          onSubmitEditing={() => void save()}
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      {errors.root && <Notice tone="error" message={errors.root.message} />}
    </Screen>
  );
}

export function PatientFormScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  if (!patientId) return <PatientForm />;
  return <ChartGate patientId={patientId}>{(chart) => <PatientForm patient={chart.patient} />}</ChartGate>;
}

import {
  emailSchema,
  isolated,
  namesakeOf,
  patientInput,
  relationSchema,
  sameChartNumber,
  usualRelation,
  type Patient,
} from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { showRefusal } from '@/components/forms/showRefusal';
import { RelationChoice } from '@/components/invitations/RelationChoice';
import { patientLine } from '@/components/patient/patientLine';
import {
  Button,
  Dialog,
  FormDateField,
  FormField,
  goBack,
  Notice,
  Screen,
  SelectField,
  useLeaveGuard,
} from '@/components/ui';
import { routes } from '@/constants';
import { useInviteCompanion } from '@/features/clinic/companion-links/waitingInvitations';
import { newId, today, useCan, useRoster, useWrite } from '@/state';
import { ChartGate } from '@/features/clinic/gates/ChartGate';

const formSchema = patientInput.extend({
  email: z
    .string()
    .trim()
    .transform((typed) => typed || undefined)
    .pipe(emailSchema.optional()),
  /** Unset until staff choose, so that it follows the date of birth. */
  relation: relationSchema.optional(),
});

type Entered = z.output<typeof formSchema>;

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
  const form = useForm<z.input<typeof formSchema>, unknown, Entered>({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name, chart_no, birth_date, sex, email: '' },
  });
  const { control, handleSubmit, setError } = form;
  const { dirtyFields, isDirty, isSubmitting, errors } = form.formState;
  const [born, typedEmail] = useWatch({ control, name: ['birth_date', 'email'] });
  const [namesake, setNamesake] = useState<Patient>();
  const release = useLeaveGuard(isDirty);

  function leaveFor(patientId: string): void {
    release();
    if (patientId === patient?.id) goBack(routes.patient(patientId));
    else router.replace(routes.patient(patientId));
  }

  async function store({ email, relation, ...body }: Entered): Promise<void> {
    setNamesake(undefined);
    try {
      // Only what was changed is sent, so that a colleague's edit of another field stands.
      const changed = Object.fromEntries(Object.entries(body).filter(([field]) => field in dirtyFields));
      await submit(
        patient ? { kind: 'patient.update', id, body: changed } : { kind: 'patient.create', id, body },
      );
      if (email) await invite(id, email, relation ?? usualRelation(body.birth_date, today()));
      leaveFor(id);
    } catch (error) {
      showRefusal(form, error);
    }
  }

  const save = handleSubmit(async (entered) => {
    const others = patients.filter((other) => other.id !== id);
    const holder = sameChartNumber(others, entered);
    if (holder)
      return setError('chart_no', {
        message: `Chart number is already used by ${isolated(holder.display_name)}.`,
      });
    const same = (dirtyFields.display_name || dirtyFields.birth_date) && namesakeOf(others, entered);
    return same ? setNamesake(same) : store(entered);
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
      <FormDateField control={control} name="birth_date" label="Date of birth" max={today()} />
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
          hint="Optional. An invitation to follow the record goes to this address."
          inputMode="email"
          onSubmitEditing={() => void save()}
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      {typedEmail.trim() !== '' && (
        <Controller
          control={control}
          name="relation"
          render={({ field }) => (
            <RelationChoice
              value={field.value ?? usualRelation(born || '1900-01-01', today())}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {namesake && (
        <Dialog
          title="Is this the same patient?"
          message={`A record with this name and date of birth is already here: ${patientLine(namesake)}.`}
          onClose={() => setNamesake(undefined)}
          actions={
            <>
              <Button label="Open that record" onPress={() => leaveFor(namesake.id)} />
              <Button
                variant="secondary"
                label="No, save as another patient"
                onPress={() => void handleSubmit(store)()}
              />
            </>
          }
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

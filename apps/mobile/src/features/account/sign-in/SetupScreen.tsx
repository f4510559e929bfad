import { localSettings, newPracticeInput } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Divider, FormField } from '@/components/ui';
import { AuthFrame } from './AuthFrame';
import { emailField, newPasswordField, ownNameField } from '@/components/forms/accountFields';
import { LinkGate } from './LinkGate';
import { BrokenLink } from './BrokenLink';
import { Entering, useEnter } from './Entering';
import { useSignInOptions } from './useSignInOptions';
import { useServerForm } from '@/components/forms/useServerForm';

const BLANK = {
  practice_name: '',
  phone: '',
  seat_count: '1',
  billing_contact: '',
  name: '',
  email: '',
  password: '',
};

function SetupForm({ token }: { token: string }): ReactElement {
  const enter = useEnter();
  const { control, submit, busy, failure } = useServerForm(newPracticeInput, BLANK, (practice) =>
    enter('/auth/setup', { token, ...localSettings(), ...practice }),
  );
  if (useSignInOptions().data?.needs_setup === false && !busy) {
    return <BrokenLink message="This server is already set up. Sign in instead." />;
  }
  return (
    <AuthFrame
      title="Set up your practice"
      message="You become its admin and clinical lead, and can then invite your team."
    >
      <FormField control={control} name="practice_name" label="Practice name" icon="business-outline" />
      <FormField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional. Patients see it."
        icon="call-outline"
        inputMode="tel"
      />
      <FormField
        control={control}
        name="seat_count"
        label="Seats"
        hint="One for each clinician."
        icon="people-outline"
        inputMode="numeric"
      />
      <FormField control={control} name="billing_contact" label="Billing contact" icon="receipt-outline" />
      <Divider />
      <FormField control={control} name="name" {...ownNameField()} />
      <FormField control={control} name="email" {...emailField()} />
      <FormField
        control={control}
        name="password"
        {...newPasswordField()}
        label="Password"
        onSubmitEditing={submit}
      />
      {failure}
      <Button label="Create practice" busy={busy} onPress={submit} />
    </AuthFrame>
  );
}

export function SetupScreen(): ReactElement {
  return (
    <LinkGate>
      {(token) => (
        <Entering spent>
          <SetupForm token={token} />
        </Entering>
      )}
    </LinkGate>
  );
}

import { checkPasswordInput, i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { passwordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { Button, FormField, Stack } from '@/components/ui';
import { useSession } from '@/state';
import { checkPassword } from '@/state/password';

export interface ProveIdentityProps {
  /** The button's label. */
  label: string;
  onProved: () => void;
}

/** Asks for the account's password. */
export function PasswordForm({ label, onProved }: ProveIdentityProps): ReactElement {
  const email = useSession().session?.user.email;
  const { control, submit, busy, failure } = useServerForm(
    checkPasswordInput,
    { password: '' },
    ({ password }) => checkPassword(password).then(onProved),
  );
  return (
    <Stack>
      <FormField
        control={control}
        name="password"
        {...passwordField()}
        hint={i18n.t('For {email}', { email })}
        autoFocus
        onSubmitEditing={submit}
      />
      {failure}
      <Button label={label} busy={busy} onPress={submit} />
    </Stack>
  );
}

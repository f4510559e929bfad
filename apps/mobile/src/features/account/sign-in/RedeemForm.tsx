import { i18n, codeSchema, newPasswordSchema } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, FormField, Toggle } from '@/components/ui';
import { codeField, newPasswordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';

const unused = z.string().transform(() => undefined);

interface RedeemFormProps {
  /** Whether to ask for the mailed code. A link needs none. */
  withCode?: boolean;
  onRedeem: (typed: { code?: string; new_password?: string }) => Promise<void>;
}

/** The press that spends a magic link or its code, and can set a new password. */
export function RedeemForm({ withCode = false, onRedeem }: RedeemFormProps): ReactElement {
  const [resetting, setResetting] = useState(false);
  const schema = z.object({
    code: withCode ? codeSchema : unused,
    new_password: resetting ? newPasswordSchema : unused,
  });
  const { control, submit, busy, failure } = useServerForm(schema, { code: '', new_password: '' }, onRedeem);
  return (
    <>
      {withCode && <FormField control={control} name="code" {...codeField()} onSubmitEditing={submit} />}
      <Toggle flush label={i18n.t('Choose a new password')} value={resetting} onChange={setResetting} />
      {resetting && (
        <FormField control={control} name="new_password" {...newPasswordField()} onSubmitEditing={submit} />
      )}
      {failure}
      <Button label={i18n.t('Sign in')} busy={busy} onPress={submit} />
    </>
  );
}

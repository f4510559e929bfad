import { changeEmailInput, codeInput, i18n } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { codeField, emailField, passwordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { Button, Dialog, FormField, useToast } from '@/components/ui';
import { useApi, useSession } from '@/state';

export function ChangeEmail({ onClose }: { onClose: () => void }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const { refreshAccount } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  const address = useServerForm(changeEmailInput, { email: '', password: '' }, async (body) => {
    await api.post('/auth/email', body);
    setSentTo(body.email);
  });
  const code = useServerForm(codeInput, { code: '' }, async (body) => {
    await api.post('/auth/email/confirm', body);
    await refreshAccount();
    onClose();
    toast(i18n.t('E-mail changed'));
  });

  if (sentTo) {
    return (
      <Dialog
        key="code"
        title={i18n.t('Confirm the new address')}
        message={i18n.t('Type the code that was sent to {email}.', { email: sentTo })}
        onClose={onClose}
        actions={
          <>
            <Button label={i18n.t('Confirm')} busy={code.busy} onPress={code.submit} />
            <Button variant="quiet" label={i18n.t('Send another')} onPress={() => setSentTo(undefined)} />
          </>
        }
      >
        <FormField control={code.control} name="code" {...codeField()} onSubmitEditing={code.submit} />
        {code.failure}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={i18n.t('Change e-mail')}
      message={i18n.t('A code goes to the new address. Once you have typed it, the old address is told.')}
      onClose={onClose}
      actions={<Button label={i18n.t('Send the code')} busy={address.busy} onPress={address.submit} />}
    >
      <FormField
        control={address.control}
        name="email"
        {...emailField()}
        label={i18n.t('New e-mail')}
        autoComplete="email"
      />
      <FormField
        control={address.control}
        name="password"
        {...passwordField()}
        onSubmitEditing={address.submit}
      />
      {address.failure}
    </Dialog>
  );
}

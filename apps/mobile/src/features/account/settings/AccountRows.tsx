import { i18n, changePasswordInput } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { newPasswordField, passwordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { Button, Dialog, FormField, Row, RowGroup, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useSession } from '@/state';
import { changePassword } from '@/state/password';
import { ChangeEmail } from '../sign-in/ChangeEmail';
import { askToConfirm } from '../sign-in/firstStop';
import { useSignInOptions } from '../sign-in/useSignInOptions';
import { SecondFactorDialog } from './SecondFactorDialog';

function ChangePassword({ onClose }: { onClose: () => void }): ReactElement {
  const toast = useToast();
  const { control, submit, busy, failure } = useServerForm(
    changePasswordInput,
    { password: '', new_password: '' },
    async (body) => {
      await changePassword(body);
      onClose();
      toast(i18n.t('Password changed'));
    },
  );
  return (
    <Dialog
      title={i18n.t('Change password')}
      message={i18n.t('Your other devices will be signed out.')}
      onClose={onClose}
      actions={<Button label={i18n.t('Save password')} busy={busy} onPress={submit} />}
    >
      <FormField control={control} name="password" {...passwordField()} label={i18n.t('Current password')} />
      <FormField control={control} name="new_password" {...newPasswordField()} onSubmitEditing={submit} />
      {failure}
    </Dialog>
  );
}

function confirmEmail(): void {
  askToConfirm();
  router.push(routes.confirmEmail());
}

export function AccountRows(): ReactElement {
  const { session, workspace } = useSession();
  const mail = useSignInOptions().data?.mail;
  const [open, setOpen] = useState<'password' | 'email' | 'factor'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <RowGroup>
        {mail && session?.user.email_verified === false && (
          <Row
            icon="mail-unread-outline"
            title={i18n.t('Confirm your e-mail')}
            subtitle={i18n.t('Until then you get no mail, and no magic link if you forget your password.')}
            onPress={confirmEmail}
          />
        )}
        {mail && <Row icon="mail-outline" title={i18n.t('Change e-mail')} onPress={() => setOpen('email')} />}
        <Row icon="key-outline" title={i18n.t('Change password')} onPress={() => setOpen('password')} />
        {(workspace?.kind === 'clinic' || session?.user.second_factor) && (
          <Row
            icon="shield-checkmark-outline"
            title={i18n.t('Second factor')}
            subtitle={
              session?.user.second_factor
                ? i18n.t('On: signing in asks for a code from your app')
                : 'Off: add an authenticator app'
            }
            onPress={() => setOpen('factor')}
          />
        )}
      </RowGroup>
      {open === 'password' && <ChangePassword onClose={close} />}
      {open === 'email' && <ChangeEmail onClose={close} />}
      {open === 'factor' && <SecondFactorDialog onClose={close} />}
    </>
  );
}

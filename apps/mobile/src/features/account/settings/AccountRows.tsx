import { changePasswordInput, codeSchema } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Dialog, FormField, messageOf, Notice, Row, RowGroup, useToast } from '@/components/ui';
import { useApi, useSession } from '@/state';
import { CODE, NEW_PASSWORD, PASSWORD } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { useSignInOptions } from '../sign-in/useSignInOptions';

function ChangePassword({ onClose }: { onClose: () => void }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const { control, submit, busy, failure } = useServerForm(
    changePasswordInput,
    { password: '', new_password: '' },
    async (body) => {
      await api.post('/auth/password', body);
      onClose();
      toast('Password changed');
    },
  );
  return (
    <Dialog
      title="Change password"
      message="Your other devices will be signed out."
      onClose={onClose}
      actions={<Button label="Save password" busy={busy} onPress={submit} />}
    >
      <FormField control={control} name="password" {...PASSWORD} label="Current password" />
      <FormField control={control} name="new_password" {...NEW_PASSWORD} onSubmitEditing={submit} />
      {failure}
    </Dialog>
  );
}

const codeInput = z.object({ code: codeSchema });

function ConfirmEmail({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const mail = useMutation({ mutationFn: () => api.post('/auth/confirm-email') });
  const { control, submit, busy, failure } = useServerForm(codeInput, { code: '' }, async (body) => {
    await api.post('/auth/confirm-email', body);
    onClose();
    toast('E-mail confirmed');
  });
  return (
    <Dialog
      title="Confirm your e-mail"
      message={
        mail.isSuccess ? `Type the code that was sent to ${email}.` : `A code will be sent to ${email}.`
      }
      onClose={onClose}
      actions={
        <>
          {mail.isSuccess && <Button label="Confirm" busy={busy} onPress={submit} />}
          <Button
            variant={mail.isSuccess ? 'quiet' : 'primary'}
            label={mail.isSuccess ? 'Send another' : 'Send the code'}
            busy={mail.isPending}
            onPress={() => mail.mutate()}
          />
        </>
      }
    >
      {mail.isSuccess && <FormField control={control} name="code" {...CODE} onSubmitEditing={submit} />}
      {mail.error ? <Notice tone="error" message={messageOf(mail.error)} /> : failure}
    </Dialog>
  );
}

export function AccountRows(): ReactElement {
  const user = useSession().session?.user;
  const options = useSignInOptions();
  const [open, setOpen] = useState<'password' | 'email'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <RowGroup>
        {options?.mail && user?.email_verified === false && (
          <Row
            icon="mail-unread-outline"
            title="Confirm your e-mail"
            subtitle="Until then you get no mail, and no magic link if you forget your password."
            onPress={() => setOpen('email')}
          />
        )}
        <Row icon="key-outline" title="Change password" onPress={() => setOpen('password')} />
      </RowGroup>
      {open === 'password' && <ChangePassword onClose={close} />}
      {open === 'email' && user && <ConfirmEmail email={user.email} onClose={close} />}
    </>
  );
}

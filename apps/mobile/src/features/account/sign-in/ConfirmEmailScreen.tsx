import { codeInput, i18n } from '@dermomap/core';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { codeField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { useSingleMutation } from '@/components/forms/useSingleMutation';
import { Button, FormField, messageOf, Notice, Stack, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useApi, useSession } from '@/state';
import { useLanguage } from '@/state/language';
import { AuthFrame } from './AuthFrame';
import { ChangeEmail } from './ChangeEmail';
import { takeOwedCode } from './firstStop';
import { useSignInOptions } from './useSignInOptions';

function ConfirmEmail({ email, onLater }: { email: string; onLater: () => void }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const language = useLanguage();
  const { refreshAccount } = useSession();
  const [changing, setChanging] = useState(false);
  const mail = useSingleMutation(() => api.post('/auth/confirm-email', { language }));
  useEffect(() => {
    if (takeOwedCode()) mail.mutate();
  });
  const { control, submit, busy, failure } = useServerForm(codeInput, { code: '' }, async (body) => {
    await api.post('/auth/confirm-email', body);
    await refreshAccount();
    toast(i18n.t('E-mail confirmed'));
  });
  return (
    <AuthFrame
      title={i18n.t('Confirm your e-mail')}
      message={i18n.t('Type the code that was sent to {email}.', { email })}
      after={<Button compact variant="quiet" label={i18n.t('Later')} onPress={onLater} />}
    >
      {mail.error ? (
        <Notice tone="error" message={messageOf(mail.error)} />
      ) : (
        <Notice
          message={i18n.t('Until then you get no mail, and no magic link if you forget your password.')}
        />
      )}
      <FormField control={control} name="code" {...codeField()} onSubmitEditing={submit} />
      {failure}
      <Stack gap="xs">
        <Button label={i18n.t('Confirm')} busy={busy} onPress={submit} />
        <Button
          compact
          variant="quiet"
          label={i18n.t('Send another')}
          busy={mail.isPending}
          onPress={() =>
            mail.mutate(undefined, { onSuccess: () => toast(i18n.t('A new code is on its way')) })
          }
        />
        <Button
          compact
          variant="quiet"
          label={i18n.t('That is not my address')}
          onPress={() => setChanging(true)}
        />
      </Stack>
      {changing && <ChangeEmail onClose={() => setChanging(false)} />}
    </AuthFrame>
  );
}

export function ConfirmEmailScreen(): ReactElement | null {
  const user = useSession().session?.user;
  const { data: options, isPending } = useSignInOptions();
  const [later, setLater] = useState(false);
  if (!user || user.email_verified || later || options?.mail === false)
    return <Redirect href={routes.start()} />;
  return isPending ? null : <ConfirmEmail email={user.email} onLater={() => setLater(true)} />;
}

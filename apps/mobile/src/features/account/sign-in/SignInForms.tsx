import { i18n, loginInput } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { emailField, passwordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { Button, FormField, Stack } from '@/components/ui';
import { useApi } from '@/state';
import { useLanguage } from '@/state/language';
import { AuthFrame } from './AuthFrame';
import { useEnter } from './Entering';
import { RedeemForm } from './RedeemForm';

interface SignInFormsProps {
  /** The way and the address to start with. */
  byMail?: boolean;
  email?: string;
  title?: string;
  /** Above the password form's fields, until it has an error of its own. */
  notice?: ReactNode;
  /** Beneath the card. */
  after?: ReactNode;
}

type StepProps = SignInFormsProps & { email: string; onSwitch: (email: string) => void };

function WithPassword({ email, title, notice, after, onSwitch }: StepProps): ReactElement {
  const enter = useEnter();
  const { control, submit, busy, failure, getValues, setFocus } = useServerForm(
    loginInput,
    { email, password: '' },
    (body) => enter('/auth/login', body),
  );
  return (
    <AuthFrame
      title={title ?? i18n.t('Welcome back')}
      message={title ? undefined : i18n.t('For clinic teams and their patients.')}
      after={after}
    >
      {failure ?? notice}
      <FormField
        control={control}
        name="email"
        {...emailField()}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...passwordField()}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Stack gap="xs">
        <Button label={i18n.t('Sign in')} busy={busy} onPress={submit} />
        <Button
          compact
          variant="quiet"
          label={i18n.t('Forgot it? Get a magic link')}
          onPress={() => onSwitch(getValues('email'))}
        />
      </Stack>
    </AuthFrame>
  );
}

const addressInput = loginInput.pick({ email: true });

function WithMail({ email, after, onSwitch }: StepProps): ReactElement {
  const api = useApi();
  const enter = useEnter();
  const language = useLanguage();
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, busy, failure, getValues } = useServerForm(
    addressInput,
    { email },
    async (body) => {
      await api.post('/auth/magic-link', { ...body, language });
      setSentTo(body.email);
    },
  );
  const back = (
    <Button
      compact
      variant="quiet"
      label={i18n.t('Use my password')}
      onPress={() => onSwitch(getValues('email'))}
    />
  );

  if (sentTo) {
    const message = i18n.t(
      'If {email} is the confirmed address of an account, a link and a code are on their way. Open the link, or type the code here.',
      { email: sentTo },
    );
    return (
      <AuthFrame title={i18n.t('Check your mail')} message={message} after={back}>
        <RedeemForm withCode onRedeem={(typed) => enter('/auth/magic-link', { email: sentTo, ...typed })} />
        <Button compact variant="quiet" label={i18n.t('Send another')} onPress={() => setSentTo(undefined)} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={i18n.t('Get a magic link')}
      message={i18n.t('It signs you in, and lets you choose a new password.')}
      after={after}
    >
      {failure}
      <FormField
        control={control}
        name="email"
        {...emailField()}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Stack gap="xs">
        <Button label={i18n.t('Send the link')} busy={busy} onPress={submit} />
        {back}
      </Stack>
    </AuthFrame>
  );
}

/** Signing in by password or by mail, with the way from each to the other. */
export function SignInForms({ byMail = false, email = '', ...frame }: SignInFormsProps): ReactElement {
  const [way, setWay] = useState({ byMail, email });
  const Step = way.byMail ? WithMail : WithPassword;
  return (
    <Step {...frame} email={way.email} onSwitch={(typed) => setWay({ byMail: !way.byMail, email: typed })} />
  );
}

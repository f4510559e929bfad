import { emailSchema, loginInput, NO_PRACTICE_MESSAGE } from '@dermomap/core';
import { Redirect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Notice, Stack } from '@/components/ui';
import { routes } from '@/constants';
import { useApi, useSession } from '@/state';
import { AuthFrame } from './AuthFrame';
import { EMAIL, PASSWORD } from '@/components/forms/accountFields';
import { RedeemForm } from './RedeemForm';
import { ServerChoice } from './ServerChoice';
import { useServerForm } from '@/components/forms/useServerForm';
import { useSignInOptions } from './useSignInOptions';

const ENDED = {
  expired: 'Your sign-in has expired. Anything not yet sent is safe, and is sent once you sign in again.',
  needs_second_factor:
    'Your practice now requires a second factor. Sign in again to set it up. Anything not yet sent is safe.',
  deactivated: `Your access has ended. ${NO_PRACTICE_MESSAGE}. Anything not yet sent is kept on this device, and is sent if your access is restored.`,
};
const NEEDS_SETUP = 'This server has no practice yet. Open the set-up link that it printed when it started.';

interface StepProps {
  email: string;
  after: ReactNode;
  onSwitch: (email: string) => void;
}

function WithPassword({ email, after, onSwitch }: StepProps): ReactElement {
  const api = useApi();
  const { ended, startSession } = useSession();
  const options = useSignInOptions();
  const { control, submit, busy, failure, getValues, setFocus } = useServerForm(
    loginInput,
    { email, password: '' },
    async (body) => startSession(await api.post('/auth/login', body)),
  );
  return (
    <AuthFrame title="Welcome back" message="For clinic teams and their patients." after={after}>
      {options?.needs_setup && <Notice message={NEEDS_SETUP} />}
      {failure ?? (ended && <Notice tone="waiting" message={ENDED[ended]} />)}
      <FormField
        control={control}
        name="email"
        {...EMAIL}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...PASSWORD}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Stack gap="xs">
        <Button label="Sign in" busy={busy} onPress={submit} />
        <Button
          compact
          variant="quiet"
          label="Forgot it? Get a magic link"
          onPress={() => onSwitch(getValues('email'))}
        />
      </Stack>
    </AuthFrame>
  );
}

const addressInput = z.object({ email: emailSchema });

function WithMail({ email, after, onSwitch }: StepProps): ReactElement {
  const api = useApi();
  const { startSession } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, busy, failure, getValues } = useServerForm(
    addressInput,
    { email },
    async (body) => {
      await api.post('/auth/magic-link', body);
      setSentTo(body.email);
    },
  );
  const back = (
    <Button compact variant="quiet" label="Use my password" onPress={() => onSwitch(getValues('email'))} />
  );

  if (sentTo) {
    const message = `If ${sentTo} is the confirmed address of an account, a link and a code are on their way. Open the link, or type the code here.`;
    return (
      <AuthFrame title="Check your mail" message={message} after={back}>
        <RedeemForm
          withCode
          onRedeem={async (typed) =>
            startSession(await api.post('/auth/magic-link', { email: sentTo, ...typed }))
          }
        />
        <Button compact variant="quiet" label="Send another" onPress={() => setSentTo(undefined)} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Get a magic link"
      message="It signs you in, and lets you choose a new password."
      after={after}
    >
      {failure}
      <FormField control={control} name="email" {...EMAIL} returnKeyType="send" onSubmitEditing={submit} />
      <Stack gap="xs">
        <Button label="Send the link" busy={busy} onPress={submit} />
        {back}
      </Stack>
    </AuthFrame>
  );
}

export function SignInScreen(): ReactElement {
  const { status } = useSession();
  const [{ byMail, email }, setWay] = useState({ byMail: false, email: '' });
  if (status === 'signed_in') return <Redirect href={routes.start()} />;
  const Step = byMail ? WithMail : WithPassword;
  return (
    <ServerChoice>
      {(serverLine) => (
        <Step
          email={email}
          after={serverLine}
          onSwitch={(typed) => setWay({ byMail: !byMail, email: typed })}
        />
      )}
    </ServerChoice>
  );
}

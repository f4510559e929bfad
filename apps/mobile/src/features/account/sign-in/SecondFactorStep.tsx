import { challengeInput, i18n, type Challenge, type PassedChallenge, type Session } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { codeField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { useSingleMutation } from '@/components/forms/useSingleMutation';
import { Button, FormField, messageOf, Notice, Stack } from '@/components/ui';
import { useApi } from '@/state';
import { AuthenticatorSetup, RecoveryCodeList } from './Authenticator';
import { AuthFrame } from './AuthFrame';

const typedInput = challengeInput.pick({ code: true });

interface SecondFactorStepProps {
  challenge: Challenge;
  onPassed: (session: Session) => Promise<void>;
  onCancel: () => void;
}

export function SecondFactorStep({
  challenge: { challenge, setup },
  onPassed,
  onCancel,
}: SecondFactorStepProps): ReactElement {
  const api = useApi();
  const [recovering, setRecovering] = useState(false);
  const [added, setAdded] = useState<PassedChallenge>();
  const proceed = useSingleMutation(onPassed);
  const { control, submit, busy, failure } = useServerForm(typedInput, { code: '' }, async ({ code }) => {
    const passed = await api.post<PassedChallenge>('/auth/second-factor', { challenge, code });
    if (passed.recovery_codes.length > 0) setAdded(passed);
    else await onPassed(passed);
  });

  if (added) {
    return (
      <AuthFrame title={i18n.t('Your recovery codes')}>
        <RecoveryCodeList codes={added.recovery_codes} />
        {proceed.error && <Notice tone="error" message={messageOf(proceed.error)} />}
        <Button
          label={i18n.t('I have kept them')}
          busy={proceed.isPending}
          onPress={() => proceed.mutate(added)}
        />
      </AuthFrame>
    );
  }
  const asking = recovering
    ? i18n.t(
        'Type one of your recovery codes. If those are lost too, whoever runs the server can reset this.',
      )
    : i18n.t('Type the 6 digits that your authenticator app shows for Dermomap.');
  return (
    <AuthFrame
      title={setup ? i18n.t('Set up a second factor') : i18n.t('One more step')}
      message={
        setup
          ? i18n.t(
              'Your practice requires one. Scan this with an authenticator app, then type the 6 digits that it shows.',
            )
          : asking
      }
      after={<Button compact variant="quiet" label={i18n.t('Start again')} onPress={onCancel} />}
    >
      {setup && <AuthenticatorSetup {...setup} />}
      <FormField
        control={control}
        name="code"
        {...codeField()}
        {...(recovering && { label: i18n.t('Recovery code'), inputMode: 'text' })}
        autoFocus={!setup}
        onSubmitEditing={submit}
      />
      {failure}
      <Stack gap="xs">
        <Button label={i18n.t('Continue')} busy={busy} onPress={submit} />
        {!setup && (
          <Button
            compact
            variant="quiet"
            label={recovering ? i18n.t('Use my app') : i18n.t('Use a recovery code')}
            onPress={() => setRecovering(!recovering)}
          />
        )}
      </Stack>
    </AuthFrame>
  );
}

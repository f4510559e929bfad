import { i18n } from '@dermomap/core';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Stack } from '@/components/ui';
import { PasswordForm, type ProveIdentityProps } from './PasswordForm';

/** Asks for the phone's own face, fingerprint or passcode, and on a phone with none for the account's password. */
export function ProveIdentity({ label, onProved }: ProveIdentityProps): ReactElement {
  const [problem, setProblem] = useState<'no_passcode' | 'refused'>();

  async function prove(): Promise<void> {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return setProblem('no_passcode');
    const result = await authenticateAsync({ promptMessage: i18n.t('Unlock Dermomap') });
    if (result.success) onProved();
    else setProblem('refused');
  }

  if (problem === 'no_passcode') {
    return (
      <Stack>
        <Notice
          message={i18n.t(
            'This phone has no passcode, so the app asks for your password. That needs a connection.',
          )}
        />
        <PasswordForm label={label} onProved={onProved} />
      </Stack>
    );
  }
  return (
    <Stack>
      {problem && (
        <Notice tone="error" message={i18n.t('The phone did not confirm that it is you. Try again.')} />
      )}
      <Button icon="finger-print" label={label} onPress={() => void prove()} />
    </Stack>
  );
}

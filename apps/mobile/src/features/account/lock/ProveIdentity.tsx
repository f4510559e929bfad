import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Stack } from '@/components/ui';

export interface ProveIdentityProps {
  /** The button's label. */
  label: string;
  onProved: () => void;
}

/** Asks for the phone's own face, fingerprint or passcode. */
export function ProveIdentity({ label, onProved }: ProveIdentityProps): ReactElement {
  const [problem, setProblem] = useState<string>();

  async function prove(): Promise<void> {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return setProblem('This phone has no passcode. Set one in its settings, then try again.');
    }
    const result = await authenticateAsync({ promptMessage: 'Unlock Dermomap' });
    if (result.success) onProved();
    else setProblem('The phone did not confirm that it is you. Try again.');
  }

  return (
    <Stack>
      {problem && <Notice tone="error" message={problem} />}
      <Button icon="finger-print" label={label} onPress={() => void prove()} />
    </Stack>
  );
}

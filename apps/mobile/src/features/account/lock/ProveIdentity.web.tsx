import { checkPasswordInput, parseOrRefuse } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Field, Stack } from '@/components/ui';
import { isUnanswered } from '@/services/api/errors';
import { useApi, useLocalDraft, useSession, type LocalDraft } from '@/state';
import { proofOf, type PasswordProof } from './passwordProof';
import type { ProveIdentityProps } from './ProveIdentity';

function PasswordForm({
  label,
  onProved,
  kept,
}: ProveIdentityProps & { kept?: LocalDraft<PasswordProof> }): ReactElement {
  const api = useApi();
  const { session } = useSession();
  const [password, setPassword] = useState('');

  // The server decides whenever it answers, so a changed password takes effect at once.
  const check = useMutation({
    gcTime: 0,
    async mutationFn() {
      try {
        await api.post('/auth/check-password', parseOrRefuse(checkPasswordInput, { password }));
        await kept?.save(await proofOf(password));
      } catch (error) {
        if (!isUnanswered(error) || !kept?.draft) throw error;
        const { hash } = await proofOf(password, kept.draft.salt);
        if (hash !== kept.draft.hash) throw new Error('That password is not right.', { cause: error });
      }
    },
    onSuccess: onProved,
  });

  return (
    <Stack>
      <Field
        label="Password"
        icon="lock-closed-outline"
        hint={`For ${session?.user.email}`}
        secureTextEntry
        autoFocus
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => check.mutate()}
        error={check.error?.message}
      />
      <Button label={label} busy={check.isPending} onPress={() => check.mutate()} />
    </Stack>
  );
}

function WithKeptProof(props: ProveIdentityProps): ReactElement {
  return <PasswordForm {...props} kept={useLocalDraft<PasswordProof>('lock')} />;
}

/** Asks for the account's password. Once it has been checked in a workspace, that works offline too. */
export function ProveIdentity(props: ProveIdentityProps): ReactElement {
  return useSession().workspace ? <WithKeptProof {...props} /> : <PasswordForm {...props} />;
}

import { i18n } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField } from '@/components/ui';
import { useApi, useSession } from '@/state';
import { AuthFrame } from './AuthFrame';
import { serverAddressSchema } from './serverAddress';
import { useServerForm } from '@/components/forms/useServerForm';

const addressInput = z.object({ address: serverAddressSchema });

export interface ServerChoiceProps {
  /** The sign-in form, given what to show of the server beneath it. */
  children: (serverLine: ReactNode) => ReactElement;
}

/** Asks a phone for its clinic's server, then shows which one it is about to use. */
export function ServerChoice({ children }: ServerChoiceProps): ReactElement {
  const api = useApi();
  const { server, setServer } = useSession();
  const [editing, setEditing] = useState(!server);
  const { control, submit, busy, failure } = useServerForm(
    addressInput,
    { address: server },
    async ({ address }) => {
      await setServer(address);
      await api.get('/auth/options');
      setEditing(false);
    },
  );

  if (!editing) {
    const label = i18n.t('Server: {name}', { name: server.replace('https://', '') });
    return children(
      <Button
        compact
        variant="quiet"
        icon="server-outline"
        iconAfter="pencil"
        label={label}
        onPress={() => setEditing(true)}
      />,
    );
  }
  return (
    <AuthFrame
      title={i18n.t('Find your clinic')}
      message={i18n.t('Type the address that your clinic gave you, or open its invitation on this phone.')}
    >
      <FormField
        control={control}
        name="address"
        label={i18n.t('Server address')}
        icon="server-outline"
        placeholder="records.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {failure}
      <Button label={i18n.t('Continue')} busy={busy} onPress={submit} />
    </AuthFrame>
  );
}

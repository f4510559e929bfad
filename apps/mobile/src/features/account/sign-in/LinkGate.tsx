import { i18n } from '@dermomap/core';
import { router, useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useSession } from '@/state';
import { AuthFrame } from './AuthFrame';
import { BrokenLink } from './BrokenLink';
import { serverAddressSchema } from './serverAddress';

type Params = { token?: string; server?: string };

export interface LinkGateProps {
  /** The lock screen lies outside the navigator, so it has no route of its own to read. */
  onLock?: boolean;
  children: (token: string) => ReactElement;
}

/** Reads a link's token. Anyone can make a link, so another server is used only once the user has agreed to it. */
export function LinkGate({ onLock, children }: LinkGateProps): ReactElement {
  const [global, local] = [useGlobalSearchParams<Params>(), useLocalSearchParams<Params>()];
  const { token, server: named } = onLock ? global : local;
  const { server, session, setServer } = useSession();
  const wanted = serverAddressSchema.safeParse(named ?? server).data;
  if (!token || !wanted) return <BrokenLink />;
  if (wanted === server) return <Fragment key={token}>{children(token)}</Fragment>;
  return (
    <AuthFrame
      title={i18n.t('Use this server?')}
      message={i18n.t('Continue only if this is your clinic’s address.')}
    >
      <Text variant="strong">{wanted}</Text>
      {session && (
        <Notice tone="waiting" message={i18n.t('You will be signed out of {server}.', { server })} />
      )}
      <Button label={i18n.t('Use this server')} onPress={() => void setServer(wanted)} />
      <Button variant="quiet" label={i18n.t('Cancel')} onPress={() => router.replace(routes.start())} />
    </AuthFrame>
  );
}

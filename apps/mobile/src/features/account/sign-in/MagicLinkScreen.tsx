import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { AuthFrame } from './AuthFrame';
import { LinkGate } from './LinkGate';
import { OpenInApp } from './OpenInApp';
import { RedeemForm } from './RedeemForm';
import { useEnter } from './useEnter';

/** Mail scanners open links and run their scripts, so nothing is sent until the button is pressed. */
export function MagicLinkScreen(): ReactElement {
  const enter = useEnter();
  return (
    <LinkGate>
      {(token) => (
        <AuthFrame
          title="Your magic link"
          message="It works once, on this device."
          after={<OpenInApp route={routes.magic} token={token} />}
        >
          <RedeemForm onRedeem={(typed) => enter('/auth/magic-link', { token, ...typed })} />
          <Button
            compact
            variant="quiet"
            label="Get a new link"
            onPress={() => router.replace(routes.signIn())}
          />
        </AuthFrame>
      )}
    </LinkGate>
  );
}

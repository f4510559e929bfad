import { i18n } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { useSession } from '@/state';
import { AuthFrame } from './AuthFrame';
import { Entering, useEnter } from './Entering';
import { LinkGate } from './LinkGate';
import { OpenInApp } from './OpenInApp';
import { RedeemForm } from './RedeemForm';
import { SignInForms } from './SignInForms';

function MagicLink({ token }: { token: string }): ReactElement {
  const enter = useEnter();
  const { session } = useSession();
  const [renewing, setRenewing] = useState(false);
  if (renewing) return <SignInForms byMail email={session?.user.email} />;
  return (
    <AuthFrame
      title={i18n.t('Your magic link')}
      message={i18n.t('It works once, on this device.')}
      after={<OpenInApp route={routes.magic} token={token} />}
    >
      <RedeemForm onRedeem={(typed) => enter('/auth/magic-link', { token, ...typed })} />
      <Button compact variant="quiet" label={i18n.t('Get a new link')} onPress={() => setRenewing(true)} />
    </AuthFrame>
  );
}

/** Mail scanners open links and run their scripts, so nothing is sent until the button is pressed. */
export function MagicLinkScreen({ onLock }: { onLock?: boolean }): ReactElement {
  return (
    <LinkGate onLock={onLock}>
      {(token) => (
        <Entering spent>
          <MagicLink token={token} />
        </Entering>
      )}
    </LinkGate>
  );
}

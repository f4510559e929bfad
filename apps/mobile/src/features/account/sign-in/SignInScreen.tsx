import { i18n } from '@dermomap/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useSession } from '@/state';
import { Entering } from './Entering';
import { firstStop } from './firstStop';
import { ServerChoice } from './ServerChoice';
import { SignInForms } from './SignInForms';
import { useSignInOptions } from './useSignInOptions';

const ENDED = {
  expired:
    /* i18n */ 'Your sign-in has expired. Anything not yet sent is safe, and is sent once you sign in again.',
  needs_second_factor:
    /* i18n */ 'Your practice now requires a second factor. Sign in again to set it up. Anything not yet sent is safe.',
  deactivated:
    /* i18n */ 'Your access has ended. Ask your practice admin for an invitation. Anything not yet sent is kept on this device, and is sent if your access is restored.',
};

function WhySignedOut(): ReactElement | null {
  const { ended } = useSession();
  if (useSignInOptions().data?.needs_setup) {
    return (
      <Notice
        message={i18n.t(
          'This server has no practice yet. Open the set-up link that it printed when it started.',
        )}
      />
    );
  }
  return ended ? <Notice tone="waiting" message={i18n.t(ENDED[ended])} /> : null;
}

export function SignInScreen(): ReactElement {
  if (useSession().status === 'signed_in') return <Redirect href={firstStop()} />;
  return (
    <Entering>
      <ServerChoice>
        {(serverLine) => <SignInForms notice={<WhySignedOut />} after={serverLine} />}
      </ServerChoice>
    </Entering>
  );
}

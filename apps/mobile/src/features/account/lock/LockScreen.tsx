import { i18n, isolated } from '@dermomap/core';
import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Inline, Notice, useHasUnsavedInput } from '@/components/ui';
import { routes } from '@/constants';
import { useSession } from '@/state';
import { unlock } from '@/state/activity';
import { AuthFrame } from '../sign-in/AuthFrame';
import { Entering } from '../sign-in/Entering';
import { MagicLinkScreen } from '../sign-in/MagicLinkScreen';
import { SignInForms } from '../sign-in/SignInForms';
import { ProveIdentity } from './ProveIdentity';

/** Anyone can be standing here, so nothing on it destroys the user's unsent work. */
export function LockScreen(): ReactElement {
  const { session, signOut } = useSession();
  const unsaved = useHasUnsavedInput();
  const [step, setStep] = useState<'unlock' | 'forgot' | 'other' | 'leaving'>('unlock');
  const { name = '', email } = session?.user ?? {};
  if (usePathname() === routes.magic()) return <MagicLinkScreen onLock />;

  const warning = unsaved && (
    <Notice
      tone="waiting"
      icon="alert-circle-outline"
      message={i18n.t('{name} was typing something that is not saved. It is lost unless they unlock first.', {
        name: isolated(name),
      })}
    />
  );
  if (step === 'forgot' || step === 'other') {
    const back = (
      <Button compact variant="quiet" label={i18n.t('Back to unlock')} onPress={() => setStep('unlock')} />
    );
    return (
      <Entering stay>
        {step === 'forgot' ? (
          <SignInForms byMail email={email} after={back} />
        ) : (
          <SignInForms title={i18n.t('Sign in as another user')} notice={warning} after={back} />
        )}
      </Entering>
    );
  }

  const leaving = step === 'leaving';
  return (
    <AuthFrame
      title={i18n.t('Dermomap is locked')}
      message={i18n.t('Signed in as {name}.', { name: isolated(name) })}
      after={
        <>
          {leaving && warning}
          <Inline wrap gap="sm" style={{ justifyContent: 'center' }}>
            <Button compact variant="quiet" label={i18n.t('Another user')} onPress={() => setStep('other')} />
            <Button
              compact
              variant={leaving ? 'danger' : 'quiet'}
              label={leaving ? i18n.t('Sign out anyway') : i18n.t('Sign out')}
              onPress={() => (unsaved && !leaving ? setStep('leaving') : void signOut({ keepUnsent: true }))}
            />
          </Inline>
        </>
      }
    >
      <ProveIdentity label={i18n.t('Unlock')} onProved={unlock} />
      <Button compact variant="quiet" label={i18n.t('Forgot it?')} onPress={() => setStep('forgot')} />
    </AuthFrame>
  );
}

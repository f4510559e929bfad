import { i18n } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { AuthFrame } from './AuthFrame';

export function BrokenLink({
  message = i18n.t('Part of it is missing. Open it again, or copy all of it.'),
}: {
  message?: string;
}): ReactElement {
  return (
    <AuthFrame title={i18n.t('This link does not work')} message={message}>
      <Button label={i18n.t('Go to sign in')} onPress={() => router.replace(routes.start())} />
    </AuthFrame>
  );
}

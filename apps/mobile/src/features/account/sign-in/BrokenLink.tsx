import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { routes } from '@/constants';
import { AuthFrame } from './AuthFrame';

export function BrokenLink({
  message = 'Part of it is missing. Open it again, or copy all of it.',
}: {
  message?: string;
}): ReactElement {
  return (
    <AuthFrame title="This link does not work" message={message}>
      <Button label="Go to sign in" onPress={() => router.replace(routes.start())} />
    </AuthFrame>
  );
}

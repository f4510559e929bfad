import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { routes } from '@/constants';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen centred>
      <EmptyState
        icon="compass-outline"
        title="Page not found"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to the start', onPress: () => router.replace(routes.start()) }}
      />
    </Screen>
  );
}

import { i18n } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { routes } from '@/constants';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen centred>
      <EmptyState
        icon="compass-outline"
        title={i18n.t('Page not found')}
        message={i18n.t('The link may be incomplete or out of date.')}
        action={{ label: i18n.t('Go to the start'), onPress: () => router.replace(routes.start()) }}
      />
    </Screen>
  );
}

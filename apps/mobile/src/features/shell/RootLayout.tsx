import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { Reminders } from '@/features/companion/Reminders';
import { AppLock } from '@/features/lock/AppLock';
import { OfflineBanner, StorageScreen } from '@/features/sync';
import { startCrashReports } from '@/services/crash-reports';
import { AppProviders } from '@/state';
import { ThemedRoot } from './ThemedRoot';

startCrashReports();

export function RootLayout(): ReactElement {
  return (
    <ThemedRoot>
      <AppProviders fallback={<StorageScreen />}>
        <Reminders />
        <AppLock>
          <OfflineBanner>
            <Stack screenOptions={{ headerShown: false }} />
          </OfflineBanner>
          <ConfirmHost />
          <ToastHost />
        </AppLock>
      </AppProviders>
    </ThemedRoot>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { Reminders } from '@/features/companion/record/Reminders';
import { AppLock } from '@/features/account/lock/AppLock';
import { ScreensFirst } from './signedIn';
import { OfflineBanner } from '@/features/account/uploads/OfflineBanner';
import { StorageScreen } from '@/features/account/uploads/StorageScreen';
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
            <ScreensFirst>
              <Stack screenOptions={{ headerShown: false }} />
            </ScreensFirst>
          </OfflineBanner>
          <ConfirmHost />
          <ToastHost />
        </AppLock>
      </AppProviders>
    </ThemedRoot>
  );
}

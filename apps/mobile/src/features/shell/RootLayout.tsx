import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { startCrashReports } from '@/services/crash-reports';
import { ThemedRoot } from './ThemedRoot';

startCrashReports();

export function RootLayout(): ReactElement {
  return (
    <ThemedRoot>
      <Stack screenOptions={{ headerShown: false }} />
      <ConfirmHost />
      <ToastHost />
    </ThemedRoot>
  );
}

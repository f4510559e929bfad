import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { ThemedRoot } from './ThemedRoot';

export function RootLayout(): ReactElement {
  return (
    <ThemedRoot>
      <Stack screenOptions={{ headerShown: false }} />
      <ConfirmHost />
      <ToastHost />
    </ThemedRoot>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from '@/components/ui';
import { translatedScreen } from './translatedScreen';

/** The screens of the clinic or the companion. `children` run for as long as the workspace is open. */
export function WorkspaceStack({ children }: { children?: ReactNode }): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Stack
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
        screenLayout={translatedScreen}
      />
      {children}
    </GestureHandlerRootView>
  );
}

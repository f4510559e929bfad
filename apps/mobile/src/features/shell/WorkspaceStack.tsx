import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from '@/components/ui';
import { routes } from '@/constants';
import { useSession, type Workspace } from '@/state';
import { rememberLink } from './StartScreen';

interface WorkspaceStackProps {
  kind: Workspace['kind'];
  /** What runs for as long as the workspace is open. */
  children?: ReactNode;
}

/** The screens of the clinic or the companion, shown only while that kind of workspace is open. */
export function WorkspaceStack({ kind, children }: WorkspaceStackProps): ReactElement {
  const { workspace } = useSession();
  const reducedMotion = useReducedMotion();
  const href = useUnstableGlobalHref();
  // Only a link that arrived signed out is kept. The next user must not land where the last one signed out.
  const [arrivedAt] = useState(workspace ? undefined : href);
  useEffect(() => {
    if (arrivedAt) rememberLink(arrivedAt);
  }, [arrivedAt]);

  if (workspace?.kind !== kind) return <Redirect href={routes.start()} />;
  return (
    <GestureHandlerRootView key={workspace.id} style={{ flex: 1 }}>
      <Stack screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }} />
      {children}
    </GestureHandlerRootView>
  );
}

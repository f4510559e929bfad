import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { routes } from '@/constants';
import { useSession, type Workspace } from '@/state';
import { rememberLink } from './StartScreen';

/** Shows the layout of the clinic or the companion only while that kind of workspace is open. */
export function onlyIn(kind: Workspace['kind'], Layout: ComponentType): ComponentType {
  return function WorkspaceGate(): ReactElement {
    const { workspace } = useSession();
    const href = useUnstableGlobalHref();
    // Only a link that arrived signed out is kept. The next user must not land where the last one signed out.
    const [arrivedAt] = useState(workspace ? undefined : href);
    useEffect(() => {
      if (arrivedAt) rememberLink(arrivedAt);
    }, [arrivedAt]);

    return workspace?.kind === kind ? <Layout key={workspace.id} /> : <Redirect href={routes.start()} />;
  };
}

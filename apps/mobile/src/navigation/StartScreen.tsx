import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { routes } from '@/constants';
import { useSession } from '@/state';

let wanted: string | undefined;

/** Keeps a link that was opened while signed out, to go on to it after signing in. */
export function rememberLink(link: string): void {
  wanted = link;
}

function Onward({ firstTab }: { firstTab: string }): ReactElement {
  const [link] = useState(wanted);
  useEffect(() => {
    wanted = undefined;
  }, []);
  return <Redirect href={link ?? firstTab} />;
}

/** Decides where the app opens. Send the user here whenever the session or the workspace changes. */
export function StartScreen(): ReactElement {
  const { status, workspace } = useSession();
  if (status !== 'signed_in') return <Redirect href={routes.signIn()} />;
  if (!workspace) return <Redirect href={routes.switchWorkspace()} />;
  return <Onward firstTab={workspace.kind === 'clinic' ? routes.patients() : routes.home()} />;
}

import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useSession } from '@/state';

type Screens = typeof import('./screens');

let loaded: Screens | undefined;

/**
 * All screens share one import: with an import per route, Expo would move whatever two routes have in common
 * into the file that loads before sign-in. Suspense is not used, since React holds its content back for 300 ms.
 */
function useScreens(needed: boolean): Screens | undefined {
  const [screens, setScreens] = useState(loaded);
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    if (needed && !screens) import('./screens').then((all) => setScreens((loaded = all)), setFailure);
  }, [needed, screens]);
  if (failure) throw failure;
  return screens;
}

/** The screen for a route behind sign-in. */
export function signedIn(name: keyof Screens): ComponentType {
  return function SignedInScreen(): ReactElement | null {
    const Screen = useScreens(true)?.[name];
    return Screen ? <Screen /> : null;
  };
}

/**
 * Holds the navigator back until the screens are here, if the app opens signed in. A navigator whose inner
 * layouts are missing rewrites the address, and a reload at that moment would lose it.
 */
export function ScreensFirst({ children }: { children: ReactNode }): ReactNode {
  const [needed] = useState(useSession().status === 'signed_in');
  return useScreens(needed) || !needed ? children : null;
}

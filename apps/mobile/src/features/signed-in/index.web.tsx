import { use, type ComponentType, type ReactElement } from 'react';

type Screens = typeof import('./screens');

let loading: Promise<Screens> | undefined;

/**
 * The screen for a route behind sign-in. All share one import: with an import per route, Expo would move
 * whatever two routes have in common into the file that loads before sign-in.
 */
export function signedIn(name: keyof Screens): ComponentType {
  return function SignedInScreen(): ReactElement {
    const Screen = use((loading ??= Promise.resolve(import('./screens'))))[name];
    return <Screen />;
  };
}

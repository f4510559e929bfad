import { Fragment, type ComponentType } from 'react';
import * as screens from './screens';

/** The screen for a route behind sign-in. A phone has them all in its bundle. */
export function signedIn(name: keyof typeof screens): ComponentType {
  return screens[name];
}

export const ScreensFirst = Fragment;

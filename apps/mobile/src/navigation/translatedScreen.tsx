import type { ReactElement } from 'react';
import { Translated } from '@/state/language';

/** A navigator's `screenLayout`. A group, such as `(tabs)`, is a navigator itself, and would lose its place. */
export function translatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name.endsWith(')') ? children : <Translated>{children}</Translated>;
}

import type { ReactElement } from 'react';
import type { ServerChoiceProps } from './ServerChoice';

/** A browser uses the server that the page came from. */
export function ServerChoice({ children }: ServerChoiceProps): ReactElement {
  return children(null);
}

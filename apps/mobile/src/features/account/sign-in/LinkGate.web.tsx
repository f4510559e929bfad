import { useGlobalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { BrokenLink } from './BrokenLink';
import type { LinkGateProps } from './LinkGate';

/** Reads a link's token, which is its fragment. */
export function LinkGate({ children }: LinkGateProps): ReactElement {
  const { '#': token } = useGlobalSearchParams<{ '#'?: string }>();
  return token ? <Fragment key={token}>{children(token)}</Fragment> : <BrokenLink />;
}

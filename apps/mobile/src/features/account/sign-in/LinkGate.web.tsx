import { useGlobalSearchParams, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { BrokenLink } from './BrokenLink';
import type { LinkGateProps } from './LinkGate';

type Params = { '#'?: string };

/** Reads a link's token, which is its fragment. */
export function LinkGate({ onLock, children }: LinkGateProps): ReactElement {
  const [global, local] = [useGlobalSearchParams<Params>(), useLocalSearchParams<Params>()];
  const { '#': token } = onLock ? global : local;
  return token ? <Fragment key={token}>{children(token)}</Fragment> : <BrokenLink />;
}

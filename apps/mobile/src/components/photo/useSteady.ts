import { useCallback, useEffect, useRef } from 'react';

/** A handler that keeps its identity, so that a render neither redraws 40 pins nor interrupts a gesture. */
export function useSteady<Args extends unknown[]>(
  handler: ((...args: Args) => void) | undefined,
): ((...args: Args) => void) | undefined {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  const steady = useCallback((...args: Args) => latest.current?.(...args), []);
  return handler && steady;
}

import type { Instrument } from '@dermomap/core';
import type { ReactNode } from 'react';
import { ErrorState, Screen, Skeleton } from '@/components/ui';
import { useInstruments } from '@/state';

/** Holds a screen back until the device has the practice's instruments, which it then keeps for offline use. */
export function InstrumentsGate({
  children,
}: {
  children: (instruments: Instrument[]) => ReactNode;
}): ReactNode {
  const { instruments, loading, error, refetch } = useInstruments();
  if (!loading && !error) return children(instruments);
  return (
    <Screen title="Scores">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} height={140} />}
    </Screen>
  );
}

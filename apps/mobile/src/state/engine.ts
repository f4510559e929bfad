import { useState } from 'react';
import { useStore } from 'zustand';
import { device } from '@/services/device';
import type { Engine } from '@/services/sync/engine';
import type { Held } from '@/services/sync/replica/copies';

/** The open workspace's data. A screen that is closing after a sign-out keeps the one it had, now closed. */
export function useEngine(): Engine {
  const chosen = useStore(device.state, (state) => state.chosen);
  const [last, setLast] = useState(chosen);
  if (chosen && chosen !== last) setLast(chosen);
  const engine = chosen ?? last;
  if (!engine) throw new Error('This screen needs an open practice or companion.');
  return engine;
}

export function useHeld<Part>(select: (held: Held) => Part): Part {
  return useStore(useEngine().store.state, select);
}

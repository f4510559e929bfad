import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import { device } from '@/services/device';
import type { Held } from '@/services/replica/copies';

const NO_WORKSPACE = createStore<Pick<Held, 'items'>>(() => ({ items: [] }));

/** How much of the open workspace's work is waiting to go, and how much was refused. Zero when signed out. */
export function useOutboxCounts(): { waiting: number; held: number } {
  const store = useStore(device.state, (state) => state.chosen?.store.state ?? NO_WORKSPACE);
  return useStore(
    store as typeof NO_WORKSPACE,
    useShallow(({ items }) => {
      const held = items.filter((item) => item.hold).length;
      return { waiting: items.length - held, held };
    }),
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { device, newId } from '@/services/device';
import { asAddenda, type AsAddenda } from '@/services/sync/held/addenda';
import { fileWork } from '@/services/sync/held/filing';
import type { FailedTry } from '@/services/sync/outbox/lane';
import {
  noticesOf,
  withChartNumber,
  withToday,
  workIn,
  type HeldNotice,
} from '@/services/sync/outbox/notices';
import type { Item } from '@/services/sync/queue/items';
import type { Held } from '@/services/sync/replica/copies';
import type { RestoreState } from '@/services/sync/restore/recovery';
import { useEngine, useHeld } from './engine';
import { today } from './writes';

type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

const NO_WORKSPACE: Readable<Pick<Held, 'items'> & Pick<RestoreState, 'notice'>> = createStore(() => ({
  items: [],
}));
const now = (): string => device.connection.serverTime();

/** How much of the open workspace's work is waiting to go, and how much was refused. Zero when signed out. */
export function useOutboxCounts(): { waiting: number; held: number } {
  const store: Readable<Pick<Held, 'items'>> = useStore(
    device.state,
    (state) => state.chosen?.store.state ?? NO_WORKSPACE,
  );
  return useStore(
    store,
    useShallow(({ items }) => ({
      waiting: workIn(items.filter((item) => !item.hold)).length,
      held: workIn(items.filter((item) => item.hold)).length,
    })),
  );
}

/** That the server was restored from a backup, until the user dismisses it. */
export function useRestoreNotice(): RestoreState['notice'] {
  const store: Readable<Pick<RestoreState, 'notice'>> = useStore(
    device.state,
    (state) => state.chosen?.recovery.state ?? NO_WORKSPACE,
  );
  return useStore(store, (state) => state.notice);
}

export interface OutboxState {
  waiting: Item[];
  notices: HeldNotice[];
  failedTries: Record<string, FailedTry | undefined>;
  sendNow(): Promise<void>;
  setAside(item: Item): Promise<void>;
  retry(notice: HeldNotice): Promise<void>;
  retryWithToday(notice: HeldNotice): Promise<void>;
  discard(notice: HeldNotice): Promise<void>;
  correctChartNumber(notice: HeldNotice, chartNo: string): Promise<void>;
  /** Undefined when the notice has nothing that an addendum could hold, or no signed encounter to add one to. */
  addendaFor(notice: HeldNotice): AsAddenda | undefined;
  fileAddenda(addenda: AsAddenda): Promise<void>;
  /** Files the work under its own patient or another. Resolves with the draft's id, if it went into one. */
  file(notice: HeldNotice, patientId?: string): Promise<string | undefined>;
}

/** The open workspace's unsent work, and what can be done about it. */
export function useOutbox(): OutboxState {
  const engine = useEngine();
  const { outbox } = engine;
  const held = useHeld((all) => all);
  const { items: all } = held;
  return {
    ...useMemo(() => ({ waiting: all.filter((item) => !item.hold), notices: noticesOf(all) }), [all]),
    failedTries: useStore(outbox.failedTries),
    sendNow: () => outbox.restart(),
    setAside: (item) => outbox.setAside(item),
    retry: ({ items }) => outbox.retry(items),
    retryWithToday: (notice) => outbox.retry(notice.items, withToday(notice, today(), now())),
    discard: ({ items }) => outbox.discard(items),
    correctChartNumber: (notice, chartNo) => outbox.retry(notice.items, withChartNumber(notice, chartNo)),
    addendaFor: (notice) => asAddenda(held, notice, now(), newId),
    fileAddenda: ({ writes, filed }) => outbox.submit(writes, [], filed),
    file: (notice, patientId) => fileWork({ ...engine, now, newId }, notice, patientId),
  };
}

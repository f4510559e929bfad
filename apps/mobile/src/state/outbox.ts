import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';
import { device, newId } from '@/services/device';
import { fileIntoNewDraft } from '@/services/sync/filing';
import type { Item } from '@/services/sync/queue/items';
import type { FailedTry } from '@/services/sync/outbox/lane';
import {
  noticesOf,
  photoWorkIn,
  withChartNumber,
  withoutEarlierNotes,
  type HeldNotice,
} from '@/services/sync/outbox/notices';
import type { Held } from '@/services/sync/replica/copies';
import { useEngine, useHeld } from './engine';

const NO_WORKSPACE = createStore<Pick<Held, 'items'>>(() => ({ items: [] }));

/** How much of the open workspace's work is waiting to go, and how much was refused. Zero when signed out. */
export function useOutboxCounts(): { waiting: number; held: number } {
  const store = useStore(device.state, (state) => state.chosen?.store.state ?? NO_WORKSPACE);
  return useStore(
    store as typeof NO_WORKSPACE,
    useShallow(({ items }) => {
      const { length: held } = withoutEarlierNotes(items.filter((item) => item.hold));
      return { waiting: items.filter((item) => !item.hold).length, held };
    }),
  );
}

export interface OutboxState {
  waiting: Item[];
  notices: HeldNotice[];
  failedTries: Record<string, FailedTry | undefined>;
  sendNow(): Promise<void>;
  setAside(item: Item): Promise<void>;
  retry(notice: HeldNotice): Promise<void>;
  discard(notice: HeldNotice): Promise<void>;
  correctChartNumber(notice: HeldNotice, chartNo: string): Promise<void>;
  /** The notice keeps its photos, which an addendum cannot hold. */
  fileAsAddendum(notice: HeldNotice, text: string): Promise<void>;
  /** Resolves with the new draft's id. */
  fileIntoNewDraft(notice: HeldNotice): Promise<string>;
}

/** The open workspace's unsent work, and what can be done about it. */
export function useOutbox(): OutboxState {
  const engine = useEngine();
  const { outbox } = engine;
  const all = useHeld((held) => held.items);
  return {
    ...useMemo(() => ({ waiting: all.filter((item) => !item.hold), notices: noticesOf(all) }), [all]),
    failedTries: useStore(outbox.failedTries),
    sendNow: () => outbox.restart(),
    setAside: (item) => outbox.setAside(item),
    retry: ({ items }) => outbox.retry(items),
    discard: ({ items }) => outbox.discard(items),
    correctChartNumber: (notice, chartNo) =>
      outbox.retry(notice.items, withChartNumber(notice, chartNo, newId)),
    fileAsAddendum({ first, items }, text) {
      const body = { encounter_id: first.subject.encounter_id ?? '', text };
      const kept = photoWorkIn(items);
      const filed = items.filter((item) => !kept.includes(item));
      return outbox.submit([{ kind: 'addendum.create', id: newId(), body }], [], filed);
    },
    fileIntoNewDraft: (notice) => fileIntoNewDraft(engine, notice, newId),
  };
}

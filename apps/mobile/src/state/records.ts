import type { Chart, CompanionRecord, Instrument, RosterEntry } from '@dermomap/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isRefused } from '@/services/api';
import { rosterOf, viewOf, type View } from '@/services/sync/replica/view';
import { useEngine, useHeld } from './engine';
import { useLasting } from './lasting';
import { useCan } from './session';

/** How a read stands. With data on the device, it shows at once and a failed refresh is no error. */
export interface Loaded {
  /** There is nothing to show yet. */
  loading: boolean;
  /** Why there is nothing to show. */
  error: Error | null;
  refetch(): Promise<void>;
}

const LIVE_MS = 3_000;
const BACKGROUND_MS = 30_000;
/** How long a chart that is not on the device is waited for, before work goes on without its earlier visits. */
const PATIENCE_MS = 1_500;
const NONE: ReadonlySet<string> = new Set();
const NO_INSTRUMENTS: Instrument[] = [];

/** React Query decides when to fetch. The engine stores the answer, together with the outbox. */
function useRefresh(
  key: string[],
  refresh: () => Promise<void>,
  { everyMs = BACKGROUND_MS, enabled = true, staleTime = 1_000 } = {},
): { settled: boolean; error: Error | null; refetch(): Promise<void> } {
  const query = useQuery({
    queryKey: [useEngine().scope, ...key],
    // The failure is the data, so that it stays on screen during the next poll.
    queryFn: () =>
      refresh().then(
        () => ({ error: null }),
        (error: Error) => ({ error }),
      ),
    refetchInterval: everyMs,
    structuralSharing: (old, next) => (JSON.stringify(old) === JSON.stringify(next) ? old : next),
    gcTime: 0,
    staleTime,
    enabled,
  });
  const { data, refetch } = query;
  return {
    settled: data !== undefined,
    error: data?.error ?? null,
    refetch: useCallback(async () => void (await refetch()), [refetch]),
  };
}

/** One patient's view. It is worked out again only when their copy or their unsent work changes. */
function useView(patientId: string): View | undefined {
  const { store } = useEngine();
  const inputs = useStore(
    store.state,
    useShallow(({ items, copies, roster, instruments }) => {
      const own = items.filter((item) => item.patient_ids.includes(patientId));
      const tied = new Set([patientId, ...own.flatMap((item) => item.patient_ids)]);
      return [
        own.length > 0 && instruments,
        ...own,
        ...[...tied].map((id) => copies.get(id) ?? roster.get(id)),
      ];
    }),
  );
  return useMemo(() => (inputs ? viewOf(store.held, patientId) : undefined), [store, patientId, inputs]);
}

function usePatientRefresh(
  patientId: string,
  everyMs: number,
  enabled = true,
): ReturnType<typeof useRefresh> {
  const { fetcher, prefetch } = useEngine();
  const refresh = async (): Promise<void> => {
    await fetcher.patient(patientId);
    void prefetch(patientId);
  };
  return useRefresh(['patient', patientId], refresh, { everyMs, enabled });
}

export interface ChartState extends Loaded {
  /** The last server copy with unsent writes applied. An admin gets the patient and empty lists. */
  chart: Chart | undefined;
  /** The ids of rows that the server does not have yet, photos still to upload included. */
  pendingIds: ReadonlySet<string>;
  /** The patient is deleted, or is not one of this practice's. */
  notFound: boolean;
  /** Offline, for a patient never opened on this device: new work is possible, but earlier visits are missing. */
  partial: boolean;
}

/** One patient's record. With `live`, a colleague's change shows within 5 s. */
export function useChart(patientId: string, { live = false } = {}): ChartState {
  const clinical = useCan('view_record');
  const { fetcher } = useEngine();
  const view = useView(patientId);
  const own = usePatientRefresh(patientId, live ? LIVE_MS : BACKGROUND_MS, clinical);
  const list = useRefresh(['roster'], () => fetcher.roster(), { enabled: !clinical });
  const { settled, error, refetch } = clinical ? own : list;

  const partial = clinical && view?.partial === true;
  const slow = useLasting(partial, PATIENCE_MS);
  const chart = partial && !error && !slow ? undefined : view?.chart;
  const refused = isRefused(error) && [400, 404, 422].includes(error.status);
  const notFound = !view && (refused || (settled && !error));
  return {
    chart,
    pendingIds: view?.pendingIds ?? NONE,
    partial: partial && chart !== undefined,
    notFound,
    loading: !chart && !notFound && !error,
    error: chart || notFound ? null : error,
    refetch,
  };
}

export interface RosterState extends Loaded {
  /** Every patient who is not deleted, unsent ones included, in no promised order. */
  patients: RosterEntry[];
  /** The patients with unsent work. */
  pendingIds: ReadonlySet<string>;
}

export function useRoster(): RosterState {
  const { fetcher } = useEngine();
  const held = useHeld((all) => all);
  const { entries, pendingIds } = useMemo(() => rosterOf(held), [held]);
  const { error, refetch } = useRefresh(['roster'], () => fetcher.roster(), { everyMs: 10_000 });
  const empty = held.rosterToken === undefined && entries.length === 0;
  return { patients: entries, pendingIds, loading: empty && !error, error: empty ? error : null, refetch };
}

/** Every version of every instrument that the practice holds. Pick one with `currentVersion` or `findVersion`. */
export function useInstruments(): Loaded & { instruments: Instrument[] } {
  const { fetcher } = useEngine();
  const instruments = useHeld((held) => held.instruments);
  const { error, refetch } = useRefresh(['instruments'], () => fetcher.instruments(), {
    everyMs: 10 * BACKGROUND_MS,
    staleTime: 5_000,
  });
  return {
    instruments: instruments ?? NO_INSTRUMENTS,
    loading: !instruments && !error,
    error: instruments ? null : error,
    refetch,
  };
}

export interface CompanionState extends Loaded {
  /** An unsent home set is among the receipts as `waiting`, and one being taken back is not. */
  record: CompanionRecord | undefined;
  /** The ids of home sets and photos that the server does not have yet. */
  pendingIds: ReadonlySet<string>;
}

/** The record of the patient whose companion is open. */
export function useCompanionRecord(): CompanionState {
  const { id, kind } = useEngine().workspace;
  const view = useView(id);
  const { error, refetch } = usePatientRefresh(id, BACKGROUND_MS, kind === 'companion');
  const record = view?.record;
  return {
    record,
    pendingIds: view?.pendingIds ?? NONE,
    loading: !record && !error,
    error: record ? null : error,
    refetch,
  };
}

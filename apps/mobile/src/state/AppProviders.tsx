import { can } from '@dermomap/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { device } from '@/services/device';
import type { Engine } from '@/services/sync/engine';
import { sweepPlainFiles } from '@/services/files';
import { watchSystem } from '@/services/network/watch';
import { claimPage, keepStorage } from '@/services/page';
import { queryClient } from './queryClient';

const KEPT_MS = 30 * 86_400_000;

function launch(): () => void {
  void claimPage(() => device.stop()).then((claim) => {
    if (claim === 'owned') return device.start();
    device.state.setState({ status: claim });
  });
  sweepPlainFiles();
  const stops = [
    watchSystem({
      onNetwork: (connected) => device.connection.hint(connected),
      onForeground(active) {
        focusManager.setFocused(active);
        if (active) void device.resume();
      },
    }),
    device.connection.state.subscribe(({ online }) => {
      if (online) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }),
    device.state.subscribe(({ chosen }, before) => {
      if (before.chosen && chosen?.scope !== before.chosen.scope) queryClient.clear();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Stores the answers that `useServerQuery` is asked to keep in the workspace's vault. */
function persistKept({ vault }: Engine): () => void {
  const storage = {
    getItem: async (name: string) => vault.read<string>(name),
    setItem: (name: string, value: string) => vault.commit({ [name]: value }),
    removeItem: (name: string) => vault.commit({ [name]: undefined }),
  };
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: KEPT_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  // The answers are fetched again if they cannot be read.
  restored.catch(() => undefined);
  return stop;
}

/** Keeps the account current, and has the instruments on the device before a score needs them offline. */
function Upkeep({ engine }: { engine: Engine }): null {
  useEffect(() => persistKept(engine), [engine]);
  useEffect(keepStorage, []);
  useQuery({
    queryKey: [engine.scope, 'upkeep'],
    async queryFn() {
      const scores = engine.workspace.kind === 'clinic' && can(engine.store.held.actor, 'view_record');
      await Promise.all([device.refreshAccount(), scores && engine.fetcher.instruments()]);
      return null;
    },
    refetchInterval: 60_000,
  });
  return null;
}

export interface AppProvidersProps {
  /** Shown in place of the app when the device's storage cannot be opened. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Opens the device's data, and shows the app once it is known who is signed in. */
export function AppProviders({ fallback, children }: AppProvidersProps): ReactElement {
  const { status, chosen } = useStore(device.state);
  useEffect(launch, []);
  const open = status === 'signed_in' || status === 'signed_out';
  return (
    <QueryClientProvider client={queryClient}>
      {chosen && <Upkeep engine={chosen} />}
      {open ? children : status !== 'opening' && fallback}
    </QueryClientProvider>
  );
}

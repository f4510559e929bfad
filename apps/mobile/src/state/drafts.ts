import { hashOf } from '@dermomap/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { DraftLabel, Unsaved } from '@/services/vault/drafts';
import { useEngine } from './engine';
import { queryClient } from './queryClient';

export interface LocalDraft<Value> {
  /** Undefined until it is loaded, and when there is none. */
  draft: Value | undefined;
  loaded: boolean;
  /** Cheap enough for each keystroke. Rejects if the device cannot store it. */
  save(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/**
 * Unfinished input, encrypted on this device for this user and workspace. It survives closing the app.
 * The value is JSON, and may hold `Uint8Array`s, such as photos not yet sent. `work` names the user's own input,
 * which Uploads lists and signing out warns of.
 */
export function useLocalDraft<Value>(key: string, { work }: { work?: DraftLabel } = {}): LocalDraft<Value> {
  const { title, patient_id, route } = work ?? {};
  const { scope, drafts } = useEngine();
  const { data, isPending } = useQuery({
    queryKey: [scope, 'draft', key],
    queryFn: async () => ({ value: await drafts.read<Value>(key) }),
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
  });
  const save = useCallback(
    (value?: Value) => {
      const queryKey = [scope, 'draft', key];
      // A read still under way would bring back the older value.
      void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
      queryClient.setQueryData(queryKey, { value });
      return drafts.write(key, value, title === undefined ? undefined : { title, patient_id, route });
    },
    [scope, drafts, key, title, patient_id, route],
  );
  return { draft: data?.value, loaded: !isPending, save, clear: useCallback(() => save(), [save]) };
}

/** All the unsaved input in the open workspace, and a way to delete one. */
export function useUnsaved(): { unsaved: readonly Unsaved[]; discard(one: Unsaved): Promise<void> } {
  const { scope, drafts } = useEngine();
  return {
    unsaved: useStore(drafts.unsaved),
    async discard(one) {
      await drafts.discard(one);
      queryClient.setQueriesData(
        { queryKey: [scope, 'draft'], predicate: ({ queryKey }) => hashOf(queryKey[2]) === one.row },
        {},
      );
    },
  };
}

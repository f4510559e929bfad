import type { Page } from '@dermomap/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { type Api } from '@/services/api';
import { device } from '@/services/device';
import { saveFile } from '@/services/files';
import { useEngine } from './engine';
import { queryClient } from './queryClient';

export { ApiError, type Api } from '@/services/api';

/** Fetches again all that is on screen, photos aside. */
function refetchAll(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] !== 'photo' });
}

function refetching(api: Api): Api {
  const after = <Reply>(reply: Reply): Reply => {
    void refetchAll();
    return reply;
  };
  return {
    ...api,
    post: <Reply>(...call: Parameters<Api['post']>) => api.post<Reply>(...call).then(after),
    put: <Reply>(path: string, body: object) => api.put<Reply>(path, body).then(after),
    patch: <Reply>(path: string, body: object) => api.patch<Reply>(path, body).then(after),
    delete: <Reply>(path: string) => api.delete<Reply>(path).then(after),
    send: <Reply>(...write: Parameters<Api['send']>) => api.send<Reply>(...write).then(after),
  };
}

/**
 * For what needs the server now, such as signing in or inviting. It works signed out too. Each call rejects with
 * an `ApiError`; after one that changes something, the screen's data and the account are fetched again.
 */
export function useApi(): Api {
  const api = useStore(device.state, (state) => state.chosen?.api ?? device.api);
  return useMemo(() => refetching(api), [api]);
}

export interface ServerQueryOptions {
  enabled?: boolean;
  /** Follows `next` and gives every item as one array. */
  all?: boolean;
  /** Keeps the answer on the device, encrypted, to show offline. */
  keep?: boolean;
  refetchInterval?: number;
}

/** Reads one path from the server, in the open workspace. */
export function useServerQuery<Reply>(
  path: string,
  { all = false, keep = false, ...options }: ServerQueryOptions = {},
): UseQueryResult<Reply> {
  const { api, workspace, store } = useEngine();
  return useQuery({
    queryKey: [`${store.held.actor.user_id} ${workspace.id}`, 'server', path, all],
    queryFn: () => (all ? api.all(path) : api.get(path)) as Promise<Reply>,
    meta: { keep },
    ...(keep && { gcTime: Infinity }),
    ...options,
  });
}

/**
 * Searches a list a page at a time. What is asked goes in the body, since it may hold a patient's name. `data` is the
 * items so far, and stays while a changed search loads.
 */
export function useServerSearch<Item>(path: string, asked: object): UseInfiniteQueryResult<Item[]> {
  const { api, scope } = useEngine();
  return useInfiniteQuery({
    queryKey: [scope, 'pages', path, asked],
    queryFn: ({ pageParam }) => api.ask<Page<Item>>(path, { ...asked, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

export interface Downloader {
  /**
   * Fetches a file, by POST if there is a body, and saves it: as a download in a browser, through the share sheet
   * on a phone. `name` has its extension and no patient's name. Rejects with an `ApiError`.
   */
  download(path: string, name: string, body?: object): Promise<void>;
  busy: boolean;
  error: Error | null;
}

export function useDownload(): Downloader {
  const { api } = useEngine();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async ([path, name, body]: Parameters<Downloader['download']>) =>
      saveFile(await api.stream(path, body), name),
  });
  return { download: (...request) => mutateAsync(request), busy: isPending, error };
}

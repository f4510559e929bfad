import type { MediaSize, Photo } from '@dermomap/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefused, isUnanswered } from '@/services/api';
import type { PhotoStore, Purpose } from '@/services/sync/photos/photoStore';
import { releaseUri, uriOf } from '@/services/sync/photos/uri';
import { useEngine } from './engine';
import { queryClient } from './queryClient';

/**
 * `after_upload`: only the server can decode it ("preview after upload"). `not_uploaded`: its file is still on
 * another device, or was refused. `offline`: it is not on this device. It loads by itself on reconnecting.
 */
export type PhotoStatus = 'loading' | 'ready' | 'after_upload' | 'not_uploaded' | 'offline' | 'error';

export interface PhotoUri {
  /** For an image view, with `cachePolicy="memory"`. */
  uri: string | undefined;
  status: PhotoStatus;
  retry(): void;
}

interface Shown {
  uri?: string;
  status: PhotoStatus;
  /** It is the size asked for, so it never needs fetching again. */
  final?: boolean;
}

/** How long a photo stays in memory after it leaves the screen. */
const IN_MEMORY_MS: Record<MediaSize, number> = { thumb: 300_000, preview: 60_000, full: 10_000 };

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const uri = query.queryKey[1] === 'photo' && (query.state.data as Shown | undefined)?.uri;
  if (type === 'removed' && uri) releaseUri(uri);
});

async function show(
  photos: PhotoStore,
  photo: Photo,
  size: MediaSize,
  purpose: Purpose,
  before?: Shown,
): Promise<Shown> {
  try {
    const opened = await photos.open(photo, size, purpose);
    if (typeof opened === 'string') return { status: opened };
    if (before?.uri) releaseUri(before.uri);
    return { uri: uriOf(opened), status: 'ready', final: true };
  } catch (error) {
    if (before?.uri) return before;
    const other = isRefused(error) ? undefined : await photos.standIn(photo.id, size, purpose);
    return other
      ? { uri: uriOf(other), status: 'ready' }
      : { status: isUnanswered(error) ? 'offline' : 'error' };
  }
}

/** A photo to show: from memory, the device or the server. Offline, another size may stand in. A `listed` thumbnail is not logged as a view. */
export function usePhotoUri(
  photo: Photo | null | undefined,
  size: MediaSize,
  { listed = false } = {},
): PhotoUri {
  const purpose = listed ? 'list' : 'view';
  const { scope, photos, views } = useEngine();
  const queryKey = [scope, 'photo', photo?.id, size, purpose];
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: photo ? () => show(photos, photo, size, purpose, queryClient.getQueryData(queryKey)) : skipToken,
    staleTime: ({ state }) => (state.data?.final ? 'static' : 0),
    gcTime: IN_MEMORY_MS[size],
  });

  const [id, stored] = [photo?.id, Boolean(photo?.media_key)];
  const awaited = stored && (data?.status === 'after_upload' || data?.status === 'not_uploaded');
  useEffect(() => {
    if (awaited) void refetch({ cancelRefetch: false });
  }, [awaited, refetch]);

  // Showing it from memory is a view too.
  useEffect(() => {
    const shown = queryClient.getQueryData<Shown>([scope, 'photo', id, size, 'view']);
    if (id && stored && !listed && shown?.uri) views.add(id);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- finishing an upload is not a view
  }, [scope, id, size, listed, views]);

  return { uri: data?.uri, status: data?.status ?? 'loading', retry: () => void refetch() };
}

import type { Membership, Page, PracticeSummary } from '@dermomap/core';
import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSingleMutation } from '@/components/forms/useSingleMutation';
import { useApi, useServerQuery } from '@/state';

/** An invitee or another admin changes these from elsewhere, and a tab stays mounted while it is out of sight. */
function useWatched<Reply>(path: string): UseQueryResult<Reply> {
  return useServerQuery(path, { enabled: useIsFocused(), refetchInterval: 4_000 });
}

export function usePractice(): UseQueryResult<PracticeSummary> {
  return useWatched('/practice');
}

export function useMembers(): UseQueryResult<Page<Membership>> {
  return useWatched('/memberships');
}

interface Change {
  method: 'post' | 'patch' | 'delete';
  path: string;
  body?: object;
}

/** Admin changes need the server's answer, so they fail offline rather than wait in the outbox. */
export function useAdminChange<Reply>(): UseMutationResult<Reply, Error, Change> {
  const api = useApi();
  const client = useQueryClient();
  return useSingleMutation(async ({ method, path, body = {} }: Change) => {
    const reply = await api[method]<Reply>(path, body);
    // The change is done once the screen shows it, so that the next one starts from there.
    await client.refetchQueries(
      { type: 'active', predicate: ({ queryKey }) => queryKey[1] === 'server' },
      { cancelRefetch: false },
    );
    return reply;
  });
}

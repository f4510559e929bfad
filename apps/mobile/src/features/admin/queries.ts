import type { Membership, Page, PracticeSummary } from '@dermomap/core';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useServerQuery } from '@/state';

export function usePractice(): UseQueryResult<PracticeSummary> {
  return useServerQuery('/practice');
}

export function useMembers(): UseQueryResult<Page<Membership>> {
  return useServerQuery('/memberships');
}

interface Change {
  method: 'post' | 'patch' | 'delete';
  path: string;
  body?: object;
}

/** Admin changes need the server's answer, so they fail offline rather than wait in the outbox. */
export function useAdminChange<Reply>(): UseMutationResult<Reply, Error, Change> {
  const api = useApi();
  return useMutation({ mutationFn: ({ method, path, body = {} }) => api[method]<Reply>(path, body) });
}

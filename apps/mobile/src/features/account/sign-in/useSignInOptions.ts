import type { SignInOptions } from '@dermomap/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useSession } from '@/state';

/** What the server offers. */
export function useSignInOptions(): UseQueryResult<SignInOptions> {
  const api = useApi();
  const { server } = useSession();
  return useQuery({ queryKey: [server, 'options'], queryFn: () => api.get<SignInOptions>('/auth/options') });
}

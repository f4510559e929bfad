import type { SignInOptions } from '@dermomap/core';
import { useQuery } from '@tanstack/react-query';
import { useApi, useSession } from '@/state';

/** What the server offers, once it has said. */
export function useSignInOptions(): SignInOptions | undefined {
  const api = useApi();
  const { server } = useSession();
  return useQuery({ queryKey: [server, 'options'], queryFn: () => api.get<SignInOptions>('/auth/options') })
    .data;
}

import type { Session } from '@dermomap/core';
import { router } from 'expo-router';
import { routes } from '@/constants';
import { useApi, useSession } from '@/state';

/** Posts to a route that answers with a session, and opens the app with it. */
export function useEnter(): (path: string, body: object) => Promise<void> {
  const api = useApi();
  const { startSession } = useSession();
  return async (path, body) => {
    await startSession(await api.post<Session>(path, body));
    router.replace(routes.start());
  };
}

import { QueryClient } from '@tanstack/react-query';

/** Keys start with the engine's scope, and the cache is emptied when the workspace changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The system's network flag can be wrong, so every read is tried. Reconnecting fetches again.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: false },
    mutations: { networkMode: 'always' },
  },
});

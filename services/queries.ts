import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Being offline is found out by trying, and answered from saved data.
    queries: { networkMode: 'always', retry: false, staleTime: 5000 },
    mutations: { networkMode: 'always' },
  },
});

/** Fetches again whatever is on screen. Follows every write, so that no list is left stale. */
export function refreshReads(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta, state }) => !meta?.stable || state.status === 'error',
  });
}

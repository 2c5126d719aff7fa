import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showProblem } from '../components/notices.js';

/** Queries read the local database, so they run offline and stay fresh until a write touches them. */
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // No failed save goes unseen: it is a toast unless its screen shows it in place.
    mutationCache: new MutationCache({
      onError: (error, variables, context, { meta }) => {
        if (!meta?.shownInPlace) showProblem(error);
      },
    }),
  });

export default createQueryClient;

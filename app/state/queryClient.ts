import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../utils/apiError';

export function createQueryClient(onFault: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: onFault }),
    defaultOptions: {
      // "Always", so that offline is an error that a screen can show, and no payment is held back to be sent later.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

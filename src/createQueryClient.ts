import { QueryClient } from '@tanstack/react-query';

/**
 * Every request reaches a user's database, so nothing is retried or refetched unless a screen asks for it.
 * The device's online state says nothing about a local file or a server on the LAN, so it pauses no request.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
}

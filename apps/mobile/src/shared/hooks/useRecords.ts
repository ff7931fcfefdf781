import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import { Refusal, type Context } from '../services/context';
import type { Database } from '../database/database';
import { useServices } from './useServices';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The source is the device's own database: it needs no network, and says when it has changed.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** Marks everything stale on each commit. Screens in front reload at once, and the rest when they come back. */
export function followCommits(client: QueryClient, db: Database): () => void {
  return db.onCommit(
    ({ quiet }) => void client.invalidateQueries({ refetchType: quiet ? 'none' : 'active' }),
  );
}

/**
 * The result of a `load…` service, kept current. Undefined until it first arrives; after that the
 * last result stays while a newer one loads.
 */
export function useRecords<Args extends unknown[], Result>(
  name: string,
  load: (ctx: Context, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const ctx = useServices();
  return useQuery({
    queryKey: [name, ...args],
    queryFn: () => load(ctx, ...args),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // A record that has just been deleted is about to leave the screen.
    throwOnError: (error) => !(error instanceof Refusal),
  }).data;
}

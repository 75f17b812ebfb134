import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../db/database';
import { useDatabase } from './useDatabase';

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'structuralSharing' | 'gcTime'
>;

/**
 * Loads data for a screen, and again whenever the topic at the start of `key` changes. A screen
 * that is covered by another refetches when it regains focus.
 */
export function useDatabaseQuery<Data>(
  key: readonly [topic: string, ...unknown[]],
  load: (database: Database) => Promise<Data>,
  options: QueryOptions<Data> = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: key,
    queryFn: () => load(database),
    subscribed: isFocused,
    ...options,
  });
}

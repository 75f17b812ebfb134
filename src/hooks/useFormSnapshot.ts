import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Database } from '../db/database';
import { useDatabase } from './useDatabase';

/** Loads a form's data once, never from the cache, and ignores later changes such as a sync's. */
export function useFormSnapshot<Data>(
  load: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['form', useId()],
    queryFn: () => load(database),
    gcTime: 0,
    // Null data stands for a deleted record, which the user may restore on another screen.
    enabled: isFocused,
    staleTime: ({ state }) => (state.data === null ? 0 : Infinity),
  });
}

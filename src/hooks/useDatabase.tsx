import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Database } from '../db/database';

const DatabaseContext = createContext<Database | null>(null);

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database works offline and reports its own changes, so nothing is retried or polled.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides the database, and reloads each query whose key starts with a topic that has changed. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = database.subscribe((topics) => {
      const filters = {
        predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
          topics.has(String(queryKey[0])),
      };
      // Invalidation alone would let a first load that began before the commit count as fresh.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase must be called inside a DatabaseProvider');
  return database;
}

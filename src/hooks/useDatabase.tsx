import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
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

/**
 * Reloads each query whose key starts with a topic that has changed, until the returned function is
 * called. A running load may predate the change, so it is repeated when it ends. It is not
 * cancelled: under the frequent commits of a sync, a slow load would never complete.
 */
function subscribeToChanges(database: Database, queryClient: QueryClient): () => void {
  const queryCache = queryClient.getQueryCache();
  const outdatedQueries = new WeakSet<Query>();

  function reloadIfDue(query: Query): void {
    if (query.state.fetchStatus !== 'idle' || !outdatedQueries.delete(query)) return;
    void queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
  }

  const unsubscribeCache = queryCache.subscribe(({ query }) => reloadIfDue(query));
  const unsubscribeDatabase = database.subscribe((topics) => {
    for (const query of queryCache.getAll()) {
      if (!topics.has(String(query.queryKey[0]))) continue;
      outdatedQueries.add(query);
      reloadIfDue(query);
    }
  });
  return () => {
    unsubscribeCache();
    unsubscribeDatabase();
  };
}

/** Provides the database, and keeps the queries of it up to date. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = subscribeToChanges(database, queryClient);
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

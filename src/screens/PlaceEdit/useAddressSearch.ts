import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import type { LatLon } from '../../domain/geo/coordinates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isApiConfigured } from '../../services/api/client';
import { searchAddresses, type AddressResult } from '../../services/api/geocoder';

const DEBOUNCE_MS = 300;

export interface AddressSearch {
  status: 'searching' | 'done' | 'offline' | 'failed' | 'unconfigured';
  /** While `searching`, these are the results of the previous query. */
  results: AddressResult[];
  retry: () => void;
}

/** Searches once typing pauses. A request is cancelled when the next one starts, and on unmount. */
export function useAddressSearch(query: string, near: LatLon | null): AddressSearch {
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['addresses', debouncedQuery, near?.lat, near?.lon],
    queryFn: ({ signal }) =>
      searchAddresses(debouncedQuery, { near, languageCode: getLocales()[0].languageCode, signal }),
    enabled: isApiConfigured() && isOnline && debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });

  function getStatus(): AddressSearch['status'] {
    if (!isApiConfigured()) return 'unconfigured';
    if (!isOnline) return 'offline';
    if (isFetching || query !== debouncedQuery) return 'searching';
    return isError ? 'failed' : 'done';
  }

  return { status: getStatus(), results: data ?? [], retry: () => void refetch() };
}

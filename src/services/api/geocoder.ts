import type { LatLon } from '../../domain/geo/coordinates';
import { sanitizeText, truncateText } from '../../domain/text';
import { apiClient } from './client';
import type { ApiSchemas } from './types';

const MAX_QUERY_LENGTH = 200;

export type AddressResult = ApiSchemas['GeoSearchResult'];

interface SearchOptions {
  /** Nearby results are preferred. The server learns this position only to about 10 km. */
  near: LatLon | null;
  languageCode: string | null;
  signal?: AbortSignal;
}

export async function searchAddresses(
  query: string,
  { near, languageCode, signal }: SearchOptions,
): Promise<AddressResult[]> {
  const params = {
    q: truncateText(sanitizeText(query).trim(), MAX_QUERY_LENGTH),
    lang: languageCode,
    lat: near?.lat.toFixed(1),
    lon: near?.lon.toFixed(1),
  };
  const response = await apiClient.get<ApiSchemas['GeoSearchResponse']>('/geo/search', {
    params,
    signal,
  });
  return response.data.results;
}

import { apiClient } from '../../src/services/api/client';
import type { AddressResult } from '../../src/services/api/geocoder';

/** Answers address searches with `search`. Returns a growing list of each request's parameters. */
export function mockGeocoder(search: (query: string) => AddressResult[]): Record<string, string>[] {
  const requests: Record<string, string>[] = [];
  apiClient.defaults.baseURL = 'https://wendlog.test';
  apiClient.defaults.adapter = async (config) => {
    requests.push(Object.fromEntries(new URL(apiClient.getUri(config)).searchParams));
    const data = { results: search(config.params.q) };
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  return requests;
}

import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The client of the Wendlog server. `app.config.ts` fails a release build whose URL is not HTTPS. */
export const apiClient = axios.create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: REQUEST_TIMEOUT_MS,
});

/** Returns false in a build without a server URL, which has no sync and no address search. */
export function isApiConfigured(): boolean {
  return Boolean(apiClient.defaults.baseURL);
}

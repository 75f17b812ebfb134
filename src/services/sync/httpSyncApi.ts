import { isAxiosError, type AxiosRequestConfig } from 'axios';

import { apiClient } from '../api/client';
import type { ApiSchemas } from '../api/types';
import { SyncApiError, type SyncApi } from './syncApi';

// The timeout covers the whole transfer, and a full batch is slow on a weak mobile connection.
const BATCH_TIMEOUT_MS = 60_000;

async function sendRequest<Body>(config: AxiosRequestConfig, token?: string): Promise<Body> {
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return (await apiClient.request<Body>({ ...config, headers })).data;
  } catch (error) {
    if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']>>(error)) throw error;
    const { response } = error;
    throw new SyncApiError(response?.status || null, {
      fieldErrors: response?.data?.errors,
      retryAfterMs: Number(response?.headers['retry-after']) * 1000 || 0,
    });
  }
}

/** Rejects a 200 that is not the server's, such as a proxy's page, which must not clear the outbox. */
function requireCursor<Body extends { nextSince: string }>(body: Body): Body {
  if (typeof body?.nextSince !== 'string') throw new SyncApiError(null);
  return body;
}

export const httpSyncApi: SyncApi = {
  async requestCode(email) {
    await sendRequest({ method: 'post', url: '/auth/code', data: { email } });
  },
  verifyCode(email, code) {
    return sendRequest({ method: 'post', url: '/auth/verify', data: { email, code } });
  },
  async signOut(token) {
    await sendRequest({ method: 'post', url: '/auth/sign-out' }, token);
  },
  async deleteAccount(token) {
    await sendRequest({ method: 'delete', url: '/account' }, token);
  },
  async pull(token, since, signal) {
    const config = { url: '/sync/pull', params: { since }, timeout: BATCH_TIMEOUT_MS, signal };
    return requireCursor(await sendRequest<ApiSchemas['PullResponse']>(config, token));
  },
  async push(token, data, signal) {
    const config = { method: 'post', url: '/sync/push', data, timeout: BATCH_TIMEOUT_MS, signal };
    return requireCursor(await sendRequest<ApiSchemas['PushResponse']>(config, token));
  },
};

import { AxiosError } from 'axios';

import { apiClient } from '../api/client';
import { httpSyncApi } from './httpSyncApi';

function failWith(response) {
  apiClient.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('Failed', undefined, config, undefined, response));
}

test('reports a request without a response with a null status', async () => {
  failWith(undefined);
  await expect(httpSyncApi.pull('token', null)).rejects.toMatchObject({ status: null });
});

test('converts Retry-After to milliseconds', async () => {
  failWith({ status: 429, headers: { 'retry-after': '90' }, data: '' });
  await expect(httpSyncApi.requestCode('a@example.com')).rejects.toMatchObject({
    status: 429,
    retryAfterMs: 90_000,
  });
});

test('does not take a proxy’s page for an accepted push', async () => {
  apiClient.defaults.adapter = async (config) => ({ status: 200, data: '<html>', config });
  await expect(httpSyncApi.push('token', {})).rejects.toMatchObject({ status: null });
});

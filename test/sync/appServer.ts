import { apiClient } from '../../src/services/api/client';
import { attachAccount } from '../../src/services/sync/account';
import { httpSyncApi } from '../../src/services/sync/httpSyncApi';
import type { RecordSet } from '../../src/domain/records';
import type { RouteName } from '../../src/navigation/routes';
import { updateSettings } from '../../src/stores/settingsStore';
import { createTestDatabase } from '../database';
import { createFakeDevice } from '../fakes/device';
import { createFakeSyncServer, TEST_EMAIL, type FakeSyncServer } from '../fakes/syncServer';
import { renderApp } from '../renderApp';

/** Makes the rendered app talk to a new fake server. */
export function connectFakeServer(options?: Parameters<typeof createFakeSyncServer>[0]) {
  const server = createFakeSyncServer(options);
  apiClient.defaults.baseURL = 'https://api.example.com';
  Object.assign(httpSyncApi, server.api);
  return server;
}

/** Starts the app as a launch after signing in does. */
export async function renderSignedInApp(
  server: FakeSyncServer,
  options: { route?: RouteName | null; records?: Partial<RecordSet>; isOnline?: boolean } = {},
) {
  const { route, records, isOnline = true } = options;
  const { token, userId } = server.createSession();
  const database = await createTestDatabase(records);
  const device = createFakeDevice();
  await attachAccount(database, { userId, email: TEST_EMAIL }, 'add');
  await device.tokenStorage.setToken(token);
  device.network.setOnline(isOnline);
  updateSettings({ syncEnabled: true });
  return { ...(await renderApp({ route, database, device })), token };
}

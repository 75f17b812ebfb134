import { render, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Database } from '../src/db/database';
import type { RecordSet } from '../src/domain/records';
import { navigationRef } from '../src/navigation/navigationRef';
import type { RootStackParamList, RouteName } from '../src/navigation/routes';
import { createTestDatabase } from './database';
import { createFakeDevice } from './fakes/device';

interface RenderAppOptions<Name extends RouteName> {
  /** Opens above the Tours list. Null starts as a launch does. */
  route?: Name | null;
  params?: RootStackParamList[Name];
  /** Seeds a new database; ignored when `database` is given. */
  records?: Partial<RecordSet>;
  database?: Database;
  device?: Partial<ReturnType<typeof createFakeDevice>>;
}

function buildRoutes(name: RouteName, params?: object) {
  const isFirstScreen = name === 'Tours' || name === 'SignIn';
  return isFirstScreen ? [{ name }] : [{ name: 'Tours' }, { name, params }];
}

/** Renders the whole app, with its real navigator and database, on fake devices. */
export async function renderApp<Name extends RouteName>(options: RenderAppOptions<Name> = {}) {
  const { route = 'Tours', params, records } = options;
  const database = options.database ?? (await createTestDatabase(records));
  const device = { ...createFakeDevice(), ...options.device, openDatabase: async () => database };
  const routes = route && buildRoutes(route, params);
  const initialState = routes ? { routes, index: routes.length - 1 } : undefined;

  render(<App device={device} initialState={initialState} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { database, device };
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

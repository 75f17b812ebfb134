import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { LOCATION_TASK_NAME, phoneLocation, toFix } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  requestBackgroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  stopLocationUpdatesAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const HIKE_REQUEST = { intervalS: 15, minMoveM: 25, tourType: 'hike' };

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('denied');
});

test('getAccess tells a permission that can be asked for from a blocked one', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await phoneLocation.getAccess()).toMatchObject({
    foreground: 'askable',
    background: 'blocked',
  });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'getAccess reports an approximate location for %j',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect(await phoneLocation.getAccess()).toMatchObject({ isPrecise: false });
  },
);

test('a refused background prompt can be repeated only on Android', async () => {
  const response = { granted: false, canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValueOnce(response);

  await phoneLocation.requestPermission('background');

  expect((await phoneLocation.getAccess()).background).toBe(isAndroid ? 'askable' : 'blocked');
});

test('startUpdates asks once for the notification permission, on Android only', async () => {
  await phoneLocation.startUpdates(HIKE_REQUEST);
  await phoneLocation.startUpdates(HIKE_REQUEST);

  const expectedCalls = isAndroid ? [['android.permission.POST_NOTIFICATIONS']] : [];
  expect(PermissionsAndroid.request.mock.calls).toEqual(expectedCalls);
});

test('startUpdates does not ask for the notification permission before Android 13', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  await phoneLocation.startUpdates(HIKE_REQUEST);

  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('startUpdates requests fixes at the interval', async () => {
  await phoneLocation.startUpdates({ intervalS: 60, minMoveM: 200, tourType: 'car' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({ timeInterval: 60_000 }),
  );
});

test('startUpdates filters by distance only on iOS, where timers run in the background', async () => {
  await phoneLocation.startUpdates({ intervalS: 60, minMoveM: 200, tourType: 'car' });

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.distanceInterval).toBe(isAndroid ? 0 : 100);
});

test('startUpdates keeps running in the background, and shows it', async () => {
  await phoneLocation.startUpdates(HIKE_REQUEST);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Wendlog is recording your route' },
  });
});

test('stopUpdates does not stop a task that is not running', async () => {
  await phoneLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('toFix treats a negative accuracy as no accuracy', () => {
  const fix = toFix({ coords: { latitude: 1, longitude: 2, accuracy: -1 }, timestamp: 10.6 });

  expect(fix).toEqual({ lat: 1, lon: 2, timestampMs: 11, accuracyM: Infinity });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { colors } from '../../config/theme';
import type { Fix } from '../../domain/recording/fix';
import type { TourType } from '../../domain/records';
import type { LocationDevice, PermissionState } from '../location';

export const LOCATION_TASK_NAME = 'wendlog-recording';

const BACKGROUND_REQUESTED_KEY = 'background-location-requested';
const NOTIFICATION_REQUESTED_KEY = 'notification-permission-requested';
const ANDROID_13_API_LEVEL = 33;

const ACTIVITY_TYPES: Record<TourType, Location.ActivityType> = {
  car: Location.ActivityType.AutomotiveNavigation,
  hike: Location.ActivityType.Fitness,
  bike: Location.ActivityType.Fitness,
  train: Location.ActivityType.OtherNavigation,
  boat: Location.ActivityType.OtherNavigation,
  flight: Location.ActivityType.Airborne,
  other: Location.ActivityType.Other,
};

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // iOS marks an invalid position with a negative accuracy, and reports fractions of a millisecond.
  const accuracyM = coords.accuracy === null || coords.accuracy < 0 ? Infinity : coords.accuracy;
  const timestampMs = Math.round(timestamp);
  return { lat: coords.latitude, lon: coords.longitude, timestampMs, accuracyM };
}

function toPermissionState({ granted, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** iOS shows this prompt only once, which expo-location forgets at each launch. */
async function getBackgroundState(): Promise<PermissionState> {
  const state = toPermissionState(await Location.getBackgroundPermissionsAsync());
  if (Platform.OS !== 'ios' || state !== 'askable') return state;
  return (await AsyncStorage.getItem(BACKGROUND_REQUESTED_KEY)) ? 'blocked' : 'askable';
}

/**
 * Without this permission, Android 13 and later record but hide the notification. It asks only
 * once, because closing the prompt returns the app to the foreground, which restarts the updates.
 */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return;
  if (await AsyncStorage.getItem(NOTIFICATION_REQUESTED_KEY)) return;
  await AsyncStorage.setItem(NOTIFICATION_REQUESTED_KEY, 'true');
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

function getDistanceIntervalM(minMoveM: number): number {
  // Android pauses timers in the background, so only a fix can end a recording at its deadline.
  // With a distance filter, a stationary phone would get none and keep its GPS on.
  if (Platform.OS === 'android') return 0;
  // Half the step, so that a fix that falls just short does not double the spacing.
  return minMoveM / 2;
}

export const phoneLocation: LocationDevice = {
  async getAccess() {
    const [isServiceEnabled, foreground, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      getBackgroundState(),
    ]);
    return {
      isServiceEnabled,
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      foreground: toPermissionState(foreground),
      background,
    };
  },

  async requestPermission(scope) {
    if (scope === 'foreground') {
      await Location.requestForegroundPermissionsAsync();
    } else {
      await Location.requestBackgroundPermissionsAsync();
      await AsyncStorage.setItem(BACKGROUND_REQUESTED_KEY, 'true');
    }
  },

  async getCurrentFix() {
    return toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },

  async startUpdates({ intervalS, minMoveM, tourType }) {
    await requestNotificationPermission();
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      // Balanced accuracy leaves GPS off on Android, which yields nothing usable outside towns.
      accuracy: Location.Accuracy.High,
      timeInterval: intervalS * 1000,
      distanceInterval: getDistanceIntervalM(minMoveM),
      activityType: ACTIVITY_TYPES[tourType],
      // Once paused, iOS does not resume until the app is opened.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Wendlog is recording your route',
        notificationBody: 'Open Wendlog to see it or to stop.',
        notificationColor: colors.primary,
      },
    });
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  openSettings: () => Linking.openSettings(),
};

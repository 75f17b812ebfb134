import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { colors } from '../../config/theme';
import type { Fix } from '../../domain/recording/fix';
import type { TourType } from '../../domain/records';
import type { LocationDevice, PermissionState } from '../location';

export const LOCATION_TASK_NAME = 'wendlog-recording';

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

export const phoneLocation: LocationDevice = {
  async getAccess() {
    const [isServiceEnabled, foreground, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    return {
      isServiceEnabled,
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
    };
  },

  async requestPermission(scope) {
    if (scope === 'foreground') await Location.requestForegroundPermissionsAsync();
    else await Location.requestBackgroundPermissionsAsync();
  },

  async getCurrentFix() {
    return toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },

  startUpdates({ intervalS, minMoveM, tourType }) {
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      // Balanced accuracy leaves GPS off on Android, which yields nothing usable outside towns.
      accuracy: Location.Accuracy.High,
      timeInterval: intervalS * 1000,
      // Half the step, so that a fix that falls just short does not double the spacing.
      distanceInterval: minMoveM / 2,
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

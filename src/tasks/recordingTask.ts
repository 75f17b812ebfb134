import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createId } from '../device/createId';
import { openPhoneDatabase } from '../device/phone/database';
import { LOCATION_TASK_NAME, phoneLocation, toFix } from '../device/phone/location';
import { recordFixes, stopRecordingIfDue } from '../services/recording/recorder';

// Defined when the bundle loads, because the system may start the app for this task alone.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  const context = { database: await openPhoneDatabase(), location: phoneLocation, createId };
  // iOS reports both a revoked permission and a passing loss of signal as an error.
  if (error) await stopRecordingIfDue(context);
  else await recordFixes(context, data.locations.map(toFix));
});

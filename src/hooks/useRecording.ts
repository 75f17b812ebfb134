import { useMemo } from 'react';

import { getRecording, RECORDING_TOPIC } from '../db/recording';
import { createId } from '../device/createId';
import type { LatLon } from '../domain/geo/coordinates';
import type { Recording } from '../domain/recording/recording';
import type { RecorderContext } from '../services/recording/recorder';
import { useDatabase } from './useDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDevice } from './useDevice';

export function useRecorderContext(): RecorderContext {
  const database = useDatabase();
  const { location } = useDevice();
  return useMemo(() => ({ database, location, createId }), [database, location]);
}

/** Returns the tour's recording, also one that has ended by itself, or null. */
export function useTourRecording(tourId: string): Recording | null {
  const { data: recording } = useDatabaseQuery([RECORDING_TOPIC], getRecording);
  return recording?.tourId === tourId ? recording : null;
}

export function useIsRecording(tourId: string): boolean {
  return useTourRecording(tourId)?.status === 'active';
}

export function useLivePosition(tourId: string): LatLon | null {
  const recording = useTourRecording(tourId);
  return recording?.status === 'active' ? recording.filter.trusted : null;
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getRecording, RECORDING_TOPIC } from '../../db/recording';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { getDeadlineMs } from '../../domain/recording/recording';
import { useRecorderContext } from '../../hooks/useRecording';
import { navigationRef } from '../../navigation/navigationRef';
import { resumeRecording, stopRecordingIfDue } from '../../services/recording/recorder';
import { showSnackbar } from '../../stores/snackbarStore';
import { END_NOTICES } from './endNotices';

function reportFailure(error: unknown): void {
  console.warn('Could not update the recording', error);
  showSnackbar('Recording may have paused. Stop it and start again.');
}

/** Keeps a recording in step with the app's life cycle, and announces one that ends by itself. */
export function RecordingController(): null {
  const context = useRecorderContext();
  const { data: recording } = useQuery({
    queryKey: [RECORDING_TOPIC],
    queryFn: () => getRecording(context.database),
  });
  const { status, tourId } = recording ?? {};
  const deadlineMs = recording?.status === 'active' ? getDeadlineMs(recording) : null;

  useEffect(() => {
    if (deadlineMs === null) return;
    const resume = (): void => void resumeRecording(context).catch(reportFailure);
    const stopIfDue = (): void => void stopRecordingIfDue(context).catch(reportFailure);

    if (AppState.currentState !== 'background') resume();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
    const timer = setTimeout(stopIfDue, deadlineMs - Date.now());
    return () => {
      appState.remove();
      clearTimeout(timer);
    };
  }, [context, deadlineMs]);

  // Also for a notice, which nothing else could dismiss once its tour is deleted.
  useEffect(() => {
    if (!tourId) return;
    return context.database.subscribe((topics) => {
      // Deleting the tour changes the logbook alone; a stored fix changes the recording too.
      if (topics.has(LOGBOOK_TOPIC) && !topics.has(RECORDING_TOPIC)) {
        void stopRecordingIfDue(context).catch(reportFailure);
      }
    });
  }, [context, tourId]);

  useEffect(() => {
    if (!tourId || !status || status === 'active') return;
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    if (route?.name === 'TourDetail' && route.params.tourId === tourId) return;
    showSnackbar(`${END_NOTICES[status].title}.`, {
      label: 'View',
      onPress: () => navigationRef.navigate('TourDetail', { tourId }),
    });
  }, [status, tourId]);

  return null;
}

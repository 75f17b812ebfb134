import { getRecording } from '../../db/recording';
import { getLiveRecord } from '../../db/recordReader';
import type { Database } from '../../db/database';
import type { LocationDevice } from '../../device/location';
import type { RecordingDetail } from '../../domain/recording/fix';
import type { Tour } from '../../domain/records';
import { obtainLocationAccess, offerLocationSettings } from '../../hooks/locationAccess';
import { useRecorderContext } from '../../hooks/useRecording';
import { useWriteAction } from '../../hooks/useWriteAction';
import { startRecording } from '../../services/recording/recorder';
import { requestConfirmation } from '../../stores/confirmationStore';

async function confirmReplacement(database: Database, tourId: string): Promise<boolean> {
  const recording = await getRecording(database);
  if (recording?.status !== 'active' || recording.tourId === tourId) return true;
  const otherTour = await getLiveRecord(database, 'tours', recording.tourId);
  if (!otherTour) return true;
  return requestConfirmation({
    title: 'Record this tour instead?',
    message: `“${otherTour.name}” is being recorded. Its path so far is kept.`,
    confirmLabel: 'Switch',
  });
}

/** Returns whether recording is possible. Background access is offered, but not required. */
async function obtainRecordingAccess(location: LocationDevice): Promise<boolean> {
  const purpose = 'Wendlog needs your location to draw the way you really travel.';
  const access = await obtainLocationAccess(location, purpose);
  if (!access) return false;
  if (!access.isPrecise) {
    const message = 'An approximate location is too rough for a route. Turn on precise location.';
    await offerLocationSettings(location, 'Recording needs your precise location', message);
    return false;
  }
  if (access.background !== 'askable') return true;

  const isAgreed = await requestConfirmation({
    title: 'Keep recording in the background?',
    message:
      'Allow location access all the time, so the path goes on even if your phone closes Wendlog during a long drive. It’s only used until you tap Stop.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });
  if (isAgreed) await location.requestPermission('background');
  return true;
}

interface StartRecording {
  start: (detail: RecordingDetail) => void;
  isPending: boolean;
}

export function useStartRecording(tour: Tour): StartRecording {
  const context = useRecorderContext();
  const { run, isPending } = useWriteAction(
    async (detail: RecordingDetail) => {
      if (!(await confirmReplacement(context.database, tour.id))) return;
      if (await obtainRecordingAccess(context.location)) {
        await startRecording(context, tour, detail);
      }
    },
    { failureMessage: 'Couldn’t start recording. Please try again.' },
  );
  return { start: (detail) => void run(detail), isPending };
}

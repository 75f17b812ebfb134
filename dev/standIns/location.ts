import { createId } from '../../src/device/createId';
import type { LocationAccess } from '../../src/device/location';
import { openPhoneDatabase } from '../../src/device/phone/database';
import { getRecording } from '../../src/db/recording';
import { getTourPlaces } from '../../src/db/recordReader';
import type { LatLon } from '../../src/domain/geo/coordinates';
import { getLatestFix } from '../../src/domain/recording/fixFilter';
import { recordFixes } from '../../src/services/recording/recorder';
import { createFakeLocation } from '../../test/fakes/location';
import { registerControls } from '../controls';

const ACCESS_STORAGE_KEY = 'preview.locationAccess';
const DRIVE_FIX_COUNT = 40;
const DRIVE_FIX_DELAY_MS = 150;

const location = createFakeLocation({
  foreground: 'askable',
  background: 'askable',
  ...JSON.parse(localStorage.getItem(ACCESS_STORAGE_KEY) ?? '{}'),
});
export const previewLocation = location;

// A phone remembers its permissions across restarts.
window.addEventListener('pagehide', () =>
  localStorage.setItem(ACCESS_STORAGE_KEY, JSON.stringify(location.access)),
);

/** Bends away from the straight line by a third of its length, with some winding on top. */
function createDetour(from: LatLon, to: LatLon): LatLon[] {
  const deltaLat = to.lat - from.lat;
  const deltaLon = to.lon - from.lon;
  return Array.from({ length: DRIVE_FIX_COUNT + 1 }, (_, index) => {
    const fraction = index / DRIVE_FIX_COUNT;
    const offset = Math.sin(Math.PI * fraction) / 3 + Math.sin(7 * Math.PI * fraction) / 40;
    return {
      lat: from.lat + deltaLat * fraction + deltaLon * offset * 0.7,
      lon: from.lon + deltaLon * fraction - (deltaLat * offset) / 0.7,
    };
  });
}

/** Hands `points` to the recorder as the background task would, one interval apart. */
async function playPoints(points: LatLon[], delayMs: number): Promise<void> {
  const database = await openPhoneDatabase();
  for (const point of points) {
    const recording = await getRecording(database);
    if (!recording || !location.request) return;
    const previousMs = getLatestFix(recording.filter)?.timestampMs ?? recording.startedAtMs;
    const timestampMs = previousMs + location.request.intervalS * 1000;
    location.position = point;
    await recordFixes({ database, location, createId }, [{ ...point, timestampMs, accuracyM: 8 }]);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

/** Drives between the recording tour's last two places, or on from its only one. */
async function playDrive(): Promise<void> {
  const database = await openPhoneDatabase();
  const recording = await getRecording(database);
  if (!recording) throw new Error('Start recording a tour before playing a drive');
  const [start, destination] = (await getTourPlaces(database, recording.tourId)).slice(-2);
  const { lat, lon } = start ?? (await location.getCurrentFix());
  const detour = createDetour({ lat, lon }, destination ?? { lat: lat - 0.2, lon: lon + 0.6 });
  await playPoints(detour, DRIVE_FIX_DELAY_MS);
}

function setAccess(access: Partial<LocationAccess>): void {
  Object.assign(location.access, access);
}

registerControls('Location', {
  playDrive: { label: 'Play a drive with a detour', run: playDrive },
  playPoints: { run: (points: LatLon[]) => playPoints(points, 0) },
  grantLocation: {
    label: 'Allow always',
    run: () => setAccess({ isServiceEnabled: true, foreground: 'granted', background: 'granted' }),
  },
  grantForegroundLocation: {
    label: 'Allow while using',
    run: () => setAccess({ isServiceEnabled: true, foreground: 'granted', background: 'blocked' }),
  },
  denyLocation: {
    label: 'Deny',
    run: () => setAccess({ foreground: 'blocked', background: 'blocked' }),
  },
  disableLocation: { label: 'Turn off', run: () => setAccess({ isServiceEnabled: false }) },
  setPosition: { run: (position: LatLon | null) => void (location.position = position) },
});

import type { LocationAccess, LocationDevice, LocationRequest } from '../../src/device/location';
import type { LatLon } from '../../src/domain/geo/coordinates';

export interface FakeLocation extends LocationDevice {
  access: LocationAccess;
  /** How the user answers each system prompt. */
  answers: Pick<LocationAccess, 'foreground' | 'background'>;
  /** Null makes `getCurrentFix` fail. */
  position: LatLon | null;
  request: LocationRequest | null;
  openSettingsCount: number;
}

export function createFakeLocation(access: Partial<LocationAccess> = {}): FakeLocation {
  const location: FakeLocation = {
    access: {
      isServiceEnabled: true,
      isPrecise: true,
      foreground: 'granted',
      background: 'granted',
      ...access,
    },
    answers: { foreground: 'granted', background: 'granted' },
    position: { lat: 48.137154, lon: 11.576124 },
    request: null,
    openSettingsCount: 0,
    getAccess: async () => ({ ...location.access }),
    async requestPermission(scope) {
      if (location.access[scope] === 'askable') location.access[scope] = location.answers[scope];
    },
    async getCurrentFix() {
      if (!location.position) throw new Error('No position is available');
      return { ...location.position, timestampMs: Date.now(), accuracyM: 5 };
    },
    startUpdates: async (request) => void (location.request = request),
    stopUpdates: async () => void (location.request = null),
    openSettings: async () => void (location.openSettingsCount += 1),
  };
  return location;
}

import { useState } from 'react';

import type { LocationDevice } from '../device/location';
import { roundPosition, type LatLon } from '../domain/geo/coordinates';
import type { Fix } from '../domain/recording/fix';
import { showSnackbar } from '../stores/snackbarStore';
import { obtainLocationAccess } from './locationAccess';
import { useDevice } from './useDevice';

const FIX_TIMEOUT_MS = 20_000;

interface CurrentPosition {
  isLocating: boolean;
  /** Asks for permission if needed. Resolves with null, after telling the user why, on failure. */
  locatePosition: () => Promise<LatLon | null>;
}

// expo-location has no timeout, and waits for ever indoors.
function getFixBeforeTimeout(location: LocationDevice): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const error = new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useCurrentPosition(): CurrentPosition {
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);

  async function locatePosition(): Promise<LatLon | null> {
    try {
      const purpose = 'Wendlog needs your location to add the place where you are.';
      const access = await obtainLocationAccess(location, purpose);
      if (!access) return null;
      setIsLocating(true);
      const fix = await getFixBeforeTimeout(location);
      if (!access.isPrecise) showSnackbar('Your location is approximate. Move the pin if needed.');
      return roundPosition(fix);
    } catch {
      showSnackbar('Couldn’t find where you are. Try again outdoors, or tap the map.');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { isLocating, locatePosition };
}

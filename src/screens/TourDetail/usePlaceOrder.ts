import { useCallback, useMemo, useState } from 'react';

import { playHaptic } from '../../components/haptics';
import type { Place } from '../../domain/records';
import { getLegDistancesM, type Leg } from '../../domain/route/route';
import { useDatabase } from '../../hooks/useDatabase';
import { applyPatches } from '../../services/edits';
import { reorderPlaces } from '../../services/places';
import { showSnackbar, showUndoSnackbar } from '../../stores/snackbarStore';

export interface PlaceItem {
  place: Place;
  index: number;
  /** The length of the leg that follows the place, or null if the route ends there. */
  legDistanceM: number | null;
}

interface PlaceOrder {
  items: PlaceItem[];
  /** The length of the recorded path before the first place, or null if there is none. */
  leadingDistanceM: number | null;
  movePlace: (fromIndex: number, toIndex: number) => Promise<void>;
}

function describeLegs(legs: Leg[]): Omit<PlaceOrder, 'movePlace'> {
  const distancesM = getLegDistancesM(legs).map((distanceM, legIndex) => {
    const isBetweenPlaces = legIndex > 0 && legIndex < legs.length - 1;
    return isBetweenPlaces || legs[legIndex]?.waypoints.length ? distanceM : null;
  });
  const items = legs.flatMap(({ place }, legIndex) =>
    place ? { place, index: legIndex - 1, legDistanceM: distancesM[legIndex] ?? null } : [],
  );
  return { items, leadingDistanceM: distancesM[0] ?? null };
}

/** A move shows at once, because a dropped row would otherwise jump back until it is stored. */
export function usePlaceOrder(storedLegs: Leg[]): PlaceOrder {
  const database = useDatabase();
  const [pendingMove, setPendingMove] = useState<{ before: Leg[]; after: Leg[] } | null>(null);
  const legs = pendingMove?.before === storedLegs ? pendingMove.after : storedLegs;

  const movePlace = useCallback(
    async (fromIndex: number, toIndex: number) => {
      // The first leg has no place, so a place's leg is at its index + 1.
      const movedLeg = legs[fromIndex + 1];
      if (!movedLeg?.place) return;
      const after = legs.filter((leg) => leg !== movedLeg);
      after.splice(toIndex + 1, 0, movedLeg);
      setPendingMove({ before: storedLegs, after });
      try {
        const placeIds = after.flatMap(({ place }) => place?.id ?? []);
        const undoPatches = await reorderPlaces(database, placeIds);
        showUndoSnackbar(`Moved to position ${toIndex + 1} of ${placeIds.length}`, () =>
          applyPatches(database, undoPatches),
        );
      } catch (error) {
        console.warn('reorderPlaces failed', error);
        setPendingMove(null);
        playHaptic('error');
        showSnackbar('Couldn’t change the order.');
      }
    },
    [database, legs, storedLegs],
  );

  return { ...useMemo(() => describeLegs(legs), [legs]), movePlace };
}

import { useMemo, useState } from 'react';

import { getEndInsertion, proposeInsertion } from '../../domain/route/insertion';
import type { Leg } from '../../domain/route/route';
import type { Placement } from '../../services/places';
import { getFormPosition, toPlaceFields, type PlaceFormValues } from './placeForm';

export interface PlacementChoice {
  /** What `addPlace` is given. */
  placement: Placement;
  /** The index that the new place will have. */
  index: number;
  /** The index that is offered besides the end, or null if there is nothing to choose. */
  offeredIndex: number | null;
  isAtEnd: boolean;
  setIsAtEnd: (isAtEnd: boolean) => void;
  /** Prepares for the next place, which follows the saved one if that went into a chosen leg. */
  advanceIndex: () => void;
}

/** `values` is null for a place that is already in the route. */
export function usePlacement(
  legs: Leg[],
  initialInsertIndex: number | undefined,
  values: PlaceFormValues | null,
): PlacementChoice {
  const [insertIndex, setInsertIndex] = useState(initialInsertIndex);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const draft = values && getFormPosition(values) && toPlaceFields(values, null);
  const { lat, lon, kind, arrivedAt = null } = draft ?? {};

  const proposedIndex = useMemo(() => {
    if (lat === undefined || lon === undefined || kind === undefined) return null;
    const proposal = proposeInsertion(legs, { lat, lon, kind, arrivedAt });
    const end = getEndInsertion(legs);
    const isEnd = proposal?.index === end.index && proposal.waypointCount === end.waypointCount;
    return proposal && !isEnd ? proposal.index : null;
  }, [legs, lat, lon, kind, arrivedAt]);

  const offeredIndex = insertIndex ?? proposedIndex;
  const goesToEnd = isAtEnd || offeredIndex === null;
  return {
    placement: goesToEnd ? 'end' : (insertIndex ?? 'proposed'),
    index: goesToEnd ? legs.length - 1 : offeredIndex,
    offeredIndex,
    isAtEnd,
    setIsAtEnd,
    advanceIndex() {
      setInsertIndex(insertIndex === undefined || isAtEnd ? undefined : insertIndex + 1);
      setIsAtEnd(false);
    },
  };
}

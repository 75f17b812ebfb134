import { useCallback, useMemo, useState } from 'react';

import { combineTracks, previewCombination } from '../../services/import/gpx/combineTours';
import type { GpxTour } from '../../services/import/gpx/gpxTour';
import type { TourRecords } from '../../services/import/importContent';

export interface GpxSelection {
  selectedIds: ReadonlySet<string>;
  toggleTour(tourId: string): void;
  setAllSelected(isSelected: boolean): void;
  /** The number of selected tours that have a track, and so can be combined. */
  trackCount: number;
  /** Null unless the selected tracks are to become one tour. */
  combination: ReturnType<typeof previewCombination> | null;
  setIsCombined(isCombined: boolean): void;
  /** The number of tours that `getRecords` returns. */
  tourCount: number;
  getRecords(): TourRecords[];
}

function collectIds(tours: readonly GpxTour[]): Set<string> {
  return new Set(tours.map((tour) => tour.summary.id));
}

/** A list of places is never combined with the tracks, because it would bend them. */
export function useGpxSelection(tours: readonly GpxTour[]): GpxSelection {
  const [selectedIds, setSelectedIds] = useState(() =>
    collectIds(tours.filter((tour) => !tour.original)),
  );
  const [isCombined, setIsCombined] = useState(false);

  const toggleTour = useCallback((tourId: string) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(tourId)) ids.add(tourId);
      return ids;
    });
  }, []);

  const tracks = useMemo(
    () => tours.filter((tour) => selectedIds.has(tour.summary.id) && tour.gapDistanceM !== null),
    [tours, selectedIds],
  );
  const combination = useMemo(
    () => (isCombined && tracks.length > 1 ? previewCombination(tracks) : null),
    [isCombined, tracks],
  );
  const separateRecords = tours
    .filter((tour) => selectedIds.has(tour.summary.id))
    .filter((tour) => !combination || tour.gapDistanceM === null)
    .map((tour) => tour.records);

  return {
    selectedIds,
    toggleTour,
    setAllSelected: (isSelected) => setSelectedIds(collectIds(isSelected ? tours : [])),
    trackCount: tracks.length,
    combination,
    setIsCombined,
    tourCount: separateRecords.length + (combination ? 1 : 0),
    getRecords: () => (combination ? [combineTracks(tracks), ...separateRecords] : separateRecords),
  };
}

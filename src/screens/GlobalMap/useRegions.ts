import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapLayers } from '../../db/mapLayers';
import type { Bounds } from '../../domain/geo/bounds';
import { splitIntoRegions } from '../../domain/map/regions';
import { useFilterStore } from '../../stores/filterStore';

const NO_BOXES: Bounds[] = [];

interface Regions {
  /** The bounds of each tour in the current region. */
  boxes: Bounds[];
  /** The number of tours in the other regions. */
  otherTourCount: number;
  selectNextRegion: () => void;
}

/** Steps through the regions of `lines`, and returns to the largest when the filter changes. */
export function useRegions(lines: MapLayers['lines']): Regions {
  const { width } = useWindowDimensions();
  const filter = useFilterStore();
  const [selection, setSelection] = useState({ filter, index: 0 });
  const regions = useMemo(
    () =>
      splitIntoRegions(
        lines.map((line) => line.bounds),
        width,
      ),
    [lines, width],
  );
  const index =
    selection.filter === filter && selection.index < regions.length ? selection.index : 0;
  const boxes = regions[index]?.boxes ?? NO_BOXES;
  return {
    boxes,
    otherTourCount: lines.length - boxes.length,
    selectNextRegion: () => setSelection({ filter, index: (index + 1) % regions.length }),
  };
}

import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

import type { PlaceItem } from './usePlaceOrder';

/** An animated scroll mounts every row that it passes. */
const MAX_ANIMATED_ITEM_COUNT = 50;

export interface PlaceSelection {
  placeId: string;
  source: 'map' | 'list';
}

interface PlaceScrolling {
  listRef: RefObject<FlatList<PlaceItem> | null>;
  onContentSizeChange: () => void;
}

/** Scrolls the list to a place that is selected on the map, and to one that has been added. */
export function usePlaceScrolling(
  items: PlaceItem[],
  selection: PlaceSelection | null,
  getItemOffset: (index: number) => number,
): PlaceScrolling {
  const listRef = useRef<FlatList<PlaceItem>>(null);
  const laidOutIds = useRef<Set<string>>(null);

  function scrollToPlace(placeId: string | undefined): void {
    const item = items.find(({ place }) => place.id === placeId);
    const animated = items.length <= MAX_ANIMATED_ITEM_COUNT;
    if (item) listRef.current?.scrollToOffset({ offset: getItemOffset(item.index), animated });
  }

  const revealPlace = useEffectEvent(scrollToPlace);
  useEffect(() => {
    if (selection?.source === 'map') revealPlace(selection.placeId);
  }, [selection]);

  // A list cannot scroll to a row until its content has been laid out with that row.
  function onContentSizeChange(): void {
    const previousIds = laidOutIds.current;
    const ids = items.map(({ place }) => place.id);
    laidOutIds.current = new Set(ids);
    if (previousIds) scrollToPlace(ids.filter((id) => !previousIds.has(id)).at(-1));
    else scrollToPlace(selection?.placeId);
  }

  return { listRef, onContentSizeChange };
}

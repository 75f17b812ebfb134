/** The number of one tour's places that share `key`, such as a kind or a country. */
export interface TourPlaceCount<Key> {
  tourId: string;
  key: Key;
  placeCount: number;
}

export interface PlaceTotal<Key> {
  key: Key;
  placeCount: number;
  tourIds: string[];
}

/** Sums the counts that belong to `tours` by key, most places first. */
export function sumPlaceCounts<Key extends string>(
  counts: readonly TourPlaceCount<Key>[],
  tours: readonly { id: string }[],
): PlaceTotal<Key>[] {
  const includedIds = new Set(tours.map((tour) => tour.id));
  const groups = new Map<Key, PlaceTotal<Key>>();
  for (const { tourId, key, placeCount } of counts) {
    if (!includedIds.has(tourId)) continue;
    const group = groups.get(key) ?? { key, placeCount: 0, tourIds: [] };
    group.placeCount += placeCount;
    group.tourIds.push(tourId);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (a, b) => b.placeCount - a.placeCount || (a.key < b.key ? -1 : 1),
  );
}

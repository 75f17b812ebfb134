import { useEffect, useRef, useState } from 'react';

import type { MapViewHandle } from '../../device/map';

const TIMEOUT_MS = 12_000;
const MAX_CACHED_SNAPSHOT_COUNT = 12;

/** In memory only: Google's terms do not allow storing imagery. */
const snapshotUriByKey = new Map<string, string>();

function cacheSnapshot(key: string, uri: string): void {
  const [oldestKey] = snapshotUriByKey.keys();
  if (oldestKey && snapshotUriByKey.size >= MAX_CACHED_SNAPSHOT_COUNT) {
    snapshotUriByKey.delete(oldestKey);
  }
  snapshotUriByKey.set(key, uri);
}

/**
 * While `isLoading`, the caller mounts a map with `mapRef` and `onTilesLoad`, because Google's
 * snapshot shows only a mounted map. The caller must be remounted when `key` changes.
 */
export function useSatelliteSnapshot(key: string, isEnabled: boolean) {
  const mapRef = useRef<MapViewHandle>(null);
  const [uri, setUri] = useState(snapshotUriByKey.get(key));
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = isEnabled && uri === undefined && !hasFailed;

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setHasFailed(true), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  async function onTilesLoad() {
    try {
      const snapshotUri = await mapRef.current?.takeSnapshot();
      if (snapshotUri) cacheSnapshot(key, snapshotUri);
      setUri(snapshotUri);
    } catch {
      setHasFailed(true);
    }
  }

  return { mapRef, uri, isLoading, onTilesLoad, retry: () => setHasFailed(false) };
}

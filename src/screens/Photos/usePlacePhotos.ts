import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { LOGBOOK_TOPIC } from '../../db/topics';
import type { PhotoAccess } from '../../device/photoLibrary';
import { useDatabase } from '../../hooks/useDatabase';
import { useDevice } from '../../hooks/useDevice';
import { findPlacePhotos, type PlacePhotos } from '../../services/photos/findPlacePhotos';
import { useSettingsStore } from '../../stores/settingsStore';
import { PHOTOS_KEY, usePhotoAccess, useRefreshPhotos } from './usePhotoAccess';

export type PhotoSearch =
  | { status: 'searching'; fraction: number | undefined }
  | { status: 'noAccess' | 'noDate' | 'failed' }
  | ({ status: 'complete' } & PlacePhotos);

interface PlacePhotosState {
  access: PhotoAccess | undefined;
  search: PhotoSearch;
}

/** Searches while the screen has the focus, and again after any change that affects the matches. */
export function usePlacePhotos(placeId: string): PlacePhotosState {
  const database = useDatabase();
  const { photoLibrary } = useDevice();
  const photoRadiusM = useSettingsStore((settings) => settings.photoRadiusM);
  const photoWindowH = useSettingsStore((settings) => settings.photoWindowH);
  const { data: access, isError: hasAccessFailed } = usePhotoAccess();
  const refreshPhotos = useRefreshPhotos();
  const isFocused = useIsFocused();
  const [fraction, setFraction] = useState<number>();
  const canRead = access === 'full' || access === 'limited';

  useEffect(() => {
    if (canRead && isFocused) return photoLibrary.subscribe(refreshPhotos);
  }, [canRead, isFocused, photoLibrary, refreshPhotos]);

  const settings = { photoRadiusM, photoWindowH };

  function searchLibrary({ signal }: { signal: AbortSignal }): Promise<PlacePhotos | null> {
    setFraction(undefined);
    const options = { signal, onProgress: setFraction };
    return findPlacePhotos({ database, photoLibrary }, placeId, settings, options);
  }

  const { data, isError } = useQuery({
    queryKey: [LOGBOOK_TOPIC, PHOTOS_KEY, placeId, settings, access],
    // React Query aborts the signal when the query loses its last subscriber.
    queryFn: canRead ? searchLibrary : skipToken,
    subscribed: isFocused,
    // The library can change while no screen is listening.
    staleTime: 0,
  });

  function getSearch(): PhotoSearch {
    if (access !== undefined && !canRead) return { status: 'noAccess' };
    if (data === null) return { status: 'noDate' };
    if (data) return { status: 'complete', ...data };
    return isError || hasAccessFailed ? { status: 'failed' } : { status: 'searching', fraction };
  }
  return { access, search: getSearch() };
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { PhotoAccess } from '../../device/photoLibrary';
import { useDevice } from '../../hooks/useDevice';

/** Part of the key of every query that reads the photo library. */
export const PHOTOS_KEY = 'photos';

/** Returns a function that reads the permission and the matches again. */
export function useRefreshPhotos(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const filters = {
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey.includes(PHOTOS_KEY),
    };
    // Invalidation alone would not restart a first search that listed the library before the change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient]);
}

/** Refreshes on each return to the app: the system settings and the gallery send no event. */
export function usePhotoAccess(): UseQueryResult<PhotoAccess> {
  const { photoLibrary } = useDevice();
  const refreshPhotos = useRefreshPhotos();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPhotos();
    });
    return () => subscription.remove();
  }, [refreshPhotos]);

  return useQuery({
    queryKey: [PHOTOS_KEY, 'access'],
    queryFn: photoLibrary.getAccess,
    staleTime: 0,
  });
}

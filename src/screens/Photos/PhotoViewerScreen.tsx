import { useState } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { RecordFallback } from '../../components/RecordFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { PhotoMatch } from '../../domain/photos/matching';
import { usePlace } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MissingPhoto } from './PhotoPage';
import { PhotoPager } from './PhotoPager';
import { useRefreshPhotos } from './usePhotoAccess';
import { usePlacePhotos } from './usePlacePhotos';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { placeId, assetId } = route.params;
  const placeQuery = usePlace(placeId);
  const { search } = usePlacePhotos(placeId);
  const refreshPhotos = useRefreshPhotos();
  // The pages are fixed by the first result, so that a change to the library shifts none of them.
  const [pages, setPages] = useState<PhotoMatch[] | null>(null);
  if (pages === null && search.status === 'complete') setPages(search.matches);

  const place = placeQuery.data;
  if (!place) {
    return (
      <RecordFallback title="Photos" backIcon="close" recordName="place" queries={[placeQuery]} />
    );
  }

  const initialIndex = pages?.findIndex((match) => match.assetId === assetId) ?? -1;
  if (pages && initialIndex >= 0) {
    const availableMatches = search.status === 'complete' ? search.matches : pages;
    return (
      <PhotoPager
        place={place}
        pages={pages}
        availableMatches={search.status === 'noAccess' ? [] : availableMatches}
        initialIndex={initialIndex}
      />
    );
  }

  function renderContent() {
    if (search.status === 'searching') return <Skeleton height={320} />;
    if (search.status === 'failed') {
      return <ErrorState title="Couldn’t open this photo" onRetry={refreshPhotos} />;
    }
    return (
      <MissingPhoto>
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </MissingPhoto>
    );
  }
  return (
    <Screen title={place.name} backIcon="close">
      {renderContent()}
    </Screen>
  );
}

import { RecordFallback } from '../../components/RecordFallback';
import { getLiveRecord } from '../../db/recordReader';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import { useTourRoute } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { PlaceEditor } from './PlaceEditor';

export function PlaceEditScreen({ route }: ScreenProps<'PlaceEdit'>) {
  const { tourId, placeId, position, insertIndex } = route.params;
  const title = placeId ? 'Edit place' : 'New place';
  const routeQuery = useTourRoute(tourId);
  const snapshot = useFormSnapshot(async (database) => {
    const tour = await getLiveRecord(database, 'tours', tourId);
    const storedPlace = placeId ? await getLiveRecord(database, 'places', placeId) : null;
    return tour && (storedPlace || !placeId) ? { tour, storedPlace } : null;
  });

  if (!snapshot.data || !routeQuery.data) {
    return (
      <RecordFallback
        title={title}
        backIcon="close"
        recordName={placeId ? 'place' : 'tour'}
        queries={[snapshot, routeQuery]}
      />
    );
  }
  return (
    <PlaceEditor
      {...snapshot.data}
      title={title}
      legs={routeQuery.data}
      initialPosition={position}
      insertIndex={insertIndex}
    />
  );
}

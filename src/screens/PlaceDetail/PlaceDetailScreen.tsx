import { RecordFallback } from '../../components/RecordFallback';
import { usePlace, useTour } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { PlaceDetail } from './PlaceDetail';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const placeQuery = usePlace(route.params.placeId);
  const tourQuery = useTour(placeQuery.data?.tourId);

  if (!placeQuery.data || !tourQuery.data) {
    return <RecordFallback title="Place" recordName="place" queries={[placeQuery, tourQuery]} />;
  }
  return <PlaceDetail place={placeQuery.data} tour={tourQuery.data} />;
}

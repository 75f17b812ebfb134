import { RecordFallback } from '../../components/RecordFallback';
import { useTour, useTourRoute } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { TourDetail } from './TourDetail';

export function TourDetailScreen({ navigation, route }: ScreenProps<'TourDetail'>) {
  const { tourId, tab = 'places' } = route.params;
  const tourQuery = useTour(tourId);
  const routeQuery = useTourRoute(tourId);

  if (!tourQuery.data || !routeQuery.data) {
    return <RecordFallback title="Tour" recordName="tour" queries={[tourQuery, routeQuery]} />;
  }
  return (
    <TourDetail
      key={tourId}
      tour={tourQuery.data}
      legs={routeQuery.data}
      tab={tab}
      onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })}
    />
  );
}

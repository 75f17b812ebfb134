import { isRecordLoading, RecordFallback } from '../../components/RecordFallback';
import { useTour, useTourRoute } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { TourDetail } from './TourDetail';
import { TourSkeleton } from './TourSkeleton';

export function TourDetailScreen({ navigation, route }: ScreenProps<'TourDetail'>) {
  const { tourId, tab = 'places' } = route.params;
  const tourQuery = useTour(tourId);
  const routeQuery = useTourRoute(tourId);

  if (!tourQuery.data || !routeQuery.data) {
    const queries = [tourQuery, routeQuery];
    if (isRecordLoading(queries)) return <TourSkeleton tab={tab} />;
    return <RecordFallback title="Tour" recordName="tour" queries={queries} />;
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

import { RecordFallback } from '../../components/RecordFallback';
import { useTour, useTourRoute } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { PathEditor } from './PathEditor';

export function PathEditScreen({ route }: ScreenProps<'PathEdit'>) {
  const tour = useTour(route.params.tourId);
  const legs = useTourRoute(route.params.tourId);
  if (tour.data && legs.data) return <PathEditor tour={tour.data} legs={legs.data} />;
  return <RecordFallback title="Correct the path" recordName="tour" queries={[tour, legs]} />;
}

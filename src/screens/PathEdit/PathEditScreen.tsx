import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useTour, useTourRoute } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { PathEditor } from './PathEditor';

export function PathEditScreen({ route }: ScreenProps<'PathEdit'>) {
  const tour = useTour(route.params.tourId);
  const legs = useTourRoute(route.params.tourId);
  if (tour.data && legs.data) return <PathEditor tour={tour.data} legs={legs.data} />;

  function renderState() {
    if (tour.isError || legs.isError) {
      const reload = () => void Promise.all([tour.refetch(), legs.refetch()]);
      return <ErrorState title="Couldn’t open this path" onRetry={reload} />;
    }
    if (tour.data === null) {
      const message = 'You can restore it in Settings, under Recently deleted.';
      return (
        <EmptyState icon="trash-can-outline" title="This tour was deleted" message={message} />
      );
    }
    return <Skeleton count={1} height={420} />;
  }

  return <Screen title="Correct the path">{renderState()}</Screen>;
}

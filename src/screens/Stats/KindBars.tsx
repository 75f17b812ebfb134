import { PlaceKindBar } from '../../components/PlaceKindBar';
import type { PlaceKind } from '../../domain/records';
import type { PlaceTotal } from '../../domain/stats/placeCounts';
import { ListSection } from './ListSection';

export function KindBars({ kinds }: { kinds: PlaceTotal<PlaceKind>[] }) {
  const maxPlaceCount = Math.max(...kinds.map(({ placeCount }) => placeCount));
  return (
    <ListSection title="Top place kinds" expandLabel="Show all kinds">
      {kinds.map(({ key, placeCount }) => (
        <PlaceKindBar key={key} kind={key} placeCount={placeCount} maxPlaceCount={maxPlaceCount} />
      ))}
    </ListSection>
  );
}

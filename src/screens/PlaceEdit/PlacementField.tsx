import { ChoiceChips } from '../../components/ChoiceChips';
import type { Leg } from '../../domain/route/route';
import type { PlacementChoice } from './usePlacement';

function describeIndex(legs: Leg[], index: number): string {
  const previousPlace = legs[index]?.place;
  const nextPlace = legs[index + 1]?.place;
  if (!nextPlace) return 'Where the path passes it';
  return previousPlace ? `After ${previousPlace.name}` : `Before ${nextPlace.name}`;
}

export function PlacementField({ legs, choice }: { legs: Leg[]; choice: PlacementChoice }) {
  if (choice.offeredIndex === null) return null;
  return (
    <ChoiceChips
      label="Position in the route"
      options={{
        offered: { label: describeIndex(legs, choice.offeredIndex), icon: 'map-marker-path' },
        end: { label: 'At the end', icon: 'ray-end' },
      }}
      value={choice.isAtEnd ? 'end' : 'offered'}
      onChange={(value) => choice.setIsAtEnd(value === 'end')}
    />
  );
}

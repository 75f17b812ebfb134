import { FlatList, StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import type { Place } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { formatCount } from '../../format/numbers';

interface ClearLegSheetProps {
  isOpen: boolean;
  legs: readonly Leg[];
  onClear: (leg: Leg) => void;
  onClose: () => void;
}

function getLegName(from: Place | null, to: Place | null | undefined): string {
  if (from && to) return `${from.name} to ${to.name}`;
  if (from) return `After ${from.name}`;
  return to ? `Before ${to.name}` : 'The whole path';
}

export function ClearLegSheet({ isOpen, legs, onClear, onClose }: ClearLegSheetProps) {
  const recordedLegs = legs
    .map((leg, index) => ({ leg, name: getLegName(leg.place, legs[index + 1]?.place) }))
    .filter(({ leg }) => leg.waypoints.length > 0);

  return (
    <Sheet
      isOpen={isOpen}
      isFullHeight
      onClose={onClose}
      title="Clear a leg"
      subtitle="Its places stay, joined by a straight line."
    >
      <FlatList
        data={recordedLegs}
        keyExtractor={({ leg }) => leg.place?.id ?? 'first'}
        contentContainerStyle={styles.list}
        renderItem={({ item: { leg, name } }) => (
          <ListRow
            icon="vector-polyline-remove"
            title={name}
            subtitle={formatCount(leg.waypoints.length, 'waypoint')}
            trailing={null}
            onPress={() => {
              onClose();
              onClear(leg);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});

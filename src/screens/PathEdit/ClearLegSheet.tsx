import { FlatList, StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import type { Place } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { formatCount } from '../../format/numbers';

/** More legs than this get a virtualised list at full height. */
const MAX_SHORT_LIST_LENGTH = 10;

interface NamedLeg {
  key: string;
  name: string;
  leg: Leg;
}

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
    .map((leg, index) => ({
      key: leg.place?.id ?? 'first',
      leg,
      name: getLegName(leg.place, legs[index + 1]?.place),
    }))
    .filter(({ leg }) => leg.waypoints.length > 0);
  const isLongList = recordedLegs.length > MAX_SHORT_LIST_LENGTH;

  const renderLeg = ({ key, name, leg }: NamedLeg) => (
    <ListRow
      key={key}
      icon="vector-polyline-remove"
      title={name}
      subtitle={formatCount(leg.waypoints.length, 'waypoint')}
      trailing={null}
      onPress={() => {
        onClose();
        onClear(leg);
      }}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      isFullHeight={isLongList}
      onClose={onClose}
      title="Clear a leg"
      subtitle="Its places stay, joined by a straight line."
    >
      {isLongList ? (
        <FlatList
          data={recordedLegs}
          renderItem={({ item }) => renderLeg(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>{recordedLegs.map(renderLeg)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});

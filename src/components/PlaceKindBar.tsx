import { StyleSheet, View } from 'react-native';

import { getLegibleColor } from '../config/colorMath';
import { PLACE_KIND_INFO } from '../config/symbols';
import { colors, radii, spacing } from '../config/theme';
import type { PlaceKind } from '../domain/records';
import { formatCount, formatNumber } from '../format/numbers';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface PlaceKindBarProps {
  kind: PlaceKind;
  placeCount: number;
  /** The count at which the bar is full. */
  maxPlaceCount: number;
  color?: string;
}

export function PlaceKindBar(props: PlaceKindBarProps) {
  const { kind, placeCount, maxPlaceCount, color = colors.primary } = props;
  const { label, icon } = PLACE_KIND_INFO[kind];
  const width = `${(100 * placeCount) / maxPlaceCount}%` as const;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(placeCount, 'place')}`}
      style={styles.row}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.details}>
        <Row style={styles.labels}>
          <Text variant="row">{label}</Text>
          <Text variant="row">{formatNumber(placeCount)}</Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width, backgroundColor: getLegibleColor(color) }]} />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  details: { flex: 1, gap: spacing.sm },
  labels: { justifyContent: 'space-between' },
  track: { borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
});

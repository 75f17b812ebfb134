import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyAlpha, getLegibleColor } from '../../config/colorMath';
import { colors, sizes, spacing } from '../../config/theme';
import { formatDistance } from '../../format/numbers';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSettingsStore } from '../../stores/settingsStore';
import { TILE_SIZE } from './placeListMetrics';

interface LegRowProps {
  distanceM: number;
  color: string;
  height: number;
  /** Completes the button's accessible name, such as "after Vík". */
  positionLabel: string;
  onAddPlace: () => void;
}

export function LegRow({ distanceM, color, height, positionLabel, onAddPlace }: LegRowProps) {
  const unit = useSettingsStore((settings) => settings.unit);
  const isNarrow = useIsNarrowWindow();
  const lineColor = applyAlpha(getLegibleColor(color), 0.45);
  // The button extends over the row above. Below, the list's next cell would win the hit test.
  const overlap = Math.max(0, sizes.touchTarget - height);
  return (
    <Row style={[styles.row, { height }]}>
      <View style={styles.lineColumn}>
        <View style={[styles.line, { backgroundColor: lineColor }]} />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {formatDistance(distanceM, unit)}
      </Text>
      <Touchable
        aria-label={`Add a place here, ${positionLabel}`}
        onPress={() => onAddPlace()}
        style={[styles.button, { marginTop: -overlap, paddingTop: overlap }]}
      >
        <Icon name="plus" size={14} color={colors.primary} />
        <Text variant="caption" numberOfLines={1} style={styles.buttonLabel}>
          {isNarrow ? 'Add here' : 'Add a place here'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter + sizes.touchTarget },
  lineColumn: { width: TILE_SIZE, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, borderRadius: 1 },
  button: {
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
  },
  buttonLabel: { flexShrink: 1 },
});

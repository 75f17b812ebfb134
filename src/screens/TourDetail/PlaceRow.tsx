import { memo } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Icon } from '../../components/Icon';
import { SymbolTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PLACE_KIND_INFO } from '../../config/symbols';
import { colors, radii, spacing } from '../../config/theme';
import type { Place } from '../../domain/records';
import { formatVisit } from '../../format/places';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { DRAG_HANDLE_WIDTH, TILE_SIZE } from './placeListMetrics';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface PlaceRowProps {
  place: Place;
  index: number;
  placeCount: number;
  tourColor: string;
  height: number;
  isSelected: boolean;
  isDragging: boolean;
  onPress: (place: Place, isSelected: boolean) => void;
  onDragStart: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const PlaceRow = memo(function PlaceRow(props: PlaceRowProps) {
  const { place, index, placeCount, tourColor, height, isSelected, isDragging, onMove } = props;
  const isNarrow = useIsNarrowWindow();
  // A track's ends are imported as places named after their kinds.
  const details = [PLACE_KIND_INFO[place.kind].label, formatVisit(place)].filter(
    (detail) => detail && detail !== place.name,
  );
  const moveActions = [
    ...(index === 0 ? [] : [MOVE_UP_ACTION]),
    ...(index === placeCount - 1 ? [] : [MOVE_DOWN_ACTION]),
  ];

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === MOVE_UP_ACTION.name) onMove(index, index - 1);
    if (actionName === MOVE_DOWN_ACTION.name) onMove(index, index + 1);
  }

  return (
    <Row gap={0} style={[styles.row, (isSelected || isDragging) && styles.raised, { height }]}>
      <Touchable
        testID="place-row"
        aria-label={[place.name, ...details].join(', ')}
        accessibilityState={{ selected: isSelected }}
        accessibilityHint={isSelected ? 'Opens the place' : 'Shows the place on the map'}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleAction}
        hasHaptic
        onPress={() => props.onPress(place, isSelected)}
        style={styles.target}
      >
        <SymbolTile
          symbol={place.symbol}
          color={place.color ?? tourColor}
          size={TILE_SIZE}
          variant={isSelected ? 'solid' : 'tinted'}
        />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={1}>
            {place.name}
          </Text>
          {details.length > 0 && (
            <Text variant="metadata" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
        {isSelected && (
          <Row gap={0}>
            {!isNarrow && (
              <Text variant="label" color={colors.highlight}>
                Open
              </Text>
            )}
            <Icon name="chevron-right" size={20} color={colors.highlight} />
          </Row>
        )}
      </Touchable>
      {moveActions.length > 0 && (
        // A screen reader reorders through the row's actions instead.
        <Pressable
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          onPressIn={props.onDragStart}
          style={styles.dragHandle}
        >
          <Icon name="drag-horizontal-variant" color={colors.textSecondary} />
        </Pressable>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.md, alignItems: 'stretch', borderRadius: radii.button },
  raised: { backgroundColor: colors.raised },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
  },
  texts: { flex: 1 },
  dragHandle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});

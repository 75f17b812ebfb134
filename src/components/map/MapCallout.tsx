import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geo/coordinates';
import { isPositionVisible, toScreenPoint } from '../../domain/map/viewport';
import { Icon } from '../Icon';
import { SymbolTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { MapCamera } from './useMapCamera';

export interface CalloutItem {
  id: string;
  title: string;
  subtitle: string;
  color: string;
  symbol: string;
  onPress: () => void;
}

interface MapCalloutProps {
  camera: MapCamera;
  position: LatLon;
  items: CalloutItem[];
}

const WIDTH = 296;
const ROW_HEIGHT = 62;
/** Half a row stays visible, which shows that the list scrolls. */
const MAX_HEIGHT = 3.5 * ROW_HEIGHT;
const ANCHOR_GAP = 28;

function CalloutRow({ item, hasSymbol }: { item: CalloutItem; hasSymbol: boolean }) {
  return (
    <Touchable
      aria-label={`${item.title}, ${item.subtitle}`}
      style={styles.row}
      onPress={item.onPress}
    >
      {hasSymbol && <SymbolTile symbol={item.symbol} color={item.color} size={36} />}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="metadata" numberOfLines={2}>
          {item.subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.primary} />
    </Touchable>
  );
}

/**
 * A card beside `position`, hidden while the camera moves. It lies over the map, because a native
 * callout is a bitmap, and takes no press on iOS with Google.
 */
export function MapCallout({ camera: { viewport, isMoving }, position, items }: MapCalloutProps) {
  const [height, setHeight] = useState(ROW_HEIGHT);
  if (!viewport || isMoving || !isPositionVisible(viewport, position)) return null;

  const { size, padding } = viewport;
  const { x, y } = toScreenPoint(viewport, position);
  const left = Math.max(spacing.md, Math.min(x - WIDTH / 2, size.width - WIDTH - spacing.md));
  const spaceAbove = y - ANCHOR_GAP - padding.top;
  const spaceBelow = size.height - padding.bottom - y - ANCHOR_GAP;
  const isAbove = spaceAbove > height || spaceAbove > spaceBelow;
  const maxHeight = Math.min(MAX_HEIGHT, Math.max(spaceAbove, spaceBelow, ROW_HEIGHT));
  const edge = isAbove ? { bottom: size.height - y + ANCHOR_GAP } : { top: y + ANCHOR_GAP };

  return (
    <View
      testID="map-callout"
      aria-live="polite"
      style={[styles.card, edge, { left, maxHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => <CalloutRow item={item} hasSymbol={items.length > 1} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: WIDTH,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
    boxShadow: [{ offsetX: 0, offsetY: 8, blurRadius: 24, color: colors.backdrop }],
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});

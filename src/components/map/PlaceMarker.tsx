import { StyleSheet, View } from 'react-native';

import { getGlyphColor } from '../../config/colorMath';
import { mapColors } from '../../config/mapStyle';
import { getSymbolIcon } from '../../config/symbols';
import { colors, fonts, radii, sizes } from '../../config/theme';
import type { MapMarker } from '../../device/map';
import { LABEL_HEIGHT, LABEL_OFFSET, type MarkerLabel } from '../../domain/map/labels';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const MARKER_BOX_SIZE = 48;
const CENTER = MARKER_BOX_SIZE / 2;

interface PlaceMarkerProps {
  /** Null draws the neutral disc of a cluster that spans several tours. */
  appearance: { color: string; symbol: string } | null;
  placeCount?: number;
  label?: MarkerLabel;
  isSelected?: boolean;
}

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** The distance from the left edge of the marker's box to the center of its disc. */
function getAnchorX(label: MarkerLabel | undefined): number {
  return Math.max(CENTER, -(label?.left ?? 0));
}

export function PlaceMarker({ appearance, placeCount = 1, label, isSelected }: PlaceMarkerProps) {
  const anchorX = getAnchorX(label);
  return (
    <View aria-hidden>
      <View
        style={[styles.halo, isSelected && styles.selectedHalo, { marginLeft: anchorX - CENTER }]}
      >
        {appearance ? (
          <View style={[styles.disc, { backgroundColor: appearance.color }]}>
            <Icon
              name={getSymbolIcon(appearance.symbol)}
              size={16}
              color={getGlyphColor(appearance.color)}
            />
          </View>
        ) : (
          <View style={[styles.disc, styles.clusterDisc]}>
            <Text allowFontScaling={false} style={styles.clusterCount}>
              {abbreviateCount(placeCount)}
            </Text>
          </View>
        )}
        {appearance && placeCount > 1 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} style={styles.badgeCount}>
              {abbreviateCount(placeCount)}
            </Text>
          </View>
        )}
      </View>
      {label ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          align="center"
          style={[styles.label, { marginLeft: anchorX + label.left, width: label.width }]}
        >
          {label.text}
        </Text>
      ) : null}
    </View>
  );
}

export function createMarkerContent(
  props: PlaceMarkerProps,
): Pick<MapMarker, 'content' | 'contentKey' | 'size' | 'anchor'> {
  const { label } = props;
  const anchorX = getAnchorX(label);
  const width = anchorX + Math.max(CENTER, label ? label.left + label.width : 0);
  const height = label ? CENTER + LABEL_OFFSET + LABEL_HEIGHT : MARKER_BOX_SIZE;
  return {
    content: <PlaceMarker {...props} />,
    contentKey: JSON.stringify(props),
    size: { width, height },
    anchor: { x: anchorX, y: CENTER },
  };
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  halo: { ...centered, width: MARKER_BOX_SIZE, height: MARKER_BOX_SIZE, borderRadius: CENTER },
  selectedHalo: { backgroundColor: mapColors.halo },
  disc: {
    ...centered,
    width: sizes.marker,
    height: sizes.marker,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
  clusterDisc: { width: 36, height: 36, backgroundColor: colors.card },
  clusterCount: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 16 },
  badge: {
    ...centered,
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 17,
    height: 17,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.card,
  },
  badgeCount: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 13 },
  label: {
    marginTop: LABEL_OFFSET - CENTER,
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    textShadowColor: colors.black,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});

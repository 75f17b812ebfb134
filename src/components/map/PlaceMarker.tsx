import { StyleSheet, View } from 'react-native';

import { getGlyphColor } from '../../config/colorMath';
import { mapColors } from '../../config/mapStyle';
import { getSymbolIcon } from '../../config/symbols';
import { colors, fonts, radii, sizes } from '../../config/theme';
import type { MapMarker } from '../../device/map';
import { getLabelWidth, LABEL_HEIGHT, LABEL_OFFSET } from '../../domain/map/labels';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const MARKER_BOX_SIZE = 48;
const CENTER = MARKER_BOX_SIZE / 2;

interface PlaceMarkerProps {
  /** Null draws the neutral disc of a cluster that spans several tours. */
  appearance: { color: string; symbol: string } | null;
  placeCount?: number;
  label?: string | null;
  isSelected?: boolean;
}

function formatCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

export function PlaceMarker({ appearance, placeCount = 1, label, isSelected }: PlaceMarkerProps) {
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.halo, isSelected && styles.selectedHalo]}>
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
              {formatCount(placeCount)}
            </Text>
          </View>
        )}
        {appearance && placeCount > 1 && (
          <View style={styles.badge}>
            <Text allowFontScaling={false} style={styles.badgeCount}>
              {formatCount(placeCount)}
            </Text>
          </View>
        )}
      </View>
      {label ? (
        <Text allowFontScaling={false} numberOfLines={1} align="center" style={styles.label}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

export function createMarkerContent(
  props: PlaceMarkerProps,
): Pick<MapMarker, 'content' | 'contentKey' | 'size' | 'anchor'> {
  const width = Math.max(MARKER_BOX_SIZE, props.label ? getLabelWidth(props.label) : 0);
  const height = props.label ? CENTER + LABEL_OFFSET + LABEL_HEIGHT : MARKER_BOX_SIZE;
  return {
    content: <PlaceMarker {...props} />,
    contentKey: JSON.stringify(props),
    size: { width, height },
    anchor: { x: width / 2, y: CENTER },
  };
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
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
    alignSelf: 'stretch',
    marginTop: LABEL_OFFSET - CENTER,
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    textShadowColor: colors.black,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});

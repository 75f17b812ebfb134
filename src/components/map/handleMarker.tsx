import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../config/mapStyle';
import { colors, radii, sizes } from '../../config/theme';
import type { MapMarker } from '../../device/map';
import { roundPosition, type LatLon } from '../../domain/geo/coordinates';

/** A small marker on the line, such as a waypoint that can be dragged. */
export interface RouteHandle {
  id: string;
  position: LatLon;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress?: () => void;
  onDragEnd?: (position: LatLon) => void;
}

const HANDLE_Z_INDEX = 4;
const BOX_SIZE = sizes.touchTarget;

export function createHandleMarker({ isSelected, onDragEnd, ...handle }: RouteHandle): MapMarker {
  return {
    ...handle,
    content: (
      <View style={[styles.box, isSelected && styles.selectedBox]}>
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      </View>
    ),
    contentKey: isSelected ? 'selected' : 'default',
    size: { width: BOX_SIZE, height: BOX_SIZE },
    anchor: { x: BOX_SIZE / 2, y: BOX_SIZE / 2 },
    zIndex: HANDLE_Z_INDEX + (isSelected ? 1 : 0),
    onDragEnd: onDragEnd && ((position) => onDragEnd(roundPosition(position))),
  };
}

const styles = StyleSheet.create({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedBox: { backgroundColor: mapColors.halo },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.casing,
    backgroundColor: colors.white,
  },
  selectedDot: { width: 20, height: 20, backgroundColor: colors.highlight },
});

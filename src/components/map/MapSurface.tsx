import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../config/theme';
import type { MapViewProps } from '../../device/map';
import { useDevice } from '../../hooks/useDevice';
import { useSettingsStore } from '../../stores/settingsStore';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The device's map in the chosen style, or an explanation in a build without a Maps key. */
export function MapSurface(props: Omit<MapViewProps, 'mapStyle'>) {
  const { map } = useDevice();
  const mapStyle = useSettingsStore((settings) => settings.mapStyle);
  if (map.isAvailable) return <map.MapView mapStyle={mapStyle} {...props} />;

  const { top, bottom } = props.padding;
  return (
    <View style={[styles.notice, { paddingTop: top, paddingBottom: bottom }]}>
      <Icon name="map-marker-off-outline" size={32} color={colors.textSecondary} />
      <Text variant="heading" align="center">
        No map in this build
      </Text>
      <Text variant="metadata" align="center">
        This copy of Wendlog was built without a Google Maps key. You can still add places by search
        or coordinates, and everything else works.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.mapWater,
  },
});

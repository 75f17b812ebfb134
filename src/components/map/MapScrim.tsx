import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mapColors } from '../../config/mapStyle';

const HEIGHT_BELOW_STATUS_BAR = 110;

/** Darkens the top of a map, so that the status bar and the controls read on any imagery. */
export function MapScrim() {
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
  return (
    <LinearGradient
      colors={[mapColors.scrim, mapColors.scrimEnd]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

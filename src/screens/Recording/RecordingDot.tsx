import { StyleSheet, View } from 'react-native';

import { applyAlpha } from '../../config/colorMath';
import { colors, radii } from '../../config/theme';

export function RecordingDot({ size }: { size: number }) {
  return (
    <View style={[styles.halo, { width: size, height: size, padding: size / 4 }]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill, backgroundColor: applyAlpha(colors.highlight, 0.25) },
  dot: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.highlight },
});

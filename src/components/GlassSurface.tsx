import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '../config/theme';

/** The blurred, bordered surface of whatever floats over a map or a list. A pill by default. */
export function GlassSurface({ style, children, ...props }: ViewProps) {
  return (
    <View style={[styles.surface, style]} {...props}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.tint} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.glass },
});

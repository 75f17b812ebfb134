import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { GlassSurface } from '../../components/GlassSurface';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyAlpha } from '../../config/colorMath';
import type { IconName } from '../../config/icons';
import { colors, radii, spacing } from '../../config/theme';

/** The space above the bottom inset that the list keeps free for the bar. */
export const TOURS_BAR_CLEARANCE = 104;

const FADE_COLORS = [applyAlpha(colors.background, 0), colors.background] as const;

function BarButton(props: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={props.label} onPress={() => props.onPress()} style={styles.barButton}>
      <Icon name={props.icon} />
      <Text variant="caption" color={colors.text} maxFontSizeMultiplier={1.3}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function ToursBar() {
  const navigation = useNavigation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      <LinearGradient colors={FADE_COLORS} locations={[0, 0.7]} style={styles.fade} />
      <GlassSurface style={styles.bar}>
        <BarButton
          icon="map-outline"
          label="Map"
          onPress={() => navigation.navigate('GlobalMap')}
        />
        <Button
          label="New tour"
          icon="plus"
          onPress={() => navigation.navigate('TourEdit')}
          style={styles.newTour}
        />
        <BarButton icon="chart-bar" label="Stats" onPress={() => navigation.navigate('Stats')} />
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  barButton: {
    flex: 1,
    minWidth: 52,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  newTour: { flexShrink: 1, minHeight: 48, paddingHorizontal: 22, borderRadius: radii.pill },
});

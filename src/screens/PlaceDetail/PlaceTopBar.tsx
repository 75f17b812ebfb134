import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../config/theme';

/** The scroll offsets between which the heading passes under the bar. */
const FADE_RANGE = [110, 170];

interface PlaceTopBarProps {
  name: string;
  scrollOffset: SharedValue<number>;
  onEdit: () => void;
}

/** Floats over the picture, and turns opaque before any text reaches the status bar. */
export function PlaceTopBar({ name, scrollOffset, onEdit }: PlaceTopBarProps) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Animated.View aria-hidden style={[styles.background, { paddingTop }, fadeStyle]}>
        <Text variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
      </Animated.View>
      <IconButton icon="chevron-left" label="Back" variant="glass" onPress={navigation.goBack} />
      <IconButton icon="pencil-outline" label="Edit place" variant="glass" onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter + sizes.touchTarget + spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});

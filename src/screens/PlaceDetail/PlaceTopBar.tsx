import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { mapColors } from '../../config/mapStyle';
import { colors, sizes, spacing, typography } from '../../config/theme';

/** The scroll distance over which the bar's background, and later its title, fades in. */
const FADE_DISTANCE = 24;

interface PlaceTopBarProps {
  name: string;
  /** The distance from the top of the scrolled content to the place's heading. */
  headingTop: number;
  scrollOffset: SharedValue<number>;
  onEdit: () => void;
}

function useFadeIn(scrollOffset: SharedValue<number>, startOffset: number) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - startOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
}

/** Turns opaque before the heading reaches it, and shows the name once it covers the heading. */
export function PlaceTopBar({ name, headingTop, scrollOffset, onEdit }: PlaceTopBarProps) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const headingOffset = headingTop - (paddingTop + sizes.touchTarget + spacing.sm);
  const backgroundStyle = useFadeIn(scrollOffset, headingOffset - FADE_DISTANCE);
  const titleStyle = useFadeIn(
    scrollOffset,
    headingOffset + typography.headline.lineHeight - FADE_DISTANCE,
  );
  return (
    <View style={[styles.bar, { paddingTop }]}>
      {/* Keeps the status bar legible while the picture scrolls under it. */}
      <LinearGradient colors={[mapColors.scrim, mapColors.scrimEnd]} style={styles.scrim} />
      <Animated.View aria-hidden style={[styles.background, { paddingTop }, backgroundStyle]}>
        <Animated.View style={titleStyle}>
          <Text variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
        </Animated.View>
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
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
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

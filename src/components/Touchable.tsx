import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion } from '../config/theme';
import { playHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Plays the light haptic of a selection. */
  hasHaptic?: boolean;
}

export function Touchable({ style, hasHaptic, onPress, disabled, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, motion.pressSpring));
        props.onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, motion.pressSpring));
        props.onPressOut?.(event);
      }}
      onPress={(event) => {
        if (hasHaptic) playHaptic('light');
        onPress?.(event);
      }}
    />
  );
}

import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, spacing } from '../config/theme';
import { useOverlayRegistration } from '../stores/overlayStore';
import { Footer } from './Footer';
import { Text } from './Text';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const FADE_DURATION_MS = 150;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Takes the full height and adds no scroll view or padding, for a list that scrolls itself. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. Its content is mounted only while it is open. */
export function Sheet(props: SheetProps) {
  useOverlayRegistration(props.isOpen);
  useEffect(() => {
    if (props.isOpen) Keyboard.dismiss();
  }, [props.isOpen]);

  // Portals stack in mount order, so mounting on demand puts the latest sheet on top.
  return props.isOpen ? (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  ) : null;
}

function OpenSheet({ onClose, title, subtitle, footer, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    offsetY.set(withSpring(0, motion.sheetSpring));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offsetY.set(withSpring(0, motion.sheetSpring));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
    });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={styles.overlay}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[!isFullHeight && styles.backdrop, { minHeight: insets.top + 44 }]}
        />
        <Animated.View style={[styles.sheet, isFullHeight && styles.fill, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Text role="heading" variant="figure" align="center" numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="metadata" align="center">
                  {subtitle}
                </Text>
              )}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <Footer>{footer}</Footer> : <View style={{ height: insets.bottom }} />}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});

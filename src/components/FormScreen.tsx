import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../config/theme';
import { Footer } from './Footer';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

interface FormScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned to the bottom, or to the top of the open keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard and the footer. */
export function FormScreen({ footer, scrollRef, children, ...header }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen backIcon="close" {...header} isScrollable={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { backgroundColor: colors.background },
});

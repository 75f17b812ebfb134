import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyAlpha } from '../config/colorMath';
import { colors, spacing } from '../config/theme';
import { Footer } from './Footer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const FADE_COLORS = [colors.background, applyAlpha(colors.background, 0)] as const;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False adds no scroll view or padding, for content that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Without a `title` it has no header. */
export function Screen({ title, footer, isScrollable = true, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <View style={styles.header}>
          <ScreenHeader title={title} {...header} />
          <LinearGradient colors={FADE_COLORS} style={styles.fade} />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { zIndex: 1 },
  // Lies over the content's top padding, so it shows only on content that has scrolled under it.
  fade: { height: spacing.sm, marginBottom: -spacing.sm, pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});

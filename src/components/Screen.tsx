import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../config/theme';
import { Footer } from './Footer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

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
      {title !== undefined && <ScreenHeader title={title} {...header} />}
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
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});

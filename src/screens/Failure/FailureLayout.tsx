import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { applyAlpha } from '../../config/colorMath';
import type { IconName } from '../../config/icons';
import { colors, radii, spacing } from '../../config/theme';

interface FailureLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** Renders outside the navigator and KitProvider, since either may be what failed. */
export function FailureLayout({ icon, title, message, children }: FailureLayoutProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.badge}>
          <Icon name={icon} size={40} color={colors.warning} />
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  badge: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.warning, 0.12),
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});

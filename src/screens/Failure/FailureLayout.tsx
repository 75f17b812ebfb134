import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../config/theme';

/** Renders outside the navigator and KitProvider, since either may be what failed. */
export function FailureLayout(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState iconColor={colors.warning} {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});

import type { InitialState } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from './config/theme';
import type { DeviceServices } from './device/DeviceServices';
import { DatabaseProvider } from './hooks/useDatabase';
import { DeviceContext } from './hooks/useDevice';
import { useStartup } from './hooks/useStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './screens/Failure/ErrorBoundary';
import { StartupFailureScreen } from './screens/Failure/StartupFailureScreen';

// AppNavigation or FailureLayout hides it, whichever appears first.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: DeviceServices;
  /** The navigation stack to start with, in place of the first screen. */
  initialState?: InitialState;
}

export function App({ device, initialState }: AppProps) {
  const { database, hasFailed, retry } = useStartup(device.openDatabase);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {hasFailed && <StartupFailureScreen onRetry={retry} />}
        {database && (
          <DeviceContext value={device}>
            <DatabaseProvider database={database}>
              <ErrorBoundary>
                <AppNavigation initialState={initialState} />
              </ErrorBoundary>
            </DatabaseProvider>
          </DeviceContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

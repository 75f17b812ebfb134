import { NavigationContainer, type InitialState } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';

import { KitProvider } from '../components/KitProvider';
import { navigationTheme } from '../config/theme';
import { useInitialRouteName } from '../hooks/useInitialRouteName';
import { TransferController } from '../screens/Import/TransferController';
import { RecordingController } from '../screens/Recording/RecordingController';
import { SyncController } from '../screens/Sync/SyncController';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const initialRouteName = useInitialRouteName();
  if (!initialRouteName) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={SplashScreen.hide}
    >
      <KitProvider>
        <RootNavigator initialRouteName={initialRouteName} />
        <SyncController />
        <RecordingController />
        <TransferController />
      </KitProvider>
    </NavigationContainer>
  );
}

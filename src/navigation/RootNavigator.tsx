import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList, RouteName } from './routes';

const Stack = createStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  title: 'Wendlog',
  cardStyle: { flex: 1 },
  // A covered screen must keep its native views. Android stops a detached map and later restores
  // its old camera; under reduced motion, iOS destroys the map and every scroll position.
  detachPreviousScreen: false,
  // With the default of 50 points, a pan across a map or a photo often closes the screen.
  gestureResponseDistance: 24,
};

/** `getComponent` defers each screen's modules (charts, camera, maps) until its first visit. */
export function RootNavigator({ initialRouteName }: { initialRouteName: RouteName }) {
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ ...SCREEN_OPTIONS, animation }}
    >
      <Stack.Screen
        name="SignIn"
        getComponent={() => require('../screens/SignIn/SignInScreen').SignInScreen}
      />
      <Stack.Screen
        name="Tours"
        getComponent={() => require('../screens/Tours/ToursScreen').ToursScreen}
      />
      <Stack.Screen
        name="TourEdit"
        getComponent={() => require('../screens/TourEdit/TourEditScreen').TourEditScreen}
      />
      <Stack.Screen
        name="TourDetail"
        getComponent={() => require('../screens/TourDetail/TourDetailScreen').TourDetailScreen}
      />
      <Stack.Screen
        name="PlaceEdit"
        getComponent={() => require('../screens/PlaceEdit/PlaceEditScreen').PlaceEditScreen}
      />
      <Stack.Screen
        name="PlaceDetail"
        getComponent={() => require('../screens/PlaceDetail/PlaceDetailScreen').PlaceDetailScreen}
      />
      <Stack.Screen
        name="DiaryEdit"
        getComponent={() => require('../screens/Diary/DiaryEditScreen').DiaryEditScreen}
      />
      <Stack.Screen
        name="GlobalMap"
        getComponent={() => require('../screens/GlobalMap/GlobalMapScreen').GlobalMapScreen}
      />
      <Stack.Screen
        name="Stats"
        getComponent={() => require('../screens/Stats/StatsScreen').StatsScreen}
      />
      <Stack.Screen
        name="Import"
        getComponent={() => require('../screens/Import/ImportScreen').ImportScreen}
      />
      <Stack.Screen
        name="Settings"
        getComponent={() => require('../screens/Settings/SettingsScreen').SettingsScreen}
      />
      <Stack.Screen
        name="RecentlyDeleted"
        getComponent={() =>
          require('../screens/RecentlyDeleted/RecentlyDeletedScreen').RecentlyDeletedScreen
        }
      />
      <Stack.Screen
        name="SyncStatus"
        getComponent={() => require('../screens/Sync/SyncStatusScreen').SyncStatusScreen}
      />
      <Stack.Screen
        name="PathEdit"
        getComponent={() => require('../screens/PathEdit/PathEditScreen').PathEditScreen}
      />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => require('../screens/Photos/PhotoViewerScreen').PhotoViewerScreen}
      />
    </Stack.Navigator>
  );
}

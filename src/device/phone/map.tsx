import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapDevice } from '../map';
import { GoogleMapView } from './googleMap/GoogleMapView';

export const phoneMap: MapDevice = {
  isAvailable: Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true,
  MapView: GoogleMapView,
};

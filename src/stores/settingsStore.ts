import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SETTINGS, type DeviceSettings } from '../config/settings';

export const useSettingsStore = create<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'device-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateSettings(changes: Partial<DeviceSettings>): void {
  useSettingsStore.setState(changes);
}

// The system can start the app for this task alone, so it is defined before any UI.
import './src/tasks/recordingTask';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import type { DeviceServices } from './src/device/DeviceServices';
import { openPhoneDatabase } from './src/device/phone/database';
import { phoneDatePicker } from './src/device/phone/datePicker';
import { phoneFiles } from './src/device/phone/files';
import { phoneLocation } from './src/device/phone/location';
import { phoneMap } from './src/device/phone/map';
import { createPhoneNetwork } from './src/device/phone/network';
import { phonePhotoLibrary } from './src/device/phone/photoLibrary';
import { phoneQrScanner } from './src/device/phone/qrScanner';
import { phoneTokenStorage } from './src/device/phone/tokenStorage';

const device: DeviceServices = {
  openDatabase: openPhoneDatabase,
  map: phoneMap,
  location: phoneLocation,
  photoLibrary: phonePhotoLibrary,
  qrScanner: phoneQrScanner,
  files: phoneFiles,
  tokenStorage: phoneTokenStorage,
  network: createPhoneNetwork(),
  datePicker: phoneDatePicker,
};

registerRootComponent(() => createElement(App, { device }));

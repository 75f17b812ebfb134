import type { DeviceServices } from '../src/device/DeviceServices';
import { openPhoneDatabase } from '../src/device/phone/database';
import { previewDatePicker } from './standIns/datePicker';
import { previewFiles } from './standIns/files';
import { previewLocation } from './standIns/location';
import { previewMap } from './standIns/map';
import { previewNetwork } from './standIns/network';
import { previewPhotoLibrary } from './standIns/photoLibrary';
import { previewQrScanner } from './standIns/qrScanner';
import { previewTokenStorage } from './standIns/tokenStorage';

export const previewDevice: DeviceServices = {
  openDatabase: openPhoneDatabase,
  map: previewMap,
  location: previewLocation,
  photoLibrary: previewPhotoLibrary,
  qrScanner: previewQrScanner,
  files: previewFiles,
  tokenStorage: previewTokenStorage,
  network: previewNetwork,
  datePicker: previewDatePicker,
};

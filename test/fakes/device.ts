import { createNetwork } from '../../src/device/createNetwork';
import { createFakeDatePicker } from './datePicker';
import { createFakeFiles } from './files';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakeQrScanner } from './qrScanner';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakeDevice() {
  return {
    map: createFakeMap(),
    location: createFakeLocation(),
    photoLibrary: createFakePhotoLibrary(),
    qrScanner: createFakeQrScanner(),
    files: createFakeFiles(),
    tokenStorage: createFakeTokenStorage(),
    network: createNetwork(),
    datePicker: createFakeDatePicker(),
  };
}

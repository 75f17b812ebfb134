import type { Database } from '../db/database';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { LocationDevice } from './location';
import type { MapDevice } from './map';
import type { Network } from './network';
import type { PhotoLibrary } from './photoLibrary';
import type { QrScanner } from './qrScanner';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface DeviceServices {
  openDatabase: () => Promise<Database>;
  map: MapDevice;
  location: LocationDevice;
  photoLibrary: PhotoLibrary;
  qrScanner: QrScanner;
  files: Files;
  tokenStorage: TokenStorage;
  network: Network;
  datePicker: DatePicker;
}

import type { PhotoLibrary } from '../../src/device/photoLibrary';

export function createFakePhotoLibrary(): PhotoLibrary {
  return {};
}

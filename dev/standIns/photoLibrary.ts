import type { PhotoLibrary } from '../../src/device/photoLibrary';

export const previewPhotoLibrary: PhotoLibrary = {};

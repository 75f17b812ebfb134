import type { PhotoLibrary } from '../photoLibrary';

export const phonePhotoLibrary: PhotoLibrary = {};

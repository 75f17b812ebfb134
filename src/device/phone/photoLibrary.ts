import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Linking } from 'react-native';

import { isLatitude, isLongitude } from '../../domain/schemas';
import type { PhotoLibrary } from '../photoLibrary';

const IS_WRITE_ONLY = false;

export const phonePhotoLibrary: PhotoLibrary = {
  async getAccess() {
    // On Android, 'all' includes ACCESS_MEDIA_LOCATION, and 'limited' may lack it.
    const { granted, accessPrivileges, canAskAgain } = await getPermissionsAsync(IS_WRITE_ONLY, [
      'photo',
    ]);
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async requestAccess() {
    await requestPermissionsAsync(IS_WRITE_ONLY, ['photo']);
  },

  // The default includes videos, which Android refuses because the manifest does not declare them.
  presentPicker: () => presentPermissionsPicker(['photo']),

  openSettings: () => Linking.openSettings(),

  async listPhotos({ startMs, endMs }, { offset, limit }) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.CREATION_TIME, startMs)
      .lte(AssetField.CREATION_TIME, endMs)
      .orderBy(AssetField.CREATION_TIME)
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    return assets.map(({ id, creationTime, modificationTime }) => ({
      assetId: id,
      // Android reports a time of 0 as null.
      takenAtMs: creationTime ?? 0,
      modifiedAtMs: modificationTime ?? null,
    }));
  },

  async getPosition(assetId) {
    const location = await new Asset(assetId).getLocation();
    if (!location) return null;
    const { latitude: lat, longitude: lon } = location;
    // A camera without a fix writes zeros, and Android overwrites a redacted location with them.
    const isZero = lat === 0 && lon === 0;
    return isLatitude(lat) && isLongitude(lon) && !isZero ? { lat, lon } : null;
  },

  // An id is a ph:// or content:// URI. expo-image loads both at the size of its view, whereas
  // Asset.getUri would download an iCloud photo's original.
  getImageUri: (assetId) => assetId,

  subscribe(listener) {
    const subscription = addListener(() => listener());
    return () => subscription.remove();
  },
};

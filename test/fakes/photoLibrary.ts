import type { LibraryPhoto, PhotoAccess, PhotoLibrary } from '../../src/device/photoLibrary';
import type { LatLon } from '../../src/domain/geo/coordinates';

export interface FakePhoto extends LibraryPhoto {
  position: LatLon | null;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  access: PhotoAccess;
  /** How the user answers the system prompt. */
  answer: PhotoAccess;
  /** The photos that limited access shows. The picker selects all. */
  selectedAssetIds: Set<string>;
  /** The argument of each `getPosition` call. */
  lookedUpAssetIds: string[];
  openSettingsCount: number;
  listeners: Set<() => void>;
  /** Replaces the library's content and notifies the listeners. */
  setPhotos: (photos: FakePhoto[]) => void;
}

export function createFakePhotoLibrary(
  photos: FakePhoto[] = [],
  access: PhotoAccess = 'askable',
): FakePhotoLibrary {
  let photosById = new Map<string, FakePhoto>();

  const library: FakePhotoLibrary = {
    access,
    answer: 'full',
    selectedAssetIds: new Set(),
    lookedUpAssetIds: [],
    openSettingsCount: 0,
    listeners: new Set(),
    setPhotos(newPhotos) {
      const sortedPhotos = [...newPhotos].sort((a, b) => a.takenAtMs - b.takenAtMs);
      photosById = new Map(sortedPhotos.map((photo) => [photo.assetId, photo]));
      library.listeners.forEach((listener) => listener());
    },
    getAccess: async () => library.access,
    async requestAccess() {
      if (library.access === 'askable') library.access = library.answer;
    },
    presentPicker: async () => void (library.selectedAssetIds = new Set(photosById.keys())),
    openSettings: async () => void (library.openSettingsCount += 1),
    async listPhotos({ startMs, endMs }, { offset, limit }) {
      if (library.access !== 'full' && library.access !== 'limited') {
        throw new Error(`listPhotos was called with access "${library.access}"`);
      }
      return [...photosById.values()]
        .filter(({ takenAtMs }) => takenAtMs >= startMs && takenAtMs <= endMs)
        .filter(({ assetId }) => library.access === 'full' || library.selectedAssetIds.has(assetId))
        .slice(offset, offset + limit)
        .map(({ assetId, takenAtMs, modifiedAtMs }) => ({ assetId, takenAtMs, modifiedAtMs }));
    },
    async getPosition(assetId) {
      library.lookedUpAssetIds.push(assetId);
      const photo = photosById.get(assetId);
      if (!photo) throw new Error(`Asset "${assetId}" was not found`);
      return photo.position;
    },
    getImageUri: (assetId) => `ph://${assetId}`,
    subscribe(listener) {
      library.listeners.add(listener);
      return () => void library.listeners.delete(listener);
    },
  };
  library.setPhotos(photos);
  return library;
}

export function buildPhoto(assetId: string, takenAt: string, position: LatLon | null): FakePhoto {
  const takenAtMs = Date.parse(takenAt);
  return { assetId, takenAtMs, modifiedAtMs: takenAtMs, position };
}

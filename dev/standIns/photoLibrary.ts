import type { PhotoAccess, PhotoLibrary } from '../../src/device/photoLibrary';
import { showSnackbar } from '../../src/stores/snackbarStore';
import { createFakePhotoLibrary, type FakePhoto } from '../../test/fakes/photoLibrary';
import { registerControls } from '../controls';
import { buildDemoPhotos } from './previewPhotos/demoPhotos';
import { drawLandscape } from './previewPhotos/drawLandscape';

const ACCESS_STORAGE_KEY = 'preview.photoAccess';
const SLOW_LOOKUP_MS = 400;
const SLOW_LIBRARY_COPY_COUNT = 100;
const LIMITED_SELECTION_STRIDE = 6;
const UNDECODABLE_IMAGE_URI = 'data:image/png;base64,';

let photos = buildDemoPhotos();
let lookupDelayMs = 0;
let areImagesUnavailable = false;

const library = createFakePhotoLibrary(
  photos,
  (localStorage.getItem(ACCESS_STORAGE_KEY) as PhotoAccess | null) ?? 'askable',
);
library.selectedAssetIds = new Set(
  photos.filter((_, index) => index % LIMITED_SELECTION_STRIDE === 0).map(({ assetId }) => assetId),
);

// A phone remembers its permissions across restarts.
window.addEventListener('pagehide', () => localStorage.setItem(ACCESS_STORAGE_KEY, library.access));

export const previewPhotoLibrary: PhotoLibrary = {
  ...library,
  openSettings: async () => showSnackbar('A phone opens its settings here.'),
  async getPosition(assetId) {
    if (lookupDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, lookupDelayMs));
    return library.getPosition(assetId);
  },
  getImageUri: (assetId) => (areImagesUnavailable ? UNDECODABLE_IMAGE_URI : drawLandscape(assetId)),
};

/** Acts as a change in the system settings, followed by a return to the app. */
function setAccess(access: PhotoAccess): void {
  library.access = access;
  // react-native-web's AppState reports "active" on this event.
  document.dispatchEvent(new Event('visibilitychange'));
}

function setPhotos(newPhotos: FakePhoto[]): void {
  photos = newPhotos;
  library.setPhotos(photos);
}

function loadSlowLibrary(): void {
  lookupDelayMs = SLOW_LOOKUP_MS;
  const copyPhoto = (photo: FakePhoto): FakePhoto[] =>
    Array.from({ length: SLOW_LIBRARY_COPY_COUNT }, (_, index) => ({
      ...photo,
      assetId: `${photo.assetId}/${index}`,
    }));
  setPhotos(buildDemoPhotos().flatMap(copyPhoto));
}

registerControls('Photos', {
  resetPhotoAccess: { label: 'Not asked yet', run: () => setAccess('askable') },
  grantPhotos: { label: 'Allow all', run: () => setAccess('full') },
  limitPhotos: { label: 'Allow selected', run: () => setAccess('limited') },
  denyPhotos: { label: 'Deny', run: () => setAccess('blocked') },
  deleteFirstPhotos: {
    label: 'Delete each place’s first photo',
    run: () => setPhotos(photos.filter(({ assetId }) => !assetId.endsWith('/0'))),
  },
  toggleImageFailure: {
    label: 'Toggle loading failures',
    run: () => void (areImagesUnavailable = !areImagesUnavailable),
  },
  loadSlowLibrary: { label: 'Load a large, slow library', run: loadSlowLibrary },
  setPhotoPromptAnswer: { run: (answer: PhotoAccess) => void (library.answer = answer) },
});

import type { LatLon } from '../domain/geo/coordinates';
import type { TimeRange } from '../domain/photos/matching';

/**
 * `askable`: the system would show its prompt. `blocked`: only its settings can grant access.
 * `limited`: the app sees only the photos that the user has selected.
 */
export type PhotoAccess = 'askable' | 'blocked' | 'limited' | 'full';

export interface LibraryPhoto {
  assetId: string;
  takenAtMs: number;
  /** Changes when the photo or its location is edited. */
  modifiedAtMs: number | null;
}

export interface PhotoLibrary {
  getAccess: () => Promise<PhotoAccess>;
  requestAccess: () => Promise<void>;
  /** Under limited access, lets the user change the selection. iOS resolves before they finish. */
  presentPicker: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Lists one page of the photos taken within `range`, oldest first. */
  listPhotos: (
    range: TimeRange,
    page: { offset: number; limit: number },
  ) => Promise<LibraryPhoto[]>;
  /** One native call. Null if the photo has no location; rejects if it is deleted or unreadable. */
  getPosition: (assetId: string) => Promise<LatLon | null>;
  getImageUri: (assetId: string) => string;
  /** Reports changes to the library. It needs access: without, iOS would show its prompt. */
  subscribe: (listener: () => void) => () => void;
}

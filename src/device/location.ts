import type { Fix, RecordingDetail } from '../domain/recording/fix';
import type { TourType } from '../domain/records';

/** `askable`: the system would show its prompt. `blocked`: only its settings can grant access. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface LocationAccess {
  isServiceEnabled: boolean;
  /** False if the user shares only an approximate location. */
  isPrecise: boolean;
  foreground: PermissionState;
  background: PermissionState;
}

export interface LocationRequest extends RecordingDetail {
  tourType: TourType;
}

export interface LocationDevice {
  getAccess: () => Promise<LocationAccess>;
  requestPermission: (scope: 'foreground' | 'background') => Promise<void>;
  getCurrentFix: () => Promise<Fix>;
  /** Delivers fixes to the recording task, also without a UI. A second call replaces the request. */
  startUpdates: (request: LocationRequest) => Promise<void>;
  /** Does nothing if no updates are running. */
  stopUpdates: () => Promise<void>;
  openSettings: () => Promise<void>;
}

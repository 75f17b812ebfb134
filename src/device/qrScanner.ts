import type { ComponentType } from 'react';

/** `denied` can be asked for again; `blocked` changes only in the system's settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (text: string) => void;
  /** The camera is missing, or in use by another app. */
  onError: () => void;
}

export interface QrScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The camera's picture, which fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

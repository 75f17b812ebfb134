import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { CameraPermission, QrScanner, ScannerViewProps } from '../qrScanner';

function toCameraPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

function ScannerView({ onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneQrScanner: QrScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
  openSettings: () => Linking.openSettings(),
  ScannerView,
};

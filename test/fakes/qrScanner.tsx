import { View } from 'react-native';

import type { CameraPermission, QrScanner, ScannerViewProps } from '../../src/device/qrScanner';

/** Scan with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
function ScannerView(props: ScannerViewProps) {
  return <View testID="camera" {...props} />;
}

export function createFakeQrScanner(
  initialPermission: CameraPermission = 'granted',
  promptResult: CameraPermission = 'granted',
): QrScanner {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = promptResult),
    openSettings: jest.fn(async () => undefined),
    ScannerView,
  };
}

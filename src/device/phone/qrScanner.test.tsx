import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';

import { phoneQrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await phoneQrScanner.getPermission()).toBe(expected);
});

test('the view reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<phoneQrScanner.ScannerView onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'eNp' });

  expect(onScan).toHaveBeenCalledWith('eNp');
});

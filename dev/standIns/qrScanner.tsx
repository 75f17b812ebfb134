import { LinearGradient } from 'expo-linear-gradient';
import decodeQrImage from 'jsqr';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../src/config/theme';
import type { CameraPermission, QrScanner, ScannerViewProps } from '../../src/device/qrScanner';
import { registerControls } from '../controls';
import { chooseBrowserFile } from './files';

const scanListeners = new Set<(text: string) => void>();
let permission: CameraPermission = 'undetermined';

function ScannerView({ onScan }: ScannerViewProps) {
  useEffect(() => {
    scanListeners.add(onScan);
    return () => void scanListeners.delete(onScan);
  }, [onScan]);
  return (
    <LinearGradient
      testID="camera"
      colors={[colors.mapRoad, colors.mapWater]}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function readQrCodeFromPicture(): Promise<string | undefined> {
  const file = await chooseBrowserFile('image/*');
  if (!file) return undefined;
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(bitmap, 0, 0);
  return decodeQrImage(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

export const previewQrScanner: QrScanner = {
  getPermission: async () => permission,
  async requestPermission() {
    if (permission !== 'blocked') permission = 'granted';
    return permission;
  },
  openSettings: async () => void (permission = 'granted'),
  ScannerView,
};

registerControls('Camera', {
  scanQrCode: {
    label: 'Scan a picture of a QR code',
    async run(argument) {
      const text = typeof argument === 'string' ? argument : await readQrCodeFromPicture();
      if (text) scanListeners.forEach((listener) => listener(text));
    },
  },
  allowCamera: { label: 'Allow', run: () => void (permission = 'granted') },
  denyCamera: { label: 'Deny', run: () => void (permission = 'denied') },
  blockCamera: { label: 'Deny for good', run: () => void (permission = 'blocked') },
});

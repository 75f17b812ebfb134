import type { QrScanner } from '../../src/device/qrScanner';

export function createFakeQrScanner(): QrScanner {
  return {};
}

import type { QrScanner } from '../../src/device/qrScanner';

export const previewQrScanner: QrScanner = {};
